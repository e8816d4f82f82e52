/** Letters that Unicode doesn't split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
  '&': ' and ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Accents, and Hebrew and Arabic vowel points. Indic and Thai marks spell the word, so they stay. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f]/g;
const APOSTROPHES = /['`´‘’ʹʻʼʾʿ]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
/** Most names, which need none of the slow steps. */
const PLAIN_WORDS = /^[a-z]+( [a-z]+)*$/i;

/** A name as lower-case words with no accents or punctuation, so that its spellings compare equal. */
export function fold(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
