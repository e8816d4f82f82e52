import { countOf, formatCount, formatDuration, formatViews, joinDetails } from './format';

test.each([
  [0, '0:00:00'],
  [245, '0:04:05'],
  [7209, '2:00:09'],
  [86_403, '24:00:03'],
  [1_306_800, '363:00:00'],
])('%d seconds reads %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1K'],
  [999_949, '999.9K'],
  [999_950, '1M'],
  [1_234_567, '1.2M'],
  [15_000_000_000, '15B'],
])('a count of %d reads %s', (count, text) => {
  expect(formatCount(count)).toBe(text);
});

test('one of anything is singular', () => {
  expect([formatViews(1), countOf(1, 'video'), countOf(1200, 'video')]).toEqual([
    '1 view',
    '1 video',
    '1,200 videos',
  ]);
});

test('a line of details leaves out what is missing', () => {
  expect(joinDetails('Channel', null, false, '', '2 views')).toBe('Channel · 2 views');
});
