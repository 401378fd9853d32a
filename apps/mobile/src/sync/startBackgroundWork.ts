import { MS_PER_MINUTE } from '@/domain/dates';
import type { Unsubscribe } from '@/services/deviceEvents';
import type { Services } from '@/services/Services';
import { clockTicked, connectionChanged, refreshRequested } from '@/store/runtimeSlice';
import type { AppStore } from '@/store/types';
import { startContentDownload } from './startContentDownload';
import { startDailyMessages } from './startDailyMessages';
import { startDocumentCleanup } from './startDocumentCleanup';
import { startEntitlementSync } from './startEntitlementSync';
import { startLiveUpdates } from './startLiveUpdates';
import { startMediaSync } from './startMediaSync';
import { startRecordSync } from './startRecordSync';
import { startSessionRevocation } from './startSessionRevocation';

/** Starts everything that runs without a screen. Returns a function that stops it all. */
export function startBackgroundWork(store: AppStore, services: Services): Unsubscribe {
  const updateClock = () => store.dispatch(clockTicked(services.getCurrentTimeMs()));
  const clockTimer = setInterval(updateClock, MS_PER_MINUTE);
  const recordSync = startRecordSync(store);
  const entitlementSync = startEntitlementSync(store);

  const stopFunctions = [
    () => clearInterval(clockTimer),
    services.deviceEvents.subscribeToConnection((isOnline) =>
      store.dispatch(connectionChanged(isOnline)),
    ),
    services.deviceEvents.subscribeToForeground(() => {
      updateClock();
      store.dispatch(refreshRequested());
    }),
    startDocumentCleanup(store),
    startContentDownload(store),
    startDailyMessages(store),
    startMediaSync(store),
    startSessionRevocation(store),
    startLiveUpdates(store, services.liveUpdates, {
      onRecordsChanged: recordSync.requestRun,
      onEntitlementChanged: entitlementSync.requestRun,
    }),
    recordSync.stop,
    entitlementSync.stop,
  ];

  return () => stopFunctions.forEach((stop) => stop());
}
