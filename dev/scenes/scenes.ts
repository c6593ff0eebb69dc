import { drawBeach, drawCeremony, drawFireworks, drawRegatta, drawVillage } from './coast-scenes';
import { LIGHTINGS, type Lighting, type LightingName } from './lighting';
import {
  drawBalloonFlight,
  drawCabin,
  drawCampfire,
  drawLake,
  drawSummit,
} from './mountain-scenes';
import { drawDanceFloor, drawFirstDance, drawRooftop } from './party-scenes';
import { createRandom, type Random } from './random';
import { SCENE_SIZE } from './shapes';
import { drawBouquet, drawCake, drawFeast, drawToast } from './table-scenes';

interface SceneDefinition {
  drawLayers: (random: Random, lighting: Lighting) => string[];
  lightings: LightingName[];
}

const SCENES = {
  ceremony: { drawLayers: drawCeremony, lightings: ['golden', 'day', 'sunset'] },
  lake: { drawLayers: drawLake, lightings: ['day', 'dawn', 'sunset', 'golden'] },
  bouquet: { drawLayers: drawBouquet, lightings: ['day'] },
  fireworks: { drawLayers: drawFireworks, lightings: ['night', 'dusk'] },
  village: { drawLayers: drawVillage, lightings: ['day', 'golden', 'dusk'] },
  cake: { drawLayers: drawCake, lightings: ['dusk', 'night', 'dawn'] },
  balloons: { drawLayers: drawBalloonFlight, lightings: ['dawn', 'golden', 'day'] },
  danceFloor: { drawLayers: drawDanceFloor, lightings: ['night'] },
  feast: { drawLayers: drawFeast, lightings: ['day'] },
  beach: { drawLayers: drawBeach, lightings: ['sunset', 'golden', 'day'] },
  campfire: { drawLayers: drawCampfire, lightings: ['night', 'dusk'] },
  cabin: { drawLayers: drawCabin, lightings: ['day', 'golden', 'dawn'] },
  toast: { drawLayers: drawToast, lightings: ['dusk', 'sunset', 'night'] },
  regatta: { drawLayers: drawRegatta, lightings: ['day', 'dawn', 'sunset'] },
  firstDance: { drawLayers: drawFirstDance, lightings: ['dusk', 'night'] },
  summit: { drawLayers: drawSummit, lightings: ['golden', 'day', 'sunset', 'dawn'] },
  rooftop: { drawLayers: drawRooftop, lightings: ['sunset', 'dusk'] },
} satisfies Record<string, SceneDefinition>;

export type SceneName = keyof typeof SCENES;

const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

export interface SceneOptions {
  /** A non-negative integer. It decides every detail, and each option that is not given. */
  seed: number;
  name?: SceneName;
  lighting?: LightingName;
  isPortrait?: boolean;
  /** In pixels. */
  longEdge?: number;
}

/** Draws an illustrated 4:3 picture, and returns it as an SVG document. */
export function drawScene(options: SceneOptions): string {
  const { seed, longEdge = SCENE_SIZE } = options;
  const random = createRandom(seed);
  const scene: SceneDefinition =
    SCENES[options.name ?? SCENE_NAMES[seed % SCENE_NAMES.length] ?? 'lake'];
  const lighting = LIGHTINGS[options.lighting ?? random.pickItem(scene.lightings)];
  const isPortrait = options.isPortrait ?? random.pickItem([true, false]);
  const shortEdge = Math.round(longEdge * 0.75);
  const [width, height] = isPortrait ? [shortEdge, longEdge] : [longEdge, shortEdge];

  const margin = random.getNumber(10, 60);
  const viewBox = [margin, margin * 1.8, SCENE_SIZE - 2 * margin, SCENE_SIZE - 2 * margin];
  const transform = random.pickItem(['scale(1)', `translate(${SCENE_SIZE}) scale(-1 1)`]);
  const layers = scene.drawLayers(random, lighting).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}" preserveAspectRatio="xMidYMid slice"><g transform="${transform}">${layers}</g></svg>`;
}
