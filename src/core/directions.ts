import type { LatLng } from './geo';

/** An address that the device's own maps app takes. It holds the destination, never the user. */
export function directionsUrl({ lat, lng }: LatLng, os: string): string {
  const to = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (os === 'ios') return `https://maps.apple.com/?daddr=${to}`;
  if (os === 'android') return `geo:${to}?q=${to}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${to}`;
}
