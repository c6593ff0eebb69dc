import { EMBEDDER_INPUT_SIZE } from '@everyroll/models/faces/specification';
import { once } from 'es-toolkit';

import type { DecodedImage, ModelRunner } from '@/device/faces';

import { createFaceDetector } from './detection';
import { LANDMARK_NAMES, type Detection, type Landmarks } from './detector-output';
import { averageEmbeddings, type Embedding } from './embeddings';
import { fitRegion, type Region, type Square } from './geometry';
import { createRegionSampler } from './sampling';
import { listTiles } from './tiling';

/** In pixels. Embeddings of smaller faces do not tell people apart. */
const MIN_FACE_SIZE = 28;
/** Differs from the first pass's scale, so that the two passes' landmark errors partly cancel. */
const REALIGNMENT_SIZE_FRACTION = 0.44;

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
  /** Averages two alignments of the face and their mirror images, at four times the cost. */
  getPreciseEmbedding: () => Promise<Embedding>;
}

function alignFace(landmarks: Landmarks): Region {
  return fitRegion(
    ALIGNMENT_TEMPLATE,
    LANDMARK_NAMES.map((name) => landmarks[name]),
  );
}

/** Tiles the image, detects its faces and aligns each for the embedder. */
export async function findFaces(runModel: ModelRunner, image: DecodedImage): Promise<Face[]> {
  const sampleRegion = createRegionSampler(runModel, image);
  const detector = createFaceDetector(runModel, sampleRegion);

  async function embedFace(landmarks: Landmarks, options: { isMirrored: boolean }) {
    const pixels = await sampleRegion('embedderSampler', alignFace(landmarks), options);
    return averageEmbeddings(await runModel('embedder', [pixels]));
  }

  function createFace(detection: Detection): Face {
    const getCoarseEmbedding = once(() => embedFace(detection, { isMirrored: false }));
    const getPreciseEmbedding = once(async () => {
      const secondDetection =
        (await detector.redetectFace(detection, REALIGNMENT_SIZE_FRACTION)) ?? detection;
      return averageEmbeddings([
        await getCoarseEmbedding(),
        await embedFace(detection, { isMirrored: true }),
        await embedFace(secondDetection, { isMirrored: false }),
        await embedFace(secondDetection, { isMirrored: true }),
      ]);
    });
    return {
      center: detection.center,
      size: detection.size,
      readAlignedPixels: () => sampleRegion('embedderSampler', alignFace(detection)),
      getCoarseEmbedding,
      getPreciseEmbedding,
    };
  }

  const detections = await detector.detectFaces(listTiles(image));
  return detections.filter(({ size }) => size >= MIN_FACE_SIZE).map(createFace);
}
