import type { FormDetail, FormField, FormQuestion, LibraryForm } from '@/api/generated/api.schemas';

export function buildQuestion(values: Partial<FormQuestion> = {}): FormQuestion {
  return {
    key: 'closing_location',
    formTitle: 'Offer to Purchase',
    label: 'Where is the closing?',
    section: null,
    hint: null,
    answerType: 'text',
    options: [],
    isRequired: true,
    defaultAnswer: '',
    answer: '',
    error: null,
    ...values,
  };
}

function buildField(type: FormField['type'], top: number): FormField {
  return { id: `1:72,${top}`, type, pageNumber: 1, left: 72, top, width: 120, height: 14 };
}

export function buildFormDetail(
  values: Partial<FormDetail> = {},
  formValues: Partial<LibraryForm> = {},
): FormDetail {
  return {
    form: {
      id: 'form-1',
      title: 'Well addendum',
      purpose: 'addendum',
      applicability: {
        stateCodes: ['MN'],
        propertyTypes: [],
        financingTypes: [],
        hasHoa: null,
        builtBeforeYear: null,
      },
      isEnabled: false,
      hasReadyMap: false,
      file: { id: 'file-1', mimeType: 'application/pdf', sizeBytes: 2000, pageCount: 1 },
      previewFile: null,
      ...formValues,
    },
    layout: {
      pageSizes: [{ width: 612, height: 792 }],
      formFields: [buildField('text', 100), buildField('checkbox', 130)],
    },
    assignments: [],
    values: [
      { name: 'price', groupLabel: 'Price', label: 'Price', sample: '492,500.00', options: [] },
      {
        name: 'has_well',
        groupLabel: 'Property',
        label: 'Has a well',
        sample: 'yes',
        options: [{ value: 'yes', label: 'Yes' }],
      },
    ],
    terms: [],
    questionCount: 0,
    enablingObstacles: [],
    ...values,
  };
}
