import fc from 'fast-check';
import { statSync } from 'node:fs';

import { distanceKm } from '@/core/geo';
import { MAX_LATITUDE } from '@/core/map/mercator';
import { PLACE_KINDS } from '@/core/places/kinds';

import { openNodeSqlFile } from '../../../dev/node/sqlite';
import { GAZETTEER_PATH } from '../../../scripts/gazetteer/inputs';
import { createGazetteer } from './gazetteer';
import { UNITS_PER_DEGREE } from './schema';

const file = openNodeSqlFile(GAZETTEER_PATH, { readonly: true });
const gazetteer = createGazetteer(async () => file);
afterAll(() => file.close());

async function first(text: string) {
  return (await gazetteer.search(text))[0]!;
}

async function names(text: string) {
  return (await gazetteer.search(text)).map(({ name }) => name);
}

function findsFirst(cases: [typed: string, name: string, within: string][]) {
  test.each(cases)('%j is %s in %s', async (typed, name, within) => {
    const place = await first(typed);
    expect(place.name).toBe(name);
    expect([place.city, place.region, place.country]).toContain(within);
  });
}

describe('accents, case and spacing', () =>
  findsFirst([
    ['lisbon', 'Lisbon', 'Portugal'],
    ['Malmo', 'Malmö', 'Sweden'],
    ['Lodz', 'Łódź', 'Poland'],
    ['  SAO paulo ', 'São Paulo', 'Brazil'],
    ['goettingen', 'Göttingen', 'Germany'],
    ['aix en provence', 'Aix-en-Provence', 'France'],
  ]));

describe('other names and scripts', () =>
  findsFirst([
    ['Lisboa', 'Lisbon', 'Portugal'],
    ['München', 'Munich', 'Germany'],
    ['東京', 'Tokyo', 'Japan'],
    ['Bombay', 'Mumbai', 'India'],
    ['Москва', 'Moscow', 'Russia'],
    ['القاهرة', 'Cairo', 'Egypt'],
    ['서울', 'Seoul', 'South Korea'],
    ['nyc', 'New York City', 'United States'],
    ['Toscana', 'Tuscany', 'Italy'],
    ['Tour Eiffel', 'Eiffel Tower', 'Paris'],
  ]));

describe('any word of a name, in any order', () =>
  findsFirst([
    ['vegas', 'Las Vegas', 'Nevada'],
    ['janeiro', 'Rio de Janeiro', 'Brazil'],
    ['pisa tower', 'Leaning Tower of Pisa', 'Italy'],
    ['the louvre', 'Louvre', 'Paris'],
    ['orsay museum', "Musée d'Orsay", 'Paris'],
  ]));

describe('qualifiers', () =>
  findsFirst([
    ['paris', 'Paris', 'France'],
    ['paris texas', 'Paris', 'Texas'],
    ['paris tex', 'Paris', 'Texas'],
    ['Portland, ME', 'Portland', 'Maine'],
    ['kansas city ks', 'Kansas City', 'Kansas'],
    ['helena mt', 'Helena', 'Montana'],
    ['london, on', 'London', 'Ontario'],
    ['springfield, oregon, usa', 'Springfield', 'Oregon'],
    ['córdoba españa', 'Córdoba', 'Spain'],
    ['japan kyoto', 'Kyoto', 'Japan'],
    ['eiffel tower paris', 'Eiffel Tower', 'Paris'],
    ['chinatown sf', 'Chinatown', 'San Francisco'],
    ['Abu Dhabi, United Arab Emirates', 'Abu Dhabi', 'United Arab Emirates'],
    ['Rua Augusta 24, 1100-053 Lisboa, Portugal', 'Lisbon', 'Portugal'],
  ]));

describe('St, Mt and Ft', () => {
  findsFirst([
    ['st petersburg', 'Saint Petersburg', 'Russia'],
    ['saint louis', 'St. Louis', 'Missouri'],
    ['st peters basilica', "St. Peter's Basilica", 'Vatican City'],
    ['Mt. Fuji', 'Mount Fuji', 'Japan'],
    ['ft lauderdale', 'Fort Lauderdale', 'Florida'],
    ['wall st', 'Wall Street', 'New York'],
  ]);

  test('"st" alone starts Stockholm too', async () => {
    expect(await names('st')).toEqual(expect.arrayContaining(['Stockholm', 'Saint Petersburg']));
  });
});

describe('one typo', () => {
  findsFirst([
    ['barcelna', 'Barcelona', 'Spain'],
    ['amsterdma', 'Amsterdam', 'Netherlands'],
    ['san fransisco', 'San Francisco', 'California'],
    ['xedinburgh', 'Edinburgh', 'Scotland'],
    ['eifel tower', 'Eiffel Tower', 'France'],
    ['barcelna venezuela', 'Barcelona', 'Venezuela'],
    ['paris texs', 'Paris', 'Texas'],
  ]);

  test('is not supposed when the text is a name', async () => {
    expect(await names('Lisburn')).not.toContain('Lilburn');
  });
});

describe('ranking', () => {
  test('Rome is above Romania for "roma"', async () => {
    const found = await names('roma');
    expect(found[0]).toBe('Rome');
    expect(found).toContain('Romania');
  });

  findsFirst([
    ['par', 'Paris', 'France'],
    ['york', 'York', 'England'],
    ['venice', 'Venice', 'Italy'],
    ['Halle', 'Halle (Saale)', 'Germany'],
    ['Frisco', 'Frisco', 'Texas'],
  ]);

  test('a city is above the region named after it', async () => {
    expect(await first('kyoto')).toMatchObject({ kind: 'city', radiusKm: null });
  });

  test('gives eight places unless asked for fewer', async () => {
    expect(await names('sa')).toHaveLength(8);
    expect(await gazetteer.search('sa', 3)).toHaveLength(3);
  });
});

describe('text that is no name', () => {
  test.each(['%', "'; --", '', 'qqqqzzzz', 'word '.repeat(17)])(
    '%j finds nothing',
    async (text) => {
      expect(await gazetteer.search(text)).toEqual([]);
    },
  );

  test('"_" and "%" stand for no other letters', async () => {
    expect(await names('_a')).toEqual(await names('a'));
    expect(await names('_a')).not.toContain('Paris');
    expect(await names('l%n')).not.toContain('London');
  });

  test('no text makes a search fail', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
        expect((await gazetteer.search(text)).length).toBeLessThanOrEqual(8);
      }),
      { seed: 1 },
    ));
});

describe('extents', () => {
  test.each([
    ['Portugal', 400, ['Porto', 'Faro']],
    ['Tuscany', 200, ['Florence', 'Grosseto']],
    ['Malaysia', 1300, ['Kuala Lumpur', 'Kota Kinabalu']],
    ['Fiji', 400, ['Suva', 'Labasa']],
    ['Mallorca', 70, ['Palma', 'Alcúdia']],
  ])('%s reaches under %i km and holds %j', async (name, maxKm, towns) => {
    const area = await first(name);
    expect(area.radiusKm).toBeLessThan(maxKm);
    for (const town of towns) {
      expect(distanceKm(area, await first(town))).toBeLessThan(area.radiusKm!);
    }
  });

  test.each([
    ['Iceland', 'country'],
    ['Bavaria', 'region'],
    ['Yosemite', 'park'],
    ['Lake Como', 'lake'],
    ['Isle of Skye', 'island'],
    ['Black Sea', 'sea'],
  ])('%s is of the kind %s, with a radius', async (name, kind) => {
    expect(await first(name)).toMatchObject({ kind, radiusKm: expect.any(Number) });
  });

  test('the view widens from a sight to a city to a country', async () => {
    const [sight, city, country] = await Promise.all(['louvre', 'paris', 'france'].map(first));
    expect(sight!.viewKm).toBeLessThan(city!.viewKm);
    expect(city!.viewKm).toBeLessThan(country!.viewKm);
  });
});

describe('naming a point', () => {
  test.each([
    ['the city, not the parish', 38.732, -9.135, 'Lisbon'],
    ['a town outside it', 38.803, -9.381, 'Sintra'],
    ['a famous sight', 48.8584, 2.2945, 'Eiffel Tower'],
    ['the smaller of twin cities', -4.266, 15.283, 'Brazzaville'],
    ['a park with no town', 44.6, -110.5, 'Yellowstone National Park'],
    ['west of 180°', -16.8, 179.99, 'Taveuni'],
    ['east of 180°', -16.8, -179.99, 'Taveuni'],
    ['on another copy of the world', 38.732, 350.865, 'Lisbon'],
    ['nothing in mid-ocean', 0, -30, undefined],
    ['nothing at the pole', 90, 0, undefined],
  ])('%s', async (_, lat, lng, name) => {
    expect((await gazetteer.nearest({ lat, lng }))?.name).toBe(name);
  });
});

test('a surprise varies, and is a place that search finds', async () => {
  const places = await Promise.all(Array.from({ length: 10 }, gazetteer.surprise));
  expect(new Set(places.map(({ name }) => name)).size).toBeGreaterThan(1);
  for (const place of places) expect(await gazetteer.search(place.name)).toContainEqual(place);
});

test('no surprise lies beyond the edge of the map', async () => {
  const [{ furthest }] = await file.withConnection((query) =>
    query(
      'SELECT max(abs(lat)) AS furthest FROM highlight JOIN place ON place.id = highlight.place',
    ),
  );
  expect(furthest / UNITS_PER_DEGREE).toBeLessThan(MAX_LATITUDE);
});

describe('the file', () => {
  test('holds the towns, countries, regions and landmarks in under 20 MB', async () => {
    const rows = await file.withConnection((query) =>
      query<{ kind: number; count: number }>(
        'SELECT kind, count(*) AS count FROM place GROUP BY 1',
      ),
    );
    const counts = Object.fromEntries(rows.map(({ kind, count }) => [PLACE_KINDS[kind], count]));
    expect(counts.town).toBeGreaterThan(100_000);
    expect(counts.country).toBeGreaterThan(245);
    expect(counts.region).toBeGreaterThan(3500);
    expect(counts.landmark + counts.park + counts.area).toBeGreaterThan(2000);
    expect(statSync(GAZETTEER_PATH).size).toBeLessThan(20_000_000);
  });

  test('puts a town in its region of today', async () => {
    expect((await first('hanoi')).region).toBe('Hanoi');
  });

  test('is opened at first use, once, and again after a failure', async () => {
    const open = jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue(file);
    const lazy = createGazetteer(open);
    expect(open).not.toHaveBeenCalled();

    await expect(lazy.search('lisbon')).rejects.toThrow('offline');
    const [found] = await Promise.all([lazy.search('lisbon'), lazy.surprise()]);
    expect(found[0]?.name).toBe('Lisbon');
    expect(open).toHaveBeenCalledTimes(2);
  });
});
