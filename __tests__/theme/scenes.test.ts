import fc from 'fast-check';
import { anyTheme } from '@/__tests__/theme/themes';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { ATMOSPHERES } from '@/protocol/vocabulary';
import { composeAtmosphere } from '@/src/libs/theme/atmospheres';

const PHONE = { width: 390, height: 844 };
const side = fc.integer({ min: 0, max: 2800 });

test('a scene is drawable and bounded at any size, even before the first layout', () => {
  fc.assert(
    fc.property(anyTheme, side, side, (theme, width, height) => {
      const scene = composeAtmosphere(theme, { width, height });
      const dabs = scene.flat(2);
      const isDrawable = ({ x, y, opacity }) =>
        Number.isFinite(x + y) && opacity >= 0 && opacity <= 1;

      expect(dabs.find(dab => !isDrawable(dab))).toBeUndefined();
      expect(
        scene.every(ribs => ribs.every(rib => rib.length === ribs[0].length)),
      ).toBe(true);
      expect(dabs.length).toBeLessThan(12_000);
    }),
    { examples: ATMOSPHERES.map(name => [THEME_PRESETS[name], 0, 0]) },
  );
});

describe.each(ATMOSPHERES)('%s', name => {
  const draw = change =>
    JSON.stringify(
      composeAtmosphere({ ...THEME_PRESETS[name], ...change }, PHONE),
    );

  test('is the same picture every time, whatever the accent and glass', () => {
    expect(draw({ accent: '#123456', glassStyle: 'solid' }) === draw({})).toBe(
      true,
    );
  });

  test.each(['gradientFrom', 'gradientTo'])('follows %s', field => {
    expect(draw({ [field]: '#808000' }) === draw({})).toBe(false);
  });
});
