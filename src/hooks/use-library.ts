import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Services } from '@/data/services';

import { useServices } from './services';

const LIBRARY = 'library';

/** Reads the user's database, and reads again after every write, from this tab or another. */
export function useLibrary<T>(
  key: QueryKey,
  read: (services: Services) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'enabled' | 'placeholderData'>,
): UseQueryResult<T> {
  const services = useServices();
  return useQuery({
    ...options,
    queryKey: [LIBRARY, ...key],
    queryFn: () => read(services),
    staleTime: Infinity,
  });
}

/** Mounted once, it is what keeps every `useLibrary` current. */
export function useLibraryInvalidation(): void {
  const { db } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      db.onChange(() => {
        // Invalidating alone would let a first read that began before the write stand as current.
        void queryClient.cancelQueries({ queryKey: [LIBRARY] });
        void queryClient.invalidateQueries({ queryKey: [LIBRARY] });
      }),
    [db, queryClient],
  );
}
