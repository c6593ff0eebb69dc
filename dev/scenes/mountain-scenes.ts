import type { Lighting } from './lighting';
import { PARTY_COLORS } from './parts/decorations';
import { drawGuest } from './parts/people';
import { drawBirds, drawSky, drawSun } from './parts/sky';
import {
  createHillProfile,
  drawHill,
  drawMountains,
  drawPine,
  drawPineRow,
  drawRipples,
  drawWater,
} from './parts/terrain';
import type { Random } from './random';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradientPath,
  drawPath,
  drawRectangle,
  drawReflection,
  drawStroke,
  mixColors,
  placeShapes,
  repeatShape,
  type Placement,
} from './shapes';

function drawBackdrop(random: Random, lighting: Lighting, horizon: number): string {
  return (
    drawSky(random, lighting, horizon) +
    drawSun(lighting, random.getNumber(680, 900), 640) +
    drawMountains(random, lighting, horizon + 2)
  );
}

function drawForestHills(random: Random, lighting: Lighting, top: number, count: number): string {
  return repeatShape(count, (depth) => {
    const color = mixColors(lighting.distantLand, lighting.nearLand, 0.3 + depth * 0.6);
    const getY = createHillProfile(random, top + depth * (1060 - top), 34);
    const mist = mixColors(color, lighting.sky[2], 0.6 * (1 - depth));
    return drawHill(getY, [color, mist, mist]) + drawPineRow(random, getY, 0.4 + depth, color);
  });
}

export function drawSummit(random: Random, lighting: Lighting): string[] {
  const x = random.getNumber(380, 520);
  return [
    drawBackdrop(random, lighting, 800),
    drawForestHills(random, lighting, 750, 3),
    drawBirds(random, lighting.nearLand),
    drawPath(`M0 930L${x - 130} 892H${x + 230}l36 34-50 70 70 90 40 114H0z`, lighting.nearLand),
    drawPath(`M${x + 60} 892h170l36 34-50 70 70 90-130-70z`, lighting.sun, 0.12),
    repeatShape(3, (fraction) =>
      drawGuest(random, { x: x - 20 + fraction * 190, y: 896, scale: random.getNumber(1.7, 2) }),
    ),
  ];
}

export function drawLake(random: Random, lighting: Lighting): string[] {
  const { getNumber } = random;
  const shoreColor = mixColors(lighting.distantLand, lighting.nearLand, 0.75);
  const land =
    drawBackdrop(random, lighting, 680) +
    drawPineRow(random, () => 682, 0.55, shoreColor) +
    drawPineRow(random, () => 682, 0.75, shoreColor);
  const canoe = placeShapes({ x: getNumber(480, 720), y: getNumber(880, 940), scale: 1.25 }, [
    drawEllipse(0, 30, [150, 12], lighting.nearLand, 0.3),
    ...[-48, 44].map(
      (x) =>
        drawStroke(`M${x} 0v-30`, random.pickItem(PARTY_COLORS), 22) +
        drawCircle(x + 1, -54, 11, '#3A2220') +
        drawStroke(`M${x + 22}-46l-50 84`, '#4A2C1A', 4),
    ),
    drawGradientPath('M-140-16Q0 12 140-16Q124 28 84 28H-84Q-124 28-140-16z', [
      '#F2543D',
      '#A3231F',
    ]),
  ]);
  return [
    land,
    drawWater(lighting, 680),
    drawReflection(680, land, 0.42),
    drawRipples(random, 680, 790, lighting.sun),
    canoe,
    drawPine({ x: 130, y: 1260, scale: 6.4 }, lighting.nearLand),
    drawPine({ x: 1090, y: 1280, scale: 4.6 }, lighting.nearLand),
  ];
}

function drawHotAirBalloon({ pickItem }: Random, placement: Placement): string {
  const colors = [pickItem(PARTY_COLORS), '#FFF6E5', pickItem(PARTY_COLORS), '#FFF6E5'];
  const panels = colors.map((color, index) => {
    const width = 100 - index * 28;
    return drawGradientPath(
      `M${-width * 0.2} 120C${-width * 0.5} 80 ${-width} 46 ${-width}-10A${width} 96 0 0 1 ${width}-10C${width} 46 ${width * 0.5} 80 ${width * 0.2} 120z`,
      [color, color, mixColors(color, '#5B1E4B', 0.35)],
    );
  });
  return placeShapes(placement, [
    drawStroke('M-18 120l7 28M18 120l-7 28', '#4A2C1A', 1.6),
    ...panels,
    drawGlow(0, 126, 30, '#FFC56B'),
    drawRectangle(-14, 146, [28, 22], '#7A4A2A', 4),
  ]);
}

export function drawBalloonFlight(random: Random, lighting: Lighting): string[] {
  const { getNumber } = random;
  return [
    drawSky(random, lighting, 900),
    drawSun(lighting, getNumber(300, 900), 860),
    drawForestHills(random, lighting, 840, 3),
    repeatShape(7, (fraction) =>
      drawHotAirBalloon(random, {
        x: 110 + fraction * 980,
        y: getNumber(230, 700),
        scale: getNumber(0.25, 0.7),
      }),
    ),
    drawHotAirBalloon(random, { x: getNumber(460, 740), y: getNumber(400, 480), scale: 1.8 }),
  ];
}

export function drawCabin(random: Random, lighting: Lighting): string[] {
  const { getNumber, pickItem } = random;
  const grass = mixColors('#8CC63F', lighting.distantLand, 0.22);
  const cabin = placeShapes({ x: getNumber(520, 700), y: 870, scale: 1.15 }, [
    drawPath('M-16 0C-30 80-230 120-150 300H40C-110 150 30 90 20 0z', '#F3DDB0', 0.9),
    drawRectangle(44, -176, [22, 60], '#54403A'),
    drawPath('M-104 0V-92L0-170 104-92V0z', '#B5432F'),
    drawStroke(
      repeatShape(5, (fraction) => `M-102 ${-16 - fraction * 72}h204`),
      '#5E1F18',
      2,
      0.35,
    ),
    drawStroke('M-126-80L0-176 126-80', '#33252B', 16),
    drawRectangle(-17, -62, [36, 62], '#33252B', 3),
    ...[-78, 44].map((x) => drawRectangle(x, -68, [36, 34], '#FFE08A', 3)),
    drawCircle(0, -114, 14, '#FFE08A'),
  ]);
  return [
    drawBackdrop(random, lighting, 760),
    drawForestHills(random, lighting, 710, 4),
    drawHill(createHillProfile(random, 830, 18), [grass, mixColors(grass, lighting.nearLand, 0.7)]),
    repeatShape(260, (depth) =>
      drawCircle(
        getNumber(0, 1200),
        870 + depth * 330,
        1.5 + depth * getNumber(3, 8),
        pickItem(['#FFFFFF', '#FFD95E', '#FF9DB8']),
      ),
    ),
    cabin,
    ...[210, 320, 960, 1050].map((x) =>
      drawPine({ x, y: getNumber(880, 930), scale: getNumber(2.2, 3.4) }, lighting.nearLand),
    ),
  ];
}

export function drawCampfire(random: Random, lighting: Lighting): string[] {
  const { getNumber } = random;
  const tent = placeShapes({ x: 420, y: 930, scale: 1.2 }, [
    drawGlow(0, -50, 300, '#FFA53D', 0.45),
    drawGradientPath('M0-170L-130-150-210-8-120 0z', ['#C9501E', '#F08A2C']),
    drawGradientPath('M0-170Q50-70 124 0H-124Q-50-70 0-170z', ['#FF9F37', '#FFD166']),
    drawPath('M0-140Q14-50 52 0H-52Q-14-50 0-140z', '#FFF6CF'),
  ]);
  const fire = placeShapes({ x: 770, y: 975 }, [
    drawGlow(0, -40, 330, '#FF7A2F', 0.7),
    drawStroke('M-52 10L48-8M-48-8L52 10', '#3A1C14', 16),
    drawGradientPath('M0 0C-70-8-44-66-26-88q4 22 12 26Q-18-110 10-146C8-100 84-24 0 0z', [
      '#FF4D2E',
      '#FFB62E',
    ]),
    drawPath('M0 0C-34-8-16-44 2-70C8-44 38-10 0 0z', '#FFF3B8'),
    repeatShape(26, (height) =>
      drawCircle(
        getNumber(-70, 70) * (0.3 + height),
        -130 - height * 260,
        getNumber(1, 3.4),
        '#FFC56B',
        1 - height * 0.7,
      ),
    ),
  ]);
  return [
    drawBackdrop(random, lighting, 840),
    drawPineRow(random, () => 850, 1.5, mixColors(lighting.nearLand, lighting.distantLand, 0.2)),
    drawHill(createHillProfile(random, 826, 10), [
      mixColors(lighting.nearLand, lighting.distantLand, 0.2),
      lighting.nearLand,
    ]),
    ...[120, 1080].map((x) =>
      drawPine({ x, y: 1020, scale: getNumber(6, 7.5) }, lighting.nearLand),
    ),
    tent,
    ...[660, 885].map((x) => drawGuest(random, { x, y: 950, scale: 1.9 })),
    fire,
  ];
}
