import { io } from 'socket.io-client';
import type { Unsubscribe } from './deviceEvents';

const MAX_RECONNECTION_DELAY_MS = 60_000;

/** Each is called whenever that data of the session's user may have changed. */
export interface LiveUpdateListeners {
  onRecordsChanged: () => void;
  onEntitlementChanged: () => void;
}

export interface LiveUpdates {
  subscribe: (token: string, listeners: LiveUpdateListeners) => Unsubscribe;
}

export function createSocketLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    subscribe(token, { onRecordsChanged, onEntitlementChanged }) {
      const socket = io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      // Events sent while the socket was disconnected are not replayed.
      socket.on('connect', onRecordsChanged);
      socket.on('connect', onEntitlementChanged);
      socket.on('records_changed', onRecordsChanged);
      socket.on('entitlement_changed', onEntitlementChanged);
      return () => socket.disconnect();
    },
  };
}
