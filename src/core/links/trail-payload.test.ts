import { deflateSync } from 'node:zlib';

import { packTrail, unpackTrail } from './trail-payload';

const TRAIL = {
  name: 'Café / Sé',
  items: [
    { kind: 'video', videoId: 'abc123', startSec: 90, note: 'Tram 28' },
    { kind: 'playlist', playlistId: 'PL1' },
    { kind: 'place', place: { name: 'R&B <Club>', lat: 38.7, lng: -9.1 } },
  ],
};

/** Written as docs/links.md says, by another zlib than ours. */
const payloadOf = (json) => `1.${deflateSync(JSON.stringify(json)).toString('base64url')}.end`;

test('reads the documented format, which links already sent depend on', () => {
  const rows = [
    ['v', 'abc123', 'Tram 28', 90],
    ['l', 'PL1', ''],
    ['p', 'R&B <Club>', '', 0, 38.7, -9.1],
  ];
  expect(unpackTrail(payloadOf(['Café / Sé', rows]))).toStrictEqual(TRAIL);
});

test('says that a link was cut, wherever it was cut', () => {
  const payload = packTrail(TRAIL);
  for (let length = 1; length < payload.length; length += 1) {
    expect(() => unpackTrail(payload.slice(0, length))).toThrow(/cut short/);
  }
});

test('refuses a link with any one character changed', () => {
  const payload = packTrail(TRAIL);
  // Past the header, whose compression level changes nothing.
  for (let at = 5; at < payload.indexOf('.end'); at += 1) {
    const changed =
      payload.slice(0, at) + (payload[at] === 'A' ? '_' : 'A') + payload.slice(at + 1);
    expect(() => unpackTrail(changed)).toThrow(/damaged/);
  }
});

test('names a newer version as the cause', () => {
  expect(() => unpackTrail('2.anything')).toThrow(/newer version/);
});

test.each([
  ['no name', [' ', []]],
  ['a name past the limit', ['a'.repeat(61), []]],
  ['501 items', ['Trail', Array(501).fill(['l', 'PL1', ''])]],
  ['an id that is a path', ['Trail', [['v', '../x', '', 0]]]],
  ['a place off the Earth', ['Trail', [['p', 'Nowhere', '', 0, 91, 0]]]],
  ['a note past the limit', ['Trail', [['l', 'PL1', 'a'.repeat(10_001)]]]],
  ['20 MB packed into it', ['Trail', [['p', 'a'.repeat(20_000_000), '', 0, 1, 2]]]],
])('refuses a Trail with %s', (_, json) => {
  expect(() => unpackTrail(payloadOf(json))).toThrow(/damaged/);
});
