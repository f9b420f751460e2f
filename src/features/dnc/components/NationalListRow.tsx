import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Icon, ListRow } from '@/components/ui';

import { formatListAge } from '../dncText';

/** For staff, while `useNationalListAlert` reports that the list is missing or stale. */
export function NationalListRow({ ageDays }: { ageDays: number | null }) {
  return (
    <ListRow
      title="Update national list"
      subtitle={ageDays === null ? 'No Do Not Call list is loaded' : `Last updated ${formatListAge(ageDays)}`}
      leading={<Icon icon={TriangleAlert} color="warning" />}
      onPress={() => router.push('/admin/dnc')}
    />
  );
}
