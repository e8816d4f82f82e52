import { titleOf } from '@/core/entry';

import { openStores } from '../../../test/support/watching';
import { searchTrails } from './search-trails';

async function search(typed: string) {
  const stores = await openStores([{ id: 'ramen', title: '東京のラーメン 🍜' }]);
  await stores.trails.create({
    name: 'Verão em Lisboa',
    items: [
      { kind: 'place', place: { name: 'Castelo de São Jorge', lat: 1, lng: 1 }, note: '50% off' },
      { kind: 'place', place: { name: 'МОСКВА', lat: 2, lng: 2 }, note: 'Night train from Łódź' },
      { kind: 'video', videoId: 'ramen' },
    ],
  });
  await stores.upkeep.refresh();
  const { trailIds, items } = await searchTrails(stores, typed);
  return [...trailIds.map(() => 'the Trail'), ...items.map(titleOf)];
}

test.each([
  ['verao', ['the Trail']],
  ['  JORGE   sao ', ['Castelo de São Jorge']],
  ['50%', ['Castelo de São Jorge']],
  ['москва lodz', ['МОСКВА']],
  ['ラーメン', ['東京のラーメン 🍜']],
  ['🍜', ['東京のラーメン 🍜']],
  ['jorge train', []],
  ['seo', []],
  ['*', []],
  ["'; --", []],
])('%j finds %j', async (typed, found) => {
  expect(await search(typed)).toEqual(found);
});
