import { EMBEDDER_INPUT_SIZE } from '@everyroll/models/faces/specification';
import { once } from 'es-toolkit';

import type { DecodedImage, ModelRunner } from '@/device/faces';

import { detectFaces } from './detection';
import { LANDMARK_NAMES, type Detection, type Landmarks } from './detector-output';
import { averageEmbeddings, type Embedding } from './embeddings';
import { fitRegion, type Square } from './geometry';
import { createRegionSampler, type RegionSampler } from './sampling';
import { listTiles } from './tiling';

/** In pixels. Embeddings of smaller faces do not tell people apart. */
const MIN_FACE_SIZE = 28;

/** Where the embedder expects the landmarks, in pixels of its input. */
const ALIGNED_LANDMARKS: Landmarks = {
  leftEye: { x: 47.5, y: 46.6 },
  rightEye: { x: 100.5, y: 46.6 },
  nose: { x: 74, y: 76.6 },
  mouth: { x: 74, y: 103 },
};
const ALIGNMENT_TEMPLATE = LANDMARK_NAMES.map((name) => ({
  x: ALIGNED_LANDMARKS[name].x / EMBEDDER_INPUT_SIZE - 0.5,
  y: ALIGNED_LANDMARKS[name].y / EMBEDDER_INPUT_SIZE - 0.5,
}));

/** Each embedding is computed on first use. */
export interface Face extends Square {
  /** The embedder's input: RGB in 0..255. */
  readAlignedPixels: () => Promise<Float32Array>;
  getCoarseEmbedding: () => Promise<Embedding>;
  /** Averages the face and its mirror image, at the cost of a second embedder run. */
  getPreciseEmbedding: () => Promise<Embedding>;
}

function createFace(
  runModel: ModelRunner,
  sampleRegion: RegionSampler,
  detection: Detection,
): Face {
  const landmarks = LANDMARK_NAMES.map((name) => detection[name]);
  const region = fitRegion(ALIGNMENT_TEMPLATE, landmarks);

  async function computeEmbedding(options: { isMirrored: boolean }) {
    const pixels = await sampleRegion('embedderSampler', region, options);
    return averageEmbeddings(await runModel('embedder', [pixels]));
  }

  const getCoarseEmbedding = once(() => computeEmbedding({ isMirrored: false }));
  return {
    center: detection.center,
    size: detection.size,
    readAlignedPixels: () => sampleRegion('embedderSampler', region),
    getCoarseEmbedding,
    getPreciseEmbedding: once(async () =>
      averageEmbeddings([await getCoarseEmbedding(), await computeEmbedding({ isMirrored: true })]),
    ),
  };
}

/** Tiles the image, detects its faces and aligns each for the embedder. */
export async function findFaces(runModel: ModelRunner, image: DecodedImage): Promise<Face[]> {
  const sampleRegion = createRegionSampler(runModel, image);
  const detections = await detectFaces(runModel, sampleRegion, listTiles(image));
  return detections
    .filter(({ size }) => size >= MIN_FACE_SIZE)
    .map((detection) => createFace(runModel, sampleRegion, detection));
}
