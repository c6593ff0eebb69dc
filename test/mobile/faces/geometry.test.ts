import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitRegion, mapToImage } from '@/services/faces/pipeline/geometry';
import { listTiles } from '@/services/faces/pipeline/tiling';

const SEED = 5;
const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('fitRegion recovers the region that produced the landmarks', () => {
  const template = [
    { x: -0.2, y: -0.2 },
    { x: 0.2, y: -0.2 },
    { x: 0, y: 0.2 },
  ];
  const regions = fc.record({
    center: fc.record({ x: createNumber(0, 1600), y: createNumber(0, 1600) }),
    size: createNumber(20, 1600),
    angleRadians: createNumber(-3, 3),
  });
  fc.assert(
    fc.property(regions, (region) => {
      const landmarks = template.map((point) => mapToImage(region, point));
      expect(fitRegion(template, landmarks)).toEqual({
        center: { x: expect.closeTo(region.center.x), y: expect.closeTo(region.center.y) },
        size: expect.closeTo(region.size),
        angleRadians: expect.closeTo(region.angleRadians),
      });
    }),
    { seed: SEED },
  );
});

test('a face of 5% width lies whole in a tile in which it is large enough to detect', () => {
  const side = fc.integer({ min: 700, max: 1600 });
  const percentage = fc.integer({ min: 0, max: 100 });
  fc.assert(
    fc.property(side, side, percentage, percentage, (width, height, xPercentage, yPercentage) => {
      const faceSize = width * 0.05;
      const x = faceSize / 2 + ((width - faceSize) * xPercentage) / 100;
      const y = faceSize / 2 + ((height - faceSize) * yPercentage) / 100;
      const suitableTiles = listTiles({ width, height }).filter(({ center, size }) => {
        const offset = Math.max(Math.abs(center.x - x), Math.abs(center.y - y));
        return faceSize / size > 0.115 && offset <= (size - faceSize) / 2 + 1e-6;
      });
      expect(suitableTiles).not.toEqual([]);
    }),
    { seed: SEED },
  );
});
