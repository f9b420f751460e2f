import { router } from 'expo-router';

import { Banner } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { isFailed } from '@/offline/queuedMutation';
import { useQueueSelector } from '@/offline/useMutationQueue';

/** Leads to failed changes, including those whose record is no longer in any list. */
export function SyncFailureBanner() {
  const failureCount = useQueueSelector((mutations) => mutations.filter(isFailed).length);
  if (failureCount === 0) return null;
  return (
    <Banner
      tone="negative"
      title={`${formatCount(failureCount, 'change wasn’t', 'changes weren’t')} saved`}
      action={{ label: 'Review', onPress: () => router.push('/unsent-changes') }}
    />
  );
}
