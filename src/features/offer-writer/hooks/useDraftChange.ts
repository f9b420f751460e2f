import { useMutation } from '@tanstack/react-query';

import type { ErrorMessages } from '@/api/errors';
import type { OfferDraft } from '@/api/generated/api.schemas';
import { showError } from '@/components/ui';

import { useWriter } from '../draft/WriterContext';
import { WRITER_ERROR_MESSAGES } from '../errorMessages';

/** A change that the server makes to the draft, such as a prefill or a document choice. */
export function useDraftChange<Input = void>(
  sendChange: (input: Input) => Promise<OfferDraft>,
  messages?: ErrorMessages,
) {
  const { editor } = useWriter();
  return useMutation({
    mutationFn: (input: Input) => editor.applyChange(() => sendChange(input)),
    onError: (error) => showError(error, { ...WRITER_ERROR_MESSAGES, ...messages }),
  });
}
