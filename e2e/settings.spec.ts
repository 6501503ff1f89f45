import { button, toggle } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('haptics and the default window are kept, and take effect', async ({
  app,
  page,
  plainDesktop,
}) => {
  await app.openPaired(await plainDesktop());
  await app.goToTab('Settings');
  await expectAccessible(page);
  await toggle(page, 'Haptics').click();
  await button(page, /^Default extended window/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '10 min' }).click();
  await expect(button(page, /^Default extended window/)).toContainText(
    '10 min',
  );

  await page.reload();
  await button(page, 'Quick Replay').click();
  await expect(page.getByTestId('toasts')).toContainText('Clip saved');
  expect(await app.haptics()).toEqual([]);
  await button(page, 'Extended Replay').click();
  await expect(page.getByRole('radio', { name: '10 min' })).toBeChecked();
});

test('About says what is collected', async ({ app, page }) => {
  await app.openDemo();
  await app.goToTab('Settings');
  await button(page, /^About/).click();
  await expect(
    page.getByText('local network only, no data collected'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('tapping a paired computer switches to it, with its own clips', async ({
  app,
  page,
  sampleComputer,
  plainDesktop,
}) => {
  const first = await sampleComputer({ clips: [{ title: 'Ace round' }] });
  const second = await plainDesktop({ autoApprove: true });
  await app.openPaired(first);
  await app.goToTab('Settings');
  await button(page, /^Pair a computer/).click();
  await app.announce(second);
  await button(page, new RegExp(`^${second.name}`)).click();
  await app.goToTab('Clips');
  await expect(page.getByText('No clips yet this session')).toBeVisible();

  await app.goToTab('Settings');
  await button(page, new RegExp(`^${first.name}`)).click();
  await expect(button(page, 'Quick Replay')).toBeEnabled();
  await app.goToTab('Clips');
  await expect(page.getByText('Ace round')).toBeVisible();
  expect(second.connections()).toBe(0);
});

test('leaving the demo returns to the computer that was in use', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer();
  await app.openPaired(computer);
  await app.goToTab('Settings');
  await toggle(page, 'Demo mode').click();
  await expect.poll(computer.connections).toBe(0);
  for (const tab of ['Home', 'Audio', 'Clips', 'Settings']) {
    await app.goToTab(tab);
    await expect(button(page, 'Exit demo')).toBeVisible();
  }
  await toggle(page, 'Haptics').click();
  await button(page, 'Exit demo').click();
  await expect(toggle(page, 'Haptics')).toBeChecked();
  await expect(toggle(page, 'Demo mode')).not.toBeChecked();
  await expect.poll(computer.connections).toBe(1);
});

test('from pairing to a saved clip, no request leaves the machine', async ({
  app,
  page,
  sampleComputer,
}) => {
  const addresses = [];
  page.context().on('request', request => addresses.push(request.url()));
  page.on('websocket', socket => addresses.push(socket.url()));
  const computer = await sampleComputer();
  await app.pair(computer);
  await button(page, 'Quick Replay').click();
  await expect(page.getByTestId('toasts')).toContainText('Clip saved');
  for (const tab of ['Audio', 'Clips', 'Settings']) {
    await app.goToTab(tab);
  }
  const fetched = addresses.filter(address => !/^(data|blob):/.test(address));
  expect(fetched).toContain(`ws://127.0.0.1:${computer.port}/`);
  expect(new Set(fetched.map(address => new URL(address).hostname))).toEqual(
    new Set(['127.0.0.1']),
  );
});

test('nonsense from the computer shows nowhere and costs nothing', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop();
  await app.openPaired(computer);
  computer.setStatus({
    bufferLengthSec: 0,
    memLimitMB: 0,
    memUsedMB: 1e300,
    maxExtendedSec: 'soon',
  });
  const clip = {
    id: 'a',
    title: '<b>Ace</b>',
    kind: 'quick',
    durationMs: 0,
    sizeBytes: 0,
    savedAt: new Date().toISOString(),
    thumbnailJpegBase64: 'AAAA',
  };
  [
    '{"type":',
    Buffer.from([0, 255, 7]),
    '['.repeat(50_000),
    { type: 'theme', payload: { accent: 'red; x', gradientFrom: 1 } },
    {
      type: 'clips',
      payload: {
        list: [clip, clip, null, { ...clip, id: 'b', durationMs: 'long' }],
      },
    },
  ].forEach(frame => computer.send(frame));

  for (const tab of ['Audio', 'Settings', 'Clips']) {
    await app.goToTab(tab);
  }
  await expect(page.getByText('<b>Ace</b>')).toHaveCount(1);
  await expect(page.locator('body')).not.toContainText(
    /NaN|Infinity|undefined|Reconnecting/,
  );
});
