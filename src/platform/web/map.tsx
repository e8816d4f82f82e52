import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import type { Map as MapLibre } from 'maplibre-gl';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import { NO_INSETS } from '@/core/map/fit';
import { MapFrame } from '@/platform/map-frame';
import { useBasemapRetry } from '@/platform/use-basemap-retry';
import { useMapReports } from '@/platform/use-map-reports';
import { FLIGHT_MS, type MapComponent, type MapProps, type MapStyles } from '@/ports/map';
import { PALETTE } from '@/ui/palette';

import { CardMarker } from './map-card';
import { openMap, reportGestures } from './map-engine';
import { supplyMarkImages } from './map-images';
import { createPainter, type MapPainter } from './map-painter';

const STREET_STYLES: MapStyles = {
  light: 'https://tiles.openfreemap.org/styles/bright',
  dark: 'https://tiles.openfreemap.org/styles/dark',
};

const NO_WEBGL =
  "This browser can't draw the map. Turn on WebGL or try another browser. " +
  'You can still search for a place.';

/** What `map.css` reads. */
function containerStyle({
  scheme,
  insets = NO_INSETS,
}: MapProps): CSSProperties & Record<`--${string}`, string> {
  const { land, ink, accent } = PALETTE[scheme];
  return {
    position: 'absolute',
    inset: 0,
    '--map-land': land,
    '--map-ink': ink,
    '--map-accent': accent,
    '--map-inset-bottom': `${insets.bottom}px`,
    '--map-inset-left': `${insets.left}px`,
  };
}

function WebMap({ ref, styles, ...props }: MapProps & { styles: MapStyles }): ReactElement {
  const { initialCamera, scene, scheme, cards, insets, embedded = false, online } = props;
  const reports = useMapReports(props);
  const container = useRef<HTMLDivElement>(null);
  const engine = useRef<{ map: MapLibre; painter: MapPainter }>(null);
  const [opened, setOpened] = useState<MapLibre | null>();

  const open = useEffectEvent((element: HTMLElement) => {
    const map = openMap(element, initialCamera, embedded);
    if (!map) return null;
    supplyMarkImages(map);
    const painter = createPainter(map, styles, reports.basemap, { scene, scheme });
    engine.current = { map, painter };
    reportGestures(map, reports);
    return map;
  });

  // Before the map opens, so that whoever hears of its first view can already move it.
  useImperativeHandle(
    ref,
    () => ({
      moveTo({ lat, lng, zoom }, duration = FLIGHT_MS) {
        const map = engine.current?.map.stop();
        reports.steer('app');
        if (!map) reports.view({ lat, lng, zoom });
        else if (duration === 0) map.jumpTo({ center: { lat, lng }, zoom });
        // MapLibre itself turns a flight into a jump under reduced motion.
        else map.flyTo({ center: { lat, lng }, zoom, duration });
      },
    }),
    [reports],
  );

  useLayoutEffect(() => {
    const map = container.current && open(container.current);
    setOpened(map);
    if (!map) return;
    return () => {
      engine.current = null;
      map.remove();
    };
  }, []);

  useLayoutEffect(() => engine.current?.painter.paint({ scene, scheme }), [scene, scheme]);
  useBasemapRetry(reports.basemap, online, () => engine.current?.painter.retryBasemap());

  return (
    <MapFrame
      scheme={scheme}
      insets={insets}
      notice={opened === null ? NO_WEBGL : null}
      onSize={reports.view}
    >
      <div ref={container} style={containerStyle(props)} />
      {opened && cards?.map((card) => <CardMarker key={card.id} map={opened} card={card} />)}
    </MapFrame>
  );
}

export function createWebMap(styles: MapStyles = STREET_STYLES): MapComponent {
  return function StyledMap(props) {
    return <WebMap {...props} styles={styles} />;
  };
}
