import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';

import { useCurrentUser } from '@/api/currentUser';
import type { Referral } from '@/api/generated/api.schemas';
import { Card, Column, EmptyState, PagedList, Row, Screen, StackHeader, Tag, Text } from '@/components/ui';
import { formatDate, getCalendarDate } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { joinFacts } from '@/lib/text';

import { ContactButtons } from '../components/ContactButtons';
import { useReferralsQuery } from '../hooks/rosterQueries';

export function ReferralsScreen() {
  const query = useReferralsQuery();
  return (
    <Screen scrolls={false} header={<StackHeader title="Referrals" />}>
      <PagedList
        query={query}
        items={query.data}
        layout="cards"
        renderItem={(referral) => <ReferralCard referral={referral} />}
        empty={
          <EmptyState
            icon={Handshake}
            title="No referrals yet"
            message="Clients you refer to a colleague, and those referred to you, are kept here."
            action={{ label: 'Find a colleague', onPress: () => router.navigate('/roster') }}
          />
        }
      />
    </Screen>
  );
}

function ReferralCard({ referral }: { referral: Referral }) {
  const user = useCurrentUser();
  const { sender, recipient, clientName, clientPhone, clientEmail, note } = referral;
  const isReceived = recipient.id === user.id;
  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap="none">
          <Text variant="subheading">{clientName}</Text>
          <Text variant="caption">
            {joinFacts(
              isReceived ? `From ${sender.name}` : `To ${recipient.name}`,
              formatDate(getCalendarDate(referral.createdAt, user.office.timezone), 'medium'),
            )}
          </Text>
        </Column>
        <Tag label={isReceived ? 'Received' : 'Sent'} tone={isReceived ? 'accent' : 'neutral'} />
      </Row>
      {note ? <Text>{note}</Text> : null}
      <Text variant="caption" selectable>
        {joinFacts(clientPhone && formatPhone(clientPhone), clientEmail)}
      </Text>
      {isReceived && <ContactButtons name={clientName} phone={clientPhone} email={clientEmail} />}
    </Card>
  );
}
