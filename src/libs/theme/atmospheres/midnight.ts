import { mix } from '@/src/libs/theme/color';
import {
  dab,
  glow,
  peaks,
  ribbon,
  ridge,
  sky,
  stars,
  turn,
} from '@/src/libs/theme/shapes';
import type { Composer, Dab } from '@/src/types/scene.type';

const MOON_TILT = 0.5;

const crescent = ({ x, y, color }: Dab, radius: number) =>
  ribbon(32, along => {
    const bulge = radius * Math.sin(along * Math.PI);
    const drop = -radius * Math.cos(along * Math.PI);
    const at = (out: number, opacity: number) => {
      const offset = turn(out, drop, MOON_TILT);
      return dab(x + offset.x, y + offset.y, color, opacity);
    };
    return [
      at(bulge * 0.5 - 1.2, 0),
      at(bulge * 0.5, 1),
      at(bulge, 1),
      at(bulge + 1.2, 0),
    ];
  });

/** Stars and a moon over mountains. */
export const midnight: Composer = (size, { from, to, ground, spark }) => {
  const { width, height } = size;
  const moon = dab(width * 0.76, height * 0.22, to, 0.2);
  const moonRadius = Math.min(width, height) * 0.09;

  const mountains = [0.75, 0.4, 0.12].map((light, row) =>
    ridge(size, {
      crestAt: x =>
        height *
        (0.82 +
          row * 0.055 -
          0.1 * peaks(x / 72, row + 4) -
          0.018 * peaks(x / 16, row)),
      crest: mix(ground, from, light),
      foot: mix(ground, from, light * 0.45),
      depth: height * 0.12,
    }),
  );

  return [
    sky(size, [ground, mix(ground, from, 0.35), mix(ground, from, 0.8), from]),
    glow(dab(width * 0.4, height * 0.82, to, 0.95), width, height * 0.34),
    ...stars(size, spark, { spacing: 48, reach: 0.76 }),
    glow(moon, moonRadius * 4),
    crescent(moon, moonRadius),
    ...mountains,
  ];
};
