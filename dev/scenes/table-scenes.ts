import type { Lighting } from './lighting';
import {
  drawBokeh,
  drawConfetti,
  drawFlower,
  drawSprig,
  drawStringLights,
} from './parts/decorations';
import type { Random } from './random';
import {
  drawBand,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradientPath,
  drawPath,
  drawRectangle,
  drawStroke,
  mixColors,
  placeShapes,
  repeatShape,
  SCENE_SIZE,
  type Placement,
} from './shapes';

const BACKDROP_COLORS = ['#12403C', '#F6D9CF', '#1D2A5B', '#CFE5DD', '#5A1E3E'];

function drawBlurredLights(random: Random, lighting: Lighting): string {
  return (
    drawBand(0, SCENE_SIZE, lighting.sky) + drawBokeh(random, ['#FFD98A', '#FFFFFF', '#FFB4A2'])
  );
}

export function drawBouquet(random: Random): string[] {
  const { getNumber, pickItem } = random;
  const backdrop = pickItem(BACKDROP_COLORS);
  return [
    drawBand(0, SCENE_SIZE, [backdrop, mixColors(backdrop, '#1E1B3A', 0.25)]),
    repeatShape(34, (fraction) => {
      const angle = fraction * 2 * Math.PI;
      return drawSprig(random, {
        x: 600 + Math.sin(angle) * 170,
        y: 600 - Math.cos(angle) * 170,
        angle: fraction * 360 + getNumber(-20, 20),
        scale: getNumber(1.8, 2.9),
      });
    }),
    drawCircle(600, 600, 290, '#1F5C49'),
    repeatShape(22, (fraction, index) => {
      const distance = 300 * Math.sqrt(1 - fraction);
      return drawFlower(
        random,
        600 + Math.cos(index * 2.4) * distance,
        600 + Math.sin(index * 2.4) * distance,
        getNumber(68, 98) + fraction * 26,
      );
    }),
  ];
}

export function drawCake(random: Random, lighting: Lighting): string[] {
  const { getNumber, pickItem } = random;
  const icing = pickItem(['#F7A8B8', '#E7B15C', '#7A4230']);
  const tiers = repeatShape(3, (_fraction, index) => {
    const width = 480 - index * 130;
    const left = 600 - width / 2;
    const top = 720 - index * 160;
    return [
      drawRectangle(left, top, [width, 162], '#FFF8EF', 16),
      drawPath(`M${left + width - 60} ${top}h44q16 0 16 16v146h-60z`, '#B07A68', 0.14),
      drawRectangle(left, top - 2, [width, 30], icing, 14),
      repeatShape(Math.round(width / 30), (position) =>
        drawStroke(
          `M${left + 11 + position * (width - 22)} ${top + 16}v${getNumber(10, 58)}`,
          icing,
          21,
        ),
      ),
      repeatShape(Math.round(width / 17), (position) =>
        drawCircle(left + 6 + position * (width - 12), top + 154, 8, '#F3DFC8'),
      ),
    ].join('');
  });
  const flowerPoints = [
    [600, 370],
    [720, 555],
    [420, 715],
    [810, 860],
  ] as const;
  return [
    drawBlurredLights(random, lighting),
    drawStringLights(random, 120),
    drawBand(950, SCENE_SIZE, ['#F8E9E0', '#D9B8B0']),
    drawEllipse(600, 1004, [230, 20], '#6B3F3F', 0.2),
    drawGradientPath('M310 880H890q0 24-40 24H640q0 70 90 96H470q90-26 90-96H350q-40 0-40-24z', [
      '#F1CB7E',
      '#B9853B',
    ]),
    tiers,
    ...flowerPoints.map(
      ([x, y]) =>
        repeatShape(4, () =>
          drawSprig(random, { x, y, scale: 0.85, angle: getNumber(-110, 110) }),
        ) +
        drawFlower(random, x - 44, y + 12, 34) +
        drawFlower(random, x + 42, y + 14, 32) +
        drawFlower(random, x, y - 4, 48),
    ),
  ];
}

function drawGlass({ getNumber }: Random, placement: Placement, wineColor: string): string {
  const bowl = 'M-62-560C-84-400-66-280 0-250C66-280 84-400 62-560z';
  return placeShapes(placement, [
    drawPath(bowl, '#FFFFFF', 0.22),
    drawGradientPath('M-64-490C-72-380-56-288 0-260C56-288 72-380 64-490z', ['#FFF1C4', wineColor]),
    drawEllipse(0, -490, [64, 10], '#FFFBEA'),
    repeatShape(36, () =>
      drawCircle(getNumber(-40, 40), getNumber(-475, -310), getNumber(1.5, 5), '#FFFFFF', 0.75),
    ),
    drawStroke(bowl, '#FFFFFF', 4, 0.85),
    drawStroke('M-48-530Q-60-420-42-340', '#FFFFFF', 8, 0.55),
    drawPath('M-10-254Q0-120-8-26L-74-4Q0 12 74-4L8-26Q0-120 10-254z', '#FFFFFF', 0.8),
  ]);
}

export function drawToast(random: Random, lighting: Lighting): string[] {
  const { getNumber, pickItem } = random;
  const wineColor = pickItem(['#F2A72E', '#F5788F']);
  return [
    drawBlurredLights(random, lighting),
    drawGlow(600, 420, 420, '#FFE7A8', 0.75),
    drawGlass(random, { x: 385, y: 1000, angle: 13, scale: 1.12 }, wineColor),
    drawGlass(random, { x: 815, y: 1000, angle: -13, scale: 1.12 }, wineColor),
    repeatShape(34, (height) =>
      drawCircle(
        600 + getNumber(-170, 170) * height,
        380 - height * getNumber(100, 200),
        getNumber(2, 8),
        '#FFF6D8',
      ),
    ),
    drawConfetti(random, 50),
  ];
}

function drawPlate(placement: Placement, food: string): string {
  return placeShapes(placement, [
    drawCircle(5, 8, 102, '#1E1B3A', 0.2),
    drawCircle(0, 0, 100, '#FFFDF8'),
    drawCircle(0, 0, 94, '#2F5FC4'),
    drawCircle(0, 0, 91, '#FFFDF8'),
    food,
  ]);
}

/** Spreads `count` copies of `shapes` evenly over a disc. */
function scatterShapes(count: number, radius: number, phase: number, shapes: string[]): string {
  return repeatShape(count, (fraction, index) => {
    const angle = phase + index * 2.4;
    const distance = radius * Math.sqrt(0.05 + fraction * 0.95);
    return placeShapes(
      { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance, angle: index * 70 },
      shapes,
    );
  });
}

export function drawFeast(random: Random): string[] {
  const { getNumber, pickItem } = random;
  const pizza = [
    drawCircle(0, 0, 84, '#E5A95B') + drawCircle(0, 0, 72, '#D6402B'),
    scatterShapes(12, 56, 0, [drawEllipse(0, 0, [14, 11], '#FFF1CF')]),
    scatterShapes(9, 54, 1.3, [drawPath('M0 9Q-10 0 0-11Q10 0 0 9z', '#2F7A3B')]),
    drawStroke('M-83 0H83M-42-72L42 72M42-72L-42 72', '#7A2A16', 1.2, 0.5),
  ].join('');
  const oranges = scatterShapes(6, 50, 0, [
    drawCircle(0, 0, 31, '#F9841A') +
      drawCircle(0, 0, 27, '#FFF0CF') +
      drawCircle(0, 0, 24, '#FFA92E'),
    drawStroke('M-24 0H24M0-24V24M-17-17L17 17M17-17L-17 17', '#FFF0CF', 2),
  ]);
  const salad =
    scatterShapes(26, 58, 0, [
      drawEllipse(0, 0, [24, 14], '#5FAE4E'),
      drawStroke('M-18 0h36', '#B7E08A', 2),
    ]) +
    scatterShapes(9, 58, 2, [
      drawCircle(0, 0, 10, '#E8392B'),
      drawRectangle(12, 6, [12, 12], '#FFFBEA', 2),
    ]);
  const berries =
    scatterShapes(12, 60, 0, [
      drawPath('M0 19C-26-4-14-18 0-15C14-18 26-4 0 19z', '#E5294B'),
      drawStroke('M-7-17l7 4 7-4', '#2F7A3B', 4),
    ]) + scatterShapes(16, 66, 1, [drawCircle(0, 0, 7, '#3B3F8F')]);
  const clothColor = pickItem(['#E2474B', '#2F6FD6', '#E9A820']);
  const phase = getNumber(0, 6);
  return [
    drawBand(0, SCENE_SIZE, ['#FFF8EC', '#F6E8D4']),
    repeatShape(
      11,
      (fraction) =>
        drawStroke(`M${fraction * SCENE_SIZE} 0v1200`, clothColor, 60, 0.3) +
        drawStroke(`M0 ${fraction * SCENE_SIZE}h1200`, clothColor, 60, 0.3),
    ),
    drawPlate({ x: 600, y: 600, scale: 2.4 }, pizza),
    ...[oranges, salad, berries, oranges, salad, berries].map((food, index) => {
      const getPoint = (step: number, distance: number) => ({
        x: 600 + Math.cos(phase + (step * Math.PI) / 3) * distance,
        y: 600 + Math.sin(phase + (step * Math.PI) / 3) * distance,
      });
      return (
        drawSprig(random, { ...getPoint(index + 0.5, 500), scale: 1.2, angle: getNumber(0, 360) }) +
        placeShapes(getPoint(index + 0.5, 350), [
          drawCircle(5, 7, 44, '#1E1B3A', 0.18),
          drawCircle(0, 0, 43, '#FFFFFF', 0.85),
          drawCircle(0, 0, 34, pickItem(['#8E1B3E', '#F5C451'])),
        ]) +
        drawPlate({ ...getPoint(index, 430), scale: getNumber(1.25, 1.5) }, food)
      );
    }),
  ];
}
