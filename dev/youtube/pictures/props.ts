import { FESTIVE, type Brush } from './brush';
import {
  box,
  dot,
  faded,
  HEIGHT,
  oval,
  placed,
  rect,
  shape,
  stroke,
  times,
  turned,
  WIDTH,
  type Shapes,
} from './svg';

export const WALLS = ['#fbf1dc', '#f6c85f', '#f29e7c', '#fdfaf2', '#9fcfd8', '#f4b6b0', '#f7e0a3'];

/** Path data for a doorway or window with a round top, from its bottom left corner. */
export const arch = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}v${width / 2 - height}a1 1 0 0 1 ${width} 0V${y}z`;

export function pines(
  brush: Brush,
  [from, to]: [number, number],
  y: number,
  height: number,
  fill: string,
): Shapes {
  const count = Math.ceil(((to - from) / height) * 2.6);
  const trees = times(count, (index) => {
    const unit = Math.round((height / 9) * brush.between(6.5, 11)) / 10;
    const steps = [
      1.6, 3.5, -0.7, 0, 1.5, 3, -0.8, 0, 1.6, 3.5, -6.4, 0, 1.6, -3.5, -0.8, 0, 1.5, -3, -0.7, 0,
    ];
    const x = from + ((to - from) * (index + brush.between(0, 0.8))) / count;
    return `M${x} ${y - unit * 10}l${steps.map((step) => (step * unit).toFixed(1)).join(' ')}z`;
  });
  return shape(trees, fill);
}

export function tree({ lit, shaded }: Brush, leaves = '#4f9d57'): Shapes {
  return [
    rect(-1.5, -12, 3, 12, shaded('#6b4a34')),
    stroke([dot(-7, -16), dot(7, -16), dot(0, -23)], shaded(leaves), 18),
    stroke([dot(6, -19), dot(1, -25)], lit(leaves), 13),
  ];
}

export function palm({ shaded, lit }: Brush): Shapes {
  const fronds = [-205, -165, -125, -80, -40, 0, 35].map((angle, index) =>
    turned(angle, shape('M0 0Q22-15 46 5Q22-3 0 0', (index % 2 ? lit : shaded)('#1f8a54'))),
  );
  return [
    shape('M-4 0Q-2-55 20-92h4Q5-52 5 0z', shaded('#8a5a3b')),
    placed(22, -92, 1, fronds, stroke([dot(-2, 4), dot(3, 4)], shaded('#5b3a24'), 5)),
  ];
}

export function house({ pick, lit, shaded, window }: Brush): Shapes {
  const wall = pick(WALLS);
  return [
    rect(0, 0, 26, 40, lit(wall)),
    rect(0, 0, 6, 40, shaded(wall)),
    shape('M-2 1l6-9h18l6 9z', lit(pick(['#d4572f', '#c2452d', '#e2733c']))),
    shape('M9 5h4v6H9zm9 0h4v6h-4zM9 16h4v6H9zm9 0h4v6h-4z', window),
  ];
}

export function sailboat({ lit, shaded }: Brush, jib = '#ff6b4a'): Shapes {
  return [
    faded(0.2, oval(0, 6, 19, 2, '#001')),
    shape('M-1-3V-40Q-14-24-16-3z', lit('#ffffff')),
    shape('M1-3V-36Q17-22 17-3z', lit(jib)),
    shape('M-18-1h38l-7 6h-27z', shaded('#24405e')),
  ];
}

/** A row of office blocks across the picture. */
export function towers(
  { between, chance }: Brush,
  y: number,
  tallest: number,
  fill: string,
  windows?: string,
): Shapes {
  const blocks = times(14, (index) => {
    const centrality = 1 - Math.abs(index - 5) / 11;
    const height = Math.round(tallest * centrality * between(0.45, 1));
    return { x: Math.round(index * 23 + between(-4, 3)), top: y - height, height };
  });
  const outlines = blocks.map(({ x, top, height }) => [
    box(x, top, 21, height),
    chance(0.5) && box(x + 5, top - 5, 11, 5),
    chance(0.3) && box(x + 10, top - 16, 1.2, 16),
  ]);
  const panes = (): Shapes =>
    blocks.map(({ x, top, height }) =>
      times(
        Math.floor(height / 7) * 3 - 3,
        (at) => chance(0.55) && `M${x + 4 + (at % 3) * 6} ${top + 6 + Math.floor(at / 3) * 7}h1`,
      ),
    );
  return [shape(outlines, fill), windows ? stroke(panes(), windows, 2.2) : false];
}

export function crowd({ between, chance }: Brush, y: number, fill: string): Shapes {
  const people = times(
    17,
    (index) => [Math.round(index * 20 + between(-5, 5)), Math.round(y + between(-5, 6))] as const,
  );
  const arms = people.map(([x, top]) =>
    [-1, 1].map(
      (side) => chance(0.3) && `M${x + side * 8} ${top + 14}l${side * 5}-12 ${between(-3, 3)}-13`,
    ),
  );
  return [
    stroke(
      people.map(([x, top]) => dot(x, top)),
      fill,
      11,
    ),
    stroke(
      people.map(([x, top]) => `M${x} ${top + 17}V${HEIGHT + 20}`),
      fill,
      23,
    ),
    stroke(arms, fill, 3.6),
  ];
}

/** A sagging cord across the picture, with something hung at each step. */
export function garland(
  cord: string,
  [left, right]: [number, number],
  count: number,
  hang: (colour: string) => Shapes,
): Shapes {
  const sag = 22;
  return [
    stroke(`M0 ${left}Q160 ${(left + right) / 2 + 2 * sag} ${WIDTH} ${right}`, cord, 0.8),
    times(count, (index) => {
      const along = (index + 0.5) / count;
      const y = left + (right - left) * along + 4 * sag * along * (1 - along);
      return placed(along * WIDTH, y, 1, hang(FESTIVE[(index + count) % FESTIVE.length] ?? cord));
    }),
  ];
}
