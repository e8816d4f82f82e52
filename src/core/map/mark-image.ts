import type { Category } from '@/core/filters';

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
export const DIGIT_WIDTH = 8.5;

/** How far up and to the right of its pin a cluster's count sits, in digit widths. */
export const COUNT_OFFSET = 2;
