import { MIN_TAG_CONFIDENCE } from '@everyroll/contract/limits';

import { getEmbeddingDistance, type Embedding } from './embeddings';
import type { Face } from './face-finder';

/** The distance that maps to `MIN_TAG_CONFIDENCE`. docs/faces.md describes the calibration. */
const MATCH_DISTANCE = 0.325;
/** The slope, at `MATCH_DISTANCE`, of the log-likelihood ratio between owner and stranger. */
const LOGITS_PER_DISTANCE = 120;
/** The precise embedding is not worth computing for a face that is further away than this. */
const MAX_CANDIDATE_DISTANCE = 0.39;

function convertDistanceToConfidence(distance: number): number {
  const thresholdLogit = Math.log(MIN_TAG_CONFIDENCE / (1 - MIN_TAG_CONFIDENCE));
  return 1 / (1 + Math.exp(LOGITS_PER_DISTANCE * (distance - MATCH_DISTANCE) - thresholdLogit));
}

/** Returns, for each face, the confidence that it is the person whose mean is `template`. */
export async function scoreFaces(faces: Face[], template: Embedding): Promise<number[]> {
  const confidences = [];
  for (const face of faces) {
    let distance = getEmbeddingDistance(await face.getCoarseEmbedding(), template);
    if (distance <= MAX_CANDIDATE_DISTANCE) {
      distance = getEmbeddingDistance(await face.getPreciseEmbedding(), template);
    }
    confidences.push(convertDistanceToConfidence(distance));
  }
  return confidences;
}
