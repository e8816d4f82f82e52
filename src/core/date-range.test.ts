import { readDateRange } from './date-range';

test.each([
  '2024-05-31',
  ' 2024/5/31 ',
  '2024.05.31',
  '20240531',
  '31/05/2024',
  '5/31/2024',
  '31 may 2024',
  'May 31st, 2024',
  '２０２４－０５－３１',
])('%s is the last day of May 2024', (from) => {
  expect(readDateRange({ from, to: '' })).toEqual({
    range: { from: '2024-05-31', to: null },
    problems: { from: null, to: null },
  });
});

test.each([
  ['2024', '2024-01-01', '2024-12-31'],
  ['feb 2024', '2024-02-01', '2024-02-29'],
  ['2023-02', '2023-02-01', '2023-02-28'],
  ['3/3/2024', '2024-03-03', '2024-03-03'],
])('%s stands for all of itself', (typed, from, to) => {
  expect(readDateRange({ from: typed, to: typed }).range).toEqual({ from, to });
});

test('a date that could be read two ways is not guessed', () => {
  expect(readDateRange({ from: '01/02/2024', to: '' }).problems.from).toBe(
    'That could be 2024-02-01 or 2024-01-02. Write one of those.',
  );
});

test.each(['soon', '2023-02-29', '1/2/24', '12345'])('%s is refused', (to) => {
  expect(readDateRange({ from: '', to }).problems.to).toMatch(/Write a date/);
});

test('a range that runs backwards is refused', () => {
  expect(readDateRange({ from: '2024', to: '2023' }).problems.to).toMatch(/before/);
});
