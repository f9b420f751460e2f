import { type ComponentType, useEffect } from 'react';

import type { FindingStep, OfferDraft } from '@/api/generated/api.schemas';
import { Button, Row, Screen } from '@/components/ui';

import type { UnsentEdits } from '../draft/unsentEdits';
import { WriterContext } from '../draft/WriterContext';
import { useDraftEditor } from '../hooks/useDraftEditor';
import { isTermPath, useFindingErrors } from '../hooks/useFindingErrors';
import { useStepNavigation } from '../hooks/useStepNavigation';
import { getInitialStep, STEP_TITLES, type StepName } from '../steps';
import { Review } from './review/Review';
import { BuyersStep } from './steps/BuyersStep';
import { ContingenciesStep } from './steps/ContingenciesStep';
import { DatesStep } from './steps/DatesStep';
import { DocumentsStep } from './steps/DocumentsStep';
import { EarnestStep } from './steps/EarnestStep';
import { FinancingStep } from './steps/FinancingStep';
import { PriceStep } from './steps/PriceStep';
import { PropertyStep } from './steps/PropertyStep';
import { SaveErrorBanner, WriterHeader } from './WriterHeader';

const STEP_COMPONENTS: Record<FindingStep, ComponentType> = {
  property: PropertyStep,
  buyers: BuyersStep,
  price: PriceStep,
  earnest: EarnestStep,
  financing: FinancingStep,
  contingencies: ContingenciesStep,
  dates: DatesStep,
  documents: DocumentsStep,
};

interface OfferWriterProps {
  draft: OfferDraft;
  unsentEdits: UnsentEdits | null;
  isNew: boolean;
}

export function OfferWriter({ draft, unsentEdits, isNew }: OfferWriterProps) {
  const { editor, form } = useDraftEditor(draft, unsentEdits);
  const navigation = useStepNavigation(() => getInitialStep(draft, isNew));
  const { stepName, isEditing, targetField, previousStepName, nextStepName, openStep, editStep } = navigation;
  useFindingErrors(form, editor, draft.findings, isEditing);

  useEffect(() => {
    if (targetField && isTermPath(form, targetField)) form.setFocus(targetField);
  }, [form, targetField]);

  const header = <WriterHeader stepName={stepName} />;
  const backButton = previousStepName && !isEditing && (
    <Button variant="secondary" label="Back" onPress={() => openStep(previousStepName)} />
  );

  function renderStep(name: FindingStep, next: StepName) {
    const Step = STEP_COMPONENTS[name];
    const nextLabel = next === 'review' ? 'Review offer' : `Next: ${STEP_TITLES[next].toLowerCase()}`;
    return (
      <Screen
        key={name}
        header={header}
        offlineMessage="Keep going. Your changes are saved on this phone; figures update when you reconnect."
        footer={
          <Row gap="md">
            {backButton}
            <Button fill label={nextLabel} onPress={() => openStep(next)} />
          </Row>
        }
      >
        <Step />
        <SaveErrorBanner />
      </Screen>
    );
  }

  return (
    <WriterContext value={{ draft, form, editor, targetField, editStep }}>
      {stepName === 'review' ? (
        <Review header={header} backButton={backButton} />
      ) : (
        renderStep(stepName, nextStepName ?? 'review')
      )}
    </WriterContext>
  );
}
