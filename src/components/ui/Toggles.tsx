import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Switch as NativeSwitch } from 'react-native';

import { sizes, useColors } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onChange(!value)}
      style={{
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={value ? CircleCheck : Circle} size={22} color={value ? 'positive' : 'foregroundMuted'} />
    </Touchable>
  );
}

export function Switch({ label, value, onChange, disabled }: ToggleProps) {
  const colors = useColors();
  return (
    <NativeSwitch
      accessible
      aria-label={label}
      accessibilityState={{ checked: value }}
      value={value}
      disabled={disabled}
      onValueChange={(nextValue) => void onChange(nextValue)}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={colors.paper}
      ios_backgroundColor={colors.outline}
    />
  );
}
