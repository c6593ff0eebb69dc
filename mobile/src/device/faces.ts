import type { FaceModelName } from '@everyroll/models/faces/specification';
import type { TensorData } from '@everyroll/models/tflite/graph';

import type { LocalFile } from './files';

/** An upright image whose sides are at most `MAX_IMAGE_SIZE`. */
export interface DecodedImage {
  width: number;
  height: number;
  /** Four bytes per pixel, without row padding. */
  pixels: Uint8Array;
  /** One letter per byte of a pixel, such as `RGBA` or `BGRX`. */
  channelOrder: string;
}

/** Runs one `.tflite` model. Inputs and outputs are in the model's order. */
export type ModelRunner = (name: FaceModelName, inputs: TensorData[]) => Promise<Float32Array[]>;

export interface ImageDecoder {
  /** Decodes a preview from the server, which is already upright. */
  decodePreview: (jpeg: ArrayBuffer) => Promise<DecodedImage>;
  /** Decodes a file from the camera, applying its orientation. */
  decodeSelfie: (file: LocalFile) => Promise<DecodedImage>;
}

/** Authenticated encryption. Keys and ciphertexts are opaque text. */
export interface Cipher {
  generateKey: () => Promise<string>;
  encryptBytes: (key: string, plaintext: Uint8Array) => Promise<string>;
  /** Rejects if `key` is wrong or `ciphertext` was altered. */
  decryptBytes: (key: string, ciphertext: string) => Promise<Uint8Array>;
}

export interface FaceDevice {
  runModel: ModelRunner;
  decoder: ImageDecoder;
  cipher: Cipher;
}
