import { useQuery } from '@tanstack/react-query';
import Plug from 'lucide-react-native/icons/plug';
import { useState } from 'react';

import type { TransactionOverview, Utility } from '@/api/generated/api.schemas';
import { Banner, EmptyState, IconTile, ListGroup, ListRow, QueryBoundary, Text } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { joinFacts } from '@/lib/text';

import { getUtilitiesQueryOptions } from '../hooks/utilityQueries';
import { UTILITY_TYPES } from '../utilityTypes';
import { UtilitySheet } from './UtilitySheet';

export function UtilitiesTab({ transaction }: { transaction: TransactionOverview }) {
  const query = useQuery(getUtilitiesQueryOptions(transaction.id));
  const [editedUtility, setEditedUtility] = useState<Utility | null>(null);
  const { closeDate, status } = transaction;
  const hasOtherTransferDate = query.data?.some(({ transferOn }) => transferOn && transferOn !== closeDate);
  return (
    <>
      {status === 'under_contract' && closeDate && hasOtherTransferDate ? (
        <Banner
          title={`Closing is ${formatDate(closeDate, 'weekdayShort')}`}
          message="Not every transfer is set for that day."
        />
      ) : null}
      <QueryBoundary query={query}>
        {(utilities) =>
          utilities.length === 0 ? (
            <EmptyState
              icon={Plug}
              title="No utilities yet"
              message="Add each provider and the day its account changes hands."
            />
          ) : (
            <ListGroup>
              {utilities.map((utility) => (
                <UtilityRow key={utility.id} utility={utility} onPress={() => setEditedUtility(utility)} />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
      {editedUtility && (
        <UtilitySheet
          transaction={transaction}
          utility={editedUtility}
          onClose={() => setEditedUtility(null)}
        />
      )}
    </>
  );
}

function UtilityRow({ utility, onPress }: { utility: Utility; onPress: () => void }) {
  const { label, icon } = UTILITY_TYPES[utility.type];
  return (
    <ListRow
      title={utility.provider}
      subtitle={joinFacts(label, utility.accountNote)}
      leading={<IconTile icon={icon} />}
      trailing={
        utility.transferOn ? (
          <Text variant="bodyStrong">{formatDate(utility.transferOn)}</Text>
        ) : (
          <Text variant="caption">No date</Text>
        )
      }
      onPress={onPress}
    />
  );
}
