import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { KnownVideo } from '@/data/library/videos';

import { useServices } from './services';
import { useIsForeground } from './use-is-foreground';
import { useIsOnline } from './use-is-online';
import { useLibrary } from './use-library';

export interface VideoLookup {
  entry: KnownVideo;
  /** False until YouTube has answered or failed to, or the device's copy has proved fresh. */
  isSettled: boolean;
  /** Why YouTube's data could not be brought up to date. */
  error: Error | null;
  /** Asks YouTube again, however fresh the device's copy is. */
  recheck: () => void;
}

const UNKNOWN = {
  kind: 'video',
  state: 'available',
  video: null,
  description: null,
  channelId: null,
  wasLive: false,
} as const;

/** What the device knows about a video at once, then what YouTube says if that is stale. */
export function useVideo(videoId: string): VideoLookup {
  const { videos, now } = useServices();
  const [doubtedAt, setDoubtedAt] = useState<number>();
  const known = useLibrary(['video', videoId], () => videos.known([videoId]));
  const refreshed = useQuery({
    queryKey: ['refreshed video', videoId, useIsOnline(), doubtedAt],
    queryFn: () => videos.refresh([videoId], doubtedAt),
    enabled: useIsForeground(),
    placeholderData: keepPreviousData,
  });
  return {
    entry: (refreshed.data ?? known.data)?.[0] ?? { ...UNKNOWN, refId: videoId },
    isSettled: refreshed.isFetched,
    error: refreshed.error,
    recheck: () => setDoubtedAt(now()),
  };
}
