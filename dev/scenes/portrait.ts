import { drawCircle, drawEllipse, drawPath, drawRectangle, drawStroke, mixColors } from './shapes';

export interface PortraitStyle {
  background: string;
  skin: string;
  hair: string;
  hasLongHair: boolean;
}

/** Draws an avatar, and returns it as an SVG document. */
export function drawPortrait({ background, skin, hair, hasLongHair }: PortraitStyle): string {
  const shapes = [
    drawRectangle(0, 0, [100, 100], background),
    hasLongHair ? drawRectangle(24, 16, [52, 70], hair, 26) : drawEllipse(50, 36, [22, 20], hair),
    drawEllipse(50, 104, [36, 28], mixColors(background, '#0F172A', 0.6)),
    drawRectangle(43, 60, [14, 24], mixColors(skin, '#5B2A1A', 0.18), 7),
    drawEllipse(50, 47, [19, 22], skin),
    drawPath('M29 46C26 12 74 12 71 46Q66 36 58 31Q44 38 33 37z', hair),
    drawCircle(42.5, 48, 1.9, '#241A26') + drawCircle(57.5, 48, 1.9, '#241A26'),
    drawCircle(38, 55, 3.5, '#F0618A', 0.3) + drawCircle(62, 55, 3.5, '#F0618A', 0.3),
    drawStroke('M44 57.5q6 6 12 0', '#6B2330', 1.8),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">${shapes.join('')}</svg>`;
}
