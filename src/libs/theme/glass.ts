import type { GlassStyle, Theme } from '@/protocol/model.type';
import { WHITE, lightenTo, mix, withAlpha } from '@/src/libs/theme/color';
import { legibilityOf } from '@/src/libs/theme/legibility';
import {
  derivePalette,
  deriveSceneColors,
  type Palette,
} from '@/src/libs/theme/palette';
import { dab, glow, ribbon, sky } from '@/src/libs/theme/shapes';
import type { Scene, SceneColors } from '@/src/types/scene.type';

/** A finish is drawn once at this size, and stretched over each card. */
const SIDE = 64;
export const FINISH_SIZE = { width: SIDE, height: SIDE };

interface GlassRecipe {
  /** The see-through fill under the finish. */
  veil: string;
  rim: string;
  finish: Scene;
}

interface Materials extends Palette, SceneColors {
  shine: string;
  tint: string;
}

/** A slanted reflection, bright at its leading edge. */
const streak = (
  start: number,
  breadth: number,
  color: string,
  opacity: number,
) =>
  ribbon(1, down => {
    const x = SIDE * (start - down * 0.3);
    const y = SIDE * down;
    return [
      dab(x - 2, y, color, 0),
      dab(x, y, color, opacity),
      dab(x + SIDE * breadth, y, color, 0),
    ];
  });

const RECIPES: Record<GlassStyle, (materials: Materials) => GlassRecipe> = {
  clear: ({ isDark, surface, shine }) => ({
    veil: withAlpha(surface, 0.2),
    rim: withAlpha(WHITE, isDark ? 0.32 : 1),
    finish: [
      glow(dab(0, 0, shine, 0.4), SIDE * 0.7),
      streak(0.74, 0.2, shine, isDark ? 0.3 : 0.55),
      streak(0.98, 0.08, shine, isDark ? 0.22 : 0.45),
    ],
  }),
  frosted: ({ isDark, surface, shine, from, to }) => ({
    veil: withAlpha(mix(surface, shine, 0.16), 0.84),
    rim: withAlpha(WHITE, isDark ? 0.14 : 0.9),
    finish: [
      glow(dab(0, SIDE, from, 0.22), SIDE),
      glow(dab(SIDE, SIDE * 0.7, to, 0.22), SIDE * 0.8),
      glow(dab(SIDE * 0.3, 0, shine, 0.5), SIDE * 1.2, SIDE * 0.8),
    ],
  }),
  tinted: ({ surface, tint, accentInk }) => ({
    veil: withAlpha(mix(surface, tint, 0.4), 0.78),
    rim: withAlpha(accentInk, 0.4),
    finish: [glow(dab(0, 0, tint, 0.75), SIDE * 1.7)],
  }),
  solid: ({ surface, well, track, line, isDark }) => ({
    veil: surface,
    rim: isDark ? line : track,
    finish: [
      sky(
        FINISH_SIZE,
        isDark
          ? [well, surface, surface]
          : [surface, surface, mix(surface, well, 0.5)],
      ),
    ],
  }),
};

export function composeGlass(theme: Theme): GlassRecipe {
  const { asBackground } = legibilityOf(theme);
  const palette = derivePalette(theme);
  return RECIPES[theme.glassStyle]({
    ...palette,
    ...deriveSceneColors(theme),
    shine: asBackground(
      palette.isDark
        ? mix(palette.track, lightenTo(theme.gradientFrom, 0.1), 0.55)
        : WHITE,
    ),
    tint: asBackground(theme.accent),
  });
}
