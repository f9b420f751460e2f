import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { CountingOverride } from '@/api/generated/api.schemas';
import { ChoiceField, Field, PickerButton, useField } from '@/components/form';
import { Button, Row } from '@/components/ui';
import { getDevice } from '@/device';
import { formatClockTime } from '@/lib/dates';

type OverrideControl = Control<CountingOverride, unknown, FieldValues>;

const KEEP_OPTION = { value: null, label: 'No change' };
const DAY_UNIT_OPTIONS = [
  KEEP_OPTION,
  { value: 'calendar', label: 'Calendar' },
  { value: 'business', label: 'Business' },
];
const ROLLING_OPTIONS = [
  KEEP_OPTION,
  { value: false, label: 'Stays' },
  { value: true, label: 'Moves forward', description: 'To the next business day.' },
];
const END_TIME_LABEL = 'Days end at';
const USUAL_END_TIME = '17:00';

export function CountingOverrideFields({ control }: { control: OverrideControl }) {
  return (
    <>
      <ChoiceField control={control} name="dayUnit" label="Days that count" options={DAY_UNIT_OPTIONS} />
      <ChoiceField
        control={control}
        name="rollsForward"
        label="A last day on a weekend or holiday"
        options={ROLLING_OPTIONS}
      />
      <EndTimeField control={control} />
    </>
  );
}

function EndTimeField({ control }: { control: OverrideControl }) {
  const { value, setValue, errorMessage } = useField<CountingOverride, string | null>({
    control,
    name: 'endTime',
  });
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getDevice();
  return (
    <Field label={END_TIME_LABEL} errorMessage={errorMessage}>
      <Row gap="md">
        <View style={{ flex: 1 }}>
          <PickerButton
            label={END_TIME_LABEL}
            valueText={value && formatClockTime(value)}
            placeholder={KEEP_OPTION.label}
            icon={Clock}
            isOpen={isOpen}
            isInvalid={errorMessage !== undefined}
            onPress={() => setIsOpen(!isOpen)}
          />
        </View>
        {value ? <Button variant="link" label="Clear" onPress={() => setValue(null)} /> : null}
      </Row>
      {isOpen && (
        <DateTimePicker
          label={END_TIME_LABEL}
          mode="time"
          value={value?.slice(0, 'HH:mm'.length) ?? USUAL_END_TIME}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
