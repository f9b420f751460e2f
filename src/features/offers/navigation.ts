import { router } from 'expo-router';

export function openOffer(offerId: string): void {
  router.push(`/offers/${offerId}`);
}

export function openWriter(offerId: string): void {
  router.push(`/offer-writer/${offerId}`);
}

export function startOffer(params: { transactionId?: string; sourceOfferId?: string } = {}): void {
  router.push({ pathname: '/offer-writer', params });
}
