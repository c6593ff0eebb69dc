import type { Tagger } from '@everyroll/backend/integrations/tagging/tagger';
import { intersection } from 'es-toolkit';

import { resolveSharedPath } from '../shared-data';
import { CORRECT_HASHTAGS } from './scene-labels';

export const MIN_PRECISION = 0.8;
export const MIN_COVERAGE = 0.7;

export const SCENES = Object.entries(CORRECT_HASHTAGS).map(([name, correctHashtags]) => ({
  name,
  filePath: resolveSharedPath('media/scenes', `${name}.jpg`),
  correctHashtags,
}));

export interface LabelledPreview {
  preview: Uint8Array;
  correctHashtags: string[];
}

/** Precision is the fraction of hashtags that are right; coverage, of scenes with a right one. */
export async function evaluateTagger(labelImage: Tagger['labelImage'], scenes: LabelledPreview[]) {
  const counts = { hashtagCount: 0, correctCount: 0, coveredSceneCount: 0 };
  for (const { preview, correctHashtags } of scenes) {
    const { hashtags } = await labelImage(preview);
    const correctCount = intersection(hashtags, correctHashtags).length;
    counts.hashtagCount += hashtags.length;
    counts.correctCount += correctCount;
    if (correctCount > 0) counts.coveredSceneCount++;
  }
  return {
    ...counts,
    precision: counts.correctCount / counts.hashtagCount,
    coverage: counts.coveredSceneCount / scenes.length,
  };
}
