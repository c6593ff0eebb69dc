import { DETECTOR_INPUT_SIZE } from '@everyroll/models/faces/specification';
import { partition, sumBy } from 'es-toolkit';

import { getOverlap, mapToImage, type Point, type Region, type Square } from './geometry';

const GRID_SIZE = 48;
/** Centre, size and six landmarks, each as x and y. */
const VALUES_PER_ANCHOR = 16;
const MIN_LOGIT = -1;
const MIN_DUPLICATE_OVERLAP = 0.5;

/** Left and right are as seen in the image. */
export const LANDMARK_NAMES = ['leftEye', 'rightEye', 'nose', 'mouth'] as const;
export type Landmarks = Record<(typeof LANDMARK_NAMES)[number], Point>;

/** A face in image pixels. */
export interface Detection extends Square, Landmarks {
  score: number;
}

/** Groups the detections of each face. Groups and their members are in descending score order. */
export function groupDuplicates<T extends Detection>(detections: T[]): [T, ...T[]][] {
  const [best, ...others] = [...detections].sort((first, second) => second.score - first.score);
  if (!best) return [];
  const [duplicates, rest] = partition(
    others,
    (other) => getOverlap(best, other) >= MIN_DUPLICATE_OVERLAP,
  );
  return [[best, ...duplicates], ...groupDuplicates(rest)];
}

/** Averaging the anchors that found a face gives steadier landmarks than the best one alone. */
function averageDetections(group: [Detection, ...Detection[]]): Detection {
  const totalScore = sumBy(group, ({ score }) => score);
  const averageValue = (getValue: (detection: Detection) => number) =>
    sumBy(group, (detection) => getValue(detection) * detection.score) / totalScore;
  const averagePoint = (name: 'center' | keyof Landmarks) => ({
    x: averageValue((detection) => detection[name].x),
    y: averageValue((detection) => detection[name].y),
  });
  return {
    score: group[0].score,
    size: averageValue(({ size }) => size),
    center: averagePoint('center'),
    leftEye: averagePoint('leftEye'),
    rightEye: averagePoint('rightEye'),
    nose: averagePoint('nose'),
    mouth: averagePoint('mouth'),
  };
}

function decodeAnchor(region: Region, regressions: Float32Array, anchorIndex: number) {
  const readValue = (offset: number) =>
    (regressions[anchorIndex * VALUES_PER_ANCHOR + offset] ?? 0) / DETECTOR_INPUT_SIZE;
  const readPoint = (offset: number) =>
    mapToImage(region, {
      x: ((anchorIndex % GRID_SIZE) + 0.5) / GRID_SIZE - 0.5 + readValue(offset),
      y: (Math.floor(anchorIndex / GRID_SIZE) + 0.5) / GRID_SIZE - 0.5 + readValue(offset + 1),
    });
  return {
    center: readPoint(0),
    size: readValue(2) * region.size,
    leftEye: readPoint(4),
    rightEye: readPoint(6),
    nose: readPoint(8),
    mouth: readPoint(10),
  };
}

/** Converts the detector's outputs for `region` to one detection per face. */
export function decodeDetections(region: Region, outputs: Float32Array[]): Detection[] {
  const [regressions, logits] = outputs;
  if (!regressions || logits?.length !== GRID_SIZE ** 2) {
    throw new Error(`Expected the detector to return regressions and ${GRID_SIZE ** 2} logits`);
  }
  const detections: Detection[] = [];
  logits.forEach((logit, anchorIndex) => {
    if (logit < MIN_LOGIT) return;
    const score = 1 / (1 + Math.exp(-logit));
    detections.push({ score, ...decodeAnchor(region, regressions, anchorIndex) });
  });
  return groupDuplicates(detections).map(averageDetections);
}
