import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { AddressSuggestion, Locality } from '@/api/generated/api.schemas';
import { ChoiceField, MoneyField, TextField } from '@/components/form';
import { Column, Row, Text } from '@/components/ui';
import { AddressField, PostalCodeField, StateField } from '@/features/addresses';
import { spacing } from '@/theme';

import type { TransactionForm } from '../transactionForm';

const SIDE_OPTIONS = [
  { value: 'buyer', label: 'The buyer' },
  { value: 'seller', label: 'The seller' },
];

interface TransactionFieldsProps {
  form: TransactionForm;
  /** The state that applies if nothing else gives one. */
  defaultStateCode: string;
}

export function TransactionFields({ form, defaultStateCode }: TransactionFieldsProps) {
  const { control } = form;
  const stateSources = useWatch({ control, name: ['stateCode', 'postalCode', 'mlsNumber'] });

  function setText(name: 'city' | 'stateCode' | 'postalCode', text: string | null) {
    form.setValue(name, text ?? '', { shouldDirty: true });
    form.clearErrors(name);
  }

  function fillFromSuggestion({ city, stateCode, postalCode }: AddressSuggestion) {
    setText('city', city);
    setText('stateCode', stateCode);
    setText('postalCode', postalCode);
  }

  function fillFromLocality({ city, stateCode }: Locality) {
    if (form.getValues('city') === '') setText('city', city);
    if (form.getValues('stateCode') === '') setText('stateCode', stateCode);
  }

  return (
    <>
      <AddressField control={control} name="address" label="Street address" onSelect={fillFromSuggestion} />
      <Row wrap align="flex-start" gap="md">
        <View style={{ flexGrow: 100, flexBasis: 140 }}>
          <TextField control={control} name="city" label="City" autoCapitalize="words" maxLength={200} />
        </View>
        <Row align="flex-start" gap="md" style={{ flexGrow: 1, flexBasis: 172 }}>
          <Column style={{ flex: 2 }}>
            <StateField control={control} name="stateCode" label="State" />
          </Column>
          <Column style={{ flex: 3 }}>
            <PostalCodeField
              control={control}
              name="postalCode"
              label="ZIP"
              onLocalityFound={fillFromLocality}
            />
          </Column>
        </Row>
      </Row>
      {stateSources.every((text) => text === '') && (
        <Text variant="caption" style={{ marginTop: -spacing.sm }}>
          {`Without a state or ZIP, deadlines follow the rules for ${defaultStateCode}.`}
        </Text>
      )}
      <ChoiceField control={control} name="side" label="You represent" options={SIDE_OPTIONS} />
      <MoneyField control={control} name="priceCents" label="Price" />
    </>
  );
}
