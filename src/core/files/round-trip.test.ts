import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { DEFAULT_FILTERS } from '@/core/filters';
import { cleanTrailName, withoutDuplicates } from '@/core/trail';

import { readContent } from '../../../test/support/files';
import { backupFile } from './backup-file';
import { placesFile } from './export-places';
import { trailFile } from './trail-file';

fc.configureGlobal({ seed: 5, numRuns: 150 });

const MARKUP = [...'<>&"\' \n\t', '<b>', '<br>', '</p>', '<!--', ']]>', '&amp;', '&#10;', '&copy'];
const character = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
const textOf = (unit) =>
  fc
    .string({ unit: fc.oneof(unit, fc.constantFrom(...MARKUP)) })
    .map((text) => text.trim())
    .filter((text) => /[^\s\p{Cc}\p{Cf}]/u.test(text));
const anyText = textOf(fc.oneof(character, fc.string({ unit: 'binary-ascii', maxLength: 1 })));
/** XML has no control characters, and an import tidies spacing at the ends of lines. */
const xmlText = textOf(
  character.filter((one) => !/[\p{Cc}\u2028\u2029\ufffe\uffff]/u.test(one)),
).map((text) => text.replace(/[^\S\n]+$/gm, ''));
const xmlLine = xmlText.map((text) => text.replace(/\s+/g, ' '));

const id = fc.stringMatching(/^[A-Za-z0-9_-]{1,64}$/);
const maybe = (value) => fc.option(value, { nil: undefined });
const degrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => (millionths || 1) / 1e6);
const placeOf = (name, note, more = {}) =>
  fc.record({
    kind: fc.constant('place'),
    place: fc.record({ name, lat: degrees(90), lng: degrees(180), ...more }),
    note: maybe(note),
  });
const video = fc.record({
  kind: fc.constant('video'),
  videoId: id,
  startSec: maybe(fc.nat()),
  note: maybe(anyText),
});
const anyPlace = placeOf(anyText, anyText, { radiusKm: maybe(fc.integer({ min: 1, max: 999 })) });
const playlist = fc.record({ kind: fc.constant('playlist'), playlistId: id, note: maybe(anyText) });
const item = fc.oneof(video, anyPlace, playlist);
const trailOf = (name, anItem, more = {}) =>
  fc.record({
    name: name.map(cleanTrailName),
    items: fc.array(anItem, { minLength: 1 }).map(withoutDuplicates),
    ...more,
  });

async function expectTrail(content, trail) {
  expect(await readContent(content)).toEqual({ kind: 'trails', trails: [trail], skipped: [] });
}

test('any Trail file reads back the same, and has a name that any device accepts', () =>
  fc.assert(
    fc.asyncProperty(trailOf(anyText, item), async (trail) => {
      const { name, text } = trailFile(trail);
      expect(name).toMatch(/^(?![. ])[^\p{Cc}/\\:*?"<>|]+\.trail\.json$/u);
      await expectTrail(text, trail);
    }),
  ));

test('any backup reads back the same', () => {
  const time = fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
  const timed = (thing, field) =>
    fc.tuple(thing, time).map(([one, at]) => ({ ...one, [field]: at }));
  const trail = trailOf(anyText, timed(item, 'addedAt'), {
    id: fc.uuid(),
    createdAt: time,
    updatedAt: time,
  });
  const filters = anyText.map((keyword) => ({ ...DEFAULT_FILTERS, keyword }));
  const backups = fc.record({
    createdAt: time,
    trails: fc.uniqueArray(trail, { maxLength: 3, selector: (one) => one.id }),
    recent: fc.array(timed(fc.oneof(video, anyPlace), 'viewedAt')),
    hiddenChannels: fc.array(id),
    liveCams: fc.array(fc.record({ videoId: id, channelId: id })),
    settings: fc.record({ filters, showTrailsOnMap: fc.boolean() }),
  });
  return fc.assert(
    fc.asyncProperty(backups, async (backup) => {
      expect(await readContent(backupFile(backup).text)).toEqual({ kind: 'backup', backup });
    }),
  );
});

test.each([
  ['KML', (trail) => placesFile(trail, 'kml').text],
  ['KMZ', (trail) => zipSync({ 'doc.kml': strToU8(placesFile(trail, 'kml').text) })],
  ['GPX', (trail) => placesFile(trail, 'gpx').text],
])('any places read back the same from %s', (_, write) =>
  fc.assert(
    fc.asyncProperty(trailOf(xmlLine, placeOf(xmlLine, xmlText)), (trail) =>
      expectTrail(write(trail), trail),
    ),
  ),
);

test('any places read back the same from GeoJSON', () =>
  fc.assert(
    fc.asyncProperty(trailOf(xmlLine, placeOf(xmlLine, xmlText)), (trail) => {
      const features = trail.items.map(({ place: { name, lat, lng }, note }) => ({
        geometry: { type: 'Point', coordinates: [lng, lat] },
        properties: { name, userComment: note },
      }));
      return expectTrail(JSON.stringify({ name: trail.name, features }), trail);
    }),
  ));

test.each(['kml', 'gpx'])(
  'awkward names give valid %s under a usable file name',
  async (format) => {
    const club = { kind: 'place', place: { name: 'R&B <Club>', lat: 38.7, lng: -9.1 } };
    const items = [
      { ...club, note: 'a\u0007]]>' },
      { kind: 'video', videoId: 'abc123' },
    ];
    const { name, text } = placesFile({ name: 'Café / Sé', items }, format);

    expect(name).toBe(`Café Sé.${format}`);
    expect(text).not.toMatch(/abc123|]]>/);
    const strict = new DOMParser({ onError: onWarningStopParsing });
    expect(strict.parseFromString(text, 'text/xml').documentElement.localName).toBe(format);
    await expectTrail(text, { name: 'Café / Sé', items: [{ ...club, note: 'a ]]>' }] });
  },
);

test('the longest Trail name gives a file name of under 255 bytes', () => {
  const { name } = trailFile({ name: '👩‍👩‍👧‍👦'.repeat(60), items: [] });
  expect(Buffer.byteLength(name)).toBeLessThan(255);
});
