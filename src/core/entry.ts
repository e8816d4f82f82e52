import { isLocated, type LatLng } from './geo';
import type { Stop } from './map/marks';
import type { NamedPlace } from './place';
import type { PlaylistRef } from './playlist';
import { routes } from './routes';
import type { VideoSummary } from './video';

/** `gone` only when YouTube has confirmed it. `ended` is a live stream that is over. */
export type Availability = 'available' | 'ended' | 'gone';

/** `video` is null when it is gone, not yet fetched, or blanked under the 30-day rule. */
export interface VideoEntry {
  kind: 'video';
  refId: string;
  state: Availability;
  video: VideoSummary | null;
}

export interface PlaylistEntry {
  kind: 'playlist';
  refId: string;
  state: Availability;
  playlist: PlaylistRef | null;
}

/** A line of a Trail, a playlist or Recent, with what is known about it now. */
export type Entry =
  VideoEntry | PlaylistEntry | { kind: 'place'; refId: string; place: NamedPlace };

export function titleOf(entry: Entry): string {
  switch (entry.kind) {
    case 'place':
      return entry.place.name;
    case 'video':
      return entry.video?.title ?? (entry.state === 'gone' ? 'Video unavailable' : 'YouTube video');
    case 'playlist':
      if (entry.state === 'gone') return 'Playlist unavailable';
      return entry.playlist?.title ?? 'YouTube playlist';
  }
}

export function locationOf(entry: Entry): LatLng | null {
  if (entry.kind === 'playlist') return null;
  const source = entry.kind === 'place' ? entry.place : entry.video;
  return source && isLocated(source) ? { lat: source.lat, lng: source.lng } : null;
}

export function routeTo(entry: Entry & { startSec?: number | null }): string {
  switch (entry.kind) {
    case 'place':
      return routes.map({ kind: 'place', place: entry.place });
    case 'video':
      return routes.video(entry.refId, entry.startSec ?? undefined);
    case 'playlist':
      return routes.playlist(entry.refId);
  }
}

/** Those with a position, numbered by their place in the whole list. Ids are indexes. */
export function stopsOf(entries: readonly Entry[]): Stop[] {
  return entries.flatMap((entry, index) => {
    const location = locationOf(entry);
    return location ? { ...location, id: String(index), number: index + 1 } : [];
  });
}
