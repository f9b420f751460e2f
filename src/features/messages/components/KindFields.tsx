/** The inputs that only one kind of message has. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/api/currentUser';
import { useVendorsQuery } from '@/api/vendorQueries';
import { ChoiceField, Field, InstantField, useField } from '@/components/form';
import {
  Button,
  Checkbox,
  ListGroup,
  ListRow,
  type Option,
  QueryBoundary,
  SearchInput,
  Text,
} from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { toggleSelection } from '@/lib/selection';
import { joinFacts } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { useShowingLogQuery } from '../hooks/messageQueries';
import type { MessageControl, MessageValues } from '../messageForm';

const PERIOD_OPTIONS = [7, 14, 30].map((value) => ({ value, label: `Last ${value} days` }));
const SCHEDULE_OPTIONS = [
  { value: false, label: 'Now' },
  { value: true, label: 'Later' },
];

interface ChecklistProps {
  options: Option<string>[];
  selectedIds: string[];
  emptyMessage: string;
  onChange: (selectedIds: string[]) => void;
}

function Checklist({ options, selectedIds, emptyMessage, onChange }: ChecklistProps) {
  if (options.length === 0) return <Text color="foregroundMuted">{emptyMessage}</Text>;
  return (
    <ListGroup>
      {options.map(({ value, label, description }) => {
        const toggleOption = () => onChange(toggleSelection(selectedIds, value));
        return (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            leadingAction={
              <Checkbox label={label} value={selectedIds.includes(value)} onChange={toggleOption} />
            }
            trailing={null}
            onPress={toggleOption}
          />
        );
      })}
    </ListGroup>
  );
}

export function ReportFields({ control, transactionId }: { control: MessageControl; transactionId: string }) {
  const query = useShowingLogQuery(transactionId);
  const { value, setValue, errorMessage } = useField<MessageValues, string[]>({
    control,
    name: 'feedbackIds',
  });
  return (
    <>
      <ChoiceField control={control} name="periodDays" label="Period" options={PERIOD_OPTIONS} />
      <Field
        label="Feedback to include"
        hint="Names of agents and buyers aren’t added."
        errorMessage={errorMessage}
      >
        <QueryBoundary query={query}>
          {({ entries }) => (
            <Checklist
              options={entries.flatMap(({ id, feedback, shownOn, shownBy }) =>
                feedback
                  ? [{ value: id, label: feedback, description: joinFacts(formatDate(shownOn), shownBy) }]
                  : [],
              )}
              selectedIds={value}
              emptyMessage="No feedback yet. Log it on the Showings tab."
              onChange={setValue}
            />
          )}
        </QueryBoundary>
      </Field>
    </>
  );
}

export function VendorFields({ control }: { control: MessageControl }) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useVendorsQuery({ search });
  const { value, setValue, errorMessage } = useField<MessageValues, string[]>({ control, name: 'vendorIds' });
  return (
    <Field
      label={joinFacts('Vendors', value.length > 0 && `${value.length} selected`)}
      errorMessage={errorMessage}
    >
      <SearchInput label="Search vendors" value={searchText} onChange={setSearchText} />
      <QueryBoundary query={query}>
        {(vendors) => (
          <Checklist
            options={vendors.map(({ id, name, categoryLabel }) => ({
              value: id,
              label: name,
              description: categoryLabel,
            }))}
            selectedIds={value}
            emptyMessage={search ? 'No vendor matches that.' : 'No vendors yet. Add them under Office.'}
            onChange={setValue}
          />
        )}
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          variant="link"
          label="Show more"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Field>
  );
}

export function ScheduleFields({ control }: { control: MessageControl }) {
  const { office } = useCurrentUser();
  const isScheduled = useWatch({ control, name: 'isScheduled' });
  return (
    <>
      <ChoiceField control={control} name="isScheduled" label="When" options={SCHEDULE_OPTIONS} />
      {isScheduled && (
        <InstantField control={control} name="sendAt" label="Send on" timezone={office.timezone} />
      )}
    </>
  );
}
