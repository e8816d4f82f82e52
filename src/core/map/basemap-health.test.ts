import { createBasemapHealth } from './basemap-health';

function reportsAfter(events) {
  const reports = [];
  const health = createBasemapHealth((failing) => reports.push(failing));
  for (const event of events.split(' ')) health[event]();
  return reports;
}

test.each([
  ['a map that loads says nothing', 'arrived idle', []],
  ['many errors are one failure', 'failed failed idle failed', [true]],
  ['some tiles among the errors are no recovery', 'failed arrived idle', [true]],
  ['redrawing the pins is no recovery', 'failed idle idle', [true]],
  ['a clean round of loading is a recovery', 'failed idle arrived idle', [true, false]],
  ['a retry starts a new round', 'failed beginRetry arrived idle', [true, false]],
])('%s', (_, events, reports) => {
  expect(reportsAfter(events)).toEqual(reports);
});
