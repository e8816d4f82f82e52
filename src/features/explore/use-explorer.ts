import { millisecondsInMinute } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import type { ExplorerSnapshot } from '@/data/search/display';
import { createExplorer, type Explorer } from '@/data/search/explorer';
import { useServices } from '@/hooks/services';
import { useHiddenChannels } from '@/hooks/use-hidden-channels';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSettings } from '@/hooks/use-settings';

/** The Map's explorer, kept told of the filters, the hidden channels, the connection and the time. */
export function useExplorer(): Explorer {
  const services = useServices();
  const { filters } = useSettings();
  const hiddenChannels = useHiddenChannels().data;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [explorer] = useState(() => createExplorer(services, filters));

  useEffect(() => explorer.stop, [explorer]);
  useEffect(() => explorer.setFilters(filters), [explorer, filters]);

  useEffect(() => {
    explorer.setHiddenChannels(hiddenChannels?.map(({ channelId }) => channelId) ?? []);
  }, [explorer, hiddenChannels]);

  useEffect(() => {
    if (isOnline) explorer.reconnected();
  }, [explorer, isOnline]);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return;
      explorer.refresh();
      const timer = setInterval(explorer.refresh, millisecondsInMinute);
      return () => clearInterval(timer);
    }, [explorer, isForeground]),
  );

  return explorer;
}

/** One part of the snapshot. The component is rendered again only when that part changes. */
export function useExplored<Part>(
  explorer: Explorer,
  select: (snapshot: ExplorerSnapshot) => Part,
): Part {
  return useSyncExternalStore(explorer.subscribe, () => select(explorer.getSnapshot()));
}
