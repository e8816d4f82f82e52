import { subDays } from 'date-fns/subDays';

import { countOf } from '@/core/format';
import { isLocated } from '@/core/geo';
import type { VideoSummary } from '@/core/video';
import type { YouTubeClient } from '@/data/youtube/client';
import type { Params } from '@/data/youtube/transport';

export interface Finding {
  question: string;
  answer: string;
}

const LISBON = { location: '38.7223,-9.1393', locationRadius: '10km' };
const RECENT_DAYS = 30;

function share(part: unknown[], whole: unknown[]): string {
  if (whole.length === 0) return '0 of 0';
  return `${part.length} of ${whole.length} (${Math.round((100 * part.length) / whole.length)}%)`;
}

function withoutKeyword(bare: VideoSummary[], worded: VideoSummary[]): string {
  const counts = `Lisbon gave ${countOf(bare.length, 'video')} without one, and ${worded.length} with q=travel.`;
  if (bare.length > 0) return `Yes. ${counts}`;
  if (worded.length === 0) return `Can't tell. ${counts} Search by location may have stopped.`;
  return `No. ${counts} The Map will be empty unless its searches carry a keyword.`;
}

function withCoordinates(results: VideoSummary[]): string {
  const videos = [...new Map(results.map((video) => [video.videoId, video])).values()];
  if (videos.length === 0) return "Can't tell, with no results.";
  return `${share(videos.filter(isLocated), videos)}. Any others get a card but no pin.`;
}

function newUploads(results: VideoSummary[], since: Date): string {
  // YouTube has been known to ignore the date limit.
  const recent = results.filter(({ publishedAt }) => new Date(publishedAt) >= since);
  if (recent.length === 0)
    return `Can't tell: nothing from the past ${RECENT_DAYS} days came back.`;
  const located = recent.filter(isLocated);
  return `${located.length > 0 ? 'Yes' : 'No'}. ${share(located, recent)} from the past ${RECENT_DAYS} days have them.`;
}

function findingFood(byTopic: VideoSummary[], byWord: VideoSummary[]): string {
  const food = (videos: VideoSummary[]): VideoSummary[] =>
    videos.filter(({ topics }) => topics.includes('Food'));
  if (food([...byTopic, ...byWord]).length === 0) return "Can't tell: neither found any.";
  const verdict = food(byTopic).length > food(byWord).length ? 'Yes' : 'No';
  return `${verdict}. YouTube files under Food ${share(food(byTopic), byTopic)} found by topic, and ${share(food(byWord), byWord)} found by q=food, which the app uses.`;
}

/**
 * Spends five searches, and gives one of the videos found.
 * Each finding is told as soon as it is known, so a later failure loses none.
 */
export async function askOpenQuestions(
  client: YouTubeClient,
  now: number,
  tell: (finding: Finding) => void,
): Promise<VideoSummary | undefined> {
  async function search(params: Params): Promise<VideoSummary[]> {
    const { items } = await client.search({ ...LISBON, ...params });
    return (await client.videoSummaries(items)).found;
  }

  const bare = await search({});
  const worded = await search({ q: 'travel' });
  tell({
    question: 'Does a search by location work with no keyword?',
    answer: withoutKeyword(bare, worded),
  });
  tell({
    question: 'What share of results carry coordinates?',
    answer: withCoordinates([...bare, ...worded]),
  });

  const since = subDays(now, RECENT_DAYS);
  tell({
    question: 'Do new uploads still get coordinates?',
    answer: newUploads(
      await search({
        order: 'date',
        publishedAfter: since.toISOString(),
        q: bare.length > 0 ? undefined : 'travel',
      }),
      since,
    ),
  });

  tell({
    question: 'Does topicId=/m/02wbm find food better than q=food?',
    answer: findingFood(await search({ topicId: '/m/02wbm' }), await search({ q: 'food' })),
  });
  return bare[0] ?? worded[0];
}
