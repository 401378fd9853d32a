import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** A ciphertext starts with a 12-byte IV, which is a whole number of base64 characters. */
const IV_BASE64_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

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
    // fromParts decodes base64 natively. On Android, fromCombined accepts bytes only.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, IV_BASE64_LENGTH),
      ciphertext.slice(IV_BASE64_LENGTH),
      TAG_BYTE_LENGTH,
    );
    return new TextDecoder().decode(
      await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64')),
    );
  },
};
