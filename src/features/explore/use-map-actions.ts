import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { LatLng } from '@/core/geo';
import type { MapFocus } from '@/core/map-focus';
import { cameraAt, ZOOM } from '@/core/map/fit';
import type { Hit } from '@/core/map/hit-test';
import { routes } from '@/core/routes';
import { targetOf } from '@/core/search/subject';
import type { Explorer } from '@/data/search/explorer';
import { useServices } from '@/hooks/services';
import { useDebounced } from '@/hooks/use-debounced';
import { useSettings } from '@/hooks/use-settings';

import { cameraAfterTap, frameCircle, framePin } from './framing';
import type { MapCamera } from './use-camera';
import type { MapLayout } from './use-map-layout';
import { useSelection, type Selection } from './use-selection';
import type { TrailStop } from './use-trail-stops';

export interface MapActions {
  selection: Selection | null;
  deselect: () => void;
  show: (focus: MapFocus) => void;
  press: (hit: Hit<TrailStop>) => void;
  centreOn: (position: LatLng, durationMs?: number) => void;
  searchThisArea: () => void;
}

const RELAYOUT_MS = 300;

/** What each thing that the user can do on the Map means for the search, the camera and the sheet. */
export function useMapActions(
  explorer: Explorer,
  camera: MapCamera,
  layout: MapLayout,
): MapActions {
  const { videos } = useServices();
  const { filters } = useSettings();
  const [selection, setSelection] = useSelection();
  const { halfInsets, insets } = layout;

  function reveal(next: Selection | null): void {
    setSelection(next);
    layout.setStop('half');
  }

  function show(focus: MapFocus): void {
    const view = camera.view();
    if (focus.kind === 'video') {
      camera.flyTo(framePin(focus, halfInsets));
      // A saved video may be in no search's answer, so it brings its own pin.
      void videos.known([focus.videoId]).then(([known]) => {
        if (known?.video) reveal({ kind: 'pin', position: focus, videos: [known.video] });
      });
      return;
    }
    const { place, viewKm, filters: sharedFilters } = focus;
    const radiusKm = place.radiusKm ?? viewKm ?? (sharedFilters ?? filters).radiusKm;
    reveal(null);
    explorer.openPlace({ place, sharedFilters });
    if (view) camera.flyTo(frameCircle({ ...place, radiusKm }, view, halfInsets));
  }

  function dropMarker(place: LatLng): void {
    const view = camera.view();
    const next = view && cameraAfterTap({ ...place, radiusKm: filters.radiusKm }, view, halfInsets);
    reveal(null);
    explorer.openPlace({ place });
    if (next) camera.flyTo(next);
  }

  const framePlace = useEffectEvent(() => {
    const subject = explorer.openedPlace();
    const view = camera.view();
    const circle = subject && targetOf(subject, filters).circle;
    if (view && circle) camera.flyTo(frameCircle(circle, view, halfInsets));
  });
  // The sheet's becoming a panel leaves another part of the map free.
  const [hasPanel] = useDebounced(layout.isWide, RELAYOUT_MS);
  useEffect(() => framePlace(), [filters.radiusKm, hasPanel]);

  function press(hit: Hit<TrailStop>): void {
    switch (hit.kind) {
      case 'pin':
        return setSelection({ kind: 'pin', position: hit.pin, videos: [hit.pin.video] });
      case 'stack': {
        const ids = new Set(hit.pins.map(({ id }) => id));
        const inListOrder = explorer.getSnapshot().pins.filter(({ videoId }) => ids.has(videoId));
        return reveal({ kind: 'stack', position: hit.position, videos: inListOrder });
      }
      case 'cluster': {
        // Looking closer at a place's pins keeps its sheet open.
        setSelection(null);
        return camera.flyTo(hit.camera, { by: explorer.openedPlace() ? 'app' : 'user' });
      }
      case 'stop':
        return router.navigate(routes.trail(hit.stop.trailId));
      case 'marker':
        return reveal(null);
      case 'ground':
        // Tapping away from an open card only closes it, which costs no search.
        return selection?.kind === 'pin' ? setSelection(null) : dropMarker(hit.position);
    }
  }

  return {
    selection,
    deselect: () => setSelection(null),
    show,
    press,
    centreOn(position, durationMs) {
      setSelection(null);
      explorer.closePlace();
      camera.flyTo(cameraAt(position, ZOOM.town, insets), { by: 'locator', durationMs });
    },
    searchThisArea() {
      setSelection(null);
      explorer.searchThisArea();
    },
  };
}
