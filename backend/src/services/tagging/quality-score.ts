import { clamp } from 'es-toolkit';

import type { ImageMeasurements } from '../../integrations/tagging/image-measurements';

/** The edge strength that earns half of the sharpness rating. */
const MEDIUM_EDGE_STRENGTH = 12;
const FULL_RESOLUTION_PIXELS = 8_000_000;
/** Mean luminances at least this far from black and from white count as well exposed. */
const LUMINANCE_MARGIN = 0.3;

/** The fraction of the score that a picture loses when it rates 0 on a criterion. */
const WEIGHTS = { sharpness: 0.8, exposure: 0.6, resolution: 0.3, people: 0.3 };

export interface QualityInputs extends Omit<ImageMeasurements, 'perceptualHash'> {
  pixelCount: number;
  personCount: number;
}

function applyWeight(rating: number, weight: number): number {
  return 1 - weight * (1 - clamp(rating, 0, 1));
}

/** From 0 to 1. The criteria multiply, so that resolution or people cannot redeem a blur. */
export function computeQualityScore(inputs: QualityInputs): number {
  const { edgeStrength, meanLuminance, clippedFraction, pixelCount, personCount } = inputs;
  // Strictly increasing, so that the sharpest frame of a burst wins even when all are sharp.
  const sharpness = edgeStrength ** 2 / (edgeStrength ** 2 + MEDIUM_EDGE_STRENGTH ** 2);
  const brightness =
    Math.min(meanLuminance, 1 - meanLuminance, LUMINANCE_MARGIN) / LUMINANCE_MARGIN;
  return (
    applyWeight(sharpness, WEIGHTS.sharpness) *
    applyWeight(brightness * (1 - clippedFraction), WEIGHTS.exposure) *
    applyWeight(Math.sqrt(pixelCount / FULL_RESOLUTION_PIXELS), WEIGHTS.resolution) *
    applyWeight(personCount > 0 ? 1 : 0, WEIGHTS.people)
  );
}
