import { badRequest } from './errors';
import type { Listing, Params } from './resource';

interface Page<T> extends Pick<Listing, 'nextPageToken' | 'pageInfo'> {
  rows: T[];
  offset: number;
}

const SHORT_BY = 2;
const REPEATED = 2;
const EMPTY_PAGE = 3;

/** An untidy run has a short first page, an empty fourth, and repeats, but leaves no row out. */
export function pageOf<T>(all: readonly T[], params: Params, untidy = false): Page<T> {
  const token = /^C(\d+)Q(\d+)A$/.exec(params.pageToken ?? 'C0Q0A');
  if (!token) throw badRequest('invalidPageToken', 'The request has an invalid page token.');
  const [number, offset] = [Number(token[1]), Number(token[2])];
  const asked = Number(params.maxResults ?? 5);
  const isUntidy = untidy && asked > SHORT_BY + REPEATED && all.length > asked;

  let size = asked;
  if (isUntidy && number === 0) size -= SHORT_BY;
  if (isUntidy && number === EMPTY_PAGE) size = 0;
  const end = offset + size;
  const next = isUntidy && size > 0 ? end - REPEATED : end;
  return {
    nextPageToken: end < all.length ? `C${number + 1}Q${next}A` : undefined,
    pageInfo: { totalResults: isUntidy ? all.length * 7 : all.length, resultsPerPage: asked },
    rows: all.slice(offset, end),
    offset,
  };
}

export function onePage(items: NonNullable<Listing['items']>): Listing {
  return { items, pageInfo: { totalResults: items.length, resultsPerPage: items.length } };
}
