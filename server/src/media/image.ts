import sharp from 'sharp';
import { ApiError } from '../common/errors.js';
import type { MediaSize } from './schemas.js';

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
const MAX_INPUT_PIXELS = 50_000_000;
const LONG_EDGE_PIXELS: Record<MediaSize, number> = { full: 1600, thumbnail: 480 };

// Enables only these libvips decoders, so that no parser of another format receives an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
sharp.cache(false);

export type EncodedPhoto = Record<MediaSize, Buffer>;

function encodeJpeg(input: Uint8Array, size: MediaSize): Promise<Buffer> {
  const longEdge = LONG_EDGE_PIXELS[size];
  // failOn: cameras write files that libjpeg decodes with warnings. The output has no metadata by default.
  return sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true, failOn: 'error' })
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** Re-encodes an upload as upright JPEGs without metadata. */
export async function encodePhoto(input: Uint8Array): Promise<EncodedPhoto> {
  try {
    const full = await encodeJpeg(input, 'full');
    return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
  } catch (cause) {
    const message = `file is not an intact JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`;
    throw new ApiError('UNSUPPORTED_MEDIA_TYPE', message, { field: 'file' }, { cause });
  }
}
