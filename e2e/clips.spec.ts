import { clipRows, openClips } from './support/clip-screens';
import { button } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('rows show picture, title, exact length, size and time, newest first', async ({
  app,
  page,
  plainDesktop,
}) => {
  const computer = await plainDesktop({
    clips: [
      {
        title: 'Ace',
        durationMs: 30_033,
        sizeBytes: 47_395_635,
        savedAt: new Date(2020, 4, 6, 21, 4).toISOString(),
      },
      {
        title: 'Whole raid',
        durationMs: 3_723_400,
        sizeBytes: 1.25 * 2 ** 30,
        savedAt: new Date(2020, 4, 6, 23, 0).toISOString(),
        thumbnailJpegBase64: null,
      },
    ],
  });
  await openClips(app, computer);

  await expect(clipRows(page)).toContainText([
    /Whole raid\s*62:03\.400\s*1\.25 GB\s*6 May 2020, 23:00/,
    /Ace\s*00:30\.033\s*45\.2 MB\s*6 May 2020, 21:04/,
  ]);
  await expect(clipRows(page).nth(1).locator('img')).toHaveCount(1);
  await expectAccessible(page);
  expect(computer.payloadsOf('clip.frames')).toEqual([]);
});

test('a new session empties the list, and reconnecting does not', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 3 });
  await openClips(app, computer);
  await computer.shutDown();
  await expect(
    page.getByText(/Reconnecting/).filter({ visible: true }),
  ).toBeVisible();
  await expect(clipRows(page)).toHaveCount(3);
  await computer.restart();
  await computer.saveOnComputer();
  await expect(clipRows(page)).toHaveCount(4);

  computer.newSession();
  await expect(page.getByText('No clips yet this session')).toBeVisible();
  await expectAccessible(page);
});

test('2,000 clips draw few rows, and only rows in view ask for a thumbnail', async ({
  app,
  page,
  sampleComputer,
}) => {
  const computer = await sampleComputer({ clips: 2000 });
  await openClips(app, computer);
  await expect(clipRows(page).first().locator('img')).toHaveCount(1);
  expect(computer.payloadsOf('clip.frames')).toEqual([]);

  const { id, title } = computer.clips()[120];
  const row = clipRows(page).filter({
    has: page.getByText(title, { exact: true }),
  });
  await expect
    .poll(
      async () => {
        await page
          .getByTestId('clip-list')
          .evaluate(list => (list.scrollTop += 900));
        return row.count();
      },
      { intervals: [50], timeout: 20_000 },
    )
    .toBe(1);
  await row.scrollIntoViewIfNeeded();
  await expect(row.locator('img')).toHaveCount(1);

  const asked = computer.payloadsOf('clip.frames').map(request => request.id);
  const seen = computer
    .clips()
    .slice(20, 170)
    .map(clip => clip.id);
  expect(asked).toContain(id);
  expect(seen).toEqual(expect.arrayContaining(asked));
  expect(new Set(asked).size).toBe(asked.length);
  expect(await clipRows(page).count()).toBeLessThan(80);
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('list and detail stand side by side', async ({
    app,
    page,
    sampleComputer,
  }) => {
    const computer = await sampleComputer({ clips: 3 });
    const [newest, second] = computer.clips();
    await openClips(app, computer);
    const detail = page.getByTestId('clip-detail');
    await expect(detail.getByRole('heading')).toHaveText(newest.title);

    await clipRows(page).nth(1).click();
    await expect(detail.getByRole('heading')).toHaveText(second.title);
    await expect(clipRows(page).nth(1)).toHaveAttribute('aria-current', 'true');
    const list = await page.getByTestId('clip-list').boundingBox();
    expect((await detail.boundingBox()).x).toBeGreaterThanOrEqual(
      list.x + list.width,
    );
    await expectAccessible(page);

    await test.step('a new clip does not interrupt a trim', async () => {
      await button(page, 'Trim').click();
      await computer.saveOnComputer();
      await expect(clipRows(page)).toHaveCount(4);
      await button(page, 'Cancel').click();
      await expect(detail.getByRole('heading')).toHaveText(second.title);
    });

    await test.step('the newest takes the place of one that vanishes', async () => {
      computer.deleteOnComputer(second.id);
      await expect(detail.getByRole('heading')).toHaveText(
        computer.clips()[0].title,
      );
    });
  });
});
