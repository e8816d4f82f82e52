import fc from 'fast-check';
import { deflateSync } from 'node:zlib';

import { CATEGORIES } from '@/core/filters';
import { cleanTrailName } from '@/core/trail';

import { parseAddress, parseInput, parsePlaylistInput } from './parse-input';
import { sharedText } from './shared-text';
import { appLink, webLink } from './write-link';

const SITE = 'https://trails.example';
fc.configureGlobal({ seed: 5, numRuns: Number(process.env.FUZZ_RUNS ?? 300) });

const unicode = (maxLength) => fc.string({ unit: 'binary', maxLength });
const words = (maxLength) =>
  fc.oneof(unicode(maxLength), fc.string({ maxLength })).filter((text) => text.trim() !== '');
const id = fc.stringMatching(/^[A-Za-z0-9_-]{1,64}$/);
const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
const day = fc.constantFrom(null, '2024-02-29');
const of = (kind, required, optional = {}) =>
  fc.record(
    { kind: fc.constant(kind), ...required, ...optional },
    { requiredKeys: ['kind', ...Object.keys(required)] },
  );
const place = (...requiredKeys) =>
  fc.record(
    {
      lat: degrees(90),
      lng: degrees(180),
      name: words(40),
      radiusKm: fc.double({ min: 1e-9, max: 20_000, noNaN: true }),
    },
    { requiredKeys: ['lat', 'lng', ...requiredKeys] },
  );
const filters = fc.record({
  categories: fc.subarray([...CATEGORIES]),
  radiusKm: fc.integer({ min: 1, max: 100 }),
  keyword: unicode(50),
  order: fc.constantFrom('relevance', 'viewCount', 'date'),
  uploaded: fc.oneof(fc.constantFrom('any', 'week'), fc.record({ from: day, to: day })),
  length: fc.constantFrom('any', 'long'),
  language: fc.constantFrom(null, 'pt', 'zh-Hans'),
  safeSearch: fc.constantFrom('moderate', 'strict'),
});
const startSec = fc.integer({ min: 1, max: 2_000_000 });
const note = words(80);
const item = fc.oneof(
  of('video', { videoId: id }, { startSec, note }),
  of('playlist', { playlistId: id }, { note }),
  of('place', { place: place('name') }, { note }),
);
const trailName = unicode(59).map((text) => cleanTrailName(`T${text}`));
const destination = fc.oneof(
  of('place', { place: place() }, { filters }),
  of('video', { videoId: id }, { startSec }),
  of('playlist', { playlistId: id }),
  of('trail', { trail: fc.record({ name: trailName, items: fc.array(item) }) }),
);

const piece = fc.oneof(
  fc.constantFrom(...'%&#?/@!,.:;()[]"\'°-+= \n\\0NSEW\ud800', '%ZZ', '%E0%A4', '9'.repeat(400)),
  unicode(3),
);
const wellFormed = fc.oneof(
  destination.map((thing) => sharedText(thing, SITE)),
  destination.map(appLink),
  fc.constantFrom(
    '48,8584, 2,2945',
    '22°57′07″S 43°12′38″W',
    'geo:0,0?q=64.3,-20.1(Falls)',
    'https://www.google.com/maps/place/Falls/@64.32,-20.13,14z/data=!3d64.3271!4d-20.1199',
    'https://maps.apple.com/?ll=64.3,-20.1&q=Falls',
    'openstreetmap.org/#map=15/64.3/-20.1',
    'https://osm.org/go/0EEQjE--',
    'See youtu.be/abc123?list=RDabc123&t=1m30s!',
    'https://m.youtube.com/watch?v=abc123&list=PL1',
  ),
);
const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), piece), { minLength: 1, maxLength: 4 });
const mutated = fc.tuple(wellFormed, edits).map(([original, changes]) =>
  changes.reduce((text, [position, removed, added]) => {
    const at = position % (text.length + 1);
    return text.slice(0, at) + added + text.slice(at + removed);
  }, original),
);
const row = fc.tuple(fc.constantFrom('v', 'l', 'p'), id, fc.array(fc.jsonValue({ maxDepth: 0 })));
const forged = fc
  .oneof(fc.jsonValue(), fc.tuple(unicode(70), fc.array(row.map((parts) => parts.flat()))))
  .map((json) => `app://trail#1.${deflateSync(JSON.stringify(json)).toString('base64url')}.end`);
const anything = fc.oneof(
  { weight: 4, arbitrary: mutated },
  unicode(200),
  fc.string({ unit: piece }),
  fc.webUrl({ withQueryParameters: true, withFragments: true }),
  forged,
);

/** A refusal has a message, and a destination is one that could be shared again. */
function expectSound(parsed) {
  if (parsed.kind === 'destination') expect(sharedText(parsed.destination, SITE)).not.toBeNull();
  else expect(parsed.message ?? parsed.text).toEqual(expect.any(String));
}

test('every link that is written reads back the same', () => {
  fc.assert(
    fc.property(destination, (thing) => {
      for (const text of [appLink(thing), webLink(thing, SITE), sharedText(thing, null)]) {
        expect(parseInput(text, SITE)).toEqual({ kind: 'destination', destination: thing });
      }
    }),
  );
});

test.each([
  ['any text', parseInput, anything],
  ['any text as an address', parseAddress, anything],
  ['any text as a playlist', parsePlaylistInput, anything],
  ['a Trail link holding anything', parseInput, forged],
])('reading %s never crashes', (_, parse, input) => {
  fc.assert(fc.property(input, (text) => expectSound(parse(text, SITE))));
});
