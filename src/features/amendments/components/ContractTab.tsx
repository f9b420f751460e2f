import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';

import type { ContractOverview, TransactionOverview } from '@/api/generated/api.schemas';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  QueryBoundary,
  Section,
  Tag,
  Text,
  ValueRow,
} from '@/components/ui';
import { useIsOnline } from '@/offline/useIsOnline';

import { getAmendmentTag, listChangedTerms } from '../amendmentText';
import { TerminationCard } from './TerminationCard';
import { useContractQuery } from '../hooks/useContractQuery';

interface TransactionProps {
  transaction: Pick<TransactionOverview, 'id'>;
}

export function ContractTab({ transaction }: TransactionProps) {
  const query = useContractQuery(transaction.id);
  return <QueryBoundary query={query}>{(overview) => <ContractSections {...overview} />}</QueryBoundary>;
}

export function AmendContractButton({ transaction }: TransactionProps) {
  const isOnline = useIsOnline();
  return (
    <Button
      icon={FilePen}
      label="Amend the contract"
      disabled={!isOnline}
      onPress={() => router.push(`/transactions/${transaction.id}/amendments/new`)}
    />
  );
}

function ContractSections({ transaction, contract, amendments, terminations }: ContractOverview) {
  const path = `/transactions/${transaction.id}`;
  if (!contract && amendments.length + terminations.length === 0) {
    return (
      <EmptyState
        icon={FileCheck}
        title="No contract in force"
        message="Its terms appear here once an offer is accepted."
      />
    );
  }
  return (
    <>
      {contract && (
        <Card>
          <Column gap="xs">
            <Text variant="captionMedium" color="accent">
              Terms in force
            </Text>
            <Text variant="bodyStrong">{contract.summary}</Text>
          </Column>
        </Card>
      )}
      {amendments.length > 0 && (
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
      )}
      {contract && (
        <ListGroup>
          {contract.termLines.map(({ field, label, text }) => (
            <ValueRow key={field} label={label} value={text ?? ''} />
          ))}
        </ListGroup>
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
