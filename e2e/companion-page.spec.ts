import path from 'node:path';
import {
  cleanUp,
  startTestCompanion,
} from '@/__tests__/desktop/support/test-companion';
import { requestPairing } from '@/__tests__/support/test-phone';
import { Refusal } from '@/protocol/computer/refusal';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { button } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

const CHECKLIST = [
  { id: 'obs', title: 'OBS Studio', detail: 'Connected.', state: 'ok' },
  ...['Replay buffer', 'Buffer length'].map(title => ({
    id: title,
    title,
    detail: 'Not set up.',
    state: 'problem',
    fix: { id: 'set-up', label: 'Set up OBS' },
  })),
  {
    id: 'keyframes',
    title: 'Keyframes',
    detail: 'Far apart.',
    state: 'advice',
    fix: { id: 'keyframes', label: 'Shorten' },
  },
];

let companion;
const field = (page, name) =>
  page.getByRole('textbox', { name: new RegExp(`^${name}( ?, in \\w+)?$`) });

async function enter(page, name, text) {
  await field(page, name).fill(text);
  await field(page, name).press('Enter');
}

test.use({
  viewport: { width: 600, height: 844 },
  isMobile: false,
  hasTouch: false,
});

test.beforeEach(async ({ page }) => {
  companion = await startTestCompanion({
    pageDir: path.resolve('build/desktop/page'),
  });
  companion.engine.items = CHECKLIST;
  await page.goto(companion.pageUrl);
  await expect(page.getByText('No phones paired yet')).toBeVisible();
});
test.afterEach(cleanUp);

test("shows the phone's code, pairs on Allow and revokes after asking", async ({
  page,
}) => {
  const deviceName = '<b>Pixel</b> & co';
  const phone = await requestPairing({ port: companion.port, deviceName });
  const prompt = page.getByRole('dialog', {
    name: `${deviceName} wants to pair`,
  });
  await expect(prompt).toContainText(phone.code);
  await expect(prompt).toContainText(
    'Approve only if the phone shows the same code and the lock',
  );
  await expect(button(prompt, 'Allow')).toBeEnabled();
  await expectAccessible(page);

  await button(prompt, 'Allow').click();
  expect(await phone.result()).toMatchObject({ allowed: true });
  await expect(
    page.getByRole('region', { name: 'Paired phones' }),
  ).toContainText(`${deviceName}Connected, encrypted`);

  await button(page, `Revoke ${deviceName}`).click();
  await button(page, 'Cancel').click();
  await expect(button(page, `Revoke ${deviceName}`)).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Revoke').click();
  await phone.closed;
  expect(phone.messages.at(-1).type).toBe('auth.denied');
  await expect(page.getByText('No phones paired yet')).toBeVisible();
});

test('stray keys allow nothing, Decline declines, and a cancelled prompt goes', async ({
  page,
}) => {
  const declined = await requestPairing({ port: companion.port });
  await expect(button(page, 'Allow')).toBeEnabled();
  await page.keyboard.press('Space');
  await page.keyboard.press('Enter');
  await button(page, 'Decline').click();
  expect(await declined.result()).toEqual({ allowed: false });

  const cancelled = await requestPairing({ port: companion.port });
  await expect(page.getByRole('dialog')).toContainText(cancelled.code);
  cancelled.close();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(companion.phones()).toEqual([]);
});

test('renames the computer and switches the server off and on', async ({
  page,
}) => {
  const phone = await companion.pair('Pixel');
  const server = page.getByRole('switch', { name: 'Companion server' });

  await enter(page, 'Computer name', '  Living   room ');
  await expect(field(page, 'Computer name')).toHaveValue('Living room');
  expect(companion.identity().name).toBe('Living room');

  await server.click();
  await phone.closed;
  await expect(server).not.toBeChecked();
  await server.click();
  await expect(page.getByText(`127.0.0.1:${companion.port}`)).toBeVisible();
});

test('keeps what was typed, with the reason, until the lengths are applied', async ({
  page,
}) => {
  await enter(page, 'Footage kept', '1,5');
  await expect(field(page, 'Footage kept')).toHaveAccessibleDescription(
    'Enter a whole number of minutes from 1 to 60.',
  );

  companion.engine.refusal = new Refusal('busy', 'Stop recording first.');
  await field(page, 'Quick Replay length').fill(' 45 s');
  await enter(page, 'Footage kept', '10 min');
  await expect(page.getByRole('alert')).toHaveText('Stop recording first.');
  await expect(field(page, 'Footage kept')).toHaveValue('10 min');

  companion.engine.refusal = undefined;
  await button(page, 'Save').click();
  await expect(field(page, 'Footage kept')).toHaveValue('10');
  expect(companion.engine.settings).toEqual({
    quickSeconds: 45,
    keptMinutes: 10,
  });
});

test('phones follow the theme editor, which keeps colours that the player chose', async ({
  page,
}) => {
  const phone = await companion.pair('Pixel');
  const phoneTheme = () =>
    expect.poll(
      () => phone.messages.findLast(({ type }) => type === 'theme').payload,
    );
  const previewLabel = page
    .getByRole('img', { name: 'Preview' })
    .getByText('Quick Replay');

  await page.getByRole('radio', { name: 'Ember' }).click();
  await phoneTheme().toEqual(THEME_PRESETS.ember);
  await expect(previewLabel).toHaveCSS('color', /1 1 1/);

  await enter(page, 'Accent', 'yellowish');
  await expect(field(page, 'Accent')).toHaveAccessibleDescription(/hex colour/);
  await enter(page, 'Accent', ' ffe14d');
  await expect(field(page, 'Accent')).toHaveValue('#FFE14D');
  await expect(previewLabel).toHaveCSS('color', /0\.0056/);

  await page.getByRole('radio', { name: 'Tide' }).click();
  await phoneTheme().toEqual({ ...THEME_PRESETS.tide, accent: '#FFE14D' });
  await page.getByRole('radio', { name: 'Clear' }).click();
  await page.getByLabel('Gradient to picker').fill('#112233');
  await page.getByLabel('Gradient to picker').fill('#123456');
  await phoneTheme().toMatchObject({
    glassStyle: 'clear',
    gradientTo: '#123456',
  });

  await button(page, 'Reset to Tide').click();
  await phoneTheme().toEqual(THEME_PRESETS.tide);
});

test('offers one "Set up OBS", and fixes only on a click', async ({ page }) => {
  companion.engine.refusal = new Refusal('busy', 'Stop streaming first.');
  await button(page, 'Set up OBS').click();
  await expect(page.getByRole('alert')).toHaveText('Stop streaming first.');

  companion.engine.refusal = undefined;
  await button(page, 'Set up OBS').click();
  await expect(button(page, 'Set up OBS')).toBeHidden();
  await button(page, 'Shorten').click();

  await expect(page.getByRole('img', { name: 'Fine' })).toHaveCount(4);
  expect(companion.engine.fixes).toEqual(['set-up', 'keyframes']);
});

test('says when the companion has quit, and comes back with typed text intact', async ({
  page,
}) => {
  await field(page, 'Computer name').fill('Half typed');

  await companion.close();
  await expect(page.getByRole('alert')).toContainText('The companion has quit');
  await expect(page.getByRole('switch')).toBeHidden();

  await companion.restart();
  await expect(field(page, 'Computer name')).toHaveValue('Half typed');
});

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 360],
]) {
  test(`is accessible in ${colorScheme}, and fits ${width} px with long names`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    await companion.updateSettings({ name: 'W'.repeat(60) });
    await companion.pair('W'.repeat(120));
    await expect(page.getByText('1 connected')).toBeVisible();

    await expectAccessible(page);
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
    ).toBeLessThanOrEqual(width);
  });
}
