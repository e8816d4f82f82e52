const CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** The last digits of a number, in the 64 characters that YouTube's ids are made of. */
export function toDigits(value: number, length: number): string {
  if (length === 0) return '';
  return toDigits(Math.floor(value / 64), length - 1) + CHARACTERS.charAt(value % 64);
}

export function fromDigits(text: string): number {
  return [...text].reduce((value, digit) => value * 64 + Math.max(0, CHARACTERS.indexOf(digit)), 0);
}
