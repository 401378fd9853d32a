import type { Unsubscribe } from '@/services/deviceEvents';
import type { LiveUpdateListeners, LiveUpdates } from '@/services/liveUpdates';
import type { AppStore } from '@/store/types';
import { watchStore } from './jobs';

/** Keeps one socket open while there is a session and a connection. */
export function startLiveUpdates(
  store: AppStore,
  liveUpdates: LiveUpdates,
  listeners: LiveUpdateListeners,
): Unsubscribe {
  let closeSocket: Unsubscribe | undefined;
  const unsubscribe = watchStore(
    store,
    (state) => [state.runtime.token, state.runtime.isOnline],
    () => {
      const { token, isOnline } = store.getState().runtime;
      closeSocket?.();
      closeSocket =
        token !== null && isOnline ? liveUpdates.subscribe(token, listeners) : undefined;
    },
  );

  return () => {
    unsubscribe();
    closeSocket?.();
  };
}
