import { newestFirst, type Catalogue, type Playlist, type Video } from './catalogue';
import { contains } from './circle';

/** An id, a position, and whatever differs from an ordinary travel video. */
export type VideoSpec = { id: string; lat?: number; lng?: number } & Partial<
  Omit<Video, 'position'>
>;

export type PlaylistSpec = Pick<Playlist, 'id' | 'videoIds'> & Partial<Playlist>;

const OWNER = { channelId: 'UCsampleChannel000000001', channelTitle: 'Sample Channel' };

// The description and tags bring a whole item to a real one's size, which benchmarks compare.
const ORDINARY = {
  ...OWNER,
  placeLabel: null,
  description: [
    'Filmed in one take, with no commentary and the sound as it was on the day.',
    'We set off early, took the long way round and stopped wherever something caught the eye.',
    'Turn on captions for the names of the things that we pass, and use headphones if you can.',
    'There is a new upload every week. Subscribe to see the next one, and tell us where to go.',
    'The route, the kit that we use and how to license this footage: https://example.com/about',
  ].join('\n\n'),
  tags: ['4k', '60fps', 'hdr', 'one take', 'no commentary', 'binaural', 'point of view', 'uncut'],
  publishedAt: '2024-05-01T12:00:00Z',
  categoryId: '19',
  topics: [],
  language: 'en',
  viewCount: 1200,
  duration: 'PT4M5S',
  broadcast: 'none',
  hasThumbnails: true,
  embeddable: true,
  madeForKids: false,
  isPrivate: false,
  hiddenBy: null,
} satisfies Partial<Video>;

function toVideo({ lat, lng, ...spec }: VideoSpec): Video {
  const position = lat === undefined || lng === undefined ? null : { lat, lng };
  return { ...ORDINARY, title: `Video ${spec.id}`, position, geotag: position, ...spec };
}

/** A catalogue of exactly these videos, ranked in the order given. */
export function createListedCatalogue(
  videoSpecs: readonly VideoSpec[] = [],
  playlistSpecs: readonly PlaylistSpec[] = [],
): Catalogue {
  const videos = videoSpecs.map(toVideo);
  const byId = new Map(videos.map((video) => [video.id, video]));
  return {
    video: (id) => byId.get(id),
    playlist(id) {
      const spec = playlistSpecs.find((playlist) => playlist.id === id);
      return spec && { ...OWNER, title: `Playlist ${id}`, isPrivate: false, ...spec };
    },
    channel(id) {
      const uploads = videos.filter((video) => video.channelId === id).sort(newestFirst);
      const videoIds = uploads.map((video) => video.id);
      return uploads[0] && { id, title: uploads[0].channelTitle, videoIds };
    },
    within: (circle) => videos.filter((video) => contains(circle, video.position)),
    candidatesFor: () => videos,
  };
}
