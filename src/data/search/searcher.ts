import type { Circle } from '@/core/geo';
import { mismatch } from '@/core/search/circles';
import type { KnownAnswer } from '@/core/search/known';
import { scopeOf } from '@/core/search/question';
import { requestKey, searchParams, type Answer, type SearchRequest } from '@/core/search/request';

import { fetchSummaries, notingPause, type Sources } from './summaries';

/** Fills the cache from YouTube. Whoever asked then reads the cache, so a late answer harms nothing. */
export interface Searcher {
  /** Sends nothing when the same request is already on its way. */
  search: (request: SearchRequest) => Promise<void>;
  nextPage: (answer: KnownAnswer) => Promise<void>;
  /** The searches on their way that may turn out to cover this circle. */
  underWayNear: (circle: Circle) => Promise<void>[];
}

const MAY_COVER = 0.5;

export function createSearcher(sources: Sources): Searcher {
  const { youtube, cache, now } = sources;
  const underWay = new Map<string, { circle: Circle | null; done: Promise<void> }>();

  async function fetchPage(request: SearchRequest, soFar: Answer | null): Promise<void> {
    // A page token belongs to its first request, so "Past week" counts back from then.
    const askedAt = soFar ? Date.parse(soFar.createdAt) : now();
    const pageToken = soFar?.nextPageToken ?? undefined;
    const params = { ...searchParams(request, askedAt), pageToken };
    const { items, nextPageToken } = await notingPause(sources, youtube.search(params));
    if (await cache.pause.get()) await cache.pause.set(null);

    cache.answers.put({
      key: requestKey(request),
      scope: scopeOf(request.question),
      circle: request.circle,
      videoIds: [...new Set([...(soFar?.videoIds ?? []), ...items])],
      nextPageToken,
      createdAt: new Date(askedAt).toISOString(),
    });
    const unknown = items.filter((id) => !cache.details.isAtHand(id));
    await fetchSummaries(sources, unknown);
  }

  function once(request: SearchRequest, work: () => Promise<void>): Promise<void> {
    const key = requestKey(request);
    const done = underWay.get(key)?.done ?? work().finally(() => underWay.delete(key));
    underWay.set(key, { circle: request.circle, done });
    return done;
  }

  return {
    search: (request) => once(request, () => fetchPage(request, null)),
    nextPage: (answer) => once(answer, () => fetchPage(answer, answer)),
    underWayNear: (near) =>
      [...underWay.values()]
        .filter(({ circle }) => circle && mismatch(circle, near) < MAY_COVER)
        .map(({ done }) => done),
  };
}
