import { useLocalSearchParams } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { RosterProfile } from '@/api/generated/api.schemas';
import {
  Avatar,
  Button,
  Card,
  Column,
  DetailSkeleton,
  IconTile,
  ListGroup,
  ListRow,
  openLink,
  QueryBoundary,
  Row,
  Screen,
  Section,
  StackHeader,
  Tag,
  Text,
  ValueRow,
} from '@/components/ui';
import { getMemberPhotoPath } from '@/lib/memberPhoto';
import { formatPhone } from '@/lib/phone';
import { capitalize, joinFacts } from '@/lib/text';

import { ContactButtons } from '../components/ContactButtons';
import { ReferralSheet } from '../components/ReferralSheet';
import { useRosterProfileQuery } from '../hooks/rosterQueries';

const AVATAR_SIZE = 88;
const ERROR_MESSAGES = { not_found: 'They’re no longer on the roster.' };

export function RosterProfileScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const user = useCurrentUser();
  const query = useRosterProfileQuery(memberId);
  const [isReferring, setIsReferring] = useState(false);
  const canRefer = query.data !== undefined && memberId !== user.id;

  return (
    <Screen
      header={<StackHeader />}
      onRefresh={query.refetch}
      footer={
        canRefer && <Button icon={Handshake} label="Refer a client" onPress={() => setIsReferring(true)} />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />} errorMessages={ERROR_MESSAGES}>
        {(profile) => (
          <>
            <Profile profile={profile} />
            {isReferring && <ReferralSheet recipient={profile} onClose={() => setIsReferring(false)} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function Profile({ profile }: { profile: RosterProfile }) {
  const { name, phone, email, specialties, licenseNumber, emergencyContact } = profile;
  return (
    <>
      <Card>
        <Column align="center" gap="xs">
          <Avatar name={name} photoPath={getMemberPhotoPath(profile)} size={AVATAR_SIZE} />
          <Text variant="heading" align="center">
            {name}
          </Text>
          <Text color="foregroundMuted" align="center">
            {joinFacts(capitalize(profile.role), profile.officeName)}
          </Text>
        </Column>
        {specialties.length > 0 && (
          <Row wrap justify="center">
            {specialties.map((specialty) => (
              <Tag key={specialty} label={specialty} />
            ))}
          </Row>
        )}
        <ContactButtons name={name} phone={phone} email={email} />
      </Card>
      <ListGroup>
        {phone && <ValueRow label="Phone" value={formatPhone(phone)} />}
        <ValueRow label="Email" value={email} />
        {licenseNumber && <ValueRow label="License" value={licenseNumber} />}
      </ListGroup>
      {emergencyContact && (
        <Section title="Emergency contact">
          <ListGroup>
            <ListRow
              title={emergencyContact.name}
              subtitle={formatPhone(emergencyContact.phone)}
              leading={<IconTile icon={HeartPulse} color="negative" />}
              trailing={
                <Text variant="bodyStrong" color="accent">
                  Call
                </Text>
              }
              onPress={() => openLink(`tel:${emergencyContact.phone}`)}
            />
          </ListGroup>
        </Section>
      )}
    </>
  );
}
