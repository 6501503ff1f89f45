import { colord } from 'colord';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

function toLinear(channel: number): number {
  const share = channel / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
}

const weighing =
  (red: number, green: number, blue: number) => (color: string) => {
    const { r, g, b } = colord(color).rgba;
    return red * toLinear(r) + green * toLinear(g) + blue * toLinear(b);
  };

/** WCAG relative luminance. colord's own is rounded, which would blur the label rule. */
export const luminance = weighing(0.2126, 0.7152, 0.0722);

/** The most it can be on Skia's browser canvas, which reads colours as Display P3. */
export const wideGamutLuminance = weighing(0.261, 0.746, 0.08);

export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** What `over` looks like when laid on `base` at this opacity. */
export function mix(base: string, over: string, opacity: number): string {
  const from = colord(base).rgba;
  const to = colord(over).rgba;
  const blend = (channel: 'r' | 'g' | 'b') =>
    from[channel] + (to[channel] - from[channel]) * opacity;
  return colord({ r: blend('r'), g: blend('g'), b: blend('b') }).toHex();
}

export const withAlpha = (color: string, alpha: number): string =>
  colord(color).alpha(alpha).toHex();

export function pastel(color: string): string {
  const { h, s, v } = colord(color).toHsv();
  return colord({ h, s: Math.min(s, 24), v: Math.max(v, 90) }).toHex();
}

/** The first of a run of shades, from 0 to 1, that passes. The last one must. */
function firstPassing(
  shade: (amount: number) => string,
  passes: (color: string) => boolean,
): string {
  let failing = 0;
  let passing = passes(shade(0)) ? 0 : 1;
  while (passing - failing > 1 / 256) {
    const middle = (failing + passing) / 2;
    if (passes(shade(middle))) {
      passing = middle;
    } else {
      failing = middle;
    }
  }
  return shade(passing);
}

/** The same hue, darkened just until its luminance is at most `ceiling`. */
export const darkenTo = (
  color: string,
  ceiling: number,
  measure = luminance,
): string =>
  firstPassing(
    amount => mix(color, BLACK, amount),
    shade => measure(shade) <= ceiling,
  );

/** The same hue, lightened just until its luminance is at least `floor`. */
export const lightenTo = (color: string, floor: number): string =>
  firstPassing(
    amount => colord(color).lighten(amount).toHex(),
    shade => luminance(shade) >= floor,
  );
