import { strToU8, zipSync } from 'fflate';

import { fixture, readContent } from '../../../test/support/files';
import { readFile } from './read-file';
import { trailFile } from './trail-file';

const MEGABYTE = 1024 * 1024;
const place = (name, lat, lng, note?) => ({ kind: 'place', place: { name, lat, lng }, note });
const kml = (body) => `<kml><Document>${body}</Document></kml>`;
const placemark = (name, coordinates, more = '') =>
  `<Placemark><name>${name}</name>${more}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
const feature = (coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});
const geoJson = (features) => JSON.stringify({ type: 'FeatureCollection', features });
const zip = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const itemsIn = async (content) =>
  (await readContent(content)).trails.flatMap(({ items }) => items);

const EXPORTS = {
  'my-maps.kml': {
    name: 'Weekend in Porto',
    items: [
      place('Pão & Vinho', 41.1496, -8.6109, 'Go early & book\nClosed on Mondays'),
      place('Sé', 41.1428, -8.6112, 'Opens: 9:00'),
    ],
    skipped: { addressOnly: ['Guest house'], line: ['Riverside walk'], area: ['Old town'] },
  },
  'organic-maps.kml': {
    name: 'Japan',
    items: [
      place('浅草寺', 35.714765, 139.79665, 'Before 8, when it is quiet.'),
      place('Station', 35.681236, 139.76712),
      place('Station', 34.985849, 135.75877),
    ],
  },
  'hike.gpx': {
    name: 'Þórsmörk',
    items: [
      place('Hut', 63.6853, -19.5128, 'Water here'),
      place('Summit', 63.6829, -19.5334, 'An hour up\nWindy'),
    ],
    skipped: { line: ['Day 1'] },
  },
  'mapstr.geojson': {
    items: [
      place(
        'Marché couvert',
        48.8629,
        2.3622,
        'Couscous < 12 €\nTags: Lunch, To try\n39 Rue de Bretagne, Paris',
      ),
      place('Jardin', 48.8462, 2.3372, 'Paris'),
    ],
  },
  'takeout-new.json': {
    items: [
      place('Tower Bridge', 51.5055, -0.0754, 'Tower Bridge Rd, London'),
      place('51.4779, -0.0015', 51.4779, -0.0015),
    ],
    skipped: { noPosition: ['Camden Town, London', ''] },
  },
  'takeout-old.json': {
    items: [
      place('Brandenburger Tor', 52.5163, 13.3777, 'Pariser Platz, Berlin'),
      place('Kite field', 52.4731, 13.4039),
      place('Müggelsee', 52.4381, 13.6497),
    ],
  },
};

describe.each(Object.entries(EXPORTS))('%s', (file, { name = 'Saved', items, skipped = {} }) => {
  const text = fixture(`files/${file}`);

  test.each([
    ['as it was written', text, 'Saved'],
    ['with a byte-order mark and CRLF', `\ufeff\r\n${text.replaceAll('\n', '\r\n')}`, 'Saved'],
    ['under any extension', text, 'Saved.KMZ'],
  ])('gives its places, notes and skipped rows %s', async (_, content, fileName) => {
    expect(await readContent(content, fileName)).toEqual({
      kind: 'trails',
      trails: [{ name, items }],
      skipped: Object.entries(skipped).map(([reason, names]) => ({ reason, names })),
    });
  });

  test('is refused wherever it is cut short', async () => {
    for (let end = text.trimEnd().length - 1; end >= 0; end -= 7) {
      await expect(readContent(text.slice(0, end))).rejects.toMatchObject({ name: 'Refusal' });
    }
  });
});

describe('a KMZ', () => {
  const [porto, japan] = ['files/my-maps.kml', 'files/organic-maps.kml'].map(fixture);

  test('reads as the KML inside it', async () => {
    const kmz = zip({ 'doc.kml': porto, 'images/icon-1.png': 'PNG', '__MACOSX/._doc.kml': '?' });
    expect(await readContent(kmz)).toEqual(await readContent(porto));
  });

  test('of several lists gives a Trail for each', async () => {
    const link = '<NetworkLink><Link><href>files/Japan.kml</href></Link></NetworkLink>';
    const kmz = zip({ 'doc.kml': kml(link), 'files/Japan.kml': japan, 'files/Porto.KML': porto });
    const { trails, skipped } = await readContent(kmz);
    expect(trails.map(({ name }) => name)).toEqual(['Japan', 'Weekend in Porto']);
    expect(skipped.map(({ reason }) => reason)).not.toContain('networkLink');
  });
});

test.each([
  ['addressOnly', kml('<Placemark><name>A</name><address>1 High Street</address></Placemark>')],
  [
    'networkLink',
    kml('<NetworkLink><name>A</name><Link><href>https://maps.example/</href></Link></NetworkLink>'),
  ],
  ['overlay', kml('<GroundOverlay><name>A</name></GroundOverlay>')],
  ['noPosition', kml(placemark('A', '0,0,0'))],
  ['noPosition', kml(placemark('A', ''))],
  ['badPosition', kml(placemark('A', '-9,13,38,71'))],
  ['badPosition', kml(placemark('A', ',38.71,0'))],
  ['badPosition', '<gpx><wpt lat="north" lon="1"><name>A</name></wpt></gpx>'],
  ['badPosition', geoJson([feature([21.3, -157.9], { name: 'A' })])],
])('a file with no usable place makes no Trail, and says %s', async (reason, content) => {
  const skipped = [{ reason, names: ['A'] }];
  expect(await readContent(content)).toEqual({ kind: 'trails', trails: [], skipped });
});

test.each([
  ['a bare ampersand and spaces', kml(placemark(' R&B\n', ' 32.04 , 0 '))],
  ['an undeclared prefix', kml(placemark('R&amp;B', '32.04,0', '<gx:balloonVisibility/>'))],
  [
    'prefixed tags',
    kml(placemark('R&amp;B', '32.04,0')).replace(/<\/?/g, '$&k:').replace('>', ' xmlns:k="k">'),
  ],
  ['a decimal comma', '<gpx><wpt lat="0" lon="32,04"><name>R&amp;B</name></wpt></gpx>'],
  ['numbers as text', geoJson([feature(['32.04', '0'], { NAME: 'R&B' })])],
  ['a lone feature', JSON.stringify(feature([32.04, 0], { title: 'R&B' }))],
  ['a bare list of features', JSON.stringify([feature([32.04, 0, 9], { name: 'R&B' })])],
])('%s reads as a tidy file would', async (_, content) => {
  expect(await itemsIn(content)).toEqual([place('R&B', 0, 32.04)]);
});

test.each([
  ['<![CDATA[<p>One<p>Caf&eacute;&nbsp;two]]>', 'One\nCafé\u00a0two'],
  ['&lt;b&gt;Bold&lt;/b&gt; 1 &lt; 2', 'Bold 1 < 2'],
  ['One<br/>Two', 'One\nTwo'],
  [
    '<![CDATA[<style>p{}</style><!-- x --><table><tr><td>Open</td><td>9</td></tr></table>]]>',
    'Open 9',
  ],
  [
    '<![CDATA[<a href="https://a.example/?x&amp;copy=1">Menu</a>]]>',
    'Menu (https://a.example/?x&copy=1)',
  ],
  ['<![CDATA[<a href="https://a.example/">https://a.example/</a>]]>', 'https://a.example/'],
  ['<![CDATA[R&B <Club>]]>', 'R&B <Club>'],
])('the description %s becomes text', async (description, note) => {
  const content = kml(placemark('A', '2,1', `<description>${description}</description>`));
  expect(await itemsIn(content)).toEqual([place('A', 1, 2, note)]);
});

test("a file's own entities are not expanded", async () => {
  const content = `<!DOCTYPE kml [<!ENTITY big "large">]>${kml(placemark('&big;', '2,1'))}`;
  expect(await itemsIn(content)).toEqual([place('&big;', 1, 2)]);
});

test('a repeat is saved once with both notes, and a note past the limit is reported', async () => {
  const { trails, skipped } = await readContent(
    geoJson([
      feature([2, 1], { name: 'Café', note: 'Cake' }),
      feature([2, 1], { name: 'CAFÉ', note: 'Tea' }),
      feature([2, 1], { name: 'Upstairs', note: 'x'.repeat(10_001) }),
    ]),
  );
  expect(trails[0].items).toEqual([
    place('Café', 1, 2, 'Cake\n\nTea'),
    place('Upstairs', 1, 2, 'x'.repeat(10_000)),
  ]);
  expect(skipped).toEqual([
    { reason: 'repeat', names: ['CAFÉ'] },
    { reason: 'longNote', names: ['Upstairs'] },
  ]);
});

describe('limits', () => {
  const places = (count) =>
    geoJson(times(count, (index) => feature([2, 1], { name: `P${index}` })));
  const shapeOf = ({ trails }) => trails.map(({ name, items }) => [name, items.length]);

  test('over 500 places become numbered Trails, whose names still fit', async () => {
    expect(shapeOf(await readContent(places(500), 'Trip.json'))).toEqual([['Trip', 500]]);
    expect(shapeOf(await readContent(places(501), `${'🇵🇹'.repeat(60)}.json`))).toEqual([
      [`${'🇵🇹'.repeat(57)}… 1`, 500],
      [`${'🇵🇹'.repeat(57)}… 2`, 1],
    ]);
  });

  test('10,000 places are read, and one more is refused before any XML is parsed', async () => {
    expect((await readContent(places(10_000))).trails).toHaveLength(20);
    await expect(readContent(places(10_001))).rejects.toThrow('holds 10,001 places');
    await expect(readContent(`<gpx>${'<wpt>'.repeat(10_001)}`)).rejects.toThrow('10,001 places');
  });

  test('a long track counts against no limit, and a flood of other elements is refused', async () => {
    const waypoint = '<wpt lat="1" lon="2"><name><![CDATA[<trkseg>]]></name></wpt>';
    const flood = '<trkpt/>'.repeat(250_001);
    const hike = `<gpx>${waypoint}<trk><trkseg>${flood}</trkseg></trk></gpx>`;
    expect(await itemsIn(hike)).toEqual([place('<trkseg>', 1, 2)]);
    await expect(readContent(`<gpx>${flood}</gpx>`)).rejects.toThrow('250,000 elements');
    await expect(readContent(geoJson(Array(250_001).fill(0)))).rejects.toThrow('250,000 elements');
  });

  test("a place's overlong name is kept whole in its note", async () => {
    const name = '😀'.repeat(101);
    expect(await itemsIn(geoJson([feature([2, 1], { name })]))).toEqual([
      place(`${'😀'.repeat(99)}…`, 1, 2, name),
    ]);
  });

  test.each([
    ['Big.KML', 21],
    ['Holiday.mov', 201],
  ])('%s, at %i MB, is refused unread', async (name, megabytes) => {
    const read = jest.fn();
    const file = { name, size: megabytes * MEGABYTE, read };
    await expect(readFile(file)).rejects.toThrow(`is ${megabytes} MB. The limit`);
    expect(read).not.toHaveBeenCalled();
  });

  test('over 20 MB is refused as JSON, and inside a KMZ whatever size the zip states', async () => {
    const padding = ' '.repeat(20 * MEGABYTE);
    await expect(readContent(places(1) + padding, 'Saved.json')).rejects.toThrow('is 20.1 MB');
    const kmz = Buffer.from(zip({ 'doc.kml': kml(padding) }));
    await expect(readContent(kmz)).rejects.toThrow('unpacks to more than 20 MB');
    kmz.writeUInt32LE(1000, kmz.lastIndexOf('PK\x01\x02') + 24);
    await expect(readContent(kmz)).rejects.toThrow('damaged or cut short');
  });
});

const ours = trailFile({ name: 'A', items: [{ kind: 'video', videoId: 'abc' }] }).text;
test.each([
  [' \n', 'This file is empty'],
  ['Title,Note,URL', "isn't a kind of file that the app reads"],
  ['<!doctype html><p>Sign in<br>', "isn't a kind of file that the app reads"],
  ['{"name":"app"}', "isn't a kind of file that the app reads"],
  ['<kml>\n<Document>\n<name></kml>', 'damaged or cut short near line 3'],
  [Buffer.from(kml(placemark('Sé', '2,1')), 'latin1'), 'save it as UTF-8'],
  [zip({ 'Takeout/Saved Places.json': '{}' }), 'This zip holds no KML'],
  [zip({ 'doc.kml': kml('') }).subarray(0, 60), 'This KMZ is damaged'],
  [ours.replace('abc', '../x'), 'damaged at “items.0.videoId”'],
  [
    ours.replace('"trail","version":1', '"atlas","version":2'),
    '“Picked” comes from a newer version',
  ],
])('a file that cannot be read is refused with its cause (%#)', async (content, cause) => {
  await expect(readContent(content)).rejects.toMatchObject({
    name: 'Refusal',
    message: expect.stringContaining(cause),
  });
});
