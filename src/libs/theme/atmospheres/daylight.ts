import { range } from 'es-toolkit';
import { WHITE, mix } from '@/src/libs/theme/color';
import { chance, dab, glow, ridge, sky } from '@/src/libs/theme/shapes';
import type { Composer } from '@/src/types/scene.type';

const CLOUDS = [
  { across: 0.14, down: 0.25 },
  { across: 0.84, down: 0.44 },
  { across: 0.3, down: 0.6 },
];

/** A soft wash with a sun, clouds and rolling hills. */
export const daylight: Composer = (size, { from, to, ground }) => {
  const { width, height } = size;
  const span = Math.min(width, height);
  const sun = dab(width * 0.82, height * 0.17, WHITE);

  const clouds = CLOUDS.flatMap(({ across, down }, cloud) =>
    range(5).map(puff => {
      const x = width * across + (puff - 2) * span * 0.07;
      const rise =
        span *
        (0.06 - 0.015 * Math.abs(puff - 2)) *
        (0.7 + chance(puff, cloud) * 0.6);
      return glow(
        dab(x, height * down - rise * 0.4, WHITE, 0.8),
        span * 0.14,
        rise * 1.2,
      );
    }),
  );

  const hills = [from, mix(from, to, 0.7), from].map((crest, row) =>
    ridge(size, {
      crestAt: x =>
        height *
        (0.73 +
          row * 0.065 +
          0.03 * Math.sin((x / span) * (4.6 - row * 0.6) + row * 2.3)),
      crest: mix(ground, crest, 0.7 + row * 0.15),
      foot: mix(ground, to, 0.4),
      depth: height * 0.14,
    }),
  );

  return [
    sky(size, [from, mix(from, ground, 0.3), mix(to, ground, 0.6), ground]),
    glow({ ...sun, opacity: 0.75 }, span * 0.75),
    glow(sun, span * 0.2),
    ...clouds,
    ...hills,
  ];
};
