import { clipRows, expectToast, openNewestClip } from './support/clip-screens';
import { button, field } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('a plain desktop reveals and copies a clip, and is offered nothing added', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({
    clips: [{ title: 'Ace', durationMs: 30_033, sizeBytes: 47_395_635 }],
  });
  const [{ id }] = computer.clips();
  await openNewestClip(app, page, computer);
  await expect(page.getByTestId('clip-detail')).toContainText(
    /Ace.*00:30\.033.*45\.2 MB/,
  );
  await expect(page.getByTestId('clip-picture').locator('img')).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'Reveal on computer').click();
  await expectToast(page, 'Revealed on Plain PC');
  await button(page, 'Copy on computer').click();
  await expectToast(page, 'Copied on Plain PC');
  expect(computer.payloadsOf('clip.reveal')).toEqual([{ id }]);
  expect(computer.payloadsOf('clip.copy')).toEqual([{ id }]);
  await expect(button(page, 'Rename')).toHaveCount(0);
  expect(computer.payloadsOf('clip.frames')).toEqual([]);
});

test('Delete asks first, and removes the clip only after the acknowledgement', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({ clips: 2 });
  const [doomed, other] = computer.clips();
  await openNewestClip(app, page, computer);
  const dialog = page.getByRole('dialog', { name: 'Delete this clip?' });
  const askToDelete = () =>
    button(page.getByTestId('clip-detail'), 'Delete').click();

  await askToDelete();
  await expect(dialog).toContainText(doomed.title);
  await expectAccessible(page);
  await button(dialog, 'Cancel').click();
  await expect(dialog).toBeHidden();
  expect(computer.payloadsOf('clip.delete')).toEqual([]);

  const answerAgain = computer.withhold('clip.delete');
  await askToDelete();
  await button(dialog, 'Delete').dblclick();
  await expectToast(page, "Computer didn't respond");
  expect(computer.payloadsOf('clip.delete')).toEqual([{ id: doomed.id }]);
  await expect(clipRows(page)).toHaveCount(2);

  answerAgain();
  await button(dialog, 'Delete').click();
  await expectToast(page, 'Clip deleted');
  await expect(clipRows(page)).toHaveCount(1);
  await clipRows(page).click();
  await expect(page.getByRole('heading', { name: other.title })).toBeVisible();
});

test('a clip that vanishes closes its detail and its dialog, and says so', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 2 });
  await openNewestClip(app, page, computer);
  await button(page, 'Rename').click();
  await expect(field(page, 'Title')).toBeVisible();

  computer.deleteOnComputer(computer.clips()[0].id);
  await expectToast(page, 'That clip is no longer in this session');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await clipRows(page).click();
  await button(page, 'Trim').click();
  computer.newSession();
  await expect(page.getByText('No clips yet this session')).toBeVisible();
});

test('every action is disabled while the link is down', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 1 });
  await openNewestClip(app, page, computer);
  await computer.shutDown();
  for (const name of [
    'Trim',
    'Reveal on computer',
    'Copy on computer',
    'Rename',
    'Delete',
  ]) {
    await expect(button(page, name)).toBeDisabled();
  }
});

test('Rename names mistakes, loses no typing, and tidies the title', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 1 });
  await openNewestClip(app, page, computer);
  const dialog = page.getByRole('dialog', { name: 'Rename clip' });
  const title = field(dialog, 'Title');
  const open = () => button(page.getByTestId('clip-detail'), 'Rename').click();
  const typed = '  🔥 <b>1v5</b>   ace ';

  await open();
  await expect(title).toBeFocused();
  await expect(title).toHaveValue(computer.clips()[0].title);
  await title.fill('   ');
  await button(dialog, 'Rename').click();
  await expect(dialog.getByRole('alert')).toHaveText('Enter a title');
  await expectAccessible(page);
  expect(computer.payloadsOf('clip.rename')).toEqual([]);

  const relent = computer.refuse('clip.rename', 'The file is in use');
  await title.fill(typed);
  await button(dialog, 'Rename').click();
  await expectToast(page, 'The file is in use');
  await expect(title).toHaveValue(typed);

  await page.mouse.click(4, 800);
  await expect(dialog).toBeHidden();
  await open();
  await expect(title).toHaveValue(typed);

  relent();
  await title.press('Enter');
  await expect(
    page.getByRole('heading', { name: '🔥 <b>1v5</b> ace' }),
  ).toBeVisible();
  expect(computer.clips()[0].title).toBe('🔥 <b>1v5</b> ace');
  await button(page, 'Back').click();
  await expect(clipRows(page)).toContainText('🔥 <b>1v5</b> ace');
  expect(await app.haptics()).toEqual([]);
});

test.describe('on a small phone with 200% text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a long right-to-left title pushes no control off the screen', async ({
    app,
    page,
    sampleComputer,
  }) => {
    const computer = await sampleComputer({
      clips: [{ title: `لقطة رائعة ${'W'.repeat(100)}` }],
    });
    await openNewestClip(app, page, computer);
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    const controls = page
      .getByTestId('clip-detail')
      .locator('button, input, h2, [role=slider]');

    async function expectControlsToFit(count) {
      await expect(controls).toHaveCount(count);
      for (const control of await controls.all()) {
        const { x, width, height } = await control.boundingBox();
        expect(x).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(320);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      }
    }
    await expectControlsToFit(6);
    await button(page, 'Trim').click();
    await expectControlsToFit(10);
  });
});
