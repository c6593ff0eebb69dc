import {
  DISTANCE_BIN_COUNT,
  OBJECT_CLASSES,
  OBJECT_DETECTOR_INPUT_SIZE,
  OBJECT_DETECTOR_STRIDES,
  type ObjectClass,
} from '@everyroll/models/objects/specification';
import { clamp, sum } from 'es-toolkit';

const CELL_LENGTH = OBJECT_CLASSES.length + 4 * DISTANCE_BIN_COUNT;
const MIN_SCORE = 0.4;
const MIN_LOGIT = Math.log(MIN_SCORE / (1 - MIN_SCORE));
const MAX_INTERSECTION_OVER_UNION = 0.5;

/** In fractions of the picture's width and height. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Detection {
  objectClass: ObjectClass;
  score: number;
  box: Box;
}

export function getBoxArea({ left, top, right, bottom }: Box): number {
  return Math.max(right - left, 0) * Math.max(bottom - top, 0);
}

function getIntersectionOverUnion(first: Box, second: Box): number {
  const intersectionArea = getBoxArea({
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  });
  return intersectionArea / (getBoxArea(first) + getBoxArea(second) - intersectionArea);
}

/** The expected value of the softmax over one side's distance bins. */
function decodeDistance(cell: Float32Array, sideIndex: number): number {
  const start = OBJECT_CLASSES.length + sideIndex * DISTANCE_BIN_COUNT;
  const weights = Array.from(cell.subarray(start, start + DISTANCE_BIN_COUNT), Math.exp);
  return sum(weights.map((weight, distance) => weight * distance)) / sum(weights);
}

function decodeBox(cell: Float32Array, cellIndex: number, gridSize: number): Box {
  const centerX = (cellIndex % gridSize) + 0.5;
  const centerY = Math.floor(cellIndex / gridSize) + 0.5;
  const normalizePosition = (position: number) => clamp(position / gridSize, 0, 1);
  return {
    left: normalizePosition(centerX - decodeDistance(cell, 0)),
    top: normalizePosition(centerY - decodeDistance(cell, 1)),
    right: normalizePosition(centerX + decodeDistance(cell, 2)),
    bottom: normalizePosition(centerY + decodeDistance(cell, 3)),
  };
}

function decodeGrid(grid: Float32Array, gridSize: number): Detection[] {
  const detections: Detection[] = [];
  for (let cellIndex = 0; cellIndex < gridSize ** 2; cellIndex++) {
    const cell = grid.subarray(cellIndex * CELL_LENGTH, (cellIndex + 1) * CELL_LENGTH);
    OBJECT_CLASSES.forEach((objectClass, classIndex) => {
      const logit = cell[classIndex] ?? -Infinity;
      if (logit < MIN_LOGIT) return;
      const score = 1 / (1 + Math.exp(-logit));
      detections.push({ objectClass, score, box: decodeBox(cell, cellIndex, gridSize) });
    });
  }
  return detections;
}

function suppressNonMaxima(candidates: Detection[]): Detection[] {
  const detections: Detection[] = [];
  for (const candidate of candidates.toSorted((first, second) => second.score - first.score)) {
    const isSuppressed = detections.some(
      ({ objectClass, box }) =>
        objectClass === candidate.objectClass &&
        getIntersectionOverUnion(box, candidate.box) > MAX_INTERSECTION_OVER_UNION,
    );
    if (!isSuppressed) detections.push(candidate);
  }
  return detections;
}

/** Converts the detector's output grids to one detection per object, highest score first. */
export function decodeDetections(grids: Float32Array[]): Detection[] {
  const candidates = OBJECT_DETECTOR_STRIDES.flatMap((stride, index) => {
    const grid = grids[index];
    if (!grid) throw new Error(`The detector returned no grid for stride ${stride}`);
    return decodeGrid(grid, OBJECT_DETECTOR_INPUT_SIZE / stride);
  });
  return suppressNonMaxima(candidates);
}
