import { createHiddenChannelStore, type HiddenChannelStore } from './hidden-channels';
import { createPlaylistStore, type PlaylistStore } from './playlists';
import { createRecentStore, type RecentStore } from './recent';
import { createSettingsStore, type SettingsStore } from './settings';
import { createTrailItemStore, type TrailItemStore } from './trail-items';
import { createTrailStore, type TrailStore } from './trails';
import { createUpkeep, type Upkeep } from './upkeep';
import { createVideoStore, type VideoStore, type VideoStoreDependencies } from './videos';

/** The stores over the user's database. */
export interface Library {
  settings: SettingsStore;
  trails: TrailStore;
  trailItems: TrailItemStore;
  recent: RecentStore;
  hiddenChannels: HiddenChannelStore;
  videos: VideoStore;
  playlists: PlaylistStore;
  upkeep: Upkeep;
}

export function createLibrary(dependencies: VideoStoreDependencies): Library {
  const videos = createVideoStore(dependencies);
  const playlists = createPlaylistStore(dependencies);
  return {
    settings: createSettingsStore(dependencies.db),
    trails: createTrailStore(dependencies),
    trailItems: createTrailItemStore(dependencies),
    recent: createRecentStore(dependencies),
    hiddenChannels: createHiddenChannelStore(dependencies),
    videos,
    playlists,
    upkeep: createUpkeep({ ...dependencies, videos, playlists }),
  };
}
