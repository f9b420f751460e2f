import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/api/currentUser';
import { createShowing } from '@/api/generated/api';
import type { AddressSuggestion, Party, ShowingRequestInput } from '@/api/generated/api.schemas';
import { ChoiceField, FormScreen, InstantField, PhoneField, TextField, useZodForm } from '@/components/form';
import { Section, showSuccess, SummaryCard, Text } from '@/components/ui';
import { AddressField } from '@/features/addresses';
import { formatCents } from '@/lib/money';
import { formatPhone } from '@/lib/phone';

import { BuyerSuggestions } from '../components/BuyerSuggestions';
import { TransactionField } from '../components/TransactionField';
import { SHOWING_ERROR_MESSAGES, useShowingMutation } from '../hooks/showingMutations';
import { buildDefaultValues, buildRequestInput, requestSchema } from '../requestForm';

const SOURCE_OPTIONS = [
  { value: 'transaction', label: 'A transaction' },
  { value: 'address', label: 'Just an address' },
];
const DURATION_OPTIONS = [
  { value: 30, label: '30 min' },
  { value: 60, label: '1 hr' },
  { value: 90, label: '1½ hr' },
  { value: 120, label: '2 hr' },
  { value: 180, label: '3 hr' },
];
const MAX_NOTE_LENGTH = 500;

export function RequestHelpScreen() {
  const params = useLocalSearchParams<{ transactionId?: string }>();
  const { office } = useCurrentUser();
  const mutation = useShowingMutation((input: ShowingRequestInput) => createShowing(input));
  const form = useZodForm({
    schema: requestSchema,
    defaultValues: buildDefaultValues(params.transactionId ?? null, office.timezone),
    errorMessages: SHOWING_ERROR_MESSAGES,
    onSubmit: async (values) => {
      const showing = await mutation.mutateAsync(buildRequestInput(values, office.showingFeeCents));
      showSuccess(showing.status === 'offered' ? 'Request sent' : 'Request saved');
      router.replace(`/showings/${showing.id}`);
    },
  });
  const { control, setValue } = form;
  const [propertySource, transactionId] = useWatch({ control, name: ['propertySource', 'transactionId'] });
  const feeText = formatCents(office.showingFeeCents);

  function selectAddress({ address, city }: AddressSuggestion) {
    if (city) setValue('address', `${address}, ${city}`);
  }

  function selectBuyer({ name, phone }: Party) {
    setValue('clientName', name, { shouldDirty: true, shouldValidate: true });
    setValue('clientPhone', formatPhone(phone ?? ''), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      form={form}
      title="Request help"
      submitLabel={`Send request · ${feeText}`}
      offlineMessage="Sending a request needs a connection."
    >
      <SummaryCard
        label={`${office.name} price`}
        sentence="Owed once the showing is done."
        trailing={<Text variant="figureLarge">{feeText}</Text>}
      />
      <ChoiceField control={control} name="propertySource" label="Where" options={SOURCE_OPTIONS} />
      {propertySource === 'transaction' ? (
        <TransactionField control={control} name="transactionId" label="Transaction" />
      ) : (
        <AddressField control={control} name="address" label="Address" onSelect={selectAddress} />
      )}
      <InstantField control={control} name="windowStart" label="Starts" timezone={office.timezone} />
      <ChoiceField control={control} name="durationMinutes" label="Length" options={DURATION_OPTIONS} />
      <TextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        hint="Every agent we ask sees these."
        maxLength={MAX_NOTE_LENGTH}
      />
      <Section title="Only for the agent who accepts">
        {propertySource === 'transaction' && transactionId ? (
          <BuyerSuggestions transactionId={transactionId} onSelect={selectBuyer} />
        ) : null}
        <TextField
          control={control}
          name="clientName"
          label="Who they’ll meet"
          autoCapitalize="words"
          autoComplete="off"
        />
        <PhoneField control={control} name="clientPhone" label="Client’s phone" autoComplete="off" />
        <TextField
          multiline
          control={control}
          name="accessNotes"
          label="Access notes"
          hint="Lockbox, alarm, parking or pets."
          maxLength={MAX_NOTE_LENGTH}
        />
      </Section>
    </FormScreen>
  );
}
