import { API_URL } from '../environment';

export interface Member {
  id: string;
  name: string;
  email: string;
  password: string;
  officeId: string;
  accessToken: string;
  refreshToken: string;
}

export interface Brokerage {
  id: string;
  domain: string;
  /** Owns the sample data. */
  agent: Member;
  staff: Member;
  admin: Member;
  /** Never has any data. */
  newAgent: Member;
  colleagues: Member[];
}

/** Calls the API as `member`, to arrange or check what a test does not do on screen. */
export async function callApi<Data>(
  member: Member | null,
  method: string,
  path: string,
  body?: unknown,
): Promise<Data> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${member?.accessToken}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

export function createBrokerage({ sampleData = false } = {}): Promise<Brokerage> {
  return callApi(null, 'POST', '/dev/brokerages', { sampleData });
}
