import type { Video } from '../catalogue';
import type { World } from './resource';

const SIZES = [
  ['default', 'default', 120, 90],
  ['medium', 'mqdefault', 320, 180],
  ['high', 'hqdefault', 480, 360],
  ['standard', 'sddefault', 640, 480],
  ['maxres', 'maxresdefault', 1280, 720],
] as const;

export const THUMBNAIL_FIELDS = `thumbnails(${SIZES.map(([name]) => `${name}(url,width,height)`).join()})`;

export function thumbnailsOf(
  video: Video | undefined,
  world: World,
  sizes: number = SIZES.length,
): object {
  if (!video?.hasThumbnails || video.isPrivate) return {};
  const suffix = video.broadcast === 'live' ? '_live' : '';
  const ownUrl = world.thumbnailUrl?.(video.id);
  return Object.fromEntries(
    SIZES.slice(0, sizes).map(([name, file, width, height]) => [
      name,
      { url: ownUrl ?? `https://i.ytimg.com/vi/${video.id}/${file}${suffix}.jpg`, width, height },
    ]),
  );
}
