import type { Entry } from './entry';
import { merge } from './merge';

function entry(fields: Partial<Entry>): Entry {
  return {
    name: 'Bali',
    aliases: [],
    kind: 'region',
    lat: -8.4,
    lng: 115.1,
    reachKm: 80,
    fame: 70,
    ...fields,
  };
}

test('a place in two sources becomes one, with the names of both and the greater fame', () => {
  const island = entry({ name: 'Bali Island', kind: 'island', reachKm: 70, fame: 96 });
  expect(merge([entry({})], [island])).toEqual([entry({ aliases: ['Bali Island'], fame: 96 })]);
});

test.each<[string, Partial<Entry>]>([
  ['elsewhere', { lat: 22.6, lng: 88.3 }],
  ['of another size', { reachKm: 5 }],
  ['that is a single sight', { kind: 'landmark' }],
])('a namesake %s stays apart', (_, difference) => {
  expect(merge([entry({})], [entry(difference)])).toHaveLength(2);
});
