import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';

import { useCurrentUser } from '@/api/currentUser';
import {
  Column,
  FilterChips,
  IconTile,
  ListGroup,
  ListRow,
  type Option,
  Row,
  Screen,
  Section,
  StackHeader,
  Tag,
  Text,
} from '@/components/ui';
import { formatPhone } from '@/lib/phone';
import { joinFacts } from '@/lib/text';
import { type ThemePreference, useThemeStore } from '@/theme';

import { ProfilePhoto } from '../components/ProfilePhoto';
import { SignOutButton } from '../components/SignOutButton';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Match my phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ProfileScreen() {
  const user = useCurrentUser();
  const themePreference = useThemeStore((state) => state.preference);
  const details = joinFacts(
    user.phone && formatPhone(user.phone),
    user.licenseNumber && `License ${user.licenseNumber}`,
  );
  const emergencyContact = joinFacts(
    user.emergencyContactName,
    formatPhone(user.emergencyContactPhone ?? ''),
  );

  return (
    <Screen header={<StackHeader title="Profile" />}>
      <Column align="center">
        <ProfilePhoto />
        <Column gap="none" align="center" style={{ alignSelf: 'stretch' }}>
          <Text variant="heading" align="center">
            {user.name}
          </Text>
          <Text variant="caption" align="center">
            {user.email}
          </Text>
          <Text variant="caption" align="center">
            {joinFacts(user.brokerage.name, user.office.name)}
          </Text>
        </Column>
        <Row wrap justify="center">
          {user.specialties.map((specialty) => (
            <Tag key={specialty} label={specialty} />
          ))}
        </Row>
      </Column>
      <ListGroup>
        <ListRow
          title="Your details"
          subtitle={details || 'Add the phone and license that go on your offers'}
          leading={<IconTile icon={UserRound} />}
          onPress={() => router.push('/profile/details')}
        />
        <ListRow
          title="Emergency contact"
          subtitle={emergencyContact || 'Add who to call if something happens'}
          leading={<IconTile icon={HeartPulse} />}
          onPress={() => router.push('/profile/emergency-contact')}
        />
        <ListRow
          title="Notifications"
          subtitle="Reminders, email and text messages"
          leading={<IconTile icon={Bell} />}
          onPress={() => router.push('/profile/notifications')}
        />
        <ListRow
          title="Security"
          subtitle="Passkeys, sign-in and devices"
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => router.push('/profile/security')}
        />
      </ListGroup>
      <Section title="Appearance">
        <FilterChips
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={(preference) => useThemeStore.setState({ preference })}
        />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
