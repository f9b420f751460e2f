import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Field, type FieldProps, PickerButton, useField } from '@/components/form';
import { Card, QueryBoundary, PropertyCardsSkeleton, Sheet } from '@/components/ui';
import { TransactionPicker, TransactionProperty, useTransaction } from '@/features/transactions';
import { spacing } from '@/theme';

import type { RequestValues } from '../requestForm';

export function TransactionField({ label, ...props }: FieldProps<RequestValues, string | null>) {
  const { value, setValue, errorMessage } = useField<RequestValues, string | null>(props);
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = () => setIsOpen(true);
  return (
    <Field label={label} hint={value ? 'Tap to choose another.' : undefined} errorMessage={errorMessage}>
      {value ? (
        <SelectedTransaction transactionId={value} onPress={openPicker} />
      ) : (
        <PickerButton
          label={label}
          valueText={null}
          placeholder="Choose"
          icon={ChevronDown}
          isOpen={isOpen}
          isInvalid={errorMessage !== undefined}
          onPress={openPicker}
        />
      )}
      {isOpen && (
        <Sheet title="Choose a transaction" onClose={() => setIsOpen(false)}>
          <TransactionPicker
            emptyMessage="You have no transactions yet. Use an address instead."
            onSelect={({ id }) => {
              setValue(id);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

function SelectedTransaction({ transactionId, onPress }: { transactionId: string; onPress: () => void }) {
  const query = useTransaction(transactionId);
  return (
    <QueryBoundary query={query} skeleton={<PropertyCardsSkeleton cardCount={1} />}>
      {(transaction) => (
        <Card style={{ padding: spacing.md }} onPress={onPress}>
          <TransactionProperty transaction={transaction} />
        </Card>
      )}
    </QueryBoundary>
  );
}
