import { type ReactNode, useEffect } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '../ui';

/** The props of every form field. `name` has to be a path whose value is a `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export function FieldError({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text variant="captionMedium" color="negative" role="alert">
      {message}
    </Text>
  );
}

interface FieldLayoutProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: FieldLayoutProps) {
  return (
    <View style={{ gap: 6 }}>
      <Text variant="bodyMedium" color="foregroundDefault">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}
