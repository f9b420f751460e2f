import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Link from 'lucide-react-native/icons/link';
import PhoneOff from 'lucide-react-native/icons/phone-off';

import { useCurrentUser } from '@/api/currentUser';
import { GridTile, TileGrid } from '@/components/ui';
import { CommissionsTile } from '@/features/commissions';
import { RosterTile } from '@/features/roster';
import { VendorsTile } from '@/features/vendors';

export function OfficeTiles() {
  const { features } = useCurrentUser().brokerage;
  return (
    <TileGrid>
      {features.commissions && <CommissionsTile />}
      <GridTile
        icon={PhoneOff}
        title="Do Not Call"
        subtitle="Check before you call"
        onPress={() => router.push('/dnc')}
      />
      <RosterTile />
      {features.vendors && <VendorsTile />}
      <GridTile
        icon={Files}
        title="Documents"
        subtitle="Forms and policies"
        onPress={() => router.push('/company-documents')}
      />
      {features.resources && (
        <GridTile
          icon={Link}
          title="Resources"
          subtitle="Approved sites"
          onPress={() => router.push('/resources')}
        />
      )}
    </TileGrid>
  );
}
