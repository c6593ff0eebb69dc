import { range } from 'es-toolkit';

/** Scenes are drawn on a square of this size, and cropped to portrait or landscape. */
export const SCENE_SIZE = 1200;

export function drawPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawStroke(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string, opacity = 1) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radii: [number, number],
  fill: string,
  opacity = 1,
) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radii[0]}" ry="${radii[1]}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawRectangle(
  x: number,
  y: number,
  size: [number, number],
  fill: string,
  radius = 0,
) {
  return `<rect x="${x}" y="${y}" width="${size[0]}" height="${size[1]}" rx="${radius}" fill="${fill}"/>`;
}

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** In degrees, clockwise. */
  angle?: number;
}

export function placeShapes({ x, y, scale = 1, angle = 0 }: Placement, shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shapes.join('')}</g>`;
}

/** Joins `count` shapes. `fraction` runs from 0 for the first to 1 for the last. */
export function repeatShape(count: number, drawShape: (fraction: number, index: number) => string) {
  return range(count)
    .map((index) => drawShape(index / Math.max(1, count - 1), index))
    .join('');
}

/** Fills `path` with a gradient through `colors`, from top to bottom. */
export function drawGradientPath(path: string, colors: readonly string[]): string {
  const id = `linear${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${drawPath(path, `url(#${id})`)}`;
}

export function drawBand(top: number, bottom: number, colors: readonly string[]): string {
  return drawGradientPath(`M0 ${top}H${SCENE_SIZE}V${bottom}H0z`, colors);
}

export function drawGlow(x: number, y: number, radius: number, color: string, opacity = 1) {
  const id = `glow${color.slice(1)}`;
  const stops = [1, 0.5, 0.2, 0.06, 0].map(
    (alpha, index) => `<stop offset="${index / 4}" stop-color="${color}" stop-opacity="${alpha}"/>`,
  );
  return `<radialGradient id="${id}">${stops.join('')}</radialGradient>${drawCircle(x, y, radius, `url(#${id})`, opacity)}`;
}

/** Mirrors what `shapes` shows above `horizon` into the water below it. */
export function drawReflection(horizon: number, shapes: string, opacity: number): string {
  return `<clipPath id="land">${drawRectangle(0, 0, [SCENE_SIZE, horizon], '#000000')}</clipPath><g transform="translate(0 ${2 * horizon}) scale(1 -1)" opacity="${opacity}" clip-path="url(#land)">${shapes}</g>`;
}

/** Mixes two `#RRGGBB` colours; a `fraction` of 0 gives the first. */
export function mixColors(first: string, second: string, fraction: number): string {
  const channels = [1, 3, 5].map((index) => {
    const readChannel = (color: string) => parseInt(color.slice(index, index + 2), 16);
    const value = readChannel(first) * (1 - fraction) + readChannel(second) * fraction;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
