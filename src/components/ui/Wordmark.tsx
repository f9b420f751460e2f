import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';

// A dormer window under its gable. `assets/mark.svg` has the same outline.
const GABLE_PATH = 'M32 4 2 30l5 6L32 14.5 57 36l5-6z';
const WINDOW_PATH = 'M30 22.5 15 35.4V41h15zM34 22.5V41h15v-5.6zM15 45v15h15V45zM34 45v15h15V45z';

export function Wordmark() {
  const colors = useColors();
  return (
    <Row accessible role="img" aria-label="Dormer">
      <Svg width={36} height={36} viewBox="0 0 64 64">
        <Path d={GABLE_PATH} fill={colors.foregroundStrong} />
        <Path d={WINDOW_PATH} fill={colors.accent} />
      </Svg>
      <Text variant="title" role="none">
        Dormer
      </Text>
    </Row>
  );
}
