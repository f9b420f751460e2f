import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatCents, formatMoneyInput, parseMoneyInput } from '@/lib/money';

import { IconButton, Input, InputFrame, type InputProps, Text } from '../ui';
import { Field, type FieldProps } from './Field';
import { useField } from './useField';

type OptionalNumber = number | null | undefined;
type NumericFieldProps<Values extends FieldValues> = FieldProps<Values, OptionalNumber> &
  Omit<InputProps, 'value' | 'onChangeText'>;

interface NumberFormat {
  formatValue: (value: number) => string;
  formatInput: (text: string) => string;
  parseInput: (text: string) => number | null;
}

function FormattedNumberField<Values extends FieldValues>(
  props: NumericFieldProps<Values> & { numberFormat: NumberFormat },
) {
  const { control, name, label, hint, numberFormat, ...inputProps } = props;
  const {
    value = null,
    setValue,
    markTouched,
    registerInput,
    errorMessage,
  } = useField<Values, OptionalNumber>({ control, name });
  // Keeps an unfinished entry such as "3." on screen for as long as it stands for the form's value.
  const [typedText, setTypedText] = useState('');
  const valueText = value === null ? '' : numberFormat.formatValue(value);

  function changeText(text: string) {
    const formattedText = numberFormat.formatInput(text);
    setTypedText(formattedText);
    setValue(numberFormat.parseInput(formattedText));
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input
        ref={registerInput}
        label={label}
        inputMode="decimal"
        value={numberFormat.parseInput(typedText) === value ? typedText : valueText}
        onChangeText={changeText}
        onBlur={markTouched}
        isInvalid={errorMessage !== undefined}
        {...inputProps}
      />
    </Field>
  );
}

const MONEY_FORMAT: NumberFormat = {
  formatValue: formatCents,
  formatInput: formatMoneyInput,
  parseInput: parseMoneyInput,
};

/** Holds integer cents, or `null` while empty. */
export function MoneyField<Values extends FieldValues>(props: NumericFieldProps<Values>) {
  return <FormattedNumberField numberFormat={MONEY_FORMAT} {...props} />;
}

/** The form's value is the typed number times `scale`. */
function createDecimalFormat(decimalPlaces: number, scale: number): NumberFormat {
  return {
    formatValue: (value) => String(value / scale),
    formatInput(text) {
      const [whole = '', fraction] = text.replace(/[^\d.]/g, '').split('.');
      return fraction === undefined || decimalPlaces === 0
        ? whole
        : `${whole || '0'}.${fraction.slice(0, decimalPlaces)}`;
    },
    parseInput: (text) => (text === '' ? null : Number((Number(text) * scale).toFixed(decimalPlaces))),
  };
}

type NumberFieldProps<Values extends FieldValues> = NumericFieldProps<Values> & {
  decimalPlaces?: number;
  /** The form's value is the typed number times this: 100 stores a percentage as basis points. */
  scale?: number;
  /** Shown after the number: `%` or `days`. */
  unit?: string;
};

/** Holds a number, or `null` while empty. */
export function NumberField<Values extends FieldValues>({
  decimalPlaces = 0,
  scale = 1,
  unit,
  ...props
}: NumberFieldProps<Values>) {
  return (
    <FormattedNumberField<Values>
      numberFormat={createDecimalFormat(decimalPlaces, scale)}
      inputMode={decimalPlaces === 0 ? 'numeric' : 'decimal'}
      maxLength={9}
      trailing={unit ? <Text color="foregroundMuted">{unit}</Text> : null}
      {...props}
    />
  );
}

interface StepperFieldProps<Values extends FieldValues> extends FieldProps<Values, number> {
  min: number;
  max: number;
  formatValue: (value: number) => string;
}

export function StepperField<Values extends FieldValues>({
  label,
  hint,
  min,
  max,
  formatValue,
  ...props
}: StepperFieldProps<Values>) {
  const { value, setValue, errorMessage } = useField<Values, number>(props);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <InputFrame isInvalid={errorMessage !== undefined}>
        <Text variant="bodyMedium" aria-live="polite" style={{ flex: 1 }}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => setValue(value - 1)}
        />
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => setValue(value + 1)}
        />
      </InputFrame>
    </Field>
  );
}
