import { minBy } from 'es-toolkit';

import type { ModelRunner } from '@/device/faces';

import { decodeDetections, groupDuplicates, type Detection } from './detector-output';
import { getDistance, type Region } from './geometry';
import type { RegionSampler } from './sampling';

const MIN_SCORE = 0.5;
/** Landmarks are accurate when the face spans this much of the detector's input. */
const MIN_ACCURATE_SIZE_FRACTION = 0.35;
const REFINEMENT_SIZE_FRACTION = 0.46;

/** Finds candidates in `tiles`, then runs the detector again on each small one, enlarged. */
export async function detectFaces(
  runModel: ModelRunner,
  sampleRegion: RegionSampler,
  tiles: Region[],
): Promise<Detection[]> {
  async function detectInRegion(region: Region) {
    const input = await sampleRegion('detectorSampler', region);
    return decodeDetections(region, await runModel('detector', [input]));
  }

  async function refineDetection({ center, size, leftEye, rightEye }: Detection) {
    const detections = await detectInRegion({
      center,
      size: size / REFINEMENT_SIZE_FRACTION,
      angleRadians: Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x),
    });
    const getOffset = (detection: Detection) => getDistance(detection.center, center);
    return minBy(
      detections.filter((detection) => getOffset(detection) < size / 2),
      getOffset,
    );
  }

  const candidates: (Detection & { tileSize: number })[] = [];
  for (const tile of tiles) {
    const detections = await detectInRegion(tile);
    candidates.push(...detections.map((detection) => ({ ...detection, tileSize: tile.size })));
  }

  const faces: Detection[] = [];
  for (const [candidate] of groupDuplicates(candidates)) {
    const isAccurate = candidate.size >= candidate.tileSize * MIN_ACCURATE_SIZE_FRACTION;
    const face = isAccurate ? candidate : await refineDetection(candidate);
    if (face && face.score >= MIN_SCORE) faces.push(face);
  }
  return groupDuplicates(faces).map(([face]) => face);
}
