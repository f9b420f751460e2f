import type { Option } from '@/components/ui';

const TIMEZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern time',
  'America/Chicago': 'Central time',
  'America/Denver': 'Mountain time',
  'America/Phoenix': 'Arizona time',
  'America/Los_Angeles': 'Pacific time',
  'America/Anchorage': 'Alaska time',
  'Pacific/Honolulu': 'Hawaii time',
  'America/Puerto_Rico': 'Atlantic time',
  'Pacific/Guam': 'Chamorro time',
};

/** A zone that an operator set and that is not listed is named after its city: `Detroit time`. */
export function getTimezoneLabel(timezone: string): string {
  return TIMEZONE_LABELS[timezone] ?? `${timezone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

export function listTimezoneOptions(currentTimezone: string): Option<string>[] {
  const timezones = new Set([...Object.keys(TIMEZONE_LABELS), currentTimezone]);
  return Array.from(timezones, (timezone) => ({ value: timezone, label: getTimezoneLabel(timezone) }));
}
