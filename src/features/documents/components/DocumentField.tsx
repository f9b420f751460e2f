import { useQuery, useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { TransactionDocument } from '@/api/generated/api.schemas';
import { Field, type FieldProps, PickerButton, useField } from '@/components/form';
import { ActionSheet } from '@/components/ui';
import { describeFile, FileUploadSheet } from '@/features/files';

import { documentsQueryOptions } from '../hooks/documentQueries';

interface DocumentFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  transactionId: string;
  /** The name that an upload is filed under. Without it, the user names the file. */
  uploadName?: string;
}

/** Holds the ID of one of a transaction's documents, chosen from those on file or uploaded here. */
export function DocumentField<Values extends FieldValues>(props: DocumentFieldProps<Values>) {
  const { control, name, label, hint, transactionId, uploadName } = props;
  const { value, setValue, errorMessage } = useField<Values, string | null>({ control, name });
  const queryClient = useQueryClient();
  const { data: documents = [] } = useQuery(documentsQueryOptions(transactionId));
  const [openSheet, setOpenSheet] = useState<'choices' | 'upload' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasChoices = documents.length > 0 || value !== null;

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        valueText={value && (documents.find(({ id }) => id === value)?.name ?? 'Attached')}
        placeholder="Attach a document"
        icon={Paperclip}
        isOpen={openSheet !== null}
        isInvalid={errorMessage !== undefined}
        onPress={() => setOpenSheet(hasChoices ? 'choices' : 'upload')}
      />
      {openSheet === 'choices' && (
        <ActionSheet
          title={label}
          onClose={closeSheet}
          actions={[
            { label: 'Upload or scan', icon: Upload, onPress: () => setOpenSheet('upload') },
            value !== null && { label: 'No document', icon: X, onPress: () => setValue(null) },
            ...documents.map((document) => ({
              id: document.id,
              label: document.name,
              description: describeFile(document.file),
              icon: FileText,
              onPress: () => setValue(document.id),
            })),
          ]}
        />
      )}
      {openSheet === 'upload' && (
        <FileUploadSheet<TransactionDocument>
          title={label}
          asksForName={uploadName === undefined}
          buildTarget={(fileName) => ({
            path: `/transactions/${transactionId}/documents?name=${encodeURIComponent(uploadName ?? fileName)}`,
          })}
          onUploaded={(document) => {
            setValue(document.id);
            return queryClient.invalidateQueries({ queryKey: ['documents'] });
          }}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}
