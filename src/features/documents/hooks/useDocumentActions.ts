import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteTransactionDocument, restoreTransactionDocument } from '@/api/generated/api';
import type { TransactionDocument } from '@/api/generated/api.schemas';
import { confirmAction, showError, showSuccess } from '@/components/ui';
import { useFileSharing } from '@/features/files';

export function useDocumentActions(document: TransactionDocument, onDeleted?: () => void) {
  const queryClient = useQueryClient();
  const sharing = useFileSharing();

  const deletion = useMutation({
    mutationFn: () => deleteTransactionDocument(document.id),
    onSuccess: () => {
      showSuccess(document.isRetained ? 'Document archived' : 'Document deleted');
      onDeleted?.();
      return queryClient.invalidateQueries();
    },
    onError: (error) => showError(error),
  });

  const restoration = useMutation({
    mutationFn: () => restoreTransactionDocument(document.id),
    onSuccess: () => {
      showSuccess('Document restored');
      return queryClient.invalidateQueries();
    },
    onError: (error) => showError(error),
  });

  async function confirmDeletion() {
    const verb = document.isRetained ? 'Archive' : 'Delete';
    const isConfirmed = await confirmAction({
      title: `${verb} “${document.name}”?`,
      message: document.isRetained
        ? 'It was sent or signed, so your brokerage has to keep it. Open signing links stop working. An admin can restore it.'
        : 'This can’t be undone.',
      confirmLabel: verb,
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    confirmDeletion,
    restoreDocument: () => restoration.mutate(),
    shareDocument: () =>
      sharing.mutate({
        path: `/documents/${document.id}/content`,
        title: document.name,
        mimeType: document.file.mimeType,
      }),
    isSharing: sharing.isPending,
  };
}
