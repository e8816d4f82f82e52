import type { Brush } from './brush';
import {
  disc,
  dot,
  faded,
  glow,
  HEIGHT,
  mix,
  placed,
  shape,
  stroke,
  times,
  wash,
  WIDTH,
  type Shapes,
} from './svg';

const CLOUD = 'M-30 0a8 8 0 0 1 10-8a13 13 0 0 1 24-5a10 10 0 0 1 16 6a7 7 0 0 1 10 7z';

export function sky(brush: Brush, horizon: number, sunX = brush.between(190, 285)): Shapes {
  const { between, light, sun } = brush;
  const isLow = light === 'dusk' || light === 'dawn';
  const sunY = isLow ? horizon - between(28, 48) : between(24, 42);
  const stars = (count: number): Shapes =>
    times(count, () => dot(between(0, WIDTH), between(0, horizon - 25)));
  const cloud = shape(CLOUD, mix('#ffffff', brush.sky[2], isLow ? 0.6 : 0));
  const clouds = times(3, (index) =>
    placed(index * 110 + between(10, 90), between(22, 58), between(0.6, 1.3), cloud),
  );
  return [
    wash(0, horizon, brush.sky),
    shape(`M0 ${horizon - 1}H${WIDTH}V${HEIGHT}H0z`, brush.sky[2]),
    glow(sunX, sunY, isLow ? 85 : 38, sun),
    disc(sunX, sunY, isLow ? 17 : 10, sun),
    light === 'night'
      ? faded(0.8, stroke(stars(26), '#fff', 0.9), stroke(stars(7), '#fff', 1.6))
      : faded(isLow ? 0.45 : 0.9, clouds),
  ];
}

export function birds({ between, light, shadow }: Brush): Shapes {
  const [x, y] = [between(130, 250), between(22, 48)];
  const flock = times(3, (index) => `M${x + index * 13} ${y + between(-8, 8)}q3-3 5 1q2-4 5-1`);
  return light !== 'night' && faded(0.6, stroke(flock, shadow, 1));
}

/** Rolling ground, from about that height down. */
export function hills({ between }: Brush, y: number, swell: number, fill: string): Shapes {
  const waves = times(4, (index) => {
    const height = y + (index % 2 ? 1 : -1) * between(0.2, 1) * swell;
    return `S${index * 90 + 30} ${height} ${index * 90 + 70} ${height}`;
  });
  return shape([`M-20 ${HEIGHT}V${y}`, waves, `V${HEIGHT}z`], fill);
}

export function water(brush: Brush, y: number, sunX: number): Shapes {
  const { between, sea, sky: colours, light } = brush;
  const surface = light === 'day' ? '#4cc7d6' : mix(colours[1], colours[2], 0.35);
  const ripples = times(
    16,
    () => `M${between(0, 310)} ${between(y + 4, HEIGHT)}h${between(6, 22)}`,
  );
  const glints = times(8, (index) => {
    const width = between(12, 40 - index * 3);
    return `M${sunX - width / 2 + between(-4, 4)} ${y + 3 + index * 5}h${width}`;
  });
  return [
    wash(y, HEIGHT, [mix(surface, sea, 0.2), sea]),
    faded(0.22, stroke(ripples, '#fff', 1)),
    faded(light === 'day' ? 0.35 : 0.7, stroke(glints, brush.sun, 1.6)),
  ];
}
