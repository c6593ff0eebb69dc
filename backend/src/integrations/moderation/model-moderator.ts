import { resolveThreadPath } from '../../paths';
import { createInferenceProcess } from '../inference/inference-process';
import type { Moderator } from './moderator';
import { getVerdict } from './verdict';

export function createModelModerator(): Moderator {
  // No idle timeout: a restart would delay the first photo after every pause.
  const { runInference, close } = createInferenceProcess<Uint8Array, number[]>({
    modulePath: resolveThreadPath('moderation'),
  });
  return { classifyImage: async (pixels) => getVerdict(await runInference(pixels)), close };
}
