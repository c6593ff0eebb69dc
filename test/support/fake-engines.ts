import type {
  ModerationVerdict,
  Moderator,
} from '@everyroll/backend/integrations/moderation/moderator';
import type { ImageLabels, Tagger } from '@everyroll/backend/integrations/tagging/tagger';

export interface FakeModerator extends Moderator {
  verdict: ModerationVerdict | 'unavailable';
}

export function createFakeModerator(): FakeModerator {
  const moderator: FakeModerator = {
    verdict: 'ok',
    async classifyImage() {
      if (moderator.verdict === 'unavailable') throw new Error('Moderation engine is unavailable');
      return moderator.verdict;
    },
    async close() {},
  };
  return moderator;
}

export interface FakeTagger extends Tagger {
  labels: ImageLabels | 'unavailable';
}

export function createFakeTagger(): FakeTagger {
  const tagger: FakeTagger = {
    labels: { hashtags: [], personCount: 0 },
    async labelImage() {
      if (tagger.labels === 'unavailable') throw new Error('Tagging engine is unavailable');
      return tagger.labels;
    },
    async close() {},
  };
  return tagger;
}
