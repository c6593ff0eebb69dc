import { EMBEDDER_INPUT_SIZE as SIZE } from '@everyroll/models/faces/specification';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';

import { createRegionSampler } from '@/services/faces/pipeline/sampling';

import { createNodeModelRunner } from '../../support/faces/node-face-device';

const runModel = createNodeModelRunner();
const [width, height] = [230, 190];
const pixels = Uint8Array.from({ length: width * height * 4 }, (_, index) =>
  index % 4 === 3 ? 255 : (index * 7919) % 251,
);
const image = { width, height, pixels, channelOrder: 'RGBA' };
const region = { center: { x: 20 + SIZE / 2, y: 30 + SIZE / 2 }, size: SIZE, angleRadians: 0 };

async function readExpectedPixels(transformCrop: (crop: Sharp) => Sharp = (crop) => crop) {
  const crop = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .extract({ left: 20, top: 30, width: SIZE, height: SIZE })
    .png()
    .toBuffer();
  return transformCrop(sharp(crop)).removeAlpha().raw().toBuffer();
}

function getLargestError(samples: Float32Array, expectedPixels: Buffer): number {
  return samples.reduce(
    (largest, value, index) => Math.max(largest, Math.abs(value - expectedPixels.readUint8(index))),
    0,
  );
}

test('the sampler crops like sharp', async () => {
  const samples = await createRegionSampler(runModel, image)('embedderSampler', region);
  expect(getLargestError(samples, await readExpectedPixels())).toBeLessThan(0.1);
});

test('the sampler rotates like sharp', async () => {
  const sampleRegion = createRegionSampler(runModel, image);
  const samples = await sampleRegion('embedderSampler', { ...region, angleRadians: Math.PI / 2 });
  const expectedPixels = await readExpectedPixels((crop) => crop.rotate(-90));
  expect(getLargestError(samples, expectedPixels)).toBeLessThan(0.1);
});

test('the sampler mirrors like sharp', async () => {
  const sampleRegion = createRegionSampler(runModel, image);
  const samples = await sampleRegion('embedderSampler', region, { isMirrored: true });
  const expectedPixels = await readExpectedPixels((crop) => crop.flop());
  expect(getLargestError(samples, expectedPixels)).toBeLessThan(0.1);
});

test.each(['BGRA', 'ARGB', 'XBGR'])('the sampler reads %s pixels as RGB', async (channelOrder) => {
  const valuesByChannel: Record<string, number> = { R: 10, G: 20, B: 30 };
  const pixel = Uint8Array.from(channelOrder, (name) => valuesByChannel[name] ?? 255);
  const sampleRegion = createRegionSampler(runModel, {
    width: 1,
    height: 1,
    pixels: pixel,
    channelOrder,
  });
  const samples = await sampleRegion('embedderSampler', region);
  expect([...samples.slice(-3)]).toEqual([10, 20, 30]);
});

test('an image whose byte length contradicts its size is refused', () => {
  expect(() => createRegionSampler(runModel, { ...image, width: 231 })).toThrow(/231x190/);
});
