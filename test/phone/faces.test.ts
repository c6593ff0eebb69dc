import { expect, test } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import type { TestPhone } from '../support/phone/contract/test-phone';
import { listCacheFileNames } from '../support/phone/doubles/file-system';
import { nativeImageCodec } from '../support/phone/doubles/image-codecs';
import { createRedImage } from '../support/phone/doubles/solid-image';

const PLAINTEXT = Uint8Array.of(0, 127, 128, 255);

async function decodeRedPreview({ faces }: TestPhone, width: number, height: number) {
  const jpeg = await createRedImage(width, height).toBuffer();
  return faces.decoder.decodePreview(new Uint8Array(jpeg).buffer);
}

/** The selfie is stored in landscape, with an EXIF orientation that turns it to portrait. */
async function decodeRotatedSelfie({ faces, addCapturedFile }: TestPhone) {
  const jpeg = await createRedImage(40, 30).withMetadata({ orientation: 6 }).toBuffer();
  return faces.decoder.decodeSelfie(await addCapturedFile(new File([jpeg], 'selfie.jpg')));
}

describeContract('faces', (startPhone) => {
  test('gives each concurrent run of one model its own output', async () => {
    const { runModel } = startPhone().faces;
    const inputs = [Float32Array.of(1, 2), Float32Array.of(3, 4)];
    const outputs = await Promise.all(inputs.map((input) => runModel('embedder', [input])));
    expect(outputs.flat()).toEqual(inputs);
  });

  test('passes the model an input that is a view into a larger buffer', async () => {
    const input = Float32Array.of(5, 6, 7).subarray(1);
    expect(await startPhone().faces.runModel('embedder', [input])).toEqual([Float32Array.of(6, 7)]);
  });

  test('reduces an oversized preview', async () => {
    const { width, height, pixels } = await decodeRedPreview(startPhone(), 3200, 8);
    expect([width, height, pixels.length]).toEqual([1600, 4, 1600 * 4 * 4]);
  });

  test('names the order of the channels that it decodes', async () => {
    const { pixels, channelOrder } = await decodeRedPreview(startPhone(), 8, 8);
    expect(pixels[channelOrder.indexOf('R')] - pixels[channelOrder.indexOf('B')]).toBeGreaterThan(
      250,
    );
  });

  test('decodes a selfie upright', async () => {
    const { width, height } = await decodeRotatedSelfie(startPhone());
    expect(width / height).toBeCloseTo(30 / 40);
  });

  test('decrypts what it encrypted', async () => {
    const { cipher } = startPhone().faces;
    const key = await cipher.generateKey();
    const ciphertext = await cipher.encryptBytes(key, PLAINTEXT);
    expect(await cipher.decryptBytes(key, ciphertext)).toEqual(PLAINTEXT);
  });

  test('refuses to decrypt with another key', async () => {
    const { cipher } = startPhone().faces;
    const ciphertext = await cipher.encryptBytes(await cipher.generateKey(), PLAINTEXT);
    await expect(cipher.decryptBytes(await cipher.generateKey(), ciphertext)).rejects.toThrow();
  });
});

test('an unknown pixel format is refused', async () => {
  nativeImageCodec.pixelFormat = 'unknown';
  await expect(decodeRedPreview(startNativePhone('ios'), 8, 8)).rejects.toThrow(
    'pixelFormat unknown',
  );
});

test('decoding a selfie leaves no copy of it', async () => {
  await decodeRotatedSelfie(startNativePhone('ios'));
  expect(listCacheFileNames()).toEqual(['selfie.jpg']);
});
