import type { YouTubeFailure } from '@/core/youtube-failure';

import { answersOf, leadingAnswers, type Known } from './known';
import type { FoundVideo } from './narrow';
import type { Subject } from './subject';

/** Which searches a request may spend. Details are cheap, and any request may ask for them. */
export type Allowance = 'nothing' | 'ifUncovered' | 'everyTopic' | 'nextPage';

/** What the sheet shows. */
export interface Results {
  /** Null until the map has a size. */
  subject: Subject | null;
  allowance: Allowance;
  loading: boolean;
  failure: YouTubeFailure | null;
  videos: FoundVideo[];
  /** The videos are from an earlier request, and stay until there is something to replace them. */
  heldOver: boolean;
  /** When YouTube answered. Null where it hasn't been asked. */
  answeredAt: string | null;
  hasMore: boolean;
}

export const NO_RESULTS: Results = {
  subject: null,
  allowance: 'nothing',
  loading: false,
  failure: null,
  videos: [],
  heldOver: false,
  answeredAt: null,
  hasMore: false,
};

export function provenanceOf(
  known: Known,
  videos: readonly FoundVideo[],
): Pick<Results, 'answeredAt' | 'hasMore'> {
  const leading = leadingAnswers(known);
  const [source] = leading.length > 0 || videos.length === 0 ? leading : answersOf(known);
  return {
    answeredAt: source?.createdAt ?? null,
    hasMore: leading.some((answer) => answer.nextPageToken !== null),
  };
}

/** The earlier list itself when nothing in it has changed, so that nothing is drawn again. */
export function keepIfSame<T extends FoundVideo>(earlier: T[], later: T[]): T[] {
  const same = (a: T, b?: T): boolean =>
    a.videoId === b?.videoId && a.fetchedAt === b.fetchedAt && a.foundAs === b.foundAs;
  const unchanged =
    earlier.length === later.length && earlier.every((video, index) => same(video, later[index]));
  return unchanged ? earlier : later;
}
