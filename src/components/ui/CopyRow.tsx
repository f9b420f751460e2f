import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { spacing } from '@/theme';

import { IconButton } from './Button';
import { showSuccess } from './feedback';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface CopyRowProps {
  label: string;
  value: string;
  /** Shown in place of `value`, such as a key in groups of four. */
  displayText?: string;
}

/** A value to paste elsewhere, for a `ListGroup`. */
export function CopyRow({ label, value, displayText = value }: CopyRowProps) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue() {
    await setStringAsync(value);
    setIsCopied(true);
    showSuccess('Copied');
  }

  return (
    <Row style={{ paddingVertical: spacing.md }}>
      <Column fill gap="none">
        <Text variant="caption">{label}</Text>
        <Text variant="bodyMedium" selectable>
          {displayText}
        </Text>
      </Column>
      <IconButton
        icon={isCopied ? Check : Copy}
        label={`Copy ${label}`}
        variant="plain"
        color="accent"
        onPress={copyValue}
      />
    </Row>
  );
}
