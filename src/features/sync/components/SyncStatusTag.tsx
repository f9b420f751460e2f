import type { ReactNode } from 'react';

import { Tag } from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { isFailed, listUnsentMutations } from '@/offline/queuedMutation';
import { useIsOnline } from '@/offline/useIsOnline';
import { useQueueSelector } from '@/offline/useMutationQueue';

// A change that syncs at once should not flash a tag.
const PENDING_TAG_DELAY_MS = 800;

/** Marks a row whose record has a pending or failed change. Otherwise it renders `children`. */
export function SyncStatusTag({ recordId, children }: { recordId: string; children?: ReactNode }) {
  const isOnline = useIsOnline();
  const hasFailure = useQueueSelector((mutations) => listUnsentMutations(mutations, recordId).some(isFailed));
  const isPending = useQueueSelector((mutations) => listUnsentMutations(mutations, recordId).length > 0);
  const isDelayed = useDebouncedValue(isPending, PENDING_TAG_DELAY_MS);
  if (hasFailure) return <Tag tone="negative" label="Not saved" />;
  return isPending && (isDelayed || !isOnline) ? <Tag tone="pending" label="Waiting to sync" /> : children;
}
