import type { DncAreaCodeStatus } from '@/api/generated/api.schemas';
import { FigureTiles, SummaryCard } from '@/components/ui';
import { formatCount } from '@/lib/text';

export function NationalListSummary({ areaCodes }: { areaCodes: DncAreaCodeStatus[] }) {
  if (areaCodes.length === 0) {
    return (
      <SummaryCard
        label="No national list yet"
        sentence="Download your area codes’ full lists at telemarketing.donotcall.gov, and upload them here."
      />
    );
  }

  const staleCount = areaCodes.filter(({ isStale }) => isStale).length;
  const phoneNumberCount = areaCodes.reduce((total, areaCode) => total + areaCode.phoneNumberCount, 0);
  const oldestAgeDays = Math.max(...areaCodes.map(({ ageDays }) => ageDays));
  return (
    <SummaryCard
      label={staleCount > 0 ? 'Update national list' : 'National list'}
      sentence={
        staleCount > 0
          ? `${formatCount(staleCount, 'area code is', 'area codes are')} more than 31 days old.`
          : 'Every area code is up to date.'
      }
    >
      <FigureTiles
        figures={[
          { label: 'Numbers', value: phoneNumberCount.toLocaleString('en-US') },
          {
            label: 'Oldest list',
            value: oldestAgeDays === 0 ? 'Today' : formatCount(oldestAgeDays, 'day'),
            color: staleCount > 0 ? 'warning' : undefined,
          },
        ]}
      />
    </SummaryCard>
  );
}
