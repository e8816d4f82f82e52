import { fold } from '@/core/places/fold';
import { isSettlement } from '@/core/places/kinds';
import { isFiller, nameKey } from '@/core/places/words';
import { NAME_FORM } from '@/data/places/schema';

import { type Entry, initialsOf } from './entry';

/** "Musée d'Orsay" gives "dorsay" and "orsay". */
function laterWordsOf(name: string): string[] {
  const spellings = new Set([name, name.replace(/\b([dl]|dell)['’]/gi, '$1 ')]);
  return [...spellings].flatMap((spelling) => {
    const words = nameKey(spelling).split(' ');
    return words.flatMap((word, at) =>
      at === 0 || isFiller(word) ? [] : words.slice(at).join(' '),
    );
  });
}

/** Every key that finds a place, each in the strongest of its forms. */
export function nameKeysOf({ name, aliases, minorNames = [], kind }: Entry): Map<string, number> {
  const keys = new Map<string, number>();
  const add = (form: number, found: string[]): void => {
    for (const key of found) if (key !== '' && !keys.has(key)) keys.set(key, form);
  };
  const own = nameKey(name);
  const others = aliases.map(nameKey);
  const shortForms = [
    own.replace(/^the /, ''),
    nameKey(name.replace(/ \(.*/, '')),
    ...aliases.filter((alias) => alias === initialsOf(name)).map(fold),
    // "Hull" is as much the name of Kingston upon Hull as "Frankfurt" is of Frankfurt am Main.
    ...others.filter((other) => isSettlement(kind) && ` ${own} `.includes(` ${other} `)),
  ];
  add(NAME_FORM.own, [own, ...shortForms]);
  add(NAME_FORM.other, others);
  // The code "MT" is not short for Mount.
  add(
    NAME_FORM.minor,
    minorNames.map((minor) => (minor.includes(' ') ? nameKey(minor) : fold(minor))),
  );
  add(NAME_FORM.laterWords, [name, ...(kind === 'landmark' ? aliases : [])].flatMap(laterWordsOf));
  return keys;
}
