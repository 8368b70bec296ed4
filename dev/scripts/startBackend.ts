import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabaseIfMissing, type DatabaseSetting } from './prepareDatabase';
import { runCommand, startNodeProcess } from './processes';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export interface BackendSettings {
  database: DatabaseSetting;
  apiPort: number;
  smtpPort: number;
  inboxPort: number;
}

async function waitUntilReady(apiUrl: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server at ${apiUrl} was not ready within ${START_TIMEOUT_MS} ms.`);
}

/** Prepares the database, starts the mail catcher, the API and the worker, and returns the API's URL. */
export async function startBackend(settings: BackendSettings): Promise<string> {
  const { database, apiPort, smtpPort, inboxPort } = settings;
  if (!existsSync('server/node_modules')) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await createDatabaseIfMissing(database);

  const env = {
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: database.url,
    PORT: String(apiPort),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  };
  for (const script of ['build', 'migrate', 'seed']) {
    runCommand(`npm run --silent ${script}`, { cwd: 'server', env });
  }

  // maildev exports only an ES module.
  const { MailDev } = await import('maildev');
  const host = '127.0.0.1';
  await new MailDev({
    smtp: smtpPort,
    web: inboxPort,
    ip: host,
    webIp: host,
    silent: true,
  }).start();
  startNodeProcess(['--enable-source-maps', 'dist/main.js'], { cwd: 'server', env });
  startNodeProcess(['--enable-source-maps', 'dist/worker.js'], { cwd: 'server', env });

  const apiUrl = `http://${host}:${apiPort}`;
  await waitUntilReady(apiUrl);
  return apiUrl;
}
