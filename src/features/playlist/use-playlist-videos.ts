import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { VideoEntry } from '@/core/entry';
import { readPlaylistPage } from '@/data/playlist-pages';
import type { Page } from '@/data/youtube/page';
import { useServices } from '@/hooks/services';
import { useIsOnline } from '@/hooks/use-is-online';

export type PlaylistVideos = UseInfiniteQueryResult<VideoEntry[]> & { loadMore: () => void };

const flatten = ({ pages }: InfiniteData<Page<VideoEntry>>): VideoEntry[] =>
  pages.flatMap(({ items }) => items);

export function usePlaylistVideos(playlistId: string): PlaylistVideos {
  const services = useServices();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: ['playlist videos', playlistId],
    queryFn: ({ pageParam }) => readPlaylistPage(services, playlistId, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextPageToken }) => nextPageToken,
    select: flatten,
    staleTime: Infinity,
    structuralSharing: false,
  });
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });

  const resume = useEffectEvent(() => query.isError && loadMore());
  useEffect(() => {
    if (isOnline) resume();
  }, [isOnline]);

  return { ...query, loadMore };
}
