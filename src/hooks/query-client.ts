import { QueryClient } from '@tanstack/react-query';

/** Queries read SQLite, so they run offline too. Nothing retries by itself, since calls cost quota. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
