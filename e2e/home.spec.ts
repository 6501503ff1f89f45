import {
  BUFFER_OFF,
  NIGHT,
  NO_RESPONSE,
  button,
  group,
  meter,
  toasts,
  toggle,
} from './support/controls';
import { watchRenders } from './home/probes';
import { expect, expectAccessible, test } from './support/fixtures';

test('Acceptance 2: the demo shows its banner and a filling buffer, and Quick Replay adds a clip with a haptic', async ({
  app,
  page,
}) => {
  await app.open();
  await button(page, 'Try without a computer').tap();
  await expect(button(page, 'Exit demo')).toBeVisible();
  const percent = async () =>
    Number(await meter(page, 'Buffer').getAttribute('aria-valuenow'));
  await expect.poll(percent).toBeGreaterThan(await percent());

  await button(page, 'Quick Replay').tap();
  await expect(toasts(page)).toContainText(/Clip saved · 0:\d\d/);
  expect(await app.haptics()).toHaveLength(1);
  await app.goToTab('Clips');
  await expect(page.getByText(/00:\d\d\.\d{3}/)).toHaveCount(1);
});

test('Acceptance 5: Quick Replay tapped twice within a second sends one replay.save', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  // Timed in the page, where a busy machine cannot stretch the gap past a second.
  await button(page, 'Quick Replay').evaluate(async (quick: HTMLElement) => {
    quick.click();
    await new Promise(resolve => setTimeout(resolve, 250));
    quick.click();
  });
  await expect(toasts(page)).toContainText('Clip saved · 0:30');
  expect(computer.payloadsOf('replay.save')).toEqual([{}]);
});

test('Acceptance 7: Record counts up, and Stop ends in a session clip', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ clockSkewMs: 3_600_000 });
  await app.openPaired(computer);
  const timer = page.getByRole('timer');
  await expect(timer).toContainText('00:00:00');

  await button(page, 'Record').tap();
  await expect(timer).toContainText(/00:00:0[2-9]/);
  await button(page, 'Stop').tap();
  await expect(toasts(page)).toContainText('Clip saved');
  await expect(button(page, 'Record')).toBeVisible();
  await expect(timer).toContainText('00:00:00');
  expect(computer.clips()).toMatchObject([{ kind: 'session' }]);
  await app.goToTab('Clips');
  await expect(page.getByText(/00:\d\d\.\d{3}/)).toHaveCount(1);
});

test('Acceptance 11: a computer that shuts down shows reconnecting within 5 s, with controls disabled', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ heldSec: 5 });
  await app.openPaired(computer);
  await button(page, 'Record').tap();
  await expect(button(page, 'Stop')).toBeEnabled();
  await expect(page.getByRole('img', { name: 'Connected' })).toBeVisible();

  await computer.shutDown();
  await expect(page.getByText('Reconnecting')).toBeVisible({ timeout: 5000 });
  await expect(page.getByRole('img', { name: 'No connection' })).toBeVisible();
  for (const name of [
    'Quick Replay',
    'Extended Replay',
    'Stop',
    'Display',
    'Profile',
  ]) {
    await expect(button(page, name)).toBeDisabled();
  }
  await expect(toggle(page, 'Microphone')).toBeDisabled();
  await expect(toggle(page, 'System audio')).toBeDisabled();

  const meters = group(page, 'Meters');
  await expect(meters).toHaveCSS('opacity', '0.4');
  const frozen = await meters.textContent();
  await Promise.all([page.waitForTimeout(1200), expectAccessible(page)]);
  expect(await meters.textContent()).toBe(frozen);

  await computer.restart();
  await app.announce(computer);
  await expect(button(page, 'Quick Replay')).toBeEnabled();
  await expect(meters).not.toHaveText(frozen!);
});

test('the meters show their figures, stop at full and survive zeros', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  await expect(meter(page, 'Buffer')).toHaveText('100%Buffer30/ 30 s');

  computer.setStatus({ bufferLengthSec: 1200, memLimitMB: 2000 });
  await expect(meter(page, 'Buffer')).toHaveAttribute(
    'aria-valuetext',
    '600 / 1200 s, 50%',
  );
  await expect(meter(page, 'Memory')).toHaveAttribute(
    'aria-valuetext',
    '1741 / 2000 MB, 87%',
  );

  computer.setStatus({ bufferLengthSec: 0, memLimitMB: 0 });
  await expect(meter(page, 'Buffer')).toHaveAttribute(
    'aria-valuetext',
    '0 s, 0%',
  );
  await expect(meter(page, 'Memory')).toHaveAttribute(
    'aria-valuetext',
    '1741 MB, 0%',
  );
  expect(await group(page, 'Meters').innerHTML()).not.toContain('NaN');
});

test('ticks that change nothing visible commit nothing, and one that moves a meter renders it alone', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ heldSec: 60 });
  const takeRenders = await watchRenders(page);
  let memUsedMB = 900;
  let ticks = 0;
  await page.routeWebSocket(/./, phone => {
    phone.connectToServer().onMessage(text => {
      const message = JSON.parse(String(text));
      if (message.type === 'status') {
        ticks += 1;
        message.payload.bufferFilledSec = 60 + ticks / 4;
        message.payload.memUsedMB = memUsedMB + (ticks % 4) / 10;
      }
      phone.send(JSON.stringify(message));
    });
  });
  await app.openPaired(computer);

  await expect(async () => {
    await takeRenders();
    await expect.poll(() => ticks).toBeGreaterThan(ticks + 5);
    expect(await takeRenders()).toEqual({ commits: 0, parts: [] });
  }).toPass({ timeout: 10_000 });

  const arc = meter(page, 'Memory').locator('path').last();
  const before = await arc.getAttribute('d');
  memUsedMB = 2000;
  await expect(arc).not.toHaveAttribute('d', before!);
  expect((await takeRenders()).parts).toEqual(['Memory']);
});

test('Quick Replay says that it is saving, and celebrates only the saved clip', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  const release = computer.holdSaves();
  await app.openPaired(computer);
  const quick = button(page, 'Quick Replay');

  await quick.tap();
  await expect(quick).toContainText('Saving your clip…');
  await expect(quick).toHaveAttribute('aria-busy', 'false');
  expect(await app.haptics()).toEqual([]);
  release();
  await expect(quick).toContainText('Saved');
  await expect(quick).toContainText('Save the last 0:30');
});

test('failed and unconfirmed saves stay on Home and lead to Clips', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  const quick = button(page, 'Quick Replay');

  const answerAgain = computer.withhold('replay.save');
  await quick.tap();
  await expect(quick).toHaveAttribute('aria-busy', 'true');
  await expect(toasts(page)).toContainText(NO_RESPONSE);
  await expect(page.getByText('1 save not confirmed')).toBeVisible();

  answerAgain();
  computer.failNextSave('The disk is full');
  await quick.tap();
  await expect(
    page.getByText('1 save failed, 1 save not confirmed'),
  ).toBeVisible();
  await expect(quick).toContainText('Save the last 0:30');
  await button(page, 'Review').tap();
  await expect(
    page.getByRole('main').getByText('The disk is full'),
  ).toBeVisible();
});

test('the switches follow the computer, and stay put after a refusal or silence', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  const mic = toggle(page, 'Microphone');
  const system = toggle(page, 'System audio');

  await mic.tap();
  await system.tap();
  await expect(mic).not.toBeChecked();
  await expect(system).not.toBeChecked();
  expect(computer.status()).toMatchObject({
    micOn: false,
    systemAudioOn: false,
  });

  computer.refuse('audio.mic', 'No microphone is plugged in');
  await mic.tap();
  await expect(toasts(page)).toContainText('No microphone is plugged in');
  await expect(mic).not.toBeChecked();

  computer.withhold('audio.system');
  await system.dblclick();
  await expect(toasts(page)).toContainText(NO_RESPONSE);
  await expect(system).toHaveAttribute('aria-busy', 'false');
  await expect(system).not.toBeChecked();
  expect(computer.payloadsOf('audio.system')).toEqual([
    { on: false },
    { on: true },
  ]);
});

test('warnings show with the stopped buffer first, and "Start replay buffer" cures it', async ({
  app,
  page,
  sampleComputer,
}) => {
  const warnings = [
    { code: 'disk-low', message: 'The disk is nearly full' },
    { code: 'frames', message: 'Frames are being dropped' },
    BUFFER_OFF,
  ];
  await app.openPaired(await sampleComputer({ status: { warnings } }));
  await expect(page.getByText(BUFFER_OFF.message)).toBeVisible();
  await button(page, 'Show 1 more').tap();
  await expect(page.getByText('Frames are being dropped')).toBeVisible();

  await button(page, 'Start replay buffer').tap();
  await expect(page.getByText(BUFFER_OFF.message)).toBeHidden();
  await expect(page.getByText('The disk is nearly full')).toBeVisible();
});

test('a desktop that cannot start its buffer is not asked to', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  computer.send({ type: 'status', payload: { warnings: [BUFFER_OFF] } });
  await expect(page.getByText(BUFFER_OFF.message)).toBeVisible();
  await expect(button(page, 'Start replay buffer')).toBeHidden();
});

for (const [look, theme] of [
  ['light', undefined],
  ['dark', NIGHT],
] as const) {
  test(`Home and its sheets are accessible, ${look}`, async ({
    app,
    page,
    sampleComputer,
  }) => {
    const status = { warnings: [BUFFER_OFF], micOn: false };
    await app.openPaired(await sampleComputer({ theme, status }));
    await button(page, 'Record').tap();
    await expect(button(page, 'Stop')).toHaveCSS('opacity', '1');
    await expectAccessible(page);

    for (const name of [
      'Extended Replay',
      'Display',
      'Profile',
      'Appearance',
    ]) {
      await button(page, name).tap();
      await expect(page.getByRole('dialog', { name })).toHaveCSS(
        'opacity',
        '1',
      );
      await expectAccessible(page);
      await button(page, 'Close').tap();
    }
  });
}
