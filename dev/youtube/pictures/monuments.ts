import { birds, hills, sky } from './backdrops';
import type { Brush } from './brush';
import { arch, house, pines, tree } from './props';
import { box, dot, faded, glow, mix, placed, rect, shape, stroke, times, type Shapes } from './svg';

/** Stone in the sun or, at night, under floodlights: its bright face and its dim one. */
function stonework({ light, lit, shadow }: Brush, colour: string): [string, string] {
  const face = light === 'night' ? mix(colour, '#e8a850', 0.55) : lit(colour);
  return [face, mix(face, shadow, 0.25)];
}

export function palace(brush: Brush): Shapes {
  const { between, pick, lit, shaded, distant, shadow } = brush;
  const [face, side] = stonework(brush, pick(['#fbf1dc', '#f7d98b', '#f6cdbd']));
  const roof = lit(pick(['#3f9c8f', '#c9552f', '#4a6b94', '#e0a92e']));
  const opening = mix(side, shadow, 0.6);
  const dome = [
    rect(-20, -22, 40, 44, side),
    shape('M-23-21C-23-44-8-48-2-51L0-64L2-51C8-48 23-44 23-21z', roof),
    shape(
      times(4, (index) => arch(index * 9 - 16, -6, 5, 11)),
      opening,
    ),
  ];
  const strollers = times(7, () => [between(40, 280), between(156, 170)] as const);
  return [
    sky(brush, 135, 275),
    birds(brush),
    hills(brush, 128, 8, distant('#3f7d5b', 0.5)),
    rect(0, 148, 320, 32, shaded('#e8d5b5')),
    placed(
      between(130, 170),
      150,
      between(0.95, 1.1),
      shape('M-30 0h60l50 34h-160z', lit('#f3e6cc')),
      placed(0, -66, 1, dome),
      brush.chance(0.7) && [-88, 88].map((x) => placed(x, -48, 0.55, dome)),
      rect(-104, -44, 208, 44, side),
      rect(-106, -47, 212, 4, face),
      shape(
        times(14, (index) => [
          arch(index * 14.4 - 97, -4, 7, 16),
          box(index * 14.4 - 96.5, -37, 6, 9),
        ]),
        opening,
      ),
      shape('M-36 0v-52h-4L0-72l40 20h-4V0z', face),
      shape(
        times(5, (index) => arch(index * 13 - 30, -3, 8, 42)),
        opening,
      ),
    ),
    [14, 304].map((x) => placed(x, 168, between(1.5, 2), tree(brush))),
    stroke(
      strollers.map(([x, y]) => [dot(x, y - 4), `M${x} ${y}v5`]),
      shadow,
      3,
    ),
  ];
}

export function castle(brush: Brush): Shapes {
  const { between, pick, lit, shaded, distant } = brush;
  const [face, side] = stonework(brush, pick(['#ecd9b4', '#e3c08d', '#f3ece0']));
  const roof = brush.chance(0.5) && lit(pick(['#c2452d', '#3f5f8a']));
  const battlements = (x: number, y: number, count: number): Shapes =>
    times(count, (index) => box(x + index * 8, y - 4, 5, 5));
  const tower = (x: number, height: number): Shapes => [
    shape([box(x, -height, 21, height + 12), battlements(x, -height, 3)], face),
    rect(x, -height, 6, height + 12, side),
    shape(arch(x + 10, 18 - height, 5, 10), brush.shadow),
    stroke(`M${x + 10.5} ${-height}v-30`, side, 1),
    shape(`M${x + 11} ${-height - 30}l12 3-12 4z`, lit('#e2452f')),
    roof && shape(`M${x - 3} ${1 - height}l13.5-24 13.5 24z`, roof),
  ];
  return [
    sky(brush, 130),
    birds(brush),
    hills(brush, 112, 18, distant('#4a7a96', 0.65)),
    hills(brush, 136, 12, distant('#3f8060', 0.35)),
    placed(
      between(105, 150),
      108,
      1,
      brush.light === 'night' && glow(0, -20, 95, '#e8a850'),
      shape([box(-55, -24, 110, 36), battlements(-54, -24, 14)], side),
      tower(-66, between(34, 46)),
      tower(-20, between(56, 70)),
      tower(44, between(34, 50)),
      shape(arch(14, 8, 14, 22), brush.shadow),
      shape('M-170 72Q-110 20-70 6Q0-2 70 7Q120 30 200 72z', lit('#5da24f')),
      shape('M-170 72Q-110 20-70 6Q-60 45 10 72z', shaded('#5da24f')),
      stroke('M21 6q30 14 6 26t30 42', lit('#ecd9b4'), 5),
    ),
    times(4, (index) => placed(218 + index * 25, between(152, 164), 0.95, house(brush))),
    pines(brush, [-5, 110], 186, 44, shaded('#1f5c46')),
  ];
}

export function pagoda(brush: Brush): Shapes {
  const { between, pick, lit, shaded, distant } = brush;
  const blossom = pick(['#ffb3cb', '#ffb3cb', '#f2622e']);
  const storey = [
    rect(-22, -22, 44, 24, lit('#d8402c')),
    shape([box(-15, -14, 7, 11), box(-4, -14, 8, 11), box(8, -14, 7, 11)], '#ffe9b8'),
    shape('M-44-24Q-26-22-14-34h28Q26-22 44-24Q38-16 26-17h-52Q-38-16-44-24z', shaded('#2f4252')),
  ];
  return [
    sky(brush, 130, 280),
    placed(
      between(195, 225),
      140,
      1,
      shape('M-130 0Q-50-30-13-82h26Q50-30 130 0z', distant('#44639c', 0.35)),
      shape('M-33-57L-13-82h26L33-57l-13-5-7 9-10-9-10 10-9-10z', distant('#ffffff', 0.15)),
    ),
    hills(brush, 142, 10, distant('#2f6b55', 0.25)),
    placed(
      between(70, 105),
      160,
      1,
      stroke('M0-110v-36m-3 12h6m-7 6h8', lit('#e0a92e'), 2),
      [3, 2, 1, 0].map((level) => placed(0, level * -31, 1.15 - level * 0.11, storey)),
    ),
    [8, 52, 150, 205, 258, 308].map((x) =>
      placed(x, between(192, 204), between(1.4, 2.1), tree(brush, blossom)),
    ),
    faded(
      0.85,
      stroke(
        times(16, () => `M${between(0, 320)} ${between(50, 150)}l1.5 1`),
        lit(blossom),
        2,
      ),
    ),
  ];
}
