import { directionsUrl } from './directions';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=0.000000,-9.139000'],
  ['android', 'geo:0.000000,-9.139000?q=0.000000,-9.139000'],
  ['web', 'https://www.google.com/maps/dir/?api=1&destination=0.000000,-9.139000'],
])('directions on %s, never with an exponent', (os, url) => {
  expect(directionsUrl({ lat: 1e-7, lng: -9.139 }, os)).toBe(url);
});
