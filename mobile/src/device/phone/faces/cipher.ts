import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/device/faces';

/** AES-256-GCM with a random nonce. Keys are hexadecimal, ciphertexts Base64. */
export const aesCipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('hex');
  },
  async encryptBytes(key, plaintext) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'hex'));
    return sealedData.combined('base64');
  },
  async decryptBytes(key, ciphertext) {
    // The types allow Base64 here, but the Android module accepts only bytes.
    const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
    const sealedData = AESSealedData.fromCombined(bytes);
    const output = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'hex'));
    // The module returns its whole output buffer, which before Android 10 is longer by the tag size.
    return output.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
  },
};
