import { randomInt } from 'es-toolkit';

export function encodeSvgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function createSceneUri(): string {
  const hue = randomInt(360);
  return encodeSvgUri(
    `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200"><path d="M0 0h900v1200H0z" fill="hsl(${hue} 80% 70%)"/><circle cx="450" cy="620" r="160" fill="#FEF3C7"/><path d="M0 700h900v500H0z" fill="hsl(${hue} 60% 30%)"/></svg>`,
  );
}
