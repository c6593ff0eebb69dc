import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { beforeEach, expect, test, vi } from 'vitest';

import { createPhoneFaceDevice } from '@/device/phone/faces/face-device';

const native = vi.hoisted(() => ({ fileUris: new Set<string>(), pixelFormat: '' }));

vi.mock('@everyroll/models/dist/face-detector-sampler.tflite', () => ({ default: 1 }));
vi.mock('@everyroll/models/dist/face-detector.tflite', () => ({ default: 2 }));
vi.mock('@everyroll/models/dist/face-embedder-sampler.tflite', () => ({ default: 3 }));
vi.mock('@everyroll/models/dist/face-embedder.tflite', () => ({ default: 4 }));

vi.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id: number) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }),
  },
}));

// An identity model. Like HybridTfliteModel.cpp, it has one input and one output buffer, ignores an
// input of the wrong length, and computes on another thread.
vi.mock('react-native-fast-tflite', () => ({
  async loadTensorflowModel(source: { url: string }, delegates: unknown) {
    expect([source, delegates]).toEqual([{ url: 'file:///4' }, []]);
    const [input, output] = [new Float32Array(2), new Float32Array(2)];
    return {
      async run([buffer]: ArrayBuffer[]) {
        if (buffer?.byteLength === input.byteLength) input.set(new Float32Array(buffer));
        await waitForNextTurn();
        output.set(input);
        return [output.buffer];
      },
    };
  },
}));

vi.mock('react-native-nitro-image', () => {
  const createImage = (width: number, height: number) => ({
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number) => createImage(newWidth, newHeight),
    toRawPixelDataAsync: async () => ({
      width,
      height,
      buffer: new ArrayBuffer(width * height * 4),
      pixelFormat: native.pixelFormat,
    }),
    dispose() {},
  });
  return { Images: { loadFromEncodedImageDataAsync: async () => createImage(3200, 200) } };
});

vi.mock('expo-image-manipulator', () => {
  const image = {
    release() {},
    async saveAsync() {
      native.fileUris.add('file:///copy.jpg');
      return { uri: 'file:///copy.jpg' };
    },
  };
  const context = { resize: () => context, renderAsync: async () => image, release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

vi.mock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri: string) {}
    async arrayBuffer() {
      if (!native.fileUris.has(this.uri)) throw new Error(`${this.uri} does not exist`);
      return new ArrayBuffer(1);
    }
    delete() {
      native.fileUris.delete(this.uri);
    }
  },
}));

// Does not encrypt; it has the argument types of the Android module, which are the strictest.
vi.mock('expo-crypto', () => ({
  AESEncryptionKey: {
    generate: async () => ({ encoded: async () => 'ab' }),
    import: async () => ({}),
  },
  AESSealedData: {
    fromCombined(combined: unknown) {
      if (!(combined instanceof Uint8Array)) throw new Error('combined must be a ByteArray');
      return combined;
    },
  },
  aesEncryptAsync: async (plaintext: Uint8Array) => ({
    combined: async (encoding: 'base64') => Buffer.from(plaintext).toString(encoding),
  }),
  aesDecryptAsync: async (sealedData: Uint8Array) => sealedData,
}));

const { runModel, decoder, cipher } = createPhoneFaceDevice();

beforeEach(() => {
  native.pixelFormat = 'BGRA';
});

test('concurrent runs of one model each get their own output', async () => {
  const inputs = [Float32Array.of(1, 2), Float32Array.of(3, 4)];
  const outputs = await Promise.all(inputs.map((input) => runModel('embedder', [input])));
  expect(outputs.flat()).toEqual(inputs);
});

test('an input that is a view into a larger buffer reaches the model', async () => {
  const outputs = await runModel('embedder', [Float32Array.of(5, 6, 7).subarray(1)]);
  expect(outputs).toEqual([Float32Array.of(6, 7)]);
});

test("an oversized preview is reduced, and keeps the platform's channel order", async () => {
  const { width, height, channelOrder } = await decoder.decodePreview(new ArrayBuffer(1));
  expect([width, height, channelOrder]).toEqual([1600, 100, 'BGRA']);
});

test('an unknown pixel format is refused', async () => {
  native.pixelFormat = 'unknown';
  await expect(decoder.decodePreview(new ArrayBuffer(1))).rejects.toThrow(/pixelFormat unknown/);
});

test('decoding a selfie leaves no copy of it', async () => {
  await decoder.decodeSelfie({ uri: 'file:///selfie.jpg', bytes: 1 });
  expect([...native.fileUris]).toEqual([]);
});

test('a stored ciphertext is passed back in a form that Android accepts', async () => {
  const key = await cipher.generateKey();
  const plaintext = Uint8Array.of(0, 127, 128, 255);
  const ciphertext = await cipher.encryptBytes(key, plaintext);
  expect(await cipher.decryptBytes(key, ciphertext)).toEqual(plaintext);
});
