import type { Page } from '@playwright/test';
import { button, group, toasts } from './support/controls';
import { expect, test } from './support/fixtures';

const choice = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });

test('Acceptance 6: with a maximum of 10 min, 15 min is disabled and a custom 12 is rejected', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ status: { maxExtendedSec: 600 } });
  await app.openPaired(computer);
  await button(page, 'Extended Replay').tap();
  await expect(choice(page, '2 min')).toBeChecked();
  await expect(choice(page, '10 min')).toBeEnabled();
  await expect(choice(page, '15 min')).toBeDisabled();

  const custom = page.getByRole('textbox', { name: 'Custom minutes' });
  await custom.fill('12');
  await custom.press('Enter');
  await expect(custom).toHaveAccessibleDescription(
    'Your computer keeps at most 10 min',
  );
  await expect(button(page, 'Save replay')).toBeDisabled();

  await custom.fill(' 7 min ');
  await button(page, 'Save the last 7 min').tap();
  await expect(toasts(page)).toContainText('Clip saved · 7:00');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(computer.payloadsOf('replay.save')).toEqual([{ seconds: 420 }]);
});

test('a refused window leaves the sheet open with the choice kept', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  const acceptAgain = computer.refuse('replay.save', 'The encoder is busy');
  await app.openPaired(computer);
  await button(page, 'Extended Replay').tap();
  await choice(page, '5 min').tap();
  await button(page, 'Save the last 5 min').tap();
  await expect(toasts(page)).toContainText('The encoder is busy');
  await expect(choice(page, '5 min')).toBeChecked();

  acceptAgain();
  await button(page, 'Save the last 5 min').tap();
  await expect(toasts(page)).toContainText('Clip saved · 5:00');
});

test('a default window that is too long gives way to what the computer keeps', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ status: { maxExtendedSec: 90 } });
  await app.openPaired(computer);
  await button(page, 'Extended Replay').tap();
  await expect(button(page, 'Save the last 1 min')).toBeEnabled();

  computer.setStatus({ maxExtendedSec: 30 });
  await expect(page.getByText('keeps less than a minute')).toBeVisible();
  await expect(button(page, 'Save replay')).toBeDisabled();
});

test('choosing a display changes the chips', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({
    status: { activeDisplayIds: ['main', 'side'] },
  });
  await app.openPaired(computer);
  const chips = group(page, 'Active displays').getByText(/\w/);
  await expect(chips).toHaveText(['Main monitor', 'Side monitor']);

  await button(page, 'Display').tap();
  await expect(choice(page, 'TV')).toContainText('3840 × 2160');
  await choice(page, 'TV').tap();
  await expect(chips).toHaveText(['TV']);
  expect(computer.payloadsOf('display.set')).toEqual([{ ids: ['tv'] }]);
});

test('a profile is applied after a warning, unless it is in use or refused', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  await button(page, 'Profile').tap();
  await expect(page.getByText('may empty the replay buffer')).toBeVisible();
  await choice(page, 'Balanced').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  const acceptAgain = computer.refuse('profile.apply', 'Stop streaming first');
  await button(page, 'Profile').tap();
  await choice(page, 'High quality').tap();
  await expect(toasts(page)).toContainText('Stop streaming first');
  await expect(choice(page, 'Balanced')).toBeChecked();

  acceptAgain();
  await choice(page, 'Low impact').tap();
  await expect(button(page, 'Profile')).toContainText('Low impact');
  expect(computer.payloadsOf('profile.apply')).toEqual([
    { id: 'high-quality' },
    { id: 'low-impact' },
  ]);
});

test('a computer without displays or profiles says where to set them up', async ({
  app,
  page,
  plainDesktop,
}) => {
  await app.openPaired(
    await plainDesktop({ status: { displays: [], profiles: [] } }),
  );
  for (const name of ['Display', 'Profile']) {
    await expect(button(page, name)).toContainText('None');
    await button(page, name).tap();
    await expect(page.getByRole('dialog', { name })).toContainText(
      'in the desktop app',
    );
    await button(page, 'Close').tap();
  }
});
