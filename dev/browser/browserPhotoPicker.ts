import { pickJpeg, type JpegStore } from '@/services/photos/pickJpeg';
import type { PhotoPicker } from '@/services/types';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A blob URL ends with its page. A data URL is stored inside the draft, so there is no file to delete. */
const dataUrlStore: JpegStore = {
  getByteCount: async (temporaryUri) => (await fetchBlob(temporaryUri)).size,
  persist: async (temporaryUri) => readAsDataUrl(await fetchBlob(temporaryUri)),
};

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: (source) => pickJpeg(source, dataUrlStore),
  getPreviewUri: (photo) => photo.uri,

  async createUploadBody(photo) {
    const body = new FormData();
    body.append('file', await fetchBlob(photo.uri), 'photo.jpg');
    return body;
  },
  deletePhoto: async () => undefined,
};
