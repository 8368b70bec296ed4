import { randomUUID } from 'node:crypto';
import type { Type } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test, type TestingModuleBuilder } from '@nestjs/testing';
import supertest from 'supertest';
import { inject } from 'vitest';
import { AppModule } from '../src/app.module.js';
import type { Session } from '../src/auth/auth.schemas.js';
import { CONFIG, type Environment, loadConfig } from '../src/config/config.js';
import { DATABASE, type Database } from '../src/database/database.js';
import { APP_OPTIONS, configureApp } from '../src/http/configure-app.js';
import { createTestDatabase } from './test-database.js';

export const TEST_PASSWORD = 'correct horse battery';

interface TestAppOptions {
  /** With DATABASE_URL, the app shares that database and does not drop it. */
  environment?: Environment;
  /** Modules to run beside AppModule, such as those of the worker. */
  imports?: Type[];
  overrideProviders?: (builder: TestingModuleBuilder) => TestingModuleBuilder;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
export type TestUser = Awaited<ReturnType<TestApp['signUpUser']>>;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts the API on a loopback port, with its own migrated database. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { environment = {}, imports = [], overrideProviders = (builder) => builder } = options;
  const ownDatabase = environment.DATABASE_URL
    ? undefined
    : await createTestDatabase(inject('templateDatabaseName'));
  const config = loadConfig({
    NODE_ENV: 'test',
    LOG_LEVEL: 'error',
    DATABASE_URL: ownDatabase?.url,
    DATABASE_POOL_SIZE: '4',
    ...environment,
  });
  const builder = Test.createTestingModule({ imports: [AppModule, ...imports] })
    .overrideProvider(CONFIG)
    .useValue(config);
  const testingModule = await overrideProviders(builder).compile();
  const app = testingModule.createNestApplication<NestExpressApplication>(APP_OPTIONS);
  configureApp(app);
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const client = supertest(url);
  const createClient = (accessToken: string) =>
    supertest.agent(url).auth(accessToken, { type: 'bearer' });

  return {
    app,
    config,
    url,
    /** Sends no token. */
    client,
    createClient,
    database: app.get<Database>(DATABASE),
    /** Returns a new user, with a `client` that sends that user's access token. */
    async signUpUser(email = createEmail()) {
      const response = await client
        .post('/auth/signup')
        .send({ email, password: TEST_PASSWORD })
        .expect(201);
      const { user, accessToken, refreshToken }: Session = response.body;
      return { ...user, accessToken, refreshToken, client: createClient(accessToken) };
    },
    async close() {
      await app.close();
      await ownDatabase?.drop();
    },
  };
}
