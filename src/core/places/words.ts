import { fold } from './fold';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['mts', 'mountains'],
  ['ft', 'fort'],
]);

const FILLERS = new Set(
  'the of and in at on near a al am d da das de del della der des di do dos du el l la le les'.split(
    ' ',
  ),
);

const GENERIC_WORDS = new Set(
  [
    'city town village old downtown center centre district borough county state province region',
    'prefecture island islands isle beach bay coast lake river falls waterfall valley desert',
    'mount mountain mountains peak volcano glacier cave caves national park np garden gardens',
    'trail hike museum gallery temple shrine church cathedral basilica mosque monastery castle',
    'palace fort tower bridge building statue monument ruins square street market stadium',
    'hotel restaurant cafe airport station harbour harbor',
  ].flatMap((line) => line.split(' ')),
);

export function wordsOf(text: string): string[] {
  return fold(text).split(' ').filter(Boolean);
}

export function spellOut(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** What the gazetteer files a name under. */
export function nameKey(name: string): string {
  return wordsOf(name).map(spellOut).join(' ');
}

/** An article or preposition, which people add and leave out freely. */
export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}

/** A word for a sort of place. */
export function isGeneric(word: string): boolean {
  return GENERIC_WORDS.has(spellOut(word));
}

/** Whether a word tells which place is meant, unlike "museum" or a postcode. */
export function isDistinctive(word: string): boolean {
  return !isFiller(word) && !isGeneric(word) && !/^\d+$/.test(word);
}
