import { at, marksOf, pinAt, VIEW } from '../../../test/support/map-marks';
import { markShapes } from './marks';
import { toPins } from './pin';
import { summarise } from './summary';

const drawn = (marks) => markShapes(marks).features.map(({ properties }) => properties.image);
const crowd = (count, x = 99) => Array.from({ length: count }, (_, n) => pinAt(`v${n}`, x, 99));

test('a video has one pin with its category, or none without a position', () => {
  const song = { videoId: 'song', lat: 1, lng: 2, categoryId: '10', topics: [], isLive: false };
  const nowhere = { ...song, videoId: 'nowhere', lat: null, lng: null };
  expect(toPins([song, nowhere, song])).toMatchObject([{ id: 'song', category: 'music' }]);
});

test('a pin shows that it is saved and watched', () => {
  const pin = { ...pinAt('a', 9, 9), saved: true, watched: true };
  expect(drawn(marksOf([pin]))).toEqual(['pin-travel', 'saved', 'watched']);
});

test.each([
  [30, ['digit-3', 'digit-0']],
  [2400, ['digit-2', 'digit-k']],
])('a cluster of %d shows its count', (count, digits) => {
  expect(drawn(marksOf(crowd(count)))).toEqual(['pin-travel', 'count', ...digits]);
});

test('the selected pin is drawn over the cluster that holds it', () => {
  const pins = crowd(2);
  const marks = { ...marksOf(pins), selectedPin: pins[1] };
  expect(drawn(marks)).toEqual(['pin-travel', 'count', 'digit-2', 'selected', 'pin-travel']);
});

test('of stops on one spot the first shows, unless another is current', () => {
  const stops = [1, 2, 3].map((number) => ({ id: `s${number}`, number, ...at(9, 9) }));
  const marks = marksOf([], stops);
  expect(drawn(marks)).toEqual(['stop', 'digit-1']);
  expect(drawn({ ...marks, currentStop: stops[2] }).at(-1)).toBe('digit-3');
});

test('only what is near the view is sent to the map', () => {
  const far = Array.from({ length: 500 }, (_, n) => pinAt(`far${n}`, 1000 + 50 * n, 99));
  expect(drawn(marksOf([...far, pinAt('near', 9, 9)]))).toEqual(['pin-travel']);
});

test('the summary counts what is in view, not what waits past the edge', () => {
  const marks = marksOf([...crowd(23), ...crowd(5, 450)]);
  const marker = { ...at(200, 200), radiusKm: 5 };
  expect(summarise(marksOf([]), VIEW)).toBe('Map, no videos');
  expect(summarise({ ...marks, marker }, VIEW)).toBe('Map, 23 videos, marker with a 5 km radius');
});
