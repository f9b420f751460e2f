import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';

import { useVendorCategoriesQuery } from '@/api/vendorQueries';
import { GridTile } from '@/components/ui';

export function VendorsTile() {
  const categories = useVendorCategoriesQuery().data ?? [];
  const totalCount = categories.reduce((sum, { vendorCount }) => sum + vendorCount, 0);
  return (
    <GridTile
      icon={Wrench}
      title="Vendors"
      subtitle={totalCount > 0 ? `${totalCount} recommended` : 'Rate and share'}
      onPress={() => router.push('/vendors')}
    />
  );
}
