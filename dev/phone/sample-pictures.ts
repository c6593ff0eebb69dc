import { randomInt } from 'es-toolkit';

import { drawScene } from '../scenes/scenes';

const SEED_COUNT = 1_000_000;

/** Draws a random scene, and returns it as a data URI. */
export function createSceneUri(): string {
  const svg = drawScene({ seed: randomInt(SEED_COUNT), isPortrait: true });
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
