import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { useCurrentUser } from '@/api/currentUser';
import { signOutDevice, signOutOtherDevices } from '@/api/generated/api';
import type { SignedInDevice, SignedInDeviceSignInMethod } from '@/api/generated/api.schemas';
import {
  Button,
  confirmAction,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  showError,
  showSuccess,
  StackHeader,
  Tag,
  Text,
} from '@/components/ui';
import { formatInstant } from '@/lib/dates';

import { useDevicesQuery, useSecurityRefetch } from '../hooks/securityQueries';

const METHOD_LABELS: Record<SignedInDeviceSignInMethod, string> = {
  password: 'Password',
  passkey: 'Passkey',
  sso: 'Work account',
};

export function DevicesScreen() {
  const { timezone } = useCurrentUser().office;
  const query = useDevicesQuery();
  const refetchSecurity = useSecurityRefetch();
  const signOut = useMutation({
    mutationFn: (device?: SignedInDevice) =>
      (device ? signOutDevice(device.id) : signOutOtherDevices()).then(refetchSecurity),
    onSuccess: () => showSuccess('Signed out'),
    onError: (error) => showError(error),
  });

  /** Without `device`, signs out every other one. */
  async function confirmSignOut(device?: SignedInDevice) {
    const isConfirmed = await confirmAction({
      title: `Sign out ${device ? (device.deviceName ?? 'this device') : 'all other devices'}?`,
      message: 'Access there ends right away.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate(device);
  }

  function renderDevice(device: SignedInDevice) {
    const name = device.deviceName ?? 'Unnamed device';
    const activity = device.isCurrent
      ? 'Active now'
      : `Active ${formatInstant(device.lastActiveAt, timezone)}`;
    return (
      <ListRow
        title={name}
        subtitle={`${activity}\n${METHOD_LABELS[device.signInMethod]} sign-in`}
        leading={<IconTile icon={Smartphone} color={device.isCurrent ? 'accent' : 'foregroundMuted'} />}
        action={
          device.isCurrent ? (
            <Tag label="This phone" tone="positive" />
          ) : (
            <Button
              variant="link"
              label="Sign out"
              accessibilityLabel={`Sign out ${name}`}
              onPress={() => confirmSignOut(device)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title="Signed-in devices" />}
      scrolls={false}
      footer={
        query.data?.some((device) => !device.isCurrent) && (
          <Button
            variant="destructive"
            label="Sign out all others"
            isLoading={signOut.isPending}
            onPress={() => confirmSignOut()}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={renderDevice}
        header={<Text color="foregroundMuted">Sign out anything you don’t recognize or no longer have.</Text>}
        empty={null}
      />
    </Screen>
  );
}
