import type { Element } from '@xmldom/xmldom';

import { spotAt, type FileRow, type PlaceList } from './place-list';
import { childrenOf, findAll, proseIn, textIn } from './xml-elements';

export function readGpx(root: Element): PlaceList {
  return {
    // GPX 1.1 moved the name into `metadata`.
    title: textIn(childrenOf(root, 'metadata')[0], 'name') || textIn(root, 'name'),
    rows: findAll(root, ['wpt', 'trk', 'rte']).map(toRow),
  };
}

function toRow(element: Element): FileRow {
  const name = textIn(element, 'name');
  if (element.localName !== 'wpt') return { name, spots: ['line'] };
  return {
    name,
    notes: [proseIn(element, 'desc'), proseIn(element, 'cmt')],
    spots: [spotAt(element.getAttribute('lat'), element.getAttribute('lon'))],
  };
}
