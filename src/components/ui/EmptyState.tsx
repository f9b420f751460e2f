import SearchX from 'lucide-react-native/icons/search-x';

import { type ColorName, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { type IconComponent, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, iconColor, title, message, action }: EmptyStateProps) {
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={{ flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg }}
    >
      <IconTile icon={icon} color={iconColor} size={68} />
      <Column gap="sm" align="center">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="foregroundMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function NoResults({ message = 'Check the spelling, or try another filter.' }: { message?: string }) {
  return <EmptyState icon={SearchX} iconColor="foregroundMuted" title="No results" message={message} />;
}
