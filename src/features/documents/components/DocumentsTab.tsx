import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';

import { useCurrentUser } from '@/api/currentUser';
import type { TransactionDocument, TransactionOverview } from '@/api/generated/api.schemas';
import {
  Button,
  Column,
  EmptyState,
  getToneColor,
  ListGroup,
  ListRow,
  QueryBoundary,
  Section,
} from '@/components/ui';
import { describeFile, FileThumbnail, useFileSharing } from '@/features/files';
import { getRequestTag, useTransactionSignatureRequestsQuery } from '@/features/signatures';
import { formatRelativeDate, getCalendarDate } from '@/lib/dates';
import { joinFacts } from '@/lib/text';

import { DocumentMenuButton } from './DocumentMenuButton';
import { documentsQueryOptions } from '../hooks/documentQueries';

interface DocumentsTabProps {
  transaction: Pick<TransactionOverview, 'id' | 'address' | 'timezone'>;
}

export function DocumentsTab({ transaction }: DocumentsTabProps) {
  const { id, address, timezone } = transaction;
  const isAdmin = useCurrentUser().role === 'admin';
  const documentsQuery = useQuery(documentsQueryOptions(id));
  const { data: archivedDocuments = [] } = useQuery({
    ...documentsQueryOptions(id, { archived: true }),
    enabled: isAdmin,
  });
  const { data: signatureRequests = [] } = useTransactionSignatureRequestsQuery(id);
  const sharing = useFileSharing();

  function renderRow(document: TransactionDocument) {
    // A completed request marks the signed copy, and not the original that it was made from.
    const request = signatureRequests.find(({ status, subjectId, file }) =>
      status === 'completed' ? file.id === document.file.id : subjectId === document.id,
    );
    const tag = getRequestTag(request);
    const addedText = `Added ${formatRelativeDate(getCalendarDate(document.createdAt, timezone), timezone)}`;
    return (
      <ListRow
        key={document.id}
        title={document.name}
        subtitle={joinFacts(describeFile(document.file), tag?.label ?? addedText)}
        subtitleColor={tag?.tone && getToneColor(tag.tone)}
        leading={<FileThumbnail recordPath={`/documents/${document.id}`} fileId={document.file.id} />}
        action={<DocumentMenuButton document={document} variant="plain" />}
        onPress={() => router.push(`/documents/${document.id}`)}
      />
    );
  }

  return (
    <QueryBoundary query={documentsQuery}>
      {(documents) => (
        <Column>
          {documents.length === 0 && (
            <EmptyState
              icon={FileText}
              title="No documents yet"
              message="Scan paper with the camera, or add a PDF. Then share it or get it signed."
            />
          )}
          <ListGroup>{documents.map(renderRow)}</ListGroup>
          {archivedDocuments.length > 0 && (
            <Section title="Archived">
              <ListGroup>{archivedDocuments.map(renderRow)}</ListGroup>
            </Section>
          )}
          {documents.length + archivedDocuments.length > 0 && (
            <Button
              variant="secondary"
              icon={FolderArchive}
              label="Export all as a ZIP"
              isLoading={sharing.isPending}
              onPress={() =>
                sharing.mutate({
                  path: `/transactions/${id}/export`,
                  title: address,
                  mimeType: 'application/zip',
                })
              }
            />
          )}
        </Column>
      )}
    </QueryBoundary>
  );
}
