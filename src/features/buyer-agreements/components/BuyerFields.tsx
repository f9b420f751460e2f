import Plus from 'lucide-react-native/icons/plus';
import { type Control, type FieldValues, useFieldArray } from 'react-hook-form';

import { EmailField, PhoneField, TextField } from '@/components/form';
import { Button, Card, Row, Text } from '@/components/ui';

import { type AgreementValues, buildBuyerValues, MAX_BUYER_COUNT } from '../agreementForm';

export function BuyerFields({ control }: { control: Control<AgreementValues, unknown, FieldValues> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'buyers' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          {fields.length > 1 && (
            <Row justify="space-between">
              <Text variant="bodyStrong">Buyer {index + 1}</Text>
              <Button
                variant="link"
                label="Remove"
                accessibilityLabel={`Remove buyer ${index + 1}`}
                onPress={() => remove(index)}
              />
            </Row>
          )}
          <TextField
            control={control}
            name={`buyers.${index}.name`}
            label="Full name"
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
          />
          <EmailField
            control={control}
            name={`buyers.${index}.email`}
            label="Email"
            placeholder="For the signing link"
            autoComplete="off"
          />
          <PhoneField
            control={control}
            name={`buyers.${index}.phone`}
            label="Phone"
            placeholder="Optional"
            autoComplete="off"
          />
        </Card>
      ))}
      {fields.length < MAX_BUYER_COUNT && (
        <Button
          variant="secondary"
          compact
          icon={Plus}
          label="Add a buyer"
          onPress={() => append(buildBuyerValues())}
        />
      )}
    </>
  );
}
