import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import {
  Button,
  Card,
  Column,
  navigateBack,
  Row,
  Screen,
  showSuccess,
  StackHeader,
  Text,
} from '@/components/ui';
import { createStylesHook, radii, spacing } from '@/theme';

/** Shows codes that were just created. The server keeps only their hashes. */
export function NewRecoveryCodes({ codes }: { codes: string[] }) {
  const styles = useStyles();

  async function copyCodes() {
    await setStringAsync(codes.join('\n'));
    showSuccess('Codes copied');
  }

  return (
    <Screen
      header={<StackHeader title="Recovery codes" />}
      footer={<Button label="I’ve saved them" onPress={navigateBack} />}
    >
      <Column gap="xs">
        <Text variant="heading">Save these somewhere safe</Text>
        <Text color="foregroundMuted">
          Each gets you in once if you lose your phone or forget your password. You won’t see them again.
        </Text>
      </Column>
      <Card>
        <Row wrap>
          {codes.map((code) => (
            <View key={code} style={styles.code}>
              <Text variant="captionMedium" color="foregroundStrong" selectable>
                {code}
              </Text>
            </View>
          ))}
        </Row>
        <Button variant="secondary" compact icon={Copy} label="Copy all" onPress={copyCodes} />
      </Card>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  code: {
    flexGrow: 1,
    flexBasis: 140,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceNested,
  },
}));
