import {
  CARD_ANCHORS,
  cardBox,
  cardRect,
  footprint,
  hiddenBy,
  overlapArea,
  pinRect,
  type CardFrame,
  type Rect,
} from './card-spots';
import { NO_INSETS, type Insets } from './fit';
import { markerHead, type Marks } from './marks';
import { clamp } from './mercator';
import type { Pin } from './pin';
import { project, viewContains, type MapView, type Size } from './view';

/** Fits a 16:9 thumbnail over YouTube's minimum of 120 by 70, a title and a quiet line. */
const PIN_CARD_SIZE: Size = { width: 148, height: 122 };

export interface PlacedCard extends CardFrame {
  pin: Pin;
  /** Where it was on screen when placed. */
  rect: Rect;
}

export interface CardOptions {
  insets?: Insets;
  /** Whatever else floats on the map, in the map's own points. */
  controls?: readonly Rect[];
  /** The last answer. Its cards stay where they are for as long as they fit. */
  previous?: readonly PlacedCard[];
  /** Then no card opens or changes sides, since it would be gone before it could be read. */
  isMoving?: boolean;
}

interface Spot {
  card: PlacedCard;
  /** How much of it is off the free map, or on a control, another card or that card's pin. */
  clash: number;
  /** How many videos and stops it hides. Half of a cluster of six counts as three. */
  hidden: number;
}

const MAX_CARDS = 5;
const MAX_SHARE_OF_MAP = 0.35;
/** Keeps placing linear in the number of pins. */
const MAX_CANDIDATES = 24;
const MAX_HIDDEN = 3;
/** Where a card must open, being cut off is this much worse than touching a control. */
const CUT_OFF_WEIGHT = 4;
const SPACING = 8;
/** The map provider's logo and attribution, at the bottom left of the free map. */
const CREDITS: Size = { width: 300, height: 32 };

function grow({ x, y, width, height }: Rect, by: number): Rect {
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}

function freeArea({ width, height }: Size, { top, right, bottom, left }: Insets): Rect {
  const uncovered = { x: left, y: top, width: width - left - right, height: height - top - bottom };
  return grow(uncovered, -SPACING);
}

function totalOverlap(rect: Rect, others: readonly Rect[]): number {
  return others.reduce((sum, other) => sum + overlapArea(rect, other), 0);
}

function leastHarmful(spots: Spot[]): Spot | undefined {
  return spots.sort((a, b) => a.clash - b.clash || a.hidden - b.hidden)[0];
}

/**
 * The selected pin's card always opens. A few lone pins, the most viewed first, get theirs where it
 * covers nothing. On a map too crowded for that, one card may still hide a few videos.
 */
export function placeCards(marks: Marks, view: MapView, options: CardOptions = {}): PlacedCard[] {
  const { insets = NO_INSETS, controls = [], previous = [], isMoving = false } = options;
  const { pins, stops, marker, selectedPin } = marks;
  const free = freeArea(view, insets);
  const cardArea = Math.round(PIN_CARD_SIZE.width * PIN_CARD_SIZE.height);
  const room = Math.floor((free.width * free.height * MAX_SHARE_OF_MAP) / cardArea);
  const formerAnchors = new Map(previous.map(({ id, anchor }) => [id, anchor]));
  const footprints = [
    ...pins.map((group) => footprint(project(view, group), group.count)),
    ...stops.map((stop) => footprint(project(view, stop), 1)),
  ];
  const credits = { ...CREDITS, x: insets.left, y: view.height - insets.bottom - CREDITS.height };
  const taken = [...controls, credits];
  if (marker) taken.push(pinRect(markerHead(view, marker)), pinRect(project(view, marker)));

  function spotsFor(pin: Pin): Spot[] {
    const { id, lat, lng } = pin;
    const point = project(view, pin);
    const former = formerAnchors.get(id);
    const anchors = former ? [former, ...(isMoving ? [] : CARD_ANCHORS)] : CARD_ANCHORS;
    const reach = grow(
      pinRect(point),
      Math.max(PIN_CARD_SIZE.width, PIN_CARD_SIZE.height) + 2 * SPACING,
    );
    const neighbours = footprints.filter((mark) => overlapArea(mark, reach) > 0);
    return anchors.map((anchor) => {
      const rect = cardRect(point, anchor, PIN_CARD_SIZE);
      return {
        card: {
          id,
          pin,
          position: { lat, lng },
          anchor,
          box: cardBox(anchor, PIN_CARD_SIZE),
          rect,
        },
        clash: CUT_OFF_WEIGHT * (cardArea - overlapArea(rect, free)) + totalOverlap(rect, taken),
        hidden: neighbours.reduce((sum, mark) => sum + hiddenBy(rect, mark), 0),
      };
    });
  }

  const cards: PlacedCard[] = [];
  function take(spot: Spot | undefined): void {
    if (!spot) return;
    cards.push(spot.card);
    taken.push(grow(spot.card.rect, SPACING), pinRect(project(view, spot.card.pin)));
  }

  function isInSight(pin: Pin): boolean {
    const rect = pinRect(project(view, pin));
    const covers = [...controls, ...cards.map((card) => card.rect)];
    return overlapArea(rect, free) > 0 && totalOverlap(rect, covers) === 0;
  }

  if (selectedPin && viewContains(view, selectedPin)) take(leastHarmful(spotsFor(selectedPin)));

  const hadCard = ({ id }: Pin): number => Number(formerAnchors.has(id));
  const views = ({ video }: Pin): number => video.viewCount ?? 0;
  const candidates = pins
    .filter(({ count, first }) => count === 1 && first.id !== selectedPin?.id)
    .map(({ first }) => first)
    .filter((pin) => (!isMoving || hadCard(pin)) && isInSight(pin))
    .sort((a, b) => hadCard(b) - hadCard(a) || views(b) - views(a))
    .slice(0, MAX_CANDIDATES);

  for (const pin of candidates) {
    if (cards.length >= clamp(room, 1, MAX_CARDS)) break;
    take(spotsFor(pin).find(({ clash, hidden }) => clash === 0 && hidden === 0));
  }
  if (cards.length === 0) {
    const spots = candidates.flatMap(spotsFor);
    take(leastHarmful(spots.filter(({ clash, hidden }) => clash === 0 && hidden <= MAX_HIDDEN)));
  }
  return cards;
}
