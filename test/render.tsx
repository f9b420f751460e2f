import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { currentUserQueryOptions } from '@/api/currentUser';
import type { CurrentUser } from '@/api/generated/api.schemas';
import { useLoginStore } from '@/api/login';
import { createQueryClient } from '@/api/queryClient';
import { MutationQueueProvider } from '@/offline/MutationQueueProvider';

import { buildCurrentUser } from './factories';

interface RenderOptions {
  /** `null` renders signed out. */
  user?: CurrentUser | null;
  routeParams?: Record<string, string>;
}

export function renderScreen(
  element: ReactElement,
  { user = buildCurrentUser(), routeParams = {} }: RenderOptions = {},
) {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults([], { retry: false });
  jest.mocked(useLocalSearchParams).mockReturnValue(routeParams);
  if (user) {
    queryClient.setQueryData(currentUserQueryOptions.queryKey, user);
    useLoginStore.setState({
      isRestored: true,
      login: { userId: user.id, accessToken: 'access-1', refreshToken: 'refresh-1' },
    });
  }
  return {
    queryClient,
    ...render(
      <QueryClientProvider client={queryClient}>
        {user ? <MutationQueueProvider userId={user.id}>{element}</MutationQueueProvider> : element}
      </QueryClientProvider>,
    ),
  };
}
