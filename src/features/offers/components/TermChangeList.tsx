import ArrowRight from 'lucide-react-native/icons/arrow-right';

import type { TermChange } from '@/api/generated/api.schemas';
import { Column, Icon, ListGroup, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

export function TermChangeList({ changes }: { changes: TermChange[] }) {
  return (
    <ListGroup>
      {changes.map(({ field, label, oldText, newText }) => (
        <Column
          key={field}
          accessible
          role="group"
          aria-label={`${label}: was ${oldText}, now ${newText}`}
          gap="none"
          style={{ paddingVertical: spacing.md }}
        >
          <Text variant="caption">{label}</Text>
          <Row wrap gap="xs">
            <Text color="foregroundMuted">{oldText}</Text>
            <Icon icon={ArrowRight} size={16} />
            <Text variant="bodyStrong">{newText}</Text>
          </Row>
        </Column>
      ))}
    </ListGroup>
  );
}
