import { Asset } from 'expo-asset';
import type { Map as MapLibre } from 'maplibre-gl';

import { MARK_PIXEL_RATIO } from '@/core/map/mark-image';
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
    // Each change of marks copies their images into every tile, so they get no spare pixels.
    const scale = Math.min(1, window.devicePixelRatio / MARK_PIXEL_RATIO);
    const sized = await createImageBitmap(image, {
      resizeWidth: Math.round(image.width * scale),
      resizeHeight: Math.round(image.height * scale),
      resizeQuality: 'high',
    });
    if (!map.hasImage(name)) map.addImage(name, sized, { pixelRatio: sized.width / image.width });
  });
}
