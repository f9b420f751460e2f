import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { formatCents } from '@/lib/money';
import { radii, useColors } from '@/theme';

import { ApiImage } from './ApiImage';
import { Column, Row } from './Layout';
import { Text } from './Text';

const NARROW_WINDOW_WIDTH = 360;

/** The listing's photo, over a drawn house that shows until it loads or when there is none. */
export function PropertyPhoto({ photoPath, width = 84 }: { photoPath?: string | null; width?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width, height: width * 0.75, borderRadius: radii.chip, overflow: 'hidden' }}>
      <Svg width="100%" height="100%" viewBox="0 0 84 63">
        <Rect width={84} height={63} fill={colors.accentTint} />
        <Path d="M22 32h40v19H22zM0 51h84v12H0z" fill={colors.accentOutline} opacity={0.6} />
        <Path d="M17 33l10-17h30l10 17z" fill={colors.accentOutline} />
        <Path d="M37 30v-7l5-4 5 4v7zM39 39h6v12h-6zM27 38h7v7h-7zM50 38h7v7h-7z" fill={colors.accentTint} />
      </Svg>
      {photoPath ? <ApiImage path={photoPath} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

interface PropertySummaryProps {
  address: string;
  facts?: string;
  photoPath?: string | null;
  priceCents?: number | null;
  /** A `Tag`, shown beside the price. */
  status?: ReactNode;
  /** For the top of a detail screen. */
  isHeader?: boolean;
  children?: ReactNode;
}

/** How a property shows everywhere: photo, street, facts, price and status. */
export function PropertySummary({
  address,
  facts,
  photoPath,
  priceCents,
  status,
  isHeader,
  children,
}: PropertySummaryProps) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const hasPrice = typeof priceCents === 'number';
  return (
    <Row gap="md">
      <PropertyPhoto photoPath={photoPath} width={isNarrow ? 64 : 84} />
      <Column fill gap="none">
        <Text variant={isHeader ? 'heading' : 'subheading'}>{address}</Text>
        {facts ? <Text variant="caption">{facts}</Text> : null}
        {hasPrice || status ? (
          <Row wrap gap="xs" justify="space-between" style={{ marginTop: 2 }}>
            {hasPrice && <Text variant="bodyStrong">{formatCents(priceCents)}</Text>}
            {status}
          </Row>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}
