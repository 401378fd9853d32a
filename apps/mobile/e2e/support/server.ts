import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type { RecordType } from '@/domain/records';
import { API_URL } from './addresses';

const MAX_PUSH_SIZE = 500;

/** Returns an HTTP client with its own session of the account `email`, which is created if new. */
export async function connectToAccount(email: string) {
  const { data: session } = await axios.post(`${API_URL}/dev/demo-sessions`, {
    account: 'new',
    email,
  });
  return axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${session.token}` } });
}

/** Stores records in the account `email`, as another phone would. */
export async function seedRecords(email: string, recordType: RecordType, dataList: object[]) {
  const client = await connectToAccount(email);
  const changes = dataList.map((data) => ({
    recordType,
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    data,
  }));
  for (let index = 0; index < changes.length; index += MAX_PUSH_SIZE) {
    const { data } = await client.post('/sync', {
      changes: changes.slice(index, index + MAX_PUSH_SIZE),
    });
    const failure = data.results.find((result: { status: string }) => result.status !== 'applied');
    if (failure) throw new Error(`Seeding failed: ${JSON.stringify(failure)}`);
  }
}

/** Returns the data of the server's records of one type, from the first pull page. */
export async function fetchRecords(email: string, recordType: RecordType) {
  const { data } = await (await connectToAccount(email)).get('/sync');
  return data.changes
    .filter((change: any) => change.recordType === recordType && !change.deleted)
    .map((change: any) => change.data);
}
