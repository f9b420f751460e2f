import { useWatch } from 'react-hook-form';

import type { OfferTerms } from '@/api/generated/api.schemas';
import { ChoiceField, MoneyField } from '@/components/form';
import { ListGroup, type Option, Text } from '@/components/ui';
import { formatCents } from '@/lib/money';

import { describeEscalation, describePriceDifference, describeRateOrAmount } from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { ListingCard } from '../ListingCard';
import { RateOrAmountField } from '../RateOrAmountField';
import { Shortcuts, StepQuestion, StepWarnings, TermRow } from '../StepParts';

const PRICE_ROUNDING_CENTS = 100_00;
const PERCENT_SHORTCUTS = [
  { label: '−2%', percent: -2 },
  { label: 'List price', percent: 0 },
  { label: '+1%', percent: 1 },
  { label: '+2%', percent: 2 },
  { label: '+3%', percent: 3 },
];
const PAYER_OPTIONS: Option<OfferTerms['compensationPayer']>[] = [
  { value: 'seller', label: 'Seller' },
  { value: 'listing_broker', label: 'Listing broker' },
  { value: 'buyer', label: 'Buyer' },
];

function adjustPrice(listPriceCents: number, percent: number): number {
  return (
    listPriceCents +
    Math.round((listPriceCents * percent) / 100 / PRICE_ROUNDING_CENTS) * PRICE_ROUNDING_CENTS
  );
}

function describeCompensation(terms: OfferTerms): string {
  const compensation = describeRateOrAmount(terms.compensationBasisPoints, terms.compensationCents);
  return compensation
    ? `${compensation}, paid by the ${terms.compensationPayer.replace('_', ' ')}`
    : 'None asked for';
}

export function PriceStep() {
  const { draft, form } = useWriter();
  const { control } = form;
  return (
    <>
      <ListingCard />
      <StepQuestion question="What will they offer?" />
      <PriceField />
      <StepWarnings step="price" />
      <ListGroup>
        {(draft.allowsEscalation ||
          draft.terms.escalationCapCents !== null ||
          draft.terms.escalationIncrementCents !== null) && (
          <TermRow
            title="Escalation clause"
            fieldPrefixes={['escalation']}
            describeTerms={describeEscalation}
          >
            <Text color="foregroundMuted">
              Raises the price to beat a competing offer. Leave both empty for none.
            </Text>
            <MoneyField control={control} name="escalationIncrementCents" label="Beat another offer by" />
            <MoneyField control={control} name="escalationCapCents" label="Up to a price of" />
          </TermRow>
        )}
        <TermRow
          title="Seller pays closing costs"
          fieldPrefixes={['sellerConcession']}
          describeTerms={({ sellerConcessionCents }) =>
            sellerConcessionCents ? formatCents(sellerConcessionCents) : 'None'
          }
        >
          <MoneyField control={control} name="sellerConcessionCents" label="Seller’s contribution" />
        </TermRow>
        <TermRow
          title="Buyer’s broker compensation"
          fieldPrefixes={['compensation']}
          describeTerms={describeCompensation}
        >
          <RateOrAmountField
            label="Compensation"
            term="compensation"
            hint={`${formatCents(draft.amounts.compensationCents)} at this price`}
          />
          <ChoiceField control={control} name="compensationPayer" label="Paid by" options={PAYER_OPTIONS} />
        </TermRow>
      </ListGroup>
    </>
  );
}

function PriceField() {
  const { draft, form } = useWriter();
  const listPriceCents = draft.listing?.listPriceCents;
  const priceCents = useWatch({ control: form.control, name: 'priceCents' });
  return (
    <>
      <MoneyField
        isLarge
        selectTextOnFocus
        control={form.control}
        name="priceCents"
        label="Offer price"
        placeholder="$0"
        hint={describePriceDifference(priceCents, listPriceCents)}
      />
      {listPriceCents ? (
        <Shortcuts
          shortcuts={PERCENT_SHORTCUTS.map(({ label, percent }) => ({
            label,
            onPress: () => form.setValue('priceCents', adjustPrice(listPriceCents, percent)),
          }))}
        />
      ) : null}
    </>
  );
}
