import { distanceKm, isLocated, type Circle, type LatLng, type MaybeLocated } from '@/core/geo';
import { unproject, viewCircle, viewContains, type MapView } from '@/core/map/view';

import { isInside } from './circles';

export interface SearchedArea {
  circle: Circle;
  videos: readonly MaybeLocated[];
  /** YouTube had no further page. */
  complete: boolean;
}

const GRID = [-0.4, -0.2, 0, 0.2, 0.4];
const VIDEOS_PER_SEARCH = 50;
/** Videos bunch together, so unseen ones are likelier beside known pins than on open ground. */
const PIN_WEIGHT = 2 / 3;
/** Above `PIN_WEIGHT`, so that one well-known town never stands for the country around it. */
const ENOUGH = 0.73;

/** Points spread over the view, or over its part inside the circle where the 1000 km cap binds. */
function groundPoints(view: MapView, circle: Circle): LatLng[] {
  const at = (x: number, y: number): LatLng =>
    unproject(view, { x: view.width / 2 + x, y: view.height / 2 + y });
  const diameter = (2 * circle.radiusKm) / distanceKm(at(0, 0), at(1, 0));
  const width = Math.min(view.width, diameter);
  const height = Math.min(view.height, diameter);
  const points = GRID.flatMap((x) => GRID.map((y) => at(x * width, y * height)));
  return points.filter((point) => isInside(circle, point));
}

/**
 * The share of a new search of `circle` that would only repeat this answer. Its videos are the best
 * of their area, so those that lie in the new circle would come first again.
 */
function repeatedShare(area: SearchedArea, circle: Circle): number {
  if (area.complete) return 1;
  const located = area.videos.filter(isLocated).filter((video) => isInside(area.circle, video));
  if (located.length === 0) return Math.min(1, (circle.radiusKm / area.circle.radiusKm) ** 2);
  const pages = Math.max(1, area.videos.length / VIDEOS_PER_SEARCH);
  const repeated = located.filter((video) => isInside(circle, video));
  return Math.min(1, (pages * repeated.length) / located.length);
}

/**
 * Whether a search of the view would mostly bring back what is known. Each point of the view, and
 * each pin in it, counts as known to the degree that the best answer reaching it would be repeated.
 */
export function isCovered(view: MapView, areas: readonly SearchedArea[]): boolean {
  const circle = viewCircle(view);
  const bestFirst = areas
    .map((area) => ({ reach: area.circle, share: repeatedShare(area, circle) }))
    .sort((a, b) => b.share - a.share);
  const knownAt = (point: LatLng): number =>
    bestFirst.find(({ reach }) => isInside(reach, point))?.share ?? 0;
  const meanKnown = (points: LatLng[]): number =>
    points.reduce((sum, point) => sum + knownAt(point), 0) / points.length;

  const pins = [...new Set(areas.flatMap((area) => area.videos))]
    .filter(isLocated)
    .filter((pin) => viewContains(view, pin) && isInside(circle, pin));
  const onGround = meanKnown(groundPoints(view, circle));
  const atPins = pins.length > 0 ? meanKnown(pins) : onGround;
  return PIN_WEIGHT * atPins + (1 - PIN_WEIGHT) * onGround >= ENOUGH;
}
