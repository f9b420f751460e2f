import { router } from 'expo-router';
import FileStack from 'lucide-react-native/icons/file-stack';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { FormDetail, LibraryForm } from '@/api/generated/api.schemas';
import {
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  showSuccess,
  StackHeader,
  Tag,
  Text,
} from '@/components/ui';
import { FileThumbnail, FileUploadSheet } from '@/features/files';
import { joinFacts } from '@/lib/text';

import { describeStates, FORM_ERROR_MESSAGES, PURPOSE_LABELS } from '../formTexts';
import { useFormsQuery, useStoreForm } from '../hooks/formQueries';

const READY_FORMS_TEXT = 'Dormer already knows the main Colorado and Texas forms, and you can map any other.';

export function FormLibraryScreen() {
  const query = useFormsQuery();
  const storeForm = useStoreForm();
  const [isUploading, setIsUploading] = useState(false);
  const addButtonProps = { label: 'Add a form', icon: Plus, onPress: () => setIsUploading(true) };
  const hasForms = Boolean(query.data?.length);

  function openUploadedForm(detail: FormDetail) {
    storeForm(detail);
    showSuccess(detail.form.hasReadyMap ? 'Edition recognized' : 'Form added');
    router.push(`/admin/forms/${detail.form.id}`);
  }

  return (
    <Screen
      scrolls={false}
      header={<StackHeader title="Forms" />}
      footer={hasForms && <Button {...addButtonProps} />}
    >
      <PagedList
        query={query}
        items={query.data}
        header={
          hasForms && (
            <Text color="foregroundMuted">
              Offers and buyer agreements are written on the forms that are on. {READY_FORMS_TEXT}
            </Text>
          )
        }
        renderItem={(form) => <FormRow form={form} />}
        empty={
          <EmptyState
            icon={FileStack}
            title="Write offers on your own forms"
            message={`Add the fillable PDFs that your state or association requires. ${READY_FORMS_TEXT}`}
            action={addButtonProps}
          />
        }
      />
      {isUploading && (
        <FileUploadSheet
          title="Add a form"
          isPdfOnly
          asksForName
          buildTarget={(title) => ({ path: `/forms?title=${encodeURIComponent(title)}` })}
          errorMessages={FORM_ERROR_MESSAGES}
          onUploaded={openUploadedForm}
          onClose={() => setIsUploading(false)}
        />
      )}
    </Screen>
  );
}

function FormRow({ form }: { form: LibraryForm }) {
  return (
    <ListRow
      title={form.title}
      subtitle={joinFacts(PURPOSE_LABELS[form.purpose], describeStates(form))}
      leading={<FileThumbnail recordPath={`/forms/${form.id}`} fileId={form.file.id} />}
      trailing={form.isEnabled ? <Tag tone="positive" label="On" /> : <Tag label="Off" />}
      onPress={() => router.push(`/admin/forms/${form.id}`)}
    />
  );
}
