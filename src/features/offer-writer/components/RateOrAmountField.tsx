import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { MoneyField, NumberField } from '@/components/form';
import { Button } from '@/components/ui';

import { useWriter } from '../draft/WriterContext';

interface RateOrAmountFieldProps {
  label: string;
  term: 'downPayment' | 'compensation';
  hint?: string;
}

/** A term that is a percentage of the price or a dollar amount, never both. */
export function RateOrAmountField({ label, term, hint }: RateOrAmountFieldProps) {
  const { control, setValue } = useWriter().form;
  const rateName = `${term}BasisPoints` as const;
  const amountName = `${term}Cents` as const;
  const hasAmount = useWatch({ control, name: amountName, compute: (amountCents) => amountCents !== null });
  const hasRate = useWatch({ control, name: rateName, compute: (basisPoints) => basisPoints !== null });
  const [prefersAmount, setPrefersAmount] = useState(hasAmount);
  const isAmount = hasAmount || (prefersAmount && !hasRate);

  function switchUnit() {
    setValue(isAmount ? amountName : rateName, null);
    setPrefersAmount(!isAmount);
  }

  const switchButton = (
    <Button variant="link" label={isAmount ? 'Use percent' : 'Use dollars'} onPress={switchUnit} />
  );
  return isAmount ? (
    <MoneyField
      control={control}
      name={amountName}
      label={`${label} ($)`}
      hint={hint}
      trailing={switchButton}
    />
  ) : (
    <NumberField
      control={control}
      name={rateName}
      label={`${label} (%)`}
      hint={hint}
      decimalPlaces={2}
      scale={100}
      trailing={switchButton}
    />
  );
}
