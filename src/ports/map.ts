import type { ComponentType, ReactElement, Ref } from 'react';

import type { LatLng } from '@/core/geo';
import type { CardFrame } from '@/core/map/card-spots';
import type { Insets } from '@/core/map/fit';
import type { Scene } from '@/core/map/scene';
import type { Camera } from '@/core/map/view';
import type { ViewChange } from '@/core/map/view-tracker';
import type { Scheme } from '@/core/scheme';

/** For each scheme, a basemap style's address or the style itself. */
export type MapStyles = Record<Scheme, string | object>;

export const FLIGHT_MS = 900;

export interface MapHandle {
  /** Flies there. It jumps when the duration is 0, or the user prefers reduced motion. */
  moveTo: (camera: Camera, durationMs?: number) => void;
}

export interface MapCard extends CardFrame {
  /** Fills the frame's content box, which is the size of a card. */
  element: ReactElement;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  scheme: Scheme;
  scene: Scene;
  cards?: readonly MapCard[];
  /** Keeps the logo and the attribution in sight. It never moves the camera. */
  insets?: Insets;
  /** For a map inside a scrolling screen, while the main map is still mounted. */
  embedded?: boolean;
  /** A basemap that failed is tried again when this turns true. */
  online: boolean;
  /** Called once the map has a size, and then on every frame of a move. */
  onViewChange?: (change: ViewChange) => void;
  /** A press anywhere but on a card. */
  onPress?: (position: LatLng) => void;
  onTilesFailingChange?: (failing: boolean) => void;
}

/** Fills its parent. North is always up. */
export type MapComponent = ComponentType<MapProps>;
