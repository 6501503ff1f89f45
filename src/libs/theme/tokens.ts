/** Shared with tailwind.config.js, so this file imports nothing. */
export const COLOR_NAMES = [
  'page',
  'surface',
  'well',
  'line',
  'track',
  'outline',
  'ink',
  'muted',
  'accent',
  'onAccent',
  'accentEdge',
  'accentInk',
  'accentSoft',
  'danger',
  'dangerSoft',
  'dangerFill',
  'success',
  'successSoft',
  'warning',
  'warningSoft',
  'info',
  'infoSoft',
  'scrim',
  'onDark',
] as const;

export const CROSS_FADE_MS = 350;

export const BREAKPOINTS = {
  /** Every phone on its side and every tablet is at least this wide. */
  deckWidth: 560,
  tabletWidth: 700,
  tabletHeight: 600,
  /** A phone on its side is at most this high. */
  shortHeight: 480,
} as const;
