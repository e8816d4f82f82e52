import type { GeoJSONSource, Map as MapLibre, StyleSpecification } from 'maplibre-gl';

import type { BasemapHealth } from '@/core/map/basemap-health';
import type { Scene } from '@/core/map/scene';
import type { Scheme } from '@/core/scheme';
import { plainStyle, sceneLayers } from '@/platform/map-layers';
import type { MapStyles } from '@/ports/map';

/** Trails are MapLibre's to draw, since it cuts long lines into tiles. */
interface Ground extends Pick<Scene, 'trails'> {
  scheme: Scheme;
}

export interface Basemap {
  show: (ground: Ground) => void;
  retry: () => void;
}

const SOURCE = 'trails';

/** A source whose layers are all hidden costs a pan nothing. */
const visibilityOf = ({ trails }: Ground): 'visible' | 'none' =>
  trails.features.length > 0 ? 'visible' : 'none';

function withTrails(style: StyleSpecification, ground: Ground): StyleSpecification {
  const layers = sceneLayers(SOURCE, ground.scheme).map((layer) => ({
    ...layer,
    layout: { ...layer.layout, visibility: visibilityOf(ground) },
  }));
  return {
    ...style,
    sources: { ...style.sources, [SOURCE]: { type: 'geojson', data: ground.trails } },
    layers: [...style.layers, ...layers],
  };
}

/**
 * Starts on the plain style and slides the streets in when they arrive, so Trails never wait for
 * the network. A style that fails leaves the one before it in place.
 */
export function createBasemap(
  map: MapLibre,
  styles: MapStyles,
  health: BasemapHealth,
  first: Ground,
): Basemap {
  let wanted = first;
  let sent: Ground | null = null;

  function showPlain(): void {
    map.setStyle(withTrails(plainStyle(wanted.scheme), wanted));
  }

  function loadStreets(afterwards?: (style: StyleSpecification) => void): void {
    map.setStyle(styles[wanted.scheme] as string | StyleSpecification, {
      transformStyle(_previous, next) {
        health.arrived();
        if (afterwards) queueMicrotask(() => afterwards(next));
        return withTrails(next, wanted);
      },
    });
  }

  /** Takes the sources out and puts them back: `refreshTiles` never ends for a tile that failed. */
  function reloadTiles(style: StyleSpecification): void {
    showPlain();
    map.setStyle(withTrails(style, wanted));
  }

  function sendTrails(): void {
    void map.getSource<GeoJSONSource>(SOURCE)?.setData(wanted.trails);
    for (const { id } of sceneLayers(SOURCE, wanted.scheme)) {
      if (map.getLayer(id)) map.setLayoutProperty(id, 'visibility', visibilityOf(wanted));
    }
  }

  function send(): void {
    const before = sent;
    sent = wanted;
    if (wanted.trails !== (before ?? first).trails) sendTrails();
    if (wanted.scheme !== before?.scheme) loadStreets();
  }

  map.on('error', health.failed);
  map.on('idle', health.idle);
  map.on('sourcedata', ({ sourceId, tile }) => {
    if (tile && sourceId !== SOURCE) health.arrived();
  });
  map.once('style.load', send);
  showPlain();

  return {
    show(ground) {
      wanted = ground;
      if (sent) send();
    },
    // The tiles that we hold are given up only once their host has answered.
    retry: () => loadStreets(reloadTiles),
  };
}
