import { mean, range } from 'es-toolkit';
import sharp from 'sharp';

/** Small enough to average out sensor noise, which would pass for detail. */
const ANALYSIS_SIZE = 512;
const TILES_PER_SIDE = 4;
const SHARPEST_TILE_COUNT = 4;
const SHADOW_LEVEL = 8;
const HIGHLIGHT_LEVEL = 247;
const HASH_ROW_COUNT = 8;

export interface ImageMeasurements {
  /** The root mean square of the Laplacian in the sharpest tiles, in 8-bit levels. */
  edgeStrength: number;
  /** From 0 to 1. */
  meanLuminance: number;
  /** The fraction of pixels that are black or white. */
  clippedFraction: number;
  /** A difference hash, as 64 binary digits. */
  perceptualHash: string;
}

interface GrayscaleImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function getLevel({ pixels, width }: GrayscaleImage, x: number, y: number): number {
  return pixels[y * width + x] ?? 0;
}

/** Only the sharpest tiles count, so a portrait is not marked down for its blurred background. */
function measureEdgeStrength(image: GrayscaleImage): number {
  const { width, height } = image;
  const tileEnergies = new Float64Array(TILES_PER_SIDE ** 2);
  for (let y = 1; y < height - 1; y++) {
    const firstTileIndex = Math.floor((y * TILES_PER_SIDE) / height) * TILES_PER_SIDE;
    for (let x = 1; x < width - 1; x++) {
      const horizontalSum = getLevel(image, x - 1, y) + getLevel(image, x + 1, y);
      const verticalSum = getLevel(image, x, y - 1) + getLevel(image, x, y + 1);
      const laplacian = horizontalSum + verticalSum - 4 * getLevel(image, x, y);
      const tileIndex = firstTileIndex + Math.floor((x * TILES_PER_SIDE) / width);
      tileEnergies[tileIndex] = (tileEnergies[tileIndex] ?? 0) + laplacian * laplacian;
    }
  }
  const tilePixelCount = (width * height) / tileEnergies.length;
  return Math.sqrt(mean([...tileEnergies.sort().slice(-SHARPEST_TILE_COUNT)]) / tilePixelCount);
}

function measureExposure({ pixels }: GrayscaleImage) {
  let levelSum = 0;
  let clippedCount = 0;
  for (const level of pixels) {
    levelSum += level;
    if (level <= SHADOW_LEVEL || level >= HIGHLIGHT_LEVEL) clippedCount++;
  }
  return {
    meanLuminance: levelSum / pixels.length / 255,
    clippedFraction: clippedCount / pixels.length,
  };
}

async function computeDifferenceHash({ pixels, width, height }: GrayscaleImage): Promise<string> {
  const size = { width: HASH_ROW_COUNT + 1, height: HASH_ROW_COUNT };
  const gridPixels = await sharp(pixels, { raw: { width, height, channels: 1 } })
    .resize({ ...size, fit: 'fill' })
    .grayscale()
    .raw()
    .toBuffer();
  const grid = { ...size, pixels: gridPixels };
  const indices = range(HASH_ROW_COUNT);
  return indices
    .flatMap((y) => indices.map((x) => Number(getLevel(grid, x, y) < getLevel(grid, x + 1, y))))
    .join('');
}

export async function measureImage(preview: Uint8Array): Promise<ImageMeasurements> {
  const { data, info } = await sharp(preview, { ignoreIcc: true })
    .resize(ANALYSIS_SIZE, ANALYSIS_SIZE, { fit: 'inside' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = { pixels: data, width: info.width, height: info.height };
  return {
    edgeStrength: measureEdgeStrength(image),
    ...measureExposure(image),
    perceptualHash: await computeDifferenceHash(image),
  };
}
