import type { Position } from 'geojson';

import { fromPosition } from '@/core/map/geojson';
import { spriteOffset } from '@/core/map/mark-image';
import { worldSize, type Point } from '@/core/map/mercator';
import type { Scene } from '@/core/map/scene';
import { project, type MapView } from '@/core/map/view';
import { AREA_LOOK } from '@/platform/map-layers';

import type { MarkBitmaps } from './map-images';

type Pen = CanvasRenderingContext2D;

/** No sprite reaches further than this from its position. */
const SPRITE_REACH = 64;

/** A world that is narrower than the view repeats. This gives how far each copy lies to the right. */
function worldCopies({ zoom, width }: MapView, reach: number): number[] {
  const size = worldSize(zoom);
  const eachSide = Math.round((width / 2 + reach) / size);
  return Array.from({ length: 2 * eachSide + 1 }, (_, index) => (index - eachSide) * size);
}

/** A ring's longitudes run on past 180°, so all are measured from its first. */
function projectRing(view: MapView, ring: Position[]): Point[] {
  const first = fromPosition(ring[0] ?? []);
  const { x } = project(view, first);
  return ring.map(fromPosition).map((corner) => ({
    x: x + ((corner.lng - first.lng) / 360) * worldSize(view.zoom),
    y: project(view, corner).y,
  }));
}

export function drawArea(pen: Pen, view: MapView, area: Scene['area'], color: string): void {
  const rings = area.features.flatMap(({ geometry }) => geometry.coordinates);
  pen.save();
  pen.beginPath();
  for (const corners of rings.map((ring) => projectRing(view, ring))) {
    for (const copy of worldCopies(view, worldSize(view.zoom) / 2)) {
      corners.forEach(({ x, y }, index) => pen[index ? 'lineTo' : 'moveTo'](x + copy, y));
    }
  }
  pen.fillStyle = pen.strokeStyle = color;
  pen.globalAlpha = AREA_LOOK.fillOpacity;
  pen.fill();
  pen.globalAlpha = AREA_LOOK.edgeOpacity;
  pen.lineWidth = AREA_LOOK.edgeWidth;
  pen.stroke();
  pen.restore();
}

/** Gives where on screen it drew. */
export function drawMarks(
  pen: Pen,
  view: MapView,
  marks: Scene['marks'],
  { byName, pixelRatio }: MarkBitmaps,
): Point[] {
  const copies = worldCopies(view, SPRITE_REACH);
  const isWithin = (at: number, length: number): boolean =>
    at > -SPRITE_REACH && at < length + SPRITE_REACH;
  // A position and an offset are rounded apart, or a count's digits would wobble through a pan.
  const sharp = (points: number): number => Math.round(points * pixelRatio) / pixelRatio;
  const drawn: Point[] = [];

  for (const { geometry, properties: sprite } of marks.features) {
    const bitmap = byName.get(sprite.image);
    const { x, y } = project(view, fromPosition(geometry.coordinates));
    if (!bitmap || !isWithin(y, view.height)) continue;
    const width = (sprite.scale * bitmap.width) / pixelRatio;
    const height = (sprite.scale * bitmap.height) / pixelRatio;
    const offset = spriteOffset(sprite);
    const left = sharp(sprite.scale * offset.x - width / 2);
    const top = sharp(sprite.scale * offset.y - height / 2);
    for (const copy of copies) {
      if (!isWithin(x + copy, view.width)) continue;
      pen.drawImage(bitmap, sharp(x + copy) + left, sharp(y) + top, width, height);
      drawn.push({ x: x + copy, y });
    }
  }
  return drawn;
}
