import { ApiError } from '../../api/ApiError';
import { CreateMediaResponse } from '../../api/generated/schemas';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;
// The server's limit. Checking it here saves sending a large file over mobile data in vain.
const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;

/** Sends a picked `file` to `POST /media`. `onProgress` receives a fraction from 0 to 1. */
export async function uploadFile(api, { file, mediaKind, signal, onProgress }) {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}.`;
    throw new ApiError({ code: 'file_too_large', status: 413, message });
  }
  const data = new FormData();
  data.append('mediaKind', mediaKind);
  data.append('file', file.formPart);
  return api.post('/media', {
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    schema: CreateMediaResponse,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
