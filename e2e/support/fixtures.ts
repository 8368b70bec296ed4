import { test as base, expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { RecordWrite } from '@/database/recordStore';
import { addDays } from '@/domain/localDate';
import type { Session } from '@/services/api/types';
import { ensureAccount, uploadRecords } from '../../dev/sample/sampleAccount';
import { createTargetRecord } from '../../dev/sample/sampleRecords';
import { NEW_USER_EMAIL, SUBSCRIBER_EMAIL } from '../../dev/testLogins';
import { API_URL } from './addresses';

export interface SignInOptions {
  /** Defaults to true. */
  isSubscribed?: boolean;
  /** The account's records on the server. Defaults to one target. */
  createRecords?: (userId: string, today: string) => RecordWrite[];
}

/** Today in the time zone that the browser runs in. */
export function getToday() {
  return new Date().toLocaleDateString('sv', { timeZone: 'Europe/Belgrade' });
}

export function createEmail({ isSubscribed = false } = {}) {
  return (isSubscribed ? SUBSCRIBER_EMAIL : NEW_USER_EMAIL).replace('@', `+${randomUUID()}@`);
}

export function createDefaultRecords(userId: string, today: string) {
  return [createTargetRecord(userId, addDays(today, -30))];
}

/** Creates an account on the server, and opens the app signed in to it. */
async function openSignedIn(page: Page, options: SignInOptions = {}) {
  const { isSubscribed = true, createRecords = createDefaultRecords } = options;
  const session = await ensureAccount(API_URL, createEmail({ isSubscribed }));
  await uploadRecords(API_URL, session, createRecords(session.user.id, getToday()));
  await page.addInitScript((storedSession) => {
    // A reload must not sign the user in again.
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    localStorage.setItem('secure/session', storedSession);
  }, JSON.stringify(session));
  await page.goto('/');
  return session;
}

export const test = base.extend<{ signIn: (options?: SignInOptions) => Promise<Session> }>({
  context: async ({ context }, provide) => {
    // In a browser, expo-camera would download its barcode reader.
    await context.route('**/zxing_reader.wasm', (route) =>
      route.fulfill({ path: require.resolve('zxing-wasm/reader/zxing_reader.wasm') }),
    );
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await provide(context);
    expect(pageErrors).toEqual([]);
  },
  signIn: ({ page }, provide) => provide((options) => openSignedIn(page, options)),
});

export { expect };
