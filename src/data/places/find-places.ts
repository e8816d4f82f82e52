import { FIT, type Match, type Phrase, readingsOf } from '@/core/places/readings';
import { oneEditFrom } from '@/core/places/typos';
import { spellOut } from '@/core/places/words';
import type { Query } from '@/ports/sql';

import { allNamed, bestStartingWith, bestStartingWithAny } from './lookups';
import { MATCHES_PER_PREFIX } from './ranking';

/** Anything shorter is one letter away from hundreds of names, and no name is much longer. */
const TYPO_LENGTH = { min: 4, max: 40 };

/** That of a sizeable town, named exactly. */
const CONVINCING_SCORE = 85;

/** What some folded words could mean, best first. A step runs only if those before fell short. */
export async function findPlaces(query: Query, words: string[]): Promise<Match[]> {
  const direct = await lookUp(words, (key) => bestStartingWith(query, key));
  if (direct.some(({ fit }) => fit === FIT.exact)) return ranked(direct);

  const qualified = ranked(readingsOf(words, await halvesOf(query, words)).complete);
  if ((qualified[0]?.score ?? 0) >= CONVINCING_SCORE) return ranked([...direct, ...qualified]);

  const phrases = await phrasesIn(query, words);
  const { complete, partial } = readingsOf(words, phrases);
  if (direct.length + complete.length > 0) return ranked([...direct, ...complete]);

  const respelled = await withOneTypo(query, words);
  if (respelled.length > 0) return ranked(respelled);

  const mistyped = await mistypedPhrase(query, words, phrases);
  const corrected = mistyped ? readingsOf(words, [...phrases, mistyped]).complete : [];
  return ranked(corrected.length > 0 ? corrected : partial);
}

/** A last "st" may be short for Saint, or the start of Stockholm. */
async function lookUp(words: string[], find: (key: string) => Promise<Match[]>): Promise<Match[]> {
  const spelled = words.map(spellOut);
  const unfinished = [...spelled.slice(0, -1), ...words.slice(-1)];
  const matches: Match[] = [];
  for (const key of new Set([spelled.join(' '), unfinished.join(' ')])) {
    matches.push(...(await find(key)));
  }
  return matches;
}

/** The commonest way to add words, and the quickest to read: two exact names, as in "paris texas". */
async function halvesOf(query: Query, words: string[]): Promise<Phrase[]> {
  const phrases: Phrase[] = [];
  const named = async (from: number, to: number): Promise<Phrase> => ({
    from,
    to,
    matches: await lookUp(words.slice(from, to), (key) => allNamed(query, key)),
  });
  for (let cut = 1; cut < words.length; cut++) {
    const qualifier = await named(cut, words.length);
    if (qualifier.matches.length > 0) phrases.push(await named(0, cut), qualifier);
  }
  return phrases;
}

/** Every run of words, short of all of them, that starts some name. */
async function phrasesIn(query: Query, words: string[]): Promise<Phrase[]> {
  const phrases: Phrase[] = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= words.length && to - from < words.length; to++) {
      const run = words.slice(from, to);
      const best = await lookUp(run, (key) => bestStartingWith(query, key));
      if (best.length === 0) break;
      // A qualifier can single out the least known of fifty Springfields.
      const isCutShort = best.length >= MATCHES_PER_PREFIX;
      const named = isCutShort ? await lookUp(run, (key) => allNamed(query, key)) : [];
      phrases.push({ from, to, matches: ranked([...best, ...named]) });
    }
  }
  return phrases;
}

async function withOneTypo(query: Query, words: string[]): Promise<Match[]> {
  const key = words.map(spellOut).join(' ');
  if (key.length < TYPO_LENGTH.min || key.length > TYPO_LENGTH.max) return [];
  return bestStartingWithAny(query, oneEditFrom(key));
}

/** The first of several words that is in no name, corrected: "barcelna spain". */
async function mistypedPhrase(
  query: Query,
  words: string[],
  phrases: Phrase[],
): Promise<Phrase | null> {
  const at = words.findIndex((_, i) => !phrases.some(({ from, to }) => from <= i && i < to));
  if (at === -1 || words.length === 1) return null;
  return { from: at, to: at + 1, matches: await withOneTypo(query, words.slice(at, at + 1)) };
}

/** Best first, each place once. */
function ranked(matches: Match[]): Match[] {
  const seen = new Set<number>();
  return [...matches]
    .sort((a, b) => b.score - a.score || b.reachKm - a.reachKm)
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}
