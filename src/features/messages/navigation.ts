import { router } from 'expo-router';

import type { ClientMessageInputKind, TransactionOverview } from '@/api/generated/api.schemas';

export function openMessageComposer(
  { id, side }: Pick<TransactionOverview, 'id' | 'side'>,
  kind: ClientMessageInputKind,
  vendorIds: string[] = [],
): void {
  router.push(`/transactions/${id}/messages/new?kind=${kind}&side=${side}&vendorIds=${vendorIds.join(',')}`);
}
