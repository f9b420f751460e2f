import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';

import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { Banner, Button, Card, Column, IconTile, Row, Text } from '@/components/ui';
import { describeFile, useFileSharing } from '@/features/files';
import { joinFacts } from '@/lib/text';
import { useColors } from '@/theme';

import { useOfferActions } from '../hooks/useOfferActions';
import { openWriter } from '../navigation';
import { describeDelivery, getVersionName } from '../offerText';
import { getVersionPath, openVersionFile } from '../offerVersions';
import { VersionUploadButton } from './VersionUploadButton';

interface PacketCardProps {
  offer: OfferDetail;
  version: OfferVersionDetail;
}

/** A version's PDF, with what can be done with it. */
export function PacketCard({ offer, version }: PacketCardProps) {
  const { packetStatus, mimeType, pageCount } = version;
  if (packetStatus === 'pending') return <PendingPacketCard />;
  if (packetStatus === 'failed') {
    return (
      <Banner
        tone="negative"
        title="The PDF wasn’t built"
        message={version.failureMessage ?? undefined}
        action={{ label: 'Edit', onPress: () => openWriter(offer.id) }}
      />
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={FileText} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{`${getVersionName(version)}, version ${version.number}`}</Text>
          <Text variant="caption" color={version.deliveryStatus === 'failed' ? 'negative' : undefined}>
            {joinFacts(
              mimeType !== null && pageCount !== null && describeFile({ mimeType, pageCount }),
              version.hasExecutedCopy ? 'Signed by both sides' : describeDelivery(version, offer.timezone),
            )}
          </Text>
        </Column>
      </Row>
      {version.isSummary && (
        <Text variant="captionMedium" color="warning">
          This isn’t a contract. The offer still has to be written on a contract form.
        </Text>
      )}
      {mimeType ? (
        <FileButtons version={version} mimeType={mimeType} />
      ) : (
        <VersionUploadButton version={version} kind="counter" />
      )}
    </Card>
  );
}

function PendingPacketCard() {
  const colors = useColors();
  return (
    <Card>
      <Row gap="md" role="status" aria-live="polite">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Column fill gap="none">
          <Text variant="bodyStrong">Building the PDF</Text>
          <Text variant="caption">This takes a few seconds. You can leave and come back.</Text>
        </Column>
      </Row>
    </Card>
  );
}

function FileButtons({ version, mimeType }: { version: OfferVersionDetail; mimeType: string }) {
  const sharing = useFileSharing();
  const actions = useOfferActions();
  return (
    <Column gap="xs">
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          icon={Eye}
          label="View PDF"
          onPress={() => openVersionFile(version)}
        />
        <Button
          fill
          compact
          variant="secondary"
          icon={Share}
          label="Share"
          isLoading={sharing.isPending}
          onPress={() =>
            sharing.mutate({ path: `${getVersionPath(version)}/content`, title: version.title, mimeType })
          }
        />
      </Row>
      {!version.isAttached && (
        <Button
          variant="link"
          label="Attach to the transaction"
          isLoading={actions.isPending}
          onPress={() => actions.attachVersion(version.id)}
        />
      )}
    </Column>
  );
}
