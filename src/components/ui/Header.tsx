import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes } from '@/theme';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Goes to Home when a link or notification opened the screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface TabHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, overline, actions }: TabHeaderProps) {
  return (
    <Row style={{ minHeight: sizes.control }}>
      <Column fill gap="none">
        {overline ? <Text variant="caption">{overline}</Text> : null}
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** One `IconButton`. */
  action?: ReactNode;
  backStyle?: 'back' | 'close';
  onBack?: () => unknown;
}

/** The header of a pushed screen. */
export function StackHeader({
  title,
  subtitle,
  action,
  backStyle = 'back',
  onBack = navigateBack,
}: StackHeaderProps) {
  const isClose = backStyle === 'close';
  return (
    <Row>
      <IconButton icon={isClose ? X : ChevronLeft} label={isClose ? 'Close' : 'Go back'} onPress={onBack} />
      <Column fill gap="none" align="center">
        {title ? (
          <Text variant="subheading" role="heading" numberOfLines={1} style={{ maxWidth: '100%' }}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} style={{ maxWidth: '100%' }}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={{ minWidth: sizes.touchTarget }}>{action}</View>
    </Row>
  );
}
