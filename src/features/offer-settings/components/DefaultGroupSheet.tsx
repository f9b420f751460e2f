import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';

import type { OfferDefaults } from '@/api/generated/api.schemas';
import { FormSheet, MoneyField, NumberField, StepperField, TextField, useZodForm } from '@/components/form';
import { showSuccess, Text } from '@/components/ui';
import { requireText, requireValue } from '@/lib/validation';

import { type DefaultGroup, type DefaultSetting, formatHour } from '../defaultsDisplay';
import { useSaveOfferDefaultsMutation } from '../hooks/useOfferSettings';

const dayCountSchema = requireValue(z.number(), 'Enter a number of days.');
const percentSchema = requireValue(z.number(), 'Enter a percentage.');

const defaultsSchema = z.object({
  earnestBasisPoints: percentSchema,
  earnestDayCount: dayCountSchema,
  earnestHolder: requireText('Enter who holds the earnest money.'),
  optionFeeCents: requireValue(z.number(), 'Enter an amount.'),
  optionDayCount: dayCountSchema,
  downPaymentBasisPoints: percentSchema,
  compensationBasisPoints: z.number().nullable(),
  inspectionDayCount: dayCountSchema,
  leadPaintDayCount: dayCountSchema,
  appraisalDayCount: dayCountSchema,
  financingDayCount: dayCountSchema,
  titleDayCount: dayCountSchema,
  hoaReviewDayCount: dayCountSchema,
  insuranceDayCount: dayCountSchema,
  saleOfHomeDayCount: dayCountSchema,
  closingDayCount: dayCountSchema,
  expiryDayCount: dayCountSchema,
  expiryHour: z.number(),
});

interface DefaultGroupSheetProps {
  officeId: string;
  group: DefaultGroup;
  defaults: OfferDefaults;
  onClose: () => void;
}

/** Edits one group of settings, and saves them with the others unchanged. */
export function DefaultGroupSheet({ officeId, group, defaults, onClose }: DefaultGroupSheetProps) {
  const saveMutation = useSaveOfferDefaultsMutation(officeId);
  const form = useZodForm({
    schema: defaultsSchema,
    defaultValues: defaults,
    async onSubmit(values) {
      await saveMutation.mutateAsync(values);
      showSuccess('Defaults saved');
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={group.title} onClose={onClose}>
      {group.description ? <Text color="foregroundMuted">{group.description}</Text> : null}
      {group.settings.map((setting) => (
        <SettingField key={setting.name} control={form.control} setting={setting} />
      ))}
    </FormSheet>
  );
}

interface SettingFieldProps {
  control: Control<z.input<typeof defaultsSchema>, unknown, FieldValues>;
  setting: DefaultSetting;
}

function SettingField({ control, setting }: SettingFieldProps) {
  const fieldProps = { control, label: setting.label, hint: setting.hint };
  switch (setting.unit) {
    case 'text':
      return <TextField {...fieldProps} name={setting.name} autoCapitalize="none" />;
    case 'days':
      return <NumberField {...fieldProps} name={setting.name} unit="days" />;
    case 'percent':
      return <NumberField {...fieldProps} name={setting.name} unit="%" scale={100} decimalPlaces={2} />;
    case 'money':
      return <MoneyField {...fieldProps} name={setting.name} />;
    case 'hour':
      return <StepperField {...fieldProps} name={setting.name} min={0} max={23} formatValue={formatHour} />;
  }
}
