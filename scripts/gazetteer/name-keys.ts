import { isFiller, keyOf } from '@/core/places/words';
import { NAME_FORM } from '@/data/places/schema';

import type { Entry } from './entry';

/** "Musée d'Orsay" gives "dorsay" and "orsay". */
function laterWordsOf(name: string): string[] {
  const spellings = new Set([name, name.replace(/\b([dl]|dell)['’]/gi, '$1 ')]);
  return [...spellings].flatMap((spelling) => {
    const words = keyOf(spelling).split(' ');
    return words.flatMap((word, at) =>
      at === 0 || isFiller(word) ? [] : words.slice(at).join(' '),
    );
  });
}

/** Every key that finds a place, each in the strongest of its forms. */
export function nameKeysOf({ name, aliases, codes = [], kind }: Entry): Map<string, number> {
  const keys = new Map<string, number>();
  const add = (form: number, found: string[]): void => {
    for (const key of found) if (key !== '' && !keys.has(key)) keys.set(key, form);
  };
  add(NAME_FORM.own, [keyOf(name), keyOf(name).replace(/^the /, '')]);
  add(NAME_FORM.other, aliases.map(keyOf));
  add(NAME_FORM.laterWords, [name, ...(kind === 'landmark' ? aliases : [])].flatMap(laterWordsOf));
  // The weakest form, so that "ma" leads to Madrid before Morocco.
  add(
    NAME_FORM.laterWords,
    codes.map((code) => code.toLowerCase()),
  );
  return keys;
}
