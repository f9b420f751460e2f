import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';

import type { InboxNotification } from '@/api/generated/api.schemas';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Screen,
  showError,
  StackHeader,
  Text,
} from '@/components/ui';

import { NotificationRow } from '../components/NotificationRow';
import { useInboxQuery, useMarkReadMutation, useUnreadCount } from '../hooks/useInbox';

function openSettings() {
  router.push('/profile/notifications');
}

export function InboxScreen() {
  const query = useInboxQuery();
  const unreadCount = useUnreadCount();
  const markRead = useMarkReadMutation();

  function openNotification({ id, readAt, linkPath }: InboxNotification) {
    // A failure here only leaves the row unread, so it does not hold up the link.
    if (readAt === null) markRead.mutate(id);
    if (linkPath) router.push(linkPath);
  }

  return (
    <Screen
      scrolls={false}
      header={
        <StackHeader
          title="Notifications"
          action={<IconButton icon={Settings} label="Notification settings" onPress={openSettings} />}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data}
        header={
          unreadCount > 0 && (
            <Row wrap justify="space-between">
              <Text variant="subheading">{unreadCount} unread</Text>
              <Button
                variant="link"
                label="Mark all as read"
                isLoading={markRead.isPending && markRead.variables === null}
                onPress={() => markRead.mutate(null, { onError: (error) => showError(error) })}
              />
            </Row>
          )
        }
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title="You’re all caught up"
            message="Deadline reminders, expiring offers and signatures will appear here."
            action={{ label: 'Choose how you’re notified', variant: 'secondary', onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
