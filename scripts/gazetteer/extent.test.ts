import { extentAtHome, extentOf, withoutOutliers } from './extent';
import type { Town } from './towns';

const town = (lat: number, lng: number, population: number) => ({ lat, lng, population }) as Town;
const MAINLAND = [town(38.7, -9.1, 500), town(40.2, -8.4, 100), town(41.1, -8.6, 250)];

test('an extent across 180° goes the short way round', () => {
  const extent = extentOf([
    { lat: -17, lng: 179 },
    { lat: -17, lng: -178 },
  ]);
  expect(extent).toMatchObject({ lat: -17, lng: -179.5 });
  expect(extent.reachKm).toBeLessThan(200);
});

test('a country whose middle lies abroad is centred on its closest town, and still held whole', () => {
  const crescent = [town(46, 19, 100), town(45.5, 15.5, 100), town(42.6, 18, 100)];
  expect(extentAtHome(crescent, [...crescent, town(43.5, 17.2, 100)])).toEqual(extentOf(crescent));

  const extent = extentAtHome(crescent, [...crescent, town(44.2, 17.4, 100)]);
  expect(extent).toMatchObject({ lat: 45.5, lng: 15.5 });
  expect(extent.reachKm).toBeGreaterThan(380);
});

test('a far island is left out unless many people live there', () => {
  expect(withoutOutliers([...MAINLAND, town(37.7, -25.7, 20)])).toHaveLength(3);
  expect(withoutOutliers([...MAINLAND, town(37.7, -25.7, 200)])).toHaveLength(4);
});
