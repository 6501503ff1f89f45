// Photographs the production browser build, paired with the simulator, for the README.
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from '@/e2e/support/chromium';
import { servePreview } from '@/dev/simulator/preview-server';
import { startSampleComputer } from '@/dev/simulator/sample-computer';
import type { Atmosphere } from '@/protocol/model.type';
import { THEME_PRESETS } from '@/protocol/theme-presets';

const PHONE = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const SCALE = 2;
const GAP = 20 * SCALE;
const SETTLE_MS = 1200;

async function writeRow(file: string, pictures: Buffer[]) {
  const { width, height } = await sharp(pictures[0]).metadata();
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${GAP}"/></svg>`,
  );
  const layers = pictures.map(async (picture, index) => ({
    input: await sharp(picture)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: index * (width + GAP),
    top: 0,
  }));
  await sharp({
    create: {
      width: pictures.length * (width + GAP) - GAP,
      height,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(await Promise.all(layers))
    .webp({ quality: 85 })
    .toFile(file);
  console.log(file);
}

async function photograph(
  page: Page,
  computer: Awaited<ReturnType<typeof startSampleComputer>>,
) {
  const tap = (name: string | RegExp, role: 'button' | 'tab' = 'button') =>
    page.getByRole(role, { name }).click();

  async function shoot(atmosphere: Atmosphere) {
    computer.setTheme(THEME_PRESETS[atmosphere]);
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
  }

  await tap(computer.name);
  await tap('Home', 'tab');
  const home = await shoot('daylight');
  await tap('Audio', 'tab');
  const audio = await shoot('midnight');
  await tap('Clips', 'tab');
  const clips = await shoot('aurora');
  await tap('Replay 9');
  await tap('Trim');
  await page.getByRole('textbox', { name: 'Start' }).fill('8.5');
  await page.getByRole('textbox', { name: 'Start' }).blur();
  await writeRow('docs/phone.webp', [
    home,
    audio,
    clips,
    await shoot('nebula'),
  ]);

  await tap('Back');
  await tap('Home', 'tab');
  await page.setViewportSize(LANDSCAPE);
  const deck = await shoot('daylight');
  await tap(/^Record/);
  await writeRow('docs/deck.webp', [deck, await shoot('tide')]);
}

const [preview, computer, browser] = await Promise.all([
  servePreview(),
  startSampleComputer({ name: 'Gaming PC', clips: 9, autoApprove: true }),
  chromium.launch(launchOptions()),
]);
try {
  const page = await browser.newPage({
    viewport: PHONE,
    deviceScaleFactor: SCALE,
  });
  await page.goto(preview.url + computer.query);
  await photograph(page, computer);
} finally {
  await Promise.all([browser.close(), computer.stop(), preview.close()]);
}
