import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { FilterSettings } from '@/core/filters';

/** In milliseconds, both ends included. An open end is infinite. */
export interface UploadWindow {
  from: number;
  to: number;
}

const DAYS_BACK = { any: Infinity, day: 1, week: 7, month: 31, year: 366 };

/** A date range is read in the user's own time zone. */
export function uploadWindow(uploaded: FilterSettings['uploaded'], now: number): UploadWindow {
  if (typeof uploaded === 'string') {
    return { from: now - DAYS_BACK[uploaded] * millisecondsInDay, to: Infinity };
  }
  return {
    from: uploaded.from ? parseISO(uploaded.from).getTime() : -Infinity,
    to: uploaded.to ? endOfDay(parseISO(uploaded.to)).getTime() : Infinity,
  };
}
