import { uuidSchema } from '../common/schemas.js';

const URL_PREFIX = '/media/';

export function getMediaUrl(mediaId: string): string {
  return `${URL_PREFIX}${mediaId}`;
}

export function getThumbnailUrl(mediaId: string): string {
  return `${getMediaUrl(mediaId)}?size=thumbnail`;
}

export function getPhotoUrls(mediaId: string | null): { photoUrl: string | null; thumbnailUrl: string | null } {
  return { photoUrl: mediaId && getMediaUrl(mediaId), thumbnailUrl: mediaId && getThumbnailUrl(mediaId) };
}

export function parseMediaId(url: string): string | undefined {
  return url.startsWith(URL_PREFIX) ? uuidSchema.safeParse(url.slice(URL_PREFIX.length)).data : undefined;
}
