import { birds, hills, sky, water } from './backdrops';
import { FESTIVE, type Brush } from './brush';
import { house, pines, tree } from './props';
import {
  dot,
  faded,
  mirrored,
  oval,
  placed,
  rect,
  shape,
  stroke,
  times,
  wash,
  type Shapes,
} from './svg';

export function peak({ distant }: Brush, haze: number): Shapes {
  return [
    shape('M-95 0L-42-52l10 5L0-90l30 38 9-4L95 0z', distant('#7f93b5', haze)),
    shape('M-95 0L-42-52l10 5L0-90l-6 34 12 20L-6 0z', distant('#465a85', haze)),
    shape('M0-90l26 33-12-4-4 11-9-10-7 4z', distant('#ffffff', haze / 2)),
    shape('M0-90l-6 34-8-6-13 8z', distant('#c3d3ee', haze / 2)),
  ];
}

export function mountains(brush: Brush): Shapes {
  const { between, distant, shaded, pick } = brush;
  const summitX = between(95, 160);
  const tent = [
    shape('M-16 0L0-19 18 0z', pick(['#ff8c42', '#ffc53d'])),
    shape('M-5 0L0-15 6 0z', '#7a2f1a'),
  ];
  return [
    sky(brush, 105, 262),
    [20, 205, 310].map((x) =>
      placed(x + between(-15, 15), 130, between(0.6, 0.85), peak(brush, 0.5)),
    ),
    placed(summitX, 130, between(1.1, 1.3), peak(brush, 0.08)),
    hills(brush, 123, 7, distant('#3f8a5b', 0.2)),
    water(brush, 132, 262),
    faded(0.16, shape(`M${summitX - 85} 132h170l-85 46z`, '#fff')),
    shape('M0 158Q70 152 150 180H0zM320 164q-40 2-70 16h70z', shaded('#2f7048')),
    pines(brush, [-5, 62], 170, 62, shaded('#17503f')),
    pines(brush, [280, 325], 178, 48, shaded('#17503f')),
    brush.chance(0.6) && placed(92, 174, 1, tent),
  ];
}

export function waterfall(brush: Brush): Shapes {
  const { between, lit, shaded, distant } = brush;
  const [x, width] = [between(128, 148), between(34, 52)];
  const bank = (): Shapes => [
    shape(`M0 40L${between(92, 112)} 48l12 30-10 22 12 46H0z`, shaded('#6f7a78')),
    shape('M0 30Q60 26 116 48Q90 70 60 62T0 84z', lit('#3f9450')),
    pines(brush, [-5, 88], 50, 38, shaded('#1f6b48')),
    times(3, (index) =>
      placed(index * 32, 160 + index * 6, between(2.6, 3) - index * 0.7, tree(brush, '#2f8f4e')),
    ),
    oval(between(70, 100), 174, 22, 9, shaded('#59636b')),
  ];
  const streaks = times(
    12,
    () => `M${x + between(3, width - 3)} ${between(54, 115)}v${between(12, 30)}`,
  );
  const spray = times(9, (index) => dot(x - 10 + (index * (width + 20)) / 8, between(136, 144)));
  return [
    sky(brush, 75, 185),
    pines(brush, [90, 230], 56, 24, distant('#2f7d5b', 0.45)),
    rect(90, 52, 140, 95, lit('#77827f')),
    stroke('M100 76h34m50 12h36M104 108h26m62 8h24', shaded('#77827f'), 3),
    wash(140, 180, [lit('#7fe0d2'), lit('#0f8794')]),
    rect(x, 49, width, 96, lit('#c9f0f7'), 6),
    stroke(streaks, lit('#ffffff'), 2.4),
    faded(0.35, oval(x + width / 2, 150, 58, 9, '#fff')),
    faded(0.9, stroke(spray, lit('#ffffff'), 16)),
    bank(),
    mirrored(bank()),
  ];
}

export function fields(brush: Brush): Shapes {
  const { between, pick, lit, shaded, distant } = brush;
  const crop = pick(['#8f6fd1', '#f2c23a', '#6fb548']);
  const balloon = (): Shapes => [
    shape('M-4 22C-30-2-18-22 0-22S30-2 4 22z', lit(pick(FESTIVE))),
    shape('M-2 22C-13-2-8-22 0-22S13-2 2 22z', lit('#fff6e0')),
    rect(-3, 25, 6, 5, shaded('#8a5a3b'), 1),
  ];
  return [
    sky(brush, 105),
    birds(brush),
    hills(brush, 96, 14, distant('#4a7f96', 0.6)),
    hills(brush, 112, 12, distant('#5da24f', 0.3)),
    placed(between(190, 240), 108, 0.9, house(brush)),
    [170, 272, 284, 298].map((x) => oval(x, 116, 4.5, between(15, 22), shaded('#1f6b48'))),
    hills(brush, 130, 5, lit('#8cc152')),
    placed(between(25, 70), 138, 1.2, tree(brush)),
    shape('M0 142Q160 130 320 142V180H0z', lit(crop)),
    shape(
      times(13, (index) => `M${index * 24 + 16} 141L${index * 56 - 186} 180h22z`),
      shaded(crop),
    ),
    placed(between(85, 135), between(42, 60), between(1, 1.35), balloon()),
    placed(between(20, 50), between(35, 70), 0.5, balloon()),
  ];
}
