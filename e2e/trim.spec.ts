import {
  clipRows,
  expectToast,
  openNewestClip,
  saveAndOpenClips,
  saveRows,
} from './support/clip-screens';
import { button, field } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

const CLIP = { title: 'Ace', durationMs: 30_000 };

const handle = (page, edge) =>
  page.getByRole('slider', { name: `Trim ${edge}` });
const saveButton = page => button(page, 'Save trimmed copy');

async function openTrim(app, page, startComputer) {
  const computer = await startComputer({ clips: [CLIP] });
  await openNewestClip(app, page, computer);
  await button(page, 'Trim').click();
  return computer;
}

/** A finger, since a mouse cannot scroll and so would never compete with the scroll view. */
async function swipe(page, target, byX, byY) {
  const box = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= 10; step++) {
    await touch(step === 0 ? 'touchStart' : 'touchMove', [
      {
        x: box.x + box.width / 2 + (byX * step) / 10,
        y: box.y + box.height / 2 + (byY * step) / 10,
      },
    ]);
  }
  await touch('touchEnd', []);
}

async function drag(page, edge, seconds, byY = 0) {
  const { width } = await page.getByTestId('filmstrip').boundingBox();
  await swipe(page, handle(page, edge), (width * seconds) / 30, byY);
}

test('Acceptance 9: a trim from 10.0 s to 10.5 s disables "Save trimmed copy"', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await openTrim(app, page, plainDesktop);
  await expect(saveButton(page)).toBeEnabled();
  await field(page, 'Start').fill('10.0');
  await field(page, 'End').fill('10.5');
  await expect(saveButton(page)).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText(
    'A trimmed copy must be at least 1 second long',
  );
  await expectAccessible(page);

  await field(page, 'End').fill('11');
  await saveButton(page).click();
  await expectToast(page, 'Clip saved · 0:01');
  expect(computer.payloadsOf('clip.trim')).toEqual([
    { id: computer.clips()[1].id, startMs: 10_000, endMs: 11_000 },
  ]);
  expect(computer.payloadsOf('clip.frames')).toEqual([]);
  await button(page, 'Back').click();
  await expect(clipRows(page)).toContainText(['00:01.000', '00:30.000']);
});

test('the handles cannot cross, and both can be grabbed when they touch', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await openTrim(app, page, sampleComputer);
  await drag(page, 'start', 10);
  await expect(field(page, 'Start')).toHaveValue('0:10.0');
  await drag(page, 'end', -28);
  await expect(field(page, 'End')).toHaveValue('0:10.1');
  await expect(saveButton(page)).toBeDisabled();

  await drag(page, 'start', -5);
  await expect(field(page, 'Start')).toHaveValue('0:05.0');
  await drag(page, 'start', 20);
  await expect(field(page, 'Start')).toHaveValue('0:10.0');
  await drag(page, 'end', 9.9);
  await expect(field(page, 'End')).toHaveValue('0:20.0');

  await saveButton(page).click();
  await expect
    .poll(() => computer.payloadsOf('clip.trim'))
    .toMatchObject([{ startMs: 10_000, endMs: 20_000 }]);
});

test('an edge is typed as people type, nudged, or moved by keyboard', async ({
  app,
  page,
  sampleComputer,
}) => {
  await openTrim(app, page, sampleComputer);
  await expect(handle(page, 'start')).toBeFocused();
  const start = field(page, 'Start');
  const expectStart = time =>
    expect(handle(page, 'start')).toHaveAttribute('aria-valuetext', time);

  for (const [text, time] of [
    ['10,5', '0:10.5'],
    ['10 s', '0:10.0'],
    [' 0:12.5 ', '0:12.5'],
  ]) {
    await start.focus();
    await expect(start).toHaveJSProperty('selectionEnd', 6);
    await expect(start).toHaveJSProperty('selectionStart', 0);
    await start.pressSequentially(text);
    await expectStart(time);
    await start.press('Enter');
    await expect(start).toHaveValue(time);
  }

  await button(page, 'Start +0.1 s').click();
  await expectStart('0:12.6');
  await button(page, 'End −0.1 s').click();
  await expect(field(page, 'End')).toHaveValue('0:29.9');

  for (const [key, time] of [
    ['ArrowLeft', '0:12.5'],
    ['PageUp', '0:13.5'],
    ['End', '0:29.8'],
    ['Home', '0:00.0'],
  ]) {
    await handle(page, 'start').press(key);
    await expectStart(time);
  }

  for (const [text, cause] of [
    ['soon', /isn't a time/],
    ['45', 'The clip ends at 0:30.0'],
    ['30', 'Start must come before the end'],
  ]) {
    await start.fill(text);
    await start.blur();
    await expect(saveButton(page)).toBeDisabled();
    await expect(page.getByRole('alert')).toHaveText(cause);
    await expect(start).toHaveValue(text);
  }
  await expectAccessible(page);
});

test('a filmstrip lies under the handles, and the picture follows the one that moves', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await openTrim(app, page, sampleComputer);
  const cells = page.getByTestId('filmstrip').locator('img');
  const frameAt = time =>
    page
      .getByRole('img', { name: `Frame at ${time}` })
      .locator('img')
      .last()
      .getAttribute('src');

  await expect(cells).toHaveCount(6);
  expect(
    computer.payloadsOf('clip.frames').map(({ atMs }) => atMs),
  ).toContainEqual([2500, 7500, 12_500, 17_500, 22_500, 27_500]);
  const opening = await frameAt('0:00.0');

  await drag(page, 'end', -7.5);
  expect(await frameAt('0:22.5')).toBe(await cells.nth(4).getAttribute('src'));
  expect(await frameAt('0:22.5')).not.toBe(opening);
  await handle(page, 'start').tap();
  expect(await frameAt('0:00.0')).toBe(opening);
  await expectAccessible(page);
});

test('the chosen range outlives a lost link, a refusal and a failed save', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await openTrim(app, page, sampleComputer);
  await field(page, 'Start').fill('12');

  await computer.shutDown();
  await expect(saveButton(page)).toBeDisabled();
  await drag(page, 'start', 5);
  await computer.restart();
  await app.announce(computer);

  const relent = computer.refuse('clip.trim', 'The file is in use');
  await saveButton(page).click();
  await expectToast(page, 'The file is in use');

  relent();
  computer.failNextSave('The disk is full');
  await saveButton(page).click();
  await expect(saveRows(page)).toContainText('The disk is full');
  await button(page, 'Trim').click();
  await expect(field(page, 'Start')).toHaveValue('0:12.0');
});

test('a field and its message stay in view when a keyboard takes their room', async ({
  app,
  page,
  plainDesktop,
}) => {
  await openTrim(app, page, plainDesktop);
  await field(page, 'End').fill('soon');
  await page.setViewportSize({ width: 390, height: 300 });
  await expect(field(page, 'End')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('trimming works in demo mode', async ({ app, page }) => {
  await app.openDemo();
  await saveAndOpenClips(app, page);
  await expectToast(page, 'Clip saved');
  await clipRows(page).first().click();
  await button(page, 'Trim').click();
  await expect(page.getByTestId('filmstrip').locator('img')).toHaveCount(6);
  await field(page, 'End').fill('2');
  await saveButton(page).click();
  await expectToast(page, 'Clip saved · 0:02');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 500 } });

  test('a drag does not scroll the page, and a scroll does not move a handle', async ({
    app,
    page,
    sampleComputer,
  }) => {
    await openTrim(app, page, sampleComputer);
    const scrolled = () =>
      page.getByTestId('clip-detail').evaluate(view => view.scrollTop);

    await drag(page, 'start', 15, -40);
    await expect(field(page, 'Start')).toHaveValue('0:15.0');
    expect(await scrolled()).toBe(0);

    await swipe(page, handle(page, 'start'), 25, -100);
    await expect.poll(scrolled).toBeGreaterThan(0);
    await expect(field(page, 'Start')).toHaveValue('0:15.0');
  });
});
