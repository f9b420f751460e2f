import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { getDevice } from '@/device';
import { buildInstant, formatDate, formatTime, getCalendarDate, getClockTime, getToday } from '@/lib/dates';

import { Button, Row } from '../ui';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { useField } from './useField';

type OptionalText = string | null | undefined;
type PickerMode = 'date' | 'time';

function usePickerMode() {
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    setOpenMode(openMode === mode ? null : mode);
  }
  return { openMode, togglePicker, closePicker: () => setOpenMode(null) };
}

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values, OptionalText> {
  /** The zone whose today an empty picker opens on. */
  timezone: string;
  isClearable?: boolean;
}

/** Holds a `yyyy-MM-dd` date, or `null` while empty. */
export function DateField<Values extends FieldValues>({
  label,
  hint,
  timezone,
  isClearable,
  ...props
}: DateFieldProps<Values>) {
  const { value, setValue, errorMessage } = useField<Values, OptionalText>(props);
  const { openMode, togglePicker, closePicker } = usePickerMode();
  const { DateTimePicker } = getDevice();
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Row gap="md">
        <View style={{ flex: 1 }}>
          <PickerButton
            label={label}
            valueText={value ? formatDate(value, 'weekdayMedium') : null}
            placeholder="Choose a date"
            icon={Calendar}
            isOpen={openMode !== null}
            isInvalid={errorMessage !== undefined}
            onPress={() => togglePicker('date')}
          />
        </View>
        {isClearable && value ? (
          <Button
            variant="link"
            label="Clear"
            accessibilityLabel={`Clear ${label}`}
            onPress={() => setValue(null)}
          />
        ) : null}
      </Row>
      {openMode && (
        <DateTimePicker
          label={label}
          mode="date"
          value={value ?? getToday(timezone)}
          onChange={setValue}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}

interface InstantFieldProps<Values extends FieldValues> extends FieldProps<Values, OptionalText> {
  /** The zone in which the date and time are shown and entered. */
  timezone: string;
  /** The `HH:mm` time that a first choice of date gets. */
  defaultTime?: string;
}

/** Holds an ISO instant, or `null` while empty. */
export function InstantField<Values extends FieldValues>({
  label,
  hint,
  timezone,
  defaultTime = '17:00',
  ...props
}: InstantFieldProps<Values>) {
  const { value, setValue, errorMessage } = useField<Values, OptionalText>(props);
  const { openMode, togglePicker, closePicker } = usePickerMode();
  const { DateTimePicker } = getDevice();
  const parts = {
    date: value ? getCalendarDate(value, timezone) : getToday(timezone),
    time: value ? getClockTime(value, timezone) : defaultTime,
  };

  function changePart(mode: PickerMode, partValue: string) {
    const changedParts = { ...parts, [mode]: partValue };
    setValue(buildInstant(changedParts.date, changedParts.time, timezone));
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Row wrap>
        <View style={{ flexGrow: 3, flexBasis: 196 }}>
          <PickerButton
            label={`${label} date`}
            valueText={value ? formatDate(parts.date, 'weekdayMedium') : null}
            placeholder="Choose a date"
            icon={Calendar}
            isOpen={openMode === 'date'}
            isInvalid={errorMessage !== undefined}
            onPress={() => togglePicker('date')}
          />
        </View>
        <View style={{ flexGrow: 1, flexBasis: 134 }}>
          <PickerButton
            label={`${label} time`}
            valueText={value ? formatTime(value, timezone) : null}
            placeholder="Time"
            icon={Clock}
            isOpen={openMode === 'time'}
            isInvalid={errorMessage !== undefined}
            onPress={() => togglePicker('time')}
          />
        </View>
      </Row>
      {openMode && (
        <DateTimePicker
          key={openMode}
          label={`${label} ${openMode}`}
          mode={openMode}
          value={parts[openMode]}
          onChange={(partValue) => changePart(openMode, partValue)}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}
