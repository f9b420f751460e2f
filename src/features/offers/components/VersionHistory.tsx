import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { Button, IconTile, ListGroup, ListRow, Section, Sheet, Tag, Text } from '@/components/ui';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';

import { describeDelivery, getVersionName } from '../offerText';
import { findVersion, openVersionFile } from '../offerVersions';
import { TermChangeList } from './TermChangeList';
import { VersionUploadButton } from './VersionUploadButton';

export function VersionHistory({ offer }: { offer: OfferDetail }) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedVersion = findVersion(offer, selectedId);
  const versions = offer.versions.filter((version) => version.packetStatus === 'ready').reverse();
  if (versions.length === 0) return null;
  return (
    <Section title="Versions">
      <ListGroup>
        {versions.map((version) => {
          const isSeller = version.authorSide === 'seller';
          const isAccepted = offer.status === 'accepted' && version.id === offer.currentVersionId;
          return (
            <ListRow
              key={version.id}
              title={`${getVersionName(version)}, ${formatCents(version.terms.priceCents ?? 0)}`}
              subtitle={joinFacts(`Version ${version.number}`, describeDelivery(version, offer.timezone))}
              leading={
                <IconTile
                  icon={isSeller ? ArrowDownLeft : ArrowUpRight}
                  color={isSeller ? 'warning' : 'accent'}
                />
              }
              trailing={isAccepted ? <Tag tone="positive" label="Accepted" /> : undefined}
              onPress={() => setSelectedId(version.id)}
            />
          );
        })}
      </ListGroup>
      {selectedVersion && <VersionSheet version={selectedVersion} onClose={() => setSelectedId(null)} />}
    </Section>
  );
}

function VersionSheet({ version, onClose }: { version: OfferVersionDetail; onClose: () => void }) {
  function viewFile() {
    onClose();
    openVersionFile(version);
  }

  const footer = version.fileId ? (
    <Button variant="secondary" icon={Eye} label="View this version" onPress={viewFile} />
  ) : (
    <VersionUploadButton version={version} kind="counter" />
  );
  return (
    <Sheet title={`${getVersionName(version)}, version ${version.number}`} onClose={onClose} footer={footer}>
      {version.recipientEmail ? <Text>{`Emailed to ${version.recipientEmail}.`}</Text> : null}
      {version.changes.length > 0 ? (
        <Section title="What changed">
          <TermChangeList changes={version.changes} />
        </Section>
      ) : (
        <Text>
          {version.number === 1 ? 'This is the first version.' : 'No term changed in this version.'}
        </Text>
      )}
      {version.acknowledgedWarnings.length > 0 && (
        <Section title="Warnings you acknowledged">
          {version.acknowledgedWarnings.map((warning) => (
            <Text key={warning}>{warning}</Text>
          ))}
        </Section>
      )}
    </Sheet>
  );
}
