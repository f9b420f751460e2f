import { useCurrentUser } from '@/api/currentUser';
import {
  Avatar,
  Button,
  Column,
  FilterChips,
  type Option,
  Screen,
  Section,
  StackHeader,
  Text,
} from '@/components/ui';
import { signOut } from '@/features/auth';
import { joinFacts } from '@/lib/text';
import { type ThemePreference, useThemeStore } from '@/theme';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Match my phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ProfileScreen() {
  const user = useCurrentUser();
  const themePreference = useThemeStore((state) => state.preference);
  return (
    <Screen header={<StackHeader title="Profile" />}>
      <Column gap="xs" align="center">
        <Avatar name={user.name} size={80} />
        <Text variant="heading">{user.name}</Text>
        <Text variant="caption">{joinFacts(user.brokerage.name, user.office.name)}</Text>
      </Column>
      <Section title="Appearance">
        <FilterChips
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={(preference) => useThemeStore.setState({ preference })}
        />
      </Section>
      <Button variant="destructive" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
