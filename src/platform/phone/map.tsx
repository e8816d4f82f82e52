import {
  Camera,
  Images,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  type CameraStop,
  type MapState,
} from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { NO_INSETS, ZOOM } from '@/core/map/fit';
import { fromPosition, toPosition } from '@/core/map/geojson';
import { SCENE_SOURCES } from '@/core/map/scene';
import type { Camera as MapCamera } from '@/core/map/view';
import { MapFrame } from '@/platform/map-frame';
import { MARK_IMAGES } from '@/platform/mark-images';
import { useMapReports } from '@/platform/use-map-reports';
import { FLIGHT_MS, type MapComponent, type MapProps, type MapStyles } from '@/ports/map';

import { SourceLayers } from './map-scene';
import { useMapStyle } from './use-map-style';

const STREET_STYLES: MapStyles = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

const NO_TOKEN = 'No map: EXPO_PUBLIC_MAPBOX_TOKEN is missing. Set it and rebuild.';

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

function toStop(camera: MapCamera): CameraStop {
  return { centerCoordinate: toPosition(camera), zoomLevel: camera.zoom };
}

/** Android crashes on any call made before it has a token, the telemetry call included. */
function useMapboxReady(token: string | null): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (token === null) return;
    void setAccessToken(token).then(() => {
      setTelemetryEnabled(false);
      setReady(true);
    });
  }, [token]);
  return ready;
}

interface PhoneMapProps extends MapProps {
  token: string | null;
  styles: MapStyles;
}

function PhoneMap({ ref, token, styles, ...props }: PhoneMapProps): ReactElement {
  const { scene, scheme, cards, insets = NO_INSETS, embedded = false } = props;
  const ready = useMapboxReady(token);
  const reports = useMapReports(props);
  const styleProps = useMapStyle(styles, props, reports.basemap);
  const camera = useRef<Camera>(null);
  const wasGesturing = useRef(false);
  const [openingCamera, setOpeningCamera] = useState(props.initialCamera);

  useImperativeHandle(
    ref,
    () => ({
      async moveTo(target, durationMs = FLIGHT_MS) {
        const jump = durationMs === 0 || (await AccessibilityInfo.isReduceMotionEnabled());
        reports.steer('app');
        if (camera.current) {
          camera.current.setCamera({
            ...toStop(target),
            animationMode: jump ? 'none' : 'flyTo',
            animationDuration: jump ? 0 : durationMs,
          });
        } else {
          setOpeningCamera(target);
          reports.view(target);
        }
      },
    }),
    [reports],
  );

  function reportCamera({ properties, gestures }: MapState): void {
    // The flag can stay on after the finger lifts, so only its turning on means anything.
    if (gestures.isGestureActive && !wasGesturing.current) reports.steer('user');
    wasGesturing.current = gestures.isGestureActive;
    reports.view({ ...fromPosition(properties.center), zoom: properties.zoom });
  }

  const logo = { bottom: insets.bottom + ORNAMENT_MARGIN, left: insets.left + ORNAMENT_MARGIN };
  return (
    <MapFrame
      scheme={scheme}
      insets={insets}
      notice={token === null ? NO_TOKEN : null}
      onSize={reports.view}
    >
      {ready && (
        <MapView
          {...styleProps}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={scene.summary}
          projection="mercator"
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={logo}
          attributionPosition={{ ...logo, left: logo.left + LOGO_WIDTH }}
          surfaceView={!embedded}
          requestDisallowInterceptTouchEvent={embedded}
          // A double tap zooms without counting as a gesture.
          onTouchStart={() => reports.steer('user')}
          onCameraChanged={reportCamera}
          onPress={({ geometry }) => reports.press(fromPosition(geometry.coordinates))}
        >
          <Camera
            ref={camera}
            defaultSettings={toStop(openingCamera)}
            minZoomLevel={ZOOM.min}
            maxZoomLevel={ZOOM.max}
          />
          <Images images={MARK_IMAGES} />
          {SCENE_SOURCES.map((source) => (
            <SourceLayers key={source} source={source} shape={scene[source]} scheme={scheme} />
          ))}
          {cards?.map(({ id, position, anchor, box, element }) => (
            <MarkerView key={id} coordinate={toPosition(position)} anchor={anchor} allowOverlap>
              <View style={box} onTouchStart={(event) => event.stopPropagation()}>
                {element}
              </View>
            </MarkerView>
          ))}
        </MapView>
      )}
    </MapFrame>
  );
}

export function createPhoneMap(
  token: string | null,
  styles: MapStyles = STREET_STYLES,
): MapComponent {
  return function StyledMap(props) {
    return <PhoneMap {...props} token={token?.trim() || null} styles={styles} />;
  };
}
