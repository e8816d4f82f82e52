import { isLocated, type Circle, type LatLng } from '@/core/geo';
import { viewContains, type MapView } from '@/core/map/view';
import type { VideoSummary } from '@/core/video';

import { isInside, mismatch } from './circles';
import { isCovered } from './coverage';
import { narrow, type FoundVideo } from './narrow';
import { fullQuestions, scopeOf, type Question } from './question';
import type { Answer } from './request';
import type { Target } from './subject';

export interface KnownAnswer extends Answer {
  question: Question;
  /** Those of its videos whose details are held. */
  videos: VideoSummary[];
}

/** What the cache holds on a target. Each list of answers has the best fitting first. */
export interface Known {
  target: Target;
  /** A list for each topic chosen, or a single one for All. */
  byTopic: KnownAnswer[][];
  /** Answers without a topic, in which the device can find the chosen ones. */
  broad: KnownAnswer[];
  /** Videos whose details never came, or have expired. */
  missingIds: string[];
}

export type PinnedVideo = FoundVideo & LatLng;

export interface Listing {
  videos: FoundVideo[];
  /** For a view, these reach past its edges, so that a pan finds them already drawn. */
  pins: PinnedVideo[];
}

/** A map comes to rest a hair away from where it was sent. */
const SAME_CIRCLE = 0.005;
/** Nobody taps the same pixel twice. */
const SAME_PLACE = 0.05;

export function answersOf({ byTopic, broad }: Known): KnownAnswer[] {
  return [...byTopic.flat(), ...broad];
}

function isAnswerFor(circle: Circle | null, answer: Answer, tolerance: number): boolean {
  return !circle || !answer.circle || mismatch(circle, answer.circle) < tolerance;
}

/** The answers that speak for the target: they date the list, and "Load more" continues them. */
export function leadingAnswers({ target, byTopic, broad }: Known): KnownAnswer[] {
  const leads = (answer: KnownAnswer): boolean =>
    target.view && answer.circle
      ? isInside(answer.circle, target.view)
      : isAnswerFor(target.circle, answer, SAME_PLACE);
  const leading = byTopic.flatMap((answers) => answers.find(leads) ?? []);
  return leading.length > 0 || byTopic.length === 1 ? leading : broad.filter(leads).slice(0, 1);
}

/** What a deliberate request searches: every topic, but for those that a place has answers to. */
export function questionsToAsk(known: Known): Question[] {
  const answered = known.target.view ? [] : leadingAnswers(known).map(({ scope }) => scope);
  return fullQuestions(known.target.filters).filter(
    (question) => !answered.includes(scopeOf(question)),
  );
}

/** Whether this very circle was searched, for every topic. */
export function wasSearched({ byTopic }: Known, circle: Circle): boolean {
  return byTopic.every((answers) =>
    answers.some((answer) => isAnswerFor(circle, answer, SAME_CIRCLE)),
  );
}

export function coversView({ byTopic, broad }: Known, view: MapView): boolean {
  const cover = (answers: KnownAnswer[]): boolean =>
    isCovered(
      view,
      answers.flatMap(({ circle, videos, nextPageToken }) =>
        circle ? { circle, videos, complete: nextPageToken === null } : [],
      ),
    );
  return byTopic.every(cover) || (byTopic.length > 1 && cover(broad));
}

/** In YouTube's order, with the topics taking turns. */
function merge({ byTopic, broad }: Known): FoundVideo[] {
  const videosOf = ({ videos, question: { topic } }: KnownAnswer): FoundVideo[] =>
    topic ? videos.map((video) => ({ ...video, foundAs: topic })) : videos;
  const inTurns = byTopic
    .flatMap((answers) => answers.flatMap(videosOf).map((video, rank) => ({ video, rank })))
    .sort((a, b) => a.rank - b.rank)
    .map(({ video }) => video);
  return [...inTurns, ...broad.flatMap(videosOf)];
}

function withoutRepeats(videos: FoundVideo[]): FoundVideo[] {
  const seen = new Set<string>();
  return videos.filter(({ videoId }) => !seen.has(videoId) && seen.add(videoId));
}

export function listingOf(known: Known, hiddenChannels: ReadonlySet<string>, now: number): Listing {
  const { filters, circle, view } = known.target;
  const all = withoutRepeats(narrow(merge(known), filters, hiddenChannels, now));
  const leadingIds = new Set(leadingAnswers(known).flatMap((answer) => answer.videoIds));

  const videos = all.filter((video) => {
    if (!isLocated(video)) return leadingIds.has(video.videoId);
    // YouTube returns some videos from outside the radius.
    return view ? viewContains(view, video) : !circle || isInside(circle, video);
  });
  return { videos, pins: (view ? all : videos).filter(isLocated) };
}
