import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { saveLogin } from './login';
import { createQueryClient } from './queryClient';
import { useSocketConnection } from './socket';

const mockListeners = new Map<string, () => void>();
const mockSocket = {
  active: true,
  io: { on: jest.fn() },
  on: (eventName: string, listener: () => void) => mockListeners.set(eventName, listener),
  off: () => ({ disconnect: jest.fn() }),
  connect: jest.fn(),
};
jest.mock('socket.io-client', () => ({ io: jest.fn(() => mockSocket) }));

async function startHandshake() {
  await saveLogin({ userId: 'user-1', accessToken: 'expired-access', refreshToken: 'old-refresh' });
  mockSocket.active = true;
  mockSocket.connect.mockClear();
  const queryClient = createQueryClient();
  renderHook(useSocketConnection, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  const auth = jest.mocked(io).mock.lastCall?.[1]?.auth;
  if (typeof auth === 'function') auth(jest.fn());
}

function refuseHandshake() {
  mockSocket.active = false;
  mockListeners.get('connect_error')?.();
}

it('connects again when the refused token was renewed during the handshake', async () => {
  await startHandshake();
  await saveLogin({ userId: 'user-1', accessToken: 'new-access', refreshToken: 'new-refresh' });

  refuseHandshake();

  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

it('does not connect again with the refused token', async () => {
  await startHandshake();

  refuseHandshake();

  expect(mockSocket.connect).not.toHaveBeenCalled();
});
