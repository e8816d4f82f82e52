import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import type { MapCard } from '@/ports/map';

export function CardMarker({ map, card }: { map: MapLibre; card: MapCard }): ReactElement {
  const { position, anchor, box } = card;
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), anchor: 'top-left' }),
  );

  useLayoutEffect(() => {
    marker.setLngLat(position).setOffset([-anchor.x * box.width, -anchor.y * box.height]);
  }, [marker, position, anchor, box]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(<View style={[styles.box, box]}>{card.element}</View>, marker.getElement());
}

const styles = StyleSheet.create({ box: { pointerEvents: 'box-none' } });
