import type { Page } from '@playwright/test';
import {
  NIGHT,
  NO_RESPONSE,
  button,
  group,
  slider,
  toasts,
  toggle,
} from './support/controls';
import { watchRenders } from './home/probes';
import { expect, expectAccessible, test } from './support/fixtures';

const expectVolume = (page: Page, volume: number) =>
  expect(slider(page, 'Game volume')).toHaveAttribute(
    'aria-valuenow',
    String(volume),
  );

const litWidthOf = (page: Page, source: string) => () =>
  group(page, source)
    .getByTestId('level-meter')
    .evaluate(row =>
      Math.round(
        row.lastElementChild!.getBoundingClientRect().right -
          row.getBoundingClientRect().left,
      ),
    );

/** Drags the game's thumb to the middle, and keeps hold of it. */
async function dragToHalf(page: Page) {
  const { x, y, width, height } = (await slider(
    page,
    'Game volume',
  ).boundingBox())!;
  await page.mouse.move(x + width * 0.88, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 30 });
}

test.describe('with the companion', () => {
  let computer;
  let takeRenders;

  test.beforeEach(async ({ app, page, sampleComputer }) => {
    takeRenders = await watchRenders(page);
    computer = await sampleComputer();
    await app.openPaired(computer);
    await app.goToTab('Audio');
    await expectVolume(page, 90);
  });

  const changeGame = (change: object) =>
    computer.setStatus({
      audioSources: computer
        .status()
        .audioSources.map(source =>
          source.id === 'game' ? { ...source, ...change } : source,
        ),
    });

  test('Acceptance 8: mute sends audio.set muted:true, and the row shows muted after the acknowledgement', async ({
    page,
  }) => {
    const mute = button(page, 'Mute Game');
    const answerAgain = computer.withhold('audio.set');
    await mute.tap();
    await expect(mute).toHaveAttribute('aria-busy', 'true');
    await expect(toasts(page)).toContainText(NO_RESPONSE);
    await expect(group(page, 'Game')).not.toContainText('Muted');
    expect(computer.payloadsOf('audio.set')).toEqual([
      { sourceId: 'game', muted: true },
    ]);

    answerAgain();
    await mute.tap();
    await expect(group(page, 'Game')).toContainText('Muted');
    await button(page, 'Unmute Game').tap();
    await expect(group(page, 'Game')).toContainText('90%');
  });

  test('a drag sends a few commands, ends on its last value and is not moved by ticks', async ({
    page,
  }) => {
    const startedAt = Date.now();
    await dragToHalf(page);
    await expect
      .poll(() => computer.payloadsOf('audio.set').at(-1))
      .toEqual({ sourceId: 'game', volume: 50 });
    expect(computer.payloadsOf('audio.set').length).toBeLessThanOrEqual(
      1 + (Date.now() - startedAt) / 250,
    );

    changeGame({ volume: 5, audible: true });
    await expect(group(page, 'Game')).toContainText(
      'Also changes what you hear',
    );
    await expectVolume(page, 50);
    await page.mouse.up();
    await expect
      .poll(() => computer.status().audioSources)
      .toContainEqual(expect.objectContaining({ id: 'game', volume: 50 }));
  });

  test('keys move a slider, and a refusal puts it back', async ({ page }) => {
    await slider(page, 'Game volume').press('ArrowLeft');
    await expect
      .poll(() => computer.payloadsOf('audio.set'))
      .toEqual([{ sourceId: 'game', volume: 85 }]);

    computer.refuse('audio.set', 'That application has closed');
    await dragToHalf(page);
    await page.mouse.up();
    await expect(toasts(page)).toContainText('That application has closed');
    await expectVolume(page, 85);
    await expect(group(page, 'Game')).toContainText('85%');
  });

  test('levels move the meters without a render, and a muted source falls to nothing', async ({
    page,
  }) => {
    const litWidth = litWidthOf(page, 'Game');
    await expect.poll(litWidth).toBeGreaterThan(0);

    await expect(async () => {
      await takeRenders();
      const before = await litWidth();
      await page.waitForTimeout(500);
      expect(await litWidth()).not.toBe(before);
      expect(await takeRenders()).toEqual({ commits: 0, parts: [] });
    }).toPass({ timeout: 10_000 });

    changeGame({ muted: true });
    await expect.poll(litWidth).toBe(0);
  });

  test('levels flow only while the tab is in view and the link is up', async ({
    app,
    page,
  }) => {
    const latest = () => computer.payloadsOf('audio.levels').at(-1);
    await expect.poll(latest).toEqual({ on: true });
    await computer.shutDown();
    await expect(slider(page, 'Game volume')).toBeDisabled();
    await expect(button(page, 'Mute Game')).toBeDisabled();
    await expect(toggle(page, 'Microphone')).toBeDisabled();

    await expect.poll(latest).toEqual({ on: false });
    await computer.restart();
    await expect(button(page, 'Mute Game')).toBeEnabled();
    await expect.poll(latest).toEqual({ on: true });
    await app.goToTab('Home');
    await expect.poll(latest).toEqual({ on: false });
  });

  test('Audio is accessible, light and dark', async ({ page }) => {
    changeGame({ muted: true, audible: true });
    await expect(button(page, 'Unmute Game')).toBeVisible();
    await expectAccessible(page);
    computer.setTheme(NIGHT);
    await expect(page.getByRole('heading', { name: 'Audio' })).toHaveCSS(
      'color',
      'rgb(17, 17, 17)',
    );
    await expectAccessible(page);
  });
});

test('a plain desktop gets sliders but no level meters', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  await app.goToTab('Audio');
  await button(page, 'Mute Game').tap();
  await expect(group(page, 'Game')).toContainText('Muted');
  await expect(page.getByTestId('level-meter')).toHaveCount(0);
  expect(computer.payloadsOf('audio.levels')).toEqual([]);
});

test('a desktop that lists no sources gets the master rows and the empty state', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ audioSources: false });
  await app.openPaired(computer);
  await app.goToTab('Audio');
  await expect(page.getByText('No apps are producing sound')).toBeVisible();
  await expectAccessible(page);
  await toggle(page, 'Microphone').tap();
  await expect(toggle(page, 'Microphone')).not.toBeChecked();
  await expect(toggle(page, 'System audio')).toBeChecked();
  expect(computer.payloadsOf('audio.mic')).toEqual([{ on: false }]);
});

test('a level meter moves only while its row is on screen', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ audioApps: 8 });
  await app.openPaired(computer);
  await app.goToTab('Audio');
  const lastLit = litWidthOf(page, 'App 8');
  await expect.poll(litWidthOf(page, 'App 1')).toBeGreaterThan(0);
  await expect(group(page, 'App 8')).toBeAttached();
  await page.waitForTimeout(400);
  expect(await lastLit()).toBe(0);

  await group(page, 'App 8').scrollIntoViewIfNeeded();
  await expect.poll(lastLit).toBeGreaterThan(0);

  await app.goToTab('Home');
  const [source] = computer.status().audioSources.slice(-1);
  computer.setStatus({
    micOn: false,
    audioSources: [{ ...source, id: 'late', name: 'Latecomer' }],
  });
  await expect(toggle(page, 'Microphone')).not.toBeChecked();
  await app.goToTab('Audio');
  await expect.poll(litWidthOf(page, 'Latecomer')).toBeGreaterThan(0);
});

test('of a hundred applications only those near the view are built, and the last can be reached', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ audioApps: 100 });
  await app.openPaired(computer);
  await app.goToTab('Audio');
  const last = group(page, computer.status().audioSources.at(-1)!.name);

  await expect(async () => {
    // Not the wheel: Chromium withholds the list's idle callbacks while input never pauses.
    await page
      .getByRole('group')
      .last()
      .evaluate(row => row.scrollIntoView());
    await expect(last).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => page.getByRole('slider').count()).toBeLessThan(30);
});
