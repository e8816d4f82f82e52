// Draws the app's icons and the map's marks into assets/. Run it after changing a drawing or one
// of its colours, and commit the pictures.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { MARK_PIXEL_RATIO } from '@/core/map/mark-image';

import { ADAPTIVE_ICON, FAVICON, ICON, SPLASH } from './drawings/app-icon';
import { MARKS, type Drawing } from './drawings/marks';

const ASSETS = path.join(__dirname, '../assets');
const FONT = require.resolve('@expo-google-fonts/bitter/700Bold/Bitter_700Bold.ttf');

function draw(name: string, { side, body }: Drawing, pixels = side): void {
  const viewBox = [-side / 2, -side / 2, side, side].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;
  const picture = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { fontFiles: [FONT], loadSystemFonts: false },
  });
  writeFileSync(path.join(ASSETS, `${name}.png`), picture.render().asPng());
}

mkdirSync(path.join(ASSETS, 'marks'), { recursive: true });
draw('icon', ICON);
draw('adaptive-icon', ADAPTIVE_ICON);
draw('splash', SPLASH);
draw('favicon', FAVICON, 96);
for (const [name, mark] of Object.entries(MARKS)) {
  draw(`marks/${name}`, mark, mark.side * MARK_PIXEL_RATIO);
}
