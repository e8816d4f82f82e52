import { useMemo, useState, type ReactNode } from 'react';

import type { Rect } from '@/core/map/card-spots';
import { WORLD_CAMERA, type Insets } from '@/core/map/fit';
import { hitTest } from '@/core/map/hit-test';
import { toPins, type Pin } from '@/core/map/pin';
import { placeCards, type PlacedCard } from '@/core/map/place-cards';
import { viewContains, type Size } from '@/core/map/view';
import type { ViewChange } from '@/core/map/view-tracker';
import type { FoundVideo } from '@/core/search/narrow';
import { targetOf } from '@/core/search/subject';
import type { Explorer } from '@/data/search/explorer';
import { useServices } from '@/hooks/services';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMapScene } from '@/hooks/use-map-scene';
import { useSettings } from '@/hooks/use-settings';
import { useThrottledView } from '@/hooks/use-throttled-view';
import { useVideoMarks } from '@/hooks/use-video-marks';
import { useScheme } from '@/ui/scheme';

import { PinCard } from './pin-card';
import type { MapCamera } from './use-camera';
import { useExplored } from './use-explorer';
import type { MapActions } from './use-map-actions';
import { useTrailStops } from './use-trail-stops';

interface VideoMapProps {
  explorer: Explorer;
  camera: MapCamera;
  actions: MapActions;
  insets: Insets;
  onTilesFailingChange: (failing: boolean) => void;
}

const NO_VIDEOS: FoundVideo[] = [];
const UNMARKED = { saved: false, watched: false };
const CHIP: Size = { width: 200, height: 48 };
const BUTTONS: Size = { width: 64, height: 116 };

/** Room for "Search this area" and the buttons above the sheet, shown or not. */
function controlsOn({ width, height }: Size, { top, bottom }: Insets): Rect[] {
  return [
    { ...CHIP, x: (width - CHIP.width) / 2, y: top },
    { ...BUTTONS, x: width - BUTTONS.width, y: height - bottom - BUTTONS.height },
  ];
}

/** Remembers its last answer, so that cards stay put through a pan. */
function createCardPlacer(): typeof placeCards {
  let previous: PlacedCard[] = [];
  return (marks, view, options) => (previous = placeCards(marks, view, { ...options, previous }));
}

function useMarkedPins(videos: readonly FoundVideo[]): Pin[] {
  const marks = useVideoMarks(useMemo(() => videos.map(({ videoId }) => videoId), [videos]));
  return useMemo(() => toPins(videos, (id) => marks.get(id) ?? UNMARKED), [videos, marks]);
}

/** The only part of the screen that is rendered while the map moves. */
export function VideoMap({
  explorer,
  camera,
  actions,
  insets,
  ...props
}: VideoMapProps): ReactNode {
  const { Map } = useServices();
  const { selection, deselect } = actions;
  const { attach, onViewChange } = camera;
  const [view, followView] = useThrottledView();
  const found = useExplored(explorer, 'pins');
  const { subject } = useExplored(explorer, 'results');
  const { filters } = useSettings();

  const marker = useMemo(
    () => (subject?.kind === 'place' ? (targetOf(subject, filters).circle ?? subject.place) : null),
    [subject, filters],
  );
  const pins = useMarkedPins(found);
  const [selectedPin] = useMarkedPins(selection?.kind === 'pin' ? selection.videos : NO_VIDEOS);
  const { scene, marks } = useMapScene(view, {
    pins,
    trails: useTrailStops(),
    selectedPin,
    marker,
  });

  const [place] = useState(createCardPlacer);
  const cards = useMemo(() => {
    const placed = view ? place(marks, view, { insets, controls: controlsOn(view, insets) }) : [];
    return placed.map((card) => ({ ...card, element: <PinCard {...card.pin} /> }));
  }, [place, marks, view, insets]);

  function viewChanged(change: ViewChange): void {
    onViewChange(change);
    followView(change.view);
    const leftBehind = selection && !viewContains(change.view, selection.position);
    if (leftBehind && change.cause === 'user') deselect();
  }

  return (
    <Map
      {...props}
      ref={attach}
      initialCamera={WORLD_CAMERA}
      scheme={useScheme()}
      online={useIsOnline()}
      scene={scene}
      cards={cards}
      insets={insets}
      onViewChange={viewChanged}
      onPress={(position) => view && actions.press(hitTest(position, marks, view, insets))}
    />
  );
}
