import { useQuery } from '@tanstack/react-query';

import { listOffices } from './generated/api';
import type { Office } from './generated/api.schemas';

async function listAllOffices(cursor?: string): Promise<Office[]> {
  const { items, nextCursor } = await listOffices({ cursor });
  return nextCursor ? [...items, ...(await listAllOffices(nextCursor))] : items;
}

/** Every office of the brokerage, for a picker. */
export function useOfficesQuery() {
  return useQuery({ queryKey: ['offices', 'all'], queryFn: () => listAllOffices() });
}
