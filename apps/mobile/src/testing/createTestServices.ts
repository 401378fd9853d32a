import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { create as createAxios } from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import type { Cipher } from '@/services/cipher';
import type { Services } from '@/services/Services';
import { FakePush } from '../../dev/FakePush';
import { createFakeDocuments } from './createFakeDocuments';
import { createMemoryStorage } from './createMemoryStorage';
import { createPremiumFakes } from './createPremiumFakes';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** The same AES-GCM format as the phone's cipher, whose Jest mock encrypts nothing. */
const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async encrypt(plaintext, key) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    return Buffer.concat([
      iv,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  },
  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      bytes.subarray(0, IV_LENGTH),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    ]).toString();
  },
};

/**
 * Returns in-memory services. `server` is unreachable until a test adds replies to it, and
 * `events` emits `connection`, `foreground`, `backButton`, `recordsChanged` and `entitlementChanged`.
 */
export function createTestServices() {
  const http = createAxios();
  const events = new EventEmitter();
  const subscribe = (eventName: string, listener: (...values: any[]) => void) => {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  };

  const services = {
    http,
    liveUpdates: {
      subscribe(_token, { onRecordsChanged, onEntitlementChanged }) {
        const unsubscribeFunctions = [
          subscribe('recordsChanged', onRecordsChanged),
          subscribe('entitlementChanged', onEntitlementChanged),
        ];
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },
    },
    diskStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    cipher: { ...nodeCipher },
    deviceEvents: {
      subscribeToConnection: (listener) => subscribe('connection', listener),
      subscribeToForeground: (listener) => subscribe('foreground', listener),
      subscribeToBackButton: (listener) => subscribe('backButton', listener),
    },
    documents: createFakeDocuments(),
    push: new FakePush(),
    ...createPremiumFakes(),
    generateId: (): string => randomUUID(),
    getCurrentTimeMs: () => Date.now(),
  } satisfies Services;

  return { ...services, events, server: new AxiosMockAdapter(http) };
}

export type TestServices = ReturnType<typeof createTestServices>;
