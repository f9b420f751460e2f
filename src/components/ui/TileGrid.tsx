import { chunk } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { type IconComponent, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

// Below this width, in unscaled text points, a tile's title no longer fits half a row.
const MIN_TWO_COLUMN_WIDTH = 300;

interface GridTileProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function GridTile({ icon, title, subtitle, onPress }: GridTileProps) {
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, paddingRight: 8 }}>
      <IconTile icon={icon} />
      <View>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

/** Two tiles to a row, or one with large text. */
export function TileGrid({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  return (
    <Column>
      {chunk(Children.toArray(children), columnCount).map((tiles, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Column key={columnIndex} fill>
              {tiles[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
