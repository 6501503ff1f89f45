import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';

export const DESKTOP_BROWSER = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
};

/** Starts the launcher, and at the one address that it prints pairs, approves and saves. */
export async function saveAsNewcomer(
  page,
  { args = [], env = process.env } = {},
) {
  test.setTimeout(240_000);
  const launcher = spawn(
    process.execPath,
    ['scripts/run.mjs', 'dev/launch.ts', ...args],
    {
      env: { ...env, DEV_HOME: test.info().outputDir },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exited = once(launcher, 'exit');
  let printed = '';
  launcher.stdout.on('data', text => (printed += text));
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));

  try {
    await expect
      .poll(() => printed.match(/http:\S+/g), { timeout: 90_000 })
      .toEqual([expect.stringContaining('//127.0.0.1:')]);
    await page.goto(printed.match(/http:\S+/)[0]);
    const [phone, computer] = ['Phone', 'Computer'].map(title =>
      page.getByTitle(title, { exact: true }).contentFrame(),
    );
    const tap = (frame, name) =>
      frame.getByRole('button', { name }).click({ timeout: 120_000 });
    await tap(phone, 'Desktop 2.2.0');
    await tap(computer, 'Allow');
    await tap(phone, 'Quick Replay');
    await expect(phone.getByTestId('toasts')).toContainText('Clip saved');
    expect(errors).toEqual([]);
    return phone;
  } finally {
    launcher.kill();
    await exited;
  }
}
