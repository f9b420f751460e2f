import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useLoginStore } from '@/api/login';
import { mockError, mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { SignInScreen } from './SignInScreen';

async function submitEmail(email: string) {
  renderScreen(<SignInScreen />, { user: null });
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

async function submitPassword() {
  mockResponse('post', '/auth/lookup', { mode: 'password', brokerageName: 'Northlake Realty' });
  await submitEmail('maya@northlake.example');
  fireEvent.changeText(await screen.findByLabelText('Password'), 'a password');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('shows a malformed email under its field', async () => {
  await submitEmail('maya');

  expect(await screen.findByText('Enter an email address, like name@example.com.')).toBeVisible();
});

it('says that an unknown brokerage does not use the app', async () => {
  mockError('post', '/auth/lookup', 404, 'brokerage_not_found');

  await submitEmail('maya@other.example');

  expect(await screen.findByText('Your brokerage does not use the app')).toBeVisible();
});

it('explains a wrong password', async () => {
  mockError('post', '/auth/login', 401, 'invalid_credentials');

  await submitPassword();

  expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
});

it('submits a pasted code once', async () => {
  mockResponse('post', '/auth/login', { challengeId: 'challenge-1' });
  const requests = mockResponse('post', '/auth/mfa', {
    userId: 'user-1',
    accessToken: 'a',
    refreshToken: 'r',
  });
  await submitPassword();

  fireEvent.changeText(await screen.findByTestId('otp_input_0'), '123456');

  await waitFor(() => expect(useLoginStore.getState().login).not.toBeNull());
  expect(requests.map(({ body }) => body)).toEqual([
    { challengeId: 'challenge-1', code: '123456', deviceName: 'Test phone' },
  ]);
});
