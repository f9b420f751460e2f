import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { createStylesHook, radii } from '@/theme';

import { useUnreadCount } from '../hooks/useInbox';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

export function NotificationBell() {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => router.push('/notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionMedium" color="onAccent" allowFontScaling={false} numberOfLines={1}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
