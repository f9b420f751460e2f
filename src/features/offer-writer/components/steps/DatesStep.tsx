import { useWatch } from 'react-hook-form';

import { DateField, InstantField, TextField } from '@/components/form';
import { ListGroup } from '@/components/ui';
import { addCalendarDays, buildInstant, countDaysBetween, getToday } from '@/lib/dates';
import { capitalize, formatCount } from '@/lib/text';

import { describePossession } from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { Shortcuts, StepQuestion, StepWarnings, TermRow } from '../StepParts';

const CLOSING_DAY_COUNTS = [21, 30, 45, 60];
const EXPIRY_SHORTCUTS = [
  { label: 'Tonight, 9 PM', dayCount: 0, clockTime: '21:00' },
  { label: 'Tomorrow, noon', dayCount: 1, clockTime: '12:00' },
  { label: 'In 2 days', dayCount: 2, clockTime: '18:00' },
];

export function DatesStep() {
  const { draft, form } = useWriter();
  const { control, setValue } = form;
  const { timezone } = draft;
  const today = getToday(timezone);
  const closeDate = useWatch({ control, name: 'closeDate' });
  return (
    <>
      <StepQuestion question="When will they close?" />
      <DateField
        control={control}
        name="closeDate"
        label="Closing"
        timezone={timezone}
        hint={closeDate ? `${formatCount(countDaysBetween(today, closeDate), 'day')} from today` : undefined}
      />
      <Shortcuts
        shortcuts={CLOSING_DAY_COUNTS.map((dayCount) => ({
          label: `${dayCount} days`,
          onPress: () => setValue('closeDate', addCalendarDays(today, dayCount)),
        }))}
      />
      <StepWarnings step="dates" />
      <InstantField
        control={control}
        name="expiresAt"
        label="Offer expires"
        timezone={timezone}
        hint="Local time at the home."
      />
      <Shortcuts
        shortcuts={EXPIRY_SHORTCUTS.map(({ label, dayCount, clockTime }) => ({
          label,
          onPress: () =>
            setValue('expiresAt', buildInstant(addCalendarDays(today, dayCount), clockTime, timezone)),
        }))}
      />
      <ListGroup>
        <TermRow
          title="Possession"
          fieldPrefixes={['possessionOn']}
          describeTerms={(terms) => capitalize(describePossession(terms))}
        >
          <DateField
            isClearable
            control={control}
            name="possessionOn"
            label="Keys change hands"
            timezone={timezone}
            hint="Leave it empty for possession at closing."
          />
        </TermRow>
        <TermRow
          title="Additional terms"
          fieldPrefixes={['additionalTerms']}
          describeTerms={({ additionalTerms }) => additionalTerms || 'None'}
        >
          <TextField
            control={control}
            name="additionalTerms"
            label="Printed in the offer as written"
            multiline
          />
        </TermRow>
      </ListGroup>
    </>
  );
}
