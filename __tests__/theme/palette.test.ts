import fc from 'fast-check';
import { anyTheme } from '@/__tests__/theme/themes';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import { contrast, luminance } from '@/src/libs/theme/color';
import { derivePalette } from '@/src/libs/theme/palette';

const withAccent = accent => derivePalette({ ...DEFAULT_THEME, accent });

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#2E7D78', 4.86],
  ['#42A59F', 2.95],
  ['#FF0000', 4],
])('white on %s has the WCAG contrast %d', (color, ratio) => {
  expect(contrast('#FFFFFF', color)).toBeCloseTo(ratio, 2);
});

describe('labels on the accent', () => {
  test.each([
    ['#FFE14D', '#111111', false],
    ['#FFFFFF', '#111111', false],
    // Luminance 0.503 and 0.497, which both round to 0.5.
    ['#BCBCBC', '#111111', false],
    ['#BBBBBB', '#FFFFFF', true],
    ['#42A59F', '#FFFFFF', true],
    // White on these is 2.995:1 and 3.03:1.
    ['#959595', '#FFFFFF', true],
    ['#949494', '#FFFFFF', false],
    ['#2E7D78', '#FFFFFF', false],
    ['#000000', '#FFFFFF', false],
  ])('on %s they are %s, shadow: %s', (accent, onAccent, shadowedLabels) => {
    expect(withAccent(accent)).toMatchObject({ onAccent, shadowedLabels });
  });

  test('the accent is kept as sent, and alone decides the label', () => {
    fc.assert(
      fc.property(anyTheme, theme => {
        expect(derivePalette(theme)).toMatchObject({
          accent: theme.accent,
          onAccent: luminance(theme.accent) > 0.5 ? '#111111' : '#FFFFFF',
        });
      }),
    );
  });
});

test('an accent that would vanish into the surface gets an edge', () => {
  const { accentEdge, surface } = withAccent('#FFFFFF');
  expect(contrast(accentEdge, surface)).toBeGreaterThan(3);
  expect(withAccent('#2E7D78').accentEdge).toBe('#2E7D78');
});

test('an accent that already reads as text is not changed', () => {
  expect(withAccent('#1B2A6B').accentInk.toUpperCase()).toBe('#1B2A6B');
});

test('meters stand out from their track, and labels from a danger button', () => {
  fc.assert(
    fc.property(anyTheme, theme => {
      const { accentInk, track, onDark, dangerFill } = derivePalette(theme);
      expect(contrast(accentInk, track)).toBeGreaterThanOrEqual(3);
      expect(contrast(onDark, dangerFill)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});
