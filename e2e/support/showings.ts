import { addHours } from 'date-fns';

import { callApi, type Member } from './brokerages';

/** Requests a one-hour showing at the seeded office's price, and returns its path in the API and the app. */
export async function requestShowing(
  requester: Member,
  windowStart = addHours(new Date(), 3),
): Promise<string> {
  const { id } = await callApi<{ id: string }>(requester, 'POST', '/showings', {
    address: '77 Harbor Lane',
    windowStart,
    windowEnd: addHours(windowStart, 1),
    clientName: 'Jordan Reyes',
    accessNotes: 'Lockbox 4417',
    expectedFeeCents: 50_00,
  });
  return `/showings/${id}`;
}

export function getColleague(colleagues: Member[], firstName: string): Member {
  const colleague = colleagues.find(({ name }) => name.startsWith(firstName));
  if (!colleague) throw new Error(`No colleague has firstName=${firstName}`);
  return colleague;
}
