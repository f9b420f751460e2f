import { onlineManager, queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useCurrentUser } from '@/api/currentUser';
import { getOfferDraft } from '@/api/generated/api';
import type { OfferDraft, OfferTerms } from '@/api/generated/api.schemas';

import { DraftEditor } from '../draft/DraftEditor';
import type { UnsentEdits } from '../draft/unsentEdits';

/** Loaded once: `DraftEditor` refreshes it in order with its saves, which a refetch could overtake. */
export function getDraftQueryOptions(offerId: string) {
  return queryOptions({
    queryKey: ['offer-drafts', offerId],
    queryFn: () => getOfferDraft(offerId),
    staleTime: 'static',
  });
}

export function useDraftEditor(draft: OfferDraft, unsentEdits: UnsentEdits | null) {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const [editor] = useState(
    () =>
      new DraftEditor({
        userId,
        draft,
        unsentEdits,
        onDraftChange: (changedDraft) =>
          queryClient.setQueryData(getDraftQueryOptions(changedDraft.id).queryKey, changedDraft),
      }),
  );
  const form = useForm<OfferTerms>({ formControl: editor.form.formControl });

  useEffect(() => {
    const stopEditor = editor.start();
    return () => void stopEditor().then(() => queryClient.invalidateQueries({ queryKey: ['offers'] }));
  }, [editor, queryClient]);
  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && void editor.saveInBackground()),
    [editor],
  );

  return { editor, form };
}
