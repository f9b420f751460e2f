import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';

import { useCurrentUser } from '@/api/currentUser';
import type { BuyerAgreement } from '@/api/generated/api.schemas';
import {
  Banner,
  Button,
  DetailSkeleton,
  FigureTiles,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  QueryBoundary,
  Row,
  Screen,
  StackHeader,
  SummaryCard,
  Tag,
  Text,
} from '@/components/ui';
import { describeFile, openFile, useFileSharing } from '@/features/files';
import { SignatureCard } from '@/features/signatures';
import { formatDate, getToday } from '@/lib/dates';

import { describeAgreement, formatCompensation, getStatusTag, isExpiringSoon } from '../agreementDisplay';
import { AgreementMenu } from '../components/AgreementMenu';
import { AgreementTerms } from '../components/AgreementTerms';
import { useBuyerAgreementQuery } from '../hooks/useBuyerAgreements';

export function BuyerAgreementScreen() {
  const { buyerAgreementId } = useLocalSearchParams<{ buyerAgreementId: string }>();
  const query = useBuyerAgreementQuery(buyerAgreementId);
  const today = getToday(useCurrentUser().office.timezone);
  const needsRenewal = query.data && (query.data.status === 'expired' || isExpiringSoon(query.data, today));

  return (
    <Screen
      header={
        <StackHeader
          title="Buyer agreement"
          action={query.data && <AgreementMenu agreement={query.data} />}
        />
      }
      footer={
        needsRenewal && (
          <Button
            label="Renew"
            icon={RefreshCw}
            onPress={() => router.push(`/buyer-agreements/${buyerAgreementId}/renew`)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(agreement) => (
          <>
            <Row wrap justify="space-between">
              <Text variant="heading">{agreement.buyerNames}</Text>
              <Tag {...getStatusTag(agreement, today)} />
            </Row>
            <SummaryCard label="Where it stands" sentence={describeAgreement(agreement, today)}>
              <FigureTiles
                figures={[
                  {
                    value: formatCompensation(agreement),
                    label: agreement.compensationCents === null ? 'Of the price' : 'Flat fee',
                  },
                  { value: formatDate(agreement.expiresOn), label: 'Last day' },
                ]}
              />
            </SummaryCard>
            <AgreementDocument agreement={agreement} />
            <AgreementTerms agreement={agreement} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function AgreementDocument({ agreement }: { agreement: BuyerAgreement }) {
  const sharing = useFileSharing();
  const { id, title, file, signedAt, isSummary } = agreement;
  const recordPath = `/buyer-agreements/${id}`;
  if (!file) {
    return (
      <ListGroup>
        <ListRow
          title="Preparing the PDF…"
          subtitle="This takes a few seconds."
          leading={<IconTile icon={FileText} color="foregroundMuted" />}
        />
      </ListGroup>
    );
  }

  const unsignedTitle = isSummary ? 'Summary of terms' : 'Agreement';
  return (
    <>
      {isSummary && !signedAt && (
        <Banner
          tone="warning"
          title="This summary isn’t a contract"
          message="Write these terms on your state’s approved form, then upload the signed copy."
        />
      )}
      <ListGroup>
        <ListRow
          title={signedAt ? 'Signed agreement' : unsignedTitle}
          subtitle={describeFile(file)}
          leading={<IconTile icon={FileText} />}
          onPress={() => openFile({ title, recordPath, ...file })}
          action={
            <IconButton
              icon={Share}
              label="Share"
              variant="plain"
              color="accent"
              disabled={sharing.isPending}
              onPress={() =>
                sharing.mutate({ path: `${recordPath}/content`, title, mimeType: file.mimeType })
              }
            />
          }
        />
      </ListGroup>
      {(agreement.status === 'unsigned' || signedAt) && (
        <SignatureCard key={file.id} subjectType="buyer_agreement" subjectId={id} />
      )}
    </>
  );
}
