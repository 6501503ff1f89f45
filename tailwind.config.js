const { kebabCase, mapValues } = require('es-toolkit');
const defaultTheme = require('tailwindcss/defaultTheme');
const { BREAKPOINTS, COLOR_NAMES } = require('./src/libs/theme/tokens');

const { deckWidth, tabletWidth, tabletHeight, shortHeight } = BREAKPOINTS;

const themeColors = COLOR_NAMES.map(kebabCase).map(name => [
  name,
  `rgb(var(--color-${name}) / <alpha-value>)`,
]);

const inPixels = length =>
  length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(themeColors) },
    fontFamily: {
      normal: ['Inter-Regular', 'sans-serif'],
      semibold: ['Inter-SemiBold', 'sans-serif'],
      bold: ['Inter-Bold', 'sans-serif'],
    },
    screens: {
      deck: `${deckWidth}px`,
      wide: { raw: `(min-width: ${deckWidth}px) and (orientation: landscape)` },
      tablet: {
        raw: `(min-width: ${tabletWidth}px) and (min-height: ${tabletHeight}px)`,
      },
      short: { raw: `(max-height: ${shortHeight}px)` },
    },
    // Only text is in rem, so a larger root font acts like a phone's text size.
    spacing: mapValues(defaultTheme.spacing, inPixels),
    extend: { borderRadius: { xl: '12px', '2xl': '16px', '3xl': '20px' } },
  },
};
