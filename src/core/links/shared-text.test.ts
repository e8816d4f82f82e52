import { createHash } from 'node:crypto';

import { DEFAULT_FILTERS } from '@/core/filters';

import { parseInput } from './parse-input';
import { routeOf } from './route-of';
import { sharedText, withoutNotes } from './shared-text';
import { appLink, webLink } from './write-link';

const SITE = 'https://trails.example';
const SALT = { kind: 'place', place: { lat: 38.7, lng: -9.1, name: 'Salt & Pepper 50% + No. #1' } };

const noise = (seed) => createHash('sha512').update(String(seed)).digest('base64url');
const videos = (count, extra = (_index) => ({})) => ({
  kind: 'trail',
  trail: {
    name: 'Lisbon',
    items: Array.from({ length: count }, (_, index) => ({
      kind: 'video',
      videoId: noise(index).slice(0, 11),
      ...extra(index),
    })),
  },
});

test('carries the app link and the web link with the same path', () => {
  const path = 'place?lat=38.7&lng=-9.1&name=Salt%20%26%20Pepper%2050%25%20%2B%20No.%20%231';
  expect(sharedText(SALT, SITE)).toBe(
    `Salt & Pepper 50% + No. #1\n${SITE}/${path}\nIn the app: app://${path}`,
  );
});

test.each([
  [SALT, 'https://www.openstreetmap.org/?mlat=38.7&mlon=-9.1#map=15/38.7/-9.1'],
  [
    { kind: 'video', videoId: 'abc123', startSec: 90 },
    'https://www.youtube.com/watch?v=abc123&t=90s',
  ],
  [{ kind: 'playlist', playlistId: 'PL1' }, 'https://www.youtube.com/playlist?list=PL1'],
])(
  'gives a public address, never an invented one, when there is no web build',
  (thing, address) => {
    expect(sharedText(thing, null).split('\n').slice(-2)).toEqual([
      address,
      `In the app: ${appLink(thing)}`,
    ]);
  },
);

test('is not misled by a link in the title', () => {
  const place = {
    ...SALT,
    place: { ...SALT.place, name: 'As in youtu.be/other and app://video/another' },
  };
  expect(parseInput(sharedText(place, SITE), SITE).destination).toEqual(place);
});

test('reads its text after a one-line field has dropped the line breaks', () => {
  expect(parseInput(sharedText(SALT, SITE).replaceAll('\n', ''), SITE).destination).toEqual(SALT);
});

test('ends a place link with no mark that a messaging app would leave out', () => {
  expect(appLink({ kind: 'place', place: { lat: 1, lng: 2, name: 'Main St.' } })).toMatch(/St%2E$/);
});

test('tells default filters from none, so that the recipient sees the same search', () => {
  const link = appLink({ ...SALT, filters: DEFAULT_FILTERS });
  expect(parseInput(link, null).destination.filters).toEqual(DEFAULT_FILTERS);
});

describe('a Trail', () => {
  test.each([220, 500])('of %i videos arrives whole and in order', (count) => {
    expect(parseInput(sharedText(videos(count), SITE), SITE).destination).toEqual(videos(count));
  });

  test('shows a host nothing but its path, in a link and in the app', () => {
    for (const address of [webLink(videos(3), SITE), `${SITE}${routeOf(videos(3))}`]) {
      expect(address.split('#')[0]).toBe(`${SITE}/trail`);
    }
  });

  test('can leave its notes behind', () => {
    expect(withoutNotes(videos(2, () => ({ note: 'Private' })).trail)).toStrictEqual(
      videos(2).trail,
    );
  });

  test.each([
    ['is longer than 64 kB', (index) => ({ note: noise(`a${index}`) + noise(`b${index}`) })],
    ['unpacks to more than 1 MB', () => ({ note: 'a'.repeat(10_000) })],
  ])('has no link that %s', (_, note) => {
    expect(sharedText(videos(500, note), SITE)).toBeNull();
  });
});
