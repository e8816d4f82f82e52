import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { NO_INSETS, type Insets } from '@/core/map/fit';
import { size, useIsWide } from '@/ui/theme';

export const SHEET_STOPS = ['low', 'half', 'full'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];

type OnLayout = (event: LayoutChangeEvent) => void;

/** How the map, what floats at its top, and the sheet share the screen. */
export interface MapLayout {
  /** Then the sheet is a panel beside the map. */
  isWide: boolean;
  mapHeight: number;
  measureMap: OnLayout;
  measureTopBar: OnLayout;
  measureSheetHeader: OnLayout;
  stop: SheetStop;
  setStop: (stop: SheetStop) => void;
  /** The sheet's height at each stop. */
  snapPoints: number[];
  /** Follows the sheet's top edge through a drag. */
  sheetTop: SharedValue<number>;
  /** What covers the map now. */
  insets: Insets;
  /** What covers it with the sheet half open. */
  halfInsets: Insets;
}

const HALF_SHARE = 0.4;
const USUAL_TOP_BAR = 70;

function useHeight(estimate = 0): [number, OnLayout] {
  const [height, setHeight] = useState(estimate);
  return [height, ({ nativeEvent: { layout } }) => setHeight(layout.height)];
}

export function useMapLayout(): MapLayout {
  const { width, height } = useWindowDimensions();
  // On a phone that is turned, a sheet would leave room for neither the map nor a card.
  const isWide = useIsWide() || (width > height && width >= size.column);
  const [mapHeight, measureMap] = useHeight();
  const [top, measureTopBar] = useHeight(USUAL_TOP_BAR);
  const [headerHeight, measureSheetHeader] = useHeight();
  const [stop, setStop] = useState<SheetStop>('half');
  const sheetTop = useSharedValue(0);

  const half = Math.round(mapHeight * HALF_SHARE);
  const low = Math.min(headerHeight || half, half - 1);
  const full = Math.max(mapHeight - top, half + 1);
  const bottom = isWide ? 0 : stop === 'low' ? low : half;

  return {
    isWide,
    mapHeight,
    measureMap,
    measureTopBar,
    measureSheetHeader,
    stop,
    setStop,
    sheetTop,
    snapPoints: useMemo(() => [low, half, full], [low, half, full]),
    insets: useMemo(() => ({ ...NO_INSETS, top, bottom }), [top, bottom]),
    halfInsets: { ...NO_INSETS, top, bottom: isWide ? 0 : half },
  };
}
