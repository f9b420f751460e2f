import { useCurrentUser } from '@/api/currentUser';
import { QueryBoundary, Screen, StackHeader, Text } from '@/components/ui';

import { ChannelCard } from '../components/ChannelCard';
import { PermissionBanner } from '../components/PermissionBanner';
import { useNotificationSettingsQuery } from '../hooks/useNotificationSettings';

function findSmsUnavailableReason(isSmsAvailable: boolean, phone: string | null): string | null {
  if (!isSmsAvailable) return 'Texts aren’t set up for your brokerage.';
  return phone === null ? 'Add your phone number in Profile first.' : null;
}

export function NotificationSettingsScreen() {
  const { email, phone } = useCurrentUser();
  const query = useNotificationSettingsQuery();
  return (
    <Screen
      header={<StackHeader title="Notification settings" />}
      offlineMessage="Changing these settings needs a connection."
    >
      <PermissionBanner />
      <QueryBoundary query={query}>
        {({ kinds, isSmsAvailable }) =>
          kinds.map((settings) => (
            <ChannelCard
              key={settings.kind}
              settings={settings}
              smsUnavailableReason={findSmsUnavailableReason(isSmsAvailable, phone)}
            />
          ))
        }
      </QueryBoundary>
      <Text variant="caption">Everything also appears under the bell on Home. Email goes to {email}.</Text>
    </Screen>
  );
}
