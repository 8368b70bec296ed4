import { afterAll, describe, expect, it, vi } from 'vitest';
import { createTestApp } from '../../test/test-app.js';

const testApp = await createTestApp();
afterAll(() => testApp.close());

describe('health routes', () => {
  it.each(['/health/live', '/health/ready'])('answers %s without a token', async (path) => {
    const response = await testApp.client.get(path);

    expect(response.body).toEqual({ status: 'ok' });
  });

  it('is not ready while database queries fail', async () => {
    vi.spyOn(testApp.database, 'execute').mockRejectedValueOnce(new Error('Connection refused'));

    const response = await testApp.client.get('/health/ready');

    expect(response.body).toMatchObject({ statusCode: 503, code: 'service_unavailable' });
  });
});
