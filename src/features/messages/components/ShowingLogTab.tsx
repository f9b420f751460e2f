import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';

import type { ShowingLogEntry, TransactionOverview } from '@/api/generated/api.schemas';
import { OnlineAddButton } from '@/components/OnlineAddButton';
import {
  Button,
  DateTile,
  EmptyState,
  FigureTiles,
  ListGroup,
  ListRow,
  QueryBoundary,
} from '@/components/ui';
import { capitalize, joinFacts } from '@/lib/text';

import { useShowingLogQuery } from '../hooks/messageQueries';
import { MESSAGE_KINDS } from '../messageDisplay';
import { openMessageComposer } from '../navigation';
import { LoggedShowingSheet } from './LoggedShowingSheet';

function describeEntry({ clientInterest, isEditable, feedback }: ShowingLogEntry): string {
  const facts = joinFacts(
    clientInterest && `${capitalize(clientInterest)} interest`,
    !isEditable && 'Showing request',
  );
  return [facts, feedback ? `“${feedback}”` : 'No feedback'].filter(Boolean).join('\n');
}

export function ShowingLogTab({ transaction }: { transaction: TransactionOverview }) {
  const query = useShowingLogQuery(transaction.id);
  const [editedEntry, setEditedEntry] = useState<ShowingLogEntry | null>(null);
  return (
    <QueryBoundary query={query}>
      {({ entries, figures }) =>
        entries.length === 0 ? (
          <EmptyState
            icon={DoorOpen}
            title="No showings yet"
            message="Log each showing and its feedback for your seller’s report."
          />
        ) : (
          <>
            <FigureTiles figures={figures.map(({ value, label }) => ({ value: String(value), label }))} />
            <Button
              compact
              variant="secondary"
              icon={MESSAGE_KINDS.activity_report.icon}
              label="Send an activity report"
              onPress={() => openMessageComposer(transaction, 'activity_report')}
            />
            <ListGroup>
              {entries.map((entry) => (
                <ListRow
                  key={entry.id}
                  title={entry.shownBy ?? 'Showing'}
                  subtitle={describeEntry(entry)}
                  leading={<DateTile calendarDate={entry.shownOn} />}
                  onPress={entry.isEditable ? () => setEditedEntry(entry) : undefined}
                />
              ))}
            </ListGroup>
            {editedEntry && (
              <LoggedShowingSheet
                transaction={transaction}
                entry={editedEntry}
                onClose={() => setEditedEntry(null)}
              />
            )}
          </>
        )
      }
    </QueryBoundary>
  );
}

export function LogShowingButton({ transaction }: { transaction: TransactionOverview }) {
  return (
    <OnlineAddButton
      label="Log a showing"
      renderSheet={(closeSheet) => <LoggedShowingSheet transaction={transaction} onClose={closeSheet} />}
    />
  );
}
