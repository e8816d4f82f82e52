import { Asset } from 'expo-asset';
import type { Map as MapLibre } from 'maplibre-gl';

import { MARK_IMAGES } from '@/platform/mark-images';

/** Fetches every mark now, so that one first needed offline is already here. */
export function supplyMarkImages(map: MapLibre): void {
  const images = new Map(
    Object.entries(MARK_IMAGES).map(([name, asset]) => [
      name,
      Object.assign(new Image(), { src: Asset.fromModule(asset).uri }),
    ]),
  );
  map.setMissingStyleImageResolver(async (name) => {
    const image = images.get(name);
    if (!image) return;
    await image.decode();
    if (!map.hasImage(name)) map.addImage(name, image);
  });
}
