import { useState } from 'react';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import {
  ChoiceField,
  FormError,
  NumberField,
  SubmitButton,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { Column, navigateBack, Row, Screen, Section, StackHeader } from '@/components/ui';
import { MlsNumberField } from '@/features/listings';

import { TransactionFields } from '../components/TransactionFields';
import { TransactionLoader } from '../components/TransactionLoader';
import { useTransactionWrites } from '../hooks/useTransactionWrites';
import { buildFormInput, transactionFormSchema } from '../transactionForm';

const FACT_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Unknown' },
];

export function EditTransactionScreen() {
  return <TransactionLoader>{(transaction) => <EditForm transaction={transaction} />}</TransactionLoader>;
}

function EditForm({ transaction }: { transaction: TransactionOverview }) {
  // A refetch must not move the base, or another device's change would be overwritten unnoticed.
  const [base] = useState(transaction);
  const { updateTransaction } = useTransactionWrites();
  const form = useZodForm({
    schema: transactionFormSchema,
    defaultValues: buildFormInput(base),
    onSubmit: (values) => updateTransaction(base, values).then(navigateBack),
  });
  const { control } = form;
  useDiscardGuard(control);

  return (
    <Screen
      header={<StackHeader title="Edit details" subtitle={base.address} backStyle="close" />}
      offlineMessage="Changes will sync when you reconnect."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Save" />
        </>
      }
    >
      <Column gap="lg">
        <TransactionFields form={form} defaultStateCode={base.stateCode} />
        <MlsNumberField control={control} name="mlsNumber" label="MLS number" enterKeyHint="done" />
      </Column>
      <Section title="The home">
        <TextField control={control} name="county" label="County" autoCapitalize="words" maxLength={200} />
        <Row align="flex-start" gap="md">
          <Column fill>
            <NumberField control={control} name="yearBuilt" label="Year built" maxLength={4} />
          </Column>
          <Column fill>
            <NumberField control={control} name="bedroomCount" label="Beds" maxLength={2} />
          </Column>
          <Column fill>
            <NumberField control={control} name="bathroomCount" label="Baths" maxLength={2} />
          </Column>
        </Row>
        <ChoiceField control={control} name="hasHoa" label="HOA" options={FACT_OPTIONS} />
        <ChoiceField control={control} name="hasWell" label="Well" options={FACT_OPTIONS} />
        <ChoiceField control={control} name="hasSeptic" label="Septic" options={FACT_OPTIONS} />
      </Section>
    </Screen>
  );
}
