import type { LatLng } from '@/core/geo';

import { PIN_RADIUS } from './mark-image';
import type { Point } from './mercator';
import type { Size } from './view';

export type Rect = Point & Size;

/** The box that a map hangs on a position: a card, and the gap between it and its pin. */
export interface CardFrame {
  id: string;
  position: LatLng;
  /** The point of the box that sits on the position, from 0 to 1 on each axis. */
  anchor: Point;
  box: Size & Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number>;
}

/** Clears a pin at its selected size. */
const GAP = PIN_RADIUS + 9;

/** How far a cluster's count stands out past its pin. */
const COUNT_REACH = 12;

/** Best first: above the pin, below it, beside it, and then off-centre for a pin near an edge. */
export const CARD_ANCHORS: readonly Point[] = [
  { x: 0.5, y: 1 },
  { x: 0.5, y: 0 },
  { x: 0, y: 0.5 },
  { x: 1, y: 0.5 },
  ...[0.3, 0.7, 0.1, 0.9].flatMap((x) => [1, 0].map((y) => ({ x, y }))),
];

export function cardBox(anchor: Point, card: Size): CardFrame['box'] {
  const paddingTop = anchor.y === 0 ? GAP : 0;
  const paddingRight = anchor.x === 1 ? GAP : 0;
  const paddingBottom = anchor.y === 1 ? GAP : 0;
  const paddingLeft = anchor.x === 0 ? GAP : 0;
  const width = card.width + paddingLeft + paddingRight;
  const height = card.height + paddingTop + paddingBottom;
  return { width, height, paddingTop, paddingRight, paddingBottom, paddingLeft };
}

/** Where on screen the card of a pin at `point` would be. */
export function cardRect(point: Point, anchor: Point, card: Size): Rect {
  const box = cardBox(anchor, card);
  return {
    x: point.x - anchor.x * box.width + box.paddingLeft,
    y: point.y - anchor.y * box.height + box.paddingTop,
    ...card,
  };
}

export function pinRect({ x, y }: Point): Rect {
  return { x: x - PIN_RADIUS, y: y - PIN_RADIUS, width: 2 * PIN_RADIUS, height: 2 * PIN_RADIUS };
}

/** The ground that a mark takes up, and how many things it stands for. */
interface Footprint extends Rect {
  count: number;
}

export function footprint(point: Point, count: number): Footprint {
  const { x, y, width, height } = pinRect(point);
  const reach = count > 1 ? COUNT_REACH : 0;
  return { x, y: y - reach, width: width + reach, height: height + reach, count };
}

export function hiddenBy(cover: Rect, mark: Footprint): number {
  return (mark.count * overlapArea(cover, mark)) / (mark.width * mark.height);
}

/** In whole square points, so that a rounding error is no overlap. */
export function overlapArea(a: Rect, b: Rect): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  if (width <= 0) return 0;
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.round(width * Math.max(0, height));
}
