import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { SyncChange } from '@/domain/records';
import { generateEmail } from '../support/Phone';
import { connectToAccount } from '../support/server';
import type { SimulatedRecord } from './Model';

/** One account on the real server. */
export class ServerAccount {
  private backupChanges: SyncChange[] = [];

  private constructor(private http: AxiosInstance) {}

  static async create() {
    return new ServerAccount(await connectToAccount(generateEmail()));
  }

  sendRequest({ method, url, params, data }: AxiosRequestConfig) {
    const headers = { 'Content-Type': 'application/json' };
    return this.http.request({ method, url, params, data, headers });
  }

  async createBackup() {
    this.backupChanges = await this.fetchChanges();
  }

  /**
   * Redirects all requests to a new account that holds the backup. Clients find what a database
   * restore leaves, older data under a new epoch, and the accounts of other tests are unaffected.
   */
  async restoreBackup() {
    this.http = await connectToAccount(generateEmail());
    await this.http.post('/sync', { changes: this.backupChanges });
  }

  async fetchRecords(): Promise<SimulatedRecord[]> {
    const changes = await this.fetchChanges();
    return changes.flatMap(({ recordType, id, data }) => (data ? { recordType, id, data } : []));
  }

  private async fetchChanges(cursor?: string): Promise<SyncChange[]> {
    const { data: page } = await this.http.get('/sync', { params: { since: cursor } });
    return [...page.changes, ...(page.hasMore ? await this.fetchChanges(page.cursor) : [])];
  }
}
