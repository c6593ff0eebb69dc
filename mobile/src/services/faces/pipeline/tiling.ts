import { range } from 'es-toolkit';

import type { Region } from './geometry';

/** The detector needs a face to span about 12% of its input, so this finds faces of 5% width. */
const TILE_WIDTH_FRACTION = 0.42;
const MIN_OVERLAP_FRACTION = 0.2;
/** Smaller tiles would only add faces with too few pixels to recognise. */
const MIN_TILE_SIZE = 280;
/** The detector often misses a face that spans half of its input, as in a selfie. */
const CLOSE_UP_SCALE = 1.5;

function listTileCenters(length: number, tileSize: number): number[] {
  if (length <= tileSize) return [length / 2];
  const stepCount = Math.ceil((length - tileSize) / (tileSize * (1 - MIN_OVERLAP_FRACTION)));
  return range(stepCount + 1).map(
    (step) => tileSize / 2 + (step * (length - tileSize)) / stepCount,
  );
}

/** Lists the whole image at two scales, for large faces, and then overlapping tiles, for small ones. */
export function listTiles({ width, height }: { width: number; height: number }): Region[] {
  const longSide = Math.max(width, height);
  const wholeImages = [CLOSE_UP_SCALE, 1].map((scale) => ({
    center: { x: width / 2, y: height / 2 },
    size: longSide * scale,
    angleRadians: 0,
  }));
  const size = Math.max(MIN_TILE_SIZE, width * TILE_WIDTH_FRACTION);
  if (size >= longSide) return wholeImages;

  const tiles = listTileCenters(height, size).flatMap((y) =>
    listTileCenters(width, size).map((x) => ({ center: { x, y }, size, angleRadians: 0 })),
  );
  return [...wholeImages, ...tiles];
}
