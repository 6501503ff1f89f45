// The values are in styles/page.css, for light and for dark.
const COLORS = [
  'surface',
  'well',
  'line',
  'outline',
  'ink',
  'muted',
  'accent',
  'on-accent',
  'accent-ink',
  'tint',
  'danger',
  'danger-soft',
  'danger-fill',
  'success',
  'success-soft',
  'warning',
  'warning-soft',
  'info',
  'info-soft',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./index.html', './**/*.tsx'] },
  theme: {
    colors: {
      transparent: 'transparent',
      current: 'currentColor',
      ...Object.fromEntries(COLORS.map(name => [name, `var(--${name})`])),
    },
    fontFamily: { sans: ['Inter', 'system-ui', 'sans-serif'] },
    screens: { sm: '520px', lg: '960px' },
    extend: {
      borderRadius: { card: '20px' },
      boxShadow: { card: 'var(--card-shadow)' },
      spacing: { control: '50px', row: '18px' },
    },
  },
};
