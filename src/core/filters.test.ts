import { activeFilterCount, DEFAULT_FILTERS, toggleCategory } from './filters';

it.each([
  [{}, 0],
  [{ categories: ['food'] }, 1],
  [{ categories: ['food', 'live'], radiusKm: 5, keyword: 'tram' }, 4],
  [{ order: 'date', uploaded: 'week', length: 'long', language: 'pt', safeSearch: 'none' }, 5],
  [{ uploaded: { from: '2026-01-01', to: null } }, 1],
  [{ keyword: '  ', uploaded: { from: null, to: null } }, 0],
])('the badge counts %j as %d', (changes, count) => {
  expect(activeFilterCount({ ...DEFAULT_FILTERS, ...changes })).toBe(count);
});

it('a chip toggles itself, and All clears the others', () => {
  expect(toggleCategory(['live'], 'food')).toEqual(['food', 'live']);
  expect(toggleCategory(['food', 'live'], 'food')).toEqual(['live']);
  expect(toggleCategory(['food', 'live'], 'all')).toEqual([]);
});
