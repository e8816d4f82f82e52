import { useMemo, useState, type ReactNode } from 'react';

import type { Rect } from '@/core/map/card-spots';
import { WORLD_CAMERA, type Insets } from '@/core/map/fit';
import { hitTest } from '@/core/map/hit-test';
import { placeCards, type PlacedCard } from '@/core/map/place-cards';
import { viewContains, type Size } from '@/core/map/view';
import type { ViewChange } from '@/core/map/view-tracker';
import type { Explorer } from '@/data/search/explorer';
import { useServices } from '@/hooks/services';
import { useDebounced } from '@/hooks/use-debounced';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMapScene, type MapContent } from '@/hooks/use-map-scene';
import { useThrottledView } from '@/hooks/use-throttled-view';
import { useScheme } from '@/ui/scheme';

import { PinCard } from './pin-card';
import type { MapCamera } from './use-camera';
import type { MapActions } from './use-map-actions';
import { useMapContent } from './use-map-content';
import type { TrailStop } from './use-trail-stops';

interface VideoMapProps {
  explorer: Explorer;
  camera: MapCamera;
  actions: MapActions;
  insets: Insets;
  onTilesFailingChange: (failing: boolean) => void;
}

const AT_REST_MS = 250;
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

interface MovingMapProps extends Omit<VideoMapProps, 'explorer'> {
  content: MapContent<TrailStop>;
}

/** The only part of the screen that is rendered for a move's sake. */
function MovingMap({ content, camera, actions, insets, ...props }: MovingMapProps): ReactNode {
  const { Map } = useServices();
  const { selection, deselect } = actions;
  const { attach, onViewChange } = camera;
  const [view, followView] = useThrottledView();
  const { scene, marks } = useMapScene(view, content);

  const [place] = useState(createCardPlacer);
  const [viewAtRest] = useDebounced(view, AT_REST_MS);
  const isMoving = view !== viewAtRest;
  const cards = useMemo(() => {
    const placed = view
      ? place(marks, view, { insets, controls: controlsOn(view, insets), isMoving })
      : [];
    return placed.map((card) => ({
      ...card,
      element: <PinCard {...card.pin} anchor={card.anchor} />,
    }));
  }, [place, marks, view, insets, isMoving]);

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

export function VideoMap({ explorer, ...props }: VideoMapProps): ReactNode {
  return <MovingMap {...props} content={useMapContent(explorer, props.actions.selection)} />;
}
