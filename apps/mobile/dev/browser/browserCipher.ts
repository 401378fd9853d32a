import { aesGcmCipher, type Cipher, encryptText } from '@/services/cipher';

function encodeBase64(bytes: Uint8Array): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  });
}

/** A phone encodes base64 natively. expo-crypto's web build does it byte by byte, in JavaScript. */
export const browserCipher: Cipher = {
  ...aesGcmCipher,
  async encrypt(plaintext, key) {
    const sealedData = await encryptText(plaintext, key);
    return encodeBase64(await sealedData.combined());
  },
};
