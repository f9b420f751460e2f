import { router, useLocalSearchParams } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';

import type { ContractOverview, CurrentContract } from '@/api/generated/api.schemas';
import {
  Button,
  DetailSkeleton,
  EmptyState,
  FigureTiles,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  Section,
  StackHeader,
  SummaryCard,
  Tag,
  ValueRow,
} from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { formatCount } from '@/lib/text';

import { getAmendmentTag, listChangedTerms } from '../amendmentText';
import { TerminationCard } from '../components/TerminationCard';
import { useContractQuery } from '../hooks/useContractQuery';

export function ContractScreen() {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useContractQuery(transactionId);
  const transaction = query.data?.transaction;
  const backupOfferCount = query.data?.backupOfferCount ?? 0;
  const path = `/transactions/${transactionId}`;

  function renderFooter() {
    if (transaction?.status === 'under_contract') {
      return (
        <Button
          icon={FilePen}
          label="Amend the contract"
          onPress={() => router.push(`${path}/amendments/new`)}
        />
      );
    }
    if (transaction?.status !== 'listing' || backupOfferCount === 0) return null;
    const label = `See ${formatCount(backupOfferCount, 'backup offer')}`;
    return <Button label={label} onPress={() => router.push(`${path}/received-offers`)} />;
  }

  return (
    <Screen
      header={<StackHeader title="Contract" subtitle={transaction?.address} />}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(overview) => <ContractSections {...overview} />}
      </QueryBoundary>
    </Screen>
  );
}

function ContractSections({ transaction, contract, amendments, terminations }: ContractOverview) {
  const path = `/transactions/${transaction.id}`;
  if (!contract && amendments.length + terminations.length === 0) {
    return (
      <EmptyState
        icon={FileCheck}
        title="No contract yet"
        message="The terms in force appear here once an offer is accepted."
      />
    );
  }
  const endedSentence =
    transaction.status === 'cancelled'
      ? 'The contract has ended and the transaction is cancelled.'
      : `The contract has ended, and ${transaction.side === 'seller' ? 'the listing is active again' : 'you can write another offer'}.`;
  return (
    <>
      {contract ? (
        <ContractSummary contract={contract} />
      ) : (
        <SummaryCard label="No contract in force" sentence={endedSentence} />
      )}
      {amendments.length > 0 && (
        <Section title="Amendments">
          <ListGroup>
            {amendments.map((amendment) => (
              <ListRow
                key={amendment.id}
                title={amendment.title}
                subtitle={listChangedTerms(amendment)}
                trailing={<Tag {...getAmendmentTag(amendment)} />}
                onPress={() => router.push(`${path}/amendments/${amendment.id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {contract && (
        <Section title="Terms">
          <ListGroup>
            {contract.termLines.map(({ field, label, text }) => (
              <ValueRow key={field} label={label} value={text ?? ''} />
            ))}
          </ListGroup>
        </Section>
      )}
      {terminations.length > 0 && (
        <Section title={terminations.length === 1 ? 'Ended contract' : 'Ended contracts'}>
          {terminations.map((termination) => (
            <TerminationCard key={termination.id} termination={termination} />
          ))}
        </Section>
      )}
      {transaction.status === 'under_contract' && (
        <Button
          variant="destructive"
          label="Terminate the contract"
          onPress={() => router.push(`${path}/terminate`)}
        />
      )}
    </>
  );
}

function ContractSummary({ contract }: { contract: CurrentContract }) {
  const { summary, priceCents, sellerConcessionCents, closeDate } = contract;
  return (
    <SummaryCard label="Terms in force" sentence={summary}>
      <FigureTiles
        figures={[
          { label: 'Price', value: formatCents(priceCents) },
          sellerConcessionCents
            ? { label: 'Seller credit', value: formatCents(sellerConcessionCents) }
            : { label: 'Closing', value: formatDate(closeDate) },
        ]}
      />
    </SummaryCard>
  );
}
