import { lengthInSeconds, newestFirst, type Video } from '../catalogue';
import type { Params, World } from './resource';
import { readCircle } from './search-params';
import { matcherFor } from './words';

/** How far past the radius an untidy search reaches. */
const OVERREACH = 1.15;

const TOPICS_BY_ID: Record<string, string> = { '/m/02wbm': 'Food', '/m/07bxq': 'Tourism' };

const ORDERS: Record<string, (a: Video, b: Video) => number> = {
  date: newestFirst,
  viewCount: (a, b) => (b.viewCount ?? 0) - (a.viewCount ?? 0),
  title: (a, b) => a.title.localeCompare(b.title),
};

function lengthOf(video: Video): string {
  const minutes = lengthInSeconds(video) / 60;
  if (minutes < 4) return 'short';
  return minutes <= 20 ? 'medium' : 'long';
}

const FILTERS: Record<string, (value: string) => (video: Video) => boolean> = {
  channelId: (id) => (video) => video.channelId === id,
  videoCategoryId: (id) => (video) => video.categoryId === id,
  topicId: (id) => (video) => video.topics.some((topic) => topic === TOPICS_BY_ID[id]),
  eventType: (type) => (video) => type === 'none' || video.broadcast === type,
  videoEmbeddable: (wanted) => (video) => wanted === 'any' || video.embeddable,
  videoDuration: (length) => (video) => length === 'any' || lengthOf(video) === length,
  publishedAfter: (time) => (video) => Date.parse(video.publishedAt) >= Date.parse(time),
  publishedBefore: (time) => (video) => Date.parse(video.publishedAt) <= Date.parse(time),
  safeSearch: (level) => (video) =>
    !video.hiddenBy || level === 'none' || (level === 'moderate' && video.hiddenBy === 'strict'),
  q(words) {
    const matches = matcherFor(words);
    return ({ title, channelTitle, placeLabel, tags, topics }) =>
      matches([title, channelTitle, placeLabel, ...tags, ...topics].join('\n'));
  },
};

function candidates(params: Params, { catalogue, untidy }: World): Video[] {
  const circle = readCircle(params);
  if (circle) {
    return catalogue.within({ ...circle, radiusKm: circle.radiusKm * (untidy ? OVERREACH : 1) });
  }
  if (!params.channelId) return catalogue.candidatesFor(params.q ?? '');
  const uploads = catalogue.channel(params.channelId)?.videoIds ?? [];
  return uploads.flatMap((id) => catalogue.video(id) ?? []);
}

/** Every video that a search finds, in the order in which it lists them. */
export function findMatches(params: Params, world: World): Video[] {
  const tests = Object.entries({ safeSearch: 'moderate', ...params })
    .filter(([name]) => !(world.ignoresDates && name.startsWith('published')))
    .flatMap(([name, value]) => FILTERS[name]?.(value) ?? []);
  const found = candidates(params, world).filter(
    (video) => !video.isPrivate && tests.every((test) => test(video)),
  );

  // A language is a preference: videos in others still come, after it.
  const speaks = (video: Video): number => Number(video.language === params.relevanceLanguage);
  if (params.relevanceLanguage) found.sort((a, b) => speaks(b) - speaks(a));
  const order = ORDERS[params.order ?? 'relevance'];
  return order && !world.ignoresOrder ? found.sort(order) : found;
}
