import { minBy } from 'es-toolkit';

import type { ModelRunner } from '@/device/faces';

import { decodeDetections, groupDuplicates, type Detection } from './detector-output';
import { getDistance, type Region } from './geometry';
import type { RegionSampler } from './sampling';

const MIN_SCORE = 0.5;
/** Landmarks are accurate when the face spans at least this much of the detector's input. */
const MIN_ACCURATE_SIZE_FRACTION = 0.3;
const REFINEMENT_SIZE_FRACTION = 0.34;

export function createFaceDetector(runModel: ModelRunner, sampleRegion: RegionSampler) {
  async function detectInRegion(region: Region) {
    const input = await sampleRegion('detectorSampler', region);
    return decodeDetections(region, await runModel('detector', [input]));
  }

  /** Detects a face again: centred, upright, and spanning `sizeFraction` of the detector's input. */
  async function redetectFace(
    face: Detection,
    sizeFraction: number,
  ): Promise<Detection | undefined> {
    const { center, size, leftEye, rightEye } = face;
    const detections = await detectInRegion({
      center,
      size: size / sizeFraction,
      angleRadians: Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x),
    });
    const getOffset = (detection: Detection) => getDistance(detection.center, center);
    return minBy(
      detections.filter((other) => other.score >= MIN_SCORE && getOffset(other) < size / 2),
      getOffset,
    );
  }

  /** Finds candidates in `tiles`, then confirms each small or uncertain one with a second pass. */
  async function detectFaces(tiles: Region[]): Promise<Detection[]> {
    const candidates: (Detection & { tileSize: number })[] = [];
    for (const tile of tiles) {
      const detections = await detectInRegion(tile);
      candidates.push(...detections.map((detection) => ({ ...detection, tileSize: tile.size })));
    }

    const faces: Detection[] = [];
    for (const [candidate] of groupDuplicates(candidates)) {
      const { score, size, tileSize } = candidate;
      const isAccurate = score >= MIN_SCORE && size >= tileSize * MIN_ACCURATE_SIZE_FRACTION;
      const face = isAccurate ? candidate : await redetectFace(candidate, REFINEMENT_SIZE_FRACTION);
      if (face) faces.push(face);
    }
    return groupDuplicates(faces).map(([face]) => face);
  }

  return { detectFaces, redetectFace };
}
