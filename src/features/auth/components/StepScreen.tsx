import type { ReactNode } from 'react';

import { Column, Screen, StackHeader, Text } from '@/components/ui';

interface StepScreenProps {
  title: string;
  description?: string;
  onBack: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of each sign-in step after the first. */
export function StepScreen({ title, description, onBack, footer, children }: StepScreenProps) {
  return (
    <Screen
      header={<StackHeader onBack={onBack} />}
      offlineMessage="Signing in needs a connection."
      footer={footer}
    >
      <Column fill gap={description ? 'xl' : 'sm'}>
        <Column gap="xs">
          <Text variant="title">{title}</Text>
          {description ? <Text color="foregroundMuted">{description}</Text> : null}
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
