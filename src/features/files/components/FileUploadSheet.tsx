import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { View } from 'react-native';

import { type ErrorMessages, getErrorCode, getErrorMessage, isTransientError } from '@/api/errors';
import { Field } from '@/components/form';
import { Banner, Button, IconTile, Input, ListRow, OfflineBanner, ProgressBar, Sheet } from '@/components/ui';

import { FILE_ERROR_MESSAGES, removeExtension } from '../fileTexts';
import { SelectionPreview } from './SelectionPreview';
import { type FilePicker, type FileSelection, useFilePicker } from '../hooks/useFilePicker';
import { type UploadTarget, useFileUpload } from '../hooks/useFileUpload';

interface FileUploadSheetProps<Data> {
  title: string;
  /** `name` is what the user typed, or else the file's own name. */
  buildTarget: (name: string) => UploadTarget;
  asksForName?: boolean;
  isPdfOnly?: boolean;
  errorMessages?: ErrorMessages;
  /** Runs before the sheet closes. */
  onUploaded: (data: Data) => unknown;
  onClose: () => void;
}

/** Picks a file or photographs pages, then uploads them as `file` parts. Open while it is mounted. */
export function FileUploadSheet<Data>(props: FileUploadSheetProps<Data>) {
  const { title, buildTarget, asksForName, isPdfOnly = false, errorMessages, onUploaded, onClose } = props;
  const picker = useFilePicker({ isPdfOnly });
  const [typedName, setTypedName] = useState<string | null>(null);
  const upload = useFileUpload<Data>(async (data) => {
    await onUploaded(data);
    onClose();
  });
  const { selection } = picker;
  const defaultName = getDefaultName(selection);
  // An error belongs to the files that caused it.
  const error = upload.variables?.files === selection?.files ? upload.error : null;
  const isFileRefused = (getErrorCode(error) ?? '') in FILE_ERROR_MESSAGES;

  function startUpload() {
    if (selection)
      upload.mutate({ ...buildTarget(typedName?.trim() || defaultName), files: selection.files });
  }

  function getButtonLabel() {
    if (upload.isPending) return `Uploading, ${Math.round(upload.progress * 100)}%`;
    return isTransientError(error) ? 'Try again' : 'Upload';
  }

  const footer = (
    <>
      {error && (
        <Banner
          tone="negative"
          title={getErrorMessage(error, { ...FILE_ERROR_MESSAGES, ...errorMessages })}
        />
      )}
      {upload.isPending && <ProgressBar label="Upload progress" fraction={upload.progress} />}
      <Button
        label={getButtonLabel()}
        isLoading={upload.isPending}
        disabled={picker.isPicking || isFileRefused}
        onPress={startUpload}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={selection !== null && selection.source !== 'files'}
      footer={selection && footer}
    >
      <OfflineBanner message="Uploading needs a connection." />
      <PickerNotice picker={picker} />
      {selection ? (
        <SelectionPreview picker={picker} selection={selection} isLocked={upload.isPending} />
      ) : (
        <SourceRows picker={picker} isPdfOnly={isPdfOnly} />
      )}
      {selection && asksForName && (
        <Field label="Name">
          <Input
            label="Name"
            value={typedName ?? (selection.source === 'files' ? defaultName : '')}
            placeholder={defaultName}
            onChangeText={setTypedName}
            maxLength={200}
            editable={!upload.isPending}
            enterKeyHint="done"
          />
        </Field>
      )}
    </Sheet>
  );
}

function getDefaultName(selection: FileSelection | null): string {
  const fileName = selection?.source === 'files' ? selection.files[0]?.name : undefined;
  return removeExtension(fileName ?? '').slice(0, 200) || 'Scanned document';
}

function PickerNotice({ picker }: { picker: FilePicker }) {
  if (picker.hasFailed) return <Banner tone="negative" title="That couldn’t be opened. Try another way." />;
  if (!picker.deniedSource) return null;
  return (
    <Banner
      title={`Dormer can’t use your ${picker.deniedSource === 'camera' ? 'camera' : 'photos'}`}
      message="Choose a file instead, or allow it in your phone’s Settings."
    />
  );
}

function SourceRows({ picker, isPdfOnly }: { picker: FilePicker; isPdfOnly: boolean }) {
  return (
    <View>
      {!isPdfOnly && (
        <>
          <ListRow
            title="Scan with the camera"
            subtitle="Several pages become one PDF"
            leading={<IconTile icon={Camera} />}
            onPress={() => picker.pickFrom('camera')}
          />
          <ListRow
            title="Choose photos"
            subtitle="From your photo library"
            leading={<IconTile icon={Images} />}
            onPress={() => picker.pickFrom('library')}
          />
        </>
      )}
      <ListRow
        title="Choose a file"
        subtitle={`${isPdfOnly ? 'A PDF' : 'PDF, JPEG, PNG or HEIC'}, up to 25 MB`}
        leading={<IconTile icon={FolderOpen} />}
        onPress={() => picker.pickFrom('files')}
      />
    </View>
  );
}
