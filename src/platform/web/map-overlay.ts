import type { Map as MapLibre } from 'maplibre-gl';

import { PIN_RADIUS } from '@/core/map/mark-image';
import type { Point } from '@/core/map/mercator';
import type { Scene } from '@/core/map/scene';
import type { Scheme } from '@/core/scheme';
import { PALETTE } from '@/ui/palette';

import { drawArea, drawMarks } from './draw-scene';
import { viewOf } from './map-engine';
import type { MarkBitmaps } from './map-images';

interface Picture {
  scene: Scene;
  scheme: Scheme;
  bitmaps: MarkBitmaps;
}

const drawnParts = ({ scene, scheme, bitmaps }: Picture): unknown[] => [
  scene.area,
  scene.marks,
  scheme,
  bitmaps,
];

export type Overlay = (picture: Picture) => void;

/**
 * Marks and the searched circle, on a canvas of their own over the map. As layers they would reach
 * the screen frames later, by way of a worker, and each change would redraw the whole basemap.
 */
export function createOverlay(map: MapLibre): Overlay {
  const canvas = Object.assign(document.createElement('canvas'), {
    className: 'map-overlay',
    ariaHidden: 'true',
  });
  const pen = canvas.getContext('2d');
  const basemap = map.getCanvas();
  basemap.after(canvas);
  let picture: Picture | undefined;
  let marks: Point[] = [];

  function draw(): void {
    if (!pen || !picture) return;
    const { scene, scheme, bitmaps } = picture;
    const { width, height } = basemap;
    const view = viewOf(map);
    if (canvas.width !== width || canvas.height !== height)
      Object.assign(canvas, { width, height });
    pen.setTransform(width / view.width, 0, 0, height / view.height, 0, 0);
    pen.clearRect(0, 0, view.width, view.height);
    drawArea(pen, view, scene.area, PALETTE[scheme].accent);
    marks = drawMarks(pen, view, scene.marks, bitmaps);
  }

  map.on('move', draw);
  map.on('mousemove', ({ point }) => {
    const isOnMark = marks.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) <= PIN_RADIUS);
    basemap.style.cursor = isOnMark ? 'pointer' : '';
  });

  return (next) => {
    const before = picture && drawnParts(picture);
    picture = next;
    if (drawnParts(next).some((part, index) => part !== before?.[index])) draw();
    basemap.ariaLabel = next.scene.summary;
  };
}
