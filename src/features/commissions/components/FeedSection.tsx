import { useMutation, useQueryClient } from '@tanstack/react-query';
import Plug from 'lucide-react-native/icons/plug';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';

import { disconnectAccountingFeed } from '@/api/generated/api';
import {
  confirmAction,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  showError,
  showSuccess,
} from '@/components/ui';

import { FeedSheet } from './FeedSheet';
import { useSyncRequest } from '../hooks/commissionQueries';

export function FeedSection({ feedUrl }: { feedUrl: string | null }) {
  const queryClient = useQueryClient();
  const requestSync = useSyncRequest();
  const [isEditing, setIsEditing] = useState(false);
  const disconnection = useMutation({
    mutationFn: () => disconnectAccountingFeed().then(() => queryClient.invalidateQueries()),
    onSuccess: () => showSuccess('Feed disconnected'),
    onError: (error) => showError(error),
  });

  async function confirmDisconnection() {
    const isConfirmed = await confirmAction({
      title: 'Disconnect the feed?',
      message: 'Agents keep the figures they have, but those stop updating.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate();
  }

  return (
    <Section title="Feed">
      <ListGroup>
        <ListRow
          title={feedUrl ? 'Address and token' : 'Connect a feed'}
          subtitle={feedUrl ?? 'Syncs by itself every 15 minutes'}
          leading={<IconTile icon={Plug} />}
          onPress={() => setIsEditing(true)}
        />
        {feedUrl && (
          <ListRow
            title="Sync now"
            subtitle="It also syncs every 15 minutes"
            leading={<IconTile icon={RefreshCw} />}
            trailing={null}
            onPress={requestSync}
          />
        )}
        {feedUrl && (
          <ListRow
            title="Disconnect"
            titleColor="negative"
            leading={<IconTile icon={Unplug} color="negative" />}
            trailing={null}
            onPress={confirmDisconnection}
          />
        )}
      </ListGroup>
      {isEditing && <FeedSheet feedUrl={feedUrl} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
