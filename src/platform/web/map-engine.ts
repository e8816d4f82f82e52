import {
  AttributionControl,
  GPUInitializationError,
  Map as MapLibre,
  setWorkerUrl,
} from 'maplibre-gl';

import { ZOOM } from '@/core/map/fit';
import type { Camera } from '@/core/map/view';
import { MARKS_LAYER } from '@/platform/map-layers';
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
      // New pins would wait for the last fade to end, and each fade draws frame after frame.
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

export function reportGestures(map: MapLibre, reports: MapReports): void {
  const canvas = map.getCanvas();

  function reportView(): void {
    const { lat, lng } = map.getCenter();
    const { clientWidth: width, clientHeight: height } = map.getContainer();
    reports.view({ lat, lng, zoom: map.getZoom(), width, height });
  }

  // A single notch of the wheel starts a move that names no event.
  map.on('wheel', () => {
    if (map.scrollZoom.isEnabled()) reports.steer('user');
  });
  map.on('move', ({ originalEvent }) => {
    if (originalEvent) reports.steer('user');
    reportView();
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
  map.on('mouseenter', MARKS_LAYER, () => canvas.style.setProperty('cursor', 'pointer'));
  map.on('mouseleave', MARKS_LAYER, () => canvas.style.removeProperty('cursor'));
  reportView();
}
