import { useWatch } from 'react-hook-form';

import { MoneyField, NumberField, TextField } from '@/components/form';
import { Section } from '@/components/ui';
import { formatCents } from '@/lib/money';

import { describePeriodEnd } from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { Shortcuts, StepQuestion, StepWarnings } from '../StepParts';

const SHORTCUT_MULTIPLES = [0.5, 1, 2, 3];

export function EarnestStep() {
  const { draft, form } = useWriter();
  const { control } = form;
  const hasOptionTerms = draft.terms.optionFeeCents !== null || draft.terms.optionDayCount !== null;
  return (
    <>
      <StepQuestion question="How much earnest money?" detail="It counts toward the price at closing." />
      <EarnestField />
      <NumberField
        control={control}
        name="earnestDayCount"
        label="Due within"
        unit="days after acceptance"
        maxLength={3}
        hint={describePeriodEnd(draft.earnestPeriodEnd)}
      />
      <TextField
        control={control}
        name="earnestHolder"
        label="Held by"
        placeholder="Title company or broker"
      />
      {(draft.hasOptionPeriod || hasOptionTerms) && (
        <Section title="Option period">
          <MoneyField
            control={control}
            name="optionFeeCents"
            label="Option fee"
            hint="Buys the right to terminate for any reason."
          />
          <NumberField
            control={control}
            name="optionDayCount"
            label="Option ends"
            unit="days after acceptance"
            maxLength={3}
            hint={describePeriodEnd(draft.optionPeriodEnd)}
          />
        </Section>
      )}
      <StepWarnings step="earnest" />
    </>
  );
}

function EarnestField() {
  const { draft, form } = useWriter();
  const [earnestCents, priceCents] = useWatch({
    control: form.control,
    name: ['earnestCents', 'priceCents'],
  });
  const hint =
    earnestCents && priceCents
      ? `${Number(((earnestCents / priceCents) * 100).toFixed(1))}% of ${formatCents(priceCents)}`
      : undefined;
  const usualCents = draft.suggestedEarnestCents;
  const shortcutAmounts = usualCents
    ? SHORTCUT_MULTIPLES.map((multiple) => Math.round(usualCents * multiple))
    : [];
  return (
    <>
      <MoneyField
        isLarge
        selectTextOnFocus
        control={form.control}
        name="earnestCents"
        label="Earnest money"
        placeholder="$0"
        hint={hint}
      />
      <Shortcuts
        shortcuts={shortcutAmounts.map((amountCents) => ({
          label: formatCents(amountCents),
          onPress: () => form.setValue('earnestCents', amountCents),
        }))}
      />
    </>
  );
}
