import { createModelModerator } from '@everyroll/backend/integrations/moderation/model-moderator';
import { createModelTagger } from '@everyroll/backend/integrations/tagging/model-tagger';
import { parseSettings } from '@everyroll/backend/settings/settings';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { hasSharedData, resolveSharedPath } from '../support/shared-data';
import {
  evaluateHashtags,
  MIN_COVERAGE,
  MIN_PRECISION,
  renderScenes,
  type Scene,
} from '../support/tagging/scenes';

function startTagger(classifierDirectory?: string) {
  const settings = parseSettings({
    DATABASE_URL: 'unused',
    SCENE_CLASSIFIER_DIR: classifierDirectory,
  });
  const tagger = createModelTagger(settings);
  onTestFinished(() => tagger.close());
  return tagger;
}

describe.skipIf(!hasSharedData)('on the reference scenes', () => {
  let scenes: Scene[];
  beforeAll(async () => {
    scenes = await renderScenes();
  });

  test('the real moderation model blocks nothing', async () => {
    const moderator = createModelModerator();
    onTestFinished(() => moderator.close());

    const verdicts = await Promise.all(
      scenes.map((scene) => moderator.classifyImage(scene.moderationPixels)),
    );

    expect(new Set(verdicts)).toEqual(new Set(['ok']));
  });

  test('the detector alone meets the precision goal', async () => {
    const { precision } = await evaluateHashtags(scenes, startTagger().labelImage);

    expect(precision).toBeGreaterThanOrEqual(MIN_PRECISION);
  });

  test('the detector and the classifier meet the precision and coverage goals', async () => {
    const tagger = startTagger(resolveSharedPath('models'));

    const { precision, coverage } = await evaluateHashtags(scenes, tagger.labelImage);

    expect(precision).toBeGreaterThanOrEqual(MIN_PRECISION);
    expect(coverage).toBeGreaterThanOrEqual(MIN_COVERAGE);
  });
});
