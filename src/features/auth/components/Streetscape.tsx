import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/theme';

/** A street of houses with one dormer lit. */
export function Streetscape() {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: 358 / 170 }}>
      <Svg width="100%" height="100%" viewBox="0 0 358 170">
        <Circle cx={179} cy={88} r={80} fill={colors.accentGlow} opacity={0.6} />
        <G fill={colors.surface} stroke={colors.outline} strokeWidth={1.5} strokeLinejoin="round">
          <Path d="M14 168v-54l38-32 38 32v54zM6 120l46-38 46 38" />
          <Path d="M28 126h16v16H28zM60 126h16v16H60zM44 100h16v12H44z" />
          <Path d="M272 168v-48h72v48zM264 120l14-28h60l14 28z" />
          <Path d="M284 132h16v16h-16zM314 132h16v36h-16z" />
          <Path d="M1 168h356" />
        </G>
        <G fill={colors.surface} stroke={colors.accent} strokeWidth={2} strokeLinejoin="round">
          <Path d="M212 44V24h14v20" />
          <Path d="M114 168v-66h130v66zM102 102l24-58h106l24 58z" />
          <Path d="M161 90V68l18-14 18 14v22z" />
          <Path d="M128 118h24v24h-24zM206 118h24v24h-24zM167 122h24v46h-24z" fill={colors.accentTint} />
        </G>
        <Path d="M169 68h9v8h-9zM180 68h9v8h-9zM169 78h9v8h-9zM180 78h9v8h-9z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
