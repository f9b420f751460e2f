import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { lookupListing } from '@/api/generated/api';
import type { Listing } from '@/api/generated/api.schemas';

export const MLS_TIMEOUT_MS = 8_000;

export interface ListingLookup {
  /** Resolves with `null` if the lookup fails or a later call replaces it. */
  lookUp: (mlsNumber: string) => Promise<Listing | null>;
  retry: () => Promise<Listing | null>;
  reset: () => void;
  listing: Listing | undefined;
  isPending: boolean;
  error: Error | null;
}

/** A mutation, because a lookup runs on demand and has to fail at once when offline. */
export function useListingLookup(): ListingLookup {
  const latestCallId = useRef(0);
  const mutation = useMutation({
    mutationFn: (mlsNumber: string) => lookupListing({ mlsNumber }, { timeout: MLS_TIMEOUT_MS }),
  });

  async function lookUp(mlsNumber: string) {
    const callId = ++latestCallId.current;
    const listing = await mutation.mutateAsync(mlsNumber).catch(() => null);
    return callId === latestCallId.current ? listing : null;
  }

  function reset() {
    latestCallId.current++;
    mutation.reset();
  }

  return {
    lookUp,
    retry: () => lookUp(mutation.variables ?? ''),
    reset,
    listing: mutation.data,
    isPending: mutation.isPending,
    error: mutation.error,
  };
}
