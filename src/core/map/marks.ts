import type { LatLng } from '@/core/geo';

import type { Group } from './clusters';
import { collection, pointFeature } from './geojson';
import { COUNT_OFFSET, MARKER_HEAD, type Digit, type MarkImage, type Sprite } from './mark-image';
import type { Point } from './mercator';
import type { Pin } from './pin';
import type { Scene } from './scene';
import { project, type MapView } from './view';

/** A Trail's item on the map. Its number is its row's, so unlocated rows leave gaps. */
export interface Stop extends LatLng {
  id: string;
  number: number;
}

/** All that stands on the map in and around one view. */
export interface Marks<S extends Stop = Stop> {
  pins: readonly Group<Pin>[];
  stops: readonly Group<S>[];
  selectedPin?: Pin | null;
  currentStop?: S | null;
  /** The tapped or chosen place, and how far around it was searched. */
  marker?: (LatLng & { radiusKm?: number }) | null;
}

/** Pins nearer than this, in points, become a cluster. Of stops, only the first is drawn. */
export const GROUP_RADIUS = { pins: 36, stops: 7 };

const EMPHASIS = 1.2;
const COUNT_SCALE = 0.78;

const sprite = (image: MarkImage, scale = 1, shift = 0): Sprite => ({ image, scale, shift });

function numeral(value: number, scale = 1): Sprite[] {
  const digits = [...(value < 1000 ? String(value) : `${Math.floor(value / 1000)}k`)] as Digit[];
  return digits.map((digit, at) => sprite(`digit-${digit}`, scale, at - (digits.length - 1) / 2));
}

function pinSprites({ category, saved, watched }: Pin, scale = 1): Sprite[] {
  const sprites = [sprite(`pin-${category}`, scale)];
  if (saved) sprites.push(sprite('saved', scale));
  if (watched) sprites.push(sprite('watched', scale));
  return sprites;
}

/** A cluster is its first video's pin, with a count on its shoulder. */
function groupSprites({ count, first }: Group<Pin>): Sprite[] {
  if (count === 1) return pinSprites(first);
  const digits = numeral(count, COUNT_SCALE);
  const badge = [sprite(digits.length > 2 ? 'count-wide' : 'count', COUNT_SCALE), ...digits];
  return [
    sprite(`pin-${first.category}`),
    ...badge.map((part) => ({ ...part, shift: part.shift + COUNT_OFFSET, raised: true })),
  ];
}

function stopSprites({ number }: Stop, scale = 1): Sprite[] {
  return [sprite('stop', scale), ...numeral(number, number < 100 ? scale : scale * 0.8)];
}

/** The marker stands on its position, where a pin is centred on its own. */
export function markerHead(view: MapView, marker: LatLng): Point {
  const { x, y } = project(view, marker);
  return { x, y: y - MARKER_HEAD };
}

/** Later features are drawn over earlier ones. */
export function markShapes(marks: Marks): Scene['marks'] {
  const { pins, stops, selectedPin, currentStop, marker } = marks;
  const shapes: Scene['marks'] = collection([]);
  const draw = (position: LatLng, sprites: Sprite[]): void => {
    shapes.features.push(...sprites.map((each) => pointFeature(position, each)));
  };

  if (marker) draw(marker, [sprite('marker')]);
  for (const group of pins) draw(group, groupSprites(group));
  const lastFirst = stops.map(({ first }) => first).sort((a, b) => b.number - a.number);
  for (const stop of lastFirst) draw(stop, stopSprites(stop));
  if (currentStop) draw(currentStop, [sprite('selected'), ...stopSprites(currentStop, EMPHASIS)]);
  if (selectedPin) {
    draw(selectedPin, [sprite('selected', EMPHASIS), ...pinSprites(selectedPin, EMPHASIS)]);
  }
  return shapes;
}
