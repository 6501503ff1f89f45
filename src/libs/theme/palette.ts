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
import type { COLOR_NAMES } from '@/src/libs/theme/tokens';

export type ColorName = (typeof COLOR_NAMES)[number];

export interface Palette extends Record<ColorName, string> {
  isDark: boolean;
  /** White on this accent is under 3:1, so labels get a soft dark shadow. */
  shadowedLabels: boolean;
}

const STATUS = {
  danger: '#F31261',
  success: '#17C964',
  warning: '#FBBF24',
  info: '#3B82F6',
};

export function derivePalette(theme: Theme): Palette {
  const { accent, gradientFrom } = theme;
  const isDark = theme.atmosphere !== 'daylight';
  const onAccent = luminance(accent) > 0.5 ? '#111111' : WHITE;
  const asText = (color: string) =>
    isDark ? lightenTo(color, 0.5) : darkenTo(color, 0.12);
  const grey = mix('#8A90A0', gradientFrom, 0.35);
  const surface = isDark ? darkenTo(grey, 0.012) : WHITE;
  const soft = (color: string) => mix(surface, color, 0.14);
  return {
    isDark,
    shadowedLabels: contrast(onAccent, accent) < 3,
    page: isDark ? darkenTo(grey, 0.004) : mix(WHITE, gradientFrom, 0.06),
    surface,
    well: isDark ? darkenTo(grey, 0.03) : '#F1F4F5',
    line: isDark ? darkenTo(grey, 0.06) : '#E5E7EB',
    track: isDark ? darkenTo(grey, 0.09) : '#D1D5DB',
    outline: isDark ? lightenTo(grey, 0.32) : '#767E8B',
    ink: isDark ? '#F5F7FA' : '#1F2937',
    muted: asText('#6B7280'),
    accent,
    onAccent,
    accentInk: asText(accent),
    accentSoft: soft(accent),
    danger: asText(STATUS.danger),
    dangerSoft: soft(STATUS.danger),
    dangerFill: darkenTo(STATUS.danger, 0.17),
    success: asText(STATUS.success),
    successSoft: soft(STATUS.success),
    warning: asText(STATUS.warning),
    warningSoft: soft(STATUS.warning),
    info: asText(STATUS.info),
    infoSoft: soft(STATUS.info),
    scrim: BLACK,
    onDark: WHITE,
  };
}
