/** Uploads and downloads, which the generated functions cannot do from a phone's file URI. */
import { getDevice, type LocalFile } from '@/device';

import { buildApiUrl, buildAuthorizationHeaders, sendRequest } from './client';
import { getAuthenticatedHealth } from './generated/api';
import { useLoginStore } from './login';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface Upload {
  path: string;
  method?: 'POST' | 'PUT';
  files: LocalFile[];
  partName?: string;
  /** Keep it the same across retries, so that a lost response does not store the file twice. */
  idempotencyKey?: string;
  onProgress?: (fraction: number) => void;
}

export async function uploadFiles<Data>(upload: Upload): Promise<Data> {
  const { path, method = 'POST', files, partName = 'file', idempotencyKey, onProgress } = upload;
  const formData = new FormData();
  for (const file of files) await getDevice().files.appendToFormData(formData, partName, file);
  return sendRequest<Data>({
    url: path,
    method,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': idempotencyKey },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

/** Downloads the file at the API's `path` and opens the share sheet. */
export async function shareFile(path: string, fileName: string, mimeType = 'application/pdf'): Promise<void> {
  // The native download cannot renew an expired token, and an ordinary request does.
  await getAuthenticatedHealth();
  const headers = buildAuthorizationHeaders(useLoginStore.getState().login);
  await getDevice().files.shareDownload({ url: buildApiUrl(path), headers, fileName, mimeType });
}
