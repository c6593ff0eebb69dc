export interface Lighting {
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  sun: string;
  /** How high the sun or moon stands above the horizon. */
  sunHeight: number;
  distantLand: string;
  nearLand: string;
  water: [string, string];
  isDark?: boolean;
}

export const LIGHTINGS = {
  dawn: {
    sky: ['#6F8FDB', '#E9B6D2', '#FFE7C2'],
    sun: '#FFF8E7',
    sunHeight: 200,
    distantLand: '#B3A3D9',
    nearLand: '#232B5C',
    water: ['#F3CDD0', '#4F6DB8'],
  },
  day: {
    sky: ['#1E7FE0', '#74C4F5', '#E3F6FF'],
    sun: '#FFFEF2',
    sunHeight: 440,
    distantLand: '#7FB0DC',
    nearLand: '#0B4A3C',
    water: ['#6FDDE0', '#0871A6'],
  },
  golden: {
    sky: ['#3E9FBF', '#F6DDA6', '#FFB55E'],
    sun: '#FFF7D6',
    sunHeight: 230,
    distantLand: '#E3A277',
    nearLand: '#23362F',
    water: ['#FBD290', '#12708A'],
  },
  sunset: {
    sky: ['#45308C', '#F0618A', '#FFC766'],
    sun: '#FFF1BD',
    sunHeight: 90,
    distantLand: '#CF6388',
    nearLand: '#25123F',
    water: ['#FB9F77', '#3F2A80'],
  },
  dusk: {
    sky: ['#141A52', '#5C3F9E', '#F79486'],
    sun: '#FFEBD1',
    sunHeight: 420,
    distantLand: '#70509C',
    nearLand: '#0F1030',
    water: ['#B06F9B', '#151A4D'],
    isDark: true,
  },
  night: {
    sky: ['#040920', '#10275E', '#2C6C9E'],
    sun: '#EAF3FF',
    sunHeight: 450,
    distantLand: '#23497F',
    nearLand: '#040B1C',
    water: ['#1D4A7D', '#050C26'],
    isDark: true,
  },
} satisfies Record<string, Lighting>;

export type LightingName = keyof typeof LIGHTINGS;
