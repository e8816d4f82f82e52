import { CancelledError, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Services } from '@/data/services';

import { useServices } from './services';

const LIBRARY = 'library';

/** Reads the user's database, and reads again after every write, from this tab or another. */
export function useLibrary<T, Selected = T>(
  key: QueryKey,
  read: (services: Services) => Promise<T>,
  options?: Pick<UseQueryOptions<T, Error, Selected>, 'enabled' | 'placeholderData' | 'select'>,
): UseQueryResult<Selected> {
  const services = useServices();
  return useQuery({
    ...options,
    queryKey: [LIBRARY, ...key],
    async queryFn({ signal }) {
      // A keystroke or a write can overtake a read that is waiting its turn. Then it needn't run.
      await services.db.whenFree();
      if (signal.aborted) throw new CancelledError();
      return read(services);
    },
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
