import Svg, { Rect } from 'react-native-svg';

import type { CommissionMonth } from '@/api/generated/api.schemas';
import { Row, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { spacing, useColors } from '@/theme';

import { type BarHeights, calculateBarHeights, CHART_HEIGHT } from '../chartLayout';
import { describeMonth } from '../descriptions';

const BAR_BOUNDS = { x: '12%', width: '76%', rx: 6 };
const BASELINE_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.35;
// Seven labels share one row, so they grow less than other text. Each bar's label has the full month.
const MAX_LABEL_FONT_SCALE = 1.2;

interface MonthlyChartProps {
  months: CommissionMonth[];
  selectedMonth: CommissionMonth | undefined;
  onSelect: (month: CommissionMonth | undefined) => void;
}

/** One button for each month: closed is solid, and pending is dashed above it. */
export function MonthlyChart({ months, selectedMonth, onSelect }: MonthlyChartProps) {
  return (
    <Row gap="none" style={{ marginHorizontal: -spacing.xs }}>
      {months.map((month) => {
        const isSelected = month.startsOn === selectedMonth?.startsOn;
        return (
          <Touchable
            key={month.startsOn}
            aria-label={describeMonth(month)}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? undefined : month)}
            style={{ flex: 1, gap: spacing.sm }}
          >
            <Bar
              {...calculateBarHeights(month, months)}
              isDimmed={selectedMonth !== undefined && !isSelected}
            />
            <Text
              variant={isSelected ? 'captionMedium' : 'caption'}
              color={isSelected ? 'accent' : undefined}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {formatDate(month.startsOn, 'month')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

function Bar({ closedHeight, pendingHeight, isDimmed }: BarHeights & { isDimmed: boolean }) {
  const colors = useColors();
  return (
    <Svg width="100%" height={CHART_HEIGHT} style={{ opacity: isDimmed ? UNSELECTED_OPACITY : 1 }}>
      {closedHeight + pendingHeight === 0 && (
        <Rect
          {...BAR_BOUNDS}
          y={CHART_HEIGHT - BASELINE_HEIGHT}
          height={BASELINE_HEIGHT}
          fill={colors.outline}
        />
      )}
      {pendingHeight > 0 && (
        <Rect
          {...BAR_BOUNDS}
          y={CHART_HEIGHT - closedHeight - pendingHeight + 1}
          height={pendingHeight - 2}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeDasharray="3 2"
        />
      )}
      {closedHeight > 0 && (
        <Rect {...BAR_BOUNDS} y={CHART_HEIGHT - closedHeight} height={closedHeight} fill={colors.accent} />
      )}
    </Svg>
  );
}
