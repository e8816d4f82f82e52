import {
  AttributionControl,
  GPUInitializationError,
  Map as MapLibre,
  setWorkerUrl,
} from 'maplibre-gl';

import { ZOOM } from '@/core/map/fit';
import type { Camera, MapView } from '@/core/map/view';
import type { MapReports } from '@/platform/use-map-reports';

const WORKER_URL = '/vendor/maplibre/maplibre-gl-worker.mjs';
const DOUBLE_CLICK_MS = 250;

/** Gives null in a browser with no WebGL. */
export function openMap(
  container: HTMLElement,
  { zoom, ...center }: Camera,
  embedded: boolean,
): MapLibre | null {
  setWorkerUrl(WORKER_URL);
  try {
    const map = new MapLibre({
      container,
      center,
      zoom,
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      maxPitch: 0,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      // The wheel scrolls the page that an embedded map is part of.
      scrollZoom: !embedded,
      // Each fade of the labels would draw the whole basemap, frame after frame.
      fadeDuration: 0,
      attributionControl: false,
    });
    map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch (error) {
    if (error instanceof GPUInitializationError) return null;
    throw error;
  }
}

export function viewOf(map: MapLibre): MapView {
  const { lat, lng } = map.getCenter();
  // The container's own size could only be read after a layout.
  const { width, height } = map.getCanvas().style;
  return { lat, lng, zoom: map.getZoom(), width: parseFloat(width), height: parseFloat(height) };
}

export function reportGestures(map: MapLibre, reports: MapReports): void {
  const canvas = map.getCanvas();

  // A single notch of the wheel starts a move that names no event.
  map.on('wheel', () => {
    if (map.scrollZoom.isEnabled()) reports.steer('user');
  });
  map.on('move', ({ originalEvent }) => {
    if (originalEvent) reports.steer('user');
    reports.view(viewOf(map));
  });
  let heldClick: ReturnType<typeof setTimeout> | undefined;
  map.on('click', ({ lngLat, originalEvent }) => {
    clearTimeout(heldClick);
    if (originalEvent.target !== canvas || originalEvent.detail > 1) return;
    // A double click zooms, so its first half must not spend a search. Fingers pinch instead.
    if ((originalEvent as PointerEvent).pointerType === 'touch') reports.press(lngLat);
    else heldClick = setTimeout(() => reports.press(lngLat), DOUBLE_CLICK_MS);
  });
  map.on('remove', () => clearTimeout(heldClick));
  canvas.addEventListener('keydown', ({ key, repeat }) => {
    if (key === 'Enter' && !repeat) reports.press(map.getCenter());
  });
  reports.view(viewOf(map));
}
