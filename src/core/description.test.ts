import fc from 'fast-check';

import { readDescription } from './description';

const spansOf = (text: string, durationSec: number | null = 7200) =>
  readDescription(text, durationSec).flatMap((block) => ('spans' in block ? block.spans : []));
const timesIn = (...args: Parameters<typeof spansOf>) =>
  spansOf(...args).flatMap(({ seconds }) => seconds ?? []);

test.each([
  ['0:00 Start', 0, 'Start'],
  ['01:30 - The square', 90, 'The square'],
  ['  (12:05) 東京タワー\r', 725, '東京タワー'],
  ['• 1:02:03 | Tram 28 (inside)', 3723, 'Tram 28 (inside)'],
  ['75:10: Late on', 4510, 'Late on'],
])('reads %j as a chapter', (line, seconds, title) => {
  expect(readDescription(line, 7200)).toMatchObject([{ kind: 'chapter', seconds, title }]);
});

test('finds times inside a sentence', () => {
  expect(timesIn('The tram comes at 2:15, and again (1:00:30).')).toEqual([135, 3630]);
});

test.each(['Shot in 16:9', 'Open from 10:30 am', 'Until 9:45PM', 'Score 3:75', 'At 1:2:3:45'])(
  'finds no time in %j',
  (text) => expect(timesIn(text)).toEqual([]),
);

test('a time past the end, or in a live stream, stays text', () => {
  expect(timesIn('We met at 18:30', 600)).toEqual([]);
  expect(timesIn('Feeding at 9:00', null)).toEqual([]);
});

test('links web addresses as they are written, without the sentence round them', () => {
  const spans = spansOf('Route (https://example.com/a?at=1:30), kit: example.org/kit.');
  expect(spans.filter(({ url, seconds }) => url ?? seconds)).toEqual([
    { text: 'https://example.com/a?at=1:30', url: 'https://example.com/a?at=1:30' },
    { text: 'example.org/kit', url: 'https://example.org/kit' },
  ]);
});

test('links no other scheme', () => {
  const text = 'app://video/abc geo:1,2 javascript:alert(1) <b>bold</b>';
  expect(spansOf(text)).toEqual([{ text }]);
});

test('a chapter line that holds a link keeps both', () => {
  expect(spansOf('1:30 Tickets https://example.com/t')).toMatchObject([
    { seconds: 90 },
    { text: ' Tickets ' },
    { url: 'https://example.com/t' },
  ]);
});

test('blank lines part paragraphs, and single breaks stay', () => {
  expect(readDescription('\na\nb\n \n\nc\n', 60)).toEqual([
    { kind: 'paragraph', spans: [{ text: 'a' }, { text: '\n' }, { text: 'b' }] },
    { kind: 'paragraph', spans: [{ text: 'c' }] },
  ]);
});

test('no text is lost or added', () => {
  const piece = fc.constantFrom(
    ' ',
    ':',
    '1:30',
    '7',
    'https://',
    'a.org/b',
    '&amp;',
    ')',
    '](',
    'é',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
      const line = `See ${pieces.join('')}`.trim();
      expect(spansOf(line).reduce((all, { text }) => all + text, '')).toBe(line);
    }),
    { seed: 1, numRuns: 500 },
  );
});
