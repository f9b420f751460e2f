/** The form values and wording of a change to a state's counting rule. `null` keeps the underlying rule. */
import { format, parseISO } from 'date-fns';
import { z } from 'zod';

import type { CountingOverride } from '@/api/generated/api.schemas';
import { capitalize, joinWithAnd } from '@/lib/text';

export const countingOverrideSchema = z.object({
  dayUnit: z.enum(['calendar', 'business']).nullable(),
  rollsForward: z.boolean().nullable(),
  endTime: z.string().nullable(),
});

export const NO_OVERRIDE: CountingOverride = { dayUnit: null, rollsForward: null, endTime: null };

/** Returns a sentence, or `null` if nothing is overridden. */
export function describeOverride({ dayUnit, rollsForward, endTime }: CountingOverride): string | null {
  const phrases = [
    dayUnit !== null && `periods count ${dayUnit} days`,
    rollsForward !== null && `a weekend or holiday deadline ${rollsForward ? 'moves forward' : 'stays'}`,
    endTime !== null && `days end at ${formatClockTime(endTime)}`,
  ].filter((phrase) => phrase !== false);
  return phrases.length > 0 ? `${capitalize(joinWithAnd(phrases))}.` : null;
}

/** Returns `5:00 PM` for `17:00` or `17:00:00`. */
export function formatClockTime(clockTime: string): string {
  return format(parseISO(`2000-01-01T${clockTime}`), 'h:mm a');
}
