/** From a scheme, or from a host with a path, up to a space or a mark that no address holds. */
const LINK =
  /(?:(https?:\/\/|\bapp:\/|\bgeo:(?=[\d+-]))|(?<![\w.@-])[a-z\d][a-z\d.-]{0,99}\.[a-z]{2,24}[/?])[^\s<>“”«»、。「」（）！？，]*/gi;
const SENTENCE_MARKS = '.,;:!?\'"’*`…';
const OPENERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/** The addresses in a text, in order, without the punctuation of the sentence round them. */
export function findLinks(text: string): string[] {
  const plain = text.replaceAll('&amp;', '&').replaceAll('](', ' ');
  return [...plain.matchAll(LINK)].map(
    ([link, scheme]) => `${scheme ? '' : 'https://'}${withoutTrailingMarks(link)}`,
  );
}

function withoutTrailingMarks(link: string): string {
  const unopened = Object.entries(OPENERS).filter(([, opener]) => !link.includes(opener));
  const marks = SENTENCE_MARKS + unopened.map(([closer]) => closer).join('');
  let end = link.length;
  while (end > 0 && marks.includes(link.charAt(end - 1))) end -= 1;
  return link.slice(0, end);
}
