import { MAX_HASHTAG_COUNT } from '@everyroll/contract/limits';
import { sumBy, uniq } from 'es-toolkit';

import { getBoxArea, type Detection } from './detections';
import type { ImageLabels } from './tagger';
import { OBJECT_HASHTAGS, SCENE_HASHTAGS } from './vocabulary';

const MIN_OBJECT_SCORE = 0.45;
const MIN_SCENE_PROBABILITY = 0.5;
const MIN_GROUP_SIZE = 3;
/** A person who is this much smaller than the largest one is in the background, not in the group. */
const MIN_GROUP_MEMBER_AREA_RATIO = 0.1;
/** A smaller person is a passer-by or a figure in a landscape, not the picture's subject. */
const MIN_PORTRAIT_AREA = 0.1;

interface Suggestion {
  hashtag: string;
  confidence: number;
}

function suggestPeopleHashtags(people: Detection[]): string[] {
  const areas = people.map(({ box }) => getBoxArea(box));
  const largestArea = Math.max(0, ...areas);
  const memberAreas = areas.filter((area) => area >= largestArea * MIN_GROUP_MEMBER_AREA_RATIO);
  if (memberAreas.length >= MIN_GROUP_SIZE) return ['group'];
  return largestArea >= MIN_PORTRAIT_AREA ? ['portrait'] : [];
}

function suggestObjectHashtags(detections: Detection[]): Suggestion[] {
  const confidentDetections = detections.filter(({ score }) => score >= MIN_OBJECT_SCORE);
  return Object.entries(OBJECT_HASHTAGS).flatMap(([hashtag, objectClasses]) =>
    confidentDetections
      .filter(({ objectClass }) => objectClasses.includes(objectClass))
      .map(({ score }) => ({ hashtag, confidence: score })),
  );
}

/** Probabilities are added, since the classifier spreads a dog over its breeds. */
function suggestSceneHashtags(probabilities: number[]): Suggestion[] {
  return Object.entries(SCENE_HASHTAGS)
    .map(([hashtag, classIndices]) => ({
      hashtag,
      confidence: sumBy(Object.values(classIndices).flat(), (index) => probabilities[index] ?? 0),
    }))
    .filter(({ confidence }) => confidence >= MIN_SCENE_PROBABILITY);
}

/** `sceneProbabilities` is empty when the scene classifier is not installed. */
export function selectLabels(detections: Detection[], sceneProbabilities: number[]): ImageLabels {
  const people = detections.filter(({ objectClass }) => objectClass === 'person');
  const rankedHashtags = [
    ...suggestObjectHashtags(detections),
    ...suggestSceneHashtags(sceneProbabilities),
  ]
    .toSorted((first, second) => second.confidence - first.confidence)
    .map(({ hashtag }) => hashtag);
  const hashtags = uniq([...suggestPeopleHashtags(people), ...rankedHashtags]);
  return { hashtags: hashtags.slice(0, MAX_HASHTAG_COUNT), personCount: people.length };
}
