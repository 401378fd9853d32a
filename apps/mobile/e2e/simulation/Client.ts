import { getErrorCode } from '@/api/ApiError';
import { getRecordData } from '@/domain/records';
import { openStore } from '@/store/openStore';
import { selectQueueEntries } from '@/store/recordSelectors';
import { startSession } from '@/store/sessionThunks';
import type { AppStore, AppThunk } from '@/store/types';
import { syncRecords } from '@/sync/syncRecords';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushStore, TEST_SESSION } from '@/testing/openSignedInStore';
import type { SimulatedRecord } from './Model';
import type { Network } from './Network';

/** Returns new services whose storage holds a copy of what `source` has stored. */
function copyStorage(source: TestServices): TestServices {
  const copy = createTestServices();
  for (const name of ['diskStorage', 'secureStorage'] as const)
    source[name].entries.forEach((value, key) => copy[name].entries.set(key, value));
  return copy;
}

/** One installation: the app's real store and sync code, on in-memory storage. */
export class Client {
  private services = createTestServices();
  private confirmedServices = this.services;
  private store!: AppStore;

  constructor(
    readonly network: Network,
    readonly getClockMs: () => number,
  ) {}

  async signIn() {
    await this.restartAfterCrash();
    await this.runConfirmedAction(startSession(TEST_SESSION));
  }

  /** Relaunches with the least that a crash can leave: the disk as of the last confirmed action. */
  async restartAfterCrash() {
    this.services = {
      ...copyStorage(this.confirmedServices),
      http: this.network.http,
      getCurrentTimeMs: this.getClockMs,
    };
    this.store = (await openStore(this.services)).store;
  }

  async restartAfterFlush() {
    await flushStore(this.store);
    this.confirmedServices = copyStorage(this.services);
    await this.restartAfterCrash();
  }

  /** Runs an action after which the app tells the user that it is saved. */
  async runConfirmedAction(action: AppThunk<Promise<void>>) {
    await this.store.dispatch(action);
    this.confirmedServices = copyStorage(this.services);
  }

  /** An injected network fault ends the attempt. Any other error fails the simulation. */
  async attemptSync() {
    try {
      await this.store.dispatch(syncRecords());
    } catch (error) {
      if (getErrorCode(error) !== 'unreachable') throw error;
    }
  }

  listRecords(): SimulatedRecord[] {
    return Object.entries(this.store.getState().account.records.byType).flatMap(
      ([recordType, records]) =>
        Object.values(records).map((record) => ({
          recordType,
          id: record.id,
          data: getRecordData(record),
        })),
    );
  }

  listQueueEntries() {
    return selectQueueEntries(this.store.getState());
  }
}
