import { once } from 'node:events';
import { request } from 'node:http';
import { Logger } from '@nestjs/common';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMutation } from '../../test/factories.js';
import { failInserts } from '../../test/fail-inserts.js';
import { postSync } from '../../test/sync-requests.js';
import { createTestApp, TEST_PASSWORD } from '../../test/test-app.js';
import { LOG_DESTINATION } from './logging.module.js';

let logText = '';
const testApp = await createTestApp({
  environment: { LOG_LEVEL: 'debug' },
  overrideProviders: (builder) =>
    builder
      .overrideProvider(LOG_DESTINATION)
      .useValue({ write: (line: string) => (logText += line) }),
});
const user = await testApp.signUpUser();
afterAll(() => testApp.close());
beforeEach(() => {
  logText = '';
});

const waitForStatusLine = (statusCode: number) =>
  vi.waitFor(() => expect(logText).toContain(`"statusCode":${statusCode}`), { timeout: 30_000 });

describe('request log', () => {
  it('has the route, the status and the correlation ID of the response', async () => {
    const response = await testApp.client.post('/sync');
    await waitForStatusLine(401);

    expect(JSON.parse(logText)).toEqual({
      level: 30,
      time: expect.any(Number),
      pid: expect.any(Number),
      hostname: expect.any(String),
      msg: 'request completed',
      method: 'POST',
      route: '/sync',
      statusCode: 401,
      responseTime: expect.any(Number),
      correlationId: response.body.correlationId,
    });
  });

  it('omits credentials and tokens', async () => {
    await testApp.client.post('/auth/login').send({ email: user.email, password: TEST_PASSWORD });
    await postSync(user, { cursor: -1 });
    await waitForStatusLine(422);

    for (const secret of [user.email, TEST_PASSWORD, 'eyJ']) expect(logText).not.toContain(secret);
  });

  it('omits path parameters and query strings', async () => {
    await user.client.get('/foods/search?q=sarma');
    await user.client.get('/foods/barcode/4006381333931');
    await user.client.get('/unknown/sarma');
    await waitForStatusLine(404);

    expect(logText).not.toMatch(/sarma|4006381333931/);
  });

  it('omits a malformed body', async () => {
    await user.client.post('/sync').type('json').send('{"name": sarma');
    await waitForStatusLine(400);

    expect(logText).not.toContain('sarma');
  });
});

describe('error log', () => {
  it('names the failed constraint without the SQL parameters', async () => {
    await failInserts(testApp.database, 'sync_records');

    const response = await postSync(user, {
      mutations: [createMutation('logEntry', { name: 'sarma\n    at sarma' })],
    });
    await waitForStatusLine(500);

    expect(logText).toContain('"constraint":"failing_check"');
    expect(logText + response.text).not.toContain('sarma');
  });

  it('omits an upload that the client aborted', async () => {
    const upload = request(`${testApp.url}/estimates`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.accessToken}`,
        'content-type': 'multipart/form-data; boundary=part',
      },
    });
    upload.write('--part\r\n');
    const [, serverResponse] = await once(testApp.app.getHttpServer(), 'request');

    await once(upload.destroy(), 'error');
    await expect.poll(() => serverResponse.writableEnded, { timeout: 30_000 }).toBe(true);

    expect(logText).not.toContain('Unhandled error');
  });

  it.each([
    ['an error', new Error('sarma')],
    ['an err field', { err: new Error('sarma') }],
  ])('omits the message of %s that is logged alone', (_title, subject) => {
    new Logger('Test').error(subject);

    expect(logText).toContain('"type":"Error"');
    expect(logText).not.toContain('sarma');
  });
});
