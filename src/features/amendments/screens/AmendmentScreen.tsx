import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { withdrawAmendment } from '@/api/generated/api';
import type { AmendmentDetail, TransactionContext } from '@/api/generated/api.schemas';
import {
  ActionSheet,
  Button,
  confirmAction,
  DetailSkeleton,
  EmptyState,
  IconButton,
  QueryFallback,
  Screen,
  showError,
  showSuccess,
  StackHeader,
  SummaryCard,
} from '@/components/ui';
import { SignatureCard } from '@/features/signatures';

import { describeAmendmentState, getAmendmentTag } from '../amendmentText';
import { AmendmentFileRow } from '../components/AmendmentFileRow';
import { ChangeList } from '../components/ChangeList';
import { MarkSignedSheet } from '../components/MarkSignedSheet';
import { CONTRACT_ERROR_MESSAGES } from '../errorMessages';
import { useContractQuery } from '../hooks/useContractQuery';

export function AmendmentScreen() {
  const { transactionId, amendmentId } = useLocalSearchParams<{
    transactionId: string;
    amendmentId: string;
  }>();
  const query = useContractQuery(transactionId);
  const amendment = query.data?.amendments.find(({ id }) => id === amendmentId);
  if (query.data && amendment) {
    return (
      <AmendmentView transaction={query.data.transaction} amendment={amendment} onRefresh={query.refetch} />
    );
  }
  return (
    <Screen header={<StackHeader title="Amendment" />}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState icon={FileX} iconColor="foregroundMuted" title="This amendment isn’t available" />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}

interface AmendmentViewProps {
  transaction: TransactionContext;
  amendment: AmendmentDetail;
  onRefresh: () => Promise<unknown>;
}

function AmendmentView({ transaction, amendment, onRefresh }: AmendmentViewProps) {
  const queryClient = useQueryClient();
  const [openSheet, setOpenSheet] = useState<'menu' | 'signing' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isOpen = amendment.status === 'unsigned' && transaction.status === 'under_contract';
  const withdrawal = useMutation({
    mutationFn: () => withdrawAmendment(amendment.id),
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      showSuccess(`${amendment.title} withdrawn`);
    },
    onError: (error) => showError(error, CONTRACT_ERROR_MESSAGES),
  });

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: `Withdraw ${amendment.title}?`,
      message: 'The terms stay as they are, and its signing links stop working.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={amendment.title}
          subtitle={transaction.address}
          action={
            isOpen && <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('menu')} />
          }
        />
      }
      footer={isOpen && <Button label="Mark signed by all" onPress={() => setOpenSheet('signing')} />}
      onRefresh={onRefresh}
    >
      <SummaryCard label={getAmendmentTag(amendment).label} sentence={describeAmendmentState(amendment)} />
      <ChangeList changes={amendment.terms.changes} />
      <AmendmentFileRow amendment={amendment} />
      {isOpen && amendment.pdfStatus === 'ready' && (
        <SignatureCard
          subjectType="amendment"
          subjectId={amendment.id}
          onUploadPress={() => setOpenSheet('signing')}
        />
      )}
      {openSheet === 'signing' && (
        <MarkSignedSheet transaction={transaction} amendment={amendment} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && (
        <ActionSheet
          title={amendment.title}
          onClose={closeSheet}
          actions={[
            {
              label: 'Revise',
              description: 'Replaces this version and any signatures on it',
              icon: Pencil,
              onPress: () =>
                router.replace(`/transactions/${transaction.id}/amendments/new?revises=${amendment.id}`),
            },
            { label: 'Withdraw', icon: Ban, isDestructive: true, onPress: confirmWithdrawal },
          ]}
        />
      )}
    </Screen>
  );
}
