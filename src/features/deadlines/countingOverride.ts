/** The form values and wording of a change to a state's counting rule. `null` keeps the underlying rule. */
import { z } from 'zod';

import type { CountingOverride } from '@/api/generated/api.schemas';
import { formatClockTime } from '@/lib/dates';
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
