import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { useLoginStore } from '@/api/login';
import { getDevice } from '@/device';
import { useUnsentChangeCount } from '@/offline/useMutationQueue';
import { mockError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { renderScreen } from '@test/render';

import { ChangePasswordScreen, DevicesScreen, ProfileDetailsScreen, ProfileScreen, SecurityScreen } from '.';

jest.mock('@/offline/useMutationQueue', () => ({
  ...jest.requireActual('@/offline/useMutationQueue'),
  useUnsentChangeCount: jest.fn(() => 0),
}));

const pressButton = async (name: string) => userEvent.press(await screen.findByRole('button', { name }));

it('warns of unsent changes and stays signed in when the member declines', async () => {
  jest.mocked(useUnsentChangeCount).mockReturnValue(2);
  jest.mocked(getDevice().confirmAction).mockResolvedValue(false);
  renderScreen(<ProfileScreen />);

  await pressButton('Sign out');

  expect(getDevice().confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Sign out with 2 unsent changes?' }),
  );
  expect(useLoginStore.getState().login).not.toBeNull();
});

it('offers the file picker for a photo when the camera is denied', async () => {
  jest.mocked(getDevice().files.takePhoto).mockResolvedValue({ status: 'denied' });
  renderScreen(<ProfileScreen />);

  await pressButton('Change photo');
  await pressButton('Take a photo');

  await waitFor(() =>
    expect(getDevice().files.pickDocuments).toHaveBeenCalledWith({ mimeTypes: ['image/*'], multiple: false }),
  );
});

it('saves specialties as a list and blank fields as null', async () => {
  const requests = mockResponse('patch', '/me', buildCurrentUser());
  renderScreen(<ProfileDetailsScreen />);

  fireEvent.changeText(screen.getByLabelText('Specialties'), 'Condos, , First-time buyers ');
  await pressButton('Save');

  await waitFor(() => expect(toast.success).toHaveBeenCalled());
  expect(requests[0]?.body).toEqual({
    name: 'Maya Olson',
    phone: null,
    licenseNumber: null,
    specialties: ['Condos', 'First-time buyers'],
  });
});

describe('a change that needs a fresh sign-in', () => {
  async function submitNewPassword() {
    mockError('put', '/auth/password', 403, 'fresh_sign_in_required');
    renderScreen(<ChangePasswordScreen />);
    fireEvent.changeText(screen.getByLabelText('New password'), 'maple syrup on the porch');
    await pressButton('Change password');
    await screen.findByText('Confirm it’s you');
  }

  it('is sent again after the sign-in, and the phone keeps its tokens', async () => {
    await submitNewPassword();
    mockResponse('post', '/auth/login', { challengeId: 'challenge-1', method: 'email' });
    mockResponse('post', '/auth/mfa', {
      userId: 'user-1',
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
    const reauthenticationRequests = mockResponse('post', '/auth/reauthentication', null);
    const retryRequests = mockResponse('put', '/auth/password', null);

    fireEvent.changeText(screen.getByLabelText('Password'), 'the old password');
    await pressButton('Continue');
    fireEvent.changeText(await screen.findByTestId('otp_input_0'), '123456');

    await waitFor(() => expect(retryRequests[0]?.body).toEqual({ password: 'maple syrup on the porch' }));
    expect(reauthenticationRequests[0]?.body).toEqual({ refreshToken: 'refresh-2' });
    expect(useLoginStore.getState().login?.refreshToken).toBe('refresh-1');
  });

  it('keeps the typed value when the sign-in is closed', async () => {
    await submitNewPassword();

    await pressButton('Close');

    expect(await screen.findByText(/Nothing changed/)).toBeVisible();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('maple syrup on the porch');
  });
});

it('offers no password settings under single sign-on', async () => {
  mockResponse('get', '/auth/factors', { hasAuthenticator: false, passkeyCount: 0, recoveryCodeCount: 0 });
  mockResponse('get', '/auth/passkeys', { items: [], nextCursor: null });
  const user = buildCurrentUser();

  renderScreen(<SecurityScreen />, {
    user: { ...user, brokerage: { ...user.brokerage, ssoEnforced: true } },
  });

  expect(await screen.findByText(/Nothing to type/)).toBeVisible();
  expect(screen.queryByText('Change password')).toBeNull();
});

it('signs out the chosen device', async () => {
  const device = { signInMethod: 'password', lastActiveAt: '2027-01-11T16:00:00Z' };
  mockResponse('get', '/me/devices', {
    items: [
      { ...device, id: 'device-1', deviceName: 'iPhone 17', isCurrent: true },
      { ...device, id: 'device-2', deviceName: 'Pixel 9', isCurrent: false },
    ],
    nextCursor: null,
  });
  const requests = mockResponse('delete', '/me/devices/device-2', null);
  renderScreen(<DevicesScreen />);

  await pressButton('Sign out Pixel 9');

  await waitFor(() => expect(toast.success).toHaveBeenCalled());
  expect(requests).toHaveLength(1);
});
