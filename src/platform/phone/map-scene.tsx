import { FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { memo, type JSXElementConstructor, type ReactElement } from 'react';

import type { SceneSource } from '@/core/map/scene';
import type { Scheme } from '@/core/scheme';
import { sceneLayers, type SceneLayer } from '@/platform/map-layers';

const LAYER_COMPONENTS: Record<
  SceneLayer['type'],
  JSXElementConstructor<{ id: string; style: object }>
> = {
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

/** Mapbox's components take layout and paint together, with `line-width` as `lineWidth`. */
function layerStyle({ layout, paint }: SceneLayer): object {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

interface SourceLayersProps {
  source: SceneSource;
  shape: FeatureCollection;
  scheme: Scheme;
}

/** Memoised, since a source serialises its whole shape on every render. */
export const SourceLayers = memo(function SourceLayers({
  source,
  shape,
  scheme,
}: SourceLayersProps): ReactElement {
  return (
    <ShapeSource id={source} shape={shape}>
      {/* A source hands its id only to its direct children. */}
      {sceneLayers(source, scheme).map((layer) => {
        const Layer = LAYER_COMPONENTS[layer.type];
        return <Layer key={layer.id} id={layer.id} style={layerStyle(layer)} />;
      })}
    </ShapeSource>
  );
});
