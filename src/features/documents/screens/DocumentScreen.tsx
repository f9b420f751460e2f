import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';

import { getErrorCode } from '@/api/errors';
import type { TransactionDocument } from '@/api/generated/api.schemas';
import {
  Button,
  navigateBack,
  QueryFallback,
  Row,
  Screen,
  Skeleton,
  SkeletonBlock,
  StackHeader,
} from '@/components/ui';
import { describeFile, PageList } from '@/features/files';
import {
  getRequestTag,
  openSignatureRequestForm,
  openSignatureStatus,
  useTransactionSignatureRequestsQuery,
} from '@/features/signatures';
import { joinFacts } from '@/lib/text';

import { DocumentMenuButton } from '../components/DocumentMenuButton';
import { useDocumentQuery } from '../hooks/documentQueries';
import { useDocumentActions } from '../hooks/useDocumentActions';

export function DocumentScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const query = useDocumentQuery(documentId);
  if (query.data && getErrorCode(query.error) !== 'not_found')
    return <DocumentViewer document={query.data} />;
  return (
    <Screen header={<StackHeader />}>
      <QueryFallback
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={460} />
          </Skeleton>
        }
      />
    </Screen>
  );
}

function DocumentViewer({ document }: { document: TransactionDocument }) {
  const { id, name, file, archivedAt } = document;
  const { shareDocument, isSharing } = useDocumentActions(document);
  const { data: signatureRequests } = useTransactionSignatureRequestsQuery(document.transactionId);
  const tag = getRequestTag(signatureRequests?.find(({ subjectId }) => subjectId === id));
  const reference = { subjectType: 'document', subjectId: id } as const;

  const header = (
    <StackHeader
      title={name}
      subtitle={joinFacts(
        describeFile(file),
        archivedAt ? 'Archived' : `Added by ${document.uploadedByName}`,
      )}
      action={<DocumentMenuButton document={document} variant="surface" onDeleted={navigateBack} />}
    />
  );
  const footer = (
    <Row>
      <Button
        variant="secondary"
        icon={Share}
        label="Share"
        fill={archivedAt !== null}
        isLoading={isSharing}
        onPress={shareDocument}
      />
      {!archivedAt && (
        <Button
          fill
          icon={Signature}
          label={tag?.label ?? 'Get signatures'}
          onPress={() => (tag ? openSignatureStatus(reference) : openSignatureRequestForm(reference))}
        />
      )}
    </Row>
  );
  return (
    <Screen scrolls={false} header={header} footer={footer}>
      <PageList
        pageCount={file.pageCount}
        getPagePath={(pageNumber) => `/documents/${id}/pages/${pageNumber}`}
      />
    </Screen>
  );
}
