import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import type { OfferParty, OfferPartyEntityType } from '@/api/generated/api.schemas';
import { ChoiceField, EmailField, PhoneField, TextField } from '@/components/form';
import { Button, IconButton, type Option, Row } from '@/components/ui';

import { useWriter } from '../draft/WriterContext';

const BLANK_PARTY: OfferParty = {
  name: '',
  entityType: 'person',
  signerName: null,
  email: null,
  phone: null,
  mailingAddress: null,
};
const ENTITY_OPTIONS: Option<OfferPartyEntityType>[] = [
  { value: 'person', label: 'Person' },
  { value: 'trust', label: 'Trust' },
  { value: 'company', label: 'Company' },
];

type PartyList = 'buyers' | 'sellers';

export function getPartyLabel(list: PartyList, index: number): string {
  const role = list === 'buyers' ? 'Buyer' : 'Seller';
  return index === 0 ? role : `${role} ${index + 1}`;
}

/** One name input for each buyer or seller. There is always an input for the first buyer. */
export function PartyNameFields({ list }: { list: PartyList }) {
  const { control } = useWriter().form;
  const { fields, append, remove } = useFieldArray({ control, name: list });
  const minCount = list === 'buyers' ? 1 : 0;

  useEffect(() => {
    if (fields.length < minCount) append(BLANK_PARTY, { shouldFocus: false });
  }, [append, fields.length, minCount]);

  return (
    <>
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          control={control}
          name={`${list}.${index}.name`}
          label={`${getPartyLabel(list, index)}’s full legal name`}
          autoCapitalize="words"
          autoCorrect={false}
          trailing={
            fields.length > minCount && (
              <IconButton
                icon={X}
                variant="plain"
                label={`Remove ${getPartyLabel(list, index)}`}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      <Row>
        <Button
          variant="link"
          icon={Plus}
          label={list === 'buyers' ? 'Add a buyer' : 'Add a seller'}
          onPress={() => append(BLANK_PARTY)}
        />
      </Row>
    </>
  );
}

export function PartyDetailFields({ list, index }: { list: PartyList; index: number }) {
  const { control } = useWriter().form;
  const path = `${list}.${index}` as const;
  const entityType = useWatch({ control, name: `${path}.entityType` });
  return (
    <>
      <ChoiceField
        control={control}
        name={`${path}.entityType`}
        label={`${getPartyLabel(list, index)} is a`}
        options={ENTITY_OPTIONS}
      />
      {entityType !== 'person' && (
        <TextField
          control={control}
          name={`${path}.signerName`}
          label="Who signs for it"
          autoCapitalize="words"
        />
      )}
      <EmailField control={control} name={`${path}.email`} label="Email" />
      <PhoneField control={control} name={`${path}.phone`} label="Phone" />
      <TextField
        control={control}
        name={`${path}.mailingAddress`}
        label="Mailing address"
        autoCapitalize="words"
      />
    </>
  );
}

export function AgentFields({ agent }: { agent: 'buyerAgent' | 'listingAgent' }) {
  const { control } = useWriter().form;
  return (
    <>
      <TextField control={control} name={`${agent}.name`} label="Name" autoCapitalize="words" />
      <TextField
        control={control}
        name={`${agent}.licenseNumber`}
        label="License number"
        autoCorrect={false}
      />
      <EmailField control={control} name={`${agent}.email`} label="Email" />
      <PhoneField control={control} name={`${agent}.phone`} label="Phone" />
      <TextField control={control} name={`${agent}.brokerageName`} label="Brokerage" autoCapitalize="words" />
      <TextField
        control={control}
        name={`${agent}.brokerageLicenseNumber`}
        label="Brokerage license number"
        autoCorrect={false}
      />
    </>
  );
}
