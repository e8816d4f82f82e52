import { parseLandmarks } from './landmarks';

test('reads a list however it is spaced and its lines end', () => {
  expect(
    parseLandmarks('# Note\r\n@es\r\n\r\nMallorca | Majorca; 39.62;2.98;1;50\r\n', 'a.txt'),
  ).toEqual([
    {
      name: 'Mallorca',
      aliases: ['Majorca'],
      country: 'ES',
      lat: 39.62,
      lng: 2.98,
      fame: 1,
      radiusKm: 50,
    },
  ]);
});

test.each(['@FR\nLouvre;;2.336;1', '@FR\nLouvre;98.861;2.336;1', '\nLouvre;48.861;2.336;1'])(
  'names the file and line of the bad row in %j',
  (text) => expect(() => parseLandmarks(text, 'europe.txt')).toThrow('europe.txt:2'),
);
