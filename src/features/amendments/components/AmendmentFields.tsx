import { type Control, useWatch } from 'react-hook-form';

import type { CurrentContract } from '@/api/generated/api.schemas';
import { DateField, MoneyField, MultipleChoiceField, TextField } from '@/components/form';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';

import { type AmendmentValues, TOPIC_OPTIONS } from '../amendmentForm';

interface AmendmentFieldsProps {
  control: Control<AmendmentValues>;
  contract: CurrentContract;
  timezone: string;
}

function describeCurrentDate(calendarDate: string | null): string {
  return calendarDate ? `Now ${formatDate(calendarDate, 'weekdayLong')}.` : 'Now waiting for a document.';
}

export function AmendmentFields({ control, contract, timezone }: AmendmentFieldsProps) {
  const topics = useWatch({ control, name: 'topics' });
  const { priceCents, sellerConcessionCents, closeDate, possessionOn, amendableDeadlines } = contract;
  const options = TOPIC_OPTIONS.filter(({ value }) => value !== 'deadlines' || amendableDeadlines.length > 0);
  return (
    <>
      <MultipleChoiceField control={control} name="topics" label="Choose all that apply" options={options} />
      {topics.includes('price') && (
        <MoneyField
          control={control}
          name="priceCents"
          label="New price"
          hint={`Now ${formatCents(priceCents)}.`}
        />
      )}
      {topics.includes('credit') && (
        <MoneyField
          control={control}
          name="sellerConcessionCents"
          label="Seller’s total credit"
          hint={
            sellerConcessionCents
              ? `Replaces the ${formatCents(sellerConcessionCents)} already agreed, so include that too.`
              : 'Toward the buyer’s closing costs. Include any credit already agreed.'
          }
        />
      )}
      {topics.includes('repairs') && (
        <TextField control={control} name="repairs" label="Repairs the seller will make" multiline />
      )}
      {topics.includes('closing') && (
        <>
          <DateField
            control={control}
            name="closeDate"
            label="New closing date"
            hint={describeCurrentDate(closeDate)}
            timezone={timezone}
          />
          <DateField
            control={control}
            name="possessionOn"
            label="New possession date"
            hint={`${possessionOn ? `${describeCurrentDate(possessionOn)} ` : ''}Left empty, it moves with closing.`}
            timezone={timezone}
            isClearable
          />
        </>
      )}
      {topics.includes('deadlines') &&
        amendableDeadlines.map(({ id, title, dueOn }) => (
          <DateField
            key={id}
            control={control}
            name={`deadlines.${id}`}
            label={title}
            hint={describeCurrentDate(dueOn)}
            timezone={timezone}
            isClearable
          />
        ))}
      {topics.includes('other') && (
        <TextField control={control} name="otherTerms" label="Other changes" multiline />
      )}
    </>
  );
}
