import { useQueryClient } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui';
import { getDevice } from '@/device';

import { usePermissionQuery } from '../hooks/useNotificationSettings';

/** Says whether this phone may show reminders while the app is closed. */
export function PermissionBanner() {
  const queryClient = useQueryClient();
  const { data: permission } = usePermissionQuery();

  async function requestPermission() {
    await getDevice().notifications.requestPermission();
    await queryClient.invalidateQueries();
  }

  switch (permission) {
    case 'granted':
      return <Banner tone="positive" icon={BellRing} title="Deadline reminders are on for this phone" />;
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon={BellOff}
          title="Notifications are off"
          message="Reminders show only inside Dormer."
          action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
        />
      );
    case 'undetermined':
      return (
        <Banner
          tone="accent"
          icon={BellRing}
          title="Get reminders on this phone"
          message="Even when Dormer is closed."
          action={{ label: 'Turn on', onPress: requestPermission }}
        />
      );
    case undefined:
      return null;
  }
}
