import type { Vendor } from '@/api/generated/api.schemas';
import { Checkbox, IconTile, ListRow, Row, Text } from '@/components/ui';
import { formatCount, joinFacts } from '@/lib/text';

import { CATEGORY_ICONS } from '../categoryIcons';
import { StarIcon } from './Stars';

interface VendorRowProps {
  vendor: Vendor;
  /** Set only while the list is in selection mode. */
  isSelected?: boolean;
  onPress: () => void;
}

export function VendorRow({ vendor, isSelected, onPress }: VendorRowProps) {
  const { name, category, categoryLabel, reviewCount, averageStars, hidden } = vendor;
  const isSelectable = isSelected !== undefined;
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(
        hidden && 'Hidden',
        categoryLabel,
        reviewCount > 0 ? formatCount(reviewCount, 'review') : 'No reviews yet',
      )}
      leadingAction={isSelectable && <Checkbox label={name} value={isSelected} onChange={onPress} />}
      leading={!isSelectable && <IconTile icon={CATEGORY_ICONS[category]} />}
      trailing={
        averageStars !== null && (
          <Row gap="xs">
            <StarIcon />
            <Text variant="bodyStrong" aria-label={`${averageStars.toFixed(1)} stars`}>
              {averageStars.toFixed(1)}
            </Text>
          </Row>
        )
      }
      onPress={onPress}
    />
  );
}
