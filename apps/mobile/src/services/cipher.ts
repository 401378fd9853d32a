import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** Authenticated encryption. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey: () => Promise<string>;
  encrypt: (plaintext: string, key: string) => Promise<string>;
  decrypt: (ciphertext: string, key: string) => Promise<string>;
}

export async function encryptText(plaintext: string, key: string): Promise<AESSealedData> {
  return aesEncryptAsync(
    new TextEncoder().encode(plaintext),
    await AESEncryptionKey.import(key, 'base64'),
  );
}

export const aesGcmCipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },

  async encrypt(plaintext, key) {
    const sealedData = await encryptText(plaintext, key);
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, key) {
    // On Android fromCombined accepts bytes only, although its type also allows base64.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    return new TextDecoder().decode(
      await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64')),
    );
  },
};
