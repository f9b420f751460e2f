import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { GridTile } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { useRosterSummaryQuery } from '../hooks/rosterQueries';

export function RosterTile() {
  const summary = useRosterSummaryQuery().data;
  return (
    <GridTile
      icon={Users}
      title="Roster"
      subtitle={summary ? formatCount(summary.memberCount, 'person', 'people') : 'Find a colleague'}
      onPress={() => router.push('/roster')}
    />
  );
}
