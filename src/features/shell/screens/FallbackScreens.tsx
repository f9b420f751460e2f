import { type ErrorBoundaryProps, router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import { View } from 'react-native';

import { EmptyState, Screen } from '@/components/ui';
import { clearStoredQueryCache } from '@/offline/queryCacheStorage';
import { useColors } from '@/theme';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title="This link leads nowhere"
        message="It may be old, or meant for a newer version of Dormer."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

/** Renders outside the root layout's providers. The retry drops the cache, in case cached data caused the crash. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyState
        icon={CircleAlert}
        iconColor="negative"
        title="Something went wrong"
        message="Your drafts and unsent changes are still on this phone."
        action={{ label: 'Reload Dormer', onPress: () => clearStoredQueryCache().then(retry) }}
      />
    </View>
  );
}
