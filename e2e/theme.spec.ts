import { colord } from 'colord';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import { expect, expectAccessible, test } from './support/fixtures';
import { countDraws } from './theme/drawing';

const { ember, nebula } = THEME_PRESETS;

const rgb = color => colord(color).toRgbString();
const quickReplay = page => page.getByRole('button', { name: 'Quick Replay' });
const label = page => quickReplay(page).getByText('Quick Replay');
const matchSwitch = page =>
  page.getByRole('switch', { name: 'Match my computer' });
const expectAccent = (page, accent) =>
  expect(page.getByRole('banner')).toHaveCSS('background-color', rgb(accent));

async function openAppearance(page) {
  await page.getByRole('button', { name: 'Appearance' }).click();
  return page.getByRole('dialog', { name: 'Appearance' });
}

test('Acceptance 10: the accent follows the computer to #FFE14D, and labels turn dark', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  await expect(label(page)).toHaveCSS('color', rgb('#FFFFFF'));

  computer.setTheme({ ...DEFAULT_THEME, accent: '#FFE14D' });

  const tab = page.getByRole('tab', { name: 'Home' });
  await expectAccent(page, '#FFE14D');
  await expect(quickReplay(page)).toHaveCSS('background-color', rgb('#FFE14D'));
  await expect(tab).toHaveCSS('background-color', rgb('#FFE14D'));
  await expect(label(page)).toHaveCSS('color', rgb('#111111'));
  await expect(tab.getByText('Home')).toHaveCSS('color', rgb('#111111'));
});

test('white labels get a shadow only on an accent that gives them under 3:1', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  await expect(label(page)).toHaveCSS('text-shadow', 'none');

  computer.setTheme({ ...DEFAULT_THEME, accent: '#42A59F' });

  await expect(label(page)).toHaveCSS('text-shadow', /^rgba\(0, 0, 0/);
  await expect(label(page)).toHaveCSS('color', rgb('#FFFFFF'));
});

test('with match off the default theme stays, also after a relaunch', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ theme: ember });
  await app.openPaired(computer);
  const sheet = await openAppearance(page);
  await expect(sheet).toContainText('Tinted glass');
  await expect(sheet.getByRole('radio')).toHaveCount(0);

  await matchSwitch(page).click();
  await expectAccent(page, DEFAULT_THEME.accent);
  computer.setTheme(nebula);
  await app.open(computer);
  await openAppearance(page);
  await expect(matchSwitch(page)).not.toBeChecked();
  await expectAccent(page, DEFAULT_THEME.accent);

  await matchSwitch(page).press('Space');
  await expectAccent(page, nebula.accent);
  await expect(sheet).toContainText('Nebula');
});

test("desktop 2.1's theme is not applied, and the sheet says why", async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ ver: '2.1.9' });
  await app.openPaired(computer);
  computer.send({ type: 'theme', payload: ember });
  // It arrives after the theme, so the theme has been dealt with.
  await computer.saveOnComputer();
  await expect(page.getByTestId('toasts')).toContainText('Clip saved');

  const sheet = await openAppearance(page);
  await expect(sheet).toContainText('Update the desktop app to 2.2+');
  await expect(sheet).toContainText('Daylight');
  await expect(matchSwitch(page)).toBeDisabled();
  await expectAccent(page, DEFAULT_THEME.accent);
});

test('an unknown atmosphere falls back alone', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);

  computer.send({
    type: 'theme',
    payload: { ...ember, atmosphere: 'monsoon' },
  });

  await expectAccent(page, ember.accent);
  await expect(await openAppearance(page)).toContainText(
    /Daylight\s*Tinted glass/,
  );
});

test('the remembered theme is the first one on screen, with the computer off', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ theme: ember });
  await app.openPaired(computer);
  await expectAccent(page, ember.accent);
  await computer.shutDown();
  await page.addInitScript(() => {
    window.accents = new Set();
    new MutationObserver(() => {
      for (const view of document.querySelectorAll('[style*="--color"]')) {
        window.accents.add(view.style.getPropertyValue('--color-accent'));
      }
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });

  await app.open();

  expect(await page.evaluate(() => [...window.accents])).toEqual(['194 65 12']);
});

test('the demo previews every atmosphere, and leaving it restores the theme', async ({
  app,
  page,
}) => {
  await app.openDemo();
  const sheet = await openAppearance(page);
  await expect(sheet.getByRole('radio')).toHaveCount(6);
  await expectAccessible(page);

  for (const { atmosphere, accent } of Object.values(THEME_PRESETS)) {
    const choice = sheet.getByRole('radio', { name: atmosphere });
    await choice.click();
    await expect(choice).toBeChecked();
    await expectAccent(page, accent);
  }
  await expectAccessible(page);

  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Exit demo' }).click();
  await expect(page.getByRole('main')).toHaveCSS(
    '--color-accent',
    '46 125 120',
  );
});

test('a change cross-fades', async ({ app, page, plainDesktop }) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  const fade = await page
    .getByTestId('backdrop')
    .evaluateHandle(({ lastChild: front }) => {
      const seen = { isPartway: false };
      new MutationObserver(() => {
        seen.isPartway ||= front.style.opacity > 0 && front.style.opacity < 1;
      }).observe(front, { attributes: true });
      return seen;
    });
  const themes = [ember, nebula];

  // A stalled machine can skip a whole fade, so the theme changes until one is seen.
  await expect
    .poll(() => {
      computer.setTheme(themes.reverse()[0]);
      return fade.evaluate(seen => seen.isPartway);
    })
    .toBe(true);
});

test('a theme is drawn once, and nothing else redraws it', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  await app.goToTab('Audio');
  const draws = await countDraws(page);

  computer.setTheme(nebula);
  await expectAccent(page, nebula.accent);
  computer.send({ type: 'theme', payload: nebula });
  computer.setStatus({ memUsedMB: 77 });
  await app.goToTab('Home');
  await quickReplay(page).click();
  await expect(page.getByTestId('toasts')).toContainText('Clip saved');

  expect(await draws()).toBe(1);
});
