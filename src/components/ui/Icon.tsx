import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, radii, useColors } from '@/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'foregroundMuted' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

/** An icon on a tinted square. `size` is the square's. */
export function IconTile({ icon, size = 40, color = 'accent' }: IconProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Math.max(radii.tile, size / 3.5),
        backgroundColor: color === 'accent' ? colors.accentTint : colors.surfaceNested,
      }}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}
