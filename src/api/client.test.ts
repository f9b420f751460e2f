import { http, HttpResponse } from 'msw';

import { API_URL, mockError, mockNetworkError, mockResponse, mockServer } from '@test/api';

import { getMe } from './generated/api';
import { saveLogin, useLoginStore } from './login';

const RENEWED_LOGIN = { userId: 'user-1', accessToken: 'new-access', refreshToken: 'new-refresh' };

beforeEach(async () => {
  await saveLogin({ userId: 'user-1', accessToken: 'expired-access', refreshToken: 'old-refresh' });
  mockServer.use(
    http.get(`${API_URL}/me`, ({ request }) =>
      request.headers.get('Authorization') === 'Bearer new-access'
        ? HttpResponse.json({ id: 'user-1' })
        : HttpResponse.json({ code: 'unauthenticated', message: 'expired' }, { status: 401 }),
    ),
  );
});

it('repeats a request after renewing an expired token', async () => {
  mockResponse('post', '/auth/refresh', RENEWED_LOGIN);

  expect(await getMe()).toEqual({ id: 'user-1' });
});

it('shares one refresh between concurrent requests', async () => {
  const refreshRequests = mockResponse('post', '/auth/refresh', RENEWED_LOGIN);

  await Promise.all([getMe(), getMe(), getMe()]);

  expect(refreshRequests).toHaveLength(1);
});

it('ends the login when the refresh is refused', async () => {
  mockError('post', '/auth/refresh', 401, 'unauthenticated');

  await expect(getMe()).rejects.toMatchObject({ status: 401 });

  expect(useLoginStore.getState().login).toBeNull();
});

it('keeps the login when the refresh gets no response', async () => {
  mockNetworkError('post', '/auth/refresh');

  await expect(getMe()).rejects.toMatchObject({ code: 'network' });

  expect(useLoginStore.getState().login?.refreshToken).toBe('old-refresh');
});

it('records an inactive subscription', async () => {
  mockError('get', '/me', 403, 'subscription_inactive');

  await expect(getMe()).rejects.toMatchObject({ status: 403 });

  expect(useLoginStore.getState().isSubscriptionInactive).toBe(true);
});
