import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { spacing } from '@/theme';

import { Chip, Column, Icon, ListRow, type Option, Row, Sheet, Switch, Text } from '../ui';
import { Field, FieldError, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { useField } from './useField';

type ChoiceValue = string | number | boolean | null | undefined;

const CHIP_GRID_STYLE = { columnGap: spacing.sm };

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, ChoiceValue> {
  options: readonly Option<ChoiceValue>[];
}

/** One of a few options, as chips. The selected option's description is the default hint. */
export function ChoiceField<Values extends FieldValues>({
  label,
  hint,
  options,
  ...props
}: ChoiceFieldProps<Values>) {
  const { value, setValue, errorMessage } = useField<Values, ChoiceValue>(props);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field label={label} hint={hint ?? selectedOption?.description} errorMessage={errorMessage}>
      <Row wrap gap="none" role="radiogroup" aria-label={label} style={CHIP_GRID_STYLE}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === selectedOption}
            onPress={() => setValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface MultipleChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, string[]> {
  options: readonly Option<string>[];
}

export function MultipleChoiceField<Values extends FieldValues>({
  label,
  hint,
  options,
  ...props
}: MultipleChoiceFieldProps<Values>) {
  const { value: values, setValue, errorMessage } = useField<Values, string[]>(props);
  const toggleValue = (value: string) =>
    setValue(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Row wrap gap="none" role="group" aria-label={label} style={CHIP_GRID_STYLE}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** One of many options, chosen in a sheet. */
export function SelectField<Values extends FieldValues>({
  label,
  hint,
  options,
  ...props
}: ChoiceFieldProps<Values>) {
  const { value, setValue, errorMessage } = useField<Values, ChoiceValue>(props);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: ChoiceValue) {
    setValue(selectedValue);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        placeholder="Choose"
        icon={ChevronDown}
        isOpen={isOpen}
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View>
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                title={option.label}
                subtitle={option.description}
                trailing={option.value === value ? <Icon icon={Check} color="accent" /> : null}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  label,
  hint,
  ...props
}: FieldProps<Values, boolean | null | undefined>) {
  const { value, setValue, errorMessage } = useField<Values, boolean | null | undefined>(props);
  return (
    <Row gap="md" style={{ minHeight: 44 }}>
      <Column fill gap="none">
        <Text variant="bodyMedium">{label}</Text>
        {errorMessage ? (
          <FieldError message={errorMessage} />
        ) : hint ? (
          <Text variant="caption">{hint}</Text>
        ) : null}
      </Column>
      <Switch label={label} value={value ?? false} onChange={setValue} />
    </Row>
  );
}
