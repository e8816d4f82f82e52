import { videoSummary } from '../../../test/support/watching';
import { describePassed, describeSkipped, tourPosition, tourStops, type TourVideo } from './tour';

const entry = (...args: Parameters<typeof videoSummary>): TourVideo => ({
  kind: 'video',
  refId: args[0],
  state: 'available',
  video: videoSummary(...args),
});
const gone: TourVideo = { ...entry('gone'), state: 'gone', video: null };
const barred = entry('barred', { embeddable: false, title: 'Concert' });
const videos = [gone, entry('a'), barred, gone, entry('b'), entry('c'), gone];
const none = new Set<string>();

test('starts at the first video that can play', () => {
  expect(tourPosition(videos, 0, none)).toEqual({
    current: 1,
    previous: null,
    next: 4,
    skipped: [gone],
  });
});

test('passes over what cannot play, in both directions', () => {
  expect(tourPosition(videos, 2, none)).toEqual({
    current: 4,
    previous: 1,
    next: 5,
    skipped: [barred, gone],
  });
});

test('moves on from a video that the player refused, and does not go back to it', () => {
  const refused = new Set(['b']);
  expect(tourPosition(videos, 4, refused)).toMatchObject({ current: 5, skipped: [entry('b')] });
  expect(tourPosition(videos, 5, refused).previous).toBe(1);
});

test('ends after the last one, with a way back', () => {
  expect(tourPosition(videos, 6, none)).toEqual({
    current: null,
    previous: 5,
    next: null,
    skipped: [gone],
  });
});

test('tries a video whose details are unknown', () => {
  expect(tourPosition([{ ...entry('a'), video: null }], 0, none).current).toBe(0);
});

test('says what was skipped', () => {
  expect([[], [gone], [barred], [barred, gone]].map(describeSkipped)).toEqual([
    null,
    'Skipped a video that is unavailable',
    "Skipped “Concert”, which can't play here",
    "Skipped 2 videos that can't play here",
  ]);
});

test('says which places and playlists lay on the way to each video, and to the end', () => {
  const place = { kind: 'place', place: { name: 'Belém' } };
  const playlist = { kind: 'playlist', playlist: { title: 'On foot' } };
  const entries = [place, entry('a'), entry('b'), place, gone, playlist, entry('c'), playlist];
  const itsVideos = entries.filter(({ kind }) => kind === 'video');
  const passedAt = (target: number) =>
    describePassed(entries, tourPosition(itsVideos, target, none));
  expect([0, 1, 2, 4].map(passedAt)).toEqual([
    'Passed the place “Belém” on the way',
    null,
    'Passed 1 place and 1 playlist on the way',
    'Passed the playlist “On foot” on the way',
  ]);
});

test('stops keep the numbers that they have in the list', () => {
  const place = { kind: 'place', place: { name: 'Belém', lat: 1, lng: 1 } };
  const located = { kind: 'video', video: { lat: 2, lng: 3 } };
  expect(tourStops([place, { kind: 'video', video: null }, located])).toEqual([
    { id: '1', number: 3, lat: 2, lng: 3 },
  ]);
});
