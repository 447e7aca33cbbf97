import { sendRequest } from '../httpClient.js';

// Long enough for 1 MB on a 2G connection.
const UPLOAD_TIMEOUT_MS = 180_000;

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export function postMedia(file, onProgress) {
  const body = new FormData();
  body.append('file', file);
  return sendRequest('POST', '/media', {
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
}
