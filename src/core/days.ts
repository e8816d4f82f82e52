import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export interface Day<T> {
  title: string;
  data: T[];
}

function titleOfDay(time: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(time, isSameYear(time, now) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** Groups neighbours by local calendar day. Their order stays, whatever the clock has done. */
export function groupByDay<T extends { viewedAt: string }>(
  items: readonly T[],
  now: number,
): Day<T>[] {
  const days: Day<T>[] = [];
  for (const item of items) {
    const title = titleOfDay(item.viewedAt, now);
    const last = days.at(-1);
    if (last?.title === title) last.data.push(item);
    else days.push({ title, data: [item] });
  }
  return days;
}
