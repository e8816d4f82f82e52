import { millisecondsInHour } from 'date-fns/constants';

import type { YouTubeFailure } from '@/core/youtube-failure';

/** A time during which a pan sends no search. */
export interface Pause {
  failure: YouTubeFailure;
  since: number;
  lengthMs: number;
}

const BURST_PAUSE_MS = 30_000;

/** Midnight Pacific. Found hour by hour, since a day there can have 23 or 25. */
function nextQuotaReset(now: number): number {
  const pacificDay = new Intl.DateTimeFormat('en-US', { timeZone: 'America/Los_Angeles' });
  let hour = now - (now % millisecondsInHour);
  while (pacificDay.format(hour) === pacificDay.format(now)) hour += millisecondsInHour;
  return hour;
}

export function pauseAfter(failure: YouTubeFailure | null, now: number): Pause | null {
  if (failure === 'burst') return { failure, since: now, lengthMs: BURST_PAUSE_MS };
  if (failure !== 'searchesSpent' && failure !== 'unitsSpent') return null;
  return { failure, since: now, lengthMs: nextQuotaReset(now) - now };
}
