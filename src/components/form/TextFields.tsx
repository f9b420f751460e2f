import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatPhone } from '@/lib/phone';

import { IconButton, Input, type InputProps } from '../ui';
import { Field, type FieldProps } from './Field';
import { useField } from './useField';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string | null | undefined> &
  Omit<InputProps, 'value' | 'onChangeText'> & { formatText?: (text: string) => string };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, label, hint, formatText = String, ...inputProps } = props;
  const { value, setValue, markTouched, registerInput, errorMessage } = useField<
    Values,
    string | null | undefined
  >({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input
        ref={registerInput}
        label={label}
        value={formatText(value ?? '')}
        onChangeText={(text) => setValue(formatText(text))}
        onBlur={markTouched}
        isInvalid={errorMessage !== undefined}
        {...inputProps}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PhoneField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return <TextField inputMode="tel" formatText={formatPhone} {...props} />;
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide text' : 'Show text'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
