import { create as createAxios, isAxiosError } from 'axios';
import type { RecordWrite } from '@/database/recordStore';
import type { Schemas, Session } from '@/services/api/types';
import { TEST_PASSWORD } from '../testLogins';

const UPLOAD_BATCH_SIZE = 200;
/** Older than any edit in the app, so that uploading the sample again never undoes one. */
const SAMPLE_UPDATED_AT = '2020-01-01T00:00:00.000Z';

/** Creates the account with the test password, or signs in when it exists. */
export async function ensureAccount(apiUrl: string, email: string): Promise<Session> {
  const axios = createAxios({ baseURL: apiUrl, proxy: false });
  const credentials = { email, password: TEST_PASSWORD };
  try {
    return (await axios.post<Session>('/auth/signup', credentials)).data;
  } catch (error) {
    if (!isAxiosError(error) || error.response?.status !== 422) throw error;
    return (await axios.post<Session>('/auth/login', credentials)).data;
  }
}

export async function uploadRecords(
  apiUrl: string,
  session: Session,
  records: readonly RecordWrite[],
): Promise<void> {
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  const axios = createAxios({ baseURL: apiUrl, proxy: false, headers });
  let cursor = 0;

  for (let start = 0; start < records.length; start += UPLOAD_BATCH_SIZE) {
    const mutations = records
      .slice(start, start + UPLOAD_BATCH_SIZE)
      .map((record) => ({ ...record, mutationId: record.id, updatedAt: SAMPLE_UPDATED_AT }));
    const request = { deviceId: 'sample', cursor, mutations };
    const { data } = await axios.post<Schemas['SyncResponse']>('/sync', request);
    if (data.rejected.length > 0) {
      throw new Error(`The server rejected sample records: ${JSON.stringify(data.rejected)}`);
    }
    cursor = data.cursor;
  }
}
