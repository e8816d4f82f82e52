import { Asset } from 'expo-asset';

import { MARK_PIXEL_RATIO } from '@/core/map/mark-image';
import { MARK_IMAGES } from '@/platform/mark-images';

/** By name. Each has one pixel for each of the screen's, so drawing it is a plain copy. */
export interface MarkBitmaps {
  byName: ReadonlyMap<string, ImageBitmap>;
  pixelRatio: number;
}

async function loadBitmap(asset: number, pixelRatio: number): Promise<ImageBitmap> {
  const image = Object.assign(new Image(), { src: Asset.fromModule(asset).uri });
  await image.decode();
  const scale = pixelRatio / MARK_PIXEL_RATIO;
  return createImageBitmap(image, {
    resizeWidth: Math.round(image.width * scale),
    resizeHeight: Math.round(image.height * scale),
    resizeQuality: 'high',
  });
}

async function loadBitmaps(pixelRatio: number): Promise<MarkBitmaps> {
  const named = Object.entries(MARK_IMAGES).map(
    async ([name, asset]) => [name, await loadBitmap(asset, pixelRatio)] as const,
  );
  return { byName: new Map(await Promise.all(named)), pixelRatio };
}

/** All maps share one load, so one that opens offline has its marks. A failed load is made again. */
export function createMarkLoader(): () => Promise<MarkBitmaps> {
  let loading: Promise<MarkBitmaps> | undefined;
  return () => {
    loading ??= loadBitmaps(window.devicePixelRatio);
    loading.catch(() => (loading = undefined));
    return loading;
  };
}
