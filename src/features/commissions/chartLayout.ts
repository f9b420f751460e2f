import type { CommissionMonth } from '@/api/generated/api.schemas';

export const CHART_HEIGHT = 104;
// Keeps a small amount visible beside a large one.
const MIN_BAR_HEIGHT = 6;

export interface BarHeights {
  closedHeight: number;
  pendingHeight: number;
}

/** Scales a month's stacked bar against the largest of `months`. A negative total draws no bar. */
export function calculateBarHeights(month: CommissionMonth, months: CommissionMonth[]): BarHeights {
  const maxCents = Math.max(
    ...months.map(({ totals }) => Math.max(totals.closedCents, 0) + Math.max(totals.pendingCents, 0)),
  );
  const scaleAmount = (cents: number) =>
    cents > 0 ? Math.max(MIN_BAR_HEIGHT, (cents / maxCents) * (CHART_HEIGHT - MIN_BAR_HEIGHT)) : 0;
  return {
    closedHeight: scaleAmount(month.totals.closedCents),
    pendingHeight: scaleAmount(month.totals.pendingCents),
  };
}
