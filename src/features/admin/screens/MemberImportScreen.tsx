import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errors';
import { inviteMembers } from '@/api/generated/api';
import type { MemberImportPreview } from '@/api/generated/api.schemas';
import { uploadFiles } from '@/api/transfers';
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  navigateBack,
  Screen,
  showError,
  showSuccess,
  StackHeader,
  ValueRow,
} from '@/components/ui';
import { pickSpreadsheet } from '@/device/pickSpreadsheet';
import { useFreshSignIn } from '@/features/auth';
import { formatCount } from '@/lib/text';

import { ImportPreview } from '../components/ImportPreview';
import { useRefetchAll } from '../hooks/adminQueries';

const INVITATION_TIMEOUT_MS = 120_000;

export function MemberImportScreen() {
  const { office } = useCurrentUser();
  const freshSignIn = useFreshSignIn();
  const refetchAll = useRefetchAll();
  const [upload, setUpload] = useState<{ fileName: string; preview: MemberImportPreview } | null>(null);
  const invitations = upload?.preview.rows.flatMap((row) => row.invitation ?? []) ?? [];

  const reading = useMutation({
    async mutationFn() {
      const file = await pickSpreadsheet();
      if (!file) return;
      const preview = await uploadFiles<MemberImportPreview>({
        path: '/admin/member-imports/preview',
        files: [file],
      });
      setUpload({ fileName: file.name, preview });
    },
  });
  const sending = useMutation({
    mutationFn: () =>
      freshSignIn.run(() => inviteMembers({ invitations }, { timeout: INVITATION_TIMEOUT_MS })),
    onSuccess({ invitedCount }) {
      showSuccess(`Invited ${formatCount(invitedCount, 'person', 'people')}`);
      navigateBack();
      void refetchAll();
    },
    onError: (error) => showError(error),
  });

  return (
    <Screen
      scrolls={!upload}
      header={<StackHeader title="Import members" subtitle={upload?.fileName} />}
      offlineMessage="Importing needs a connection."
      footer={
        <>
          {reading.error && <Banner tone="negative" title={getErrorMessage(reading.error)} />}
          {invitations.length > 0 && (
            <Button
              label={`Invite ${formatCount(invitations.length, 'person', 'people')}`}
              isLoading={sending.isPending}
              onPress={() => sending.mutate()}
            />
          )}
          <Button
            variant={invitations.length > 0 ? 'link' : 'primary'}
            label={upload ? 'Choose another file' : 'Choose a file'}
            isLoading={reading.isPending}
            onPress={() => reading.mutate()}
          />
        </>
      }
    >
      {upload ? (
        <ImportPreview preview={upload.preview} />
      ) : (
        <>
          <EmptyState
            icon={FileSpreadsheet}
            title="Use the roster you have"
            message="A CSV or Excel file with a row of headings. You’ll check every row before anyone is invited."
          />
          <ListGroup>
            <ValueRow label="Needed" value="Name, Email" />
            <ValueRow label="Optional" value="Phone, License, Role, Office" />
            <ValueRow label="If blank" value={`Agent, ${office.name}`} />
          </ListGroup>
        </>
      )}
      {freshSignIn.sheet}
    </Screen>
  );
}
