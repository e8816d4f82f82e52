import { useQuery } from '@tanstack/react-query';

import type { Entry } from '@/core/entry';
import { toItemDraft } from '@/core/trail';
import { resolveEntries } from '@/data/library/resolve-entries';

import { useServices } from './services';
import { useIsInView } from './use-is-in-view';
import { useIsOnline } from './use-is-online';

/** Updates the stale titles and live badges of a stored list, each time that it comes into view. */
export function useRefresh(listName: string, entries: readonly Entry[]): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isInView = useIsInView();
  useQuery({
    queryKey: ['refresh', listName, entries.length],
    queryFn: () => resolveEntries(services, entries.map(toItemDraft), 'refresh').then(() => null),
    enabled: isOnline && isInView,
    notifyOnChangeProps: [],
  });
}
