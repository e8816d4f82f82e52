import { PALETTE } from '@/ui/palette';

import type { Drawing } from './marks';

const PINE = PALETTE.light.ink;
const CHALK = PALETTE.dark.ink;
const SIDE = 1024;

const HILL =
  'M-100 -10C-104 -70 -50 -96 0 -84C44 -74 62 -104 96 -66C128 -30 88 4 84 44' +
  'C80 90 24 100 -16 82C-52 66 -96 44 -100 -10Z';

function contours(x: number, y: number, turn: number): string {
  const rings = [0.7, 1.5, 2.3, 3.1, 3.9, 4.7].map(
    (scale) =>
      `<path d="${HILL}" transform="rotate(${turn + scale * 3}) scale(${scale})"
        stroke-width="${7 / scale}"/>`,
  );
  return `<g transform="translate(${x} ${y})" fill="none" stroke="${CHALK}" opacity="0.09">
    ${rings.join('')}
  </g>`;
}

const GROUND = `<linearGradient id="pine" x2="0" y2="1">
    <stop stop-color="#1E4133"/><stop offset="1" stop-color="${PINE}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#pine)"/>`;

const HILLS = contours(-420, -390, 10) + contours(470, 330, 140);

const TRAIL = `<path d="M0 300C-130 300 -250 290 -262 350S-90 420 -130 480S-300 540 -380 560"
    fill="none" stroke="${CHALK}" stroke-width="30" stroke-linecap="round"
    stroke-dasharray="44 56" stroke-dashoffset="-8"/>
  <ellipse cy="300" rx="66" ry="26" fill="${CHALK}"/>`;

const PIN = `<linearGradient id="blaze" x2="0" y2="1">
    <stop stop-color="${PALETTE.dark.accent}"/><stop offset="1" stop-color="#E2520F"/>
  </linearGradient>
  <path d="M-20 278C-84 186 -246 58 -246 -122A246 246 0 0 1 246 -122C246 58 84 186 20 278
    Q0 304 -20 278Z" fill="url(#blaze)"/>
  <path d="M-56 -212L102 -120L-56 -28Z" fill="#fff" stroke="#fff" stroke-width="40"
    stroke-linejoin="round"/>`;

function rounded(body: string): string {
  return `<clipPath id="tile"><rect x="-512" y="-512" width="1024" height="1024" rx="228"/></clipPath>
    <g clip-path="url(#tile)">${body}</g>`;
}

const FULL = GROUND + HILLS + TRAIL + PIN;

export const ICON: Drawing = { side: SIDE, body: FULL };

/** Android's masks keep only the middle two thirds. */
export const ADAPTIVE_ICON: Drawing = {
  side: SIDE,
  body: `${GROUND}<g transform="scale(0.667)">${HILLS + TRAIL + PIN}</g>`,
};

/** Small enough for the circle that Android crops a splash picture to. */
export const SPLASH: Drawing = {
  side: SIDE,
  body: `<g transform="scale(0.74)">${rounded(FULL)}</g>`,
};

export const FAVICON: Drawing = {
  side: SIDE,
  body: rounded(`${GROUND}<g transform="scale(1.3) translate(0 38)">${PIN}</g>`),
};
