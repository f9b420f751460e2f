import { useState } from 'react';
import { z } from 'zod';

import { updateSellerCosts } from '@/api/generated/api';
import type { ReceivedOfferOverview } from '@/api/generated/api.schemas';
import { FormSheet, MoneyField, NumberField, useZodForm } from '@/components/form';
import { Button, ListGroup, ListRow } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';

const costsSchema = z.object({
  listingFeeBasisPoints: z.number().nullable(),
  closingCostBasisPoints: z.number().nullable(),
  mortgagePayoffCents: z.number().nullable(),
  otherCostCents: z.number().nullable(),
});

export function SellerCostsRow({ overview }: { overview: ReceivedOfferOverview }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          title="Seller’s costs"
          subtitle={overview.comparison.netNote}
          action={
            <Button
              variant="link"
              label="Edit"
              accessibilityLabel="Edit seller’s costs"
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </ListGroup>
      {isEditing && <SellerCostsSheet overview={overview} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function SellerCostsSheet({ overview, onClose }: { overview: ReceivedOfferOverview; onClose: () => void }) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema: costsSchema,
    defaultValues: overview.sellerCosts,
    onSubmit: (costs) => saveChange(updateSellerCosts(overview.transaction.id, costs), 'Estimates updated'),
  });
  const { control } = form;
  return (
    <FormSheet form={form} title="Seller’s costs" onClose={onClose}>
      <NumberField
        control={control}
        name="listingFeeBasisPoints"
        label="Listing fee"
        hint="Your side only. Each offer has its own buyer’s broker pay."
        decimalPlaces={2}
        scale={100}
        unit="%"
      />
      <NumberField
        control={control}
        name="closingCostBasisPoints"
        label="Closing costs"
        hint="Transfer tax, title and settlement, as a share of the price."
        decimalPlaces={2}
        scale={100}
        unit="%"
      />
      <MoneyField
        control={control}
        name="mortgagePayoffCents"
        label="Mortgage payoff"
        hint="Enter $0 if there’s none."
      />
      <MoneyField control={control} name="otherCostCents" label="Other costs" />
    </FormSheet>
  );
}
