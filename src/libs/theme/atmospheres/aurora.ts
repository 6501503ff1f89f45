import { mix } from '@/src/libs/theme/color';
import {
  dab,
  glow,
  peaks,
  ribbon,
  ridge,
  sky,
  stars,
} from '@/src/libs/theme/shapes';
import type { Composer, Size } from '@/src/types/scene.type';

/** A bright wavy hem, with rays rising from it into the other colour. */
const curtain = (
  { width, height }: Size,
  row: number,
  hem: string,
  crown: string,
) =>
  ribbon(96, along => {
    const x = along * width;
    const sway =
      0.05 * Math.sin(along * 6.4 + row * 2.2) +
      0.014 * Math.sin(along * 15 + row);
    const y = height * (0.4 + row * 0.215 - along * 0.15 + sway);
    const ray = 0.6 * peaks(along * 12, row) + 0.4 * peaks(along * 48, row + 5);
    const rise = height * (0.17 + 0.11 * ray);
    const strength = 0.78 + 0.22 * Math.sin(along * 5 + row * 2.6);
    const at = (up: number, color: string, opacity: number) =>
      dab(x + (along - 0.5) * up * 0.3, y - up, color, opacity * strength);
    return [
      at(-height * 0.03, hem, 0),
      at(-height * 0.008, hem, 0.3),
      at(height * 0.004, hem, 1),
      at(rise * 0.25, hem, 0.5 + 0.4 * ray),
      at(rise * 0.6, crown, 0.2 + 0.3 * ray),
      at(rise, crown, 0),
    ];
  });

/** Curtains of light over dark fells. */
export const aurora: Composer = (size, { from, to, ground, spark }) => {
  const { width, height } = size;
  return [
    sky(size, [mix(ground, to, 0.12), ground, mix(ground, from, 0.25)]),
    ...stars(size, spark, { spacing: 95, reach: 0.85 }),
    glow(dab(width * 0.7, height * 0.92, from, 0.6), width * 0.8, height * 0.2),
    curtain(size, 2, from, to),
    curtain(size, 1, to, from),
    curtain(size, 0, from, to),
    ridge(size, {
      crestAt: x =>
        height * (0.91 - 0.05 * peaks(x / 96, 2) - 0.012 * peaks(x / 24, 7)),
      crest: ground,
      foot: ground,
      depth: 1,
    }),
  ];
};
