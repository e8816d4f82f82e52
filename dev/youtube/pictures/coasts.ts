import { birds, hills, sky, water } from './backdrops';
import { FESTIVE, LAMPLIGHT, type Brush } from './brush';
import { palm, sailboat } from './props';
import { faded, glow, oval, placed, rect, shape, stroke, times, turned, type Shapes } from './svg';

export function beach(brush: Brush): Shapes {
  const { between, pick, lit, distant } = brush;
  const sunX = between(190, 260);
  const shore = `M-5 116C70 116 ${between(90, 150)} 140 190 148S280 ${between(152, 170)} 325 176`;
  const parasol = (): Shapes => [
    faded(0.18, oval(2, 1, 18, 3, '#001')),
    turned(
      10,
      stroke('M0 0v-28', lit('#ffffff'), 1.4),
      shape('M-21-24Q0-50 21-24z', lit(pick(FESTIVE))),
      shape('M-8-24Q-5-35 0-37Q5-35 8-24z', lit('#ffffff')),
    ),
  ];
  return [
    sky(brush, 98, sunX),
    birds(brush),
    shape('M0 99V66Q40 54 75 78T160 99z', distant('#2f7d62', 0.4)),
    water(brush, 98, sunX),
    faded(0.3, stroke(shore, lit('#c8fff0'), 26)),
    stroke(shore, lit('#ffffff'), 8),
    shape(`${shore}V180H-5z`, lit('#f8dfa8')),
    placed(between(250, 295), 112, 0.4, sailboat(brush)),
    placed(between(85, 105), 152, 0.8, parasol()),
    placed(between(140, 175), 172, 1.1, parasol()),
    placed(between(40, 56), 165, between(0.8, 1), palm(brush)),
    placed(between(8, 22), 184, between(1.3, 1.55), palm(brush)),
  ];
}

export function lighthouse(brush: Brush): Shapes {
  const { between, pick, lit, shaded, distant, light } = brush;
  const band = lit(pick(['#e2452f', '#e2452f', '#27466b']));
  const rock = pick(['#d69a5c', '#9a8f8a', '#e8dcc4']);
  return [
    sky(brush, 118, 250),
    birds(brush),
    water(brush, 118, 250),
    shape('M100 122V96l62 4 12 10 14 2 8 10z', distant(rock, 0.5)),
    stroke('M140 176q30 6 56-2M205 160q18 4 38 0', lit('#ffffff'), 3),
    shape('M212 160l5-22 10-5 8 27z', shaded(rock)),
    shape('M0 90l128 8 10 24 14 10 6 24 20 24H0z', lit(rock)),
    shape('M0 90l70 6 14 30-8 18 22 36H0zM108 100l10 30 12 8 6 42h-12l-14-46z', shaded(rock)),
    shape('M0 80Q70 78 130 96l2 7Q70 98 0 106z', lit('#5da24f')),
    placed(
      between(60, 95),
      92,
      between(0.9, 1.05),
      light !== 'day' && [
        faded(0.25, shape('M0-62L260-96v58z', LAMPLIGHT)),
        glow(0, -62, 28, LAMPLIGHT),
      ],
      rect(-36, -14, 28, 15, lit('#fdfaf2')),
      shape('M-39-13l6-9h26v9z', band),
      shape('M-12 2L-7-55H7L12 2z', lit('#ffffff')),
      shape('M-11-10l1-11h20l1 11zM-9-33l1-11h16l1 11zM-10-54v-3h20v3zM-8-67l8-9 8 9z', band),
      rect(-5, -67, 10, 10, LAMPLIGHT),
    ),
  ];
}

export function regatta(brush: Brush): Shapes {
  const { between, pick, distant, lit } = brush;
  const lanes = [150, 285, 40, 220, 110];
  return [
    sky(brush, 104, 240),
    hills(brush, 96, 12, distant('#3f7d6b', 0.5)),
    water(brush, 104, 240),
    times(5, (index) =>
      placed(
        (lanes[index] ?? 0) + between(-14, 14),
        112 + index ** 2 * 3,
        0.6 + index ** 2 * 0.14,
        turned(between(2, 8), sailboat(brush, pick(FESTIVE))),
        stroke('M-34 5h16m4 1q16 2 32-1', lit('#ffffff'), 1.1),
      ),
    ),
  ];
}
