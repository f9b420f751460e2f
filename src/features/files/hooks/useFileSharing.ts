import { useMutation } from '@tanstack/react-query';

import { shareFile } from '@/api/transfers';
import { showError } from '@/components/ui';

import { removeExtension } from '../fileTexts';

const EXTENSIONS: Partial<Record<string, string>> = {
  'application/pdf': '.pdf',
  'application/zip': '.zip',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

interface SharedFile {
  path: string;
  title: string;
  mimeType: string;
}

/** `mutate` downloads the file at the API's `path` and opens the share sheet. */
export function useFileSharing() {
  return useMutation({
    mutationFn: ({ path, title, mimeType }: SharedFile) =>
      shareFile(path, removeExtension(title) + (EXTENSIONS[mimeType] ?? ''), mimeType),
    onError: (error) => showError(error),
  });
}
