import Maximize from 'lucide-react-native/icons/maximize';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { LatLng } from '@/core/geo';
import { cameraAt, fitPoints, NO_INSETS, ZOOM } from '@/core/map/fit';
import { hitTest } from '@/core/map/hit-test';
import type { Stop } from '@/core/map/marks';
import { toPins } from '@/core/map/pin';
import type { Size } from '@/core/map/view';
import type { ViewChange } from '@/core/map/view-tracker';
import type { VideoMarks, VideoSummary } from '@/core/video';
import { useServices } from '@/hooks/services';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMapScene } from '@/hooks/use-map-scene';
import { useThrottledView } from '@/hooks/use-throttled-view';
import type { MapHandle } from '@/ports/map';
import { IconButton } from '@/ui/icon-button';
import { useScheme } from '@/ui/scheme';
import { Text } from '@/ui/text';
import { floating, radius, space, themedStyles } from '@/ui/theme';

interface MiniMapProps<S extends Stop> {
  /** Numbered, and joined by a line. Memoise it, and `videos`: a new array is indexed afresh. */
  stops?: readonly S[];
  /** As category pins and clusters. Those with no position are left out. */
  videos?: readonly VideoSummary[];
  videoMarks?: ReadonlyMap<string, VideoMarks>;
  /** The stop or video to travel to. With none, or one that isn't on the map, all are shown. */
  currentId?: string | null;
  onStopPress?: (stop: S) => void;
  /** A pin's video, or all those that share one spot. */
  onVideosPress?: (videos: VideoSummary[]) => void;
  /** Must give it a height, or `flex`. */
  style: StyleProp<ViewStyle>;
}

const TRAVEL_MS = 1600;
const ABOVE_CREDITS = { ...NO_INSETS, bottom: space.lg };

/** A map that keeps its content in view until the user moves it. */
export function MiniMap<S extends Stop>({ style, ...props }: MiniMapProps<S>): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View style={[styles.frame, style]} onLayout={({ nativeEvent: { layout } }) => setSize(layout)}>
      {size && <FittedMap {...props} size={size} />}
    </View>
  );
}

function FittedMap<S extends Stop>({
  stops,
  videos,
  videoMarks,
  currentId = null,
  onStopPress,
  onVideosPress,
  size,
}: Omit<MiniMapProps<S>, 'style'> & { size: Size }): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const online = useIsOnline();
  const { Map } = useServices();
  const map = useRef<MapHandle>(null);
  const [view, followView] = useThrottledView();

  const pins = useMemo(
    () => toPins(videos ?? [], (id) => videoMarks?.get(id)),
    [videos, videoMarks],
  );
  const trails = useMemo(() => (stops ? [stops] : []), [stops]);
  const positions = useMemo(() => [...pins, ...trails.flat()], [pins, trails]);
  const overview = useMemo(
    () => fitPoints(positions, size, { insets: ABOVE_CREDITS }),
    [positions, size],
  );
  const selectedPin = pins.find(({ id }) => id === currentId);
  const currentStop = stops?.find(({ id }) => id === currentId);
  const { scene, marks } = useMapScene(view, { pins, trails, selectedPin, currentStop });

  // The user's own view lasts until the next stop.
  const [wandering, setWandering] = useState<{ fromId: string | null } | null>(null);
  if (wandering && wandering.fromId !== currentId) setWandering(null);
  const wander = (): void => setWandering((already) => already ?? { fromId: currentId });

  const current = currentStop ?? selectedPin;
  const { lat, lng, zoom } = current
    ? cameraAt(current, Math.max(overview.zoom, ZOOM.town))
    : overview;
  const durationMs = current && TRAVEL_MS;
  useEffect(() => {
    if (!wandering) map.current?.moveTo({ lat, lng, zoom }, durationMs);
  }, [lat, lng, zoom, durationMs, wandering]);

  function follow(change: ViewChange): void {
    followView(change.view);
    if (change.cause === 'user') wander();
  }

  function press(position: LatLng): void {
    const hit = view && hitTest(position, marks, view);
    if (hit?.kind === 'stop') onStopPress?.(hit.stop);
    if (hit?.kind === 'pin') onVideosPress?.([hit.pin.video]);
    if (hit?.kind === 'stack') onVideosPress?.(hit.pins.map(({ video }) => video));
    if (hit?.kind === 'cluster') {
      wander();
      map.current?.moveTo(hit.camera);
    }
  }

  return (
    <>
      <Map
        ref={map}
        embedded
        initialCamera={{ lat, lng, zoom }}
        scheme={scheme}
        online={online}
        scene={scene}
        onViewChange={follow}
        onPress={press}
      />
      {positions.length === 0 && (
        <Text variant="caption" centered style={[styles.floating, styles.note]}>
          Nothing here has a map position yet
        </Text>
      )}
      {wandering && (
        <IconButton
          label="Recentre map"
          icon={Maximize}
          onPress={() => setWandering(null)}
          style={[styles.floating, styles.recentre]}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.fill },
  floating: {
    ...floating,
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  note: {
    alignSelf: 'center',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  recentre: { top: space.sm, right: space.sm },
}));
