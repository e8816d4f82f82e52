import { useState } from 'react';

import type { LatLng } from '@/core/geo';
import type { FoundVideo } from '@/core/search/narrow';
import { useHiddenChannels } from '@/hooks/use-hidden-channels';
import { useSettings } from '@/hooks/use-settings';

/** A pin whose card is open, or a stack of videos that share one spot. */
export interface Selection {
  kind: 'pin' | 'stack';
  position: LatLng;
  videos: FoundVideo[];
}

/** It lapses when the filters or the hidden channels change, since they may rule its videos out. */
export function useSelection(): [Selection | null, (selection: Selection | null) => void] {
  const rules = JSON.stringify([useSettings().filters, useHiddenChannels().data?.length ?? 0]);
  const [chosen, setChosen] = useState<{ selection: Selection; rules: string }>();
  if (chosen && chosen.rules !== rules) setChosen(undefined);
  return [
    chosen?.selection ?? null,
    (selection) => setChosen(selection ? { selection, rules } : undefined),
  ];
}
