import type { Page } from '@playwright/test';
import {
  BUFFER_OFF,
  button,
  group,
  slider,
  toasts,
  toggle,
} from './support/controls';
import { holdLongTimers } from './home/probes';
import { expect, test } from './support/fixtures';

const MINUTE = 60_000;

const expectDimmed = (page: Page, dimmed = true) =>
  expect(page.getByTestId('deck-shade')).toHaveCSS(
    'opacity',
    dimmed ? '0.4' : '0',
  );

/** Home's meters and controls, each with its box and whether all of it is on screen. */
const measureHome = (page: Page) =>
  page.getByRole('main').evaluate(main => {
    const frame = main.getBoundingClientRect();
    return [
      ...main.querySelectorAll<HTMLElement>(
        'button, [role=switch], [aria-label=Meters]',
      ),
    ]
      .filter(part => part.checkVisibility())
      .map(part => {
        const { width, height, bottom, right } = part.getBoundingClientRect();
        return {
          name: part.ariaLabel ?? part.innerText,
          area: width * height,
          isSmall: Math.min(width, height) < 44,
          isBelow: bottom > frame.bottom,
          isClipped:
            right > frame.right ||
            part.scrollWidth > width + 1 ||
            part.scrollHeight > height + 1,
        };
      })
      .sort((one, other) => other.area - one.area);
  });

test('Quick Replay is the largest thing and in view on the smallest phone, under the demo banner', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openDemo();
  await expect(button(page, 'Quick Replay')).toBeInViewport({ ratio: 1 });
  expect((await measureHome(page))[0]?.name).toBe('Quick Replay');
  await expect(button(page, 'Replay 2 min')).toBeHidden();

  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  expect((await measureHome(page)).filter(part => part.isClipped)).toEqual([]);
});

test('in landscape and on tablets Home is a deck that needs no scrolling', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ status: { maxExtendedSec: 900 } });
  await app.openPaired(computer);

  const expectDeck = async (width: number, height: number) => {
    await page.setViewportSize({ width, height });
    await expect(async () => {
      const parts = await measureHome(page);
      expect(parts.length).toBeGreaterThanOrEqual(13);
      expect(parts[0]?.name).toBe('Quick Replay');
      expect(
        parts.filter(part => part.isSmall || part.isBelow || part.isClipped),
      ).toEqual([]);
    }, `${width}×${height}`).toPass({ timeout: 5000 });
  };

  await expectDeck(568, 320);
  computer.setStatus({ warnings: [BUFFER_OFF] });
  await expect(button(page, 'Start replay buffer')).toBeVisible();
  await expectDeck(667, 375);
  await expectDeck(844, 390);
  await expectDeck(1024, 600);
  await expectDeck(1024, 768);
  await expectDeck(768, 1024);
  await expectDeck(820, 1180);
  await expectDeck(1180, 820);
});

test('a deck saves each length that the computer allows with one tap', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ status: { maxExtendedSec: 300 } });
  await page.setViewportSize({ width: 844, height: 390 });
  await app.openPaired(computer);
  await expect(
    page.getByRole('button', { name: /^Replay \d+ min$/ }),
  ).toHaveText(['2min', '5min']);
  await button(page, 'Replay 5 min').tap();
  await expect(toasts(page)).toContainText('Clip saved · 5:00');
  expect(computer.payloadsOf('replay.save')).toEqual([{ seconds: 300 }]);
});

test.describe('with Deck mode on', () => {
  let computer;
  let skipAhead;

  test.beforeEach(async ({ app, page, sampleComputer }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    skipAhead = await holdLongTimers(page);
    computer = await sampleComputer();
    await app.openPaired(computer);
    await toggle(page, 'Deck mode').tap();
    await expectDimmed(page, false);
  });

  async function letItDim(page: Page) {
    await skipAhead(MINUTE);
    await expectDimmed(page);
  }

  test('Acceptance 12: left idle for 10 minutes, the screen stays on', async ({
    app,
    page,
  }) => {
    await expect.poll(() => app.isAwake()).toBe(true);
    await skipAhead(10 * MINUTE);
    await expectDimmed(page);
    expect(await app.isAwake()).toBe(true);

    await toggle(page, 'Deck mode').tap();
    await toggle(page, 'Deck mode').tap();
    await expect.poll(() => app.isAwake()).toBe(false);
    await skipAhead(MINUTE);
    await button(page, 'Record').tap();
    await expect(button(page, 'Stop')).toBeVisible();
  });

  test('each touch starts the minute again', async ({ page }) => {
    await skipAhead(MINUTE - 1);
    await group(page, 'Meters').tap();
    await skipAhead(MINUTE - 1);
    await button(page, 'Record').tap();
    await expect(button(page, 'Stop')).toBeVisible();
  });

  test('a touch on a dimmed key, header or tab bar only wakes the screen', async ({
    page,
  }) => {
    for (const control of [
      button(page, 'Record'),
      toggle(page, 'Microphone'),
      button(page, 'Appearance'),
      page.getByRole('tab', { name: 'Clips' }),
    ]) {
      for (const press of ['tap', 'click'] as const) {
        await letItDim(page);
        await control[press]();
        await expectDimmed(page, false);
      }
    }
    await toggle(page, 'System audio').tap();
    await expect(toggle(page, 'System audio')).not.toBeChecked();
    expect(computer.status()).toMatchObject({ recording: false, micOn: true });
  });

  test('the replay buttons act at once while it is dimmed', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await letItDim(page);
    await button(page, 'Quick Replay').tap();
    await expect(toasts(page)).toContainText('Clip saved · 0:30');
    await letItDim(page);
    await button(page, 'Replay 2 min').tap();
    await expect(toasts(page)).toContainText('Clip saved · 2:00');
    await letItDim(page);
    await button(page, 'Extended Replay').tap();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectDimmed(page, false);
  });

  test('a save or a new warning on the computer brightens it', async ({
    page,
  }) => {
    await letItDim(page);
    await computer.saveOnComputer();
    await expect(toasts(page)).toContainText('Clip saved');
    await expectDimmed(page, false);
    await letItDim(page);
    computer.setStatus({ warnings: [BUFFER_OFF] });
    await expectDimmed(page, false);
  });

  test('a waking touch closes no sheet and moves no slider', async ({
    app,
    page,
  }) => {
    await button(page, 'Display').tap();
    await letItDim(page);
    await page.touchscreen.tap(195, 100);
    await expectDimmed(page, false);
    await button(page, 'Close').tap();

    await app.goToTab('Audio');
    await letItDim(page);
    await slider(page, 'Game volume').tap({ force: true });
    await expectDimmed(page, false);
    await button(page, 'Mute Game').tap();
    await expect(button(page, 'Unmute Game')).toBeVisible();
    expect(computer.payloadsOf('audio.set')).toEqual([
      { sourceId: 'game', muted: true },
    ]);
  });
});
