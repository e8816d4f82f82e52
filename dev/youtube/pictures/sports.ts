import { hills, sky } from './backdrops';
import { FESTIVE, type Brush } from './brush';
import { peak } from './countryside';
import { pines } from './props';
import {
  disc,
  dot,
  faded,
  glow,
  mix,
  placed,
  rect,
  ring,
  shape,
  stroke,
  times,
  turned,
  type Shapes,
} from './svg';

export function stadium(brush: Brush): Shapes {
  const { between, integer, pick, shadow } = brush;
  const home = pick(['#e2352f', '#2a6fd9', '#f2b81e', '#12a065']);
  const fans = (): Shapes =>
    times(70, () => {
      const x = integer(0, 320);
      return dot(x, Math.round(between(72, 104) - ((x - 160) / 160) ** 2 * between(0, 22)));
    });
  const floodlight = [
    stroke('M0 0v50', shadow, 2.4),
    rect(-14, -8, 28, 15, shadow, 2),
    stroke('M-9-3h.1M-3-3h.1M3-3h.1M9-3h.1M-9 3h.1M-3 3h.1M3 3h.1M9 3h.1', '#fff', 4.4),
  ];
  const player = (shirt: string): Shapes => {
    const y = between(122, 168);
    return placed(
      between(45, 275),
      y,
      y / 140,
      stroke('M0-6l-3 6M0-6l4 3v3', '#1d2433', 1.8),
      stroke('M0-12v5', shirt, 5),
      disc(0.5, -17, 2.2, '#8a5a3b'),
    );
  };
  return [
    sky(brush, 95, 190),
    [48, 272].map((x) => [placed(x, 22, 1, floodlight), glow(x, 22, 44, '#ffffff')]),
    shape('M0 44Q160 88 320 44V130H0z', mix(home, shadow, 0.62)),
    [home, '#fff3dc', mix(home, '#ffffff', 0.4)].map((colour) => stroke(fans(), colour, 2.6)),
    stroke('M0 43Q160 87 320 43', brush.lit('#f0f0f5'), 5),
    stroke('M0 78Q160 98 320 78', shadow, 2.4),
    rect(0, 106, 320, 6, home),
    rect(0, 111, 320, 69, '#2f9c48'),
    shape(
      times(6, (at) => `M${at * 56 - 8} 111h28L${at * 104 - 100} 180h-52z`),
      '#43b258',
    ),
    faded(
      0.85,
      stroke(
        'M-20 176L34 116H286L340 176M160 116V180M118 144a42 12 0 1 0 0-.1M23 128H66L46 160H0M297 128H254L274 160H320',
        '#fff',
        1.4,
      ),
    ),
    times(4, () => [player(home), player('#ffffff')]),
    disc(between(130, 200), between(145, 165), 2.6, '#fff'),
  ];
}

export function cycling(brush: Brush): Shapes {
  const { between, pick, lit, shaded, distant } = brush;
  const rider = (): Shapes => {
    const jersey = pick(FESTIVE);
    const skin = lit(pick(['#e8b088', '#a86a42', '#6b4128']));
    return [
      [-17, 17].map((x) => ring(x, -11, 10.5, '#1d2433', 2.2)),
      stroke('M-17-11L-8-27H12L-2-11zM17-11L11-31h6M-2-11L-9-30', lit('#ffffff'), 1.7),
      stroke('M1-25L-3-12M7-41l4 8h6', skin, 3.2),
      stroke('M-9-34L1-26', '#1d2433', 5.5),
      stroke('M-8-36Q-2-44 6-42', jersey, 8),
      disc(14, -45, 3.8, skin),
      shape('M8-46a6 5 0 0 1 12 0z', jersey),
    ];
  };
  return [
    sky(brush, 115),
    [50, 190].map((x) => placed(x + between(-25, 25), 135, between(0.8, 1.1), peak(brush, 0.4))),
    hills(brush, 128, 10, distant('#4f9d57', 0.25)),
    placed(
      0,
      176,
      1,
      turned(
        -between(5, 9),
        pines(brush, [230, 340], -18, 46, shaded('#1f6b48')),
        rect(-20, -24, 380, 90, lit('#6fb548')),
        rect(-20, -16, 380, 34, shaded('#6b7080')),
        stroke(
          times(8, (at) => `M${at * 46} 6h22`),
          lit('#ffffff'),
          1.6,
        ),
        placed(between(40, 55), -8, 1.05, rider()),
        placed(between(115, 130), -6, 1.2, rider()),
        placed(between(205, 235), 4, 1.6, rider()),
      ),
    ),
  ];
}
