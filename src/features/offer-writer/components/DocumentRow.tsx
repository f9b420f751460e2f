import Clock from 'lucide-react-native/icons/clock';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { updateOfferDocument } from '@/api/generated/api';
import type { OfferDocumentChoiceInput, OfferDocumentRow } from '@/api/generated/api.schemas';
import { ActionSheet, IconButton, IconTile, ListRow, Row, Sheet, Text } from '@/components/ui';
import { FileUploadSheet, openFile } from '@/features/files';
import { formatCount, joinFacts } from '@/lib/text';
import type { ColorName } from '@/theme';

import { useWriter } from '../draft/WriterContext';
import { WRITER_ERROR_MESSAGES } from '../errorMessages';
import { useDraftChange } from '../hooks/useDraftChange';

function describeDocument(document: OfferDocumentRow): {
  text: string;
  icon: typeof FileText;
  color?: ColorName;
} {
  const { reason, pageCount, readError } = document;
  if (document.isRemoved) return { text: 'Left out', icon: FileText, color: 'foregroundMuted' };
  if (document.isPendingUpload)
    return { text: joinFacts(reason, 'to follow'), icon: Clock, color: 'warning' };
  if (document.lacksFile)
    return {
      text: readError ?? joinFacts(reason, 'tap to add the file'),
      icon: FileExclamationPoint,
      color: 'negative',
    };
  return { text: joinFacts(reason, pageCount !== null && formatCount(pageCount, 'page')), icon: FileText };
}

export function DocumentRow({ document }: { document: OfferDocumentRow }) {
  const { id, title, isRequired, isRemoved, isPendingUpload, fileId, pageCount, mimeType, clauseText } =
    document;
  const { editor } = useWriter();
  const [openSheet, setOpenSheet] = useState<'clause' | 'missingFile' | 'upload' | null>(null);
  const update = useDraftChange((choice: OfferDocumentChoiceInput) => updateOfferDocument(id, choice));
  const closeSheet = () => setOpenSheet(null);
  const { text, icon, color } = describeDocument(document);

  function openDocument() {
    if (fileId && pageCount)
      openFile({
        title,
        recordPath: `/offer-documents/${id}`,
        id: fileId,
        pageCount,
        mimeType: mimeType ?? undefined,
      });
    else setOpenSheet(clauseText ? 'clause' : 'missingFile');
  }

  return (
    <>
      <ListRow
        title={title}
        titleColor={isRemoved ? 'foregroundMuted' : undefined}
        subtitle={text}
        subtitleColor={color}
        leading={<IconTile icon={icon} color={color} />}
        onPress={openDocument}
        action={
          <Row gap="none">
            {isRequired && fileId !== null && (
              <IconButton
                variant="plain"
                icon={Upload}
                label={`Replace ${title}`}
                onPress={() => setOpenSheet('upload')}
              />
            )}
            <IconButton
              variant="plain"
              icon={isRequired ? Lock : isRemoved ? Undo2 : X}
              label={`${isRemoved ? 'Restore' : 'Remove'} ${title}`}
              disabled={isRequired || update.isPending}
              onPress={() => update.mutate({ isRemoved: !isRemoved })}
            />
          </Row>
        }
      />
      {openSheet === 'clause' && (
        <Sheet title={title} onClose={closeSheet}>
          <Text>{clauseText}</Text>
        </Sheet>
      )}
      {openSheet === 'missingFile' && (
        <ActionSheet
          title={title}
          onClose={closeSheet}
          actions={[
            { label: 'Upload it', icon: Upload, onPress: () => setOpenSheet('upload') },
            !isPendingUpload && {
              label: 'Mark it to follow',
              description: 'The cover page lists it, and it stays open on the transaction.',
              icon: Clock,
              onPress: () => update.mutate({ isPendingUpload: true }),
            },
          ]}
        />
      )}
      {openSheet === 'upload' && (
        <FileUploadSheet
          title={title}
          buildTarget={() => ({ path: `/offer-documents/${id}/file` })}
          errorMessages={WRITER_ERROR_MESSAGES}
          onUploaded={() => editor.refresh()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
