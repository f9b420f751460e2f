import type { TermChange } from '@/api/generated/api.schemas';
import { Column, ListGroup, Text } from '@/components/ui';
import { spacing } from '@/theme';

export function ChangeList({ changes }: { changes: TermChange[] }) {
  return (
    <ListGroup>
      {changes.map(({ field, label, oldText, newText }) => (
        <Column key={field} accessible gap="none" style={{ paddingVertical: spacing.md }}>
          <Text variant="caption">{label}</Text>
          <Text variant={oldText ? 'subheading' : 'bodyStrong'}>{newText}</Text>
          {oldText ? <Text variant="caption">Was {oldText}</Text> : null}
        </Column>
      ))}
    </ListGroup>
  );
}
