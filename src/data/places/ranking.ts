import { FIT } from '@/core/places/readings';

import { NAME_FORM } from './schema';

export const MATCHES_PER_PREFIX = 20;

/** A table of one prefix, in the shape that `json_each(?)` gives for many. */
export const ONE_PREFIX = '(SELECT ? AS value)';

/** A range, which unlike LIKE reads `%` and `_` as text. No character sorts after U+10FFFF. */
export const KEY_STARTS_WITH_PREFIX =
  'name.key >= prefix.value AND name.key < prefix.value || char(0x10FFFF)';

const FIT_OF_KEY = `CASE substr(name.key, length(prefix.value) + 1, 1)
  WHEN '' THEN ${FIT.exact} WHEN ' ' THEN ${FIT.wholeWords} ELSE ${FIT.start} END`;

/** Less while the text is short enough to be the start of something else: "par" is Paris, not Par. */
const EXACT_BONUS = 'min(32, 8 * length(CAST(prefix.value AS BLOB)) - 6)';

function byForm(points: { own: number; other: number; rest: number }): string {
  return `CASE form WHEN ${NAME_FORM.own} THEN ${points.own}
    WHEN ${NAME_FORM.other} THEN ${points.other} ELSE ${points.rest} END`;
}

/** The start of another name counts for little, since a big city has one for almost any prefix. */
const SCORE_OF_KEY = `fame + CASE ${FIT_OF_KEY}
  WHEN ${FIT.exact} THEN ${byForm({ own: 0, other: -20, rest: -30 })} + ${EXACT_BONUS}
  WHEN ${FIT.wholeWords} THEN ${byForm({ own: 6, other: -26, rest: -24 })}
  ELSE ${byForm({ own: 0, other: -30, rest: -28 })} END`;

/** SQL for the `place`, `fit` and `score` of each place that has a key meeting `condition`. */
export function matches(prefixes: string, condition: string): string {
  return `
    SELECT place, max(${FIT_OF_KEY}) AS fit, max(${SCORE_OF_KEY}) AS score
    FROM ${prefixes} AS prefix CROSS JOIN name ON ${condition} GROUP BY place`;
}

/** SQL for the best matches of `prefixes`. The build stores its answers for the common ones. */
export function bestMatches(prefixes: string): string {
  return `${matches(prefixes, KEY_STARTS_WITH_PREFIX)} ORDER BY score DESC LIMIT ${MATCHES_PER_PREFIX}`;
}
