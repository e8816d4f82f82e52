import fc from 'fast-check';
import { zipSync } from 'fflate';

import { Refusal } from '@/core/refusal';
import { cleanTrailName } from '@/core/trail';

import { fixture, readContent } from '../../../test/support/files';
import { backupFile } from './backup-file';
import { trailFile } from './trail-file';

const numRuns = Number(process.env.FUZZ_RUNS ?? 300);

const AWKWARD = [
  ...'<>&"\'/{}[],:-.0 \n\\',
  '<![CDATA[',
  ']]>',
  '<!--',
  '&#0;',
  '&#xD800;',
  '&#99999999;',
  '\\ud800',
  '\\u0000',
  'null',
  '1e999',
  '__proto__',
  '<Point>',
  '</Placemark>',
  '&lt;a href=',
  'x'.repeat(10_001),
];
const piece = fc.oneof(
  fc.constantFrom(...AWKWARD).map((text) => Buffer.from(text)),
  fc.string({ unit: 'binary', maxLength: 3 }).map((text) => Buffer.from(text)),
  fc.uint8Array({ maxLength: 2 }),
);
const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(6), piece), {
  minLength: 1,
  maxLength: 3,
});

/** With some bytes removed, added or replaced. */
const spliced = (original) =>
  edits.map((changes) =>
    changes.reduce((bytes, [position, removed, added]) => {
      const at = position % bytes.length;
      return Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + removed)]);
    }, Buffer.from(original)),
  );

/** With some bytes overwritten, so that a zip's offsets still hold. */
const overwritten = (original) =>
  edits.map((changes) => {
    const bytes = Buffer.from(original);
    for (const [position, , [byte = 255]] of changes) bytes[position % bytes.length] = byte;
    return bytes;
  });

/** Still JSON, with one value anywhere in it replaced by anything. */
function reshaped(text) {
  let values = 0;
  JSON.parse(text, () => values++);
  return fc.tuple(fc.nat(values - 1), fc.jsonValue({ maxDepth: 2 })).map(([target, other]) => {
    let index = 0;
    return JSON.stringify(JSON.parse(text, (_, value) => (index++ === target ? other : value)));
  });
}

const xml = (...paths) => fc.oneof(...paths.map(fixture).map(spliced));
const json = (...paths) =>
  fc.oneof(...paths.map(fixture).flatMap((text) => [spliced(text), reshaped(text)]));
const pack = (bytes) => zipSync({ 'doc.kml': Uint8Array.from(Buffer.from(bytes)) }, { mem: 0 });

const INPUTS = {
  KML: xml('files/my-maps.kml', 'files/organic-maps.kml'),
  KMZ: fc.oneof(
    overwritten(pack(fixture('files/organic-maps.kml'))),
    xml('files/organic-maps.kml').map(pack),
  ),
  GPX: xml('files/hike.gpx'),
  GeoJSON: json('files/mapstr.geojson', 'files/takeout-new.json', 'files/takeout-old.json'),
  'Trail file': json('version-1/trail.json'),
  backup: json('version-1/backup.json'),
};

/** Whatever is read must obey every rule, as it does if the app could write it and read it back. */
async function outcomeOf(input) {
  const content = await readContent(input).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });
  if (!content) return 'refused';
  if (content.kind === 'backup') await readContent(backupFile(content.backup).text);
  for (const trail of content.trails ?? []) {
    expect(cleanTrailName(trail.name)).toBe(trail.name);
    expect((await readContent(trailFile(trail).text)).trails[0].items).toHaveLength(
      trail.items.length,
    );
  }
  return 'read';
}

async function outcomesOf(inputs) {
  const outcomes = new Set();
  const property = fc.asyncProperty(
    inputs,
    async (input) => void outcomes.add(await outcomeOf(input)),
  );
  await fc.assert(property, { seed: 8, numRuns });
  return [...outcomes].sort();
}

jest.setTimeout(30_000 + numRuns * 10);

test.each(Object.entries(INPUTS))('a changed %s is read soundly or refused', async (_, inputs) => {
  expect(await outcomesOf(inputs)).toEqual(['read', 'refused']);
});

test('anything else is read soundly or refused', async () => {
  const opening = fc.constantFrom('', 'PK', '<kml>', '<gpx>', '{"features":[');
  const soup = fc
    .tuple(opening, fc.array(piece))
    .map(([start, pieces]) => Buffer.concat([Buffer.from(start), ...pieces]));
  expect(await outcomesOf(fc.oneof(soup, fc.uint8Array(), fc.json()))).toContain('refused');
});
