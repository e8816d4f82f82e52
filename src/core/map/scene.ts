import type { FeatureCollection, LineString, Point, Polygon } from 'geojson';

import type { Sprite } from './mark-image';

/** From the bottom up. */
export const SCENE_SOURCES = ['area', 'trails', 'marks'] as const;
export type SceneSource = (typeof SCENE_SOURCES)[number];

/** All that is drawn over the basemap. A source is sent to the map only when its object changes. */
export interface Scene {
  area: FeatureCollection<Polygon>;
  trails: FeatureCollection<LineString>;
  marks: FeatureCollection<Point, Sprite>;
  /** What is in view, in words: "Map, 23 videos". */
  summary: string;
}
