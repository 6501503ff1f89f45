import { range } from 'es-toolkit';
import { mix } from '@/src/libs/theme/color';
import { dab, glow, ridge, sky } from '@/src/libs/theme/shapes';
import type { Composer } from '@/src/types/scene.type';

const WAVES = 7;

/** Swells that grow as they roll in from the horizon. */
export const tide: Composer = (size, { from, to, ground }) => {
  const { width, height } = size;

  const waves = range(WAVES).map(row => {
    const near = row / (WAVES - 1);
    const length = 26 + 52 * near;
    const swellAt = (x: number) =>
      Math.sin(x / length + row * 2.1) +
      0.3 * Math.sin((x / length) * 2.1 + row);
    return ridge(size, {
      crestAt: x =>
        height *
        (0.26 + 0.58 * near ** 1.35 + (0.005 + 0.026 * near) * swellAt(x)),
      crest: mix(to, from, near * 0.75),
      foot: mix(ground, from, 0.5 - 0.32 * near),
      depth: height * (0.06 + 0.1 * near),
    });
  });

  return [
    sky({ width, height: height * 0.3 }, [ground, mix(ground, from, 0.55)]),
    glow(dab(width * 0.7, height * 0.27, to, 0.6), width * 0.7, height * 0.2),
    ...waves,
  ];
};
