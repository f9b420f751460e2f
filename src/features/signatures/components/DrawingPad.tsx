import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { MarkPointInput } from '@/api/generated/api.schemas';
import { createStylesHook, radii, spacing, useColors } from '@/theme';

const MIN_POINT_DISTANCE = 1.5;

export type Stroke = MarkPointInput[];

interface DrawingPadProps {
  label: string;
  height: number;
  /** Remount the pad to replace its strokes. */
  initialStrokes: Stroke[];
  onChange: (strokes: Stroke[]) => void;
}

/** Repeating the first point makes a stroke of one point a dot. */
function buildPathData(strokes: Stroke[]): string {
  return strokes
    .map((stroke) => `M${[...stroke.slice(0, 1), ...stroke].map(({ x, y }) => `${x} ${y}`).join(' L')}`)
    .join(' ');
}

function roundPoint({ x, y }: MarkPointInput): MarkPointInput {
  return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

function extendLastStroke(strokes: Stroke[], point: MarkPointInput): Stroke[] {
  const lastStroke = strokes.at(-1) ?? [];
  const lastPoint = lastStroke.at(-1);
  if (lastPoint && Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE)
    return strokes;
  return [...strokes.slice(0, -1), [...lastStroke, point]];
}

/** Paper to draw on with a finger. The screen does not scroll while a finger is on it. */
export function DrawingPad({ label, height, initialStrokes, onChange }: DrawingPadProps) {
  const styles = useStyles();
  const colors = useColors();
  // Touch events can arrive faster than renders, so they queue updates here and the parent hears after each stroke.
  const [strokes, setStrokes] = useState(initialStrokes);
  const [finishedStrokeCount, setFinishedStrokeCount] = useState(0);
  const reportStrokes = useEffectEvent(() => onChange(strokes));
  useEffect(() => {
    if (finishedStrokeCount > 0) reportStrokes();
  }, [finishedStrokeCount]);

  const drawGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .shouldCancelWhenOutside(true)
    .withTestId(label)
    .onBegin((point) => setStrokes((drawnStrokes) => [...drawnStrokes, [roundPoint(point)]]))
    .onUpdate((point) => setStrokes((drawnStrokes) => extendLastStroke(drawnStrokes, roundPoint(point))))
    .onFinalize(() => setFinishedStrokeCount((count) => count + 1));

  return (
    <GestureDetector gesture={drawGesture}>
      <View accessible collapsable={false} role="img" aria-label={label} style={[styles.pad, { height }]}>
        <View style={styles.baseline} />
        <Svg width="100%" height="100%" style={styles.drawing}>
          <Path
            d={buildPathData(strokes)}
            fill="none"
            stroke={colors.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  pad: {
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xxl,
    height: 1,
    backgroundColor: colors.inkFaint,
  },
}));
