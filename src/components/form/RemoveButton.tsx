import { useMutation } from '@tanstack/react-query';

import { type ErrorMessages, getErrorMessage } from '@/api/errors';

import { Button, confirmAction } from '../ui';
import { FieldError } from './Field';

interface RemoveButtonProps {
  label: string;
  question: string;
  consequence?: string;
  errorMessages?: ErrorMessages;
  onRemove: () => Promise<unknown>;
}

/** For the end of an edit sheet. It confirms first, and shows a failure in place, since a sheet covers toasts. */
export function RemoveButton({ label, question, consequence, errorMessages, onRemove }: RemoveButtonProps) {
  const removal = useMutation({ mutationFn: onRemove });

  async function confirmRemoval() {
    const confirmation = {
      title: question,
      message: consequence,
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) removal.mutate();
  }

  return (
    <>
      <Button variant="destructive" label={label} isLoading={removal.isPending} onPress={confirmRemoval} />
      {removal.error && <FieldError message={getErrorMessage(removal.error, errorMessages)} />}
    </>
  );
}
