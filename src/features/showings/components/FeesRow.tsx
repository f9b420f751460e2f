import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';

import { useCurrentUser } from '@/api/currentUser';
import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { formatCents } from '@/lib/money';

import { useShowingFeesQuery } from '../hooks/showingQueries';
import { getCurrentMonth } from '../months';

export function FeesRow() {
  const { data: statement } = useShowingFeesQuery(getCurrentMonth(useCurrentUser().office.timezone));
  return (
    <ListGroup>
      <ListRow
        title="Fees this month"
        subtitle={
          statement
            ? `${formatCents(statement.earnedCents)} earned · ${formatCents(statement.owedCents)} owed`
            : 'What you’ve earned and owe'
        }
        leading={<IconTile icon={Wallet} />}
        onPress={() => router.push('/showings/fees')}
      />
    </ListGroup>
  );
}
