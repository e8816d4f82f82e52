import type { Category } from './filters';
import type { VideoSummary } from './video';

/** Every chip but Live, which narrows the others and isn't a subject. */
export type Topic = Exclude<Category, 'live'>;

export interface Categorisable extends Pick<VideoSummary, 'categoryId' | 'topics' | 'isLive'> {
  /** The topic whose search returned it. */
  foundAs?: Topic | null;
}

interface CategoryRule {
  label: string;
  request: { videoCategoryId?: string; q?: string; eventType?: 'live' };
  /** Absent where YouTube's data can't tell: then a video belongs when that search returned it. */
  recognises?: (video: Categorisable) => boolean;
}

// Whole names from YouTube's list of topics, since `Sports_game` is a video game.
const SPORTS = `Sport American_football Association_football Baseball Basketball Boxing Cricket
  Football Golf Ice_hockey Mixed_martial_arts Motorsport Professional_wrestling Tennis Volleyball`;
const MUSIC = `Music Christian_music Classical_music Country_music Electronic_music Hip_hop_music
  Independent_music Jazz Music_of_Asia Music_of_Latin_America Pop_music Reggae Rhythm_and_blues
  Rock_music Soul_music`;

function youTubeCategory(label: string, videoCategoryId: string, topicNames: string): CategoryRule {
  const names = new Set(topicNames.split(/\s+/));
  return {
    label,
    request: { videoCategoryId },
    recognises: ({ categoryId, topics }) =>
      categoryId === videoCategoryId || topics.some((topic) => names.has(topic)),
  };
}

/** Drives the request, the icon and the filter. YouTube forbids guessing a category from titles. */
export const CATEGORY_TABLE: Record<Category, CategoryRule> = {
  travel: youTubeCategory('Travel', '19', 'Tourism'),
  sports: youTubeCategory('Sports', '17', SPORTS),
  music: youTubeCategory('Music', '10', MUSIC),
  food: {
    label: 'Food',
    request: { q: 'food' },
    recognises: ({ topics }) => topics.includes('Food'),
  },
  events: { label: 'Events', request: { q: 'festival|parade|carnival|fair|celebration' } },
  nature: { label: 'Nature', request: { q: 'nature|hiking|wildlife|waterfall|beach' } },
  live: { label: 'Live', request: { eventType: 'live' }, recognises: ({ isLive }) => isLive },
};

export function belongsTo(video: Categorisable, category: Category): boolean {
  return CATEGORY_TABLE[category].recognises?.(video) ?? video.foundAs === category;
}

/** The narrower subject wins: most food tours are filed under Travel too. */
const ICON_ORDER: Topic[] = ['food', 'sports', 'music', 'travel'];

/** Whose icon a video carries. One that was searched for by topic shows that topic. */
export function categoryOf(video: Categorisable): Category | 'video' {
  const candidates: Category[] = ['live', ...(video.foundAs ? [video.foundAs] : []), ...ICON_ORDER];
  return candidates.find((category) => belongsTo(video, category)) ?? 'video';
}
