import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_TRAIL_NAME_LENGTH } from '@/core/trail';

/** Empty where nothing in it would show. */
export function oneLine(text: string): string {
  const line = text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  return /[^\s\p{Cf}]/u.test(line) ? line : '';
}

/** A name that a Trail can have, from any title. An ellipsis shows where one was too long. */
export function trailNameFrom(title: string, number?: number): string {
  const name = oneLine(title) || 'Trail';
  const suffix = number ? ` ${number}` : '';
  const characters: string[] = [];
  for (const character of splitGraphemes(name)) {
    if (characters.length + suffix.length === MAX_TRAIL_NAME_LENGTH) {
      return `${characters.slice(0, -1).join('')}…${suffix}`;
    }
    characters.push(character);
  }
  return `${name}${suffix}`;
}
