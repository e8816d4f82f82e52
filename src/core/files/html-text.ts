import { DOMParser } from '@xmldom/xmldom';

const BLOCKS = 'p|div|h[1-6]|ul|ol|li|table|tr|blockquote|pre|hr';
const INLINE = 'a|b|i|u|em|strong|span|font|img|br|td|th|html|body|script|style';

/** By its tags' names, since `R&B <Club>` is plain text. */
const MARKUP = new RegExp(`</?(${BLOCKS}|${INLINE})(\\s[^<>]*)?/?>|&#?\\w+;`, 'i');

/** A description, which may be HTML or plain text, as plain text. */
export function descriptionToText(description: string): string {
  if (!MARKUP.test(description)) return description;
  const text = description.replace(/<br>/g, '\n').replace(/<[^<>]*>/g, '');
  const parser = new DOMParser({ onError: () => undefined });
  const page = parser.parseFromString(`<p>${text.replaceAll('<', '&lt;')}</p>`, 'text/html');
  return page.documentElement?.textContent ?? '';
}

/** Leaves a note as it is, unless a reader would take it for HTML. */
export function textToDescription(text: string): string {
  if (!/<[a-z/!?]|&#?\w+;/i.test(text)) return text;
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<pre>${escaped}</pre>`;
}
