import type { MapView } from '@rnmapbox/maps';
import { useRef, useState, type ComponentProps } from 'react';

import type { BasemapHealth } from '@/core/map/basemap-health';
import type { Scheme } from '@/core/scheme';
import { plainStyle } from '@/platform/map-layers';
import { useBasemapRetry } from '@/platform/use-basemap-retry';
import type { MapProps, MapStyles } from '@/ports/map';

type StyleProps = Pick<
  ComponentProps<typeof MapView>,
  'styleURL' | 'styleJSON' | 'onDidFinishLoadingStyle' | 'onMapLoadingError' | 'onMapIdle'
>;

/** The basemap's style, or the plain one for as long as that can't be loaded. */
export function useMapStyle(
  styles: MapStyles,
  { scheme, online }: Pick<MapProps, 'scheme' | 'online'>,
  health: BasemapHealth,
): StyleProps {
  const loadedScheme = useRef<Scheme>(null);
  const [failedScheme, setFailedScheme] = useState<Scheme | null>(null);
  useBasemapRetry(health, online, () => setFailedScheme(null));

  const plain = failedScheme === scheme;
  const style = plain ? plainStyle(scheme) : styles[scheme];
  return {
    ...(typeof style === 'string' ? { styleURL: style } : { styleJSON: JSON.stringify(style) }),
    onDidFinishLoadingStyle() {
      loadedScheme.current = plain ? null : scheme;
      if (!plain) setFailedScheme(null);
    },
    onMapLoadingError() {
      health.failed();
      // Once the style is in, an error is a tile's, and Mapbox keeps the tiles that it has.
      if (loadedScheme.current !== scheme) setFailedScheme(scheme);
    },
    // Mapbox has no event for a tile that loads, so coming to rest stands for one.
    onMapIdle() {
      if (!plain) health.arrived();
      health.idle();
    },
  };
}
