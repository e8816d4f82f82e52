import { CATEGORY_TABLE } from '@/core/categories';
import { wrapLongitude, type Circle } from '@/core/geo';

import { scopeOf, type Question } from './question';
import { uploadWindow } from './upload-window';

export interface SearchRequest {
  question: Question;
  /** Null for a search by name. */
  circle: Circle | null;
}

/** What YouTube said to a request: every page loaded so far, in its order. */
export interface Answer {
  key: string;
  scope: string;
  circle: Circle | null;
  videoIds: string[];
  nextPageToken: string | null;
  createdAt: string;
}

/** To the metre, in fixed decimals: YouTube rejects exponents and a radius of 0. */
export function circleParams({ lat, lng, radiusKm }: Circle): Record<string, string> {
  return {
    location: `${lat.toFixed(5)},${wrapLongitude(lng).toFixed(5)}`,
    locationRadius: `${Math.max(0.001, Number(radiusKm.toFixed(3)))}km`,
  };
}

export function requestKey({ question, circle }: SearchRequest): string {
  return [scopeOf(question), ...(circle ? Object.values(circleParams(circle)) : [])].join(' ');
}

function timestamp(time: number): string | undefined {
  return Number.isFinite(time) ? new Date(time).toISOString().replace(/\.\d+/, '') : undefined;
}

export function searchParams(
  { question, circle }: SearchRequest,
  askedAt: number,
): Record<string, string | undefined> {
  const topic = question.topic ? CATEGORY_TABLE[question.topic].request : {};
  const { from, to } = uploadWindow(question.uploaded, askedAt);
  return {
    ...(circle && circleParams(circle)),
    ...topic,
    ...(question.live && CATEGORY_TABLE.live.request),
    q: [question.keyword, topic.q].filter(Boolean).join(' '),
    order: question.order,
    publishedAfter: timestamp(from),
    publishedBefore: timestamp(to),
    videoDuration: question.length === 'any' ? undefined : question.length,
    relevanceLanguage: question.language ?? undefined,
    safeSearch: question.safeSearch,
  };
}
