import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';
import { fakeBilling } from './billing/fakeBilling';
import { createBrowserServices } from './browser/createBrowserServices';
import { FakePush } from './FakePush';

const API_PORT = 5050;

/** The API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const hostname =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}

export function createDevServices(): Services {
  const fakePush = new FakePush(`fake-${randomUUID()}`);
  // The debugger console and the end-to-end tests inspect and control the fakes.
  Object.assign(globalThis, { fakeBilling, fakePush });
  return {
    ...createDeviceServices(getApiUrl()),
    billing: fakeBilling,
    push: fakePush,
    ...(Platform.OS === 'web' && createBrowserServices()),
  };
}
