import { useMemo } from 'react';

import type { Stop } from '@/core/map/marks';
import { readTrailPaths } from '@/data/library/trail-paths';
import { useIsInView } from '@/hooks/use-is-in-view';
import { useLibrary } from '@/hooks/use-library';
import { useSettings } from '@/hooks/use-settings';

export interface TrailStop extends Stop {
  trailId: string;
}

/** Each Trail's stops, while Trails are shown on the map. */
export function useTrailStops(): TrailStop[][] | undefined {
  const { showTrailsOnMap } = useSettings();
  // This reads every Trail, which no write on another screen should have to wait for.
  const enabled = useIsInView() && showTrailsOnMap;
  const { data } = useLibrary(['trail paths'], ({ db }) => readTrailPaths(db), { enabled });
  const paths = showTrailsOnMap ? data : undefined;
  return useMemo(
    () =>
      paths?.map(({ trailId, stops }) =>
        stops.map((stop) => ({ ...stop, trailId, id: `${trailId} ${stop.number}` })),
      ),
    [paths],
  );
}
