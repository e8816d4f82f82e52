import { hills, sky, water } from './backdrops';
import { FESTIVE, LAMPLIGHT, type Brush } from './brush';
import { crowd, garland, towers } from './props';
import {
  disc,
  dot,
  faded,
  glow,
  oval,
  placed,
  polar,
  rect,
  ring,
  shape,
  stroke,
  times,
  wash,
  type Shapes,
} from './svg';
import { street } from './towns';

export function confetti({ between }: Brush): Shapes {
  const scraps = (): Shapes =>
    times(7, () => `M${between(0, 320)} ${between(0, 140)}l${between(-2, 2)} 2`);
  return FESTIVE.map((colour) => stroke(scraps(), colour, 1.8));
}

export function fireworks(brush: Brush): Shapes {
  const { between, pick, shadow } = brush;
  const rays = (count: number, from: number, to: number): Shapes =>
    times(
      count,
      (at) => `M${polar(from, at / count).join(' ')}L${polar(to, at / count).join(' ')}`,
    );
  const burst = (x: number, scale: number): Shapes => {
    const [y, colour] = [between(42, 72), pick(FESTIVE)];
    return [
      faded(0.6, glow(x, y, 55 * scale, colour)),
      placed(
        x,
        y,
        scale,
        stroke(rays(20, 18, 34), colour, 1.6),
        stroke(rays(10, 5, 14), '#fff6d0', 1.4),
        stroke(
          times(20, (at) => dot(...polar(40, at / 20))),
          '#fff6d0',
          2,
        ),
      ),
    ];
  };
  return [
    wash(0, 150, brush.sky),
    burst(between(40, 70), between(0.6, 0.9)),
    burst(between(245, 280), between(0.7, 1)),
    burst(between(140, 175), between(1.15, 1.4)),
    towers(brush, 148, 44, shadow, LAMPLIGHT),
    water(brush, 147, 158),
  ];
}

export function lanterns(brush: Brush): Shapes {
  const { between, pick, shadow } = brush;
  const lantern = (scale: number) => (): Shapes => {
    const paper = pick(['#f0402c', '#f0402c', '#ff8c2e', '#ffb83d']);
    return placed(
      0,
      0,
      scale,
      faded(0.18, disc(0, 15, 20, paper)),
      rect(-5, 1, 10, 28, '#5b2a14', 1),
      oval(0, 15, 14, 12, paper),
      faded(0.65, oval(0, 15, 7, 11, '#ffe9a0')),
      stroke('M0 29v8', paper, 2),
    );
  };
  return [
    street(brush),
    glow(160, 110, 130, '#ff9a3d'),
    garland(shadow, [between(62, 76), between(62, 76)], 11, lantern(0.5)),
    garland(shadow, [between(28, 46), between(28, 46)], 7, lantern(0.85)),
    garland(shadow, [between(-16, 0), between(-16, 0)], 4, lantern(1.35)),
    crowd(brush, 158, shadow),
  ];
}

export function parade(brush: Brush): Shapes {
  const { between, shadow, shaded } = brush;
  const flag = (colour: string): Shapes => shape('M-8 0H8L0 17z', colour);
  return [
    street(brush),
    garland(shadow, [between(-8, 10), between(20, 36)], 15, flag),
    garland(shadow, [between(48, 60), between(26, 50)], 16, flag),
    FESTIVE.map((colour, at) =>
      placed(
        at * 52 + between(10, 45),
        between(95, 118),
        1,
        stroke('M0 0q4 20 0 44', '#fff', 0.6),
        oval(0, 0, 8, 10, colour),
      ),
    ),
    placed(9, 0, 1, crowd(brush, 142, shaded('#b0487a'))),
    crowd(brush, 160, shadow),
    confetti(brush),
  ];
}

export function fair(brush: Brush): Shapes {
  const { between, pick, lit, distant, shadow, light } = brush;
  const steel = light === 'day' ? '#ffffff' : '#ffe9b8';
  const tent = (): Shapes => {
    const canvas = lit(pick(['#e2452f', '#2a7fc9']));
    return [
      rect(-34, -24, 68, 30, lit('#fff6e0')),
      shape('M-40-22Q-14-34 0-56Q14-34 40-22zM0-56v-10l10 3-9 4z', canvas),
      shape('M-20-22Q-6-38 0-56L-7-22zM20-22Q6-38 0-56L7-22z', lit('#fff6e0')),
      shape('M-11 6L0-20 11 6z', LAMPLIGHT),
    ];
  };
  return [
    sky(brush, 145, 270),
    hills(brush, 140, 8, distant('#2f6b55', 0.3)),
    placed(
      between(85, 120),
      80,
      between(0.95, 1.1),
      stroke(
        times(12, (at) => `M0 0L${polar(62, at / 12).join(' ')}`),
        steel,
        1,
      ),
      ring(0, 0, 62, steel, 2.4),
      ring(0, 0, 42, steel, 1),
      stroke('M-28 90L0 0 28 90', lit('#e8e2f0'), 4),
      disc(0, 0, 6, '#ff5a5f'),
      times(12, (at) =>
        placed(
          ...polar(62, at / 12),
          1,
          rect(-7, -1, 14, 13, FESTIVE[at % 6] ?? steel, 4),
          rect(-4, 2, 8, 4, '#fff6d0'),
        ),
      ),
    ),
    placed(290, 156, 0.8, tent()),
    placed(between(205, 230), 160, 1.15, tent()),
    crowd(brush, 168, shadow),
  ];
}
