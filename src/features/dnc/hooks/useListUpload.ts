import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/api/errors';
import { uploadFiles } from '@/api/transfers';
import { getDevice } from '@/device';

import { useRefetchDnc } from './dncQueries';

// Android reports text, CSV and ZIP files under many types, so the server judges the content.
const ANY_MIME_TYPE = ['*/*'];

export interface UploadProgress {
  fileName: string;
  fraction: number;
}

/** `mutate` opens the picker and uploads the choice. `data` is `null` if the user chose nothing. */
export function useListUpload<Result>(path: string, maxBytes = Infinity) {
  const refetchDnc = useRefetchDnc();
  const [progress, setProgress] = useState<UploadProgress | null>(null);

  const mutation = useMutation({
    async mutationFn() {
      const selection = await getDevice().files.pickDocuments({ mimeTypes: ANY_MIME_TYPE, multiple: false });
      const file = selection.status === 'picked' ? selection.files[0] : undefined;
      if (!file) return null;
      if (file.sizeBytes !== null && file.sizeBytes > maxBytes) {
        throw new ApiError(
          413,
          'request_entity_too_large',
          `sizeBytes=${file.sizeBytes} exceeds ${maxBytes}`,
        );
      }
      const onProgress = (fraction: number) => setProgress({ fileName: file.name, fraction });
      onProgress(0);
      const result = await uploadFiles<Result>({ path, files: [file], onProgress });
      await refetchDnc();
      return result;
    },
    onSettled: () => setProgress(null),
  });

  return { ...mutation, progress };
}

export type ListUpload<Result> = ReturnType<typeof useListUpload<Result>>;
