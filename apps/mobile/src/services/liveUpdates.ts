import { io } from 'socket.io-client';
import type { Unsubscribe } from './deviceEvents';

const MAX_RECONNECTION_DELAY_MS = 60_000;

export interface LiveUpdates {
  /** Calls `listener` whenever the records of the session's user may have changed. */
  subscribe: (token: string, listener: () => void) => Unsubscribe;
}

export function createSocketLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    subscribe(token, listener) {
      const socket = io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      // Events sent while the socket was disconnected are not replayed.
      socket.on('connect', listener);
      socket.on('records_changed', listener);
      return () => socket.disconnect();
    },
  };
}
