import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listAddressSuggestions } from '@/api/generated/api';
import type { AddressSuggestion } from '@/api/generated/api.schemas';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const MIN_SEARCH_LENGTH = 3;

/** Returns no suggestions while offline or after a failure, since a typed address is always allowed. */
export function useAddressSuggestions(typedText: string): AddressSuggestion[] {
  const search = useDebouncedValue(typedText.trim());
  const { data } = useQuery({
    queryKey: ['addresses', 'suggestions', search],
    queryFn: ({ signal }) =>
      search.length < MIN_SEARCH_LENGTH ? { items: [] } : listAddressSuggestions({ search }, { signal }),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });
  return typedText.trim().length < MIN_SEARCH_LENGTH ? [] : (data?.items ?? []);
}
