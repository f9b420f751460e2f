import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError, useField } from '@/components/form';
import { ActionSheet, Checkbox, Input, ListRow } from '@/components/ui';
import { capitalize } from '@/lib/text';
import { spacing } from '@/theme';

import { type ContractValues, describeBasis, PERIOD_BASES, type PeriodBasis } from '../contractForm';

const DAY_INPUT_WIDTH = 68;
const MAX_DAY_DIGITS = 3;

interface PeriodRowProps {
  control: Control<ContractValues, unknown, FieldValues>;
  index: number;
}

/** One contract period: whether it applies, its days, and the event that they count from. */
export function PeriodRow({ control, index }: PeriodRowProps) {
  const { title, documentName, deadlineType } = useWatch({ control, name: `periods.${index}` });
  const isIncluded = useField<ContractValues, boolean>({ control, name: `periods.${index}.isIncluded` });
  const basis = useField<ContractValues, PeriodBasis>({ control, name: `periods.${index}.basis` });
  const {
    value: dayCount,
    setValue: setDayCount,
    registerInput,
    errorMessage,
  } = useField<ContractValues, number | null>({ control, name: `periods.${index}.dayCount` });
  const [isChoosingBasis, setIsChoosingBasis] = useState(false);
  const isSetByLaw = deadlineType === 'closing_disclosure';
  const isEditable = isIncluded.value && !isSetByLaw;

  function changeDays(text: string) {
    const digits = text.replace(/\D/g, '');
    setDayCount(digits === '' ? null : Number(digits));
  }

  function describePeriod(): string {
    if (!isIncluded.value) return 'Not in this contract';
    return isSetByLaw
      ? '3 business days before closing, with a loan'
      : `Days ${describeBasis(basis.value, documentName)}`;
  }

  return (
    <View>
      <ListRow
        title={title}
        titleColor={isIncluded.value ? undefined : 'foregroundMuted'}
        subtitle={describePeriod()}
        subtitleColor={isEditable ? 'accent' : undefined}
        leadingAction={
          <Checkbox label={`Include ${title}`} value={isIncluded.value} onChange={isIncluded.setValue} />
        }
        trailing={null}
        onPress={isEditable ? () => setIsChoosingBasis(true) : undefined}
        action={
          isEditable && (
            <View style={{ width: DAY_INPUT_WIDTH }}>
              <Input
                ref={registerInput}
                label={`${title} days`}
                inputMode="numeric"
                maxLength={MAX_DAY_DIGITS}
                selectTextOnFocus
                textAlign="center"
                value={String(dayCount ?? '')}
                onChangeText={changeDays}
                isInvalid={errorMessage !== undefined}
              />
            </View>
          )
        }
      />
      {isEditable && errorMessage ? (
        <View style={{ paddingBottom: spacing.md }}>
          <FieldError message={errorMessage} />
        </View>
      ) : null}
      {isChoosingBasis && (
        <ActionSheet
          title={`${title}: count the days`}
          actions={PERIOD_BASES.map((option) => ({
            label: capitalize(describeBasis(option, documentName)),
            description: option === 'after_document' ? 'Starts when you mark it as received' : undefined,
            icon: CalendarDays,
            onPress: () => basis.setValue(option),
          }))}
          onClose={() => setIsChoosingBasis(false)}
        />
      )}
    </View>
  );
}
