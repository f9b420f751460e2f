import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { createTimeOfSaleRule, deleteTimeOfSaleRule, updateTimeOfSaleRule } from '@/api/generated/api';
import {
  type TimeOfSaleRule,
  TimeOfSaleRuleCondition,
  TimeOfSaleRuleMilestone,
  TimeOfSaleRuleResponsibleParty,
} from '@/api/generated/api.schemas';
import {
  ChoiceField,
  FormSheet,
  NumberField,
  RemoveButton,
  SwitchField,
  TextField,
  useZodForm,
} from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';
import { StateField } from '@/features/addresses';
import { optionalTextSchema, requireText } from '@/lib/validation';

import { CONDITION_OPTIONS, MILESTONE_OPTIONS, RESPONSIBLE_PARTY_OPTIONS } from '../labels';

const ruleSchema = z.object({
  label: requireText('Say what’s needed.'),
  stateCode: requireText('Enter a two-letter state, like MN.'),
  city: optionalTextSchema,
  county: optionalTextSchema,
  condition: z.enum(TimeOfSaleRuleCondition),
  minAgeYears: z.number().nullable(),
  milestone: z.enum(TimeOfSaleRuleMilestone),
  responsibleParty: z.enum(TimeOfSaleRuleResponsibleParty),
  validDayCount: z.number().nullable(),
  required: z.boolean(),
});

interface RuleSheetProps {
  /** Leave it out to add a rule. */
  rule?: TimeOfSaleRule;
  onClose: () => void;
}

export function RuleSheet({ rule, onClose }: RuleSheetProps) {
  const { office } = useCurrentUser();
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema: ruleSchema,
    defaultValues: {
      label: rule?.label ?? '',
      stateCode: rule?.stateCode ?? office.stateCode,
      city: rule?.city ?? '',
      county: rule?.county ?? '',
      condition: rule?.condition ?? 'always',
      minAgeYears: rule?.minAgeYears ?? null,
      milestone: rule?.milestone ?? 'before_closing',
      responsibleParty: rule?.responsibleParty ?? 'seller',
      validDayCount: rule?.validDayCount ?? null,
      required: rule?.required ?? true,
    },
    onSubmit: (input) =>
      rule
        ? saveChange(updateTimeOfSaleRule(rule.id, input), 'Rule saved')
        : saveChange(createTimeOfSaleRule(input), 'Rule added'),
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={rule ? 'Edit rule' : 'Add rule'} onClose={onClose}>
      <TextField control={control} name="label" label="What’s needed" placeholder="Well water test" />
      <StateField control={control} name="stateCode" label="State" />
      <TextField control={control} name="city" label="City" placeholder="Any city" autoCapitalize="words" />
      <TextField
        control={control}
        name="county"
        label="County"
        placeholder="Any county"
        autoCapitalize="words"
      />
      <ChoiceField control={control} name="condition" label="Applies to" options={CONDITION_OPTIONS} />
      <NumberField
        control={control}
        name="minAgeYears"
        label="Minimum age of the home"
        placeholder="Any age"
        unit="years"
      />
      <ChoiceField control={control} name="milestone" label="Due" options={MILESTONE_OPTIONS} />
      <ChoiceField
        control={control}
        name="responsibleParty"
        label="Who provides it"
        options={RESPONSIBLE_PARTY_OPTIONS}
      />
      <NumberField
        control={control}
        name="validDayCount"
        label="Valid for"
        placeholder="No expiry"
        unit="days"
      />
      <SwitchField
        control={control}
        name="required"
        label="Required"
        hint="Closing asks first while it’s open."
      />
      {rule && (
        <RemoveButton
          label="Remove rule"
          question={`Remove “${rule.label}”?`}
          consequence="New transactions won’t get this item."
          onRemove={() => saveChange(deleteTimeOfSaleRule(rule.id), 'Rule removed')}
        />
      )}
    </FormSheet>
  );
}
