import type { Circle } from '@/core/geo';

import { newestFirst, type Catalogue, type Channel, type Video } from '../catalogue';
import { contains } from '../circle';
import { createListedCatalogue } from '../listed-catalogue';
import { openAtlas } from './atlas';
import { awkwardVideos, CROWDED_POINT, partlyPrivateIds } from './awkward-videos';
import { channelIdOf, channelTitleOf, readChannelId, ROAMING, type ChannelKey } from './channels';
import { positionOf, videoNumbers, type SamplePlace } from './place';
import { SAMPLE_PLAYLISTS } from './playlist-list';
import { sketchOf, VISITORS } from './sketch';
import { rankOf, videoAt, videoById } from './video';

/** A search makes up only the best videos of its best-known places, which keeps a wide one quick. */
const MOST_PLACES = 150;
const MOST_VIDEOS = 800;
/** In a search of one city the awkward videos come after this many, and in a wider one last. */
const AWKWARD_RANK = 8;
const CITY_KM = 60;

type Keep = (place: SamplePlace, number: number) => boolean;
type PlaylistName = keyof typeof SAMPLE_PLAYLISTS;

/** Videos for every town in the world, made up on demand and the same each time. */
export function createSampleCatalogue(now: number): Catalogue {
  const atlas = openAtlas();
  const awkward = createListedCatalogue(awkwardVideos(now));

  function videosOf(places: SamplePlace[], keep: Keep = () => true, limit = MOST_VIDEOS): Video[] {
    return places
      .flatMap((place) =>
        videoNumbers(place)
          .filter((number) => keep(place, number))
          .map((number) => ({ place, number, rank: rankOf(place, number) })),
      )
      .sort((a, b) => b.rank - a.rank)
      .slice(0, limit)
      .map(({ place, number }) => videoAt(place, number, atlas, now));
  }

  function ordinaryWithin(circle: Circle, limit?: number): Video[] {
    // Kept clear, so that the cluster there holds its thirty and no more.
    const crowded = { ...CROWDED_POINT, radiusKm: 0.1 };
    const isInside: Keep = (place, number) => {
      const position = positionOf(place, number);
      return contains(circle, position) && !contains(crowded, position);
    };
    return videosOf(atlas.reaching(circle).slice(0, MOST_PLACES), isInside, limit);
  }

  function ordinaryChannel(key: ChannelKey): Channel {
    const places = key.cell === ROAMING ? atlas.cities() : atlas.inCell(key.cell);
    const uploads = videosOf(places, (place, number) => {
      if (key.cell === ROAMING && number >= VISITORS) return false;
      const { cell, subject, variant } = sketchOf(place, number, atlas).channel;
      return cell === key.cell && subject === key.subject && variant === key.variant;
    });
    const videoIds = uploads.sort(newestFirst).map(({ id }) => id);
    return { id: channelIdOf(key), title: channelTitleOf(key, atlas), videoIds };
  }

  const bestAround = (lat: number, lng: number, count: number): string[] =>
    ordinaryWithin({ lat, lng, radiusKm: 9 }, count).map(({ id }) => id);

  const playlistContents: Record<PlaylistName, () => string[]> = {
    lisbon: () => bestAround(38.717, -9.14, 24),
    porto: () => bestAround(41.15, -8.611, 9),
    tokyo: () => bestAround(35.68, 139.74, 120),
    paris: () => bestAround(48.857, 2.352, 18),
    newYork: () => bestAround(40.74, -73.99, 60),
    huge: () => videosOf(atlas.cities(), undefined, 5000).map(({ id }) => id),
    partlyPrivate: partlyPrivateIds,
    private: () => [],
  };
  const madePlaylists = new Map<PlaylistName, string[]>();
  const curator: ChannelKey = { cell: ROAMING, subject: 'travel', variant: 0 };

  return {
    video: (id) => awkward.video(id) ?? videoById(id, atlas, now),
    channel(id) {
      const key = readChannelId(id);
      return key ? ordinaryChannel(key) : awkward.channel(id);
    },
    playlist(id) {
      const names = Object.keys(SAMPLE_PLAYLISTS) as PlaylistName[];
      const name = names.find((candidate) => SAMPLE_PLAYLISTS[candidate].id === id);
      if (!name) return undefined;
      const videoIds = madePlaylists.get(name) ?? playlistContents[name]();
      madePlaylists.set(name, videoIds);
      return {
        ...SAMPLE_PLAYLISTS[name],
        videoIds,
        channelId: channelIdOf(curator),
        channelTitle: channelTitleOf(curator, atlas),
        isPrivate: name === 'private',
      };
    },
    within(circle) {
      const found = ordinaryWithin(circle);
      const rank = circle.radiusKm <= CITY_KM ? AWKWARD_RANK : found.length;
      return [...found.slice(0, rank), ...awkward.within(circle), ...found.slice(rank)];
    },
    candidatesFor(words) {
      const { areaNames, places } = atlas.namedIn(words);
      const others = atlas.cities().filter((city) => !places.includes(city));
      return [
        ...videosOf(places).map((video) => ({ ...video, tags: [...video.tags, ...areaNames] })),
        ...videosOf(others),
        ...awkward.candidatesFor(words),
      ];
    },
  };
}
