import { extentOf, withoutOutliers } from './extent';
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

test('a far island is left out unless many people live there', () => {
  expect(withoutOutliers([...MAINLAND, town(37.7, -25.7, 20)])).toHaveLength(3);
  expect(withoutOutliers([...MAINLAND, town(37.7, -25.7, 200)])).toHaveLength(4);
});
