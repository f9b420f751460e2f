import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button, showSuccess } from '@/components/ui';
import { FileUploadSheet } from '@/features/files';

export function AddDocumentButton({ transaction }: { transaction: { id: string } }) {
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Plus} label="Add document" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FileUploadSheet
          title="Add a document"
          asksForName
          buildTarget={(name) => ({
            path: `/transactions/${transaction.id}/documents?name=${encodeURIComponent(name)}`,
          })}
          onUploaded={() => {
            showSuccess('Document added');
            return queryClient.invalidateQueries();
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
