import { distanceKm } from '@/core/geo';

import { isSettlement } from './kinds';
import type { Spot } from './namesake';
import { isDistinctive, isFiller, spellOut, wordsOf } from './words';

/** How much of a name some words gave. */
export const FIT = { start: 0, wholeWords: 1, exact: 2 } as const;

export interface Match extends Spot {
  id: number;
  name: string;
  /** A first-level region has its own id here. */
  regionId: number | null;
  countryId: number | null;
  fit: (typeof FIT)[keyof typeof FIT];
  score: number;
}

/** The places that the typed words `from` up to `to` could name. */
export interface Phrase<T extends Match> {
  from: number;
  to: number;
  matches: T[];
}

export interface Readings<T> {
  /** Places that account for every word typed. */
  complete: T[];
  /** Places named exactly by most of the words, such as Paris for "hotel paris". */
  partial: T[];
}

/** People place a sight by the city that they visit it from: "versailles paris". */
const DAY_TRIP_KM = 20;
const UNFINISHED_QUALIFIER_COST = 15;
const UNEXPLAINED_WORD_COST = 30;
/** The place comes first and its whereabouts after, more often than not. */
const LATE_START_COST = 10;

function contains(outer: Match, inner: Match): boolean {
  if (outer.id === inner.countryId || outer.id === inner.regionId) return outer.id !== inner.id;
  if (outer.kind === 'landmark' || outer.id === inner.id) return false;
  // Where the border is known, a circle must not move Kansas City into the next state.
  if (outer.kind === 'country' && inner.countryId !== null) return false;
  if (outer.id === outer.regionId && isSettlement(inner.kind)) return false;
  return distanceKm(outer, inner) <= outer.reachKm + DAY_TRIP_KM;
}

/** What it costs to explain each word, if `match` is the place meant. Null where nothing does. */
function explain(
  words: string[],
  subject: Phrase<Match>,
  match: Match,
  qualifiers: Phrase<Match>[],
): (number | null)[] {
  const ownWords = wordsOf(match.name).map(spellOut);
  const costs = words.map((word, at): number | null => {
    const inSubject = at >= subject.from && at < subject.to;
    const inName = ownWords.some((own) => own.startsWith(word) || own === spellOut(word));
    return inSubject || inName || (isFiller(word) && at < words.length - 1) ? 0 : null;
  });
  for (const { from, to, matches } of qualifiers) {
    for (const outer of matches.filter((candidate) => contains(candidate, match))) {
      const cost = outer.fit === FIT.exact ? 0 : UNFINISHED_QUALIFIER_COST;
      for (let at = from; at < to; at++) costs[at] = Math.min(costs[at] ?? cost, cost);
    }
  }
  return costs;
}

/**
 * Tries each phrase as the place, and the other words as the rest of its name ("tower pisa") or as
 * somewhere that it lies in ("paris texas"). Only the last word may be unfinished.
 */
export function readingsOf<T extends Match>(words: string[], phrases: Phrase<T>[]): Readings<T> {
  const fitting = (phrase: Phrase<T>, fit: number): Phrase<T> => ({
    ...phrase,
    matches: phrase.matches.filter((match) => phrase.to === words.length || match.fit >= fit),
  });
  const readings: Readings<T> = { complete: [], partial: [] };

  for (const subject of phrases.map((phrase) => fitting(phrase, FIT.wholeWords))) {
    const qualifiers = phrases
      .filter(({ from, to }) => to <= subject.from || from >= subject.to)
      .map((phrase) => fitting(phrase, FIT.exact));
    const naming = words.slice(subject.from, subject.to).filter(isDistinctive).length;
    const startsLate = words.slice(0, subject.from).some(isDistinctive);

    for (const match of subject.matches) {
      const costs = explain(words, subject, match, qualifiers);
      const unexplained = words.filter((_, at) => costs[at] === null);
      const score = costs.reduce<number>(
        (left, cost) => left - (cost ?? UNEXPLAINED_WORD_COST),
        match.score - (startsLate ? LATE_START_COST : 0),
      );
      if (unexplained.length === 0) {
        readings.complete.push({ ...match, score });
      } else if (
        match.fit === FIT.exact &&
        naming >= Math.max(1, unexplained.filter(isDistinctive).length)
      ) {
        readings.partial.push({ ...match, score });
      }
    }
  }
  return readings;
}
