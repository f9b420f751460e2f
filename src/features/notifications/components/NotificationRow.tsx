import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Signature from 'lucide-react-native/icons/signature';
import { View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import type { InboxNotification } from '@/api/generated/api.schemas';
import { Column, type IconComponent, IconTile, Text, Touchable } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { capitalize } from '@/lib/text';
import { createStylesHook, radii, spacing } from '@/theme';

// Partial, because a newer server can send a kind that this version of the app does not know.
const KIND_ICONS: Partial<Record<InboxNotification['kind'], IconComponent>> = {
  deadline_reminder: CalendarClock,
  offer_expiring: Hourglass,
  offer_update: FilePen,
  signature_update: Signature,
  showing_request: KeyRound,
  showing_update: KeyRound,
  referral: Handshake,
  delivery_failure: MailWarning,
};

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { office } = useCurrentUser();
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = capitalize(formatInstant(createdAt, office.timezone));
  const unreadColor = kind === 'delivery_failure' ? 'negative' : 'accent';
  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread. ' : ''}${title}. ${body}. ${time}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={KIND_ICONS[kind] ?? Bell} color={isUnread ? unreadColor : 'foregroundMuted'} />
      <Column fill gap="none">
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
        <Text variant="caption" color="foregroundDefault">
          {body}
        </Text>
        <Text variant="caption">{time}</Text>
      </Column>
      {isUnread && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
