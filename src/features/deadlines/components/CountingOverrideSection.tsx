import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { CountingOverride, TimelineDefaults } from '@/api/generated/api.schemas';
import { type FieldProps, useField } from '@/components/form';
import { Card, Section, Text } from '@/components/ui';

import { describeOverride } from '../countingOverride';
import { CountingOverrideSheet } from './CountingOverrideSheet';

type CountingOverrideSectionProps<Values extends FieldValues> = Pick<
  FieldProps<Values, CountingOverride>,
  'control' | 'name'
> & { defaults: TimelineDefaults };

/** Says how a contract's days are counted, and holds what its signed form changes. */
export function CountingOverrideSection<Values extends FieldValues>({
  control,
  name,
  defaults,
}: CountingOverrideSectionProps<Values>) {
  const { value, setValue } = useField<Values, CountingOverride>({ control, name });
  const [isEditing, setIsEditing] = useState(false);
  const officeText = describeOverride(defaults.officeOverride);
  const contractText = describeOverride(value);
  const baseDescription = officeText
    ? `${defaults.presetDescription} Your office: ${officeText}`
    : defaults.presetDescription;
  return (
    <Section
      title="How days are counted"
      action={{
        label: 'Change',
        accessibilityLabel: 'Change how days are counted',
        onPress: () => setIsEditing(true),
      }}
    >
      <Card>
        <Text>{baseDescription}</Text>
        {contractText ? <Text variant="bodyStrong">{`This contract: ${contractText}`}</Text> : null}
      </Card>
      {isEditing && (
        <CountingOverrideSheet
          title="What the contract says"
          baseDescription={baseDescription}
          override={value}
          onSave={setValue}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
