import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { PurchaseAgreementStatus } from '@/api/generated/api.schemas';
import {
  Banner,
  Button,
  confirmAction,
  DetailSkeleton,
  IconTile,
  ListGroup,
  ListRow,
  QueryBoundary,
  Row,
  Screen,
  showError,
  showSuccess,
  StackHeader,
  SummaryCard,
  Tag,
  Text,
} from '@/components/ui';
import { openFile } from '@/features/files';
import { formatInstant } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { usePurchaseAgreementQuery, useSetApprovalMutation } from '../hooks/useOfferSettings';

const APPROVAL_CONFIRMATION = {
  title: 'Approve this agreement?',
  message: 'Your agents’ offers will use it as the contract. Your name is recorded with the approval.',
  confirmLabel: 'Approve',
};
const WITHDRAWAL_CONFIRMATION = {
  title: 'Withdraw the approval?',
  message: 'New offers will come out as a summary of terms. Offers that were already generated don’t change.',
  confirmLabel: 'Withdraw',
  isDestructive: true,
};

export function PurchaseAgreementScreen() {
  const query = usePurchaseAgreementQuery();
  const approvalMutation = useSetApprovalMutation();
  const [hasOpenedAgreement, setHasOpenedAgreement] = useState(false);

  function readAgreement({ pageCount }: PurchaseAgreementStatus) {
    setHasOpenedAgreement(true);
    openFile({ title: 'Purchase agreement', recordPath: '/purchase-agreement', pageCount });
  }

  async function setApproval(isApproved: boolean) {
    if (!(await confirmAction(isApproved ? APPROVAL_CONFIRMATION : WITHDRAWAL_CONFIRMATION))) return;
    approvalMutation.mutate(isApproved, {
      onSuccess: () => showSuccess(isApproved ? 'Agreement approved' : 'Approval withdrawn'),
      onError: (error) => showError(error),
    });
  }

  function renderAction(agreement: PurchaseAgreementStatus) {
    const isLoading = approvalMutation.isPending;
    if (agreement.approvedAt) {
      return (
        <Button
          variant="destructive"
          label="Withdraw approval"
          isLoading={isLoading}
          onPress={() => setApproval(false)}
        />
      );
    }
    return hasOpenedAgreement ? (
      <Button
        label="Approve for offers"
        icon={ShieldCheck}
        isLoading={isLoading}
        onPress={() => setApproval(true)}
      />
    ) : (
      <Button label="Read it to approve" onPress={() => readAgreement(agreement)} />
    );
  }

  return (
    <Screen
      header={<StackHeader title="Purchase agreement" />}
      footer={query.data && renderAction(query.data)}
      onRefresh={query.refetch}
      offlineMessage="Reading and approving need a connection."
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(agreement) => (
          <>
            <ApprovalCard agreement={agreement} />
            <ListGroup>
              <ListRow
                title="Read the agreement"
                subtitle={`${formatCount(agreement.pageCount, 'page')}, filled in with sample terms`}
                leading={<IconTile icon={FileText} />}
                onPress={() => readAgreement(agreement)}
              />
            </ListGroup>
            <Banner
              tone="warning"
              title="It has had no legal review"
              message="Share it with your brokerage’s attorney, and check that your state allows it."
            />
            <Text variant="caption">
              It’s never used in Texas or Colorado, which require their own forms. If its wording changes, it
              has to be approved again.
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ApprovalCard({ agreement: { approvedAt, approvedByName } }: { agreement: PurchaseAgreementStatus }) {
  const { timezone } = useCurrentUser().office;
  return (
    <SummaryCard
      label="Dormer’s built-in agreement"
      sentence={
        approvedAt
          ? 'Offers come out as a complete purchase agreement, ready to sign.'
          : 'Until an admin approves it, offers come out as a summary of terms.'
      }
    >
      <Row wrap>
        {approvedAt ? <Tag label="Approved" tone="positive" /> : <Tag label="Not approved" tone="warning" />}
        {approvedAt ? (
          <Text variant="caption">
            {approvedByName}, {formatInstant(approvedAt, timezone)}
          </Text>
        ) : null}
      </Row>
    </SummaryCard>
  );
}
