import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { Linking } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { Icon, ListGroup, ListRow, Screen, Section, TabHeader } from '@/components/ui';
import { NationalListRow, useNationalListAlert } from '@/features/dnc';
import { formatPhone } from '@/lib/phone';

import { OfficeTiles } from '../components/OfficeTiles';

export function OfficeScreen() {
  const { brokerage, office, role } = useCurrentUser();
  const nationalListAlert = useNationalListAlert();
  return (
    <Screen header={<TabHeader overline={office.name} title="Office" />}>
      <OfficeTiles />
      <Section title="Manage">
        <ListGroup>
          <ListRow
            title="Profile and security"
            subtitle="Your details, sign-in and appearance"
            leading={<Icon icon={UserRound} />}
            onPress={() => router.push('/profile')}
          />
          {role !== 'agent' && (
            <ListRow
              title="Admin settings"
              subtitle="Members, offices and integrations"
              leading={<Icon icon={Settings} />}
              onPress={() => router.push('/admin')}
            />
          )}
          {nationalListAlert && <NationalListRow {...nationalListAlert} />}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow title={brokerage.name} subtitle={office.postalAddress} leading={<Icon icon={MapPin} />} />
        {office.phone && (
          <ListRow
            title="Call the office"
            subtitle={formatPhone(office.phone)}
            leading={<Icon icon={Phone} />}
            onPress={() => Linking.openURL(`tel:${office.phone}`)}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
