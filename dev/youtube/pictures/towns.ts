import { birds, hills, sky, water } from './backdrops';
import { LAMPLIGHT, type Brush } from './brush';
import { arch, house, sailboat, towers, tree, WALLS } from './props';
import {
  box,
  disc,
  faded,
  glow,
  mirrored,
  oval,
  placed,
  rect,
  shape,
  stroke,
  times,
  type Shapes,
} from './svg';

function belfry({ lit, shaded, window }: Brush): Shapes {
  return [
    rect(-9, -44, 18, 70, lit('#fbf3e0')),
    rect(-9, -44, 5, 70, shaded('#fbf3e0')),
    shape('M-11-43Q-9-56-1-60L0-70L1-60Q9-56 11-43z', lit('#c2452d')),
    shape(arch(-1, -27, 6, 12), window),
    disc(2, -17, 3, shaded('#c9a45c')),
  ];
}

export function oldTown(brush: Brush): Shapes {
  const { between, distant } = brush;
  const slope = between(3, 7);
  const row = (y: number, scale: number): Shapes =>
    times(Math.ceil(12.5 / scale), (index) =>
      placed(
        index * 26 * scale - 4,
        y + index * slope * scale + between(-7, 7),
        scale,
        house(brush),
      ),
    );
  return [
    sky(brush, 125),
    birds(brush),
    hills(brush, 116, 12, distant('#4d7f8f', 0.55)),
    placed(between(50, 130), 88, 1, belfry(brush)),
    row(80, 0.95),
    placed(between(20, 140), 124, 1.1, tree(brush)),
    row(112, 1.2),
    placed(between(170, 290), 178, 1.6, tree(brush)),
    row(150, 1.6),
  ];
}

export function harbour(brush: Brush): Shapes {
  const { between, distant, pick, shaded, lit } = brush;
  const row = (count: number, y: number): Shapes =>
    times(count, (index) => placed(index * 25 - 4, y + between(-7, 3), 1, house(brush)));
  return [
    sky(brush, 118, 255),
    birds(brush),
    hills(brush, 108, 10, distant('#3f7d6b', 0.55)),
    shape('M0 50Q110 40 190 120H0z', distant('#3f8a5b', 0.2)),
    placed(between(40, 90), 72, 0.8, belfry(brush)),
    row(5, 66),
    row(7, 93),
    water(brush, 120, 255),
    rect(0, 117, 188, 7, shaded('#c9b08a')),
    faded(
      0.4,
      times(7, (index) => stroke(`M${index * 25} 128h18m-15 5h13m-10 5h7`, lit(pick(WALLS)), 2.4)),
    ),
    placed(between(200, 290), 132, 0.5, sailboat(brush, '#ffffff')),
    placed(between(90, 220), 163, 1.15, sailboat(brush, pick(['#ff6b4a', '#ffc53d']))),
  ];
}

export function skyline(brush: Brush): Shapes {
  const { between, distant, light, shaded } = brush;
  const panes = light === 'day' ? '#bfe6fa' : LAMPLIGHT;
  const mast = shaded('#46658f');
  const reflections = times(26, () => `M${between(0, 300)} ${between(148, 172)}h${between(3, 12)}`);
  return [
    sky(brush, 132, 262),
    placed(12, 0, 1, towers(brush, 142, 118, distant('#4b6c9b', 0.6))),
    placed(
      between(170, 225),
      142,
      1,
      shape('M-6 0L-1-105 0-132 1-105 6 0z', mast),
      oval(0, -92, 9, 5, mast),
    ),
    towers(brush, 142, 98, shaded('#2f4f7a'), panes),
    water(brush, 142, 262),
    rect(0, 140, 320, 4, brush.shadow),
    faded(0.55, stroke(reflections, panes, 1.4)),
  ];
}

export function bridge(brush: Brush): Shapes {
  const { between, distant, lit, shaded, pick, light } = brush;
  const paint = pick(['#e0492f', '#e0492f', '#f4efe6', '#2f6f73']);
  const hangers = times(15, (index) => {
    const along = (index + 1) / 16;
    return `M${80 + along * 160} ${38 + 248 * along * (1 - along)}V112`;
  });
  const pylon = (x: number): Shapes => [
    shape(
      [
        box(x - 7, 34, 4, 108),
        box(x + 3, 34, 4, 108),
        [38, 58, 82, 124].map((y) => box(x - 4, y, 8, 4)),
      ],
      lit(paint),
    ),
    rect(x - 11, 140, 22, 6, shaded('#b9ab98')),
  ];
  return [
    sky(brush, 128, 172),
    hills(brush, 112, 16, distant('#3f7566', 0.6)),
    towers(brush, 130, 30, distant('#3d5878', 0.4)),
    water(brush, 129, 172),
    placed(
      between(-30, 0),
      between(-14, -6),
      1.1,
      stroke(hangers, lit(paint), 0.7),
      stroke(
        'M-10 108Q45 95 80 38Q160 162 240 38Q275 95 330 108',
        light === 'night' ? LAMPLIGHT : lit(paint),
        1.8,
      ),
      rect(0, 111, 340, 6, shaded(paint)),
      pylon(80),
      pylon(240),
    ),
    placed(between(110, 210), 166, 0.6, sailboat(brush, '#ffffff')),
  ];
}

/** House fronts down both sides of a street that runs to the middle of the picture. */
export function street(brush: Brush): Shapes {
  const { lit, shaded, pick, distant, window } = brush;
  const side = (tone: Brush['lit']): Shapes =>
    [0.36, 0.6, 1].map((scale) =>
      placed(
        160,
        125,
        scale,
        shape('M-160-150L-96-90V33L-160 55z', tone(pick(WALLS))),
        stroke('M-160-150L-95-89', tone('#c2452d'), 5),
        shape(
          'M-148-104l14 10v26l-14-7zm28 20l12 8v21l-12-6zM-148-52l14 5v26l-14-2zm28 10l12 4v21l-12-2zM-148 4l14-1v43l-14 5zm28-1h12v20l-12 3z',
          window,
        ),
        stroke('M-151-73l20 10m8 4l18 8M-151-22l20 3m8 1l18 3', brush.shadow, 2),
      ),
    );
  return [
    sky(brush, 125, 172),
    hills(brush, 112, 8, distant('#4d7f8f', 0.5)),
    rect(0, 125, 320, 55, shaded('#a39c9a')),
    side(lit),
    mirrored(side(shaded)),
  ];
}

export function tram(brush: Brush): Shapes {
  const { pick, between, shadow, window } = brush;
  const paint = pick(['#ffc21a', '#ffc21a', '#ffc21a', '#e2452f', '#2f9c74']);
  return [
    street(brush),
    stroke('M154 125L118 180M166 125L202 180', brush.lit('#e6e0d8'), 2),
    stroke('M60 20Q160 34 260 20M150 0l12 60', shadow, 0.7),
    placed(
      160,
      between(158, 166),
      between(1, 1.2),
      faded(0.35, oval(0, 2, 40, 5, shadow)),
      stroke('M0-88l9-14-9-12', shadow, 1.5),
      rect(-25, -10, 50, 11, '#2a2a35', 2),
      rect(-31, -80, 62, 48, '#fff8e8', 8),
      rect(-32, -40, 64, 34, paint, 5),
      rect(-33, -85, 66, 9, paint, 4.5),
      rect(-11, -93, 22, 10, '#2a2a35', 2),
      stroke('M-5-88h10', LAMPLIGHT, 2),
      shape([box(-27, -71, 12, 27), box(-12, -71, 24, 27), box(15, -71, 12, 27)], window),
      faded(0.25, shape('M-12-44l14-27h8l-14 27z', '#fff')),
      stroke('M-31-34h62M-28-9h56', '#5b3a24', 1.2),
      glow(0, -22, 20, '#fff6d0'),
      disc(0, -22, 5.5, '#5b3a24'),
      disc(0, -22, 4, '#fffbe8'),
    ),
  ];
}
