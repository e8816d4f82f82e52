import { DOMParser, Element, ParseError } from '@xmldom/xmldom';

import { Refusal } from '@/core/refusal';

import { descriptionToText } from './html-text';

/** Prefixes that exporters use without declaring them. */
const USUAL_PREFIXES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  mwm: 'https://omaps.app',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

/** A bare `&` stays as it was typed. Any other fault may have cost a place. */
function stopAtDamage(level: string, message: string): void {
  if (level !== 'warning' && !/^entity/i.test(message)) throw new Error(message);
}

/** Gives the root element. Entities that a file defines are neither expanded nor fetched. */
export function parseXml(text: string): Element | null {
  try {
    const parser = new DOMParser({ xmlns: USUAL_PREFIXES, onError: stopAtDamage });
    return parser.parseFromString(text, 'text/xml').documentElement;
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const line: number = error.locator?.lineNumber || 1;
    throw new Refusal(`This file is damaged or cut short near line ${line}. Export it again.`);
  }
}

export function childrenOf(parent: Element | undefined, name?: string): Element[] {
  const children: Element[] = [];
  for (let node = parent?.firstChild; node; node = node.nextSibling) {
    if (node instanceof Element && (!name || node.localName === name)) children.push(node);
  }
  return children;
}

/** The outermost elements under `root` that have one of these names, in the file's order. */
export function findAll(root: Element, names: readonly string[]): Element[] {
  const found: Element[] = [];
  const waiting = childrenOf(root).reverse();
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    if (names.includes(next.localName ?? '')) found.push(next);
    else for (const child of childrenOf(next).reverse()) waiting.push(child);
  }
  return found;
}

export function textIn(parent: Element | undefined, name: string): string {
  return childrenOf(parent, name)[0]?.textContent?.trim() ?? '';
}

/** For a field that may hold HTML: escaped, in CDATA, or as elements. */
export function proseIn(parent: Element, name: string): string {
  const [field] = childrenOf(parent, name);
  const hasElements = field && childrenOf(field).length > 0;
  return descriptionToText(
    hasElements ? Array.from(field.childNodes).join('') : textIn(parent, name),
  );
}
