import { z } from 'zod';

import { type DocumentRule, DocumentRuleKind } from '@/api/generated/api.schemas';
import { ChoiceField, FormSheet, TextField, useZodForm } from '@/components/form';
import { Button, type Option } from '@/components/ui';
import { requireText } from '@/lib/validation';

const KIND_OPTIONS: Option<DocumentRuleKind>[] = [
  { value: 'seller_disclosure', label: 'Seller’s disclosure' },
  { value: 'lead_disclosure', label: 'Lead disclosure' },
  { value: 'hoa', label: 'HOA documents' },
  { value: 'other', label: 'Something else' },
];

const ruleSchema = z.object({
  title: requireText('Enter the document’s name.'),
  kind: z.enum(DocumentRuleKind),
  keywords: z
    .string()
    .transform((text) =>
      text
        .split(/[,\n]/)
        .map((phrase) => phrase.trim())
        .filter(Boolean),
    )
    .refine((phrases) => phrases.length > 0, 'Enter at least one phrase.'),
});

interface DocumentRuleSheetProps {
  /** Undefined adds a rule. */
  rule: DocumentRule | undefined;
  onSave: (rule: DocumentRule) => Promise<void>;
  onRemove: () => void;
  onClose: () => void;
}

export function DocumentRuleSheet({ rule, onSave, onRemove, onClose }: DocumentRuleSheetProps) {
  const form = useZodForm({
    schema: ruleSchema,
    defaultValues: {
      title: rule?.title ?? '',
      kind: rule?.kind ?? 'other',
      keywords: rule?.keywords.join(', ') ?? '',
    },
    onSubmit: (values) => onSave({ ...values, isEnabled: rule?.isEnabled ?? true }),
  });
  return (
    <FormSheet form={form} title={rule ? 'Edit rule' : 'New rule'} onClose={onClose}>
      <TextField control={form.control} name="title" label="Document" maxLength={200} />
      <TextField
        control={form.control}
        name="keywords"
        label="Phrases to look for"
        hint="Separate them with commas. “Lead paint” also finds “Lead-Based Paint Addendum”."
        autoCapitalize="none"
        multiline
      />
      <ChoiceField control={form.control} name="kind" label="Counts as" options={KIND_OPTIONS} />
      {rule && <Button variant="destructive" label="Remove rule" compact onPress={onRemove} />}
    </FormSheet>
  );
}
