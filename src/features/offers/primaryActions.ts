import { router } from 'expo-router';

import type { OfferDetail } from '@/api/generated/api.schemas';
import type { ButtonProps } from '@/components/ui';

import type { OfferSheetName } from './components/OfferActionSheets';
import { openWriter } from './navigation';
import { hasExpired } from './offerText';
import { findUnsentVersion, isPacketPending } from './offerVersions';

/** The buttons at the bottom of an offer: the next step of its negotiation. */
export function listPrimaryActions(
  offer: OfferDetail,
  now: string,
  openSheet: (sheetName: OfferSheetName) => void,
): ButtonProps[] {
  const editOffer = () => openWriter(offer.id);
  if (offer.status === 'accepted') {
    return [
      { label: 'Open the transaction', onPress: () => router.push(`/transactions/${offer.transactionId}`) },
    ];
  }
  if (!offer.isEditable) return [];
  if (isPacketPending(offer))
    return [{ label: 'Send to the listing agent', disabled: true, onPress: editOffer }];
  if (offer.status === 'draft') return [{ label: 'Continue writing', onPress: editOffer }];

  const unsentVersion = findUnsentVersion(offer);
  if (unsentVersion) {
    return hasExpired(unsentVersion.terms, now)
      ? [{ label: 'Set a new expiry', onPress: editOffer }]
      : [{ label: 'Send to the listing agent', onPress: () => openSheet('send') }];
  }
  if (offer.status === 'countered') {
    return [
      { label: 'Counter back', variant: 'secondary', onPress: editOffer },
      { label: 'Accept', onPress: () => router.push(`/offers/${offer.id}/accept`) },
    ];
  }
  const isAnswerable = offer.status === 'sent' || offer.status === 'expired';
  return isAnswerable ? [{ label: 'Record the answer', onPress: () => openSheet('answer') }] : [];
}
