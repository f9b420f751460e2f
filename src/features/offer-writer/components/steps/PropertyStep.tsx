import { useWatch } from 'react-hook-form';

import type { AddressSuggestion, Locality, OfferProperty } from '@/api/generated/api.schemas';
import { ChoiceField, NumberField, TextField } from '@/components/form';
import { Column, ListGroup, type Option, Row } from '@/components/ui';
import { AddressField, PostalCodeField, StateField } from '@/features/addresses';
import { joinFacts } from '@/lib/text';

import { describeAgent, describeNames } from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { MlsBanner } from '../ListingCard';
import { MlsNumberRow } from '../MlsNumberRow';
import { AgentFields, PartyDetailFields, PartyNameFields } from '../PartyFields';
import { StepQuestion, StepWarnings, TermRow } from '../StepParts';

const KIND_OPTIONS: Option<OfferProperty['kind']>[] = [
  { value: 'single_family', label: 'Single-family' },
  { value: 'townhouse', label: 'Townhouse' },
  { value: 'condominium', label: 'Condominium' },
  { value: 'multi_family', label: 'Multi-family' },
  { value: 'land', label: 'Land' },
  { value: 'other', label: 'Other' },
];
const FACT_OPTIONS: Option<boolean | null>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Not sure' },
];

export function PropertyStep() {
  const { draft, form } = useWriter();
  const { control } = form;
  const sellerCount = useWatch({ control, name: 'sellers', compute: (sellers) => sellers.length });

  function fillAddress(suggestion: AddressSuggestion) {
    for (const name of ['city', 'stateCode', 'postalCode'] as const) {
      form.setValue(`property.${name}`, suggestion[name]);
    }
  }

  function fillEmptyLocality(locality: Locality) {
    for (const name of ['city', 'stateCode', 'county'] as const) {
      if (!form.getValues(`property.${name}`)) form.setValue(`property.${name}`, locality[name]);
    }
  }

  return (
    <>
      <MlsBanner />
      <StepQuestion question="Which home is it?" />
      <StepWarnings step="property" />
      <AddressField control={control} name="property.address" label="Street address" onSelect={fillAddress} />
      <TextField control={control} name="property.city" label="City" autoCapitalize="words" />
      <Row align="flex-start" gap="md">
        <Column fill>
          <StateField control={control} name="property.stateCode" label="State" />
        </Column>
        <Column fill>
          <PostalCodeField
            control={control}
            name="property.postalCode"
            label="ZIP code"
            onLocalityFound={fillEmptyLocality}
          />
        </Column>
      </Row>
      <NumberField
        control={control}
        name="property.yearBuilt"
        label="Year built"
        maxLength={4}
        hint="Before 1978, or left empty, adds the lead-paint disclosure."
      />
      <ChoiceField
        control={control}
        name="property.hasHoa"
        label="Homeowners association"
        options={FACT_OPTIONS}
      />
      <ListGroup>
        {!draft.listing && <MlsNumberRow />}
        <TermRow
          title="Sellers"
          fieldPrefixes={['sellers']}
          describeTerms={({ sellers }) => describeNames(sellers) || 'Not entered'}
        >
          <PartyNameFields list="sellers" />
          {Array.from({ length: sellerCount }, (_, index) => (
            <PartyDetailFields key={index} list="sellers" index={index} />
          ))}
        </TermRow>
        <TermRow
          title="Listing agent"
          fieldPrefixes={['listingAgent']}
          describeTerms={({ listingAgent }) => describeAgent(listingAgent)}
        >
          <AgentFields agent="listingAgent" />
        </TermRow>
        <TermRow
          title="Legal description"
          fieldPrefixes={['property.county', 'property.parcelNumber', 'property.legalDescription']}
          describeTerms={({ property }) =>
            joinFacts(property.county, property.parcelNumber && `Parcel ${property.parcelNumber}`) ||
            'County, parcel number and legal'
          }
        >
          <TextField control={control} name="property.county" label="County" autoCapitalize="words" />
          <TextField
            control={control}
            name="property.parcelNumber"
            label="Parcel number"
            autoCorrect={false}
          />
          <TextField control={control} name="property.legalDescription" label="Legal description" multiline />
        </TermRow>
        <TermRow
          title="Type, well and septic"
          fieldPrefixes={['property.kind', 'property.hasWell', 'property.hasSeptic']}
          describeTerms={({ property }) =>
            joinFacts(
              KIND_OPTIONS.find(({ value }) => value === property.kind)?.label,
              property.hasWell && 'Well',
              property.hasSeptic && 'Septic',
            ) || 'Not entered'
          }
        >
          <ChoiceField control={control} name="property.kind" label="Property type" options={KIND_OPTIONS} />
          <ChoiceField
            control={control}
            name="property.hasWell"
            label="Private well"
            options={FACT_OPTIONS}
          />
          <ChoiceField
            control={control}
            name="property.hasSeptic"
            label="Septic system"
            options={FACT_OPTIONS}
          />
        </TermRow>
        <TermRow
          title="What stays and what goes"
          fieldPrefixes={['property.inclusions', 'property.exclusions']}
          describeTerms={({ property }) =>
            joinFacts(property.inclusions, property.exclusions && `Not: ${property.exclusions}`) ||
            'Fixtures only'
          }
        >
          <TextField control={control} name="property.inclusions" label="Included" multiline />
          <TextField control={control} name="property.exclusions" label="Excluded" multiline />
        </TermRow>
      </ListGroup>
    </>
  );
}
