import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { Showing } from '@/api/generated/api.schemas';
import { IconTile, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';

import { openShowing } from '../navigation';
import { describeReplyTime, formatWindow, getStatusTag } from '../showingText';

const MAX_ROW_COUNT = 5;

export function OpenShowingsSection({ showings, now }: { showings: Showing[]; now: string }) {
  if (showings.length === 0) return null;
  return (
    <Section
      title="Showing requests"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all showings',
        onPress: () => router.navigate('/showings'),
      }}
    >
      <ListGroup>
        {showings.slice(0, MAX_ROW_COUNT).map((showing) => (
          <OpenShowingRow key={showing.id} showing={showing} now={now} />
        ))}
      </ListGroup>
    </Section>
  );
}

function OpenShowingRow({ showing, now }: { showing: Showing; now: string }) {
  const isInvitation = showing.role === 'invitee';
  const statusText = isInvitation ? describeReplyTime(showing, now) : getStatusTag(showing, now).label;
  return (
    <ListRow
      title={formatWindow(showing)}
      subtitle={joinFacts(showing.address, statusText.toLowerCase())}
      subtitleColor={showing.status === 'open' ? 'warning' : undefined}
      leading={<IconTile icon={KeyRound} />}
      trailing={
        isInvitation ? (
          <Text variant="bodyStrong" color="positive">
            {formatCents(showing.feeCents)}
          </Text>
        ) : undefined
      }
      onPress={() => openShowing(showing.id)}
    />
  );
}
