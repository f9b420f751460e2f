import { useQueryClient } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { z } from 'zod';

import { renameTransactionDocument } from '@/api/generated/api';
import type { TransactionDocument } from '@/api/generated/api.schemas';
import { FormSheet, TextField, useZodForm } from '@/components/form';
import { ActionSheet, IconButton, showSuccess } from '@/components/ui';
import { openSignatureStatus } from '@/features/signatures';
import { requireText } from '@/lib/validation';

import { useDocumentActions } from '../hooks/useDocumentActions';

const renameFormSchema = z.object({ name: requireText('Enter a name.') });

interface DocumentMenuButtonProps {
  document: TransactionDocument;
  variant: 'surface' | 'plain';
  onDeleted?: () => void;
}

export function DocumentMenuButton({ document, variant, onDeleted }: DocumentMenuButtonProps) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const { confirmDeletion, restoreDocument, shareDocument } = useDocumentActions(document, onDeleted);
  const isArchived = document.archivedAt !== null;
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`More actions for ${document.name}`}
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={document.name}
          onClose={closeSheet}
          actions={[
            { label: 'Share', icon: Share, onPress: shareDocument },
            { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
            !isArchived && {
              label: 'Signatures',
              icon: Signature,
              onPress: () => openSignatureStatus({ subjectType: 'document', subjectId: document.id }),
            },
            isArchived
              ? { label: 'Restore', icon: ArchiveRestore, onPress: restoreDocument }
              : {
                  label: document.isRetained ? 'Archive' : 'Delete',
                  icon: document.isRetained ? Archive : Trash,
                  isDestructive: true,
                  onPress: confirmDeletion,
                },
          ]}
        />
      )}
      {openSheet === 'rename' && <RenameSheet document={document} onClose={closeSheet} />}
    </>
  );
}

function RenameSheet({ document, onClose }: { document: TransactionDocument; onClose: () => void }) {
  const queryClient = useQueryClient();
  const form = useZodForm({
    schema: renameFormSchema,
    defaultValues: { name: document.name },
    async onSubmit(values) {
      await renameTransactionDocument(document.id, values);
      await queryClient.invalidateQueries();
      showSuccess('Document renamed');
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Rename document" onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        maxLength={200}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
