import {
  answersOf,
  coversView,
  leadingAnswers,
  questionsToAsk,
  type Known,
} from '@/core/search/known';
import { panQuestion, type Question } from '@/core/search/question';
import { requestKey } from '@/core/search/request';
import type { Allowance } from '@/core/search/results';
import type { Target } from '@/core/search/subject';
import { failureOf, type YouTubeFailure } from '@/core/youtube-failure';

import { readKnown } from './read-known';
import { createSearcher } from './searcher';
import { fetchSummaries, mayHaveEnded, type Sources } from './summaries';

export interface Inquiry {
  target: Target;
  allowance: Allowance;
  /** False once a later inquiry has taken over. From then on this one starts no call. */
  isLatest: () => boolean;
  /** Called with what is known before each wait for the network, and once more at the end. */
  report: (progress: { known: Known; loading: boolean; failure: YouTubeFailure | null }) => void;
}

async function firstFailure(calls: Promise<unknown>[]): Promise<YouTubeFailure | null> {
  const failed = (await Promise.allSettled(calls)).find((call) => call.status === 'rejected');
  return failed ? (failureOf(failed.reason) ?? 'badResponse') : null;
}

/** Gives the function that answers from the cache, decides what to spend, and answers again. */
export function createInquirer(sources: Sources): (inquiry: Inquiry) => Promise<void> {
  const { cache, now } = sources;
  const searcher = createSearcher(sources);

  return async ({ target, allowance, isLatest, report }) => {
    const { filters, circle, view } = target;
    let known = await readKnown(cache, target);

    async function waitFor(start: () => Promise<unknown>[]): Promise<YouTubeFailure | null> {
      const calls = isLatest() ? start() : [];
      if (calls.length === 0) return null;
      report({ known, loading: true, failure: null });
      const failure = await firstFailure(calls);
      if (isLatest()) known = await readKnown(cache, target);
      return failure;
    }

    function search(question: Question): Promise<void>[] {
      const request = { question, circle };
      const isAnswered = answersOf(known).some(({ key }) => key === requestKey(request));
      return isAnswered ? [] : [searcher.search(request)];
    }

    async function searchIfUncovered(): Promise<YouTubeFailure | null> {
      const question = panQuestion(filters);
      if (!question || !view || !circle) return null;
      const failure = await waitFor(() => searcher.underWayNear(circle));
      if (coversView(known, view)) return null;
      if (failure) return failure;
      const pause = await cache.pause.get();
      return pause ? pause.failure : waitFor(() => search(question));
    }

    const spend: Record<Allowance, () => Promise<YouTubeFailure | null>> = {
      nothing: async () => null,
      ifUncovered: searchIfUncovered,
      everyTopic: () => waitFor(() => questionsToAsk(known).flatMap(search)),
      // A page that came without its details is completed before another is asked for.
      nextPage: () =>
        waitFor(() =>
          leadingAnswers(known)
            .filter((answer) => answer.nextPageToken && known.missingIds.length === 0)
            .map(searcher.nextPage),
        ),
    };

    let failure = await spend[allowance]();
    if (known.missingIds.length > 0) {
      failure ??= await waitFor(() => [fetchSummaries(sources, known.missingIds)]);
    }
    if (!isLatest()) return;
    report({ known, loading: false, failure });

    // The list doesn't wait to hear whether its streams are still live, and stands if that fails.
    const doubtful = answersOf(known)
      .flatMap((answer) => answer.videos)
      .filter((video) => mayHaveEnded(video, now()))
      .map((video) => video.videoId);
    if (doubtful.length === 0 || (await firstFailure([fetchSummaries(sources, doubtful)]))) return;
    known = await readKnown(cache, target);
    if (isLatest()) report({ known, loading: false, failure });
  };
}
