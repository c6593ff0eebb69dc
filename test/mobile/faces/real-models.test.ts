import { MIN_TAG_CONFIDENCE } from '@everyroll/contract/limits';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';

import { scoreFaces } from '@/services/faces/pipeline/confidence';
import { averageEmbeddings, type Embedding } from '@/services/faces/pipeline/embeddings';
import { findFaces } from '@/services/faces/pipeline/face-finder';
import { checkSelfie, type SelfieProblem } from '@/services/faces/selfie-check';

import { createNodeModelRunner, decodeImage } from '../../support/faces/node-face-device';
import { readRealPortrait } from '../../support/faces/portraits';
import { createJpeg } from '../../support/fixtures';
import { hasSharedData } from '../../support/shared-data';

const runModel = createNodeModelRunner();

async function checkPhoto(content: Uint8Array, acceptedEmbeddings: Embedding[] = []) {
  return checkSelfie(runModel, await decodeImage(content), acceptedEmbeddings);
}

async function enrollPerson(personNumber: number): Promise<Embedding[]> {
  const embeddings: Embedding[] = [];
  for (const photoNumber of [1, 2, 3]) {
    const result = await checkPhoto(await readRealPortrait(personNumber, photoNumber), embeddings);
    if (result.problem !== null) throw new Error(`Photo ${photoNumber}: ${result.problem}`);
    embeddings.push(result.embedding);
  }
  return embeddings;
}

async function composeGroupPhoto(personNumbers: number[], width: number, height: number) {
  const layers = personNumbers.map(async (personNumber, index) => ({
    input: await readRealPortrait(personNumber, 6),
    left: Math.floor((index * width) / personNumbers.length),
    top: 0,
  }));
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .composite(await Promise.all(layers))
    .jpeg()
    .toBuffer();
}

test('a selfie without a face is refused', async () => {
  expect(await checkPhoto(await createJpeg({ width: 240, height: 240 }))).toEqual({
    problem: 'noFace',
  });
});

describe.skipIf(!hasSharedData)('with photos of real people', () => {
  test.each<[SelfieProblem, (photo: Sharp) => Sharp]>([
    ['tooSmall', (photo) => photo.extend(200).resize(280)],
    ['tooDark', (photo) => photo.linear(0.2)],
    ['blurred', (photo) => photo.blur(4)],
  ])('a selfie is refused as %s', async (problem, degradePhoto) => {
    const photo = degradePhoto(sharp(await readRealPortrait(1, 1)));
    expect(await checkPhoto(await photo.png().toBuffer())).toEqual({ problem });
  });

  test('a selfie of two people is refused', async () => {
    const photo = await composeGroupPhoto([1, 3], 500, 250);
    expect(await checkPhoto(photo)).toEqual({ problem: 'severalFaces' });
  });

  test('a selfie of another person than the earlier ones is refused', async () => {
    const result = await checkPhoto(await readRealPortrait(3, 1), await enrollPerson(1));
    expect(result).toEqual({ problem: 'differentPerson' });
  });

  test('in a group photo, only the enrolled person matches', async () => {
    const template = averageEmbeddings(await enrollPerson(1));
    const photo = await composeGroupPhoto([3, 5, 1, 7], 1600, 600);

    const faces = await findFaces(runModel, await decodeImage(photo));
    const confidences = await scoreFaces(faces, template);

    const matches = faces.filter((_, index) => (confidences[index] ?? 0) >= MIN_TAG_CONFIDENCE);
    expect(faces.length).toBeGreaterThanOrEqual(4);
    expect(matches.map(({ center }) => Math.floor(center.x / 400))).toEqual([2]);
  });
});
