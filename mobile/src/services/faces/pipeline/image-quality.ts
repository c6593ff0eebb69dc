import { EMBEDDER_INPUT_SIZE } from '@everyroll/models/faces/specification';

/** Excludes hair and background from the measurement. */
const MARGIN = 32;
const COLUMN_STRIDE = 3;
const ROW_STRIDE = EMBEDDER_INPUT_SIZE * COLUMN_STRIDE;
const GREEN_OFFSET = 1;

/**
 * Measures an aligned face. `brightness` is the mean green value, in 0..255. `sharpness` is the
 * root mean square of the Laplacian over the standard deviation, so contrast does not affect it.
 */
export function measureQuality(alignedPixels: Float32Array) {
  const readGreen = (index: number) => alignedPixels[index + GREEN_OFFSET] ?? 0;
  let sum = 0;
  let squareSum = 0;
  let laplacianSquareSum = 0;
  for (let row = MARGIN; row < EMBEDDER_INPUT_SIZE - MARGIN; row++) {
    for (let column = MARGIN; column < EMBEDDER_INPUT_SIZE - MARGIN; column++) {
      const index = row * ROW_STRIDE + column * COLUMN_STRIDE;
      const value = readGreen(index);
      const neighborSum =
        readGreen(index - COLUMN_STRIDE) +
        readGreen(index + COLUMN_STRIDE) +
        readGreen(index - ROW_STRIDE) +
        readGreen(index + ROW_STRIDE);
      sum += value;
      squareSum += value ** 2;
      laplacianSquareSum += (neighborSum - 4 * value) ** 2;
    }
  }
  const pixelCount = (EMBEDDER_INPUT_SIZE - 2 * MARGIN) ** 2;
  const brightness = sum / pixelCount;
  const variance = Math.max(1, squareSum / pixelCount - brightness ** 2);
  return { brightness, sharpness: Math.sqrt(laplacianSquareSum / pixelCount / variance) };
}
