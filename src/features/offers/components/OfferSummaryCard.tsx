import type { OfferDetail } from '@/api/generated/api.schemas';
import { type Figure, FigureTiles, SummaryCard } from '@/components/ui';
import { formatCents } from '@/lib/money';

import { describeOffer, STATUS_TAGS } from '../offerText';

function listFigures({ status, priceCents, earnestCents, counterPriceCents }: OfferDetail): Figure[] {
  if (!priceCents) return [];
  const price = formatCents(priceCents);
  if (counterPriceCents !== null) {
    return [
      { value: price, label: 'Your last offer' },
      { value: formatCents(counterPriceCents), label: 'Seller’s counter', color: 'warning' },
    ];
  }
  return [
    { value: price, label: status === 'accepted' ? 'Contract price' : 'Offer price' },
    { value: formatCents(earnestCents ?? 0), label: 'Earnest money' },
  ];
}

export function OfferSummaryCard({ offer, now }: { offer: OfferDetail; now: string }) {
  const figures = listFigures(offer);
  return (
    <SummaryCard label={STATUS_TAGS[offer.status].label} sentence={describeOffer(offer, now)}>
      {figures.length > 0 && <FigureTiles figures={figures} />}
    </SummaryCard>
  );
}
