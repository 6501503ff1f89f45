import { pairTestPhone } from '@/__tests__/support/test-phone';
import {
  clipRows,
  expectToast,
  openClips,
  saveAndOpenClips,
  saveRows,
} from './support/clip-screens';
import { button } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

const SUCCESS = [40];
const FAILURE = [80, 60, 80];

test('a save reads "Saving…" for three minutes, then becomes a clip', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ clips: 0 });
  const release = computer.holdSaves();
  await page.clock.install();
  const opening = page.waitForEvent('websocket');
  await app.openPaired(computer);
  const socket = await opening;
  await saveAndOpenClips(app, page);
  await expect(saveRows(page)).toContainText('Saving…');

  // A tick between short jumps, since one long jump would be a silent link.
  for (let passedMs = 0; passedMs < 180_000; passedMs += 600) {
    const heard = socket.waitForEvent('framereceived');
    computer.send({ type: 'status', payload: { recording: false } });
    await heard;
    await page.clock.fastForward(600);
  }
  await expect(saveRows(page)).toContainText('Saving…');
  await expect(page.getByText('No clips yet this session')).toBeHidden();
  await expect(button(page, 'Dismiss')).toHaveCount(0);
  expect(await app.haptics()).toEqual([]);

  release();
  await expect(clipRows(page)).toHaveCount(1);
  await expect(saveRows(page)).toHaveCount(0);
  expect(await app.haptics()).toEqual([SUCCESS]);
});

test('a failed save gives its reason and a different haptic, and can be dismissed', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 0 });
  computer.failNextSave('The disk is full');
  await app.openPaired(computer);
  await saveAndOpenClips(app, page);

  await expect(saveRows(page)).toContainText('Not saved');
  await expect(saveRows(page)).toContainText('The disk is full');
  await expect(clipRows(page)).toHaveCount(0);
  expect(await app.haptics()).toEqual([FAILURE]);
  await expectAccessible(page);

  await button(page, 'Dismiss').click();
  await expect(page.getByText('No clips yet this session')).toBeVisible();
});

test('a save whose link dropped is "Unconfirmed" until the computer settles it', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 0 });
  const release = computer.holdSaves();
  await app.openPaired(computer);
  await saveAndOpenClips(app, page);
  await expect(saveRows(page)).toContainText('Saving…');

  await computer.shutDown();
  await expect(saveRows(page)).toContainText('Unconfirmed');
  await expect(saveRows(page)).toContainText(
    "hasn't said whether this was saved",
  );
  await expectAccessible(page);

  release();
  await computer.restart();
  await app.announce(computer);
  await expect(clipRows(page)).toHaveCount(1);
  await expect(saveRows(page)).toHaveCount(0);
});

test('a save that is never acknowledged is "Unconfirmed" until dismissed', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ clips: 1 });
  computer.withhold('replay.save');
  await app.openPaired(computer);
  await saveAndOpenClips(app, page);

  await expect(saveRows(page)).toContainText('Unconfirmed');
  await button(page, 'Dismiss').click();
  await expect(saveRows(page)).toHaveCount(0);
  await expect(clipRows(page)).toHaveCount(1);
});

test('saves from another phone and from the computer appear too', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 2 });
  await openClips(app, computer);
  const other = await pairTestPhone({
    port: computer.port,
    approve: () => {
      void computer.allow();
    },
  });
  const release = computer.holdSaves();
  await other.request('replay.save', { seconds: 120 });
  await expect(saveRows(page)).toContainText(/Saving…\s*Extended Replay/);
  await expectAccessible(page);
  other.close();

  release();
  await expect(clipRows(page).first()).toContainText('02:00.000');
  await expect(saveRows(page)).toHaveCount(0);

  const { title } = await computer.saveOnComputer();
  await expectToast(page, 'Clip saved · 0:30');
  await expect(clipRows(page).first()).toContainText(title);
});
