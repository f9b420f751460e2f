import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { terminateContract } from '@/api/generated/api';
import { TerminationInputReason } from '@/api/generated/api.schemas';
import {
  ChoiceField,
  DateField,
  FormError,
  SubmitButton,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { confirmAction, type Option, Screen, showSuccess, StackHeader } from '@/components/ui';
import { DocumentField } from '@/features/documents';
import { getToday } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { optionalTextSchema, requireValue } from '@/lib/validation';

import { EarnestOutcomeFields, earnestOutcomeSchema } from '../components/EarnestOutcomeFields';
import { type OpenContract, OpenContractBoundary } from '../components/OpenContractBoundary';
import { CONTRACT_ERROR_MESSAGES } from '../errorMessages';

const TITLE = 'Terminate the contract';

const terminationSchema = earnestOutcomeSchema.extend({
  reason: requireValue(z.enum(TerminationInputReason), 'Choose a reason.'),
  terminatedOn: z.string(),
  returnsToActive: z.boolean(),
  note: optionalTextSchema,
  documentId: z.string().nullable(),
});

const REASON_OPTIONS: Option<TerminationInputReason>[] = [
  { value: 'inspection', label: 'Inspection' },
  { value: 'financing', label: 'Financing' },
  { value: 'appraisal', label: 'Appraisal' },
  { value: 'mutual_agreement', label: 'Mutual agreement' },
  { value: 'other', label: 'Other' },
];

function listOutcomeOptions({ transaction, backupOfferCount }: OpenContract): Option<boolean>[] {
  const backups = backupOfferCount > 0 ? `, with ${formatCount(backupOfferCount, 'backup offer')}` : '';
  return [
    transaction.side === 'seller'
      ? {
          value: true,
          label: 'Back on the market',
          description: `The listing returns to its list price${backups}.`,
        }
      : { value: true, label: 'Keep it open', description: 'You can write another offer on this home.' },
    { value: false, label: 'Cancel it', description: 'Its documents and history are kept.' },
  ];
}

export function TerminationScreen() {
  return (
    <OpenContractBoundary title={TITLE}>
      {(overview) => <TerminationForm overview={overview} />}
    </OpenContractBoundary>
  );
}

function TerminationForm({ overview }: { overview: OpenContract }) {
  const { transaction, contract } = overview;
  const queryClient = useQueryClient();
  const form = useZodForm({
    schema: terminationSchema,
    defaultValues: {
      reason: null,
      terminatedOn: getToday(transaction.timezone),
      earnestDisposition: null,
      earnestCents: contract.earnestCents,
      sellerShareCents: null,
      returnsToActive: transaction.side === 'seller',
      note: '',
      documentId: null,
    },
    errorMessages: CONTRACT_ERROR_MESSAGES,
    async onSubmit(termination) {
      const isConfirmed = await confirmAction({
        title: 'Terminate this contract?',
        message:
          'Its deadlines, reminders, queued messages and unsigned amendments are cancelled. This can’t be undone.',
        confirmLabel: 'Terminate',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await terminateContract(transaction.id, termination);
      showSuccess('Contract terminated');
      const hasBackups = termination.returnsToActive && overview.backupOfferCount > 0;
      router.dismissTo(`/transactions/${transaction.id}?tab=${hasBackups ? 'received-offers' : 'contract'}`);
      await queryClient.invalidateQueries();
    },
  });
  const { control } = form;
  useDiscardGuard(control);

  return (
    <Screen
      header={<StackHeader backStyle="close" title={TITLE} subtitle={transaction.address} />}
      offlineMessage="Terminating needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} variant="destructive" label="Terminate contract" />
        </>
      }
    >
      <ChoiceField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <FormProvider {...form}>
        <EarnestOutcomeFields />
      </FormProvider>
      <ChoiceField
        control={control}
        name="returnsToActive"
        label="What happens to the transaction"
        options={listOutcomeOptions(overview)}
      />
      <DateField
        control={control}
        name="terminatedOn"
        label="Terminated on"
        timezone={transaction.timezone}
      />
      <DocumentField
        control={control}
        name="documentId"
        label="Signed notice or release"
        hint="Optional. Dormer records a termination; it doesn’t send the notice."
        transactionId={transaction.id}
        uploadName="Termination"
      />
      <TextField control={control} name="note" label="Note" multiline />
    </Screen>
  );
}
