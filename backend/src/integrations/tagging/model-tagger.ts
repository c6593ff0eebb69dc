import { resolveSubprocessPath } from '../../paths';
import type { Settings } from '../../settings/settings';
import { createSubprocessClient } from '../subprocess/subprocess-client';
import type { ImageLabels, Tagger } from './tagger';

const IDLE_TIMEOUT_MS = 10_000;
/** Gives tagging a lower CPU priority than imaging, for when both run. */
const NICENESS = 10;

export function createModelTagger({
  SCENE_CLASSIFIER_DIR,
}: Pick<Settings, 'SCENE_CLASSIFIER_DIR'>): Tagger {
  const { sendRequest, close } = createSubprocessClient<Uint8Array, ImageLabels>({
    modulePath: resolveSubprocessPath('tagging'),
    moduleArguments: SCENE_CLASSIFIER_DIR ? [SCENE_CLASSIFIER_DIR] : [],
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    niceness: NICENESS,
  });
  return { labelImage: sendRequest, close };
}
