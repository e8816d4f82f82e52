import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { KnownVideo } from '@/data/library/videos';
import { useServices } from '@/hooks/services';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLibrary } from '@/hooks/use-library';
import { recordVideoView } from '@/widgets/record-view';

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

/** Enters a video in Recent. Gives what the device knows at once, then YouTube's word if that is stale. */
export function useVideo(videoId: string): VideoLookup {
  const { videos, recent, now } = useServices();
  const [doubtedAt, setDoubtedAt] = useState<number>();
  const known = useLibrary(['video', videoId], () => videos.known([videoId]));

  // After the read, which would wait for the write. Before the refresh, which keeps only what is held.
  const [isRecorded, setIsRecorded] = useState(false);
  const isRead = known.isFetched;
  useEffect(() => {
    if (isRead) void recordVideoView(recent, videoId).then(() => setIsRecorded(true));
  }, [isRead, recent, videoId]);

  const refreshed = useQuery({
    queryKey: ['refreshed video', videoId, useIsOnline(), doubtedAt],
    queryFn: () => videos.refresh([videoId], doubtedAt),
    enabled: useIsForeground() && isRecorded,
    placeholderData: keepPreviousData,
  });
  return {
    entry: (refreshed.data ?? known.data)?.[0] ?? { ...UNKNOWN, refId: videoId },
    isSettled: refreshed.isFetched,
    error: refreshed.error,
    recheck: () => setDoubtedAt(now()),
  };
}
