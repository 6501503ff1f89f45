// Draws every icon and launch image from src/assets/logo.svg.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const LOGO = 'src/assets/logo.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/ClipPerch/Images.xcassets';

const LOGO_DP = 100;
const LEGACY_ICON_DP = 48;
/** A launcher cuts its own shape out of the middle of an adaptive layer. */
const ADAPTIVE_DP = { visible: 72, margin: 18 };
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const SQUARE = '#tile { clip-path: none }';
const TILE_ONLY = `${SQUARE} #mark { display: none }`;
const MARK_ONLY = '#tile { display: none }';
const WHITE_MARK = `${MARK_ONLY} #mark g { fill: #fff; stroke: #fff }`;

type Picture = ReturnType<typeof sharp>;

function drawLogo(pixels: number, stylesheet = '') {
  return sharp(LOGO, { svg: stylesheet ? { stylesheet } : {} }).resize(pixels);
}

function drawRoundLogo(pixels: number) {
  const disc = `<svg width="${pixels}" height="${pixels}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return drawLogo(pixels, SQUARE).composite([
    { input: Buffer.from(disc), blend: 'dest-in' },
  ]);
}

function drawAdaptiveLayer(scale: number, stylesheet: string) {
  const margin = ADAPTIVE_DP.margin * scale;
  return drawLogo(ADAPTIVE_DP.visible * scale, stylesheet).extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    extendWith: 'copy',
  });
}

async function save(folder: string, pictures: Record<string, Picture>) {
  await mkdir(folder, { recursive: true });
  for (const [name, picture] of Object.entries(pictures)) {
    await picture
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(folder, name));
  }
}

async function saveImageSet(
  name: string,
  entries: { filename: string; picture: Picture; [field: string]: unknown }[],
) {
  const folder = path.join(IOS_CATALOG, name);
  const images = [];
  for (const { picture, ...image } of entries) {
    await save(folder, { [image.filename]: picture });
    images.push({ idiom: 'universal', ...image });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    path.join(folder, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await save(`${ANDROID_RESOURCES}/mipmap-${density}`, {
    'ic_launcher.png': drawLogo(LEGACY_ICON_DP * scale),
    'ic_launcher_round.png': drawRoundLogo(LEGACY_ICON_DP * scale),
    'ic_launcher_background.png': drawAdaptiveLayer(scale, TILE_ONLY),
    'ic_launcher_foreground.png': drawAdaptiveLayer(scale, MARK_ONLY),
    'ic_launcher_monochrome.png': drawAdaptiveLayer(scale, WHITE_MARK),
  });
  await save(`${ANDROID_RESOURCES}/drawable-${density}`, {
    'launch_logo.png': drawLogo(LOGO_DP * scale),
  });
}

await save('android/app/src/main', {
  'ic_launcher-playstore.png': drawLogo(512, SQUARE),
});

await saveImageSet('AppIcon.appiconset', [
  {
    filename: 'AppIcon.png',
    platform: 'ios',
    size: '1024x1024',
    // Xcode scales this one picture; the App Store refuses an alpha channel.
    picture: drawLogo(1024, SQUARE).removeAlpha(),
  },
]);

await saveImageSet(
  'LaunchLogo.imageset',
  IOS_SCALES.map(scale => ({
    filename: `LaunchLogo@${scale}x.png`,
    scale: `${scale}x`,
    picture: drawLogo(LOGO_DP * scale),
  })),
);

await save('src/assets', { 'logo.png': drawLogo(LOGO_DP * DENSITIES.xxxhdpi) });
