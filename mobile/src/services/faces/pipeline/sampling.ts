import {
  BYTES_PER_PIXEL,
  DETECTOR_INPUT_SIZE,
  EMBEDDER_INPUT_SIZE,
  MAX_IMAGE_SIZE,
} from '@everyroll/models/faces/specification';

import type { DecodedImage, ModelRunner } from '@/device/faces';

import { mapToImage, type Region } from './geometry';

const OUTPUT_SIZES = { detectorSampler: DETECTOR_INPUT_SIZE, embedderSampler: EMBEDDER_INPUT_SIZE };

/** Returns a region of an image as the input tensor of the detector or of the embedder. */
export type RegionSampler = (
  samplerName: keyof typeof OUTPUT_SIZES,
  region: Region,
  options?: { isMirrored: boolean },
) => Promise<Float32Array>;

/** Returns the 2x3 matrix from output pixel indices to image pixel indices. */
function createTransform(region: Region, outputSize: number, isMirrored: boolean): Float32Array {
  const mapPixelCenter = (column: number, row: number) =>
    mapToImage(region, {
      x: ((column + 0.5) / outputSize - 0.5) * (isMirrored ? -1 : 1),
      y: (row + 0.5) / outputSize - 0.5,
    });
  const origin = mapPixelCenter(0, 0);
  const nextColumn = mapPixelCenter(1, 0);
  const nextRow = mapPixelCenter(0, 1);
  return Float32Array.from(
    (['x', 'y'] as const).flatMap((axis) => [
      nextColumn[axis] - origin[axis],
      nextRow[axis] - origin[axis],
      origin[axis] - 0.5,
    ]),
  );
}

/** Cropping, rotating and resizing run in the sampler models, because Hermes has no JIT. */
export function createRegionSampler(runModel: ModelRunner, image: DecodedImage): RegionSampler {
  const { width, height, pixels, channelOrder } = image;
  const expectedLength = width * height * BYTES_PER_PIXEL;
  if (Math.max(width, height) > MAX_IMAGE_SIZE || pixels.length !== expectedLength) {
    throw new Error(
      `image must have sides of at most ${MAX_IMAGE_SIZE} and ${BYTES_PER_PIXEL} bytes per pixel, ` +
        `received ${width}x${height} in ${pixels.length} bytes`,
    );
  }
  const paddedPixels = new Uint8Array(MAX_IMAGE_SIZE ** 2 * BYTES_PER_PIXEL);
  paddedPixels.set(pixels);
  const channelOffsets = Int32Array.from(['R', 'G', 'B'], (name) => channelOrder.indexOf(name));

  return async (samplerName, region, { isMirrored } = { isMirrored: false }) => {
    const outputSize = OUTPUT_SIZES[samplerName];
    const tapSpacing = Math.max(1, Math.round(region.size / outputSize / 2));
    const [samples] = await runModel(samplerName, [
      paddedPixels,
      channelOffsets,
      Float32Array.of(width, height),
      createTransform(region, outputSize, isMirrored),
      Float32Array.of(tapSpacing),
    ]);
    if (!samples) throw new Error(`Model ${samplerName} returned no output`);
    return samples;
  };
}
