import { ApiError } from '../common/errors.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import type { Transaction } from '../db/database.js';
import { markMediaAttached } from './queries.js';
import { parseMediaId } from './urls.js';

/** An upload can be attached for this long. Afterwards it is deleted unless it is in use. */
export const UPLOAD_LIFETIME_MS = DAY_MS;

interface Attachment {
  url: string;
  ownerId: string;
  /** The request field that holds `url`, for the error. */
  field: string;
  now: Date;
}

/** Claims an upload for a post or an avatar, and returns its id. */
export async function attachUpload(tx: Transaction, { url, ownerId, field, now }: Attachment): Promise<string> {
  const mediaId = parseMediaId(url);
  if (mediaId && (await markMediaAttached(tx, mediaId, ownerId, addMilliseconds(now, -UPLOAD_LIFETIME_MS)))) {
    return mediaId;
  }
  throw new ApiError('INVALID_PHOTO', `${field} is not an unused upload of this member from the last 24 h`, { field });
}
