// A double of expo-crypto. It has the argument types of the Android module, which are the strictest.
import { createHash, getRandomValues, randomBytes, subtle } from 'node:crypto';

import { Platform } from './react-native';

export { randomUUID } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm: string, text: string) {
  return createHash(algorithm).update(text).digest('hex');
}

async function createKey(bytes: Buffer) {
  return {
    cryptoKey: await subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']),
    encoded: async (encoding: BufferEncoding) => bytes.toString(encoding),
  };
}

type Key = Awaited<ReturnType<typeof createKey>>;

export const AESEncryptionKey = {
  generate: () => createKey(randomBytes(32)),
  import: (text: string, encoding: BufferEncoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(combined: unknown) {
    if (!(combined instanceof Uint8Array)) throw new Error('combined must be a ByteArray');
    return { combined, combinedSize: combined.length, ivSize: NONCE_BYTES, tagSize: TAG_BYTES };
  },
};

type SealedData = ReturnType<typeof AESSealedData.fromCombined>;

export async function aesEncryptAsync(plaintext: Uint8Array, { cryptoKey }: Key) {
  const iv = getRandomValues(new Uint8Array(NONCE_BYTES));
  const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv }, cryptoKey, plaintext);
  const bytes = Buffer.concat([iv, new Uint8Array(ciphertext)]);
  return { combined: async (encoding: BufferEncoding) => bytes.toString(encoding) };
}

/** On Android it pads the plaintext, like the module does before Android 10. */
export async function aesDecryptAsync({ combined }: SealedData, { cryptoKey }: Key) {
  const algorithm = { name: 'AES-GCM', iv: combined.subarray(0, NONCE_BYTES) };
  const plaintext = await subtle.decrypt(algorithm, cryptoKey, combined.subarray(NONCE_BYTES));
  const output = new Uint8Array(plaintext.byteLength + (Platform.OS === 'android' ? TAG_BYTES : 0));
  output.set(new Uint8Array(plaintext));
  return output;
}
