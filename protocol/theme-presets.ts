import type { Atmosphere, Theme } from '@/protocol/model.type';
import { DEFAULT_THEME } from '@/protocol/vocabulary';

/** Each atmosphere in the colours that suit it best. */
export const THEME_PRESETS: Record<Atmosphere, Theme> = {
  daylight: DEFAULT_THEME,
  midnight: {
    atmosphere: 'midnight',
    accent: '#4F5BD5',
    gradientFrom: '#1B2A6B',
    gradientTo: '#6C7BFF',
    glassStyle: 'frosted',
  },
  aurora: {
    atmosphere: 'aurora',
    accent: '#5EEAB0',
    gradientFrom: '#19D39A',
    gradientTo: '#7A5CFF',
    glassStyle: 'clear',
  },
  ember: {
    atmosphere: 'ember',
    accent: '#C2410C',
    gradientFrom: '#B91C1C',
    gradientTo: '#FFA53D',
    glassStyle: 'tinted',
  },
  nebula: {
    atmosphere: 'nebula',
    accent: '#9333EA',
    gradientFrom: '#7C3AED',
    gradientTo: '#F0509B',
    glassStyle: 'frosted',
  },
  tide: {
    atmosphere: 'tide',
    accent: '#0E7490',
    gradientFrom: '#0B4F9E',
    gradientTo: '#2DD4DF',
    glassStyle: 'solid',
  },
};
