import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import type { OfferDetail } from '@/api/generated/api.schemas';
import {
  Banner,
  Button,
  DetailSkeleton,
  IconButton,
  QueryBoundary,
  Row,
  Screen,
  Section,
  StackHeader,
} from '@/components/ui';
import { SignatureCard } from '@/features/signatures';
import { joinWithAnd } from '@/lib/text';
import { useNow } from '@/lib/useNow';

import { FollowUpSection } from '../components/FollowUpSection';
import { OfferActionSheets, type OfferSheetName } from '../components/OfferActionSheets';
import { OfferProperty } from '../components/OfferProperty';
import { OfferSummaryCard } from '../components/OfferSummaryCard';
import { PacketCard } from '../components/PacketCard';
import { TermChangeList } from '../components/TermChangeList';
import { TermsSection } from '../components/TermsSection';
import { VersionHistory } from '../components/VersionHistory';
import { VersionUploadButton } from '../components/VersionUploadButton';
import { useRouteOfferQuery } from '../hooks/offerQueries';
import { openWriter } from '../navigation';
import { findVersion } from '../offerVersions';
import { listPrimaryActions } from '../primaryActions';

const SIGNABLE_STATUSES: OfferDetail['status'][] = ['generated', 'sent', 'countered'];

export function OfferScreen() {
  const now = useNow();
  const query = useRouteOfferQuery();
  const [sheetName, setSheetName] = useState<OfferSheetName | null>(null);
  const primaryActions = query.data ? listPrimaryActions(query.data, now, setSheetName) : [];
  const menuButton = query.data && (
    <IconButton icon={Ellipsis} label="More actions" onPress={() => setSheetName('menu')} />
  );
  return (
    <Screen
      header={<StackHeader title="Offer" action={menuButton} />}
      onRefresh={query.refetch}
      offlineMessage="Sending and recording an answer need a connection."
      footer={
        primaryActions.length > 0 && (
          <Row>
            {primaryActions.map((action) => (
              <Button key={action.label} fill {...action} />
            ))}
          </Row>
        )
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(offer) => (
          <>
            <OfferContent offer={offer} now={now} onResend={() => setSheetName('send')} />
            <OfferActionSheets offer={offer} sheetName={sheetName} onChange={setSheetName} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function OfferContent({ offer, now, onResend }: { offer: OfferDetail; now: string; onResend: () => void }) {
  const acceptedVersion =
    offer.status === 'accepted' ? findVersion(offer, offer.currentVersionId) : undefined;
  const shownVersion = acceptedVersion ?? offer.versions.at(-1);
  const counter = findVersion(offer, offer.openCounterId);
  return (
    <>
      <OfferProperty isHeader offer={offer} />
      <OfferSummaryCard offer={offer} now={now} />
      {findVersion(offer, offer.sendableVersionId)?.deliveryStatus === 'failed' && (
        <Banner
          tone="negative"
          title="The email didn’t go through"
          message="The listing agent may not have this offer."
          action={{ label: 'Send again', onPress: onResend }}
        />
      )}
      {offer.draftChanges.length > 0 && shownVersion?.packetStatus === 'ready' && (
        <Banner
          tone="warning"
          title="Some edits aren’t in a PDF yet"
          message={joinWithAnd(offer.draftChanges.map((change) => change.label))}
          action={{ label: 'Review', onPress: () => openWriter(offer.id) }}
        />
      )}
      <FollowUpSection offer={offer} />
      {counter && counter === shownVersion && (
        <Section title="What the counter changes">
          <TermChangeList changes={counter.changes.filter(({ field }) => field !== 'expiresAt')} />
          {offer.counterWarnings.map((warning) => (
            <Banner key={warning.code} tone="warning" title={warning.message} />
          ))}
        </Section>
      )}
      {shownVersion && <PacketCard offer={offer} version={shownVersion} />}
      {shownVersion?.fileId && SIGNABLE_STATUSES.includes(offer.status) && (
        <SignatureCard key={shownVersion.id} subjectType="offer" subjectId={shownVersion.id} />
      )}
      {acceptedVersion && !acceptedVersion.hasExecutedCopy && (
        <VersionUploadButton version={acceptedVersion} kind="executedCopy" />
      )}
      <TermsSection offer={offer} />
      <VersionHistory offer={offer} />
    </>
  );
}
