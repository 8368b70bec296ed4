import { dropDatabase } from '../../dev/scripts/prepareDatabase';
import { runScript } from '../../dev/scripts/processes';
import { startBackend } from '../../dev/scripts/startBackend';
import { TEST_PORTS } from './addresses';

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432/tanjir_test';

runScript(async () => {
  const url = new URL(process.env.TEST_DATABASE_URL ?? DEFAULT_URL);
  // The suffix keeps the database that the variable names from being dropped.
  url.pathname += '_e2e';
  const database = { variableName: 'TEST_DATABASE_URL', url: url.href };
  await dropDatabase(database);
  const { api: apiPort, smtp: smtpPort, inbox: inboxPort } = TEST_PORTS;
  await startBackend({ database, apiPort, smtpPort, inboxPort });
});
