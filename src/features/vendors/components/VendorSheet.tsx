import { z } from 'zod';

import { createVendor, findDuplicateVendors, updateVendor } from '@/api/generated/api';
import { type Vendor, VendorCategory, type VendorInput } from '@/api/generated/api.schemas';
import { useVendorCategoriesQuery } from '@/api/vendorQueries';
import { ChoiceField, EmailField, FormSheet, PhoneField, TextField, useZodForm } from '@/components/form';
import { confirmAction, QueryBoundary } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { formatPhone } from '@/lib/phone';
import { joinFacts } from '@/lib/text';
import {
  optionalEmailSchema,
  optionalPhoneSchema,
  optionalTextSchema,
  requireText,
  requireValue,
} from '@/lib/validation';

const schema = z.object({
  name: requireText('Enter the business name.'),
  category: requireValue(z.enum(VendorCategory), 'Choose a category.'),
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
  website: optionalTextSchema,
});

async function confirmNewVendor(input: VendorInput): Promise<boolean> {
  const { items: duplicates } = await findDuplicateVendors(input);
  if (duplicates.length === 0) return true;
  return confirmAction({
    title: 'This vendor may already be listed',
    message: duplicates
      .map(({ name, categoryLabel, phone, hidden }) =>
        joinFacts(name, categoryLabel, phone && formatPhone(phone), hidden && 'Hidden'),
      )
      .join('\n'),
    confirmLabel: 'Add anyway',
  });
}

export function VendorSheet({ vendor, onClose }: { vendor?: Vendor; onClose: () => void }) {
  const categoriesQuery = useVendorCategoriesQuery();
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema,
    defaultValues: {
      name: vendor?.name ?? '',
      category: vendor?.category ?? null,
      phone: formatPhone(vendor?.phone ?? ''),
      email: vendor?.email ?? '',
      website: vendor?.website ?? '',
    },
    onSubmit: async (input) => {
      if (vendor) await saveChange(updateVendor(vendor.id, input), 'Vendor saved');
      else if (await confirmNewVendor(input)) await saveChange(createVendor(input), 'Vendor added');
    },
  });
  const { control } = form;
  return (
    <FormSheet form={form} title={vendor ? 'Edit vendor' : 'Add a vendor'} onClose={onClose}>
      <TextField control={control} name="name" label="Business name" autoCapitalize="words" maxLength={200} />
      <QueryBoundary query={categoriesQuery}>
        {(categories) => (
          <ChoiceField
            control={control}
            name="category"
            label="Category"
            options={categories.map(({ category, label }) => ({ value: category, label }))}
          />
        )}
      </QueryBoundary>
      <PhoneField control={control} name="phone" label="Phone" />
      <EmailField control={control} name="email" label="Email" />
      <TextField
        control={control}
        name="website"
        label="Website"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
