/** Formats a US number, whole or partly typed, as `(612) 555-0142`. Any other number is left as it is. */
export function formatPhone(text: string): string {
  if (/^\+(?!1)/.test(text)) return text;
  const digits = text.replace(/\D/g, '').replace(/^1/, '');
  if (digits.length <= 3) return digits;
  if (digits.length <= 6) return `(${digits.slice(0, 3)}) ${digits.slice(3)}`;
  return `(${digits.slice(0, 3)}) ${digits.slice(3, 6)}-${digits.slice(6)}`;
}
