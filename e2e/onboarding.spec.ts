import { button } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

const row = (page, computer) => button(page, new RegExp(`^${computer.name}`));
const quickReplay = page => button(page, 'Quick Replay');
const storedText = page => page.evaluate(() => JSON.stringify(localStorage));

test('Acceptance 1: with Wi-Fi off, Discovery shows the Wi-Fi message and the demo button', async ({
  app,
  page,
}) => {
  const message = page.getByText('Connect to Wi-Fi to find your computer');
  await app.open(undefined, { wifi: 'off' });
  await expect(message).toBeVisible();
  await expect(button(page, 'Try without a computer')).toBeInViewport();
  await expectAccessible(page);
  await app.setWifi(true);
  await expect(message).toBeHidden();
});

for (const [kind, lock] of [
  ['the companion', 'Encrypted'],
  ['a plain desktop', 'Not encrypted'],
]) {
  const start = fixtures =>
    lock === 'Encrypted' ? fixtures.sampleComputer() : fixtures.plainDesktop();

  test(`Acceptance 3: pairing with ${kind} shows a code, opens Home and lists it in Settings`, async ({
    app,
    page,
    sampleComputer,
    plainDesktop,
  }) => {
    const computer = await start({ sampleComputer, plainDesktop });
    await app.open(computer);
    await expect(row(page, computer)).toContainText('2.2.0');
    await row(page, computer).click();

    const code = await computer.code();
    expect(code).toMatch(/^\d{6}$/);
    await expect(page.getByText(code)).toBeVisible();
    await expect(page.getByText('Approve on your computer')).toBeVisible();
    await expect(page.getByText(lock, { exact: true })).toBeVisible();
    await expectAccessible(page);

    await computer.allow();
    await expect(quickReplay(page)).toBeEnabled();
    await app.goToTab('Settings');
    await expect(button(page, `Forget ${computer.name}`)).toBeVisible();
    await expect(page.getByText(lock, { exact: true })).toBeVisible();
  });

  test(`Acceptance 4: when ${kind} declines, the phone says so and stores nothing`, async ({
    app,
    page,
    sampleComputer,
    plainDesktop,
  }) => {
    const computer = await start({ sampleComputer, plainDesktop });
    await app.open(computer);
    await row(page, computer).click();
    await computer.decline();
    await expect(page.getByText('Pairing declined')).toBeVisible();
    expect(await storedText(page)).toBe('{}');
    await expectAccessible(page);
  });
}

test('pairing times out after 60 s with Retry, and Cancel goes back', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await page.clock.install();
  await app.open(computer);
  await row(page, computer).click();
  await expect(page.getByText(await computer.code())).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(page.getByText('Pairing timed out')).toBeVisible();

  await button(page, 'Retry').click();
  await expect(page.getByText(/^\d{6}$/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(row(page, computer)).toBeVisible();
  await expect.poll(computer.connections).toBe(0);
});

test('the list is live, and a desktop below 2.0 cannot be tapped', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ ver: '1.9.4' });
  await app.open();
  await expect(page.getByText('Looking for computers…')).toBeVisible();
  await app.announce(computer);
  await expect(row(page, computer)).toContainText(
    'Update the desktop app to 2.0+',
  );
  await expect(row(page, computer)).toBeDisabled();
  await expectAccessible(page);
  await app.discovery({
    type: 'removed',
    instance: computer.announcement.instance,
  });
  await expect(row(page, computer)).toBeHidden();
});

test('denied local-network access is explained, with a way to the system settings', async ({
  app,
  page,
}) => {
  await app.open(undefined, { permission: 'denied' });
  await expect(page.getByText('needs it to find your computer')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open system settings').click();
  expect(await page.evaluate(() => window.standIns.settingsOpened)).toBe(1);
});

test.describe('when nothing is found', () => {
  async function enter(page, text) {
    await page.getByRole('textbox', { name: 'Computer address' }).fill(text);
    await button(page, /^Connect$/).click();
  }

  test('there is help, and a typed address pairs unless it is public', async ({
    app,
    page,
    sampleComputer,
  }) => {
    const computer = await sampleComputer();
    await app.open();
    await expect(page.getByText('Guest network')).toBeVisible({
      timeout: 15_000,
    });
    await expectAccessible(page);
    await button(page, /^Enter address/).click();

    await enter(page, '203.0.113.9');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      "isn't on a local network",
    );
    await expectAccessible(page);
    await enter(page, `  WS://127.0.0.1 : ${computer.port}/ `);
    await expect(page.getByText('Encrypted', { exact: true })).toBeVisible();
    await computer.allow();
    await expect(quickReplay(page)).toBeEnabled();
  });

  test('a typed desktop that does not say who it is needs a second yes', async ({
    app,
    page,
    plainDesktop,
  }) => {
    const [computer, gone] = [
      await plainDesktop({ autoApprove: true }),
      await plainDesktop(),
    ];
    await gone.shutDown();
    await app.open();
    await button(page, /^Enter address/).click();
    await enter(page, `127.0.0.1:${gone.port}`);
    await expect(page.getByText('Nothing answered')).toBeVisible();

    await enter(page, `127.0.0.1:${computer.port}`);
    await expect(page.getByText('would not be encrypted')).toBeVisible({
      timeout: 15_000,
    });
    expect(await storedText(page)).toBe('{}');
    await button(page, 'Pair anyway').click();
    await expect(quickReplay(page)).toBeEnabled();
  });
});

test('at launch it connects by itself, showing Discovery until then', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  await computer.shutDown();
  await page.reload();
  await expect(row(page, computer)).toContainText('Connecting…');
  await expectAccessible(page);
  await computer.restart();
  await app.announce(computer);
  await expect(quickReplay(page)).toBeEnabled();
});

test('after a lost link another computer can be chosen, and the offline one forgotten', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  await computer.shutDown();
  await button(page, 'Choose another computer').click();
  await expect(row(page, computer)).toContainText('Last connected');
  await button(page, `Forget ${computer.name}`).click();
  await button(page.getByRole('dialog'), 'Forget').click();
  await expect(page.getByText('Your computers')).toBeHidden();
  await expect.poll(() => storedText(page)).not.toContain(computer.id);
});

test('revoking on the computer returns the phone to Discovery', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  computer.revoke();
  await expect(page.getByTestId('toasts')).toContainText('no longer paired');
  await expect(button(page, 'Try without a computer')).toBeVisible();
});

test('an unencrypted pairing asks before following its computer to a new address', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  const moved = await plainDesktop({ id: computer.id });
  await app.openPaired(computer);
  await computer.shutDown();
  await app.discovery({
    type: 'resolved',
    announcement: { ...computer.announcement, port: moved.port },
  });
  const question = page.getByRole('dialog', {
    name: 'Connect at a new address?',
  });
  await expect(question).toContainText(`127.0.0.1:${moved.port}`);
  await expectAccessible(page);
  expect(moved.connections()).toBe(0);

  const dialled = page.waitForEvent('websocket', socket =>
    socket.url().includes(`:${moved.port}`),
  );
  await button(question, 'Connect').click();
  await dialled;
});

test('replacing an encrypted pairing waits for the player to confirm the code', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  await page.evaluate(
    id => localStorage.removeItem(`secret:clipperch.token.${id}`),
    computer.id,
  );
  await page.reload();
  await button(page, 'Pair again').click();
  await computer.allow();
  await expect(page.getByText('Was this the code?')).toBeVisible();
  expect(await storedText(page)).not.toContain('secret:');
  await expectAccessible(page);
  await button(page, 'My computer shows this code').click();
  await expect(quickReplay(page)).toBeEnabled();
});
