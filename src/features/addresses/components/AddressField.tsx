import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { AddressSuggestion } from '@/api/generated/api.schemas';
import { Field, type FieldProps, useField } from '@/components/form';
import { Button, Column, Icon, Input, ListGroup, ListRow } from '@/components/ui';

import { useAddressSuggestions } from '../hooks/useAddressSuggestions';

type OptionalText = string | null | undefined;

interface AddressFieldProps<Values extends FieldValues> extends FieldProps<Values, OptionalText> {
  /** Called after the field has taken the street line, to fill in the rest of the address. */
  onSelect: (suggestion: AddressSuggestion) => void;
  autoFocus?: boolean;
}

function formatLocality({ city, stateCode, postalCode }: AddressSuggestion): string {
  return `${city ? `${city}, ` : ''}${stateCode} ${postalCode ?? ''}`.trim();
}

/** A street line with suggestions. They appear only for typed text, never for a prefilled value. */
export function AddressField<Values extends FieldValues>({
  label,
  hint,
  onSelect,
  autoFocus,
  ...props
}: AddressFieldProps<Values>) {
  const { value, setValue, markTouched, registerInput, errorMessage } = useField<Values, OptionalText>(props);
  const [typedText, setTypedText] = useState('');
  const suggestions = useAddressSuggestions(typedText === value ? typedText : '');

  function changeText(text: string) {
    setTypedText(text);
    setValue(text);
  }

  function closeSuggestions() {
    setTypedText('');
    Keyboard.dismiss();
  }

  function selectSuggestion(suggestion: AddressSuggestion) {
    closeSuggestions();
    setValue(suggestion.address);
    onSelect(suggestion);
  }

  return (
    <Column gap="sm">
      <Field label={label} hint={hint} errorMessage={errorMessage}>
        <Input
          ref={registerInput}
          label={label}
          value={value ?? ''}
          onChangeText={changeText}
          onBlur={markTouched}
          onSubmitEditing={closeSuggestions}
          isInvalid={errorMessage !== undefined}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={200}
        />
      </Field>
      {suggestions.length > 0 && (
        <ListGroup>
          {suggestions.map((suggestion) => (
            <ListRow
              key={`${suggestion.address} ${formatLocality(suggestion)}`}
              title={suggestion.address}
              subtitle={formatLocality(suggestion)}
              leading={<Icon icon={MapPin} color="accent" />}
              trailing={null}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
          <Button variant="link" label="Keep what I typed" onPress={closeSuggestions} />
        </ListGroup>
      )}
    </Column>
  );
}
