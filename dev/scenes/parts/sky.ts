import type { Lighting } from '../lighting';
import type { Random } from '../random';
import {
  drawBand,
  drawCircle,
  drawGlow,
  drawPath,
  drawStroke,
  mixColors,
  placeShapes,
  repeatShape,
  SCENE_SIZE,
} from '../shapes';

const CLOUD_PATH = 'M-170 0q10-24 52-22q8-36 52-30q22-44 72-26q28 10 32 40q44-12 60 16q50-4 72 22z';

export function drawSky({ getNumber }: Random, lighting: Lighting, horizon: number): string {
  const cloudColor = mixColors(lighting.sky[2], '#FFFFFF', 0.6);
  const drawStar = () =>
    drawCircle(
      getNumber(0, SCENE_SIZE),
      getNumber(0, horizon * 0.8),
      getNumber(0.6, 2.2),
      '#FFFFFF',
      getNumber(0.2, 0.9),
    );
  const drawCloud = (fraction: number) =>
    placeShapes(
      {
        x: getNumber(80, 1120),
        y: 150 + fraction * (horizon - 330),
        scale: 1.25 - fraction * 0.75,
      },
      [drawPath(CLOUD_PATH, cloudColor, getNumber(0.35, 0.75))],
    );
  const details = lighting.isDark ? repeatShape(220, drawStar) : repeatShape(5, drawCloud);
  return drawBand(0, horizon + 2, lighting.sky) + details;
}

export function drawSun(lighting: Lighting, x: number, horizon: number): string {
  const y = horizon - lighting.sunHeight;
  const radius = lighting.isDark ? 32 : 86 - lighting.sunHeight / 11;
  return (
    drawGlow(x, y, radius * 6, lighting.sun, lighting.isDark ? 0.4 : 0.9) +
    drawCircle(x, y, radius, lighting.sun)
  );
}

export function drawBirds({ getNumber }: Random, color: string): string {
  const flockX = getNumber(300, 900);
  return repeatShape(6, () =>
    placeShapes(
      {
        x: flockX + getNumber(-150, 150),
        y: getNumber(220, 360),
        scale: getNumber(0.5, 1),
        angle: getNumber(-18, 18),
      },
      [drawStroke('M-18-3q10-8 18 3q8-11 18-3', color, 3, 0.75)],
    ),
  );
}

export function drawFirework({ getNumber }: Random, x: number, y: number, color: string): string {
  const radius = getNumber(120, 220);
  const sparks = repeatShape(84, (_fraction, index) => {
    const angle = index * 2.4;
    const length = radius * (1 - (index % 3) * 0.27) * getNumber(0.92, 1.05);
    const tipX = Math.cos(angle) * length;
    const tipY = Math.sin(angle) * length;
    const fall = length * 0.12;
    const sparkColor = mixColors(color, '#FFFFFF', (index % 3) * 0.35);
    return (
      drawStroke(
        `M${tipX * 0.4} ${tipY * 0.4}Q${tipX * 0.8} ${tipY * 0.8} ${tipX} ${tipY + fall}`,
        sparkColor,
        2.4,
        0.75,
      ) + drawCircle(tipX, tipY + fall, 3.6, sparkColor)
    );
  });
  return placeShapes({ x, y }, [drawGlow(0, 0, radius * 1.7, color, 0.55), sparks]);
}
