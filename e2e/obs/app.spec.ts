import { statSync } from 'node:fs';
import { mergeTests } from '@playwright/test';
import { formatLength } from '@/src/libs/duration';
import { formatSize } from '@/src/libs/file-size';
import { clipRows } from '../support/clip-screens';
import { test as browserTest } from '../support/fixtures';
import { expect, test as obsTest } from './fixtures';
import { probe, readSpan } from './rig/footage';
import { eventually } from './rig/processes';

const test = mergeTests(browserTest, obsTest);

test.use({ obsOptions: { slowDisk: true, startBuffer: false } });

test('the app pairs, and Quick Replay is celebrated only once its file exists', async ({
  app,
  page,
  browser,
  obs,
  companion,
}) => {
  const button = name => page.getByRole('button', { name });

  await test.step("pair, and approve on the computer's page", async () => {
    const computerPage = await browser.newPage();
    await computerPage.goto(companion.pageUrl);
    const { name } = (await companion.pageState()).settings;
    await app.open({ query: await companion.query() });
    await button(name).click();

    const prompt = computerPage.getByRole('dialog', { name: /wants to pair/ });
    const [code] = /\d{6}/.exec(await prompt.textContent());
    await expect(page.locator('body')).toContainText(
      new RegExp([...code].join('\\s*')),
    );
    await prompt.getByRole('button', { name: 'Allow' }).click();
    await expect(prompt).toBeHidden();
    await computerPage.close();
  });

  await button('Start replay buffer').click();
  await expect(button('Start replay buffer')).toBeHidden();
  await obs.untilBuffered(3);

  const clipsAtEachHaptic = [];
  await page.exposeFunction('noteHaptic', () =>
    clipsAtEachHaptic.push(
      obs
        .files()
        .filter(file => file.includes('/Quick Replay '))
        .map(file => ({ file, size: statSync(file).size })),
    ),
  );
  await page.evaluate(() => {
    navigator.vibrate = () => Boolean(window.noteHaptic());
    window.addEventListener(
      'pointerdown',
      () => (window.tappedAt ??= Date.now()),
      true,
    );
  });

  await test.step('no cue while OBS is writing', async () => {
    const release = obs.holdSaves();
    await button(/^Quick Replay/).click();
    await eventually('OBS to write', obs.savedBytes);
    await page.waitForTimeout(1000);
    expect(await page.getByText('Clip saved').count()).toBe(0);
    expect(clipsAtEachHaptic).toEqual([]);
    release();
  });

  const toast = await page
    .getByTestId('toasts')
    .getByText('Clip saved')
    .textContent();
  await expect.poll(() => clipsAtEachHaptic).toHaveLength(1);
  const [[{ file, size }]] = clipsAtEachHaptic;
  const { durationMs, sizeBytes } = await probe(file);
  expect(size).toBe(sizeBytes);
  expect((await readSpan(file)).to).toBeAbout(
    await page.evaluate(() => window.tappedAt),
    1500,
  );

  await app.goToTab('Clips');
  const length = await clipRows(page)
    .getByText(/^00:\d\d\.\d{3}$/)
    .textContent();
  const shownMs = Number(length.replace(/\D/g, ''));
  // ffprobe rounds an MP4's length up.
  expect(shownMs).toBeAbout(durationMs, 2);
  expect(toast).toBe(`Clip saved · ${formatLength(shownMs)}`);
  await expect(clipRows(page)).toContainText([formatSize(sizeBytes)]);
  await expect(clipRows(page).locator('img')).toHaveCount(1);
});
