/** The realtime connection. An event carries no content: it only says which queries to refetch. */
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { buildApiUrl } from './client';
import { currentUserQueryOptions } from './currentUser';
import { useLoginStore } from './login';

const MAX_RECONNECTION_DELAY_MS = 30_000;

const useSocketStore = create<{ socket: Socket | null }>(() => ({ socket: null }));

/** Keeps a socket open while the calling component is mounted. */
export function useSocketConnection(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const getAccessToken = () => useLoginStore.getState().login?.accessToken;
    let sentAccessToken: string | undefined;
    const socket = io(buildApiUrl(''), {
      transports: ['websocket'],
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      auth(sendCredentials) {
        sentAccessToken = getAccessToken();
        sendCredentials({ accessToken: sentAccessToken });
      },
    });

    // Socket.IO does not retry a refusal. A request renews the token, or finds that access has ended.
    function checkLogin() {
      if (!socket.active) void queryClient.invalidateQueries({ queryKey: currentUserQueryOptions.queryKey });
    }
    socket.on('connect_error', () => {
      const wasRenewedDuringHandshake = getAccessToken() !== sentAccessToken;
      if (!socket.active && wasRenewedDuringHandshake) socket.connect();
      else checkLogin();
    });
    socket.on('disconnect', checkLogin);
    socket.on('login:ended', () => socket.disconnect());
    socket.io.on('reconnect', () => void queryClient.invalidateQueries());
    const unsubscribe = useLoginStore.subscribe(({ login }) => {
      if (login && !socket.active) socket.connect();
    });
    useSocketStore.setState({ socket });

    return () => {
      unsubscribe();
      socket.off().disconnect();
      useSocketStore.setState({ socket: null });
    };
  }, [queryClient]);
}

/** Refetches the queries under `queryKeys` whenever the server sends `eventName`. */
export function useSocketInvalidation(eventName: string, ...queryKeys: QueryKey[]): void {
  const queryClient = useQueryClient();
  const socket = useSocketStore((state) => state.socket);
  const invalidateQueries = useEffectEvent(() => {
    for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
  });

  useEffect(() => {
    const listener = () => invalidateQueries();
    socket?.on(eventName, listener);
    return () => void socket?.off(eventName, listener);
  }, [socket, eventName]);
}
