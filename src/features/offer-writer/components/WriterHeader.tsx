import { useStore } from 'zustand';

import { getErrorMessage, isTransientError } from '@/api/errors';
import { Banner, ProgressSegments, StackHeader } from '@/components/ui';
import { joinFacts } from '@/lib/text';

import type { SaveState } from '../draft/DraftEditor';
import { useWriter } from '../draft/WriterContext';
import { WRITER_ERROR_MESSAGES } from '../errorMessages';
import { NUMBERED_STEPS, STEP_TITLES, type StepName } from '../steps';

function describeSaveState({ hasUnsentEdits, error }: SaveState): string {
  if (!hasUnsentEdits) return 'Draft saved';
  return error ? 'Saved on this phone' : 'Saving…';
}

export function WriterHeader({ stepName }: { stepName: StepName }) {
  const { draft, editor } = useWriter();
  const saveText = useStore(editor.saveStore, describeSaveState);
  const stepNumber = NUMBERED_STEPS.indexOf(stepName) + 1;
  const stepText = stepNumber > 0 && `Step ${stepNumber} of ${NUMBERED_STEPS.length}`;
  return (
    <>
      <StackHeader
        backStyle="close"
        title={STEP_TITLES[stepName]}
        subtitle={
          stepName === 'review' ? joinFacts(draft.terms.property.address) : joinFacts(stepText, saveText)
        }
      />
      {stepText && (
        <ProgressSegments label={stepText} completedCount={stepNumber} totalCount={NUMBERED_STEPS.length} />
      )}
    </>
  );
}

/** A refusal by the server. A lost connection is retried and needs no action. */
export function SaveErrorBanner() {
  const { editor } = useWriter();
  const error = useStore(editor.saveStore, (state) => state.error);
  if (!error || isTransientError(error)) return null;
  return (
    <Banner
      tone="negative"
      title="Your last change wasn’t accepted"
      message={getErrorMessage(error, WRITER_ERROR_MESSAGES)}
    />
  );
}
