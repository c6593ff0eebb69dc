import { MODERATION_CLASSES } from '@everyroll/models/moderation/specification';
import { sumBy } from 'es-toolkit';

import type { ModerationVerdict } from './moderator';

/** `Sexy` is left out, because it covers swimwear and evening dress. */
const EXPLICIT_CLASSES = ['Porn', 'Hentai'] as const;
const BLOCKING_PROBABILITY = 0.7;

/** Throws on a malformed model output, which must never count as `ok`. */
export function getVerdict(probabilities: number[]): ModerationVerdict {
  const explicitProbability = sumBy(
    EXPLICIT_CLASSES,
    (className) => probabilities[MODERATION_CLASSES.indexOf(className)] ?? NaN,
  );
  if (!Number.isFinite(explicitProbability)) {
    throw new Error(`Invalid moderation probabilities [${probabilities.join(', ')}]`);
  }
  return explicitProbability >= BLOCKING_PROBABILITY ? 'blocked' : 'ok';
}
