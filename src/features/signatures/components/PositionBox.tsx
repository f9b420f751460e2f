import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { SignerPosition } from '@/api/generated/api.schemas';
import { Text } from '@/components/ui';
import type { PageSize } from '@/features/files';
import { getInitials } from '@/lib/text';
import { spacing, useColors } from '@/theme';

import { movePosition } from '../positions';
import { KIND_LABELS } from '../signatureTexts';

const MAX_LABEL_FONT_SIZE = 15;
const DRAG_THRESHOLD = 4;

interface PositionBoxProps {
  position: SignerPosition;
  pageSize: PageSize;
  signerName: string;
  isHighlighted: boolean;
}

function describePosition({ kind, pageNumber }: SignerPosition, signerName: string): string {
  return `${KIND_LABELS[kind]} of ${signerName} on page ${pageNumber}`;
}

/** The label is part of the page, so it scales with the zoom and not with the phone's text size. */
export function PositionBox({
  position,
  pageSize,
  signerName,
  isHighlighted,
  ...viewProps
}: PositionBoxProps & ViewProps) {
  const color = useColors()[isHighlighted ? 'inkAccent' : 'inkMuted'];
  const height = position.height * pageSize.height;
  const fontSize = Math.min(height * 0.62, MAX_LABEL_FONT_SIZE);
  const initials = getInitials(signerName);
  const labels = { signature: signerName, initials, date: `Date, ${initials}` };
  return (
    <View
      accessible
      collapsable={false}
      role="img"
      aria-label={describePosition(position, signerName)}
      style={{
        position: 'absolute',
        left: position.left * pageSize.width,
        top: position.top * pageSize.height,
        width: position.width * pageSize.width,
        height,
        justifyContent: 'center',
        borderRadius: 2,
        borderWidth: 1,
        borderColor: color,
        backgroundColor: `${color}26`,
      }}
      {...viewProps}
    >
      <Text
        variant="captionMedium"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        selectable={false}
        style={{ color, fontSize, lineHeight: fontSize * 1.25 }}
      >
        {labels[position.kind]}
      </Text>
    </View>
  );
}

interface EditablePositionBoxProps extends PositionBoxProps {
  onMove: (position: SignerPosition) => void;
  onRemove: () => void;
}

/** Dragging moves the box, and a tap removes it. */
export function EditablePositionBox({ onMove, onRemove, ...boxProps }: EditablePositionBoxProps) {
  const { position, pageSize, signerName } = boxProps;
  const [translation, setTranslation] = useState({ x: 0, y: 0 });
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onUpdate(({ translationX: x, translationY: y }) => setTranslation({ x, y }))
    .onEnd(({ translationX: x, translationY: y }) => onMove(movePosition(position, { x, y }, pageSize)))
    .onFinalize(() => setTranslation({ x: 0, y: 0 }));
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onRemove);
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <PositionBox
        {...boxProps}
        position={movePosition(position, translation, pageSize)}
        role="button"
        aria-label={`Remove: ${describePosition(position, signerName)}`}
        hitSlop={spacing.xs}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onRemove}
      />
    </GestureDetector>
  );
}
