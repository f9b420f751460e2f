import { Icon, type IconComponent, InputFrame, Text, Touchable } from '../ui';

interface PickerButtonProps {
  label: string;
  valueText: string | null;
  placeholder: string;
  icon: IconComponent;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isOpen,
  isInvalid,
  onPress,
}: PickerButtonProps) {
  return (
    <Touchable aria-label={`${label}: ${valueText ?? placeholder}`} aria-expanded={isOpen} onPress={onPress}>
      <InputFrame isFocused={isOpen} isInvalid={isInvalid}>
        <Text
          color={valueText === null ? 'foregroundMuted' : 'foregroundStrong'}
          style={{ flex: 1, fontSize: 16 }}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} />
      </InputFrame>
    </Touchable>
  );
}
