import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import type { MemberImportPreview, MemberImportRow } from '@/api/generated/api.schemas';
import { useOfficesQuery } from '@/api/offices';
import {
  Card,
  Column,
  FigureTiles,
  OfflineBanner,
  Row,
  SummaryCard,
  Tag,
  type TagProps,
  Text,
} from '@/components/ui';
import { formatCount, joinFacts, joinWithAnd } from '@/lib/text';
import { spacing } from '@/theme';

import { ROLE_LABELS } from '../memberText';

const OUTCOME_TAGS: Record<MemberImportRow['outcome'], TagProps> = {
  invalid: { label: 'Skipped', tone: 'negative' },
  ready: { label: 'Ready', tone: 'positive' },
  already_member: { label: 'Member' },
};

export function ImportPreview({ preview: { rows, ignoredColumns } }: { preview: MemberImportPreview }) {
  const offices = useOfficesQuery().data;
  const filterRows = (outcome: MemberImportRow['outcome']) => rows.filter((row) => row.outcome === outcome);
  const [invalidRows, readyRows, memberRows] = [
    filterRows('invalid'),
    filterRows('ready'),
    filterRows('already_member'),
  ];

  function renderRow({ rowNumber, name, email, outcome, problems, invitation }: MemberImportRow) {
    const officeName = offices?.find((office) => office.id === invitation?.officeId)?.name;
    return (
      <Card style={{ gap: spacing.xs, marginBottom: spacing.sm }}>
        <Row align="flex-start">
          <Column fill gap="none">
            <Text variant="bodyStrong">{name || 'No name'}</Text>
            <Text variant="caption">{email || 'No email'}</Text>
            <Text variant="caption">
              {joinFacts(`Row ${rowNumber}`, invitation && ROLE_LABELS[invitation.role], officeName)}
            </Text>
          </Column>
          <Tag {...OUTCOME_TAGS[outcome]} />
        </Row>
        {problems.map((problem) => (
          <Text key={problem} variant="captionMedium" color="negative">
            {problem}
          </Text>
        ))}
      </Card>
    );
  }

  return (
    <FlashList
      data={[...invalidRows, ...readyRows, ...memberRows]}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={{ padding: spacing.lg }}
      ListHeaderComponent={
        <Column>
          <OfflineBanner message="Sending invitations needs a connection." />
          <SummaryCard
            label="Nothing is sent yet"
            sentence={describePreview(readyRows.length, invalidRows.length, memberRows.length)}
          >
            <FigureTiles
              figures={[
                {
                  value: readyRows.length.toLocaleString('en-US'),
                  label: 'Ready to invite',
                  color: 'positive',
                },
                {
                  value: invalidRows.length.toLocaleString('en-US'),
                  label: 'Need fixing',
                  color: invalidRows.length > 0 ? 'negative' : undefined,
                },
              ]}
            />
            {ignoredColumns.length > 0 && (
              <Text variant="caption">Not imported: {joinWithAnd(ignoredColumns)}.</Text>
            )}
          </SummaryCard>
          <View />
        </Column>
      }
    />
  );
}

function describePreview(readyCount: number, invalidCount: number, memberCount: number): string {
  if (invalidCount > 0) {
    return `Fix ${formatCount(invalidCount, 'row')} and import the file again whenever you like. Nobody is invited twice.`;
  }
  if (readyCount === 0) return 'Everyone in this file is already a member.';
  return memberCount > 0
    ? 'Every row looks right. Existing members stay as they are.'
    : 'Every row looks right.';
}
