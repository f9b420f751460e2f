import DateTimePicker, { type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useState } from 'react';
import { Button, Platform, View } from 'react-native';

import { useColors, useThemeName } from '@/theme';

import type { DateTimePickerProps } from '../types';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day without a daylight-saving change, so that every clock time exists.
const REFERENCE_DATE = new Date(2001, 0, 15);

/** Keeps its first props: a new callback would reset the open dialog to `value` and discard the selection. */
function AndroidDialog(props: AndroidNativeProps) {
  const [initialProps] = useState(props);
  return <DateTimePicker {...initialProps} />;
}

/** Android opens its dialog. iOS has none, so its picker opens under the field. */
export function NativeDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const colors = useColors();
  const themeName = useThemeName();
  const selectedDate = parse(value, VALUE_PATTERNS[mode], REFERENCE_DATE);
  const changeDate = (date: Date) => onChange(format(date, VALUE_PATTERNS[mode]));

  function confirmDate(date: Date) {
    onClose();
    changeDate(date);
  }

  if (Platform.OS === 'android') {
    return (
      <AndroidDialog
        mode={mode}
        value={selectedDate}
        onValueChange={(_, date) => confirmDate(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <View style={{ alignItems: 'center' }}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        accentColor={colors.accent}
        themeVariant={themeName}
        onValueChange={(_, date) => changeDate(date)}
      />
      <Button title="Done" color={colors.accent} onPress={() => confirmDate(selectedDate)} />
    </View>
  );
}
