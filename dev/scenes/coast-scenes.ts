import type { Lighting } from './lighting';
import { drawFlower, drawSprig, PARTY_COLORS } from './parts/decorations';
import { drawCouple, drawCrowd, drawGuest } from './parts/people';
import { drawBirds, drawFirework, drawSky, drawSun } from './parts/sky';
import {
  createHillProfile,
  drawHill,
  drawPalm,
  drawRipples,
  drawSailboat,
  drawWater,
} from './parts/terrain';
import type { Random } from './random';
import {
  drawCircle,
  drawEllipse,
  drawGradientPath,
  drawPath,
  drawRectangle,
  drawStroke,
  mixColors,
  placeShapes,
  repeatShape,
} from './shapes';

const HOUSE_COLORS = ['#F9C74F', '#F4845F', '#FFF1DC', '#F497A9', '#E85D4A', '#8FD0CB', '#FBB36B'];

function drawSea(random: Random, lighting: Lighting, horizon: number, sunX: number): string {
  return [
    drawSky(random, lighting, horizon),
    drawSun(lighting, sunX, horizon),
    drawPath(
      `M840 ${horizon}q70-50 130-56q70-70 150-66l80-20V${horizon}z`,
      lighting.distantLand,
      0.85,
    ),
    drawWater(lighting, horizon),
    drawRipples(random, horizon, sunX, lighting.sun),
  ].join('');
}

function drawSand(random: Random, lighting: Lighting, level: number): string {
  const getY = createHillProfile(random, level, 16);
  const sand = mixColors('#FBE3B8', lighting.sky[2], 0.3);
  const foam = mixColors('#FFFFFF', lighting.water[0], 0.3);
  return (
    drawHill((x) => getY(x) - 16 - 6 * Math.sin(x / 40), [foam, foam]) +
    drawHill(getY, [sand, mixColors(sand, '#B5654A', 0.45)])
  );
}

export function drawBeach(random: Random, lighting: Lighting): string[] {
  const { getNumber } = random;
  return [
    drawSea(random, lighting, 660, getNumber(560, 760)),
    drawSand(random, lighting, 920),
    drawBirds(random, lighting.nearLand),
    repeatShape(4, (fraction) =>
      drawGuest(random, {
        x: 540 + fraction * 320,
        y: getNumber(965, 1000),
        scale: getNumber(1.9, 2.2),
        angle: getNumber(-5, 5),
      }),
    ),
    drawPalm(random, { x: 200, y: 1120, scale: 1.3 }, lighting.nearLand),
    drawPalm(random, { x: 150, y: 1120, scale: 0.9, angle: -10 }, lighting.nearLand),
  ];
}

export function drawRegatta(random: Random, lighting: Lighting): string[] {
  const { getNumber } = random;
  return [
    drawSea(random, lighting, 680, getNumber(340, 480)),
    drawBirds(random, lighting.nearLand),
    repeatShape(3, (depth) =>
      drawSailboat(
        { x: 960 - depth * 720, y: 700 + depth * 60, scale: 0.45 + depth * 0.5 },
        lighting,
      ),
    ),
    drawSailboat({ x: getNumber(640, 740), y: 880, scale: 2.9, angle: -3 }, lighting),
  ];
}

function drawHouse({ getNumber, pickItem }: Random, lighting: Lighting, x: number, y: number) {
  const wall = mixColors(
    pickItem(HOUSE_COLORS),
    lighting.distantLand,
    lighting.isDark ? 0.55 : 0.1,
  );
  const windows = repeatShape(6, (_fraction, index) =>
    drawRectangle(
      13 + (index % 2) * 30,
      18 + Math.floor(index / 2) * 36,
      [14, 22],
      lighting.isDark ? pickItem(['#FFE08A', '#FFE08A', '#2A2350']) : '#2E5A5C',
      5,
    ),
  );
  return placeShapes({ x, y: y - getNumber(110, 150), scale: getNumber(0.9, 1.1) }, [
    drawRectangle(0, 0, [90, 160], mixColors(wall, lighting.nearLand, 0.25)),
    drawRectangle(0, 0, [70, 160], wall),
    drawPath('M-6 2L14-20H78L96 2z', mixColors('#B8492F', lighting.nearLand, 0.2)),
    windows,
    repeatShape(5, () =>
      drawCircle(
        getNumber(66, 104),
        getNumber(96, 140),
        getNumber(10, 19),
        pickItem(['#2F7A5B', '#1F5C49', '#D6408B']),
      ),
    ),
  ]);
}

export function drawVillage(random: Random, lighting: Lighting): string[] {
  const cliff = mixColors(lighting.distantLand, lighting.nearLand, 0.6);
  return [
    drawSea(random, lighting, 660, 900),
    drawPath('M0 290Q260 250 420 440T760 900H0z', mixColors('#2F7A5B', lighting.nearLand, 0.5)),
    repeatShape(6, (depth, row) =>
      repeatShape(4 + row, (_fraction, column) =>
        drawHouse(random, lighting, column * 86 + random.getNumber(-8, 14), 420 + depth * 450),
      ),
    ),
    drawGradientPath('M0 868H800l30 50 46 62Q400 1030 0 1000z', [cliff, lighting.nearLand]),
    drawStroke('M0 1004Q400 1034 890 982', '#FFFFFF', 6, 0.5),
    drawSailboat({ x: 950, y: 800, scale: 0.8 }, lighting),
    drawBirds(random, lighting.nearLand),
  ];
}

export function drawCeremony(random: Random, lighting: Lighting): string[] {
  const { getNumber, pickItem } = random;
  function getArchPoint(fraction: number) {
    const angle = Math.PI * (0.72 + fraction * 1.56);
    const radius = 310 + getNumber(-24, 24);
    return { x: 600 + Math.cos(angle) * radius, y: 680 + Math.sin(angle) * radius };
  }
  return [
    drawSea(random, lighting, 680, 600),
    drawSand(random, lighting, 890),
    drawPath('M470 940H730L900 1200H300z', '#FFFFFF', 0.55),
    drawStroke('M440 946A310 310 0 1 1 760 946', '#8A5A3B', 10),
    repeatShape(70, (fraction) =>
      drawSprig(random, { ...getArchPoint(fraction), scale: 0.6, angle: getNumber(0, 360) }),
    ),
    repeatShape(54, (fraction) => {
      const { x, y } = getArchPoint(fraction);
      return drawFlower(random, x, y, getNumber(17, 36));
    }),
    drawCouple({ x: 606, y: 975, scale: 3.7 }),
    repeatShape(70, () =>
      drawEllipse(
        getNumber(250, 950),
        getNumber(990, 1200),
        [8, 4],
        pickItem(['#F7799B', '#FFC7D3']),
      ),
    ),
  ];
}

export function drawFireworks(random: Random, lighting: Lighting): string[] {
  const { getNumber, pickItem } = random;
  return [
    drawSky(random, lighting, 800),
    drawWater(lighting, 800),
    repeatShape(5, (fraction, index) => {
      const x = 230 + fraction * 740;
      const color = pickItem(PARTY_COLORS);
      return (
        drawFirework(random, x, (index % 2 ? 290 : 510) + getNumber(-60, 60), color) +
        drawRipples(random, 800, x, color)
      );
    }),
    drawCrowd(random, 1210, 3.2, lighting.nearLand),
  ];
}
