import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, NativeModules, Text } from 'react-native';

import { cardBox } from '@/core/map/card-spots';
import { markShapes } from '@/core/map/marks';
import { areaShape, trailShapes } from '@/core/map/shapes';

import { marksOf, pinAt } from '../../../test/support/map-marks';
import { driveMapbox } from '../../../test/support/native/mapbox';
import { nativeViews } from '../../../test/support/native/views';
import { createPhoneMap } from './map';

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
const { updateCameraStop } = NativeModules.RNMBXCameraModule;
const PORTO = { lat: 41, lng: -8, zoom: 12 };
const FIJI = { lat: -17, lng: 179, zoom: 6 };
const scene = {
  area: areaShape(null),
  trails: trailShapes([]),
  marks: markShapes(marksOf([pinAt('a', 9, 9)])),
  summary: 'Map, 1 video',
};

const propsOf = (name) => nativeViews(name)[0]?.props;

function showMap(props = {}, token = 'pk.test') {
  const Map = createPhoneMap(token);
  const given = {
    ref: createRef(),
    onViewChange: jest.fn(),
    onPress: jest.fn(),
    onTilesFailingChange: jest.fn(),
    ...props,
  };
  const element = (changes) => (
    <Map initialCamera={PORTO} scheme="light" online scene={scene} {...given} {...changes} />
  );
  render(element());
  return { ...given, ...driveMapbox(), update: (changes) => screen.rerender(element(changes)) };
}

beforeEach(() => {
  jest.clearAllMocks();
  setAccessToken.mockResolvedValue('pk.test');
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

test.each([null, '', '  '])(
  'with the token %j it calls nothing and says what is missing',
  (token) => {
    showMap({}, token);
    expect(screen.getByRole('alert')).toHaveTextContent(/EXPO_PUBLIC_MAPBOX_TOKEN is missing/);
    expect(setAccessToken).not.toHaveBeenCalled();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  },
);

test('telemetry is turned off after the token is in, and before a map is mounted', async () => {
  let accept;
  setAccessToken.mockReturnValue(new Promise((resolve) => (accept = resolve)));
  const map = showMap();
  await act(async () => {});
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.toJSON().children).toBeNull();

  await act(async () => accept());
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  await map.ready();
  expect(screen.getByLabelText('Map, 1 video')).toBeOnTheScreen();
});

test('the map is flat, has no puck, and keeps its logo and attribution above the sheet', async () => {
  await showMap({ insets: { top: 0, right: 0, bottom: 300, left: 0 } }).ready();
  expect(propsOf('RNMBXMapView')).toMatchObject({
    projection: 'mercator',
    rotateEnabled: false,
    pitchEnabled: false,
    surfaceView: true,
    logoPosition: { bottom: 308 },
    attributionPosition: { bottom: 308 },
  });
  expect(nativeViews('RNMBXNativeUserLocation')).toEqual([]);
});

test('a second map does without a surface view', async () => {
  await showMap({ embedded: true }).ready();
  expect(propsOf('RNMBXMapView').surfaceView).toBe(false);
});

test('pins are overlapping symbols of their source, and only cards are views', async () => {
  const anchor = { x: 0.5, y: 1 };
  const box = cardBox(anchor, { width: 148, height: 156 });
  const map = showMap({
    cards: [{ id: 'a', position: PORTO, anchor, box, element: <Text>A</Text> }],
  });
  await map.ready();
  expect(map.features('marks')).toEqual(scene.marks.features);
  expect(propsOf('RNMBXSymbolLayer')).toMatchObject({
    sourceID: 'marks',
    reactStyle: { iconAllowOverlap: { stylevalue: { value: true } } },
  });
  expect(nativeViews('RNMBXMarkerView').map(({ props }) => props.coordinate)).toEqual([[-8, 41]]);
});

test("a pan is the user's and a flight the app's, with no bounds and no idle event", async () => {
  const map = showMap();
  await map.panTo(FIJI);
  expect(map.onViewChange.mock.lastCall).toMatchObject([{ view: FIJI, cause: 'user' }]);
  await act(() => map.ref.current.moveTo(PORTO));
  expect(map.onViewChange.mock.lastCall).toMatchObject([{ view: PORTO, cause: 'app' }]);
  await map.tap(FIJI);
  expect(map.onPress).toHaveBeenCalledWith({ lat: -17, lng: 179 });
});

test("a flight stays the app's while Mapbox still claims a gesture", async () => {
  const map = showMap();
  await map.ready();
  const reportGesture = (zoom) => {
    const payload = { properties: { center: [0, 0], zoom }, gestures: { isGestureActive: true } };
    propsOf('RNMBXMapView').onCameraChanged({ nativeEvent: { payload } });
  };
  updateCameraStop.mockResolvedValue(undefined);
  reportGesture(3);
  await act(() => map.ref.current.moveTo(FIJI));
  reportGesture(4);
  expect(map.onViewChange.mock.lastCall).toMatchObject([{ view: { zoom: 4 }, cause: 'app' }]);
});

test('a move asked for before the map is up is where it opens', async () => {
  const map = showMap();
  await act(() => map.ref.current.moveTo(FIJI));
  await map.ready();
  expect(propsOf('RNMBXCamera').defaultStop.zoom).toBe(FIJI.zoom);
});

test('reduced motion turns a flight into a jump', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const map = showMap();
  await map.ready();
  await act(() => map.ref.current.moveTo(FIJI));
  expect(updateCameraStop.mock.lastCall[1]).toMatchObject({ duration: 0, mode: 'None' });
});

test('a first launch offline keeps the pins on a plain style until the device is online', async () => {
  const map = showMap({ online: false });
  await map.emit('MapLoadingError');
  await map.emit('DidFinishLoadingStyle');
  await map.emit('MapIdle');
  expect(JSON.parse(propsOf('RNMBXMapView').styleURL).sources).toEqual({});
  expect(map.features('marks')).toHaveLength(1);
  expect(map.onTilesFailingChange.mock.calls).toEqual([[true]]);

  map.update({ online: true });
  await map.emit('DidFinishLoadingStyle');
  await map.emit('MapIdle');
  expect(propsOf('RNMBXMapView').styleURL).toMatch(/^mapbox:/);
  expect(map.onTilesFailingChange).toHaveBeenLastCalledWith(false);
});

test('a tile that fails is reported, and leaves the style and its cached tiles alone', async () => {
  const map = showMap({ scheme: 'dark' });
  await map.emit('DidFinishLoadingStyle');
  await map.emit('MapLoadingError');
  expect(propsOf('RNMBXMapView').styleURL).toMatch(/^mapbox:.*dark/);
  expect(map.onTilesFailingChange.mock.calls).toEqual([[true]]);
});
