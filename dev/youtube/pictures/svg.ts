export const WIDTH = 320;
export const HEIGHT = 180;

/** Markup, back to front. */
export type Shapes = string | false | Shapes[];

export function markup(shapes: Shapes): string {
  return Array.isArray(shapes) ? shapes.map(markup).join('') : shapes || '';
}

export const rect = (x: number, y: number, w: number, h: number, fill: string, r = 0): string =>
  r > 0
    ? `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${r}" fill="${fill}"/>`
    : shape(box(x, y, w, h), fill);

/** A rectangle as path data, so that many can share one element. */
export const box = (x: number, y: number, w: number, h: number): string =>
  `M${x} ${y}h${w}v${h}h${-w}z`;

export const disc = (x: number, y: number, r: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const ring = (x: number, y: number, r: number, colour: string, width: number): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const shape = (path: Shapes, fill: string): string =>
  `<path d="${markup(path)}" fill="${fill}"/>`;

export const stroke = (path: Shapes, colour: string, width: number): string =>
  `<path d="${markup(path)}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

/** Path data that a stroke's round cap turns into a dot. */
export const dot = (x: number, y: number): string => `M${x} ${y}h.1`;

export const faded = (opacity: number, ...shapes: Shapes[]): string =>
  `<g opacity="${opacity}">${markup(shapes)}</g>`;

export const placed = (x: number, y: number, scale: number, ...shapes: Shapes[]): string =>
  `<g transform="translate(${x} ${y}) scale(${scale.toFixed(2)})">${markup(shapes)}</g>`;

export const turned = (degrees: number, ...shapes: Shapes[]): string =>
  `<g transform="rotate(${degrees})">${markup(shapes)}</g>`;

export const mirrored = (...shapes: Shapes[]): string =>
  `<g transform="matrix(-1 0 0 1 ${WIDTH} 0)">${markup(shapes)}</g>`;

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The point at that distance from the origin, that many turns round. */
export function polar(distance: number, turns: number): [number, number] {
  const round = (value: number): number => Math.round(value * 10) / 10;
  const angle = turns * 2 * Math.PI;
  return [round(distance * Math.cos(angle)), round(distance * Math.sin(angle))];
}

/** Fills the picture's whole width, from one height to another, through the colours. */
export function wash(top: number, bottom: number, colours: readonly string[]): Shapes {
  const id = `wash${Math.round(top)}`;
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`,
    rect(0, top, WIDTH, bottom - top, `url(#${id})`),
  ];
}

export function glow(x: number, y: number, r: number, colour: string): Shapes {
  const id = `glow${Math.round(x)}-${Math.round(y)}`;
  return [
    `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity=".7"/>`,
    `<stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>`,
    disc(x, y, r, `url(#${id})`),
  ];
}

/** Takes and gives `#rrggbb`. */
function blend(first: string, second: string, channel: (a: number, b: number) => number): string {
  const channels = [1, 3, 5].map((at) => {
    const [a = 0, b = 0] = [first, second].map((colour) => parseInt(colour.slice(at, at + 2), 16));
    return Math.round(channel(a, b));
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const mix = (from: string, to: string, share: number): string =>
  blend(from, to, (a, b) => a + (b - a) * share);

export const underLight = (colour: string, light: string): string =>
  blend(colour, light, (a, b) => (a * b) / 255);
