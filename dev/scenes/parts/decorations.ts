import type { Random } from '../random';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRectangle,
  drawStroke,
  mixColors,
  placeShapes,
  repeatShape,
  SCENE_SIZE,
  type Placement,
} from '../shapes';

export const PARTY_COLORS = ['#FF5D8F', '#FFC53D', '#3DD6C6', '#5B8CFF', '#FF8A4C', '#B88CFF'];
const PETAL_COLORS = ['#F7799B', '#FFB199', '#FFF1E6', '#E2476F', '#FFC7D3', '#FFCB6B'];
const LEAF_COLORS = ['#2F7A5B', '#4E9B72', '#7DB891', '#1F5C49'];

export function drawFlower({ getNumber, pickItem }: Random, x: number, y: number, radius: number) {
  const color = pickItem(PETAL_COLORS);
  const ringCount = radius > 30 ? 4 : 2;
  const rings = repeatShape(ringCount, (depth, ringIndex) => {
    const fill = mixColors(mixColors(color, '#FFFFFF', 0.25), '#C2255C', depth * 0.25);
    const petal = 'M0 0C-62-30-56-96-14-98Q0-104 14-98C56-96 62-30 0 0z';
    return repeatShape(6, (_fraction, index) =>
      placeShapes(
        {
          x: 0,
          y: 0,
          angle: index * 60 + ringIndex * 30,
          scale: (1 - depth * 0.55) * getNumber(0.92, 1.05),
        },
        [drawStroke(petal, '#7A1238', 5, 0.13), drawPath(petal, fill)],
      ),
    );
  });
  const stamens = repeatShape(ringCount * 4, (fraction, index) =>
    drawCircle(
      Math.cos(index * 2.4) * fraction * 17,
      Math.sin(index * 2.4) * fraction * 17,
      4.5,
      '#FFD95E',
    ),
  );
  return placeShapes({ x, y, scale: radius / 100, angle: getNumber(0, 60) }, [rings, stamens]);
}

export function drawSprig({ pickItem }: Random, placement: Placement): string {
  const color = pickItem(LEAF_COLORS);
  const leaves = repeatShape(9, (fraction, index) =>
    placeShapes(
      { x: 0, y: -20 - fraction * 80, angle: (index % 2 ? 55 : -55) * (1 - fraction ** 4) },
      [drawPath('M0 0Q-14-18 0-38Q14-18 0 0z', color)],
    ),
  );
  return placeShapes(placement, [drawStroke('M0 0V-100', color, 2), leaves]);
}

export function drawStringLights({ getNumber }: Random, top: number): string {
  const slope = getNumber(-130, 130);
  const sag = getNumber(90, 150);
  const getY = (fraction: number) =>
    top + slope * (fraction - 0.5) + 4 * sag * fraction * (1 - fraction);
  const wire = repeatShape(31, (fraction) => `L${fraction * SCENE_SIZE} ${getY(fraction)}`);
  const bulbs = repeatShape(17, (fraction) =>
    placeShapes({ x: fraction * SCENE_SIZE, y: getY(fraction) + 12 }, [
      drawGlow(0, 0, 58, '#FFC56B', 0.85),
      drawEllipse(0, 0, [7.5, 10], '#FFF6D8'),
    ]),
  );
  return drawStroke(`M0 ${getY(0)}${wire}`, '#140F2B', 2.5, 0.8) + bulbs;
}

export function drawBokeh({ getNumber, pickItem }: Random, colors: string[]): string {
  return repeatShape(70, () =>
    drawCircle(
      getNumber(0, SCENE_SIZE),
      getNumber(0, 950),
      getNumber(12, 66),
      pickItem(colors),
      getNumber(0.06, 0.3),
    ),
  );
}

export function drawConfetti({ getNumber, pickItem }: Random, count: number): string {
  return repeatShape(count, () =>
    placeShapes(
      {
        x: getNumber(0, SCENE_SIZE),
        y: getNumber(0, 1000),
        scale: getNumber(0.5, 1.3),
        angle: getNumber(0, 180),
      },
      [drawRectangle(0, 0, [16, 7], pickItem(PARTY_COLORS), 2)],
    ),
  );
}

export function drawPartyBalloon(placement: Placement, color: string): string {
  return placeShapes(placement, [
    drawStroke('M0 70q-14 80 0 160t0 170', '#FFFFFF', 1.5, 0.55),
    drawPath('M0 66C-82 30-68-66 0-66S82 30 0 66l7 10H-7z', color),
    drawPath('M0 66C82 30 68-66 0-66C46-46 50 26 0 66z', '#3B1053', 0.14),
    drawStroke('M-36-18q4-24 22-30', '#FFFFFF', 7, 0.55),
  ]);
}
