import type { LatLng } from './geo';

const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');

/** Always `h:mm:ss`, with hours past 24 left as hours. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** Short form, such as `1.2M`. Written out because Hermes on iOS has no compact notation. */
export function formatCount(count: number): string {
  let scaled = count;
  let suffix = '';
  const rounded = (): number => Math.round(scaled * 10) / 10;
  for (const next of ['K', 'M', 'B']) {
    if (rounded() < 1000) break;
    scaled /= 1000;
    suffix = next;
  }
  return `${rounded()}${suffix}`;
}

export function formatViews(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'view' : 'views'}`;
}

const WHOLE_NUMBER = new Intl.NumberFormat('en-US');

/** `1 video`, `1,200 videos`. For nouns whose plural adds an s. */
export function countOf(count: number, noun: string): string {
  return `${WHOLE_NUMBER.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** One quiet line from whichever parts there are. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatBytes(bytes: number): string {
  return bytes < 999_500 ? `${Math.round(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}
