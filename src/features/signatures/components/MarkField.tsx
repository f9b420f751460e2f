import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { MarkInput } from '@/api/generated/api.schemas';
import { FieldError, type FieldProps, useField } from '@/components/form';
import { Button, Chip, Column, Input, Row, Text } from '@/components/ui';

import { DrawingPad, type Stroke } from './DrawingPad';

const PAD_HEIGHTS = { signature: 168, initials: 120 };

/** Keeps both, so that switching between drawing and typing loses neither. */
export interface MarkDraft {
  isTyped: boolean;
  text: string;
  strokes: Stroke[];
}

export const EMPTY_MARK_DRAFT: MarkDraft = { isTyped: false, text: '', strokes: [] };

export function convertToMark({ isTyped, text, strokes }: MarkDraft): MarkInput {
  return isTyped ? { text: text.trim() || null } : { strokes };
}

interface MarkFieldProps<Values extends FieldValues> extends FieldProps<Values, MarkDraft> {
  kind: 'signature' | 'initials';
}

export function MarkField<Values extends FieldValues>({ label, kind, ...props }: MarkFieldProps<Values>) {
  const { value: draft, setValue, errorMessage } = useField<Values, MarkDraft>(props);
  const updateDraft = (changes: Partial<MarkDraft>) => setValue({ ...draft, ...changes });
  const typeLabel = kind === 'signature' ? 'Type your full name' : 'Type your initials';
  const [clearCount, setClearCount] = useState(0);

  function clearDrawing() {
    updateDraft({ strokes: [] });
    setClearCount(clearCount + 1);
  }

  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text variant="subheading">{label}</Text>
      <Row justify="space-between">
        <Row role="radiogroup" aria-label={`How to enter your ${kind}`}>
          <Chip label="Draw" isSelected={!draft.isTyped} onPress={() => updateDraft({ isTyped: false })} />
          <Chip label="Type" isSelected={draft.isTyped} onPress={() => updateDraft({ isTyped: true })} />
        </Row>
        {!draft.isTyped && draft.strokes.length > 0 && (
          <Button variant="link" label="Clear" accessibilityLabel={`Clear ${kind}`} onPress={clearDrawing} />
        )}
      </Row>
      {draft.isTyped ? (
        <Input
          label={typeLabel}
          placeholder={typeLabel}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          autoCapitalize={kind === 'signature' ? 'words' : 'characters'}
          autoCorrect={false}
          maxLength={kind === 'signature' ? 200 : 8}
          enterKeyHint="done"
          isInvalid={errorMessage !== undefined}
        />
      ) : (
        <DrawingPad
          key={clearCount}
          label={`Draw your ${kind} here`}
          height={PAD_HEIGHTS[kind]}
          initialStrokes={draft.strokes}
          onChange={(strokes) => updateDraft({ strokes })}
        />
      )}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </Column>
  );
}
