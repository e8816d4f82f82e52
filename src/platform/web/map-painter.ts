import type { GeoJSONSource, Map as MapLibre, StyleSpecification } from 'maplibre-gl';

import type { BasemapHealth } from '@/core/map/basemap-health';
import { SCENE_SOURCES, type Scene } from '@/core/map/scene';
import { plainStyle, sceneLayers } from '@/platform/map-layers';
import type { MapScheme, MapStyles } from '@/ports/map';

export interface Picture {
  scene: Scene;
  scheme: MapScheme;
}

export interface MapPainter {
  paint: (picture: Picture) => void;
  retryBasemap: () => void;
}

const isSceneSource = (id: string): boolean => SCENE_SOURCES.some((source) => source === id);

function withScene(style: StyleSpecification, { scene, scheme }: Picture): StyleSpecification {
  const sources = SCENE_SOURCES.map((id) => [id, { type: 'geojson', data: scene[id] }] as const);
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(sources) },
    layers: [...style.layers, ...sceneLayers(scheme)],
  };
}

/**
 * Starts on the plain style and slides the basemap in under the scene when it arrives, so pins
 * never wait for the network. A style that fails leaves the one before it in place.
 */
export function createPainter(
  map: MapLibre,
  styles: MapStyles,
  health: BasemapHealth,
  first: Picture,
): MapPainter {
  let wanted = first;
  let sent: Picture | null = null;

  function showPlain(): void {
    map.setStyle(withScene(plainStyle(wanted.scheme), wanted));
  }

  function loadBasemap(afterwards?: (style: StyleSpecification) => void): void {
    map.setStyle(styles[wanted.scheme] as string | StyleSpecification, {
      transformStyle(_previous, next) {
        health.arrived();
        if (afterwards) queueMicrotask(() => afterwards(next));
        return withScene(next, wanted);
      },
    });
  }

  /** Takes the sources out and puts them back: `refreshTiles` never ends for a tile that failed. */
  function reloadTiles(style: StyleSpecification): void {
    showPlain();
    map.setStyle(withScene(style, wanted));
  }

  function send(): void {
    const before = sent;
    sent = wanted;
    for (const id of SCENE_SOURCES) {
      if (wanted.scene[id] === (before ?? first).scene[id]) continue;
      void map.getSource<GeoJSONSource>(id)?.setData(wanted.scene[id]);
    }
    if (wanted.scheme !== before?.scheme) loadBasemap();
    if (wanted.scene.summary !== before?.scene.summary) map.triggerRepaint();
  }

  function describeWhatIsDrawn(): void {
    const canvas = map.getCanvas();
    if (!sent || canvas.ariaLabel === sent.scene.summary) return;
    const drawn = SCENE_SOURCES.every((id) => map.getSource(id) && map.isSourceLoaded(id));
    if (drawn) canvas.ariaLabel = sent.scene.summary;
  }

  map.on('render', describeWhatIsDrawn);
  map.on('error', health.failed);
  map.on('idle', health.idle);
  map.on('sourcedata', ({ sourceId, tile }) => {
    if (tile && !isSceneSource(sourceId)) health.arrived();
  });
  map.once('style.load', send);
  showPlain();

  return {
    paint(picture) {
      wanted = picture;
      if (sent) send();
    },
    // The tiles that we hold are given up only once their host has answered.
    retryBasemap: () => loadBasemap(reloadTiles),
  };
}
