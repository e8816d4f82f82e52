import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import type { Map as MapLibre } from 'maplibre-gl';
import {
  useCallback,
  useEffect,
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

import { createBasemap, type Basemap } from './basemap';
import { CardMarker } from './map-card';
import { openMap, reportGestures } from './map-engine';
import { createMarkLoader, type MarkBitmaps } from './map-images';
import { createOverlay, type Overlay } from './map-overlay';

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

interface WebMapProps extends MapProps {
  styles: MapStyles;
  loadMarks: () => Promise<MarkBitmaps>;
}

function WebMap({ ref, styles, loadMarks, ...props }: WebMapProps): ReactElement {
  const { initialCamera, scene, scheme, cards, insets, embedded = false, online } = props;
  const reports = useMapReports(props);
  const container = useRef<HTMLDivElement>(null);
  const engine = useRef<{ map: MapLibre; basemap: Basemap; paint: Overlay }>(null);
  const [opened, setOpened] = useState<MapLibre | null>();
  const [bitmaps, setBitmaps] = useState<MarkBitmaps>();
  const { trails } = scene;

  const open = useEffectEvent((element: HTMLElement) => {
    const map = openMap(element, initialCamera, embedded);
    if (!map) return null;
    const basemap = createBasemap(map, styles, reports.basemap, { trails, scheme });
    engine.current = { map, basemap, paint: createOverlay(map) };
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

  const fetchMarks = useCallback(
    () => void loadMarks().then(setBitmaps, reports.basemap.failed),
    [loadMarks, reports],
  );
  useEffect(fetchMarks, [fetchMarks]);

  useLayoutEffect(() => {
    if (bitmaps) engine.current?.paint({ scene, scheme, bitmaps });
  }, [scene, scheme, bitmaps]);
  useEffect(() => engine.current?.basemap.show({ trails, scheme }), [trails, scheme]);
  useBasemapRetry(reports.basemap, online, () => {
    fetchMarks();
    engine.current?.basemap.retry();
  });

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
  const loadMarks = createMarkLoader();
  return function StyledMap(props) {
    return <WebMap {...props} styles={styles} loadMarks={loadMarks} />;
  };
}
