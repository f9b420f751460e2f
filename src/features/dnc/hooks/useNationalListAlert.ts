import { useNationalListQuery } from './dncQueries';

/** Returns the oldest area code's age when the list needs an update, with `null` for an empty list. */
export function useNationalListAlert(): { ageDays: number | null } | undefined {
  const areaCodes = useNationalListQuery().data?.areaCodes;
  if (areaCodes?.length === 0) return { ageDays: null };
  const staleAges = areaCodes?.filter(({ isStale }) => isStale).map(({ ageDays }) => ageDays) ?? [];
  return staleAges.length > 0 ? { ageDays: Math.max(...staleAges) } : undefined;
}
