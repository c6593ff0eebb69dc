import type { Lighting } from '../lighting';
import type { Random } from '../random';
import {
  drawBand,
  drawGradientPath,
  drawPath,
  drawStroke,
  mixColors,
  placeShapes,
  repeatShape,
  SCENE_SIZE,
  type Placement,
} from '../shapes';

/** Returns a function that gives a rolling hill's y at each x. */
export function createHillProfile({ getNumber }: Random, level: number, amplitude: number) {
  const phase = getNumber(0, 60);
  return (x: number) =>
    level +
    amplitude *
      (Math.sin(x / 230 + phase) + 0.35 * Math.sin(x / 83 + phase * 2) + 0.08 * Math.sin(x / 23));
}

export function drawHill(getY: (x: number) => number, colors: string[]): string {
  const outline = repeatShape(
    81,
    (fraction) => `L${fraction * SCENE_SIZE} ${getY(fraction * SCENE_SIZE)}`,
  );
  return drawGradientPath(`M0 ${SCENE_SIZE}${outline}V${SCENE_SIZE}z`, colors);
}

export function drawPine(placement: Placement, color: string): string {
  const tiers = repeatShape(6, (fraction) => {
    const top = -100 + fraction * 62;
    const width = 7 + fraction * 17;
    return `M0 ${top}q${width * 0.3} 18 ${width} 29q${-width}-6 ${-2 * width} 0q${width * 0.7}-11 ${width}-29z`;
  });
  return placeShapes(placement, [drawPath(`M-2-20h4V6h-4z${tiers}`, color)]);
}

export function drawPineRow(
  { getNumber }: Random,
  getY: (x: number) => number,
  scale: number,
  color: string,
) {
  return repeatShape(Math.round(38 / scale), () => {
    const x = getNumber(0, SCENE_SIZE);
    return drawPine({ x, y: getY(x) + 8 * scale, scale: scale * getNumber(0.6, 1.2) }, color);
  });
}

function drawPeak(placement: Placement, lighting: Lighting, depth: number): string {
  const rock = mixColors(lighting.distantLand, lighting.nearLand, depth);
  const snow = mixColors('#FFFFFF', lighting.sky[2], lighting.isDark ? 0.6 : 0.25);
  return placeShapes(placement, [
    drawGradientPath('M-420 0l150-140 50-14 92-112 34-10L0-390l66 82 40 14 78 118 56 26L420 0z', [
      rock,
      rock,
      mixColors(rock, lighting.sky[2], 0.55),
    ]),
    drawPath('M0-390l66 82 40 14 46 70-62-26-14 44-52-56-40 50-26-52-62 36-24-38 34-10z', snow),
    drawPath(
      'M0-390l66 82 40 14 78 118 56 26L420 0H90L24-92l34-58-58-84 22-62z',
      lighting.nearLand,
      0.22,
    ),
  ]);
}

export function drawMountains({ getNumber }: Random, lighting: Lighting, base: number): string {
  const backRow = repeatShape(4, (fraction) =>
    drawPeak(
      { x: fraction * SCENE_SIZE + getNumber(-90, 90), y: base, scale: getNumber(0.55, 0.85) },
      lighting,
      0,
    ),
  );
  const x = getNumber(380, 560);
  return (
    backRow +
    drawPeak({ x: x + getNumber(330, 460), y: base, scale: getNumber(0.7, 0.9) }, lighting, 0.1) +
    drawPeak({ x, y: base, scale: getNumber(0.95, 1.15) }, lighting, 0.18)
  );
}

export function drawWater(lighting: Lighting, horizon: number): string {
  return drawBand(horizon, SCENE_SIZE, lighting.water);
}

/** Draws ripples across the water, brightest below the light source at `lightX`. */
export function drawRipples({ getNumber }: Random, horizon: number, lightX: number, color: string) {
  return repeatShape(46, (fraction) => {
    const y = horizon + 6 + fraction ** 1.5 * (SCENE_SIZE - horizon);
    const width = getNumber(20, 110) * (1 + fraction);
    const x = lightX - width / 2 + getNumber(-40, 40) * (0.4 + fraction * 2);
    return (
      drawStroke(`M${x} ${y}h${width}`, color, 2 + fraction * 4, 0.7 - fraction * 0.55) +
      drawStroke(`M${getNumber(0, SCENE_SIZE)} ${y}h${width}`, '#FFFFFF', 1.5 + fraction * 2, 0.16)
    );
  });
}

export function drawPalm({ getNumber }: Random, placement: Placement, color: string): string {
  const fronds = repeatShape(10, (fraction) => {
    const angle = Math.PI * (0.92 + fraction * 1.16) + getNumber(-0.1, 0.1);
    const length = getNumber(210, 260);
    return repeatShape(26, (position) => {
      const x = Math.cos(angle) * length * position;
      const y = Math.sin(angle) * length * position + 110 * position ** 2;
      const size = 12 + 44 * Math.sin(position * 2.8);
      return `M${x - 7} ${y}l${7 + Math.cos(angle) * 16} ${size}L${x + 7} ${y}l${Math.cos(angle) * size * 0.6} ${-size * 0.3}z`;
    });
  });
  return placeShapes(placement, [
    drawPath('M-20 0Q-10-340 112-600l16 4Q24-330 22 0z', color),
    placeShapes({ x: 120, y: -598 }, [drawPath(fronds, color)]),
  ]);
}

export function drawSailboat(placement: Placement, lighting: Lighting): string {
  return placeShapes(placement, [
    drawPath('M-62 0H70Q58 22 36 22H-44z', lighting.nearLand),
    drawPath('M0-8V-160Q-22-70-58-8z', lighting.sun),
    drawPath('M6-8V-140Q56-80 64-8z', mixColors(lighting.sun, '#F0618A', 0.45)),
    drawStroke('M-46 31h88M-28 42h52', lighting.nearLand, 5, 0.25),
  ]);
}
