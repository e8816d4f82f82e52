import { videoSummary } from '../../test/support/watching';
import { describeDistance, rankSuccessors } from './successors';

const PIER = { lat: 38.7, lng: -9.1 };
const ended = videoSummary('old', { title: 'Pier cam', ...PIER });
const order = (...args: Parameters<typeof rankSuccessors>) =>
  rankSuccessors(...args).map(({ video }) => video.videoId);

test('the nearest comes first, and those with no position last', () => {
  const streams = [
    videoSummary('nowhere'),
    videoSummary('porto', { lat: 41.1, lng: -8.6 }),
    videoSummary('near', { lat: 38.71, lng: -9.1 }),
  ];
  expect(order(streams, ended)).toEqual(['near', 'porto', 'nowhere']);
});

test('a namesake wins among cams on one spot, even when it has lost its geotag', () => {
  const neighbour = videoSummary('neighbour', PIER);
  for (const position of [PIER, {}]) {
    const namesake = videoSummary('namesake', { title: 'Pier cam', ...position });
    expect(order([neighbour, namesake], ended)).toEqual(['namesake', 'neighbour']);
  }
});

test('for a stream that vanished, the newest comes first', () => {
  const newer = videoSummary('newer', { publishedAt: '2026-01-01T00:00:00Z' });
  expect(order([videoSummary('older', PIER), newer], null)).toEqual(['newer', 'older']);
});

test('distances are as exact as is useful', () => {
  expect([0.01, 1.26, 1234.5].map(describeDistance)).toEqual([
    'At the same spot',
    '1.3 km away',
    '1,235 km away',
  ]);
});
