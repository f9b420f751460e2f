import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { linkCommission } from '@/api/generated/api';
import type { CommissionEntry } from '@/api/generated/api.schemas';
import { Banner, Button, ListGroup, Sheet, showSuccess, ValueRow } from '@/components/ui';
import { TransactionPicker } from '@/features/transactions';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';

import { getCommissionTitle } from '../descriptions';
import { commissionKeys } from '../hooks/commissionQueries';

/** A commission's figures, and the choice of its transaction. */
export function CommissionSheet({
  commission,
  onClose,
}: {
  commission: CommissionEntry;
  onClose: () => void;
}) {
  const queryClient = useQueryClient();
  const [isPicking, setIsPicking] = useState(false);
  const linking = useMutation({
    mutationFn: (transactionId: string | null) => linkCommission(commission.id, { transactionId }),
    onSuccess({ transactionId }) {
      showSuccess(transactionId ? 'Linked to the transaction' : 'Link removed');
      void queryClient.invalidateQueries({ queryKey: commissionKeys.all });
      onClose();
    },
  });
  const errorBanner = linking.error && <Banner tone="negative" title={getErrorMessage(linking.error)} />;

  if (isPicking) {
    return (
      <Sheet title="Choose the transaction" contentKey="picker" onClose={onClose} footer={errorBanner}>
        <TransactionPicker
          ownerId={commission.agentId}
          emptyMessage="There are no transactions to link yet."
          onSelect={({ id }) => linking.mutate(id)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={getCommissionTitle(commission)}
      onClose={onClose}
      footer={
        <>
          {errorBanner}
          <Button
            label={commission.transactionId ? 'Link another transaction' : 'Link a transaction'}
            onPress={() => setIsPicking(true)}
          />
          {commission.transactionId && (
            <Button
              variant="link"
              label="Remove the link"
              isLoading={linking.isPending}
              onPress={() => linking.mutate(null)}
            />
          )}
        </>
      }
    >
      <ListGroup>
        <ValueRow label="Net" value={formatCents(commission.agentNetCents)} />
        <ValueRow label="Gross" value={formatCents(commission.grossCents)} />
        <ValueRow
          label={commission.status === 'closed' ? 'Closed' : 'Expected'}
          value={commission.effectiveOn ? formatDate(commission.effectiveOn, 'medium') : 'No date'}
        />
        <ValueRow label="Agent" value={commission.agentName} />
        <ValueRow label="Accounting reference" value={commission.externalId} />
      </ListGroup>
    </Sheet>
  );
}
