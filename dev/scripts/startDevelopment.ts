import { toLocalDate } from '@/domain/localDate';
import { ensureAccount, uploadRecords } from '../sample/sampleAccount';
import { createSampleRecords } from '../sample/sampleRecords';
import { NEW_USER_EMAIL, SUBSCRIBER_EMAIL, TEST_PASSWORD } from '../testLogins';
import { runCommand, runScript, startNodeProcess } from './processes';
import { startBackend } from './startBackend';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/tanjir';
const INBOX_PORT = 1080;

async function seedTestLogins(apiUrl: string): Promise<void> {
  await ensureAccount(apiUrl, NEW_USER_EMAIL);
  const session = await ensureAccount(apiUrl, SUBSCRIBER_EMAIL);
  const records = createSampleRecords(session.user.id, toLocalDate(new Date()));
  await uploadRecords(apiUrl, session, records);
}

runScript(async () => {
  const apiPort = Number(process.env.PORT ?? 3000);
  const url = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const database = { variableName: 'DATABASE_URL', url };
  const apiUrl = await startBackend({ database, apiPort, smtpPort: 1025, inboxPort: INBOX_PORT });
  // A changed password or a rate limit affects only the test logins, so the app still starts.
  await seedTestLogins(apiUrl).catch((error: Error) =>
    console.warn(`The test logins were not updated: ${error.message}`),
  );
  runCommand('npm run --silent generate');

  console.log(`
  App in a browser   http://localhost:8081
  Server             ${apiUrl}
  Mail inbox         http://127.0.0.1:${INBOX_PORT}

  Test logins (password ${TEST_PASSWORD})
  New user           ${NEW_USER_EMAIL}
  Subscriber         ${SUBSCRIBER_EMAIL} (90 days of diary)

  Hold the app's top left corner to control the fake store.
`);

  startNodeProcess([require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, PORT: undefined, EXPO_PUBLIC_API_PORT: String(apiPort) },
  });
});
