import { QueryFallback, Screen, StackHeader } from '@/components/ui';

import { SsoConnectionForm } from '../components/SsoConnectionForm';
import { useSsoSettingsQuery } from '../hooks/adminQueries';

export function SsoConnectionScreen() {
  const query = useSsoSettingsQuery();
  if (query.data) return <SsoConnectionForm settings={query.data} />;
  return (
    <Screen header={<StackHeader title="Identity provider" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
