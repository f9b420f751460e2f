import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Listing } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui';
import { ListingLookupResult, MlsNumberField, useListingLookup } from '@/features/listings';

import type { TransactionForm } from '../transactionForm';

const PREFILLED_NAMES = ['address', 'city', 'stateCode', 'postalCode', 'priceCents'] as const;

function getPrefill(listing: Listing | null) {
  return {
    address: listing?.address ?? '',
    city: listing?.city ?? '',
    stateCode: listing?.stateCode ?? '',
    postalCode: listing?.postalCode ?? '',
    priceCents: listing?.listPriceCents ?? null,
  };
}

/** Fills the fields that are empty or hold an earlier listing's values. What the agent typed stays. */
export function ListingLookup({ form }: { form: TransactionForm }) {
  const lookup = useListingLookup();
  const mlsNumber = useWatch({ control: form.control, name: 'mlsNumber' }).trim();
  const [lookedUpNumber, setLookedUpNumber] = useState<string | null>(null);
  const previousPrefill = useRef(getPrefill(null));

  async function fillFromListing() {
    if (mlsNumber === '') return;
    Keyboard.dismiss();
    setLookedUpNumber(mlsNumber);
    const listing = await lookup.lookUp(mlsNumber);
    if (!listing) return;
    const prefill = getPrefill(listing);
    for (const name of PREFILLED_NAMES) {
      const value = form.getValues(name);
      if (value && value !== previousPrefill.current[name]) continue;
      form.setValue(name, prefill[name], { shouldDirty: true });
      form.clearErrors(name);
    }
    previousPrefill.current = prefill;
  }

  return (
    <>
      <MlsNumberField
        control={form.control}
        name="mlsNumber"
        label="MLS number"
        placeholder="Optional"
        hint="Fills in the address, price, photo and listing agent."
        onSubmitEditing={() => void fillFromListing()}
        trailing={mlsNumber !== '' && <Button variant="link" label="Look up" onPress={fillFromListing} />}
      />
      {mlsNumber === lookedUpNumber && <ListingLookupResult lookup={lookup} onRetry={fillFromListing} />}
    </>
  );
}
