import type { Lighting } from './lighting';
import {
  drawBokeh,
  drawConfetti,
  drawPartyBalloon,
  drawStringLights,
  PARTY_COLORS,
} from './parts/decorations';
import { drawCouple, drawCrowd } from './parts/people';
import { drawSky, drawSun } from './parts/sky';
import type { Random } from './random';
import {
  drawBand,
  drawCircle,
  drawGlow,
  drawPath,
  drawRectangle,
  drawStroke,
  mixColors,
  placeShapes,
  repeatShape,
  SCENE_SIZE,
} from './shapes';

export function drawFirstDance(random: Random, lighting: Lighting): string[] {
  return [
    drawSky(random, lighting, 860),
    drawBand(860, SCENE_SIZE, [mixColors(lighting.nearLand, '#C9763D', 0.5), lighting.nearLand]),
    drawGlow(600, 800, 620, '#FFB45E', 0.8),
    drawCrowd(random, 885, 2, mixColors(lighting.nearLand, lighting.distantLand, 0.35)),
    repeatShape(3, (fraction) => drawStringLights(random, 110 + fraction * 240)),
    drawCouple({ x: 610, y: 1010, scale: 4.4 }),
  ];
}

export function drawDanceFloor(random: Random): string[] {
  const { getNumber, pickItem } = random;
  const color = pickItem(PARTY_COLORS);
  const mirrorTiles = repeatShape(121, (_fraction, index) => {
    const x = ((index % 11) - 5) * 17;
    const y = (Math.floor(index / 11) - 5) * 17;
    const tileColor = mixColors(pickItem([color, '#6B6FB5']), '#FFFFFF', getNumber(0.1, 1));
    return Math.hypot(x, y) > 82 ? '' : drawRectangle(x - 7.5, y - 7.5, [15, 15], tileColor, 2);
  });
  return [
    drawBand(0, SCENE_SIZE, ['#0D0830', '#3D1470', color]),
    repeatShape(9, (fraction) =>
      drawPath(
        `M600 320L${fraction * 2400 - 700} 1200h${getNumber(130, 240)}z`,
        pickItem(PARTY_COLORS),
        0.24,
      ),
    ),
    drawGlow(600, 860, 620, color, 0.9),
    drawBokeh(random, PARTY_COLORS),
    placeShapes({ x: 600, y: 320 }, [
      drawStroke('M0-320V0', '#B9B5E0', 3),
      drawGlow(0, 0, 300, '#FFFFFF', 0.7),
      drawCircle(0, 0, 92, '#4B4585'),
      mirrorTiles,
    ]),
    drawCrowd(random, 1060, 3, mixColors('#1B0B3D', color, 0.25)),
    drawBand(1030, SCENE_SIZE, [mixColors('#1B0B3D', color, 0.25), '#0D0626']),
    drawCrowd(random, 1310, 4.8, '#0D0626'),
    drawConfetti(random, 110),
  ];
}

function drawSkyline({ getNumber }: Random, color: string, maxHeight: number): string {
  return repeatShape(14, (fraction) => {
    const height = getNumber(maxHeight * 0.4, maxHeight);
    const windows = repeatShape(Math.floor(height / 28) * 4, (_fraction, index) =>
      getNumber(0, 1) < 0.35
        ? drawRectangle(12 + (index % 4) * 18, 16 + Math.floor(index / 4) * 28, [8, 13], '#FFDF94')
        : '',
    );
    return placeShapes({ x: fraction * 1150 + getNumber(-30, 0), y: 940 - height }, [
      drawRectangle(24, -18, [38, 20], color),
      drawRectangle(0, 0, [88, height], color),
      windows,
    ]);
  });
}

export function drawRooftop(random: Random, lighting: Lighting): string[] {
  const { getNumber, pickItem } = random;
  return [
    drawSky(random, lighting, 940),
    drawSun(lighting, getNumber(480, 720), 680),
    drawSkyline(random, mixColors(lighting.distantLand, lighting.sky[2], 0.25), 440),
    drawSkyline(random, mixColors(lighting.distantLand, lighting.nearLand, 0.25), 270),
    drawBand(938, SCENE_SIZE, [
      mixColors(lighting.nearLand, lighting.distantLand, 0.3),
      lighting.nearLand,
    ]),
    drawCrowd(random, 1020, 2.9, lighting.nearLand),
    repeatShape(2, (fraction) => drawStringLights(random, 130 + fraction * 130)),
    repeatShape(12, (_fraction, index) =>
      drawPartyBalloon(
        {
          x: (index % 2 ? 210 : 990) + getNumber(-90, 90),
          y: getNumber(430, 650),
          scale: getNumber(0.7, 1),
          angle: getNumber(-12, 12),
        },
        pickItem(PARTY_COLORS),
      ),
    ),
  ];
}
