import { useDeferredValue, useMemo } from 'react';

import { toPins, type Pin } from '@/core/map/pin';
import type { FoundVideo } from '@/core/search/narrow';
import { targetOf } from '@/core/search/subject';
import type { Explorer } from '@/data/search/explorer';
import type { MapContent } from '@/hooks/use-map-scene';
import { useSettings } from '@/hooks/use-settings';
import { useVideoMarks } from '@/hooks/use-video-marks';

import { useExplored } from './use-explorer';
import type { Selection } from './use-selection';
import { useTrailStops, type TrailStop } from './use-trail-stops';

const NO_VIDEOS: FoundVideo[] = [];
const UNMARKED = { saved: false, watched: false };

function useMarkedPins(videos: readonly FoundVideo[]): Pin[] {
  const marks = useVideoMarks(useMemo(() => videos.map(({ videoId }) => videoId), [videos]));
  return useMemo(() => toPins(videos, (id) => marks.get(id) ?? UNMARKED), [videos, marks]);
}

/** What stands on the main map, wherever it is looking. */
export function useMapContent(
  explorer: Explorer,
  selection: Selection | null,
): MapContent<TrailStop> {
  const { filters } = useSettings();
  const opened = useExplored(explorer, ({ results: { subject } }) =>
    subject?.kind === 'place' ? subject : null,
  );
  const marker = useMemo(
    () => opened && (targetOf(opened, filters).circle ?? opened.place),
    [opened, filters],
  );
  const latest = useExplored(explorer, (snapshot) => snapshot.pins);
  // With a place open the eye is on its sheet, so the cards don't wait for the pins.
  const deferred = useDeferredValue(opened && latest);
  const pins = useMarkedPins((opened && deferred) ?? latest);
  const [selectedPin] = useMarkedPins(selection?.kind === 'pin' ? selection.videos : NO_VIDEOS);
  return { pins, selectedPin, marker, trails: useTrailStops() };
}
