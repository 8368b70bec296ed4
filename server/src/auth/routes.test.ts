import { randomUUID } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestApp } from '../../test/test-app.js';

const PUBLIC_ROUTES = [
  'get /health/live',
  'get /health/ready',
  'post /auth/forgot',
  'post /auth/login',
  'post /auth/logout',
  'post /auth/refresh',
  'post /auth/reset',
  'post /auth/signup',
];

const testApp = await createTestApp();
afterAll(() => testApp.close());

/** Reads the Express router, which also holds the routes that OpenAPI omits. */
function getRoutes(app: NestExpressApplication) {
  const { router } = app.getHttpAdapter().getInstance();
  return router.stack.flatMap(({ route }) => {
    const [method, ...otherMethods] = new Set(route?.stack.map((layer) => layer.method));
    // Middleware is registered for all methods; a controller route has exactly one.
    return route && method && otherMethods.length === 0 ? [`${method} ${route.path}`] : [];
  });
}

function sendRequest(route: string, client = testApp.client) {
  const [method, path] = route.split(' ') as ['get' | 'post' | 'patch' | 'delete', string];
  return client[method](path.replace(/:\w+/g, randomUUID()));
}

const routes = getRoutes(testApp.app);
const privateRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(route));

describe('route authentication', () => {
  it('covers the registered routes', () => {
    expect(routes).toEqual(
      expect.arrayContaining([...PUBLIC_ROUTES, 'post /sync', 'delete /account']),
    );
  });

  it.each(privateRoutes)('%s refuses a request without a token', async (route) => {
    expect((await sendRequest(route)).body).toMatchObject({
      statusCode: 401,
      code: 'unauthorized',
    });
  });

  it.each(privateRoutes)('%s refuses a malformed token', async (route) => {
    expect((await sendRequest(route, testApp.createClient('malformed'))).status).toBe(401);
  });

  it.each(PUBLIC_ROUTES)('%s is public', async (route) => {
    expect([200, 422]).toContain((await sendRequest(route)).status);
  });
});
