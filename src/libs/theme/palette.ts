import type { Theme } from '@/protocol/model.type';
import {
  BLACK,
  WHITE,
  contrast,
  darkenTo,
  lightenTo,
  luminance,
  mix,
} from '@/src/libs/theme/color';
import { legibilityOf } from '@/src/libs/theme/legibility';
import type { COLOR_NAMES } from '@/src/libs/theme/tokens';
import type { SceneColors } from '@/src/types/scene.type';

export interface Palette extends Record<(typeof COLOR_NAMES)[number], string> {
  isDark: boolean;
  /** White on this accent is under 3:1, so labels get a soft dark shadow. */
  shadowedLabels: boolean;
}

const DANGER = '#F31261';
const SUCCESS = '#17C964';
const WARNING = '#FBBF24';
const INFO = '#3B82F6';
const GREY = '#6B7280';

const lightNeutrals = ({ gradientFrom }: Theme) => ({
  page: mix(WHITE, gradientFrom, 0.05),
  surface: WHITE,
  well: '#F1F4F5',
  line: '#E5E7EB',
  track: '#D1D5DB',
  outline: GREY,
  ink: '#1F2937',
});

function darkNeutrals({ gradientFrom, gradientTo }: Theme) {
  const tinted = mix('#8E8E92', mix(gradientFrom, gradientTo, 0.25), 0.35);
  return {
    page: darkenTo(tinted, 0.003),
    surface: darkenTo(tinted, 0.012),
    well: darkenTo(tinted, 0.026),
    line: darkenTo(tinted, 0.05),
    track: lightenTo(darkenTo(tinted, 0.11), 0.11),
    outline: lightenTo(mix(tinted, GREY, 0.5), 0.36),
    ink: '#F5F7FA',
  };
}

const neutralsOf = (theme: Theme) =>
  legibilityOf(theme).isDark ? darkNeutrals(theme) : lightNeutrals(theme);

export function derivePalette(theme: Theme): Palette {
  const { accent } = theme;
  const { isDark, asText, asBackground } = legibilityOf(theme);
  const neutrals = neutralsOf(theme);
  const onAccent = luminance(accent) > 0.5 ? '#111111' : WHITE;
  const soft = (color: string) =>
    mix(neutrals.surface, asBackground(color), 0.55);

  return {
    ...neutrals,
    isDark,
    muted: asText(GREY),
    accent,
    onAccent,
    shadowedLabels: contrast(onAccent, accent) < 3,
    accentEdge:
      contrast(accent, neutrals.surface) < 1.25 ? neutrals.outline : accent,
    accentInk: asText(accent),
    accentSoft: soft(accent),
    danger: asText(DANGER),
    dangerSoft: soft(DANGER),
    dangerFill: darkenTo(DANGER, 0.17),
    success: asText(SUCCESS),
    successSoft: soft(SUCCESS),
    warning: asText(WARNING),
    warningSoft: soft(WARNING),
    info: asText(INFO),
    infoSoft: soft(INFO),
    scrim: BLACK,
    onDark: WHITE,
  };
}

export function deriveSceneColors(theme: Theme): SceneColors {
  const { asBackground } = legibilityOf(theme);
  return {
    from: asBackground(theme.gradientFrom),
    to: asBackground(theme.gradientTo),
    ground: neutralsOf(theme).page,
    spark: lightenTo(theme.gradientTo, 0.6),
  };
}
