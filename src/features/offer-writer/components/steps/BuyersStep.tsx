import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { listOfferBuyerSuggestions, prefillOfferBuyers } from '@/api/generated/api';
import type { BuyerSuggestion, OfferTerms } from '@/api/generated/api.schemas';
import { ChoiceField } from '@/components/form';
import { Avatar, Banner, ListGroup, ListRow, type Option, Section } from '@/components/ui';
import { joinFacts, joinWithAnd } from '@/lib/text';

import { describeAgent, describeNames, describeRateOrAmount } from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { useDraftChange } from '../../hooks/useDraftChange';
import { ListingCard } from '../ListingCard';
import { AgentFields, getPartyLabel, PartyDetailFields, PartyNameFields } from '../PartyFields';
import { StepQuestion, TermRow } from '../StepParts';

const MAX_SUGGESTION_COUNT = 4;
const VESTING_OPTIONS: Option<OfferTerms['titleVesting']>[] = [
  { value: null, label: 'Decide before closing' },
  { value: 'sole_owner', label: 'Sole owner' },
  { value: 'joint_tenants', label: 'Joint tenants', description: 'If one dies, the others own the home.' },
  {
    value: 'tenants_in_common',
    label: 'Tenants in common',
    description: 'Each share passes to that owner’s heirs.',
  },
];

export function BuyersStep() {
  const { draft, form } = useWriter();
  const { control } = form;
  const buyerCount = useWatch({ control, name: 'buyers', compute: (buyers) => buyers.length });
  const agreement = draft.buyerAgreement;
  return (
    <>
      <ListingCard />
      <StepQuestion question="Who is buying?" />
      <PartyNameFields list="buyers" />
      <BuyerSuggestions />
      {agreement && (
        <Banner
          tone={agreement.isSigned ? 'positive' : 'warning'}
          title={agreement.isSigned ? 'Buyer agreement signed' : 'Buyer agreement not signed yet'}
          message={`Your compensation is ${describeRateOrAmount(agreement.compensationBasisPoints, agreement.compensationCents)}.`}
        />
      )}
      <ListGroup>
        {Array.from({ length: buyerCount }, (_, index) => (
          <TermRow
            key={index}
            title={`${getPartyLabel('buyers', index)}’s details`}
            fieldPrefixes={[`buyers.${index}.signerName`, `buyers.${index}.email`]}
            describeTerms={({ buyers }) =>
              joinFacts(buyers[index]?.email, buyers[index]?.signerName) || 'Email, phone, trust or company'
            }
          >
            <PartyDetailFields list="buyers" index={index} />
          </TermRow>
        ))}
        <TermRow
          title="How they take title"
          fieldPrefixes={['titleVesting']}
          describeTerms={({ titleVesting }) =>
            VESTING_OPTIONS.find(({ value }) => value === titleVesting)?.label ?? ''
          }
        >
          <ChoiceField control={control} name="titleVesting" label="Title" options={VESTING_OPTIONS} />
        </TermRow>
        <TermRow
          title="Buyer’s agent"
          fieldPrefixes={['buyerAgent']}
          describeTerms={({ buyerAgent }) => describeAgent(buyerAgent)}
        >
          <AgentFields agent="buyerAgent" />
        </TermRow>
      </ListGroup>
    </>
  );
}

/** Buyers from agreements and earlier offers, narrowed by what is typed. */
function BuyerSuggestions() {
  const { draft, form } = useWriter();
  const { data } = useQuery({
    queryKey: ['offers', 'buyer-suggestions'],
    queryFn: () => listOfferBuyerSuggestions(),
  });
  const typedNames = useWatch({
    control: form.control,
    name: 'buyers',
    compute: describeNames,
  }).toLowerCase();
  const prefill = useDraftChange(({ buyerAgreementId, sourceOfferId }: BuyerSuggestion) =>
    prefillOfferBuyers(draft.id, { buyerAgreementId, sourceOfferId }),
  );
  const suggestions = (data?.items ?? []).filter(({ names }) =>
    joinWithAnd(names).toLowerCase().includes(typedNames),
  );

  if (suggestions.length === 0 || (prefill.isSuccess && typedNames !== '')) return null;
  return (
    <Section title="Your buyers">
      <ListGroup>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
          <ListRow
            key={suggestion.buyerAgreementId ?? suggestion.sourceOfferId}
            title={joinWithAnd(suggestion.names)}
            subtitle={suggestion.description}
            leading={<Avatar name={suggestion.names[0] ?? ''} size={40} />}
            trailing={null}
            onPress={() => prefill.mutate(suggestion)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
