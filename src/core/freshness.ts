import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getTime } from 'date-fns/getTime';

/** Milliseconds since 1970. Handed in, so that tests and benchmarks can move it. */
export type Clock = () => number;

export const LIFETIME_MS = {
  liveStatus: 10 * millisecondsInMinute,
  response: millisecondsInDay,
  /** YouTube's policy: stored API data is refreshed or deleted within 30 days. */
  metadata: 30 * millisecondsInDay,
};

/** A time in the future is stale too: the clock has moved, so its age is unknown. */
export function isFresh(since: string | number, lifetimeMs: number, now: number): boolean {
  const age = now - getTime(since);
  return age >= 0 && age < lifetimeMs;
}
