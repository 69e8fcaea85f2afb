import { useRef, useState } from 'react';

import { hasErrorCode } from '@/api/errors';
import { uploadPhoto } from '@/api/uploadPhoto';
import { useRuntime } from '@/context/RuntimeContext';
import type { LocalPhoto } from '@/services/types';

interface PhotoUpload {
  /** From 0 to 1 during an upload, and null otherwise. */
  uploadProgress: number | null;
  /** Uploads `photo`, then calls `sendRequest` with its URL. A retry with the same photo reuses the upload. */
  sendWithPhoto: <Result>(
    photo: LocalPhoto | null,
    sendRequest: (photoUrl: string | null) => Promise<Result>,
  ) => Promise<Result>;
}

export function usePhotoUpload(): PhotoUpload {
  const { api, services } = useRuntime();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const lastUpload = useRef<{ uri: string; url: string } | null>(null);

  async function createUpload(photo: LocalPhoto): Promise<string> {
    lastUpload.current = null;
    setUploadProgress(0);
    try {
      const url = await uploadPhoto(api, await services.photos.createUploadBody(photo), setUploadProgress);
      lastUpload.current = { uri: photo.uri, url };
      return url;
    } finally {
      setUploadProgress(null);
    }
  }

  return {
    uploadProgress,
    async sendWithPhoto(photo, sendRequest) {
      if (photo === null) return sendRequest(null);
      if (lastUpload.current?.uri === photo.uri) {
        try {
          return await sendRequest(lastUpload.current.url);
        } catch (error) {
          // An earlier upload that has expired or is attached already is replaced below.
          if (!hasErrorCode(error, 'INVALID_PHOTO')) throw error;
        }
      }
      return sendRequest(await createUpload(photo));
    },
  };
}
