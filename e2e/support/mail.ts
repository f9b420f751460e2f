import { expect } from '@playwright/test';

import { MAIL_INBOX_URL } from '../environment';

export interface ReceivedEmail {
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
  attachments: { filename: string; size: number }[];
}

async function findEmail(recipient: string, subjectPattern: RegExp): Promise<ReceivedEmail | undefined> {
  const emails: ReceivedEmail[] = await (await fetch(`${MAIL_INBOX_URL}/api/email`)).json();
  return emails.findLast(({ to, subject }) => to[0]?.address === recipient && subjectPattern.test(subject));
}

/** Returns the newest email to `recipient` whose subject matches. */
export async function waitForEmail(recipient: string, subjectPattern: RegExp): Promise<ReceivedEmail> {
  await expect.poll(() => findEmail(recipient, subjectPattern)).toBeDefined();
  const email = await findEmail(recipient, subjectPattern);
  if (!email) throw new Error(`no email to recipient=${recipient} matches ${subjectPattern}`);
  return email;
}
