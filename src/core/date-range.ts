import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

type End = 'from' | 'to';

/** ISO days, both included. Null leaves that end open. */
export type DateRange = Record<End, string | null>;

interface DayReading {
  day: string | null;
  problem: string | null;
}

const sameDay = (date: Date): Date => date;

/** Once every separator is a space, with how to reach the last day of what each names. */
const FORMS = [
  { patterns: ['y M d', 'd M y', 'M d y', 'd MMMM y', 'MMMM d y', 'y MMMM d'], last: sameDay },
  { patterns: ['y M', 'M y', 'MMMM y'], last: endOfMonth },
  { patterns: ['y'], last: endOfYear },
];

function readDay(typed: string, end: End): DayReading {
  const words = typed
    .normalize('NFKC')
    .replace(/\b(\d{4})(\d\d)(\d\d)\b/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/[\s.,/\p{Pd}]+/gu, ' ')
    .trim();
  if (words === '') return { day: null, problem: null };

  const days = FORMS.flatMap(({ patterns, last }) =>
    patterns
      .map((pattern) => parse(words, pattern, 0))
      .filter((date) => isValid(date) && /^\d{4}$/.test(String(date.getFullYear())))
      .map((date) => lightFormat(end === 'to' ? last(date) : date, 'yyyy-MM-dd')),
  );
  const [day, other] = new Set(days);
  if (!day) return { day: null, problem: 'Write a date such as 2024-05-31, May 2024 or 2024.' };
  if (other) return { day: null, problem: `That could be ${day} or ${other}. Write one of those.` };
  return { day, problem: null };
}

/** Reads two typed dates. A month or a year stands for all of it. */
export function readDateRange(typed: Record<End, string>): {
  range: DateRange;
  problems: Record<End, string | null>;
} {
  const from = readDay(typed.from, 'from');
  const to = readDay(typed.to, 'to');
  const isBackwards = from.day !== null && to.day !== null && to.day < from.day;
  return {
    range: { from: from.day, to: to.day },
    problems: {
      from: from.problem,
      to: isBackwards ? 'This is before the first date.' : to.problem,
    },
  };
}
