import { z } from 'zod';

import { markAmendmentSigned } from '@/api/generated/api';
import type { AmendmentDetail, TransactionContext } from '@/api/generated/api.schemas';
import { DateField, FormSheet, useZodForm } from '@/components/form';
import { Text } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { DocumentField } from '@/features/documents';
import { getToday } from '@/lib/dates';

import { CONTRACT_ERROR_MESSAGES } from '../errorMessages';

const signingSchema = z.object({ signedOn: z.string(), signedDocumentId: z.string().nullable() });

interface MarkSignedSheetProps {
  transaction: TransactionContext;
  amendment: AmendmentDetail;
  onClose: () => void;
}

export function MarkSignedSheet({ transaction, amendment, onClose }: MarkSignedSheetProps) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema: signingSchema,
    defaultValues: { signedOn: getToday(transaction.timezone), signedDocumentId: null },
    errorMessages: CONTRACT_ERROR_MESSAGES,
    onSubmit: (signing) =>
      saveChange(markAmendmentSigned(amendment.id, signing), `${amendment.title} is in force`),
  });
  return (
    <FormSheet form={form} title="Signed by all" submitLabel="Put it in force" onClose={onClose}>
      <Text color="foregroundMuted">
        Confirm that every buyer and seller has signed. This changes the terms and deadlines, and only another
        amendment can change them back.
      </Text>
      <DateField
        control={form.control}
        name="signedOn"
        label="Last signature"
        timezone={transaction.timezone}
      />
      <DocumentField
        control={form.control}
        name="signedDocumentId"
        label="Signed copy"
        hint="Optional."
        transactionId={transaction.id}
        uploadName={`${amendment.title} (signed)`}
      />
    </FormSheet>
  );
}
