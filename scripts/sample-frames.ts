// Draws the demo's footage: node scripts/run.mjs scripts/sample-frames.ts
import { writeFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { HEIGHT, WIDTH, type Scene } from '@/scripts/sample-scenes/drawing';
import { glider } from '@/scripts/sample-scenes/glider';
import { platformer } from '@/scripts/sample-scenes/platformer';
import { racer } from '@/scripts/sample-scenes/racer';
import { starfighter } from '@/scripts/sample-scenes/starfighter';

const OUTPUT = 'dev/demo/sample-frames.json';
const FRAMES_PER_SCENE = 8;
/** The file ships inside the phone app. */
const BUDGET_BYTES = 450_000;

async function render(scene: Scene, frame: number) {
  const drawing = scene(frame / (FRAMES_PER_SCENE - 1));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${drawing}</svg>`;
  const jpeg = await sharp(Buffer.from(svg))
    .jpeg({ quality: 60, mozjpeg: true })
    .toBuffer();
  return jpeg.toString('base64');
}

const scenes = await Promise.all(
  [racer, platformer, starfighter, glider].map(scene =>
    Promise.all(range(FRAMES_PER_SCENE).map(frame => render(scene, frame))),
  ),
);
const json = `${JSON.stringify(scenes, null, 2)}\n`;
if (json.length > BUDGET_BYTES) {
  throw new Error(`${json.length} bytes is over the budget of ${BUDGET_BYTES}`);
}
await writeFile(OUTPUT, json);
console.log(`Wrote ${OUTPUT} (${json.length} bytes)`);
