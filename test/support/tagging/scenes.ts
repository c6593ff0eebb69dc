import type { RenderedPhoto } from '@everyroll/backend/integrations/imaging/imaging';
import { createImagingProcess } from '@everyroll/backend/integrations/imaging/imaging-process';
import { intersection } from 'es-toolkit';

import { resolveSharedPath } from '../shared-data';
import { CORRECT_HASHTAGS } from './scene-labels';

export const MIN_PRECISION = 0.8;
export const MIN_COVERAGE = 0.7;

export interface Scene extends RenderedPhoto {
  correctHashtags: string[];
}

/** Renders the reference scenes as the server does after an upload. */
export async function renderScenes(): Promise<Scene[]> {
  const imaging = createImagingProcess();
  try {
    const scenes: Scene[] = [];
    for (const [name, correctHashtags] of Object.entries(CORRECT_HASHTAGS)) {
      const photo = await imaging.renderPhoto(resolveSharedPath('media/scenes', `${name}.jpg`));
      scenes.push({ ...photo, correctHashtags });
    }
    return scenes;
  } finally {
    await imaging.close();
  }
}

/** Precision is the fraction of hashtags that are right; coverage, of scenes with a right one. */
export async function evaluateHashtags(
  scenes: Scene[],
  labelImage: (image: Uint8Array) => Promise<{ hashtags: string[] }>,
) {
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
