import type { UseQueryResult } from '@tanstack/react-query';

import type { RecentActivity } from '@/data/library/recent';

import { useLibrary } from './use-library';

export function useRecent(): UseQueryResult<RecentActivity[]> {
  return useLibrary(['recent'], ({ recent }) => recent.list());
}
