import type { Random } from '../random';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  placeShapes,
  repeatShape,
  type Placement,
} from '../shapes';

const ARM_PATHS = {
  resting: 'M-8-78Q-14-66-13-50M8-78Q14-66 13-50',
  cheering: 'M-8-78Q-19-86-21-106M8-78Q20-86 23-105',
  waving: 'M-8-78Q-21-66-9-56M8-78Q21-84 19-106',
  reachingLeft: 'M-8-78Q-13-62-24-54M8-78Q14-66 13-50',
  reachingRight: 'M-8-78Q-14-66-13-50M8-78Q13-62 24-54',
};
const SKIN_COLORS = ['#F2C4A0', '#D9A074', '#A86B45', '#74462B'];
const OUTFIT_COLORS = ['#EF476F', '#FFB703', '#2563EB', '#06B6A0', '#F97316', '#8B5CF6'];

interface Appearance {
  pose: keyof typeof ARM_PATHS;
  hasDress: boolean;
  outfit: string;
  skin: string;
  hair: string;
}

function drawPerson(placement: Placement, { pose, hasDress, outfit, skin, hair }: Appearance) {
  const body = hasDress
    ? drawPath('M-8-80Q0-76 8-80L5-61Q15-42 21-2Q0 3-21-2Q-15-42-5-61z', outfit)
    : drawStroke('M-4-50L-6-26-8-3M4-50L6-26 7-3', hair, 7) +
      drawPath('M-10-80Q0-84 10-80L8.5-46H-8.5z', outfit);
  return placeShapes(placement, [
    hasDress ? drawEllipse(0, -87, [8, 12], hair) : '',
    drawStroke(ARM_PATHS[pose], hasDress ? skin : outfit, hasDress ? 3.6 : 4.8),
    drawStroke('M0-88v9', skin, 4.6),
    body,
    drawCircle(0, -91, 6.2, skin),
    drawPath('M-6.8-90A6.9 7.6 0 1 1 6.8-90Q4-93 2-95Q-3-94-6.8-90z', hair),
  ]);
}

/** With `silhouette`, the whole person has that one colour. */
export function drawGuest({ pickItem }: Random, placement: Placement, silhouette?: string) {
  return drawPerson(placement, {
    pose: pickItem(['cheering', 'waving', 'waving', 'resting'] as const),
    hasDress: silhouette !== undefined && pickItem([true, false]),
    outfit: silhouette ?? pickItem(OUTFIT_COLORS),
    skin: silhouette ?? pickItem(SKIN_COLORS),
    hair: silhouette ?? '#241A26',
  });
}

export function drawCrowd(random: Random, y: number, scale: number, color: string): string {
  const { getNumber } = random;
  return repeatShape(Math.round(27 / scale), (fraction) =>
    drawGuest(
      random,
      {
        x: 40 + fraction * 1120 + getNumber(-22, 22),
        y,
        scale: scale * getNumber(0.88, 1.08),
        angle: getNumber(-5, 5),
      },
      color,
    ),
  );
}

export function drawCouple(placement: Placement): string {
  return placeShapes(placement, [
    drawEllipse(-8, 0, [58, 4], '#1E1B3A', 0.2),
    drawPath('M-21-92Q-44-74-72-34Q-46-30-26-52z', '#FFFFFF', 0.55),
    drawPath('M-24-56Q-38-16-66-1Q-40 3-10 0z', '#F3E8E6'),
    drawPerson(
      { x: -23, y: 0, scale: 0.95, angle: 2 },
      {
        pose: 'reachingRight',
        hasDress: true,
        outfit: '#FFFDFA',
        skin: '#D9A074',
        hair: '#3A2220',
      },
    ),
    drawPerson(
      { x: 24, y: 0 },
      {
        pose: 'reachingLeft',
        hasDress: false,
        outfit: '#25335E',
        skin: '#A86B45',
        hair: '#181C33',
      },
    ),
    drawPath('M20.5-82h7L24-68z', '#FFFFFF'),
    drawCircle(-35, -46, 5, '#F58CA8') + drawCircle(-31, -49, 3.4, '#FFD9C7'),
  ]);
}
