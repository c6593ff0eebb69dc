import type { DecodedImage, ModelRunner } from '@/device/faces';

import { averageEmbeddings, getEmbeddingDistance, type Embedding } from './pipeline/embeddings';
import { findFaces } from './pipeline/face-finder';
import { measureQuality } from './pipeline/image-quality';

export const MIN_SELFIE_COUNT = 3;
export const MAX_SELFIE_COUNT = 5;

/** People far in the background do not spoil a selfie taken at a party. */
const MAX_SECOND_FACE_SIZE_RATIO = 0.5;
const MIN_FACE_SIZE_FRACTION = 0.25;
const MIN_BRIGHTNESS = 35;
const MIN_SHARPNESS = 0.06;
/** Midway between two photos of one person and photos of two people. */
const MAX_SAME_PERSON_DISTANCE = 0.42;

export type SelfieProblem =
  'noFace' | 'severalFaces' | 'tooSmall' | 'tooDark' | 'blurred' | 'differentPerson';

export type SelfieResult = { problem: SelfieProblem } | { problem: null; embedding: Embedding };

export async function checkSelfie(
  runModel: ModelRunner,
  image: DecodedImage,
  acceptedEmbeddings: readonly Embedding[],
): Promise<SelfieResult> {
  const faces = await findFaces(runModel, image);
  const [face, secondFace] = faces.sort((first, second) => second.size - first.size);
  if (!face) return { problem: 'noFace' };
  if (secondFace && secondFace.size > face.size * MAX_SECOND_FACE_SIZE_RATIO) {
    return { problem: 'severalFaces' };
  }
  if (face.size < Math.min(image.width, image.height) * MIN_FACE_SIZE_FRACTION) {
    return { problem: 'tooSmall' };
  }

  const { brightness, sharpness } = measureQuality(await face.readAlignedPixels());
  if (brightness < MIN_BRIGHTNESS) return { problem: 'tooDark' };
  if (sharpness < MIN_SHARPNESS) return { problem: 'blurred' };

  const embedding = await face.getPreciseEmbedding();
  const isDifferentPerson =
    acceptedEmbeddings.length > 0 &&
    getEmbeddingDistance(embedding, averageEmbeddings(acceptedEmbeddings)) >
      MAX_SAME_PERSON_DISTANCE;
  return isDifferentPerson ? { problem: 'differentPerson' } : { problem: null, embedding };
}
