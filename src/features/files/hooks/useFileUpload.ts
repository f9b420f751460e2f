import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { ApiError } from '@/api/errors';
import { type Upload, uploadFiles } from '@/api/transfers';

import { MAX_UPLOAD_BYTES } from '../fileTexts';

export type UploadTarget = Pick<Upload, 'path' | 'method'>;
type UploadRequest = UploadTarget & Pick<Upload, 'files'>;

/** Sending the same request again reuses its idempotency key, so a lost response stores nothing twice. */
export function useFileUpload<Data>(onUploaded: (data: Data) => unknown) {
  const [progress, setProgress] = useState(0);
  const lastAttempt = useRef({ requestJson: '', idempotencyKey: '' });

  const upload = useMutation({
    async mutationFn(request: UploadRequest) {
      const sizeBytes = request.files.reduce((total, file) => total + (file.sizeBytes ?? 0), 0);
      if (sizeBytes > MAX_UPLOAD_BYTES) {
        throw new ApiError(413, 'file_too_large', `sizeBytes=${sizeBytes} exceeds ${MAX_UPLOAD_BYTES}`);
      }
      const requestJson = JSON.stringify(request);
      if (requestJson !== lastAttempt.current.requestJson) {
        lastAttempt.current = { requestJson, idempotencyKey: randomUUID() };
      }
      setProgress(0);
      const { idempotencyKey } = lastAttempt.current;
      return uploadFiles<Data>({ ...request, idempotencyKey, onProgress: setProgress });
    },
    onSuccess: (data) => onUploaded(data),
  });

  return { ...upload, progress };
}
