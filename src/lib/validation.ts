/** The shapes of common fields, for instant feedback. The server decides what is valid. */
import { z } from 'zod';

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export function requireText(message: string) {
  return z.string().trim().min(1, message);
}

/** For an input that is `null` while empty: money, numbers, dates and choices. */
export function requireValue<Value>(schema: z.ZodType<Value, Value>, message: string) {
  return schema.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Turns a blank input into the `null` that the API expects. */
export const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : text));

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email(EMAIL_MESSAGE));

export const optionalEmailSchema = optionalTextSchema.pipe(z.email(EMAIL_MESSAGE).nullable());

export const optionalPhoneSchema = optionalTextSchema.refine(
  (phone) => phone === null || phone.startsWith('+') || phone.replace(/\D/g, '').length === 10,
  'Enter a 10-digit number',
);
