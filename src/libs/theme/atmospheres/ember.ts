import { range } from 'es-toolkit';
import { mix } from '@/src/libs/theme/color';
import {
  chance,
  dab,
  glow,
  hushed,
  peaks,
  ribbon,
  ridge,
  sky,
} from '@/src/libs/theme/shapes';
import type { Composer, Dab } from '@/src/types/scene.type';

/** A tongue that sways and narrows as it rises from `root`. */
const flame = (root: Dab, tall: number, phase: number) =>
  ribbon(16, along => {
    const x = root.x + Math.sin(along * 6 + phase) * tall * 0.07 * along;
    const y = root.y - along * tall;
    const half = (tall * 0.12 + 26) * (1 - along ** 1.4);
    const opacity = root.opacity * (1 - along ** 2);
    return [
      dab(x - half, y, root.color, 0),
      dab(x - half * 0.45, y, root.color, opacity),
      dab(x + half * 0.45, y, root.color, opacity),
      dab(x + half, y, root.color, 0),
    ];
  });

/** Sparks drifting up from a low fire. */
export const ember: Composer = (size, { from, to, ground, spark }) => {
  const { width, height } = size;
  const tongues = Math.min(18, Math.ceil(width / 56));

  const flames = (color: string, reach: number, seed: number) =>
    range(tongues + 1).map(index =>
      flame(
        dab(
          (width * (index + chance(index, seed) - 0.5)) / tongues,
          height,
          color,
          0.7,
        ),
        height * reach * (0.6 + 0.4 * chance(index, seed + 1)),
        chance(index, seed + 2) * 6,
      ),
    );

  const sparks = range(Math.min(70, tongues * 6)).flatMap(index => {
    const risen = chance(index, 2) ** 1.5;
    const heat = (1 - risen * 0.6) * (0.7 + 0.3 * chance(index, 3));
    const centre = dab(
      chance(index, 1) * width,
      height * (0.92 - risen * 0.86),
      spark,
      heat,
    );
    return [
      glow(
        { ...centre, color: mix(from, to, 0.2), opacity: heat * 0.9 },
        6 + 14 * heat,
      ),
      glow(
        hushed(centre, size),
        1.6,
        2 + 4 * chance(index, 4),
        0.7 * chance(index, 5),
      ),
    ];
  });

  return [
    sky(size, [ground, mix(ground, from, 0.1), mix(ground, from, 0.45)]),
    glow(dab(width * 0.5, height, from, 0.7), width * 1.1, height * 0.55),
    ...flames(from, 0.48, 1),
    ...flames(mix(from, to, 0.45), 0.3, 4),
    ridge(size, {
      crestAt: x => height * (0.93 - 0.035 * peaks(x / 32, 3)),
      crest: mix(ground, from, 0.2),
      foot: ground,
      depth: 24,
    }),
    ...sparks,
  ];
};
