import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';

import { GridTile } from '@/components/ui';
import { formatCents } from '@/lib/money';

import { useCommissionSummaryQuery } from '../hooks/commissionQueries';

export function CommissionsTile() {
  const summary = useCommissionSummaryQuery().data;
  return (
    <GridTile
      icon={Wallet}
      title="Commissions"
      subtitle={
        summary?.syncedAt ? `${formatCents(summary.totals.pendingCents)} pending` : 'Pending and closed'
      }
      onPress={() => router.push('/commissions')}
    />
  );
}
