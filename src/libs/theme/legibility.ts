import type { Theme } from '@/protocol/model.type';
import {
  darkenTo,
  lightenTo,
  pastel,
  wideGamutLuminance,
} from '@/src/libs/theme/color';

/**
 * Text and whatever lies behind it keep to two ranges of luminance, 4.5:1 apart. So any
 * text colour reads on any blend of backgrounds, whatever colours the computer sends.
 */
interface Legibility {
  isDark: boolean;
  asText(color: string): string;
  asBackground(color: string): string;
}

const ON_DARK: Legibility = {
  isDark: true,
  asText: color => lightenTo(color, 0.56),
  asBackground: color => darkenTo(color, 0.082, wideGamutLuminance),
};

const ON_LIGHT: Legibility = {
  isDark: false,
  asText: color => darkenTo(color, 0.112),
  // A blend of two vivid colours is darker than either, so they are made pale first.
  asBackground: color => lightenTo(pastel(color), 0.72),
};

export const legibilityOf = ({ atmosphere }: Theme): Legibility =>
  atmosphere === 'daylight' ? ON_LIGHT : ON_DARK;
