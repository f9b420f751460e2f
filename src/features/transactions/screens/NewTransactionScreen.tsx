import { router } from 'expo-router';

import { useCurrentUser } from '@/api/currentUser';
import { FormError, SubmitButton, useDiscardGuard, useZodForm } from '@/components/form';
import { Column, Screen, StackHeader } from '@/components/ui';

import { ListingLookup } from '../components/ListingLookup';
import { TransactionFields } from '../components/TransactionFields';
import { useTransactionWrites } from '../hooks/useTransactionWrites';
import { buildFormInput, transactionFormSchema } from '../transactionForm';

export function NewTransactionScreen() {
  const { office } = useCurrentUser();
  const { createTransaction } = useTransactionWrites();
  const form = useZodForm({
    schema: transactionFormSchema,
    defaultValues: buildFormInput(),
    onSubmit: async (values) => router.replace(`/transactions/${await createTransaction(values)}`),
  });
  useDiscardGuard(form.control);

  return (
    <Screen
      header={<StackHeader title="New transaction" backStyle="close" />}
      offlineMessage="It will sync when you reconnect, and get its MLS details then."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Create transaction" />
        </>
      }
    >
      <Column gap="lg">
        <ListingLookup form={form} />
        <TransactionFields form={form} defaultStateCode={office.stateCode} />
      </Column>
    </Screen>
  );
}
