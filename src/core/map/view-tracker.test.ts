import { createViewTracker } from './view-tracker';

const CAMERA = { lat: 10, lng: 20, zoom: 5 };
const SIZE = { width: 390, height: 844 };

function sizedTracker() {
  const tracker = createViewTracker(CAMERA);
  tracker.update(SIZE);
  return tracker;
}

test('there is no view until the map has a size', () => {
  const tracker = createViewTracker(CAMERA);
  expect(tracker.update({ ...CAMERA, zoom: 6 })).toBeNull();
  expect(tracker.update(SIZE)).toEqual({ view: { ...CAMERA, zoom: 6, ...SIZE }, cause: 'resize' });
});

test('a move belongs to whoever last took hold of the camera', () => {
  const tracker = sizedTracker();
  const causeAt = (lng) => tracker.update({ ...CAMERA, lng }).cause;
  tracker.steer('user');
  expect([causeAt(21), causeAt(22)]).toEqual(['user', 'user']);
  tracker.steer('app');
  expect(causeAt(23)).toBe('app');
});

test("a resize, and the shift that it forces, are not the user's", () => {
  const tracker = sizedTracker();
  tracker.steer('user');
  expect(tracker.update({ ...SIZE, height: 500 }).cause).toBe('resize');
  expect(tracker.update({ ...CAMERA, lat: 9 }).cause).toBe('resize');
});

test('an echo, or a tab that is hidden and shown again, is no change', () => {
  const tracker = sizedTracker();
  expect(tracker.update({ ...CAMERA, lat: 10 + 1e-12 })).toBeNull();
  expect(tracker.update({ width: 0, height: 0 })).toBeNull();
  expect(tracker.update(SIZE)).toBeNull();
});

test('a pan into the next copy of the world gives a real longitude', () => {
  expect(sizedTracker().update({ ...CAMERA, lng: 190 }).view.lng).toBe(-170);
});

test("a flight is still the app's after a resize", () => {
  const tracker = sizedTracker();
  tracker.steer('app');
  expect(tracker.update({ ...SIZE, height: 500 }).cause).toBe('resize');
  expect(tracker.update({ ...CAMERA, lat: 9 }).cause).toBe('app');
});
