import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/api/currentUser';
import {
  ChoiceField,
  DateField,
  FormError,
  MoneyField,
  NumberField,
  SubmitButton,
  SwitchField,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { Chip, navigateBack, Row, Screen, Section, showSuccess, StackHeader } from '@/components/ui';
import { StateField } from '@/features/addresses';
import { formatCount } from '@/lib/text';

import { AGREEMENT_ERROR_MESSAGES } from '../agreementDisplay';
import { agreementSchema, type AgreementValues, calculateLastDay } from '../agreementForm';
import { AgreementFormQuestions } from './AgreementFormQuestions';
import { BuyerFields } from './BuyerFields';
import { useSaveBuyerAgreementMutation } from '../hooks/useBuyerAgreements';

const COMPENSATION_OPTIONS = [
  { value: false, label: 'Percent of price' },
  { value: true, label: 'Flat fee' },
];
const COMPENSATION_HINT = 'Negotiable, and not set by law. You can’t accept more than this from any source.';
const TERM_DAY_COUNTS = [7, 30, 90, 180];

interface BuyerAgreementFormProps {
  title: string;
  defaultValues: AgreementValues;
  /** Undefined creates an agreement. */
  agreementId?: string;
}

export function BuyerAgreementForm({ title, defaultValues, agreementId }: BuyerAgreementFormProps) {
  const { timezone } = useCurrentUser().office;
  const saveMutation = useSaveBuyerAgreementMutation(agreementId);
  const form = useZodForm({
    schema: agreementSchema,
    defaultValues,
    errorMessages: AGREEMENT_ERROR_MESSAGES,
    async onSubmit(input) {
      const { id } = await saveMutation.mutateAsync(input);
      showSuccess('Agreement saved');
      if (agreementId) navigateBack();
      else router.replace(`/buyer-agreements/${id}`);
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const [isFlatFee, startsOn, expiresOn] = useWatch({
    control,
    name: ['isFlatFee', 'startsOn', 'expiresOn'],
  });

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={agreementId && 'Saving cancels any request to sign'}
          backStyle="close"
        />
      }
      offlineMessage="Saving needs a connection. What you type stays here."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={agreementId ? 'Save changes' : 'Create agreement'} />
        </>
      }
    >
      <Section title="Who is buying?">
        <BuyerFields control={control} />
      </Section>
      <Section title="How are you paid?">
        <ChoiceField control={control} name="isFlatFee" label="Compensation" options={COMPENSATION_OPTIONS} />
        {isFlatFee ? (
          <MoneyField control={control} name="compensationCents" label="Fee" hint={COMPENSATION_HINT} />
        ) : (
          <NumberField
            control={control}
            name="compensationBasisPoints"
            label="Rate"
            hint={COMPENSATION_HINT}
            unit="%"
            scale={100}
            decimalPlaces={2}
          />
        )}
      </Section>
      <Section title="For how long?">
        <DateField control={control} name="startsOn" label="First day" timezone={timezone} />
        <DateField control={control} name="expiresOn" label="Last day" timezone={timezone} />
        {startsOn ? (
          <Row wrap role="radiogroup" aria-label="Length">
            {TERM_DAY_COUNTS.map((dayCount) => {
              const lastDay = calculateLastDay(startsOn, dayCount);
              return (
                <Chip
                  key={dayCount}
                  label={formatCount(dayCount, 'day')}
                  isSelected={lastDay === expiresOn}
                  onPress={() =>
                    form.setValue('expiresOn', lastDay, { shouldDirty: true, shouldValidate: true })
                  }
                />
              );
            })}
          </Row>
        ) : null}
      </Section>
      <Section title="What does it cover?">
        <SwitchField
          control={control}
          name="isExclusive"
          label="Exclusive"
          hint="The buyers work only with your brokerage."
        />
        <StateField control={control} name="stateCode" label="State" />
        <TextField
          control={control}
          name="searchArea"
          label="Search area"
          placeholder="Anywhere in the state"
          maxLength={500}
        />
        <NumberField
          control={control}
          name="protectionDayCount"
          label="Protection period"
          placeholder="None"
          unit="days"
          hint="You’re still paid if they buy a home that you showed them this soon after the last day."
        />
        <TextField
          control={control}
          name="additionalTerms"
          label="Additional terms"
          placeholder="Optional"
          multiline
        />
      </Section>
      <AgreementFormQuestions control={control} />
    </Screen>
  );
}
