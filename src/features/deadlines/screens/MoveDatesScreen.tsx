import { useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ApiError } from '@/api/errors';
import { moveContractDates } from '@/api/generated/api';
import type { TimelinePreview } from '@/api/generated/api.schemas';
import { DateField, FormError, SubmitButton, useDiscardGuard, useZodForm } from '@/components/form';
import {
  Banner,
  Column,
  navigateBack,
  QueryBoundary,
  Screen,
  showSuccess,
  StackHeader,
  SummaryCard,
} from '@/components/ui';
import { formatCount } from '@/lib/text';
import { requireValue } from '@/lib/validation';

import { ContractScreenFrame, type ContractSetup } from '../components/ContractScreenFrame';
import { TimelinePreviewList } from '../components/TimelinePreviewList';
import { STATUS_ERROR_MESSAGES } from '../errorMessages';
import { useMovePreviewQuery } from '../hooks/timelineQueries';

const TITLE = 'Move dates';

const datesSchema = z.object({
  acceptedOn: requireValue(z.string(), 'Choose the day of acceptance.'),
  closeDate: requireValue(z.string(), 'Choose the closing date.'),
});

function describeMove({ entries }: TimelinePreview): string {
  const movedCount = entries.filter(({ change }) => change === 'moved').length;
  const movedText =
    movedCount === 0
      ? 'No deadline moves.'
      : `${formatCount(movedCount, 'deadline moves', 'deadlines move')}.`;
  const hasSkipped = entries.some(({ change }) => change.startsWith('skipped'));
  return hasSkipped ? `${movedText} Those that are done or set by hand stay.` : movedText;
}

function sortMovedFirst(preview: TimelinePreview): TimelinePreview {
  const movedEntries = preview.entries.filter(({ change }) => change === 'moved');
  const otherEntries = preview.entries.filter(({ change }) => change !== 'moved');
  return { ...preview, entries: [...movedEntries, ...otherEntries] };
}

export function MoveDatesScreen() {
  return <ContractScreenFrame title={TITLE}>{(setup) => <DatesForm {...setup} />}</ContractScreenFrame>;
}

function DatesForm({ transaction }: ContractSetup) {
  const { id, address, timezone } = transaction;
  const queryClient = useQueryClient();
  const form = useZodForm({
    schema: datesSchema,
    defaultValues: { acceptedOn: transaction.acceptedOn, closeDate: transaction.closeDate },
    errorMessages: STATUS_ERROR_MESSAGES,
    async onSubmit(dates) {
      await moveContractDates(id, dates);
      void queryClient.invalidateQueries();
      showSuccess('Dates moved');
      navigateBack();
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const dates = datesSchema.safeParse(useWatch({ control })).data ?? null;
  const previewQuery = useMovePreviewQuery(id, dates);
  const isChanged = dates?.acceptedOn !== transaction.acceptedOn || dates.closeDate !== transaction.closeDate;
  const dateError = previewQuery.error instanceof ApiError ? previewQuery.error.fields.closeDate : undefined;

  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={address} />}
      offlineMessage="Reconnect to preview and move the dates."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Move dates" disabled={!isChanged || !previewQuery.data} />
        </>
      }
    >
      <Column gap="lg">
        <DateField control={control} name="acceptedOn" label="Accepted on" timezone={timezone} />
        <DateField control={control} name="closeDate" label="Closing" timezone={timezone} />
        {dateError ? <Banner tone="negative" title={dateError} /> : null}
        {dates && !dateError && (
          <QueryBoundary query={previewQuery}>
            {(preview) => (
              <Column>
                <SummaryCard
                  label="Preview"
                  sentence={
                    isChanged ? describeMove(preview) : 'Choose a new date to see what moves with it.'
                  }
                />
                <TimelinePreviewList preview={sortMovedFirst(preview)} />
              </Column>
            )}
          </QueryBoundary>
        )}
      </Column>
    </Screen>
  );
}
