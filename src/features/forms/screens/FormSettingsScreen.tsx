import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { updateFormSettings } from '@/api/generated/api';
import {
  FormApplicabilityFinancingTypesItem,
  FormApplicabilityPropertyTypesItem,
  type LibraryForm,
  LibraryFormPurpose,
} from '@/api/generated/api.schemas';
import {
  ChoiceField,
  FormError,
  MultipleChoiceField,
  NumberField,
  SubmitButton,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { Column, navigateBack, Screen, showSuccess, StackHeader } from '@/components/ui';
import { requireText } from '@/lib/validation';

import { FormBoundary } from '../components/FormBoundary';
import {
  FINANCING_TYPE_LABELS,
  FORM_ERROR_MESSAGES,
  listOptions,
  PROPERTY_TYPE_LABELS,
  PURPOSE_LABELS,
} from '../formTexts';
import { useStoreForm } from '../hooks/formQueries';

const TITLE = 'When it applies';
const HOA_OPTIONS = [
  { value: null, label: 'Either' },
  { value: true, label: 'With an HOA' },
  { value: false, label: 'Without' },
];

// Flat, so that the server's error about the conditions as a whole shows above the button.
const settingsSchema = z
  .object({
    title: requireText('Enter the form’s name.'),
    purpose: z.enum(LibraryFormPurpose),
    states: z.string().regex(/^[\s,]*([A-Z]{2}([\s,]+|$))*$/, 'Enter two-letter states, like MN, WI.'),
    propertyTypes: z.array(z.enum(FormApplicabilityPropertyTypesItem)),
    financingTypes: z.array(z.enum(FormApplicabilityFinancingTypesItem)),
    hasHoa: z.boolean().nullable(),
    builtBeforeYear: z.number().nullable(),
  })
  .transform(({ title, purpose, states, ...propertyConditions }) => ({
    title,
    purpose,
    applicability: {
      stateCodes: states.split(/[\s,]+/).filter(Boolean),
      ...(purpose !== 'buyer_agreement' && propertyConditions),
    },
  }));

export function FormSettingsScreen() {
  return <FormBoundary title={TITLE}>{(detail) => <SettingsForm libraryForm={detail.form} />}</FormBoundary>;
}

function SettingsForm({ libraryForm }: { libraryForm: LibraryForm }) {
  const { id, title, purpose, hasReadyMap, applicability } = libraryForm;
  const { stateCodes, ...propertyConditions } = applicability;
  const storeForm = useStoreForm();
  const form = useZodForm({
    schema: settingsSchema,
    defaultValues: { title, purpose, states: stateCodes.join(', '), ...propertyConditions },
    errorMessages: FORM_ERROR_MESSAGES,
    async onSubmit(settings) {
      storeForm(await updateFormSettings(id, settings));
      showSuccess('Form saved');
      navigateBack();
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const isBuyerAgreement = useWatch({ control, name: 'purpose' }) === 'buyer_agreement';

  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={title} />}
      offlineMessage="Saving needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Save" />
        </>
      }
    >
      <Column gap="lg">
        <TextField control={control} name="title" label="Name" maxLength={200} />
        {!hasReadyMap && (
          <ChoiceField
            control={control}
            name="purpose"
            label="Kind of form"
            options={listOptions(PURPOSE_LABELS)}
          />
        )}
        <TextField
          control={control}
          name="states"
          label="States"
          placeholder="Every state"
          hint="Separate several with commas."
          autoCapitalize="characters"
          autoCorrect={false}
          formatText={(text) => text.toUpperCase()}
        />
        {!isBuyerAgreement && (
          <>
            <MultipleChoiceField
              control={control}
              name="propertyTypes"
              label="Property types"
              hint="Choose none for every type."
              options={listOptions(PROPERTY_TYPE_LABELS)}
            />
            <MultipleChoiceField
              control={control}
              name="financingTypes"
              label="Financing"
              hint="Choose none for any financing."
              options={listOptions(FINANCING_TYPE_LABELS)}
            />
            <ChoiceField control={control} name="hasHoa" label="Owners association" options={HOA_OPTIONS} />
            <NumberField
              control={control}
              name="builtBeforeYear"
              label="Built before"
              placeholder="Any year"
              hint="A home whose year is unknown counts as older."
              maxLength={4}
            />
          </>
        )}
      </Column>
    </Screen>
  );
}
