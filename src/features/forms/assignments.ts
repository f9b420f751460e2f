import type {
  AssignedSigner,
  FieldAssignment,
  FieldAssignmentInput,
  FormDetail,
  FormField,
} from '@/api/generated/api.schemas';

/** What goes in a field. An empty object leaves it blank. */
export type FieldSource = Omit<FieldAssignmentInput, 'fieldId'>;

export interface SourceChoice {
  title: string;
  subtitle?: string;
  source: FieldSource;
}

const SIGNER_KIND_LABELS = { signature: 'signature', initials: 'initials', date: 'date signed' } as const;
const BUYER_ORDINALS = ['First', 'Second', 'Third', 'Fourth'];
const MAX_CONTINUATION_CHOICE_COUNT = 5;

export function findAssignment({ assignments }: FormDetail, fieldId: string): FieldAssignment | undefined {
  return assignments.find((assignment) => assignment.fieldId === fieldId);
}

/** Returns the first unassigned field after `fieldId` in reading order, or from the start without it. */
export function findNextUnassignedField(detail: FormDetail, fieldId?: string): FormField | undefined {
  const { formFields } = detail.layout;
  const startIndex = formFields.findIndex(({ id }) => id === fieldId) + 1;
  return formFields.slice(startIndex).find(({ id }) => !findAssignment(detail, id));
}

export function describeField(detail: FormDetail, field: FormField): string {
  const number = detail.layout.formFields.indexOf(field) + 1;
  return `${field.type === 'checkbox' ? 'Checkbox' : 'Blank'} ${number}`;
}

function describeSigner({ role, index, kind }: AssignedSigner): string {
  const signer = role === 'buyer' ? `${BUYER_ORDINALS[index]} buyer` : 'Agent';
  return `${signer}’s ${SIGNER_KIND_LABELS[kind]}`;
}

export function describeAssignment(detail: FormDetail, assignment: FieldAssignment): string {
  const { value, question, signer } = assignment;
  if (signer) return describeSigner(signer);
  if (question) return [question.label, question.optionLabel].filter(Boolean).join(' ');
  if (!value) return 'Continued text';
  const definition = detail.values.find(({ name }) => name === value.name);
  const option = definition?.options.find((candidate) => candidate.value === value.option);
  return [definition?.label, option?.label].filter(Boolean).join(': ');
}

/** A checkbox shows one option of a value, and any other field prints the value. */
export function listValueChoices({ values }: FormDetail, field: FormField): SourceChoice[] {
  return values.flatMap(({ name, label, groupLabel, sample, options }) => {
    if (field.type === 'checkbox') {
      return options.map((option) => ({
        title: `${label}: ${option.label}`,
        subtitle: groupLabel,
        source: { value: { name, option: option.value } },
      }));
    }
    const sampleText = options.find((option) => option.value === sample)?.label ?? sample;
    return { title: label, subtitle: sampleText || groupLabel, source: { value: { name } } };
  });
}

export function listSignerChoices(): SourceChoice[] {
  const signers = [
    { role: 'buyer', index: 0 },
    { role: 'buyer', index: 1 },
    { role: 'agent', index: 0 },
    { role: 'buyer', index: 2 },
    { role: 'buyer', index: 3 },
  ] as const;
  return signers.flatMap((party) =>
    (['signature', 'initials', 'date'] as const).map((kind) => ({
      title: describeSigner({ ...party, kind }),
      source: { signer: { ...party, kind } },
    })),
  );
}

/** The nearest earlier fields whose text can flow on into `field`. */
export function listContinuationChoices(detail: FormDetail, field: FormField): SourceChoice[] {
  const { formFields } = detail.layout;
  return formFields
    .slice(0, formFields.indexOf(field))
    .reverse()
    .flatMap((earlierField) => {
      const assignment = findAssignment(detail, earlierField.id);
      if (earlierField.type === 'checkbox' || !assignment || !(assignment.value ?? assignment.question))
        return [];
      return {
        title: describeAssignment(detail, assignment),
        subtitle: describeField(detail, earlierField),
        source: { continuedFieldId: earlierField.id },
      };
    })
    .slice(0, MAX_CONTINUATION_CHOICE_COUNT);
}
