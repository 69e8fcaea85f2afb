import type { AiteruApi } from './generated';

/** A photo of 2 MB needs far longer than other requests on a congested network. */
const UPLOAD_TIMEOUT_MS = 90_000;

/** Sends the multipart `body` and returns the photo's URL. `onProgress` receives values from 0 to 1. */
export async function uploadPhoto(
  api: AiteruApi,
  body: FormData,
  onProgress?: (progress: number) => void,
): Promise<string> {
  const { data } = await api.uploadMedia({
    // The generated serializer handles only a Blob, whereas a phone streams the part from a file URI.
    body: {} as never,
    bodySerializer: () => body,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data.url;
}
