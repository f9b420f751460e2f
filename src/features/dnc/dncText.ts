import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';

import type { DncEntry, DncInquiry } from '@/api/generated/api.schemas';
import type { IconComponent } from '@/components/ui';
import { formatDate, getCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

interface ResultDisplay {
  headline: string;
  label: string;
  tone: 'positive' | 'warning' | 'negative';
  icon: IconComponent;
}

export const RESULT_DISPLAYS: Record<DncInquiry['result'], ResultDisplay> = {
  internal: { headline: 'Do not call', label: 'Internal', tone: 'negative', icon: PhoneOff },
  national: { headline: 'Do not call', label: 'National', tone: 'negative', icon: PhoneOff },
  clear: { headline: 'Clear to call', label: 'Clear', tone: 'positive', icon: PhoneCall },
  not_covered: { headline: 'Area code not covered', label: 'Not covered', tone: 'warning', icon: CircleHelp },
};

/** A clear result from stale data is shown as a warning, because the number may have been listed since. */
export function getResultDisplay({ result, isStale }: Pick<DncInquiry, 'result' | 'isStale'>): ResultDisplay {
  return result === 'clear' && isStale
    ? { ...RESULT_DISPLAYS.clear, headline: 'Clear on an old list', tone: 'warning', icon: CircleHelp }
    : RESULT_DISPLAYS[result];
}

export function formatListAge(ageDays: number): string {
  return ageDays === 0 ? 'today' : `${formatCount(ageDays, 'day')} ago`;
}

export function formatEntryOrigin({ addedByName, createdAt }: DncEntry, timezone: string): string {
  const addedOn = formatDate(getCalendarDate(createdAt, timezone), 'medium');
  return addedByName ? `Added by ${addedByName} on ${addedOn}` : `Added on ${addedOn}`;
}
