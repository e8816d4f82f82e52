import { sky } from './backdrops';
import { FESTIVE, LAMPLIGHT, type Brush } from './brush';
import { house } from './props';
import {
  box,
  disc,
  dot,
  faded,
  glow,
  mix,
  oval,
  placed,
  polar,
  rect,
  ring,
  shape,
  stroke,
  times,
  turned,
  type Shapes,
} from './svg';

const CHINA = '#fffaf0';
const HERB = '#3f9b46';

function table({ pick, chance }: Brush): Shapes {
  const top = pick(['#b9773f', '#1f6f78', '#d9583b', '#2b3a55', '#e9b44c', '#7fa88b']);
  const checks = [
    times(8, (at) => box(at * 44, 0, 22, 180)),
    times(5, (at) => box(0, at * 44, 320, 22)),
  ];
  return [
    rect(0, 0, 320, 180, top),
    chance(0.4)
      ? checks.map((stripes) => faded(0.14, shape(stripes, '#fff')))
      : stroke(
          times(5, (at) => `M0 ${at * 38 + 14}h320`),
          mix(top, '#000000', 0.18),
          1.5,
        ),
  ];
}

function plate(radius: number, rim: string): Shapes {
  return [
    faded(0.25, disc(4, 6, radius + 1, '#100')),
    disc(0, 0, radius, CHINA),
    ring(0, 0, radius * 0.92, rim, radius * 0.05),
    disc(0, 0, radius * 0.76, '#f3ead9'),
  ];
}

function sprinkle(
  { between }: Brush,
  count: number,
  reach: number,
  colour: string,
  size: number,
): Shapes {
  const dots = times(count, () => dot(...polar(reach * Math.sqrt(between(0, 1)), between(0, 1))));
  return stroke(dots, colour, size);
}

function sideDish(brush: Brush): Shapes {
  const colour = brush.pick(['#7a9a2e', '#e2452f', '#f29a2e']);
  return [
    plate(28, '#2a5caa'),
    sprinkle(brush, 12, 14, mix(colour, '#000000', 0.25), 10),
    sprinkle(brush, 7, 13, colour, 9),
  ];
}

export function noodles(brush: Brush): Shapes {
  const { between, pick } = brush;
  const egg = [oval(0, 0, 13, 17, CHINA), disc(0, 2, 8, '#f9a61a')];
  const strands = times(
    7,
    (at) => `M${-52 + at * 5} ${14 - at}a${34 - at * 4} ${32 - at * 4} 0 1 1 ${62 - at * 8} 14`,
  );
  return [
    table(brush),
    placed(36, between(30, 60), 1, sideDish(brush)),
    placed(292, between(120, 155), 1.1, sideDish(brush)),
    placed(
      between(145, 170),
      92,
      between(1, 1.15),
      faded(0.28, disc(5, 7, 81, '#100')),
      turned(
        between(-60, 60),
        disc(0, 0, 80, pick(['#1d2433', '#b92d24', '#f5efe2'])),
        ring(0, 0, 73, '#d9b36a', 1.5),
        disc(0, 0, 67, pick(['#d98a32', '#cf5a26', '#dfae68'])),
        turned(24, rect(-22, -76, 36, 38, '#1f3d2c', 2)),
        stroke(strands, '#c98f2e', 5.5),
        stroke(strands, '#ffe29a', 3.5),
        [-26, -2].map((x) =>
          placed(
            x,
            42 + x / 5,
            1,
            disc(0, 0, 18, '#a85a38'),
            disc(0, 0, 14.5, '#efbfa0'),
            stroke('M-7 2a7 7 0 1 1 8 6', '#cf8a68', 2),
          ),
        ),
        placed(42, -16, 1, egg),
        placed(40, 20, 1, turned(40, egg)),
        sprinkle(brush, 18, 18, HERB, 5),
        sprinkle(brush, 9, 16, '#b5e07a', 3.5),
        sprinkle(brush, 14, 58, '#b92d24', 2.5),
      ),
      stroke('M52 88L112-70M64 90L120-66', '#f0d3a0', 4.5),
    ),
  ];
}

export function grill(brush: Brush): Shapes {
  const { between, pick } = brush;
  const fish = [
    shape('M-58 0Q-25-22 38-3L58-13 53 0 58 13 38 3Q-25 22-58 0z', '#c9d2d6'),
    shape('M-58 0Q-25-22 38-3L58-13 53 0Q-10-4-58 0z', '#55738a'),
    stroke(
      times(5, (at) => `M${at * 11 - 24} ${at - 9}l-5 ${17 - at * 2}`),
      '#5b3418',
      2.4,
    ),
    disc(-46, -1, 2.8, CHINA),
    disc(-46, -1, 1.4, '#1d2433'),
  ];
  const lemon = [
    disc(0, 0, 14, '#f7c81e'),
    disc(0, 0, 11.5, '#fff6c4'),
    disc(0, 0, 10, '#fde25a'),
    stroke(
      times(8, (at) => `M0 0L${polar(10, at / 8).join(' ')}`),
      '#fff6c4',
      1.2,
    ),
  ];
  return [
    table(brush),
    placed(32, between(120, 150), 1.15, sideDish(brush)),
    placed(
      288,
      between(28, 50),
      1,
      faded(0.4, disc(0, 0, 24, '#fff')),
      disc(0, 0, 18, pick(['#7d1633', '#f3dc8a'])),
      stroke('M-12-5a13 13 0 0 1 9-8', '#fff', 2),
    ),
    stroke('M272 176v-62m-6-22v16q6 10 12 0v-16m-6 0v20', '#e4e8ea', 3),
    placed(
      between(148, 165),
      90,
      between(1, 1.12),
      plate(84, '#2a5caa'),
      turned(
        between(-40, 25),
        placed(
          -18,
          48,
          1,
          sprinkle(brush, 9, 16, '#2f7d3a', 14),
          sprinkle(brush, 8, 16, '#7cc04f', 9),
          sprinkle(brush, 3, 18, '#e2452f', 11),
        ),
        [-28, -2, 24].map((y) => placed(between(-5, 5), y, 1.05, fish)),
        placed(26, 50, 1, lemon),
        placed(8, -53, 0.9, lemon),
        sprinkle(brush, 26, 52, HERB, 2.4),
      ),
    ),
  ];
}

export function cafe(brush: Brush): Shapes {
  const { between, pick } = brush;
  const glaze = pick(['#2a5caa', '#d9583b', '#2f9c8a']);
  const tart = (): Shapes => [
    faded(0.2, disc(2, 3, 27, '#100')),
    stroke(
      times(14, (at) => dot(...polar(22, at / 14))),
      '#cf8a3c',
      10,
    ),
    disc(0, 0, 22, '#e8b062'),
    disc(0, 0, 18.5, '#ffd04d'),
    faded(0.55, sprinkle(brush, 6, 11, '#d9781e', 10)),
    sprinkle(brush, 5, 12, '#7a3812', 4.5),
  ];
  const turn = between(0, 1);
  return [
    table(brush),
    placed(
      between(95, 108),
      between(82, 100),
      1.05,
      plate(76, glaze),
      times(3, (at) => placed(...polar(32, turn + at / 3), 1, tart())),
    ),
    placed(
      between(240, 252),
      between(62, 112),
      1.05,
      plate(52, glaze),
      turned(between(-50, 60), rect(28, -6, 26, 12, glaze, 6)),
      faded(0.2, disc(3, 4, 37, '#100')),
      disc(0, 0, 36, glaze),
      disc(0, 0, 31, '#7a4019'),
      disc(0, 0, 27, '#bd7b3e'),
      shape('M0 20C-32-2-14-26 0-11C14-26 32-2 0 20z', '#fff3dc'),
      stroke('M0 11C-17-2-9-13 0-4C9-13 17-2 0 11', '#d9a569', 1.6),
    ),
  ];
}

export function market(brush: Brush): Shapes {
  const { between, pick, shadow } = brush;
  const crate = (x: number, y: number): Shapes => {
    const fruit = pick(['#e2452f', '#ff9a1f', '#f7d32e', '#7cc04f', '#8e4aa8']);
    return placed(
      x,
      y,
      1,
      stroke('M5-2h.1M14-2h.1M23-2h.1M32-2h.1', mix(fruit, '#000000', 0.18), 9.5),
      stroke('M9-8h.1M18.5-9h.1M28-8h.1M14-15h.1M23-15h.1', fruit, 9),
      rect(0, 0, 37, 15, '#d9a463'),
      rect(12, 3, 13, 8, '#2a2a35', 1),
    );
  };
  const stall = (): Shapes => {
    const stripes = (from: number): Shapes =>
      times(4, (at) => `M${from + at * 32} 44h16v26a1 1 0 0 1-16 0z`);
    return [
      rect(4, 60, 120, 120, mix('#5b3a24', shadow, 0.55)),
      glow(64, 92, 52, LAMPLIGHT),
      stroke('M64 70v16', shadow, 1),
      disc(64, 90, 4.5, '#fff6d0'),
      shape(stripes(0), pick(FESTIVE)),
      shape(stripes(16), CHINA),
      faded(0.12, rect(0, 44, 128, 18, '#100')),
      rect(2, 140, 124, 40, '#8a5a3b'),
      [128, 162].map((y) => times(3, (at) => crate(6 + at * 39.5, y))),
    ];
  };
  const left = between(-70, -10);
  return [
    sky(brush, 90),
    times(8, (at) => placed(at * 41, between(22, 36), 1.6, house(brush))),
    rect(0, 80, 320, 100, shadow),
    times(3, (at) => placed(left + at * 134, 0, 1, stall())),
  ];
}
