import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '../common/errors.js';
import type { EncodedPhoto } from './image.js';
import { mediaSizeSchema, type MediaSize } from './schemas.js';

/** Every method rejects with STORAGE_UNAVAILABLE if the storage fails. */
export interface MediaStore {
  save(mediaId: string, photo: EncodedPhoto): Promise<void>;
  read(mediaId: string, size: MediaSize): Promise<Buffer<ArrayBuffer>>;
  /** Succeeds if the files are already gone. */
  remove(mediaId: string): Promise<void>;
}

function throwStorageError(cause: unknown): never {
  throw new ApiError('STORAGE_UNAVAILABLE', 'the media storage is unavailable', {}, { cause });
}

export function createFileMediaStore(rootDirectory: string): MediaStore {
  // 256 subdirectories keep each directory small.
  const getDirectory = (mediaId: string): string => join(rootDirectory, mediaId.slice(0, 2));
  const getPath = (mediaId: string, size: MediaSize): string => join(getDirectory(mediaId), `${mediaId}.${size}.jpg`);

  async function writeFiles(mediaId: string, photo: EncodedPhoto): Promise<void> {
    await mkdir(getDirectory(mediaId), { recursive: true });
    for (const size of mediaSizeSchema.options) await writeFile(getPath(mediaId, size), photo[size], { flush: true });
  }

  async function removeFiles(mediaId: string): Promise<void> {
    for (const size of mediaSizeSchema.options) await rm(getPath(mediaId, size), { force: true });
  }

  return {
    save: (mediaId, photo) => writeFiles(mediaId, photo).catch(throwStorageError),
    read: (mediaId, size) => readFile(getPath(mediaId, size)).catch(throwStorageError),
    remove: (mediaId) => removeFiles(mediaId).catch(throwStorageError),
  };
}
