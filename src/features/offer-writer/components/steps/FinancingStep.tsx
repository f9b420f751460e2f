import { useWatch } from 'react-hook-form';

import type { FinancingOption, OfferAmounts, OfferTerms } from '@/api/generated/api.schemas';
import { ChoiceField, Field, NumberField } from '@/components/form';
import { Chip, FigureTiles, ListGroup, type Option, Row, SummaryCard } from '@/components/ui';
import { formatCents } from '@/lib/money';
import { formatBasisPoints } from '@/lib/percent';
import { joinFacts } from '@/lib/text';
import { spacing } from '@/theme';

import { useWriter } from '../../draft/WriterContext';
import { RateOrAmountField } from '../RateOrAmountField';
import { StepQuestion, StepWarnings, TermRow } from '../StepParts';

const OTHER_FINANCING_OPTIONS: Option<OfferTerms['otherFinancing']>[] = [
  { value: 'usda', label: 'USDA' },
  { value: 'seller_financing', label: 'Seller financing' },
  { value: 'assumption', label: 'Loan assumption' },
];

function describeLoan({ loanTermYears, rateCapBasisPoints }: OfferTerms): string {
  return joinFacts(
    loanTermYears !== null && `${loanTermYears} years`,
    rateCapBasisPoints ? `at most ${formatBasisPoints(rateCapBasisPoints)} interest` : 'market rate',
  );
}

function describeCashNeeded({ cashAtClosingCents, earnestCents }: OfferAmounts): string {
  return cashAtClosingCents < 0
    ? `After ${formatCents(earnestCents)} earnest money, they get ${formatCents(-cashAtClosingCents)} back toward closing costs.`
    : `After ${formatCents(earnestCents)} earnest money, they bring ${formatCents(cashAtClosingCents)} to closing, plus closing costs.`;
}

export function FinancingStep() {
  const { draft, form } = useWriter();
  const { control, setValue } = form;
  const financing = useWatch({ control, name: 'financing' });
  const isFinanced = financing !== null && financing !== 'cash';
  const { amounts } = draft;

  function selectFinancing(option: FinancingOption) {
    if (option.financing === financing) return;
    setValue('financing', option.financing);
    setValue('downPaymentCents', null);
    setValue('downPaymentBasisPoints', option.downPaymentBasisPoints);
  }

  return (
    <>
      <StepQuestion question="How will they pay?" />
      <Field label="Financing">
        <Row wrap gap="none" role="radiogroup" aria-label="Financing" style={{ columnGap: spacing.sm }}>
          {draft.financingOptions.map((option) => (
            <Chip
              key={option.financing}
              label={option.label}
              isSelected={option.financing === financing}
              onPress={() => selectFinancing(option)}
            />
          ))}
        </Row>
      </Field>
      {financing === 'other' && (
        <ChoiceField
          control={control}
          name="otherFinancing"
          label="Kind of financing"
          options={OTHER_FINANCING_OPTIONS}
        />
      )}
      {isFinanced && <RateOrAmountField label="Down payment" term="downPayment" />}
      <StepWarnings step="financing" />
      {amounts.priceCents > 0 && (
        <SummaryCard label="The money" sentence={describeCashNeeded(amounts)}>
          {isFinanced && (
            <FigureTiles
              figures={[
                { label: 'Down payment', value: formatCents(amounts.downPaymentCents) },
                { label: 'Loan', value: formatCents(amounts.loanCents) },
              ]}
            />
          )}
        </SummaryCard>
      )}
      {isFinanced && (
        <ListGroup>
          <TermRow
            title="Loan terms"
            fieldPrefixes={['loanTermYears', 'rateCap']}
            describeTerms={describeLoan}
          >
            <NumberField control={control} name="loanTermYears" label="Term" unit="years" maxLength={2} />
            <NumberField
              control={control}
              name="rateCapBasisPoints"
              label="Highest interest rate"
              unit="%"
              decimalPlaces={2}
              scale={100}
              hint="Leave it empty for the market rate."
            />
          </TermRow>
        </ListGroup>
      )}
    </>
  );
}
