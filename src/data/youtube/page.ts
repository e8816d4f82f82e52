import * as v from 'valibot';

import { YouTubeError } from '@/core/youtube-failure';

export interface Page<T> {
  items: T[];
  nextPageToken: string | null;
}

// Under a field mask an empty list may come without `items`, so `kind` vouches for the answer.
const PageSchema = v.pipe(
  v.object({
    kind: v.optional(v.pipe(v.string(), v.startsWith('youtube#'))),
    items: v.optional(v.array(v.unknown())),
    nextPageToken: v.optional(v.string()),
  }),
  v.check((page) => page.kind !== undefined || page.items !== undefined),
);

/** Validates a list response item by item: a bad item is dropped, and its page is kept. */
export function readPage<T>(body: unknown, itemSchema: v.GenericSchema<unknown, T>): Page<T> {
  const page = v.safeParse(PageSchema, body);
  if (!page.success) throw new YouTubeError('badResponse');
  const items = (page.output.items ?? []).flatMap((raw) => {
    const item = v.safeParse(itemSchema, raw);
    return item.success ? [item.output] : [];
  });
  return { items, nextPageToken: page.output.nextPageToken || null };
}

/** For a field that an item can do without: absent and malformed both read as null. */
export function orNull<T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T | null> {
  return v.fallback(v.nullable(schema), null);
}

export const ThumbnailSchema = orNull(
  v.pipe(
    v.object({ medium: v.object({ url: v.string() }) }),
    v.transform(({ medium }) => medium.url),
  ),
);
