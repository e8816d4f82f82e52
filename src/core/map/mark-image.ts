import type { Category } from '@/core/filters';

import type { Point } from './mercator';

export type PinCategory = Category | 'video';

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', 'k'] as const;
export type Digit = (typeof DIGITS)[number];

/**
 * The pictures that marks are stacked from, each centred on its position. Digits are pictures too:
 * map text needs a font server, and a layer that waits for one offline hides its pins as well.
 */
export type MarkImage =
  | `pin-${PinCategory}`
  | `digit-${Digit}`
  | 'selected'
  | 'saved'
  | 'watched'
  | 'count'
  | 'count-wide'
  | 'stop'
  | 'marker';

/** Pixels to the point in those pictures. */
export const MARK_PIXEL_RATIO = 3;

/** In points. */
export const PIN_RADIUS = 17;
/** From the marker's tip up to the middle of its head. */
export const MARKER_HEAD = 25;
const DIGIT_WIDTH = 8.5;

/** How far up and to the right of its pin a cluster's count sits, in digit widths. */
export const COUNT_OFFSET = 2;

/** One of those pictures, as a mark uses it. */
export interface Sprite {
  image: MarkImage;
  scale: number;
  /** To the right, in digit widths. */
  shift: number;
  raised?: boolean;
}

/** From a mark's position to a sprite's centre, in points before scaling. */
export function spriteOffset({ shift, raised }: Pick<Sprite, 'shift' | 'raised'>): Point {
  return { x: shift * DIGIT_WIDTH, y: raised ? -COUNT_OFFSET * DIGIT_WIDTH : 0 };
}
