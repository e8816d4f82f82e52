import { sky } from './backdrops';
import { LAMPLIGHT, type Brush } from './brush';
import { confetti } from './festivals';
import { crowd, garland, towers } from './props';
import {
  disc,
  faded,
  glow,
  mix,
  oval,
  placed,
  rect,
  ring,
  shape,
  stroke,
  times,
  turned,
  wash,
  type Shapes,
} from './svg';

const BLACK = '#0c0820';
const GELS = [
  ['#ff3d9a', '#5ad1ff'],
  ['#ff8c2e', '#ffd84d'],
  ['#7a5cff', '#3df0d0'],
  ['#2e8bff', '#ff7ad9'],
] as const;

export function stage(brush: Brush): Shapes {
  const { between, pick } = brush;
  const [main, second] = pick(GELS);
  const body = [
    disc(0, -45, 5, BLACK),
    stroke('M0-34v12', BLACK, 11),
    stroke('M-3-20L-7 0M3-20L8 0', BLACK, 5),
  ];
  const guitarist = [body, oval(-4, -22, 9, 6, BLACK), stroke('M0-24l22-11M4-35l10 6', BLACK, 2.6)];
  const singer = [
    body,
    stroke('M4-36l9-8 3-11M-4-35l-8 3 3-9', BLACK, 3.4),
    stroke('M-12 0v-42', BLACK, 1.2),
  ];
  return [
    wash(0, 180, [BLACK, mix(main, BLACK, 0.35), BLACK]),
    glow(160, 96, 120, main),
    glow(160, 98, 62, '#ffffff'),
    faded(0.7, ring(160, 88, between(44, 56), second, 2.5)),
    times(6, (at) =>
      placed(
        at * 56 + 20,
        10,
        1,
        faded(
          0.26,
          turned((at - 2.5) * between(2, 15), shape('M-3 0h6l26 170h-58z', at % 2 ? main : second)),
        ),
        disc(0, 0, 4.5, '#fff'),
      ),
    ),
    rect(0, 0, 320, 7, BLACK),
    rect(30, 128, 260, 8, BLACK),
    placed(between(80, 105), 128, 1, guitarist),
    placed(160, 128, 1.2, singer),
    placed(between(215, 240), 128, 1, guitarist),
    brush.chance(0.5) && confetti(brush),
    crowd(brush, 160, '#050310'),
  ];
}

export function guitar(brush: Brush): Shapes {
  const { between, pick, distant, shaded, shadow } = brush;
  const outline =
    'M0-36C26-36 26-16 21-4C18 6 34 12 34 30C34 62-34 62-34 30C-34 12-18 6-21-4C-26-16-26-36 0-36z';
  const bulb = (): Shapes => [faded(0.3, disc(0, 5, 8, LAMPLIGHT)), disc(0, 5, 3.2, '#fff3c4')];
  const notes = [
    oval(0, 0, 4.5, 3.4, '#fff'),
    oval(14, -3, 4.5, 3.4, '#fff'),
    stroke('M3.5 0v-18l14-3v18', '#fff', 2),
  ];
  return [
    sky(brush, 135, 255),
    towers(brush, 150, 72, distant('#3d5878', 0.45), distant('#ffe9b8', 0.2)),
    rect(0, 146, 320, 34, shaded('#b5603c')),
    rect(0, 142, 320, 7, shaded('#f0d9b5')),
    garland(shadow, [between(0, 14), between(6, 30)], 9, bulb),
    placed(
      between(85, 115),
      122,
      1.1,
      turned(
        between(22, 42),
        placed(-5, 2, 1, shape(outline, '#5b2a14')),
        shape(outline, pick(['#f0b35a', '#e08a3c', '#cf4a2e'])),
        stroke(outline, '#fff0cf', 1.4),
        ring(0, -4, 13, '#7a3812', 1.5),
        disc(0, -4, 10, '#2a140a'),
        rect(-4.5, -92, 9, 80, '#3d2012'),
        rect(-7, -110, 14, 21, '#7a3812', 3),
        rect(-13, 27, 26, 6, '#3d2012', 2),
        stroke('M-2.5 30V-100M0 30V-104M2.5 30V-100', '#fff0cf', 0.5),
      ),
    ),
    faded(
      0.9,
      [205, 262].map((x) => placed(x, between(78, 118), between(0.8, 1.2), notes)),
    ),
  ];
}
