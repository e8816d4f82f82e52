import { Element } from '@xmldom/xmldom';

import { descriptionToText } from './html-text';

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
