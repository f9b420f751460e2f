import { useQuery } from '@tanstack/react-query';

import { getHome } from '@/api/generated/api';

export function useHomeQuery() {
  return useQuery({ queryKey: ['home'], queryFn: () => getHome() });
}
