import { wrapLongitude, type Circle, type LatLng } from '@/core/geo';

import { circleOutline } from './circle-outline';
import { clamp, fromWorld, toWorld, worldSize, type Point } from './mercator';
import type { Camera, Size } from './view';

/** How much of each edge of a map is covered, by the sheet or the search pill. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface FitOptions {
  insets?: Insets;
  minZoom?: number;
  maxZoom?: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
export const ZOOM = { min: 0, town: 12, street: 15, max: 18 };
export const WORLD_CAMERA: Camera = { lat: 20, lng: 5, zoom: 1 };

/** Room for a whole pin around the outermost position. */
const MARGIN = 32;

/** The camera that puts a position in the middle of the part of the map left free. */
export function cameraAt(position: LatLng, zoom: number, insets = NO_INSETS): Camera {
  const { x, y } = toWorld(position);
  const scale = worldSize(zoom);
  const centre = fromWorld({
    x: x + (insets.right - insets.left) / 2 / scale,
    y: y + (insets.bottom - insets.top) / 2 / scale,
  });
  return { ...centre, zoom };
}

/** The closest camera that shows every position, going the short way round the world. */
export function fitPoints(
  positions: readonly LatLng[],
  size: Size,
  options: FitOptions = {},
): Camera {
  if (positions.length === 0) return { ...WORLD_CAMERA, zoom: ZOOM.min };
  const west = westernEdge(positions.map(({ lng }) => wrapLongitude(lng)));
  const points = positions.map(({ lat, lng }) => {
    const wrapped = wrapLongitude(lng);
    return toWorld({ lat, lng: wrapped < west ? wrapped + 360 : wrapped });
  });
  const maxZoom = positions.length === 1 ? ZOOM.town : ZOOM.street;
  return fitWorldPoints(points, size, { maxZoom, ...options });
}

export function fitCircle(circle: Circle, size: Size, options: FitOptions = {}): Camera {
  return fitWorldPoints(circleOutline(circle).map(toWorld), size, options);
}

/** The longitude just east of the widest stretch that holds none of them. */
function westernEdge(longitudes: number[]): number {
  longitudes.sort((a, b) => a - b);
  let previous = (longitudes.at(-1) ?? 0) - 360;
  let widest = { gap: -1, lng: 0 };
  for (const lng of longitudes) {
    if (lng - previous > widest.gap) widest = { gap: lng - previous, lng };
    previous = lng;
  }
  return widest.lng;
}

function extent(values: number[]): { middle: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, span: max - min };
}

function fitWorldPoints(
  points: Point[],
  size: Size,
  { insets = NO_INSETS, minZoom = ZOOM.min, maxZoom = ZOOM.max }: FitOptions,
): Camera {
  const across = extent(points.map(({ x }) => x));
  const down = extent(points.map(({ y }) => y));
  const room = (free: number): number => Math.max(free - 2 * MARGIN, MARGIN);
  const scale = Math.min(
    room(size.width - insets.left - insets.right) / across.span,
    room(size.height - insets.top - insets.bottom) / down.span,
  );
  const zoom = clamp(Math.log2(scale / worldSize(0)), minZoom, Math.max(minZoom, maxZoom));
  return cameraAt(fromWorld({ x: across.middle, y: down.middle }), zoom, insets);
}
