import { useState } from 'react';

import type { DncAreaCodeStatus } from '@/api/generated/api.schemas';
import { Button, ListGroup, ListRow, Section, Tag } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { formatListAge } from '../dncText';

// The national file has over 300 area codes.
const COLLAPSED_ROW_COUNT = 20;

export function AreaCodeSection({ areaCodes }: { areaCodes: DncAreaCodeStatus[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const staleFirst = [...areaCodes].sort((left, right) => Number(right.isStale) - Number(left.isStale));
  const visibleAreaCodes = isExpanded ? staleFirst : staleFirst.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title="Area codes">
      <ListGroup>
        {visibleAreaCodes.map(({ areaCode, phoneNumberCount, ageDays, isStale }) => (
          <ListRow
            key={areaCode}
            title={String(areaCode)}
            subtitle={`${formatCount(phoneNumberCount, 'number')}\nUpdated ${formatListAge(ageDays)}`}
            trailing={
              isStale ? <Tag label="Out of date" tone="warning" /> : <Tag label="Current" tone="positive" />
            }
          />
        ))}
      </ListGroup>
      {visibleAreaCodes.length < areaCodes.length && (
        <Button variant="link" label={`Show all ${areaCodes.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
