import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';

import type { ContractOverview } from '@/api/generated/api.schemas';
import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { useContractQuery } from '../hooks/useContractQuery';

function describeContract({ contract, amendments, terminations }: ContractOverview): string | null {
  const signedCount = amendments.filter((item) => item.status === 'signed' && !item.isContractEnded).length;
  if (contract) return signedCount ? `With ${formatCount(signedCount, 'amendment')}` : 'Terms and amendments';
  if (terminations[0]) return `Terminated ${formatDate(terminations[0].terminatedOn)}`;
  return amendments.length > 0 ? 'Ended' : null;
}

/** Opens the contract from a transaction. Renders nothing for one that never had a contract. */
export function ContractRow({ transaction }: { transaction: { id: string; status: string } }) {
  const { data: overview } = useContractQuery(transaction.id);
  const hasContract = transaction.status === 'under_contract' || transaction.status === 'closed';
  const description = overview ? describeContract(overview) : null;
  if (!hasContract && description === null) return null;
  const unsignedCount = overview?.amendments.filter(({ status }) => status === 'unsigned').length ?? 0;
  return (
    <ListGroup>
      <ListRow
        title="Contract"
        subtitle={
          unsignedCount
            ? `${formatCount(unsignedCount, 'amendment')} not signed`
            : (description ?? 'Terms and amendments')
        }
        subtitleColor={unsignedCount ? 'warning' : undefined}
        leading={<IconTile icon={FileCheck} />}
        onPress={() => router.push(`/transactions/${transaction.id}/contract`)}
      />
    </ListGroup>
  );
}
