import type { FindingStep, OfferDraft } from '@/api/generated/api.schemas';
import { ListGroup, ListRow, Text } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { formatCount, joinFacts } from '@/lib/text';

import { CONTINGENCY_KEYS, describeContingency } from '../../contingencies';
import {
  describeDocuments,
  describeNames,
  describePossession,
  describeRateOrAmount,
} from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { STEP_TITLES } from '../../steps';

function summarizeSteps(draft: OfferDraft): [FindingStep, string][] {
  const { terms, amounts, buyerAgreement } = draft;
  const downPayment = describeRateOrAmount(terms.downPaymentBasisPoints, terms.downPaymentCents);
  const contingencyTexts = draft.contingencies.map(
    ({ kind, label, fixedPeriodText }) =>
      `${label} ${describeContingency(terms.contingencies[CONTINGENCY_KEYS[kind]], fixedPeriodText).toLowerCase()}`,
  );
  return [
    ['buyers', joinFacts(describeNames(terms.buyers), buyerAgreement?.isSigned && 'agreement signed')],
    [
      'price',
      joinFacts(
        formatCents(amounts.priceCents),
        !!terms.escalationCapCents && `escalates to ${formatCents(terms.escalationCapCents)}`,
        !!terms.sellerConcessionCents && `seller pays ${formatCents(terms.sellerConcessionCents)} of costs`,
        amounts.sellerPaidCompensationCents > 0 &&
          `${formatCents(amounts.sellerPaidCompensationCents)} to buyer’s broker`,
      ),
    ],
    [
      'earnest',
      joinFacts(
        formatCents(amounts.earnestCents),
        !!terms.earnestDayCount && `due in ${formatCount(terms.earnestDayCount, 'day')}`,
        !!terms.optionFeeCents && `${formatCents(terms.optionFeeCents)} option fee`,
      ),
    ],
    ['financing', joinFacts(draft.financingLabel, amounts.loanCents > 0 && `${downPayment} down`)],
    ['contingencies', joinFacts(...contingencyTexts)],
    [
      'dates',
      joinFacts(
        terms.closeDate && `Close ${formatDate(terms.closeDate, 'weekdayShort')}`,
        `possession ${describePossession(terms)}`,
        terms.additionalTerms && 'additional terms',
      ),
    ],
    ['documents', describeDocuments(draft)],
    [
      'property',
      joinFacts(
        terms.property.address,
        terms.sellers.length > 0 && `sold by ${describeNames(terms.sellers)}`,
      ),
    ],
  ];
}

export function TermsOverview() {
  const { draft, editStep } = useWriter();
  return (
    <ListGroup>
      {summarizeSteps(draft).map(([step, summary]) => (
        <ListRow
          key={step}
          title={STEP_TITLES[step]}
          subtitle={summary || 'Not entered'}
          trailing={
            <Text variant="bodyMedium" color="accent">
              Edit
            </Text>
          }
          onPress={() => editStep(step)}
        />
      ))}
    </ListGroup>
  );
}
