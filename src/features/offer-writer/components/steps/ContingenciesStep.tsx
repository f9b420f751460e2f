import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useWatch } from 'react-hook-form';

import type { ApplicableContingency, Contingency } from '@/api/generated/api.schemas';
import { ChoiceField, NumberField, SwitchField, TextField } from '@/components/form';
import { Card, Icon, ListGroup, type Option, Text } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { joinFacts } from '@/lib/text';

import { CONTINGENCY_KEYS, describeContingency } from '../../contingencies';
import { describePeriodEnd } from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { StepQuestion, StepWarnings, TermRow } from '../StepParts';

const KEEP_OPTION: Option<Contingency['choice']> = { value: 'included', label: 'Keep it' };
const WAIVE_OPTION: Option<Contingency['choice']> = {
  value: 'waived',
  label: 'Waive it',
  description: 'The buyer gives up this protection.',
};

export function ContingenciesStep() {
  const { draft, form } = useWriter();
  const hasHomeToSell = useWatch({ control: form.control, name: 'hasHomeToSell' });
  return (
    <>
      <StepQuestion question="What protects the buyer?" detail="Dates are as if the seller accepts today." />
      <ListGroup>
        {draft.contingencies.map((contingency) => (
          <ContingencyRow key={contingency.kind} contingency={contingency} />
        ))}
      </ListGroup>
      <StepWarnings step="contingencies" />
      <Card style={{ paddingVertical: 8 }}>
        <SwitchField control={form.control} name="hasHomeToSell" label="They must sell a home first" />
        {hasHomeToSell && (
          <TextField
            control={form.control}
            name="homeToSellAddress"
            label="Address of that home"
            autoCapitalize="words"
          />
        )}
      </Card>
    </>
  );
}

function ContingencyRow({ contingency }: { contingency: ApplicableContingency }) {
  const { control } = useWriter().form;
  const { kind, label, field, isWaivable, fixedPeriodText, periodEnd } = contingency;
  const key = CONTINGENCY_KEYS[kind];
  const isIncluded = useWatch({ control, name: `contingencies.${key}.choice` }) === 'included';
  const endText = isIncluded && periodEnd && `ends ${formatDate(periodEnd.dueOn, 'weekdayShort')}`;
  return (
    <TermRow
      title={label}
      detail={endText}
      leading={
        <Icon icon={isIncluded ? ShieldCheck : ShieldOff} color={isIncluded ? 'positive' : 'warning'} />
      }
      fieldPrefixes={[field]}
      describeTerms={(terms) => describeContingency(terms.contingencies[key], fixedPeriodText)}
    >
      <ChoiceField
        control={control}
        name={`contingencies.${key}.choice`}
        label="This contingency"
        options={isWaivable ? [KEEP_OPTION, WAIVE_OPTION] : [KEEP_OPTION]}
        hint={isWaivable ? undefined : 'This loan doesn’t allow waiving it.'}
      />
      {isIncluded && fixedPeriodText && <Text color="foregroundMuted">{fixedPeriodText}</Text>}
      {isIncluded && !fixedPeriodText && (
        <NumberField
          control={control}
          name={`contingencies.${key}.dayCount`}
          label="Ends"
          unit="days after acceptance"
          maxLength={3}
          hint={joinFacts(describePeriodEnd(periodEnd), periodEnd?.explanation)}
        />
      )}
    </TermRow>
  );
}
