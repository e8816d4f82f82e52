import { distanceKm } from '@/core/geo';

import type { Namesake } from './namesake';
import { isDistinctive, isFiller, isGeneric, spellOut, wordsOf } from './words';

/** How much of a name some words gave. */
export const FIT = { start: 0, wholeWords: 1, exact: 2 } as const;

export interface Match extends Omit<Namesake, 'fame'> {
  id: number;
  name: string;
  /** A first-level region has its own id here. */
  regionId: number | null;
  countryId: number | null;
  fit: (typeof FIT)[keyof typeof FIT];
  score: number;
}

/** The places that the typed words `from` up to `to` could name. */
export interface Phrase {
  from: number;
  to: number;
  matches: Match[];
}

interface Readings {
  /** Places that account for every word typed. */
  complete: Match[];
  /** Places that account for half of the words that matter, such as Paris for "hotel paris". */
  partial: Match[];
}

/** People place a sight by the city that they visit it from: "versailles paris". */
const DAY_TRIP_KM = 20;

/** What a reading loses from its place's score. */
const COST = {
  unfinishedQualifier: 25,
  /** The place comes first and its whereabouts after, more often than not. */
  lateStart: 28,
  strayWord: 30,
  /** "orsay museum" says what the sight is, which is no reason to prefer the town of Orsay. */
  descriptionOfSight: 10,
};

function contains(outer: Match, inner: Match): boolean {
  if (outer.id === inner.countryId || outer.id === inner.regionId) return outer.id !== inner.id;
  if (outer.kind === 'landmark' || outer.reachKm <= inner.reachKm) return false;
  if (inner.kind === 'country' && outer.kind !== 'continent') return false;
  // Where the border is known, a circle must not move Kansas City into the next state.
  if (outer.kind === 'country' && inner.countryId !== null) return false;
  if (outer.id === outer.regionId && inner.regionId !== null) return false;
  return distanceKm(outer, inner) <= outer.reachKm + DAY_TRIP_KM;
}

/** What it costs to explain each word, if `match` is the place meant. Null where nothing does. */
function explain(
  words: string[],
  subject: Phrase,
  match: Match,
  qualifiers: Phrase[],
): (number | null)[] {
  const ownWords = wordsOf(match.name).map(spellOut);
  const costs = words.map((word, at): number | null => {
    const inSubject = at >= subject.from && at < subject.to;
    const inName = ownWords.some((own) => own.startsWith(word) || own === spellOut(word));
    // A last "de" or "in" is more likely Delaware or India.
    const isSpare = isFiller(word) && at < words.length - 1;
    return inSubject || inName || isSpare ? 0 : null;
  });
  for (const { from, to, matches } of qualifiers) {
    for (const outer of matches.filter((candidate) => contains(candidate, match))) {
      const cost = outer.fit === FIT.exact ? 0 : COST.unfinishedQualifier;
      for (let at = from; at < to; at++) costs[at] = Math.min(costs[at] ?? cost, cost);
    }
  }
  return costs;
}

function costOfStray(word: string, match: Match): number {
  return match.kind === 'landmark' && isGeneric(word) ? COST.descriptionOfSight : COST.strayWord;
}

/**
 * Tries each phrase as the place, and the other words as the rest of its name ("tower pisa") or as
 * somewhere that it lies in ("paris texas"). Only the last word may be unfinished.
 */
export function readingsOf(words: string[], phrases: Phrase[]): Readings {
  const withFit = (fit: number): Phrase[] =>
    phrases.map(({ from, to, matches }) => ({
      from,
      to,
      matches: matches.filter((match) => to === words.length || match.fit >= fit),
    }));
  const named = withFit(FIT.exact);
  const telling = words.filter(isDistinctive).length;
  const readings: Readings = { complete: [], partial: [] };

  for (const subject of withFit(FIT.wholeWords)) {
    const qualifiers = named.filter(({ from, to }) => to <= subject.from || from >= subject.to);
    const isTelling = words.slice(subject.from, subject.to).some(isDistinctive);
    const lateness = words.slice(0, subject.from).some(isDistinctive) ? COST.lateStart : 0;

    for (const match of subject.matches) {
      const costs = explain(words, subject, match, qualifiers);
      const strays = words.filter((_, at) => costs[at] === null);
      const score = words.reduce(
        (left, word, at) => left - (costs[at] ?? costOfStray(word, match)),
        match.score - lateness,
      );
      const explainsHalf = strays.filter(isDistinctive).length <= telling / 2;
      if (strays.length === 0) readings.complete.push({ ...match, score });
      else if (isTelling && explainsHalf && match.fit !== FIT.start) {
        readings.partial.push({ ...match, score });
      }
    }
  }
  return readings;
}
