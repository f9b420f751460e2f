import { useWatch } from 'react-hook-form';

import { ChoiceField, DateField, InstantField, MoneyField, NumberField, TextField } from '@/components/form';
import { type Option, Section, Text } from '@/components/ui';

import type { ReceivedOfferControl, ReceivedOfferValues } from '../offerForm';
import { FieldGrid } from './FieldGrid';

type Terms = ReceivedOfferValues['terms'];

const PERCENT_PROPS = { decimalPlaces: 2, scale: 100, unit: '%' };

const FINANCING_OPTIONS: Option<Terms['financing']>[] = [
  { value: 'conventional', label: 'Conventional' },
  { value: 'cash', label: 'Cash' },
  { value: 'fha', label: 'FHA' },
  { value: 'va', label: 'VA' },
  { value: 'other', label: 'Other' },
];

const OTHER_FINANCING_OPTIONS: Option<Terms['otherFinancing']>[] = [
  { value: 'usda', label: 'USDA' },
  { value: 'seller_financing', label: 'Seller financing' },
  { value: 'assumption', label: 'Assumption' },
];

const CONTINGENCY_OPTIONS: Option<keyof Terms['contingencyDayCounts']>[] = [
  { value: 'inspection', label: 'Inspection' },
  { value: 'appraisal', label: 'Appraisal' },
  { value: 'financing', label: 'Loan commitment' },
  { value: 'leadPaint', label: 'Lead paint' },
  { value: 'title', label: 'Title review' },
  { value: 'hoaReview', label: 'HOA review' },
  { value: 'insurance', label: 'Insurance' },
  { value: 'saleOfHome', label: 'Sale of their home' },
];

export function PriceFields({ control, hint }: { control: ReceivedOfferControl; hint?: string }) {
  return (
    <Section title="Price">
      <MoneyField control={control} name="terms.priceCents" label="Offer price" hint={hint} isLarge />
      <MoneyField
        control={control}
        name="terms.sellerConcessionCents"
        label="Seller pays toward closing costs"
      />
      <FieldGrid>
        <NumberField
          control={control}
          name="terms.compensationBasisPoints"
          label="Buyer’s broker"
          {...PERCENT_PROPS}
        />
        <MoneyField control={control} name="terms.compensationCents" label="Or a flat fee" />
        <MoneyField control={control} name="terms.escalationIncrementCents" label="Escalates by" />
        <MoneyField control={control} name="terms.escalationCapCents" label="Escalates up to" />
      </FieldGrid>
    </Section>
  );
}

export function PaymentFields({ control, stateCode }: { control: ReceivedOfferControl; stateCode: string }) {
  const financing = useWatch({ control, name: 'terms.financing' });
  const isFinanced = financing !== null && financing !== 'cash';
  const hasOptionPeriod = stateCode === 'TX';
  return (
    <Section title="Payment">
      <ChoiceField control={control} name="terms.financing" label="Financing" options={FINANCING_OPTIONS} />
      {financing === 'other' && (
        <ChoiceField
          control={control}
          name="terms.otherFinancing"
          label="Kind"
          options={OTHER_FINANCING_OPTIONS}
        />
      )}
      <FieldGrid>
        {isFinanced && (
          <NumberField
            control={control}
            name="terms.downPaymentBasisPoints"
            label="Down payment"
            {...PERCENT_PROPS}
          />
        )}
        {isFinanced && <MoneyField control={control} name="terms.downPaymentCents" label="Or in dollars" />}
        <MoneyField control={control} name="terms.earnestCents" label="Earnest money" />
        <NumberField control={control} name="terms.earnestDayCount" label="Due within" unit="days" />
        {hasOptionPeriod && <MoneyField control={control} name="terms.optionFeeCents" label="Option fee" />}
        {hasOptionPeriod && (
          <NumberField control={control} name="terms.optionDayCount" label="Option period" unit="days" />
        )}
      </FieldGrid>
    </Section>
  );
}

interface ContingencyFieldsProps {
  control: ReceivedOfferControl;
  stateCode: string;
  isLeadPaintRegulated: boolean;
}

export function ContingencyFields({ control, stateCode, isLeadPaintRegulated }: ContingencyFieldsProps) {
  const isCash = useWatch({ control, name: 'terms.financing' }) === 'cash';
  const options = CONTINGENCY_OPTIONS.filter(
    ({ value }) => (value !== 'financing' || !isCash) && (value !== 'leadPaint' || isLeadPaintRegulated),
  );
  return (
    <Section title="Contingencies">
      <Text variant="caption">Days after acceptance. Leave out any that the offer doesn’t have.</Text>
      {stateCode === 'TX' && (
        <Text variant="caption">
          Where a Texas form fixes a period, as for lead paint, HOA review and a lender’s appraisal, the
          form’s period is used whatever you enter.
        </Text>
      )}
      <FieldGrid>
        {options.map(({ value, label }) => (
          <NumberField
            key={value}
            control={control}
            name={`terms.contingencyDayCounts.${value}`}
            label={label}
            placeholder="None"
            unit="days"
          />
        ))}
      </FieldGrid>
    </Section>
  );
}

export function DateFields({ control, timezone }: { control: ReceivedOfferControl; timezone: string }) {
  return (
    <Section title="Dates">
      <DateField control={control} name="terms.closeDate" label="Closing" timezone={timezone} />
      <DateField
        control={control}
        name="terms.possessionOn"
        label="Possession"
        hint="Leave it empty for possession at closing."
        timezone={timezone}
        isClearable
      />
      <InstantField
        control={control}
        name="terms.expiresAt"
        label="Expires"
        hint="You’re reminded three hours before."
        timezone={timezone}
      />
      <TextField control={control} name="terms.additionalTerms" label="Other terms" multiline />
    </Section>
  );
}
