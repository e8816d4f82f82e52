import { createBrush, type Brush } from './pictures/brush';
import { beach, lighthouse, regatta } from './pictures/coasts';
import { fields, mountains, waterfall } from './pictures/countryside';
import { fair, fireworks, lanterns, parade } from './pictures/festivals';
import { cafe, grill, market, noodles } from './pictures/food';
import { castle, pagoda, palace } from './pictures/monuments';
import { guitar, stage } from './pictures/music';
import { pictureOf, type Scene } from './pictures/picture';
import { cycling, stadium } from './pictures/sports';
import { HEIGHT, markup, mirrored, WIDTH, type Shapes } from './pictures/svg';
import { bridge, harbour, oldTown, skyline, tram } from './pictures/towns';

const PAINTERS: Record<Scene, (brush: Brush) => Shapes> = {
  ...{ oldTown, harbour, skyline, bridge, tram, palace, castle, pagoda },
  ...{ beach, lighthouse, regatta, mountains, waterfall, fields },
  ...{ noodles, grill, cafe, market },
  ...{ fireworks, lanterns, parade, fair, stage, guitar, stadium, cycling },
};

/** A 16:9 illustration for any id, the same each time. A sample video's suits its title. */
export function thumbnailSvg(videoId: string): string {
  const { scene, light } = pictureOf(videoId);
  const brush = createBrush(videoId, light);
  const shapes = PAINTERS[scene](brush);
  // The guitar's scene has musical notes, which would read backwards.
  const isMirrored = scene !== 'guitar' && brush.chance(0.5);
  const body = (isMirrored ? mirrored : markup)(shapes).replace(/(\.\d)\d{2,}/g, '$1');
  const size = `width="${WIDTH * 4}" height="${HEIGHT * 4}" viewBox="0 0 ${WIDTH} ${HEIGHT}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;
}

export function thumbnailDataUri(videoId: string): string {
  return `data:image/svg+xml;base64,${btoa(thumbnailSvg(videoId))}`;
}
