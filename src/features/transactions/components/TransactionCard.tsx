import { router } from 'expo-router';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { Card, Column, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { isActive } from '../labels';
import { describeProgress, isOverdue } from '../nextStep';
import { DeadlineProgress } from './DeadlineProgress';
import { TransactionProperty } from './TransactionProperty';

export function TransactionCard({ transaction }: { transaction: TransactionOverview }) {
  return (
    <Card style={{ padding: spacing.md }} onPress={() => router.push(`/transactions/${transaction.id}`)}>
      <TransactionProperty transaction={transaction} />
      {transaction.status !== 'cancelled' && (
        <Column gap="sm">
          {isActive(transaction) && <DeadlineProgress transaction={transaction} />}
          <Text variant="caption" color={isOverdue(transaction) ? 'negative' : undefined}>
            {describeProgress(transaction)}
          </Text>
        </Column>
      )}
    </Card>
  );
}
