import { useQuery } from '@tanstack/react-query';

import type { Entry } from '@/core/entry';
import { refIdOf } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';
import { resolveEntries } from '@/data/library/resolve-entries';

import { useIsForeground } from './use-is-foreground';
import { useIsOnline } from './use-is-online';
import { useLibrary } from './use-library';
import { useServices } from './services';

interface Entries {
  /** One for each draft. Undefined only until the device has been read. */
  entries: Entry[] | undefined;
  isRefreshing: boolean;
  /** Why YouTube's data could not be brought up to date. */
  error: Error | null;
  retry: () => void;
}

/** What the device knows about these items at once, then what YouTube says of the stale ones. */
export function useEntries(drafts: readonly ItemDraft[]): Entries {
  const services = useServices();
  const refIds = drafts.map(refIdOf);
  const known = useLibrary(['entries', refIds], () => resolveEntries(services, drafts, 'known'));
  const refreshed = useQuery({
    queryKey: ['refreshed entries', refIds, useIsOnline()],
    queryFn: () => resolveEntries(services, drafts, 'summaries'),
    enabled: useIsForeground(),
  });
  return {
    entries: refreshed.data ?? known.data,
    isRefreshing: refreshed.isFetching,
    error: refreshed.error ?? known.error,
    retry: () => void refreshed.refetch(),
  };
}
