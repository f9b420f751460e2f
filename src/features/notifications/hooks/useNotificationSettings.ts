import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getNotificationSettings, updateNotificationSettings } from '@/api/generated/api';
import type { ChannelSettingsInput } from '@/api/generated/api.schemas';
import { showError } from '@/components/ui';
import { getDevice } from '@/device';

const settingsKeys = {
  channels: ['notificationSettings', 'channels'],
  permission: ['notificationSettings', 'permission'],
} as const;

export function useNotificationSettingsQuery() {
  return useQuery({ queryKey: settingsKeys.channels, queryFn: () => getNotificationSettings() });
}

export function useChannelSettingsMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: ChannelSettingsInput) => updateNotificationSettings(input),
    // One at a time, so that an older response cannot replace a newer one.
    scope: { id: 'notificationSettings' },
    onSuccess: (settings) => queryClient.setQueryData(settingsKeys.channels, settings),
    onError: (error) => showError(error),
  });
}

/** Read again whenever the app returns to the foreground, as it does from the system's settings. */
export function usePermissionQuery() {
  return useQuery({
    queryKey: settingsKeys.permission,
    queryFn: () => getDevice().notifications.getPermission(),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
}
