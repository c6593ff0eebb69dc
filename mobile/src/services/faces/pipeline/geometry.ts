import { meanBy, sumBy, zip } from 'es-toolkit';

/** Continuous coordinates: the top-left pixel covers 0 to 1 on both axes. */
export interface Point {
  x: number;
  y: number;
}

export interface Square {
  center: Point;
  size: number;
}

/** A square that is rotated clockwise about its centre. */
export interface Region extends Square {
  angleRadians: number;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Converts a point that is relative to the region's centre, in units of its size, to pixels. */
export function mapToImage({ center, size, angleRadians }: Region, { x, y }: Point): Point {
  const cosine = size * Math.cos(angleRadians);
  const sine = size * Math.sin(angleRadians);
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
}

/** Returns the area that two squares share, as a fraction of the smaller one. */
export function getOverlap(first: Square, second: Square): number {
  const smallerSize = Math.min(first.size, second.size);
  const getSharedLength = (axis: keyof Point) => {
    const gap = Math.abs(first.center[axis] - second.center[axis]);
    return Math.min(smallerSize, Math.max(0, (first.size + second.size) / 2 - gap));
  };
  return (getSharedLength('x') * getSharedLength('y')) / smallerSize ** 2;
}

function centerPoints(points: readonly Point[]) {
  const centroid = { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
  return {
    centroid,
    offsets: points.map(({ x, y }) => ({ x: x - centroid.x, y: y - centroid.y })),
  };
}

/** Returns the region for which `mapToImage` takes `template` closest to `points` (least squares). */
export function fitRegion(template: readonly Point[], points: readonly Point[]): Region {
  const source = centerPoints(template);
  const target = centerPoints(points);
  const pairs = zip(source.offsets, target.offsets);
  const dotProduct = sumBy(pairs, ([from, to]) => from.x * to.x + from.y * to.y);
  const crossProduct = sumBy(pairs, ([from, to]) => from.x * to.y - from.y * to.x);
  const region = {
    center: target.centroid,
    size: Math.hypot(dotProduct, crossProduct) / sumBy(source.offsets, ({ x, y }) => x * x + y * y),
    angleRadians: Math.atan2(crossProduct, dotProduct),
  };
  return {
    ...region,
    center: mapToImage(region, { x: -source.centroid.x, y: -source.centroid.y }),
  };
}
