import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getClassifierPath } from '@everyroll/backend/integrations/tagging/classifier-file';
import { selectLabels } from '@everyroll/backend/integrations/tagging/labels';
import { createModelTagger } from '@everyroll/backend/integrations/tagging/model-tagger';
import { parseSettings } from '@everyroll/backend/settings/settings';
import { formatHashtags, parseHashtags } from '@everyroll/contract/rules/hashtags';
import { OBJECT_CLASSES, type ObjectClass } from '@everyroll/models/objects/specification';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { createJpeg } from '../support/fixtures';

function createDetection(objectClass: ObjectClass, area = 0.2, score = 0.9) {
  return { objectClass, score, box: { left: 0, top: 0, right: 1, bottom: area } };
}

function createProbabilities(probabilityByIndex: Record<number, number>) {
  return Array.from({ length: 1000 }, (_value, index) => probabilityByIndex[index] ?? 0);
}

test.each([
  [[0.4], ['portrait']],
  [[0.02], []],
  [[0.1, 0.08, 0.05], ['group']],
  [[0.4, 0.01, 0.01], ['portrait']],
])('people who cover %j of the picture suggest %j', (areas, expectedHashtags) => {
  const people = areas.map((area) => createDetection('person', area));

  expect(selectLabels(people, [])).toEqual({
    hashtags: expectedHashtags,
    personCount: areas.length,
  });
});

test('the more confident hashtag comes first', () => {
  const detections = [createDetection('boat', 0.2, 0.6), createDetection('dog', 0.2, 0.9)];

  expect(selectLabels(detections, []).hashtags).toEqual(['dog', 'boat']);
});

test('an uncertain detection suggests nothing', () => {
  expect(selectLabels([createDetection('dog', 0.2, 0.41)], []).hashtags).toEqual([]);
});

test('the probabilities of several breeds add up to #dog', () => {
  const probabilities = createProbabilities({ 207: 0.3, 208: 0.3 });

  expect(selectLabels([], probabilities).hashtags).toEqual(['dog']);
});

test.each(
  Object.entries({
    bikini: 445,
    brassiere: 459,
    diaper: 529,
    maillot: 638,
    miniskirt: 655,
    nipple: 680,
    trunks: 842,
    wig: 903,
  }),
)('the ImageNet class "%s" suggests nothing', (_name, classIndex) => {
  expect(selectLabels([], createProbabilities({ [classIndex]: 1 })).hashtags).toEqual([]);
});

test('any model output gives at most five distinct, normalized hashtags', () => {
  const objectClasses = fc.subarray([...OBJECT_CLASSES]);
  const property = fc.property(objectClasses, fc.nat(999), (names, classIndex) => {
    const detections = names.map((name) => createDetection(name));
    const { hashtags } = selectLabels(detections, createProbabilities({ [classIndex]: 1 }));
    expect(hashtags.length).toBeLessThanOrEqual(5);
    expect(parseHashtags(formatHashtags(hashtags))).toEqual(hashtags);
  });
  fc.assert(property, { seed: 32, numRuns: 300 });
});

test('the real detector finds nothing in a picture of one colour', async () => {
  const tagger = createModelTagger({});
  onTestFinished(() => tagger.close());

  expect(await tagger.labelImage(await createJpeg())).toEqual({ hashtags: [], personCount: 0 });
});

test.each([
  ['missing', null],
  ['damaged', 'not a model'],
])('start-up names the classifier file when it is %s', async (_problem, content) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'everyroll-classifier-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  if (content) await writeFile(getClassifierPath(directory), content);

  expect(() => parseSettings({ DATABASE_URL: 'unused', SCENE_CLASSIFIER_DIR: directory })).toThrow(
    `put an intact, readable mobilenet_v2_1.0_224_quant.tflite in ${directory}`,
  );
});
