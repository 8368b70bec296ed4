import { expect } from '@playwright/test';
import { INBOX_URL } from './addresses';

async function findLatestMail(address: string) {
  const mails = await (await fetch(`${INBOX_URL}/api/email`)).json();
  return mails.findLast((mail) => mail.to[0].address === address);
}

/** Waits for the server's SMTP delivery to the development inbox. */
export async function waitForMail(address: string): Promise<{ subject: string; text: string }> {
  await expect.poll(() => findLatestMail(address)).toBeDefined();
  return findLatestMail(address);
}
