import { useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import { previewTimeline } from '@/api/generated/api';
import type { TimelineDefaults } from '@/api/generated/api.schemas';
import {
  DateField,
  FormError,
  InstantField,
  MoneyField,
  SubmitButton,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { Button, Column, ListGroup, Screen, Section, StackHeader, Text } from '@/components/ui';
import { getToday } from '@/lib/dates';

import { ContractScreenFrame, type ContractSetup } from '../components/ContractScreenFrame';
import { CountingOverrideSection } from '../components/CountingOverrideSection';
import { PeriodRow } from '../components/PeriodRow';
import { TimelineConfirmationSheet, type TimelineDraft } from '../components/TimelineConfirmationSheet';
import { buildTimelineInput, buildPeriodValues, contractSchema, type ContractValues } from '../contractForm';
import { NO_OVERRIDE } from '../countingOverride';

const TITLE = 'Mark under contract';
const USUAL_CLOSING_TIME = '10:00';

interface ContractSectionProps {
  control: Control<ContractValues, unknown, FieldValues>;
  defaults: TimelineDefaults;
}

export function UnderContractScreen() {
  return <ContractScreenFrame title={TITLE}>{(setup) => <ContractForm {...setup} />}</ContractScreenFrame>;
}

function ContractForm({ transaction, defaults }: ContractSetup) {
  const { id, address, timezone, priceCents } = transaction;
  const [draft, setDraft] = useState<TimelineDraft | null>(null);
  const form = useZodForm({
    schema: contractSchema,
    defaultValues: {
      acceptedOn: getToday(timezone),
      closeDate: null,
      priceCents,
      periods: defaults.periods.map(buildPeriodValues),
      formOverride: NO_OVERRIDE,
    },
    async onSubmit(values) {
      const input = buildTimelineInput(values, timezone);
      setDraft({
        input: { ...input, priceCents: values.priceCents },
        preview: await previewTimeline(id, input),
      });
    },
  });
  const { control } = form;
  useDiscardGuard(control);

  function returnToForm() {
    setDraft(null);
    form.resumeEditing();
  }

  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={address} />}
      offlineMessage="Reconnect to preview the timeline. What you’ve entered stays."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Preview timeline" />
        </>
      }
    >
      <Column gap="lg">
        <DateField
          control={control}
          name="acceptedOn"
          label="Accepted on"
          hint="The contract’s effective date. Counting starts the next day."
          timezone={timezone}
        />
        <InstantField
          control={control}
          name="closeDate"
          label="Closing"
          timezone={timezone}
          defaultTime={USUAL_CLOSING_TIME}
        />
        <MoneyField control={control} name="priceCents" label="Contract price" />
      </Column>
      <PeriodsSection control={control} defaults={defaults} />
      <CountingOverrideSection control={control} name="formOverride" defaults={defaults} />
      {draft && <TimelineConfirmationSheet transactionId={id} draft={draft} onClose={returnToForm} />}
    </Screen>
  );
}

function PeriodsSection({ control, defaults }: ContractSectionProps) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Section title="Periods">
      <Text variant="caption">These are the usual days. Change them to match the signed contract.</Text>
      <ListGroup>
        {defaults.periods.map(
          ({ deadlineType, isUsual }, index) =>
            (isUsual || showsAll) && <PeriodRow key={deadlineType} control={control} index={index} />,
        )}
      </ListGroup>
      {!showsAll && <Button variant="link" label="Show more periods" onPress={() => setShowsAll(true)} />}
    </Section>
  );
}
