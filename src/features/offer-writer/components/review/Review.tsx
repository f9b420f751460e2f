import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { generateOffer } from '@/api/generated/api';
import {
  Banner,
  Button,
  FigureTiles,
  Row,
  Screen,
  showError,
  showFailure,
  SummaryCard,
  Text,
} from '@/components/ui';
import { formatCents } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { useIsOnline } from '@/offline/useIsOnline';

import { describeOffer } from '../../descriptions';
import { useWriter } from '../../draft/WriterContext';
import { WRITER_ERROR_MESSAGES } from '../../errorMessages';
import { SaveErrorBanner } from '../WriterHeader';
import { Findings } from './Findings';
import { TermsOverview } from './TermsOverview';

export function Review({ header, backButton }: { header: ReactNode; backButton: ReactNode }) {
  const { draft, editor } = useWriter();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasUnsentEdits = useStore(editor.saveStore, (state) => state.hasUnsentEdits);
  // By message, so that a warning whose figures change has to be read again.
  const [acknowledgedMessages, setAcknowledgedMessages] = useState<string[]>([]);
  const errors = draft.findings.filter(({ severity }) => severity === 'error');
  const warnings = draft.findings.filter(({ severity }) => severity === 'warning');
  const unacknowledgedCount = warnings.filter(
    ({ message }) => !acknowledgedMessages.includes(message),
  ).length;

  // Findings also depend on the clock, and on buyer agreements written from here.
  useFocusEffect(useCallback(() => void editor.refresh(), [editor]));

  const generation = useMutation({
    async mutationFn() {
      let isGenerated = false;
      await editor.applyChange(async () => {
        const result = await generateOffer(draft.id, {
          acknowledgedWarningCodes: warnings.map(({ code }) => code),
        });
        isGenerated = result.version !== null;
        return result.draft;
      });
      return isGenerated;
    },
    onSuccess(isGenerated) {
      if (!isGenerated) return showFailure('The listing just changed. Read what’s new, then generate again.');
      void queryClient.invalidateQueries();
      router.dismissTo(`/offers/${draft.id}`);
    },
    onError(error) {
      showError(error, WRITER_ERROR_MESSAGES);
      void editor.refresh();
    },
  });

  function describeBlocker(): string | null {
    if (!isOnline) return 'Generating the PDF needs a connection.';
    if (errors.length > 0) return `Fix ${formatCount(errors.length, 'problem')} first.`;
    if (unacknowledgedCount > 0) return `Tick ${formatCount(unacknowledgedCount, 'warning')} to continue.`;
    return null;
  }
  const blocker = describeBlocker();
  const { amounts } = draft;

  return (
    <Screen
      header={header}
      offlineMessage="This review leaves out changes made since you went offline."
      footer={
        <>
          {blocker && (
            <Text variant="caption" align="center">
              {blocker}
            </Text>
          )}
          <Row gap="md">
            {backButton}
            <Button
              fill
              label="Generate PDF"
              disabled={blocker !== null || hasUnsentEdits}
              isLoading={generation.isPending}
              onPress={() => generation.mutate()}
            />
          </Row>
        </>
      }
    >
      <SaveErrorBanner />
      <SummaryCard label="The offer" sentence={describeOffer(draft)}>
        <FigureTiles
          figures={[
            { label: 'Earnest money', value: formatCents(amounts.earnestCents) },
            amounts.loanCents > 0
              ? { label: 'Down payment', value: formatCents(amounts.downPaymentCents) }
              : { label: 'Cash at closing', value: formatCents(amounts.cashAtClosingCents) },
          ]}
        />
      </SummaryCard>
      <Findings
        errors={errors}
        warnings={warnings}
        acknowledgedMessages={acknowledgedMessages}
        onAcknowledge={setAcknowledgedMessages}
      />
      {draft.summaryReason && (
        <Banner title="This will be a summary of terms, not a contract" message={draft.summaryReason} />
      )}
      <TermsOverview />
    </Screen>
  );
}
