import { THEME_PRESETS } from '@/protocol/theme-presets';
import { button } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('a render error shows a way back, and the link survives it', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  // Skia encodes each theme's glass with `btoa`, in the middle of a render.
  const repair = await page.evaluateHandle(() => {
    const { btoa } = window;
    window.btoa = null;
    return () => Object.assign(window, { btoa }) && true;
  });

  computer.setTheme(THEME_PRESETS.tide);
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await repair.evaluate(run => run());
  await expectAccessible(page);
  expect(computer.connections()).toBe(1);
  await button(page, 'Try again').click();

  await button(page, 'Quick Replay').click();
  await expect(page.getByTestId('toasts')).toContainText('Clip saved');
});

test('the remote works where no atmosphere can be drawn', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.openDemo();

  await button(page, 'Quick Replay').click();

  await expect(page.getByTestId('toasts')).toContainText('Clip saved');
});

test('a toast lets a tap through to the control beneath it', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  const brush = await button(page, 'Appearance').boundingBox();
  computer.failNextSave('The disk is full');
  await button(page, 'Quick Replay').click();
  await expect(page.getByTestId('toasts')).toContainText('The disk is full');

  await page.touchscreen.tap(brush.x + 10, brush.y + 22);

  await expect(page.getByRole('dialog', { name: 'Appearance' })).toBeVisible();
});

test('a sheet closes by Escape, its backdrop or a pull, and gives the focus back', async ({
  app,
  page,
}) => {
  await app.openDemo();
  const sheet = page.getByRole('dialog', { name: 'Appearance' });

  async function pull(distance) {
    const title = sheet.getByRole('heading');
    await title.hover();
    const { x, y, height } = await title.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + height / 2 + distance, { steps: 8 });
    await page.mouse.up();
  }

  for (const close of [
    () => page.keyboard.press('Escape'),
    () => page.touchscreen.tap(195, 120),
    () => pull(200),
  ]) {
    await button(page, 'Appearance').press('Enter');
    await pull(30);
    await expect(sheet).toBeVisible();
    await close();
    await expect(sheet).toBeHidden();
    await expect(button(page, 'Appearance')).toBeFocused();
  }
});
