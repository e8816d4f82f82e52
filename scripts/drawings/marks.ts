import * as lucide from 'lucide-static';

import { DIGITS, MARKER_HEAD, PIN_RADIUS, type PinCategory } from '@/core/map/mark-image';
import { CATEGORY_COLORS, PALETTE } from '@/ui/palette';

/** SVG elements around the origin, and the side of the square that holds them. */
export interface Drawing {
  side: number;
  body: string;
}

// A white rim sets every mark off from both basemaps, so one set serves light and dark.
const { ink, accent } = PALETTE.light;
const GLOW = PALETTE.dark.accent;

const ICONS: Record<PinCategory, string> = {
  travel: lucide.Plane,
  food: lucide.Utensils,
  events: lucide.Ticket,
  sports: lucide.Trophy,
  music: lucide.Music,
  nature: lucide.Trees,
  live: lucide.Radio,
  video: lucide.Play,
};

const SHADOW = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dx="0" dy="1" stdDeviation="1.3" flood-color="#000" flood-opacity="0.35"/>
</filter>`;

function icon(svg: string, size: number, { fill = 'none', weight = 2.2 } = {}): string {
  return `<g transform="scale(${size / 24}) translate(-12 -12)" fill="${fill}" stroke="#fff"
    stroke-width="${weight}" stroke-linecap="round" stroke-linejoin="round">
    ${svg.replace(/<\/?svg[^>]*>/g, '')}
  </g>`;
}

function disc(radius: number, color: string): string {
  return `${SHADOW}<circle r="${radius}" fill="#fff" filter="url(#shadow)"/>
    <circle r="${radius - 2}" fill="${color}"/>`;
}

function badge(y: number, color: string, glyph: string): Drawing {
  const body = `<g transform="translate(13.5 ${y})">
    <circle r="8.5" fill="#fff"/><circle r="7" fill="${color}"/>${glyph}
  </g>`;
  return { side: 46, body };
}

function countBadge(width: number): Drawing {
  const body = `<rect x="${1 - width / 2}" y="-13.5" width="${width - 2}" height="27" rx="13.5"
    fill="${ink}" stroke="#fff" stroke-width="2"/>`;
  return { side: 42, body };
}

const pins = (Object.keys(ICONS) as PinCategory[]).map((category): [string, Drawing] => [
  `pin-${category}`,
  { side: 46, body: disc(PIN_RADIUS, CATEGORY_COLORS[category]) + icon(ICONS[category], 17) },
]);

const digits = DIGITS.map((digit): [string, Drawing] => [
  `digit-${digit}`,
  {
    side: 14,
    body: `<text y="4.9" font-family="Bitter" font-weight="700" font-size="14" fill="#fff"
      text-anchor="middle">${digit.toUpperCase()}</text>`,
  },
]);

export const MARKS: Record<string, Drawing> = {
  ...Object.fromEntries([...pins, ...digits]),
  count: countBadge(29),
  'count-wide': countBadge(40),
  stop: { side: 40, body: disc(14, accent) },
  saved: badge(-12.5, accent, icon(lucide.Bookmark, 9, { fill: '#fff' })),
  watched: badge(12.5, ink, icon(lucide.Eye, 10, { weight: 3 })),
  selected: {
    side: 50,
    body: `<circle r="24" fill="${GLOW}" opacity="0.35"/><circle r="19" fill="${accent}"/>`,
  },
  marker: {
    side: 84,
    body: `${SHADOW}<ellipse rx="5" ry="2" fill="#000" opacity="0.3"/>
      <path d="M0 -1C-3 -7 -13 -15 -13 -${MARKER_HEAD}A13 13 0 0 1 13 -${MARKER_HEAD}C13 -15 3 -7 0 -1Z" fill="${accent}"
        stroke="#fff" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>
      <circle cy="-${MARKER_HEAD}" r="4.5" fill="#fff"/>`,
  },
};
