import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';

import { Icon, openLink, Row, Text, Touchable } from '@/components/ui';
import { createStylesHook, radii, spacing } from '@/theme';

interface ContactButtonsProps {
  name: string;
  phone: string | null;
  email: string | null;
}

export function ContactButtons({ name, phone, email }: ContactButtonsProps) {
  const styles = useStyles();
  const links = [
    { label: 'Call', icon: Phone, url: phone && `tel:${phone}` },
    { label: 'Text', icon: MessageSquare, url: phone && `sms:${phone}` },
    { label: 'Email', icon: Mail, url: email && `mailto:${email}` },
  ];
  return (
    <Row wrap align="stretch">
      {links.map(
        ({ label, icon, url }) =>
          url && (
            <Touchable
              key={label}
              aria-label={`${label} ${name}`}
              onPress={() => openLink(url)}
              style={styles.button}
            >
              <Icon icon={icon} color="accent" />
              <Text variant="captionMedium" color="accent">
                {label}
              </Text>
            </Touchable>
          ),
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    flexBasis: 72,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceNested,
  },
}));
