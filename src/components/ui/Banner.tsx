import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useIsOnline } from '@/offline/useIsOnline';
import { createStylesHook, radii, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Layout';
import { getToneColor, type Tone } from './Tag';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  negative: CircleAlert,
  pending: CloudOff,
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
}

export function Banner({ title, message, tone = 'neutral', icon, action }: BannerProps) {
  const styles = useStyles();
  return (
    <View
      role={tone === 'negative' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, tone === 'pending' && styles.pending]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={getToneColor(tone)} />
      <Column fill gap="none">
        <Text variant={message ? 'bodyStrong' : 'bodyMedium'}>{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </Column>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

/** Renders nothing while online. */
export function OfflineBanner({
  message = 'Showing what was last saved on this phone.',
}: {
  message?: string;
}) {
  return useIsOnline() ? null : <Banner tone="pending" title="You’re offline" message={message} />;
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  pending: { borderStyle: 'dashed' },
}));
