import { fromDigits, toDigits } from '../digits';
import { hash } from '../random';

export const SCENES = [
  'oldTown',
  'beach',
  'tram',
  'mountains',
  'skyline',
  'market',
  'bridge',
  'fields',
  'palace',
  'lighthouse',
  'cafe',
  'harbour',
  'stadium',
  'castle',
  'waterfall',
  'stage',
  'pagoda',
  'grill',
  'fair',
  'regatta',
  'guitar',
  'parade',
  'noodles',
  'cycling',
  'fireworks',
  'lanterns',
] as const;
export const LIGHTS = ['day', 'dusk', 'dawn', 'night'] as const;

export type Scene = (typeof SCENES)[number];
export type Light = (typeof LIGHTS)[number];

export interface Picture {
  scene: Scene;
  light: Light;
}

const PICTURES = SCENES.length * LIGHTS.length;
const PREFIX = 3;

/** Every id stands for a picture, so a thumbnail can be drawn from its address alone. */
export function pictureOf(videoId: string): Picture {
  const code = (fromDigits(videoId.slice(0, PREFIX)) + hash(videoId.slice(PREFIX))) % PICTURES;
  return {
    scene: SCENES[code % SCENES.length] ?? 'oldTown',
    light: LIGHTS[Math.floor(code / SCENES.length)] ?? 'day',
  };
}

/** Puts three characters before `ending`, chosen so that the id stands for that picture. */
export function idShowing({ scene, light }: Picture, ending: string): string {
  const code = LIGHTS.indexOf(light) * SCENES.length + SCENES.indexOf(scene);
  const noise = hash(ending) % (PICTURES * 1000);
  return toDigits(PICTURES * 2000 - noise + code, PREFIX) + ending;
}

/** Another id that stands for the same picture. The opposite steps lead back. */
export function siblingId(id: string, steps: number): string {
  const prefix = id.slice(0, PREFIX);
  const moved = 64 ** PREFIX + fromDigits(prefix) + steps * PICTURES;
  return toDigits(moved, prefix.length) + id.slice(PREFIX);
}
