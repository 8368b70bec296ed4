import type { SyncResponse } from '../src/sync/sync.schemas.js';
import type { TestUser } from './test-app.js';

type Caller = Pick<TestUser, 'client'>;

export function postSync({ client }: Caller, body: object = {}) {
  return client.post('/sync').send({ deviceId: 'phone', cursor: 0, mutations: [], ...body });
}

export async function uploadMutations(
  caller: Caller,
  mutations: unknown[],
  body: object = {},
): Promise<SyncResponse> {
  return (await postSync(caller, { mutations, ...body }).expect(200)).body;
}

export function downloadChanges(caller: Caller, cursor = 0): Promise<SyncResponse> {
  return uploadMutations(caller, [], { cursor });
}
