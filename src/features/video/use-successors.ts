import { skipToken, useQuery } from '@tanstack/react-query';

import { rankSuccessors, type Successor } from '@/core/successors';
import type { KnownVideo } from '@/data/library/videos';
import { liveBySearch, liveInUploads } from '@/data/live-streams';
import { useServices } from '@/hooks/services';
import { useIsOnline } from '@/hooks/use-is-online';

interface Successors {
  successors: Successor[];
  isLooking: boolean;
  error: Error | null;
  /** How to look further. Null once the whole channel has been searched. */
  next: { label: string; onPress: () => void } | null;
}

/** The streams that a channel has live now: from its uploads, and by a search only when asked. */
export function useSuccessors({ refId, channelId, video }: KnownVideo): Successors {
  const services = useServices();
  const uploads = useQuery({
    queryKey: ['live in uploads', channelId, useIsOnline()],
    queryFn: channelId ? () => liveInUploads(services, channelId) : skipToken,
  });
  const search = useQuery({
    queryKey: ['live by search', channelId],
    queryFn: channelId ? () => liveBySearch(services, channelId) : skipToken,
    enabled: false,
  });

  const found = [...(uploads.data ?? []), ...(search.data ?? [])];
  const streams = new Map(found.map((stream) => [stream.videoId, stream]));
  streams.delete(refId);
  const next = uploads.error
    ? { label: 'Look again', onPress: () => void uploads.refetch() }
    : { label: 'Search the whole channel', onPress: () => void search.refetch() };
  return {
    successors: rankSuccessors([...streams.values()], video),
    isLooking: uploads.isFetching || search.isFetching,
    error: uploads.error ?? search.error,
    next: search.data ? null : next,
  };
}
