import Phone from 'lucide-react-native/icons/phone';
import { Linking, View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import type { DncCheck } from '@/api/generated/api.schemas';
import { Banner, Button, Card, Column, Icon, Row, Text } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { createStylesHook, radii, spacing, useColors } from '@/theme';

import { formatEntryOrigin, getResultDisplay } from '../dncText';

export function describeResult({ result, phoneE164 }: DncCheck): string {
  return {
    internal: 'It’s on your brokerage’s internal list.',
    national: 'It’s on the national list.',
    clear: 'It’s not on the national or the internal list.',
    not_covered: `Your brokerage has no national list for area code ${phoneE164.slice(2, 5)}, so this number could be on it. Ask your office staff before you call.`,
  }[result];
}

interface ResultCardProps {
  check: DncCheck;
  onAddToList: () => void;
}

export function ResultCard({ check, onAddToList }: ResultCardProps) {
  const styles = useStyles();
  const colors = useColors();
  const { timezone } = useCurrentUser().office;
  const { headline, tone, icon } = getResultDisplay(check);
  const { result, entry, isStale, phoneE164 } = check;
  const listDateText = check.listDate && formatDate(check.listDate, 'medium');

  return (
    <Card style={[styles.card, { borderColor: colors[tone] }]}>
      <Row gap="md">
        <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
          <Icon icon={icon} size={28} color="surface" />
        </View>
        <Column fill gap="none">
          <Text variant="title" color={tone}>
            {headline}
          </Text>
          <Text variant="figure">{formatPhone(phoneE164)}</Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="bodyMedium">{describeResult(check)}</Text>
        {listDateText && !isStale ? <Text variant="caption">National list from {listDateText}</Text> : null}
      </Column>
      {isStale && (
        <Banner
          tone="warning"
          title="The national list is out of date"
          message={`It’s from ${listDateText}, more than 31 days ago. Ask your office staff to update it before you call.`}
        />
      )}
      {entry && (
        <Column gap="xs" style={styles.entry}>
          {entry.reason ? <Text>{entry.reason}</Text> : null}
          <Text variant="caption">{formatEntryOrigin(entry, timezone)}</Text>
        </Column>
      )}
      {result === 'clear' && !isStale && (
        <Button compact icon={Phone} label="Call" onPress={() => Linking.openURL(`tel:${phoneE164}`)} />
      )}
      {result !== 'internal' && (
        <Button compact variant="secondary" label="Add to internal list" onPress={onAddToList} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderWidth: 2 },
  badge: { padding: spacing.lg, borderRadius: radii.pill },
  entry: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.surfaceNested },
}));
