import { type Control, useWatch } from 'react-hook-form';

import type { OfferVersionDetail, TermLine } from '@/api/generated/api.schemas';
import { ChoiceField, DateField, InstantField, MoneyField, NumberField, TextField } from '@/components/form';
import { Card, Section } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { formatBasisPoints } from '@/lib/percent';
import { formatCount } from '@/lib/text';

import { CONTINGENCY_NAMES, type CounterOutput, type CounterValues } from '../counterForm';

type CounterControl = Control<CounterValues, unknown, CounterOutput>;

interface CounterFieldsProps {
  control: CounterControl;
  /** The version that the counter answers. Each hint gives its value. */
  version: OfferVersionDetail;
  timezone: string;
}

const ESCALATION_OPTIONS = [
  { value: false, label: 'Removed' },
  { value: true, label: 'Stays' },
];
const CONTINGENCY_OPTIONS = [
  { value: 'included', label: 'Included' },
  { value: 'waived', label: 'Waived' },
];

function describePrevious<Value>(value: Value | null, formatValue: (value: Value) => string): string {
  return value === null ? 'Was none' : `Was ${formatValue(value)}`;
}

const formatDayCount = (dayCount: number) => formatCount(dayCount, 'day');
const formatWeekdayDate = (calendarDate: string) => formatDate(calendarDate, 'weekdayLong');

export function CommonCounterFields({ control, version: { terms }, timezone }: CounterFieldsProps) {
  const keepsEscalation = useWatch({ control, name: 'keepsEscalation' });
  return (
    <>
      <MoneyField
        isLarge
        control={control}
        name="terms.priceCents"
        label="Price"
        hint={describePrevious(terms.priceCents, formatCents)}
      />
      {terms.escalationCapCents ? (
        <ChoiceField
          control={control}
          name="keepsEscalation"
          label="Escalation clause"
          options={ESCALATION_OPTIONS}
        />
      ) : null}
      {keepsEscalation && (
        <MoneyField control={control} name="terms.escalationCapCents" label="Escalates up to" />
      )}
      <DateField
        control={control}
        name="terms.closeDate"
        label="Closing"
        timezone={timezone}
        hint={describePrevious(terms.closeDate, formatWeekdayDate)}
      />
      <InstantField
        control={control}
        name="terms.expiresAt"
        label="Counter expires"
        timezone={timezone}
        defaultTime="18:00"
        hint="You’ll be reminded before then. Leave it empty if the counter has no expiry."
      />
    </>
  );
}

export function OtherCounterFields({ control, version, timezone }: CounterFieldsProps) {
  const { terms, negotiableContingencies } = version;
  return (
    <>
      <MoneyFields control={control} version={version} />
      <Section title="Contingencies">
        {CONTINGENCY_NAMES.map((name) => {
          const line = negotiableContingencies.find(({ field }) => field === `contingencies.${name}`);
          return line && <ContingencyFields key={name} control={control} name={name} line={line} />;
        })}
      </Section>
      <Section title="Possession and wording">
        <DateField
          isClearable
          control={control}
          name="terms.possessionOn"
          label="Possession"
          timezone={timezone}
          hint={
            terms.possessionOn ? describePrevious(terms.possessionOn, formatWeekdayDate) : 'Was at closing'
          }
        />
        <TextField multiline control={control} name="terms.property.inclusions" label="Included" />
        <TextField multiline control={control} name="terms.property.exclusions" label="Excluded" />
        <TextField multiline control={control} name="terms.additionalTerms" label="Additional terms" />
      </Section>
    </>
  );
}

function MoneyFields({ control, version: { terms } }: Omit<CounterFieldsProps, 'timezone'>) {
  return (
    <Section title="Money">
      <MoneyField
        control={control}
        name="terms.earnestCents"
        label="Earnest money"
        hint={describePrevious(terms.earnestCents, formatCents)}
      />
      <NumberField
        control={control}
        name="terms.earnestDayCount"
        label="Earnest money due in"
        unit="days"
        hint={describePrevious(terms.earnestDayCount, formatDayCount)}
      />
      <TextField control={control} name="terms.earnestHolder" label="Deposit held by" />
      {terms.optionFeeCents ? (
        <>
          <MoneyField
            control={control}
            name="terms.optionFeeCents"
            label="Option fee"
            hint={describePrevious(terms.optionFeeCents, formatCents)}
          />
          <NumberField
            control={control}
            name="terms.optionDayCount"
            label="Option period"
            unit="days"
            hint={describePrevious(terms.optionDayCount, formatDayCount)}
          />
        </>
      ) : null}
      <MoneyField
        control={control}
        name="terms.sellerConcessionCents"
        label="Seller pays toward closing costs"
        hint={describePrevious(terms.sellerConcessionCents, formatCents)}
      />
      {terms.compensationCents === null ? (
        <NumberField
          control={control}
          name="terms.compensationBasisPoints"
          label="Buyer’s broker compensation"
          unit="%"
          decimalPlaces={2}
          scale={100}
          hint={describePrevious(terms.compensationBasisPoints, formatBasisPoints)}
        />
      ) : (
        <MoneyField
          control={control}
          name="terms.compensationCents"
          label="Buyer’s broker compensation"
          hint={describePrevious(terms.compensationCents, formatCents)}
        />
      )}
    </Section>
  );
}

interface ContingencyFieldsProps {
  control: CounterControl;
  name: (typeof CONTINGENCY_NAMES)[number];
  line: TermLine;
}

function ContingencyFields({ control, name, line }: ContingencyFieldsProps) {
  const choice = useWatch({ control, name: `terms.contingencies.${name}.choice` });
  return (
    <Card>
      <ChoiceField
        control={control}
        name={`terms.contingencies.${name}.choice`}
        label={line.label}
        options={CONTINGENCY_OPTIONS}
      />
      {choice === 'included' && (
        <NumberField
          control={control}
          name={`terms.contingencies.${name}.dayCount`}
          label={`${line.label} period`}
          unit="days"
          hint={describePrevious(line.text, (text) => text.toLowerCase())}
        />
      )}
    </Card>
  );
}
