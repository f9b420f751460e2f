import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap={action ? 'none' : 'md'} style={{ marginTop: action ? 0 : spacing.sm }}>
      <Row justify="space-between">
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}
