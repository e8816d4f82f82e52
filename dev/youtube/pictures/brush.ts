import { createRandom, type Random } from '../random';
import type { Light } from './picture';
import { mix, underLight } from './svg';

type Sky = readonly [top: string, middle: string, horizon: string];

interface Lighting {
  skies: readonly Sky[];
  sun: string;
  sea: string;
  shadow: string;
  /** What white looks like. */
  tint: string;
}

const LIGHTINGS: Record<Light, Lighting> = {
  day: {
    skies: [
      ['#2b86d9', '#74bff0', '#d9f1fb'],
      ['#1c9ac4', '#7fd3e6', '#f3f6dd'],
      ['#4a8fe0', '#9ccbf5', '#fdf0dc'],
    ],
    sun: '#fffbe0',
    sea: '#0b7fa8',
    shadow: '#173247',
    tint: '#ffffff',
  },
  dawn: {
    skies: [
      ['#7c93d6', '#f0b8c4', '#ffe7bd'],
      ['#5fa3bd', '#cfdccb', '#ffd9a0'],
      ['#9a8fd1', '#fbc2ae', '#fff0cf'],
    ],
    sun: '#fff6dc',
    sea: '#4d7fae',
    shadow: '#3b3566',
    tint: '#fbe6e6',
  },
  dusk: {
    skies: [
      ['#46307f', '#e2587a', '#ffc160'],
      ['#b8405e', '#f5823f', '#ffdc7a'],
      ['#27457f', '#c86f8e', '#ffb870'],
    ],
    sun: '#fff0b8',
    sea: '#3d3577',
    shadow: '#35173f',
    tint: '#f2b0a0',
  },
  night: {
    skies: [
      ['#080f30', '#1a2c6b', '#4a58a3'],
      ['#140c35', '#35216e', '#8a4690'],
      ['#05192e', '#0e3f63', '#2b7c91'],
    ],
    sun: '#f2f1df',
    sea: '#0a1740',
    shadow: '#0b1030',
    tint: '#7583c9',
  },
};

export const LAMPLIGHT = '#ffd77a';
export const FESTIVE = ['#ff5a5f', '#ffc53d', '#2ec4b6', '#ff8fc7', '#5aa9ff', '#ff8c42'];

/** What a scene is painted with: its own run of random numbers, and the colours of its hour. */
export interface Brush extends Random, Pick<Lighting, 'sun' | 'sea' | 'shadow'> {
  light: Light;
  sky: Sky;
  /** A daylight colour as it looks at this hour. */
  lit: (colour: string) => string;
  shaded: (colour: string) => string;
  /** The same from far off: at 1 it has faded into the sky. */
  distant: (colour: string, haze: number) => string;
  /** Dark by day, and glowing after it. */
  window: string;
}

export function createBrush(seed: string, light: Light): Brush {
  const random = createRandom(seed);
  const { skies, tint, ...colours } = LIGHTINGS[light];
  const sky = random.pick(skies);
  const lit = (colour: string): string => underLight(colour, tint);
  return {
    ...random,
    ...colours,
    light,
    sky,
    lit,
    shaded: (colour) => mix(lit(colour), colours.shadow, 0.28),
    distant: (colour, haze) => mix(lit(colour), mix(sky[1], sky[2], 0.4), haze),
    window: light === 'dusk' || light === 'night' ? LAMPLIGHT : '#35526b',
  };
}
