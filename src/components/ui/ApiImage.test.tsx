import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { saveLogin } from '@/api/login';
import { mockError, mockResponse } from '@test/api';

import { ApiImage } from './ApiImage';

it('loads again with a renewed token after an expired one', async () => {
  await saveLogin({ userId: 'user-1', accessToken: 'expired-access', refreshToken: 'old-refresh' });
  mockError('get', '/health/authenticated', 401, 'unauthenticated');
  mockResponse('post', '/auth/refresh', { userId: 'user-1', accessToken: 'new', refreshToken: 'new' });
  render(<ApiImage path="/listings/1/photo" />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'status 401' });

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.headers).toEqual({ Authorization: 'Bearer new' }),
  );
});
