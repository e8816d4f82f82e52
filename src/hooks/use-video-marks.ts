import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { VideoMarks } from '@/core/video';
import { readMarks } from '@/data/library/marks';

import { useLibrary } from './use-library';

const byVideo = (rows: Awaited<ReturnType<typeof readMarks>>): [string, VideoMarks][] =>
  rows.map(({ videoId, ...marks }) => [videoId, marks]);

/** Saved and watched, by video id, for those of `videoIds` that are either. */
export function useVideoMarks(videoIds: readonly string[]): ReadonlyMap<string, VideoMarks> {
  const { data } = useLibrary(['marks', videoIds.join()], ({ db }) => readMarks(db, videoIds), {
    placeholderData: keepPreviousData,
    // A selection stays the same object while it is equal, even for other ids, so no pin is redrawn.
    select: byVideo,
  });
  return useMemo(() => new Map(data), [data]);
}
