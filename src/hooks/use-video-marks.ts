import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { VideoMarks } from '@/core/video';
import { readMarks } from '@/data/library/marks';

import { useLibrary } from './use-library';

/** Saved and watched, by video id, for those of `videoIds` that are either. */
export function useVideoMarks(videoIds: readonly string[]): ReadonlyMap<string, VideoMarks> {
  const { data } = useLibrary(['marks', videoIds], ({ db }) => readMarks(db, videoIds), {
    placeholderData: keepPreviousData,
  });
  return useMemo(() => new Map(data?.map(({ videoId, ...marks }) => [videoId, marks])), [data]);
}
