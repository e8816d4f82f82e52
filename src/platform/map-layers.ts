import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { MARK_PIXEL_RATIO, spriteOffset } from '@/core/map/mark-image';
import type { SceneSource } from '@/core/map/scene';
import type { Scheme } from '@/core/scheme';
import { PALETTE } from '@/ui/palette';

export type SceneLayer = { source: SceneSource } & (
  FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification
);

export const AREA_LOOK = { fillOpacity: 0.07, edgeOpacity: 0.8, edgeWidth: 1.5 };

function offsetAt(shift: number): ExpressionSpecification {
  const inPixels = (raised: boolean): ExpressionSpecification => {
    const { x, y } = spriteOffset({ shift, raised });
    return ['literal', [x * MARK_PIXEL_RATIO, y * MARK_PIXEL_RATIO]];
  };
  return ['case', ['has', 'raised'], inPixels(true), inPixels(false)];
}

/** How a source is drawn, from the bottom up, in the style language that both engines share. */
export function sceneLayers(source: SceneSource, scheme: Scheme): SceneLayer[] {
  const { accent, ground: casing } = PALETTE[scheme];
  const layers: SceneLayer[] = [
    {
      id: 'scene-area-fill',
      type: 'fill',
      source: 'area',
      paint: { 'fill-color': accent, 'fill-opacity': AREA_LOOK.fillOpacity },
    },
    {
      id: 'scene-area-edge',
      type: 'line',
      source: 'area',
      paint: {
        'line-color': accent,
        'line-width': AREA_LOOK.edgeWidth,
        'line-opacity': AREA_LOOK.edgeOpacity,
      },
    },
    {
      id: 'scene-trail-casing',
      type: 'line',
      source: 'trails',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': casing, 'line-width': 6, 'line-opacity': 0.7 },
    },
    {
      id: 'scene-trail',
      type: 'line',
      source: 'trails',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': accent, 'line-width': 3, 'line-dasharray': [2.2, 1.4] },
    },
    {
      id: 'scene-marks',
      type: 'symbol',
      source: 'marks',
      layout: {
        'icon-image': ['get', 'image'],
        'icon-size': ['/', ['get', 'scale'], MARK_PIXEL_RATIO],
        // Expressions can't build an array from a number, but they can interpolate between two.
        'icon-offset': [
          'interpolate',
          ['linear'],
          ['get', 'shift'],
          -4,
          offsetAt(-4),
          4,
          offsetAt(4),
        ],
        'icon-allow-overlap': true,
        // Or a town's name would vanish as soon as it had videos.
        'icon-ignore-placement': true,
        'symbol-z-order': 'source',
      },
    },
  ];
  return layers.filter((layer) => layer.source === source);
}

/** Layers wait for a style, so this one carries the pins when the real one can't be had. */
export function plainStyle(scheme: Scheme): StyleSpecification {
  const paint = { 'background-color': PALETTE[scheme].land };
  return { version: 8, sources: {}, layers: [{ id: 'plain', type: 'background', paint }] };
}
