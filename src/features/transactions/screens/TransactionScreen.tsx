import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { EmptyState, IconButton, Screen, StackHeader, TabStrip } from '@/components/ui';
import { ReviewPrompt } from '@/features/messages';
import { TransactionOffersSection } from '@/features/offers';
import { SyncFailureNotice } from '@/features/sync';
import { useIsUnsentRecord } from '@/offline/useMutationQueue';

import { ClosingSheet } from '../components/ClosingSheet';
import { NextStepCard } from '../components/NextStepCard';
import { TransactionLoader } from '../components/TransactionLoader';
import { TransactionMenu } from '../components/TransactionMenu';
import { TransactionProperty } from '../components/TransactionProperty';
import { DEFAULT_TAB, DETAIL_TABS } from '../detailTabs';

export function TransactionScreen() {
  return (
    <TransactionLoader>{(transaction) => <TransactionDetail transaction={transaction} />}</TransactionLoader>
  );
}

function TransactionDetail({ transaction }: { transaction: TransactionOverview }) {
  const queryClient = useQueryClient();
  const { tab: tabValue } = useLocalSearchParams<{ tab?: string }>();
  const isUnsent = useIsUnsentRecord(transaction.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const tabs = DETAIL_TABS.filter(({ isVisible }) => isVisible?.(transaction) ?? true);
  const { value, label, Content, Footer, hasFooter, isQueued } =
    tabs.find((tab) => tab.value === tabValue) ?? DEFAULT_TAB;
  const isTabAvailable = isQueued || !isUnsent;

  return (
    <Screen
      header={
        <StackHeader
          action={<IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />}
        />
      }
      footer={
        isTabAvailable && Footer && (hasFooter?.(transaction) ?? true) && <Footer transaction={transaction} />
      }
      offlineMessage={
        isQueued ? 'Changes will sync when you reconnect.' : 'Changes on this tab need a connection.'
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <TransactionProperty isHeader transaction={transaction} />
      <SyncFailureNotice recordId={transaction.id} />
      <NextStepCard transaction={transaction} onMarkClosed={() => setIsClosing(true)} />
      {transaction.side === 'buyer' && transaction.status === 'listing' && !isUnsent && (
        <TransactionOffersSection canWriteOffer transactionId={transaction.id} />
      )}
      {transaction.status === 'closed' && <ReviewPrompt transaction={transaction} />}
      <TabStrip tabs={tabs} value={value} onChange={(tab) => router.setParams({ tab })} />
      {isTabAvailable ? (
        <Content transaction={transaction} />
      ) : (
        <EmptyState
          icon={CloudOff}
          iconColor="foregroundMuted"
          title="Not synced yet"
          message={`${label} will be available once this transaction has synced.`}
        />
      )}
      {isMenuOpen && (
        <TransactionMenu
          transaction={transaction}
          onMarkClosed={() => setIsClosing(true)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isClosing && <ClosingSheet transaction={transaction} onClose={() => setIsClosing(false)} />}
    </Screen>
  );
}
