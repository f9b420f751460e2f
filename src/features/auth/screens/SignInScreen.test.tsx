import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useLoginStore } from '@/api/login';
import { getDevice } from '@/device';
import { mockError, mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { AccountLinkScreen } from './AccountLinkScreen';
import { SignInScreen } from './SignInScreen';
import { redirectSystemPath } from '../sso';

// The two UUIDs of a verifier join to the example of RFC 7636, appendix B.
jest.mock('expo-crypto', () => {
  const verifierParts = ['dBjftJeZ4CVP-mB92K27uhb', 'UJU1p1r_wW1gFWFOEjXk'];
  let callCount = 0;
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: () => verifierParts[callCount++ % 2],
    digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
      jest.requireActual('node:crypto').createHash(algorithm).update(text).digest(encoding),
  };
});

const TOKENS = { userId: 'user-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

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
  const requests = mockResponse('post', '/auth/mfa', TOKENS);
  await submitPassword();

  fireEvent.changeText(await screen.findByTestId('otp_input_0'), '123456');

  await waitFor(() => expect(useLoginStore.getState().login).not.toBeNull());
  expect(requests.map(({ body }) => body)).toEqual([
    { challengeId: 'challenge-1', code: '123456', deviceName: 'Test phone' },
  ]);
});

it('submits a recovery code in place of an authenticator code', async () => {
  mockResponse('post', '/auth/login', {
    challengeId: 'challenge-1',
    method: 'authenticator',
    hasRecoveryCodes: true,
  });
  const requests = mockResponse('post', '/auth/mfa', TOKENS);
  await submitPassword();

  await userEvent.press(await screen.findByRole('button', { name: 'Use a recovery code' }));
  fireEvent.changeText(screen.getByLabelText('Recovery code'), 'AB23-CD45-EF67');
  await userEvent.press(screen.getByRole('button', { name: 'Use this code' }));

  await waitFor(() => expect(useLoginStore.getState().login).toEqual(TOKENS));
  expect(requests[0]?.body).toMatchObject({ code: 'AB23-CD45-EF67' });
});

describe('single sign-on', () => {
  async function returnFromProvider(link: string) {
    mockResponse('post', '/auth/lookup', { mode: 'sso', brokerageName: 'Northlake Realty' });
    const startRequests = mockResponse('post', '/auth/sso/start', {
      authorizationUrl: 'https://login.test/',
    });
    jest.mocked(getDevice().browser.openAuthSession).mockResolvedValue(link);
    await submitEmail('maya@northlake.example');
    await userEvent.press(await screen.findByRole('button', { name: 'Use my work account' }));
    return startRequests;
  }

  it('exchanges the code with the verifier of the challenge that it sent', async () => {
    const exchangeRequests = mockResponse('post', '/auth/sso/exchange', TOKENS);

    const startRequests = await returnFromProvider('dormer://sso?code=code-1');

    await waitFor(() => expect(useLoginStore.getState().login).toEqual(TOKENS));
    expect(exchangeRequests[0]?.body).toMatchObject({
      code: 'code-1',
      codeVerifier: 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
    });
    expect(startRequests[0]?.body).toMatchObject({
      redirectUri: 'dormer://sso',
      codeChallenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    });
  });

  it('explains a refusal', async () => {
    await returnFromProvider('dormer://sso?error=sso_not_a_member');

    expect(await screen.findByText(/has no access to Dormer/)).toBeVisible();
  });

  it.each([
    ['dormer://sso?code=code-1', null],
    ['exp://192.168.1.2:8081/--/sso?code=code-1', null],
    ['dormer://account-link?token=abc', 'dormer://account-link?token=abc'],
  ])('gives the router %s as %s', (path, expectedPath) => {
    expect(redirectSystemPath({ path })).toBe(expectedPath);
  });
});

describe('passkey', () => {
  async function pressPasskeyButton(deviceError: Error) {
    mockResponse('post', '/auth/passkey-challenges', {
      challengeId: 'challenge-1',
      challenge: 'abc',
      rpId: 'api.test',
    });
    jest.mocked(getDevice().passkeys.get).mockRejectedValue(deviceError);
    renderScreen(<SignInScreen />, { user: null });
    await userEvent.press(screen.getByRole('button', { name: 'Use a passkey' }));
    await waitFor(() => expect(getDevice().passkeys.get).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeEnabled());
  }

  it.each([
    ['iOS', Object.assign(new Error('The operation couldn’t be completed.'), { code: 'ERR_USER_CANCELLED' })],
    ['Android', Object.assign(new Error('UserCancelled'), { code: 'Passkey Get' })],
  ])('shows no error after a cancellation on %s', async (_platform, deviceError) => {
    await pressPasskeyButton(deviceError);

    expect(screen.queryByText(/couldn’t use a passkey/)).toBeNull();
  });

  it('explains a failure of the phone', async () => {
    await pressPasskeyButton(new Error('NotConfigured'));

    expect(await screen.findByText(/couldn’t use a passkey/)).toBeVisible();
  });

  it('is not offered on a phone without passkeys', () => {
    jest.mocked(getDevice().passkeys.isSupported).mockReturnValue(false);

    renderScreen(<SignInScreen />, { user: null });

    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });
});

describe('emailed link', () => {
  const openLink = () => renderScreen(<AccountLinkScreen />, { user: null, routeParams: { token: 'abc' } });

  it('says how to replace an expired one', async () => {
    mockError('post', '/auth/account-links/lookup', 410, 'link_expired');

    openLink();

    expect(await screen.findByText('This link has expired')).toBeVisible();
  });

  it('sends a member without a second factor to an admin', async () => {
    mockResponse('post', '/auth/account-links/lookup', {
      purpose: 'password_reset',
      brokerageName: 'Northlake Realty',
      factors: { hasAuthenticator: false, passkeyCount: 0, recoveryCodeCount: 0 },
    });

    openLink();

    expect(await screen.findByText('Ask an admin to reset your sign-in')).toBeVisible();
  });
});
