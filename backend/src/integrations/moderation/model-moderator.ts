import type { Moderator } from './moderator';

// TODO(vision): run the moderation model.
export function createModelModerator(): Moderator {
  return {
    classifyImage: () => Promise.reject(new Error('The moderation model is not available')),
    close: () => Promise.resolve(),
  };
}
