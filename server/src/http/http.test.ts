import { readFileSync } from 'node:fs';
import { afterAll, describe, expect, it } from 'vitest';
import { createMutation } from '../../test/factories.js';
import { postSync } from '../../test/sync-requests.js';
import { createTestApp } from '../../test/test-app.js';
import { JSON_BODY_LIMIT_BYTES, SYNC_BODY_LIMIT_BYTES } from './http.module.js';
import { createOpenApiDocument, OPENAPI_FILE_URL } from './openapi.js';

const ALLOWED_ORIGIN = 'https://preview.example';

const testApp = await createTestApp({
  environment: { CORS_ORIGINS: `https://other.example, ${ALLOWED_ORIGIN}` },
});
const user = await testApp.signUpUser();
afterAll(() => testApp.close());

function createErrorBody(statusCode: number, code: string) {
  return {
    statusCode,
    code,
    message: expect.any(String),
    correlationId: expect.stringMatching(/^[\da-f-]{36}$/),
  };
}

describe('error format', () => {
  it('describes an unknown route', async () => {
    expect((await testApp.client.get('/unknown')).body).toEqual(createErrorBody(404, 'not_found'));
  });

  it('describes a path that cannot be decoded', async () => {
    expect((await user.client.get('/foods/barcode/%E0%A4%A')).body).toEqual(
      createErrorBody(400, 'bad_request'),
    );
  });

  it('describes malformed JSON', async () => {
    const response = await testApp.client.post('/auth/login').type('json').send('{"email":');

    expect(response.body).toEqual(createErrorBody(400, 'bad_request'));
  });

  it('lists the required fields of a missing body', async () => {
    expect((await testApp.client.post('/auth/login')).body).toEqual({
      ...createErrorBody(422, 'validation_failed'),
      fields: { email: 'required', password: 'required' },
    });
  });
});

describe('body size', () => {
  it('is limited on ordinary routes', async () => {
    const response = await testApp.client
      .post('/auth/login')
      .send({ email: 'a'.repeat(JSON_BODY_LIMIT_BYTES) });

    expect(response.body).toEqual(createErrorBody(413, 'payload_too_large'));
  });

  it('is limited on /sync', async () => {
    const response = await postSync(user, { padding: 'a'.repeat(SYNC_BODY_LIMIT_BYTES) });

    expect(response.body).toEqual(createErrorBody(413, 'payload_too_large'));
  });
});

describe('response headers', () => {
  it.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://unlisted.example', undefined],
  ])('answer origin %s with the allowed origin %s', async (origin, expectedHeader) => {
    const response = await testApp.client.options('/sync').set('Origin', origin);

    expect(response.headers['access-control-allow-origin']).toBe(expectedHeader);
  });

  it('include the security headers', async () => {
    expect((await testApp.client.get('/health/live')).headers['x-content-type-options']).toBe(
      'nosniff',
    );
  });

  it('mark a sync page as compressed', async () => {
    const response = await postSync(user, {
      mutations: [1, 2, 3].map(() => createMutation('logEntry')),
    });

    expect(response.headers['content-encoding']).toBe('gzip');
  });
});

describe('openapi.json', () => {
  it('matches the routes (`npm run openapi` updates it)', async () => {
    const document = await createOpenApiDocument();

    expect(JSON.parse(readFileSync(OPENAPI_FILE_URL, 'utf8'))).toEqual(
      JSON.parse(JSON.stringify(document)),
    );
  });
});
