import type { DeviceEvents, Unsubscribe } from '@/services/deviceEvents';

function subscribeToWindowEvents(eventNames: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames)
    window.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
}

export const browserDeviceEvents: DeviceEvents = {
  subscribeToConnection(listener) {
    listener(navigator.onLine);
    return subscribeToWindowEvents(['online', 'offline'], () => listener(navigator.onLine));
  },
  subscribeToForeground: (listener) => subscribeToWindowEvents(['focus'], listener),
  // The browser's back button belongs to its history.
  subscribeToBackButton: () => () => {},
};
