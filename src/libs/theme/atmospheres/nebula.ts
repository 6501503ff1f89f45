import { range } from 'es-toolkit';
import { mix } from '@/src/libs/theme/color';
import {
  chance,
  dab,
  glow,
  hushed,
  ribbon,
  sky,
  stars,
  turn,
} from '@/src/libs/theme/shapes';
import type { Composer } from '@/src/types/scene.type';

const TILT = -0.95;
const FLATNESS = 0.56;

/** An arm's cross-section, from its sharp inner edge to its hazy outer one. */
const ARM_PROFILE = [
  { out: 0.8, opacity: 0 },
  { out: 0.9, opacity: 0.35 },
  { out: 0.98, opacity: 0.9 },
  { out: 1.06, opacity: 0.75 },
  { out: 1.22, opacity: 0.25 },
  { out: 1.5, opacity: 0 },
];

/** Two arms of glowing dust, wound into a spiral. */
export const nebula: Composer = (size, { from, to, ground, spark }) => {
  const { width, height } = size;
  const span = Math.max(width, height) * 0.62;
  const tilt = height > width ? TILT : TILT / 3;
  const core = dab(width * 0.55, height * 0.48, to);

  function onArm(arm: number, along: number, out: number) {
    const angle = arm * Math.PI + along * 8;
    const radius = span * out * 0.06 * Math.exp(along * 3);
    const offset = turn(
      radius * Math.cos(angle),
      radius * Math.sin(angle) * FLATNESS,
      tilt,
    );
    return { x: core.x + offset.x, y: core.y + offset.y };
  }

  const arms = [from, to].flatMap((color, arm) => [
    ribbon(64, along =>
      ARM_PROFILE.map(({ out, opacity }) => ({
        ...onArm(arm, along, out),
        color,
        opacity: opacity * 0.7 * Math.sin(along * Math.PI) ** 0.7,
      })),
    ),
    ...range(26).flatMap(index => {
      const along = 0.3 + index / 40;
      const place = onArm(arm, along, 0.88 + 0.34 * chance(index, arm));
      const radius = span * along * (0.06 + 0.2 * chance(index, arm + 2));
      return [
        glow(
          {
            ...place,
            color: index % 3 ? color : mix(from, to, 0.5),
            opacity: 0.42,
          },
          radius,
        ),
        glow(
          hushed(
            { ...place, color: spark, opacity: chance(index, arm + 4) },
            size,
          ),
          1.6,
        ),
      ];
    }),
  ]);

  return [
    sky(size, [mix(ground, from, 0.14), ground, mix(ground, to, 0.14)]),
    glow({ ...core, color: from, opacity: 0.55 }, span, span * FLATNESS, tilt),
    ...arms,
    glow(core, span * 0.3, span * 0.3 * FLATNESS, tilt),
    ...stars(size, spark, { spacing: 80, reach: 1 }),
  ];
};
