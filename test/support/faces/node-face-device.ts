import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import {
  FACE_MODEL_FILE_NAMES,
  MAX_IMAGE_SIZE,
  type FaceModelName,
} from '@everyroll/models/faces/specification';
import { loadModel } from '@everyroll/models/litert/node-loader';
import { resolveModelPath } from '@everyroll/models/model-path';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';

import type { Cipher, DecodedImage, ModelRunner } from '@/device/faces';

const ALGORITHM = 'aes-256-gcm';

/** Runs the built `.tflite` files through LiteRT, except those that `replacements` supplies. */
export function createNodeModelRunner(
  replacements: Partial<Record<FaceModelName, Uint8Array>> = {},
): ModelRunner {
  const getModel = memoize((name: FaceModelName) =>
    loadModel(replacements[name] ?? resolveModelPath(FACE_MODEL_FILE_NAMES[name])),
  );
  return async (name, inputs) => (await (await getModel(name)).run(inputs)) as Float32Array[];
}

export async function decodeImage(
  source: string | Uint8Array | ArrayBuffer,
): Promise<DecodedImage> {
  const { data, info } = await sharp(source, { autoOrient: true })
    .resize(MAX_IMAGE_SIZE, MAX_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data, channelOrder: 'RGBA' };
}

export const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async encryptBytes(key, plaintext) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    const body = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64');
  },
  async decryptBytes(key, ciphertext) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), bytes.subarray(0, 12));
    decipher.setAuthTag(bytes.subarray(-16));
    return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
  },
};
