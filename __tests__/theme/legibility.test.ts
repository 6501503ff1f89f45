import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { anyTheme } from '@/__tests__/theme/themes';
import { composeAtmosphere } from '@/src/libs/theme/atmospheres';
import { contrast, mix } from '@/src/libs/theme/color';
import { composeGlass } from '@/src/libs/theme/glass';
import { derivePalette } from '@/src/libs/theme/palette';

const TEXTS = [
  'ink',
  'muted',
  'accentInk',
  'danger',
  'success',
  'warning',
  'info',
];
const FILLS = [
  'page',
  'surface',
  'well',
  'line',
  'accentSoft',
  'dangerSoft',
  'successSoft',
  'warningSoft',
  'infoSoft',
];

/** A star or spark: it fades to nothing within 2 points one way and 6 the other. */
function isSpeck(ribbon) {
  const reaches = ribbon.map(rib =>
    Math.hypot(rib.at(-1).x - ribbon[0][0].x, rib.at(-1).y - ribbon[0][0].y),
  );
  return Math.min(...reaches) < 2 && Math.max(...reaches) <= 6;
}

function backgroundsOf(theme) {
  const palette = derivePalette(theme);
  const { veil, finish } = composeGlass(theme);
  const drawn = [
    ...composeAtmosphere(theme, { width: 120, height: 200 }),
    ...finish,
  ];
  return uniq([
    ...FILLS.map(name => palette[name]),
    veil,
    ...drawn
      .filter(ribbon => !isSpeck(ribbon))
      .flat(2)
      .map(dab => dab.color),
  ]);
}

const anyStack = fc.array(fc.record({ pick: fc.nat(), percent: fc.nat(100) }), {
  minLength: 2,
  maxLength: 6,
});

test('every text colour reads on every background of any theme, and on any blend of them', () => {
  fc.assert(
    fc.property(anyTheme, anyStack, (theme, stack) => {
      const palette = derivePalette(theme);
      const plain = backgroundsOf(theme);
      const halfway = plain.flatMap(one =>
        plain.map(other => mix(one, other, 0.5)),
      );
      const stacked = stack.reduce(
        (under, { pick, percent }) =>
          mix(under, plain[pick % plain.length], percent / 100),
        palette.page,
      );
      const behind = uniq([...halfway, stacked]);
      const worst = name =>
        Math.min(...behind.map(color => contrast(palette[name], color)));

      expect(TEXTS.filter(name => worst(name) < 4.5)).toEqual([]);
      expect(worst('outline')).toBeGreaterThanOrEqual(3);
    }),
    { numRuns: 300 },
  );
});
