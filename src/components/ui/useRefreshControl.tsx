import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/offline/useIsOnline';
import { useColors } from '@/theme';

/** The spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.foregroundMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
