import { DOMParser } from '@xmldom/xmldom';

const BLOCKS = 'p|div|h[1-6]|ul|ol|li|table|tr|blockquote|pre|hr';
const INLINE = 'a|b|i|u|em|strong|span|font|img|br|td|th|html|body|script|style';

/** Told by its tags' names, since `R&B <Club>` is plain text. */
const KNOWN_TAG = new RegExp(`</?(${BLOCKS}|${INLINE})(\\s[^<>]*)?/?>`, 'i');
const BLOCK = new RegExp(`^(${BLOCKS})$`);
const TAG_OR_TEXT = /<(\/?)([a-z][\w:]*)(?:\s[^<>]*|\/)?>|<[!?][^<>]*>|(<|[^<]+)/gi;
const UNSEEN = /<!--[^]*?(?:-->|$)|<(script|style|title)\b[^]*?(?:<\/\1\s*>|$)/gi;

/** A description, which may be HTML or plain text, as plain text. A link keeps its address. */
export function descriptionToText(description: string): string {
  return decodeEntities(KNOWN_TAG.test(description) ? withoutTags(description) : description);
}

/** Leaves a note as it is, unless a reader would take it for HTML. */
export function textToDescription(text: string): string {
  if (!/<[a-z/!?]|&#?\w+;/i.test(text)) return text;
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<p>${escaped.replace(/\r\n?|\n/g, '<br>')}</p>`;
}

/** xmldom can't do this part: it stops at the first unclosed tag, and descriptions are full of them. */
function withoutTags(html: string): string {
  const lines: string[] = [];
  let line = '';
  let hasWords = false;
  let address: string | undefined;

  for (const [tag, closing, tagName, text] of html.replace(UNSEEN, '').matchAll(TAG_OR_TEXT)) {
    const name = tagName?.toLowerCase() ?? '';
    if (text) {
      const isBlank = !text.trim();
      if (!isBlank || !text.includes('\n')) line += text;
      else if (hasWords) line += ' ';
      hasWords ||= !isBlank;
      if (text.trim() === address) address = undefined;
    } else if (name === 'br' || (hasWords && BLOCK.test(name))) {
      lines.push(line);
      line = '';
      hasWords = false;
    } else if (name === 'a') {
      if (address) line += ` (${address})`;
      address = /\shref\s*=\s*["']?(https?:[^\s"'>]+)/i.exec(tag)?.[1];
    } else if ((name === 'td' || name === 'th') && !closing && hasWords) {
      line += ' ';
    }
  }
  return [...lines, line].join('\n');
}

function decodeEntities(text: string): string {
  if (!/&#?\w+;/.test(text)) return text;
  // HTML would read the `&copy` of `?a=1&copy=2` as an entity too.
  const escaped = text.replace(/&(?!#?\w+;)/g, '&amp;').replaceAll('<', '&lt;');
  const parser = new DOMParser({ locator: false, onError: () => undefined });
  return (
    parser.parseFromString(`<p>${escaped}</p>`, 'text/html').documentElement?.textContent ?? ''
  );
}
