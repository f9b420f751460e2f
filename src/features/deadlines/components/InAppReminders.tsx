import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { Banner, IconTile, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { getDevice } from '@/device';
import { useNow } from '@/lib/useNow';
import { useQueueSelector } from '@/offline/useMutationQueue';

import {
  notificationPermissionQueryOptions,
  omitOutdatedReminders,
  remindersQueryOptions,
} from '../reminders';

/** Offers to turn notifications on, and shows the reminders itself while they are denied. */
export function InAppReminders() {
  const now = useNow();
  const permissionQuery = useQuery(notificationPermissionQueryOptions);
  const { current = [], upcoming = [] } = useQuery(remindersQueryOptions).data ?? {};
  const mutations = useQueueSelector((allMutations) => allMutations);
  const reminders = omitOutdatedReminders([...current, ...upcoming], mutations);
  const dueReminders = reminders.filter(({ remindAt }) => Date.parse(remindAt) <= Date.parse(now));

  async function requestPermission() {
    await getDevice().notifications.requestPermission();
    await permissionQuery.refetch();
  }

  if (permissionQuery.data === 'undetermined' && reminders.length > 0) {
    return (
      <Banner
        tone="accent"
        icon={BellRing}
        title="Get deadline reminders"
        message="A notification at 9:00 AM, ahead of each one."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permissionQuery.data !== 'denied' || dueReminders.length === 0) return null;
  return (
    <Section title="Reminders">
      <ListGroup>
        {dueReminders.map(({ deadlineId, title, body, linkPath }) => (
          <ListRow
            key={deadlineId}
            title={title}
            subtitle={body}
            leading={<IconTile icon={AlarmClock} />}
            onPress={() => router.push(linkPath)}
          />
        ))}
      </ListGroup>
      <Text variant="caption">Notifications are off for Dormer. Turn them on in your phone’s settings.</Text>
    </Section>
  );
}
