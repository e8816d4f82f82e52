import { Resvg } from '@resvg/resvg-js';
import { crc32 } from 'node:zlib';

import { thumbnailSvg } from '../../dev/youtube/thumbnail';

const PICTURES = 16;
const drawn: Buffer[] = [];

/** One of a few bitmaps at YouTube's size. A page would have to draw an SVG on its own thread. */
export function thumbnailPng(videoId: string) {
  const picture = crc32(videoId) % PICTURES;
  return (drawn[picture] ??= new Resvg(thumbnailSvg(`picture${picture}`), {
    fitTo: { mode: 'width', value: 320 },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng());
}
