import type { UseQueryResult } from '@tanstack/react-query';

import type { TrailOverview, TrailWithItems } from '@/core/trail';

import { useLibrary } from './use-library';

export function useTrails(): UseQueryResult<TrailOverview[]> {
  return useLibrary(['trails'], ({ trails }) => trails.list());
}

/** Its data is null once the Trail has been deleted. */
export function useTrail(trailId: string): UseQueryResult<TrailWithItems | null> {
  return useLibrary(['trail', trailId], ({ trails }) => trails.get(trailId));
}
