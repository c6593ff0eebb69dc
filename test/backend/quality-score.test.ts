import { measureImage } from '@everyroll/backend/integrations/tagging/image-measurements';
import { computeQualityScore } from '@everyroll/backend/services/tagging/quality-score';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createJpeg } from '../support/fixtures';
import { createMosaic } from '../support/tagging/fixtures';

const PROPERTY_OPTIONS = { seed: 33, numRuns: 300 };

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const qualityInputs = fc.record({
  edgeStrength: fc.nat(1020),
  meanLuminance: fraction,
  clippedFraction: fraction,
  pixelCount: fc.nat(210_000_000),
  personCount: fc.nat(50),
});

async function scorePicture(preview: Buffer, pixelCount = 12_000_000, personCount = 0) {
  return computeQualityScore({ ...(await measureImage(preview)), pixelCount, personCount });
}

test('a score is above 0 and at most 1', () => {
  const property = fc.property(qualityInputs, (inputs) => {
    expect(computeQualityScore(inputs)).toBeGreaterThan(0);
    expect(computeQualityScore(inputs)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(['edgeStrength', 'pixelCount', 'personCount'] as const)(
  'a higher %s never lowers the score',
  (name) => {
    const property = fc.property(qualityInputs, (inputs) => {
      const improvedScore = computeQualityScore({ ...inputs, [name]: inputs[name] * 2 + 1 });
      expect(improvedScore).toBeGreaterThanOrEqual(computeQualityScore(inputs));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  },
);

test.each([
  ['blurred', { blurSigma: 2 }],
  ['underexposed', { brightness: 0.2 }],
  ['overexposed', { brightness: 4 }],
])('a picture scores lower when it is %s', async (_defect, options) => {
  const originalScore = await scorePicture(await createMosaic());

  expect(await scorePicture(await createMosaic(options))).toBeLessThan(originalScore * 0.8);
});

test('a picture scores lower at a low resolution', async () => {
  const preview = await createMosaic();

  expect(await scorePicture(preview, 300_000)).toBeLessThan(await scorePicture(preview));
});

test('resolution and people do not redeem a blurred picture', async () => {
  const blurredScore = await scorePicture(await createMosaic({ blurSigma: 4 }), 48_000_000, 5);

  expect(blurredScore).toBeLessThan(await scorePicture(await createMosaic(), 1_000_000, 0));
});

test.each([
  [1, 1],
  [1600, 1],
])('a preview of %i by %i pixels gets a score', async (width, height) => {
  expect(await scorePicture(await createJpeg({ width, height }))).toBeGreaterThan(0);
});
