import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createFormPreview, deleteForm, setFormEnabled } from '@/api/generated/api';
import type { LibraryForm } from '@/api/generated/api.schemas';
import { confirmAction, navigateBack, showError, showSuccess } from '@/components/ui';
import { openFile } from '@/features/files';

import { FORM_ERROR_MESSAGES } from '../formTexts';
import { formKeys, useStoreForm } from './formQueries';

const showFormError = (error: unknown) => showError(error, FORM_ERROR_MESSAGES);

export function usePreviewMutation({ id, title }: LibraryForm) {
  const storeForm = useStoreForm();
  return useMutation({
    mutationFn: () => createFormPreview(id),
    onSuccess(detail) {
      storeForm(detail);
      const { previewFile } = detail.form;
      if (previewFile)
        openFile({ title: `Sample: ${title}`, recordPath: `/forms/${id}/preview`, ...previewFile });
    },
    onError: showFormError,
  });
}

export function useEnablingMutation({ id }: LibraryForm) {
  const storeForm = useStoreForm();
  return useMutation({
    mutationFn: (isEnabled: boolean) => setFormEnabled(id, { isEnabled }),
    onSuccess(detail) {
      storeForm(detail);
      showSuccess(detail.form.isEnabled ? 'Form turned on' : 'Form turned off');
    },
    onError: showFormError,
  });
}

/** Returns a function that asks first, then deletes the form and leaves its screen. */
export function useDeleteForm({ id, title }: LibraryForm) {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => deleteForm(id),
    onSuccess() {
      showSuccess('Form deleted');
      navigateBack();
      return queryClient.invalidateQueries({ queryKey: formKeys.list });
    },
    onError: showFormError,
  });
  return async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${title}?`,
      message: 'New documents won’t use it. Those already written on it stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  };
}
