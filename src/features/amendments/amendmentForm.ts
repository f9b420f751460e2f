/** The amendment form's values. Only the terms under a chosen topic are sent. */
import { z } from 'zod';

import type { AmendmentDetail, AmendmentInput, CurrentContract } from '@/api/generated/api.schemas';
import type { Option } from '@/components/ui';

export const TOPIC_OPTIONS = [
  { value: 'price', label: 'Price' },
  { value: 'credit', label: 'Seller credit' },
  { value: 'repairs', label: 'Repairs' },
  { value: 'closing', label: 'Closing date' },
  { value: 'deadlines', label: 'Deadlines' },
  { value: 'other', label: 'Something else' },
] as const satisfies Option<string>[];

type Topic = (typeof TOPIC_OPTIONS)[number]['value'];

const valuesSchema = z.object({
  topics: z.array(z.string()).min(1, 'Choose what changes.'),
  priceCents: z.number().nullable(),
  sellerConcessionCents: z.number().nullable(),
  repairs: z.string().trim(),
  closeDate: z.string().nullable(),
  possessionOn: z.string().nullable(),
  /** Due dates by deadline ID. */
  deadlines: z.record(z.string(), z.string().nullable()),
  otherTerms: z.string().trim(),
  documentId: z.string().nullable(),
});

export type AmendmentValues = z.input<typeof valuesSchema>;

const REQUIRED_FIELDS: [Topic, keyof AmendmentValues, string][] = [
  ['price', 'priceCents', 'Enter the new price.'],
  ['credit', 'sellerConcessionCents', 'Enter the total credit, or $0.'],
  ['repairs', 'repairs', 'Describe the repairs.'],
  ['other', 'otherTerms', 'Describe the change.'],
];

export const amendmentSchema = valuesSchema.superRefine((values, context) => {
  for (const [topic, name, message] of REQUIRED_FIELDS) {
    if (values.topics.includes(topic) && (values[name] === null || values[name] === '')) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }
});

export function buildAmendmentInput(values: AmendmentValues, replacesAmendmentId?: string): AmendmentInput {
  const selectIf = <Value>(topic: Topic, value: Value) => (values.topics.includes(topic) ? value : null);
  const deadlines = Object.entries(values.deadlines).flatMap(([deadlineId, dueOn]) =>
    dueOn ? [{ deadlineId, dueOn }] : [],
  );
  return {
    priceCents: selectIf('price', values.priceCents),
    sellerConcessionCents: selectIf('credit', values.sellerConcessionCents),
    repairs: selectIf('repairs', values.repairs),
    closeDate: selectIf('closing', values.closeDate),
    possessionOn: selectIf('closing', values.possessionOn),
    deadlines: selectIf('deadlines', deadlines) ?? [],
    otherTerms: selectIf('other', values.otherTerms),
    documentId: values.documentId,
    replacesAmendmentId,
  };
}

/** A deadline starts empty unless `revised` moves it, so that an untouched one is never sent as a change. */
export function buildDefaultValues(contract: CurrentContract, revised?: AmendmentDetail): AmendmentValues {
  const terms = revised?.terms;
  const values = {
    priceCents: terms?.priceCents ?? null,
    sellerConcessionCents: terms?.sellerConcessionCents ?? null,
    repairs: terms?.repairs ?? '',
    closeDate: terms?.closeDate ?? contract.closeDate,
    possessionOn: terms?.possessionOn ?? null,
    deadlines: Object.fromEntries(
      contract.amendableDeadlines.map(({ id }) => [
        id,
        terms?.deadlines.find(({ deadlineId }) => deadlineId === id)?.dueOn ?? null,
      ]),
    ),
    otherTerms: terms?.otherTerms ?? '',
    documentId: null,
  };
  const isTopicUsed: Record<Topic, boolean> = {
    price: values.priceCents !== null,
    credit: values.sellerConcessionCents !== null,
    repairs: values.repairs !== '',
    closing: Boolean(terms?.closeDate ?? terms?.possessionOn),
    deadlines: Boolean(terms?.deadlines.length),
    other: values.otherTerms !== '',
  };
  return { ...values, topics: TOPIC_OPTIONS.map(({ value }) => value).filter((topic) => isTopicUsed[topic]) };
}
