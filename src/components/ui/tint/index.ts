/** The soft fill on which each of these text tones is readable. */
export const TINTS = {
  ink: 'bg-well',
  muted: 'bg-well',
  accentInk: 'bg-accent-soft',
  danger: 'bg-danger-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  info: 'bg-info-soft',
};

export type Tint = keyof typeof TINTS;
