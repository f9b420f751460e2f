import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { View } from 'react-native';

import { EmptyState, ListGroup, ListRow, Screen, StackHeader, Tag } from '@/components/ui';
import { isFailed, isUnsent } from '@/offline/queuedMutation';
import { useMutationQueue, useQueueSelector } from '@/offline/useMutationQueue';

import { SyncFailureNotice } from '../components/SyncFailureNotice';

export function UnsentChangesScreen() {
  const queue = useMutationQueue();
  const unsentMutations = useQueueSelector((mutations) => mutations).filter(isUnsent);
  return (
    <Screen
      header={<StackHeader title="Unsent changes" />}
      onRefresh={queue.replay}
      offlineMessage="Changes will sync when you reconnect."
    >
      {unsentMutations.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title="Everything is saved"
          message="Nothing on this phone is waiting to sync."
        />
      )}
      <ListGroup>
        {unsentMutations.map((mutation) =>
          isFailed(mutation) ? (
            <View key={mutation.idempotencyKey}>
              <ListRow title={mutation.title} trailing={<Tag tone="negative" label="Not saved" />} />
              <SyncFailureNotice recordId={mutation.recordId} />
            </View>
          ) : (
            <ListRow
              key={mutation.idempotencyKey}
              title={mutation.title}
              subtitle={mutation.summary}
              trailing={<Tag tone="pending" label="Waiting to sync" />}
            />
          ),
        )}
      </ListGroup>
    </Screen>
  );
}
