import { groupByDay } from './days';

const at = (...parts: [number, number, number, number, number]) => new Date(...parts);
const titles = (now: Date, ...times: Date[]) =>
  groupByDay(
    times.map((time) => ({ viewedAt: time.toISOString() })),
    now.getTime(),
  ).map(({ title, data }) => [title, data.length]);

test('days end at local midnight', () => {
  expect(
    titles(
      at(2026, 0, 3, 0, 5),
      at(2026, 0, 3, 0, 1),
      at(2026, 0, 2, 23, 59),
      at(2026, 0, 2, 0, 0),
      at(2026, 0, 1, 12, 0),
      at(2025, 11, 31, 12, 0),
    ),
  ).toEqual([
    ['Today', 1],
    ['Yesterday', 2],
    ['Thursday 1 January', 1],
    ['31 December 2025', 1],
  ]);
});

test('the order stays when the clock has been set back', () => {
  expect(titles(at(2026, 0, 3, 9, 0), at(2026, 0, 3, 8, 0), at(2026, 0, 5, 8, 0))).toEqual([
    ['Today', 1],
    ['Monday 5 January', 1],
  ]);
});
