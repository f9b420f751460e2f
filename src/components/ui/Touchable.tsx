import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({
  style,
  ...pressableProps
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...pressableProps} />
  );
}
