import { queryOptions, useQuery } from '@tanstack/react-query';

import { getMe } from './generated/api';
import type { CurrentUser } from './generated/api.schemas';

export const currentUserQueryOptions = queryOptions({ queryKey: ['me'], queryFn: () => getMe() });

/** For signed-in screens, which render only after the member has loaded. */
export function useCurrentUser(): CurrentUser {
  const { data } = useQuery({ ...currentUserQueryOptions, refetchOnMount: false });
  if (!data) throw new Error('useCurrentUser was called outside SignedInLayout');
  return data;
}
