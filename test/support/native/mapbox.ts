import { act, waitFor } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';
import { NativeModules } from 'react-native';

import type { LatLng } from '@/core/geo';
import type { SceneSource } from '@/core/map/scene';
import type { Camera } from '@/core/map/view';

import { layOut, nativeViews } from './views';

const topMap = () => nativeViews('RNMBXMapView').at(-1);

function fire(handler: string, payload: object, type?: string) {
  topMap()?.props[handler]({ nativeEvent: { type, payload: JSON.stringify(payload) } });
}

function reportCamera({ lat, lng, zoom }: Camera, isGestureActive: boolean) {
  fire('onCameraChanged', {
    properties: { center: [lng, lat], zoom },
    gestures: { isGestureActive },
  });
}

async function ready() {
  await waitFor(async () => {
    await layOut();
    if (!topMap()) throw new Error('No map is mounted');
  });
}

async function onMap(events: () => void) {
  await ready();
  await act(async () => events());
}

/** Fires Mapbox's native events at the topmost map. A move that the app asks for arrives at once. */
export function driveMapbox() {
  NativeModules.RNMBXCameraModule.updateCameraStop.mockImplementation(
    async (
      _view: number,
      { centerCoordinate, zoom }: { centerCoordinate: string; zoom: number },
    ) => {
      const [lng, lat] = JSON.parse(centerCoordinate).geometry.coordinates;
      reportCamera({ lat, lng, zoom }, false);
    },
  );

  return {
    /** Waits until a map is mounted and has a size. The other actions do so themselves. */
    ready,
    panTo: (camera: Camera) =>
      onMap(() => {
        reportCamera(camera, true);
        reportCamera(camera, false);
      }),
    tap: ({ lat, lng }: LatLng) =>
      onMap(() =>
        fire('onPress', { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] } }),
      ),
    emit: (event: 'DidFinishLoadingStyle' | 'MapLoadingError' | 'MapIdle') =>
      onMap(() => fire('onMapChange', {}, event)),
    /** What the app has handed to that source of the map. */
    features(sourceId: SceneSource): FeatureCollection['features'] {
      const source = nativeViews('RNMBXShapeSource').findLast(({ props }) => props.id === sourceId);
      return JSON.parse(source?.props.shape).features;
    },
  };
}
