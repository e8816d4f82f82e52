import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LatLng } from '@/core/geo';
import { fitPoints } from '@/core/map/fit';
import { viewContains } from '@/core/map/view';
import { readTrailPaths } from '@/data/library/trail-paths';
import { useServices } from '@/hooks/services';
import { useSettings } from '@/hooks/use-settings';
import { useTrails } from '@/hooks/use-trails';
import { space } from '@/ui/theme';
import { showToast, showWriteFailure } from '@/ui/toast';

import { LocateButton } from './locate-button';
import { RoundButton } from './round-button';
import type { MapCamera } from './use-camera';
import type { MapLayout } from './use-map-layout';

interface MapButtonsProps {
  camera: MapCamera;
  layout: MapLayout;
  onLocated: (position: LatLng) => void;
}

/** Left out until there is a Trail to show. */
function TrailsSwitch({ camera, layout }: Omit<MapButtonsProps, 'onLocated'>): ReactNode {
  const { db, settings } = useServices();
  const { showTrailsOnMap } = useSettings();
  const hasTrails = useTrails().data?.some(({ itemCount }) => itemCount > 0);

  async function toggle(): Promise<void> {
    await settings.update({ showTrailsOnMap: !showTrailsOnMap });
    if (showTrailsOnMap) return;
    const stops = (await readTrailPaths(db)).flatMap((path) => path.stops);
    const view = camera.view();
    if (stops.length === 0) showToast('Nothing in your Trails has a map position yet.');
    else if (view && !stops.some((stop) => viewContains(view, stop))) {
      camera.flyTo(fitPoints(stops, view, { insets: layout.insets }));
    }
  }

  if (!hasTrails) return null;
  return (
    <RoundButton
      label="Show Trails on the map"
      icon={Route}
      checked={showTrailsOnMap}
      onPress={() => toggle().catch(showWriteFailure)}
    />
  );
}

/** They ride just above the sheet, until it rises past half way and covers them. */
export function MapButtons({ camera, layout, onLocated }: MapButtonsProps): ReactNode {
  const { mapHeight, sheetTop } = layout;
  const marginRight = useSafeAreaInsets().right;
  const highest = layout.halfInsets.bottom;
  const riding = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(mapHeight - sheetTop.get(), highest) }],
  }));
  return (
    <Animated.View style={[styles.buttons, { marginRight }, riding]}>
      <TrailsSwitch camera={camera} layout={layout} />
      <LocateButton onLocated={onLocated} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
