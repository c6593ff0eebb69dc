import type { Settings } from '../../settings/settings';
import type { Tagger } from './tagger';

// TODO(vision): run the detector and the classifier.
export function createModelTagger(_settings: Settings): Tagger {
  return {
    labelImage: () => Promise.reject(new Error('The tagging models are not available')),
    close: () => Promise.resolve(),
  };
}
