import { useMutation } from '@tanstack/react-query';

import { shareFile } from '@/api/transfers';
import { showFailure } from '@/components/ui';

/** The phone's downloader reports no error code, so `failureHint` names the likely cause. */
export function useCsvExport(path: string, fileName: string, failureHint = 'Check your connection.') {
  return useMutation({
    mutationFn: () => shareFile(path, fileName, 'text/csv'),
    onError: () => showFailure(`The export didn’t finish. ${failureHint}`),
  });
}
