import { THEME_PRESETS } from '@/protocol/theme-presets';
import { ATMOSPHERES, GLASS_STYLES } from '@/protocol/vocabulary';
import { contrast } from '@/src/libs/theme/color';
import { expect, test as base } from './support/fixtures';
import {
  countDraws,
  findTexts,
  shareDiffering,
  shootBackground,
} from './theme/drawing';

const HARSH_COLORS = [
  { accent: '#FFFFFF', gradientFrom: '#FFFFFF', gradientTo: '#FFFF00' },
  { accent: '#000000', gradientFrom: '#0000FF', gradientTo: '#000000' },
  { accent: '#FF0000', gradientFrom: '#FF0000', gradientTo: '#FF0000' },
  { accent: '#777777', gradientFrom: '#00FF00', gradientTo: '#FF00FF' },
];

const test = base.extend({
  /** Has the computer send a theme, and gives Settings' background once it is drawn. */
  async show({ app, page, plainDesktop }, provide) {
    const computer = await plainDesktop();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.openPaired(computer);
    await app.goToTab('Settings');
    const draws = await countDraws(page);
    await provide(async theme => {
      const before = await draws();
      computer.setTheme(theme);
      await expect.poll(draws).toBeGreaterThan(before);
      await page.evaluate(async () => {
        await Promise.allSettled(
          [...document.images].map(image => image.decode()),
        );
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
      return shootBackground(page);
    });
  },
});

const leastDifference = shots =>
  Math.min(
    ...shots.flatMap((one, index) =>
      shots.slice(index + 1).map(other => shareDiffering(one, other)),
    ),
  );

test('the six atmospheres differ even in the same colours', async ({
  show,
}) => {
  const shots = [];
  for (const atmosphere of ATMOSPHERES) {
    shots.push(await show({ ...THEME_PRESETS.aurora, atmosphere }));
  }
  expect(leastDifference(shots)).toBeGreaterThan(0.2);
});

for (const [turn, atmosphere] of ATMOSPHERES.entries()) {
  test(`text reads on ${atmosphere} under each glass, in harsh colours`, async ({
    page,
    show,
  }) => {
    for (const [index, glassStyle] of GLASS_STYLES.entries()) {
      const colors = HARSH_COLORS[(turn + index) % HARSH_COLORS.length];
      const background = await show({ atmosphere, glassStyle, ...colors });
      const texts = await findTexts(page);
      const isFaint = ({ color, box }) =>
        background.colorsIn(box).some(behind => contrast(color, behind) < 4.5);

      expect(texts.length).toBeGreaterThan(10);
      expect(texts.filter(isFaint), glassStyle).toEqual([]);
    }
  });
}

for (const atmosphere of ['daylight', 'nebula']) {
  test(`the four glass styles differ on ${atmosphere}`, async ({ show }) => {
    const shots = [];
    for (const glassStyle of GLASS_STYLES) {
      shots.push(await show({ ...THEME_PRESETS[atmosphere], glassStyle }));
    }
    expect(leastDifference(shots)).toBeGreaterThan(0.08);
  });
}
