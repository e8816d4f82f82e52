import { parseAddress, parseInput, parsePlaylistInput } from './parse-input';

const SITE = 'https://trails.example';
const ID = 'dQw4w9WgXc_';
const LIST = 'PLBCF2DAC6FFB574DE';

const parse = (text) => parseInput(text, SITE);
const opens = (destination) => ({ kind: 'destination', destination });
const refused = (cause) => ({ kind: 'refusal', message: expect.stringMatching(cause) });
const placeAt = (lat, lng, name?) =>
  opens({
    kind: 'place',
    place: { lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3), name },
  });

describe('coordinates', () => {
  test.each([
    '48.8584, 2.2945',
    '48.8584,2.2945',
    '48.8584 2.2945',
    '48,8584, 2,2945',
    '48,8584 2,2945',
    '48,8584,2,2945',
    '48,8584; 2,2945',
    '48,8584° 2,2945°',
    '48.8584\t2.2945\n',
    '48.8584 / 2.2945',
    ' (48.8584, 2.2945). ',
    '[48.8584, 2.2945]',
    '"48.8584, 2.2945"',
    '+48.8584, +2.2945',
    '\u200e48.8584,\u00a02.2945\u202c',
    '４８．８５８４、２．２９４５',
    'lat: 48.8584, lng: 2.2945',
    'Longitude 2.2945 Latitude 48.8584',
    '{"lat":48.8584,"lng":2.2945}',
    'N48.8584 E2.2945',
    '48.8584n2.2945e',
    '2.2945 E, 48.8584 N',
    '48.8584 north, 2.2945 east',
    `48°51'30.2"N 2°17'40.2"E`,
    `48º 51’ 30,2” N, 2º 17’ 40,2” E`,
    `48°51'30.2'' 2°17'40.2''`,
    'N 48° 51.504 E 002° 17.670',
    `48°51'30.2"N 2.2945°E`,
    '48 51 30.2, 2 17 40.2',
    '48:51:30.2N 2:17:40.2E',
  ])('reads %j as the Eiffel Tower', (text) => {
    expect(parse(text)).toEqual(placeAt(48.8584, 2.2945));
  });

  test.each([
    ['22.9519° S, 43.2105° W', -22.9519, -43.2105],
    ['22°57′07″S 43°12′38″W', -22.952, -43.2105],
    ['−22.9519, –43.2105', -22.9519, -43.2105],
    ['-22.9519° S, -43.2105° W', -22.9519, -43.2105],
    ['-22,9519,-43,2105', -22.9519, -43.2105],
    ['51.50, -0.12', 51.5, -0.12],
    [`51°30', -0°7'12"`, 51.5, -0.12],
    ['0, 32.04', 0, 32.04],
    ['10,20', 10, 20],
    ['-90 180', -90, 180],
  ])('reads %s with its signs', (text, lat, lng) => {
    expect(parse(text)).toEqual(placeAt(lat, lng));
  });

  test.each([
    ['95.1, 10', /latitude is out of range/],
    ['4851.5, 217.6', /latitude is out of range/],
    [`90°30'N 10°0'E`, /latitude is out of range/],
    ['10, 180.5', /longitude is out of range/],
    [`48°75'N 2°17'E`, /minutes or seconds/],
    ['48 N, 2 S', /one of E and W/],
    ['48,85,2', /two ways/],
  ])('says what is wrong with %s', (text, cause) => {
    expect(parse(text)).toEqual(refused(cause));
  });
});

test.each([
  '',
  'Lisboa',
  '東京',
  'Portland, ME',
  '%',
  '_a',
  "'; --",
  'Sweden',
  'Route 66',
  '10 E 23',
  '1000-001',
  '48.8584',
  '48,8584',
  'St.Louis/Missouri',
  'Nat Geo: Peru',
])('leaves %j as plain text', (text) => {
  expect(parse(` ${text} `)).toEqual({ kind: 'text', text });
});

describe('map links', () => {
  const GOOGLE = 'https://www.google.com/maps';

  test.each([
    [
      `${GOOGLE}/place/Gullfoss+Falls/@64.32,-20.13,14z/data=!8m2!3d64.3271!4d-20.1199`,
      'Gullfoss Falls',
    ],
    [
      `${GOOGLE}/place/F%26B+%2B+50%/@64,-20,9z/data=!3d1.5!4d2.5!3m5!3d64.3271!4d-20.1199`,
      'F&B + 50%',
    ],
    [`${GOOGLE}/place/data=!4m2!3d64.3271!4d-20.1199`, undefined],
    [`${GOOGLE}/place/64°19'37.6"N+20°07'11.6"W/@64,-20,9z`, undefined],
    [`${GOOGLE}/search/64.3271,+-20.1199?entry=tts`, undefined],
    [`${GOOGLE}/search/waterfalls/@64.3271,-20.1199,14z`, undefined],
    [`${GOOGLE}/search/?api=1&query=64.3271%2C-20.1199`, undefined],
    [
      `${GOOGLE}/dir/A/B/@64,-21,9z/data=!2m2!1d-21.9!2d64.1!2m2!1d-20.1199!2d64.3271!3e0`,
      undefined,
    ],
    [`${GOOGLE}/embed?pb=!1m3!1d6914.5!2d-20.1199!3d64.3271!2m3`, undefined],
    ['google.co.uk/maps/@64.3271,-20.1199,14z', undefined],
    ['http://maps.google.de/?q=loc:64.3271,-20.1199', undefined],
    ['https://maps.google.com/maps?q=Gullfoss@64.3271,-20.1199', 'Gullfoss'],
    ['https://maps.apple.com/?ll=64.3271,-20.1199&q=Gullfoss', 'Gullfoss'],
    ['https://maps.apple.com/?ll=64.3271,-20.1199&q=101%20200', '101 200'],
    ['https://maps.apple.com/place?coordinate=64.3271%2C-20.1199&name=Gullfoss', 'Gullfoss'],
    ['https://www.openstreetmap.org/?mlat=64.3271&mlon=-20.1199#map=9/64/-20', undefined],
    ['https://www.openstreetmap.org/node/1#map=15/64.3271/-20.1199&layers=C', undefined],
    ['https://www.openstreetmap.org/#map=15/64.3271/339.8801', undefined],
    ['geo:64.3271,-20.1199', undefined],
    ['GEO:64.3271,-20.1199,180;u=35', undefined],
    ['geo:64.3271,-20.1199?z=12&q=Gullfoss', 'Gullfoss'],
    ['geo:0,0?q=64.3271,-20.1199(Golden+Falls)', 'Golden Falls'],
  ])('finds the place in %s', (link, name) => {
    expect(parse(link)).toEqual(placeAt(64.3271, -20.1199, name));
  });

  test('decodes an OpenStreetMap short link', () => {
    expect(parse('https://osm.org/go/0EEQjE--')).toEqual(placeAt(51.5108, 0.0549));
  });

  test.each([
    `${GOOGLE}/search/?api=1&query=Torre+de+Bel%C3%A9m`,
    `${GOOGLE}/search/Torre+de+Belém`,
    `${GOOGLE}/place/Torre+de+Bel%C3%A9m/data=!4m2!3m1!1s0x0:0x1`,
    'https://maps.apple.com/?q=Torre%20de%20Bel%C3%A9m',
    'https://www.openstreetmap.org/search?query=Torre%20de%20Bel%C3%A9m',
    'geo:0,0?q=Torre+de+Bel%C3%A9m',
  ])('gives the name to look for when %s has no position', (link) => {
    expect(parse(link)).toEqual({ kind: 'text', text: 'Torre de Belém' });
  });

  test.each([
    ['maps.app.goo.gl/AbC123', /short link holds no position.*paste the full address/],
    ['Gullfoss\nhttps://maps.app.goo.gl/AbC123?g_st=ic', /short link/],
    ['https://goo.gl/maps/AbC123', /short link/],
    ['https://maps.apple/p/AbC123', /short link/],
    ['https://maps.google.com/?cid=123', /holds no position/],
    ['https://www.openstreetmap.org/way/5013364', /holds no position/],
    ['geo:91,0', /latitude is out of range/],
  ])('says why %j opens nothing', (link, cause) => {
    expect(parse(link)).toEqual(refused(cause));
  });
});

describe('YouTube links', () => {
  test.each([
    `https://www.youtube.com/watch?v=${ID}`,
    `m.youtube.com/watch?feature=x&v=${ID}`,
    `HTTPS://WWW.YOUTUBE.COM/watch?feature=x&amp;v=${ID}`,
    `Youtube.com/shorts/${ID}?feature=share`,
    `https://www.youtube.com/live/${ID}/`,
    `https://www.youtube-nocookie.com/embed/${ID}`,
    `<iframe src="https://www.youtube.com/embed/${ID}"></iframe>`,
    `https://music.youtube.com/watch?v=${ID}&list=${LIST}`,
    `https://www.youtube.com/watch?v=${ID}&list=RDEMabc&t=soon`,
    `https://www.youtube.com/playlist?list=RD${ID}`,
    `You must see this (youtu.be/${ID}), really!`,
    `See https://example.com/blog and then https://youtu.be/${ID}.`,
    `[youtu.be/${ID}](https://youtu.be/${ID})`,
    `これ見てhttps://youtu.be/${ID}。すごい`,
  ])('finds the video in %s', (text) => {
    expect(parse(text)).toEqual(opens({ kind: 'video', videoId: ID }));
  });

  test.each(['?si=x&t=1m30s', '?t=90', '?t=90s', '?t=1:30', '?start=90', '#t=0h1m30s', '&t=90.5'])(
    'starts at 90 seconds for %s',
    (time) => {
      expect(parse(`youtu.be/${ID}${time}`)).toEqual(
        opens({ kind: 'video', videoId: ID, startSec: 90 }),
      );
    },
  );

  test.each([
    `youtube.com/playlist?list=${LIST}&si=x`,
    `https://www.youtube.com/embed/videoseries?list=${LIST}`,
    `https://music.youtube.com/browse/VL${LIST}`,
  ])('finds the playlist in %s', (text) => {
    expect(parse(text)).toEqual(opens({ kind: 'playlist', playlistId: LIST }));
  });

  test.each([
    ['https://www.youtube.com/playlist?list=WL', /private/],
    ['https://www.youtube.com/playlist?list=RDEMabc', /Mix/],
    ['https://www.youtube.com/@creator', /no video or playlist/],
    ['https://www.youtube.com/embed/live_stream?channel=UC1', /no video or playlist/],
    ['https://youtu.be/%ZZ', /no video or playlist/],
  ])('says why %s opens nothing', (link, cause) => {
    expect(parse(link)).toEqual(refused(cause));
  });
});

describe('our own links', () => {
  test.each([
    ['app://video/abc123', { kind: 'video', videoId: 'abc123' }],
    ['App://Video/abc123/?t=90&utm_source=x', { kind: 'video', videoId: 'abc123', startSec: 90 }],
    ['app:///video/abc123', { kind: 'video', videoId: 'abc123' }],
    ['trails.example/video/abc123', { kind: 'video', videoId: 'abc123' }],
    [`${SITE}/playlist/PL1`, { kind: 'playlist', playlistId: 'PL1' }],
    ['app://place?lat=0&lng=0&name=', { kind: 'place', place: { lat: 0, lng: 0 } }],
    [
      'app://place?name=S%C3%A9+50%&lng=-9.1&lat=38.7',
      { kind: 'place', place: { lat: 38.7, lng: -9.1, name: 'Sé 50%' } },
    ],
  ])('opens %s', (link, destination) => {
    expect(parse(link)).toEqual(opens(destination));
  });

  test.each([
    'app://place?lat=&lng=',
    'app://place?lat=91&lng=0',
    'app://place?lat=0x10&lng=0',
    'app://place?lat=1',
    'app://place?lat=1&lng=2&radius=-1',
    'app://place?lat=1&lng=2&filters=eyJ',
    'app://video/',
    'app://video/ab%ZZ',
    'app://video/a/b',
    `app://video/${'a'.repeat(65)}`,
    'app://trail',
    'app://settings',
    'app://',
    `${SITE}/video/%ZZ`,
    'https://www.dailymotion.com/video/x7tgad0',
    `https://notyoutube.com/watch?v=${ID}`,
    'https://',
    'ftp://host',
  ])('does not recognise %s', (link) => {
    expect(parse(link)).toEqual({ kind: 'refusal', message: 'Link not recognised' });
    expect(parseAddress(link, SITE)).toEqual(parse(link));
  });

  test('keeps the last mark of an address that was opened', () => {
    expect(parseAddress('app://place?lat=1&lng=2&name=Main St.', SITE)).toEqual(
      placeAt(1, 2, 'Main St.'),
    );
  });

  test.each([64_001, 5_000_000])('refuses a link of %i characters by its length', (length) => {
    expect(parse('app://place?lat=1&lng=2&name='.padEnd(length, 'a'))).toEqual(refused(/64 kB/));
  });
});

describe('adding a playlist', () => {
  test.each([
    ` ${LIST}\n`,
    `list=${LIST}&si=x`,
    `youtube.com/playlist?list=${LIST}`,
    `Try https://www.youtube.com/watch?v=${ID}&list=${LIST}&index=2!`,
    `https://youtu.be/${ID}?list=${LIST}`,
    `https://music.youtube.com/browse/VL${LIST}`,
    `app://playlist/${LIST}`,
    `${SITE}/playlist/${LIST}`,
  ])('takes %j', (text) => {
    expect(parsePlaylistInput(text, SITE)).toEqual(opens({ kind: 'playlist', playlistId: LIST }));
  });

  test('opens the video of a Mix instead', () => {
    expect(parsePlaylistInput(`youtube.com/watch?v=${ID}&list=RD${ID}`, SITE)).toEqual(
      opens({ kind: 'video', videoId: ID }),
    );
  });

  test.each([
    ['', /Paste a link/],
    ['my holiday', /Paste a link/],
    ['https://example.com/?list=PL1', /Paste a link/],
    [`youtu.be/${ID}`, /one video/],
    ['WL', /private/],
  ])('says why %j is no playlist', (text, cause) => {
    expect(parsePlaylistInput(text, SITE)).toEqual(refused(cause));
  });
});
