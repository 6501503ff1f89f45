import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

test('with `npm run dev` a newcomer pairs, approves and saves', async ({
  page,
}, { outputDir }) => {
  test.setTimeout(240_000);
  const launcher = spawn(
    process.execPath,
    ['scripts/run.mjs', 'dev/launch.ts'],
    {
      env: { ...process.env, DEV_HOME: outputDir },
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
      page.getByTitle(title, { exact: true }),
    );
    const tap = (frame, name) =>
      frame
        .contentFrame()
        .getByRole('button', { name })
        .click({ timeout: 120_000 });
    await tap(phone, 'Sample PC');
    await tap(computer, 'Allow');
    await tap(phone, 'Quick Replay');
    await expect(phone.contentFrame().getByTestId('toasts')).toContainText(
      'Clip saved',
    );

    await page.setViewportSize({ width: 1180, height: 820 });
    expect(await phone.boundingBox()).toEqual({
      x: 0,
      y: 0,
      width: 1180,
      height: 820,
    });
    expect(errors).toEqual([]);
  } finally {
    launcher.kill();
    await exited;
  }
});
