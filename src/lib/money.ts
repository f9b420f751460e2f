const MAX_DOLLAR_DIGITS = 10;

/** Returns `$492,500`, or `$492,500.25` when there are cents. */
export function formatCents(amountCents: number): string {
  const fractionDigits = amountCents % 100 === 0 ? 0 : 2;
  return (amountCents / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Formats a partly typed or pasted amount, keeping an unfinished decimal part. */
export function formatMoneyInput(text: string): string {
  const [dollars = '', cents] = text.replace(/[^\d.]/g, '').split('.');
  if (dollars === '' && cents === undefined) return '';
  const formattedDollars = formatCents(Number(dollars.slice(0, MAX_DOLLAR_DIGITS)) * 100);
  return cents === undefined ? formattedDollars : `${formattedDollars}.${cents.slice(0, 2)}`;
}

export function parseMoneyInput(text: string): number | null {
  const digits = formatMoneyInput(text).replace(/[$,]/g, '');
  return digits === '' ? null : Math.round(Number(digits) * 100);
}
