import { resolveThreadPath } from '../../paths';
import type { Settings } from '../../settings/settings';
import { createInferenceProcess } from '../inference/inference-process';
import type { ImageLabels, Tagger } from './tagger';

const IDLE_TIMEOUT_MS = 10_000;

export function createModelTagger({
  SCENE_CLASSIFIER_DIR,
}: Pick<Settings, 'SCENE_CLASSIFIER_DIR'>): Tagger {
  const { runInference, close } = createInferenceProcess<Uint8Array, ImageLabels>({
    modulePath: resolveThreadPath('tagging'),
    moduleArguments: SCENE_CLASSIFIER_DIR ? [SCENE_CLASSIFIER_DIR] : [],
    idleTimeoutMs: IDLE_TIMEOUT_MS,
  });
  return { labelImage: runInference, close };
}
