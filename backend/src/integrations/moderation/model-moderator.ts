import { resolveSubprocessPath } from '../../paths';
import { createSubprocessClient } from '../subprocess/subprocess-client';
import type { Moderator } from './moderator';
import { getVerdict } from './verdict';

export function createModelModerator(): Moderator {
  // No idle timeout: a restart would delay the first photo after every pause.
  const { sendRequest, close } = createSubprocessClient<Uint8Array, number[]>({
    modulePath: resolveSubprocessPath('moderation'),
  });
  return { classifyImage: async (pixels) => getVerdict(await sendRequest(pixels)), close };
}
