import type { Clock } from '@/core/freshness';

import type { Catalogue, Playlist, Video } from './catalogue';
import { opaqueText } from './random';

/** What uploaders do while the app isn't looking. */
export interface Edits {
  updateVideo: (id: string, changes: Partial<Omit<Video, 'id' | 'position'>>) => void;
  removeVideo: (id: string) => void;
  renamePlaylist: (id: string, title: string) => void;
  removePlaylist: (id: string) => void;
  endStream: (id: string) => void;
  /** Ends the stream, and starts the same cam under a new id, which it gives. */
  restartStream: (id: string, newId?: string) => string;
}

function required<T>(found: T | undefined, id: string): T {
  if (!found) throw new Error(`The stand-in has nothing with the id ${id}`);
  return found;
}

/** Lays changes over a catalogue, which stays as it was. */
export function withEdits(base: Catalogue, now: Clock): { catalogue: Catalogue; edits: Edits } {
  const videos = new Map<string, Video | undefined>();
  const playlists = new Map<string, Playlist | undefined>();
  const successors = new Map<string, string>();

  const video: Catalogue['video'] = (id) => (videos.has(id) ? videos.get(id) : base.video(id));

  function withSuccessors(id: string): string[] {
    const successor = successors.get(id);
    return successor ? [...withSuccessors(successor), id] : [id];
  }

  function edited(found: Video[]): Video[] {
    if (videos.size === 0) return found;
    return found.flatMap((original) =>
      videos.has(original.id)
        ? withSuccessors(original.id).flatMap((id) => video(id) ?? [])
        : original,
    );
  }

  const catalogue: Catalogue = {
    video,
    playlist: (id) => (playlists.has(id) ? playlists.get(id) : base.playlist(id)),
    channel(id) {
      const channel = base.channel(id);
      return channel && { ...channel, videoIds: channel.videoIds.flatMap(withSuccessors) };
    },
    within: (circle) => edited(base.within(circle)),
    candidatesFor: (words) => edited(base.candidatesFor(words)),
  };

  const edits: Edits = {
    updateVideo: (id, changes) => videos.set(id, { ...required(video(id), id), ...changes }),
    removeVideo: (id) => videos.set(id, undefined),
    renamePlaylist: (id, title) =>
      playlists.set(id, { ...required(catalogue.playlist(id), id), title }),
    removePlaylist: (id) => playlists.set(id, undefined),
    endStream: (id) => edits.updateVideo(id, { broadcast: 'completed' }),
    restartStream(id, newId = opaqueText(`after ${id}`, 11)) {
      const publishedAt = new Date(now()).toISOString();
      videos.set(newId, { ...required(video(id), id), id: newId, broadcast: 'live', publishedAt });
      successors.set(id, newId);
      edits.endStream(id);
      return newId;
    },
  };

  return { catalogue, edits };
}
