import Star from 'lucide-react-native/icons/star';

import { Row, Touchable } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { spacing, useColors } from '@/theme';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function StarIcon({ isFilled = true, size = 16 }: { isFilled?: boolean; size?: number }) {
  const colors = useColors();
  return (
    <Star
      size={size}
      color={isFilled ? colors.accent : colors.foregroundMuted}
      fill={isFilled ? colors.accent : 'none'}
    />
  );
}

export function StarRating({ stars }: { stars: number }) {
  return (
    <Row accessible role="img" aria-label={formatCount(stars, 'star')} gap="none">
      {STAR_VALUES.map((value) => (
        <StarIcon key={value} isFilled={value <= stars} />
      ))}
    </Row>
  );
}

export function StarInput({ stars, onChange }: { stars: number; onChange: (stars: number) => void }) {
  return (
    <Row role="radiogroup" aria-label="Rating" gap="none">
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={formatCount(value, 'star')}
          aria-checked={value === stars}
          onPress={() => onChange(value)}
          style={{ padding: spacing.sm }}
        >
          <StarIcon size={34} isFilled={value <= stars} />
        </Touchable>
      ))}
    </Row>
  );
}
