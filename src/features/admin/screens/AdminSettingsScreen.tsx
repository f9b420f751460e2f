import { router } from 'expo-router';

import { useCurrentUser } from '@/api/currentUser';
import { IconTile, ListGroup, ListRow, Screen, Section, StackHeader } from '@/components/ui';

import { ADMIN_LINKS, ADMIN_SECTIONS } from '../adminLinks';
import { SetupChecklist } from '../components/SetupChecklist';

export function AdminSettingsScreen() {
  const user = useCurrentUser();
  const allowedLinks = ADMIN_LINKS.filter(
    ({ roles, feature }) => roles.includes(user.role) && (!feature || user.brokerage.features[feature]),
  );
  const sections = ADMIN_SECTIONS.map((title) => ({
    title,
    links: allowedLinks.filter((link) => link.section === title),
  }));
  return (
    <Screen header={<StackHeader title="Admin settings" subtitle={user.brokerage.name} />}>
      <SetupChecklist />
      {sections
        .filter(({ links }) => links.length > 0)
        .map(({ title, links }) => (
          <Section key={title} title={title}>
            <ListGroup>
              {links.map((link) => (
                <ListRow
                  key={link.path}
                  title={link.title}
                  subtitle={link.description}
                  leading={<IconTile icon={link.icon} />}
                  onPress={() => router.push(link.path)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
    </Screen>
  );
}
