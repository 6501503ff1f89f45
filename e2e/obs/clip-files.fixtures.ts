import { copyFileSync, existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { chunk, sumBy } from 'es-toolkit';
import { execa } from 'execa';
import { createWorkspace } from '@/__tests__/desktop/clips/workspace';
import { probe } from './rig/footage';

const BITS = 16;
/** OBS's defaults: B-frames, and a keyframe every 250 frames. */
const H264 = '-c:v libx264 -preset veryfast -g 250 -sc_threshold 0';

/** Each frame shows its own number as black and white bars, over two audio tracks. */
function encode(
  file,
  { seconds = 20, fps = 30, video = H264, audio = '-c:a aac' },
) {
  const bars = `color=size=${BITS}x2:rate=${fps},format=gray,geq=lum='255*mod(floor(N/pow(2,X)),2)',scale=320:180:flags=neighbor,setsar=1,format=yuv420p`;
  const inputs = [bars, 'sine=440:r=48000', 'sine=1000:r=48000'];
  return execa('ffmpeg', [
    ...inputs.flatMap(input => ['-f', 'lavfi', '-i', input]),
    ...`-map 0 -map 1 -map 2 -t ${seconds} ${video} ${audio}`.split(' '),
    file,
  ]);
}

/** The number on every frame of a video, or on a JPEG. */
export async function frameNumbers(source: string | Buffer, inputOptions = []) {
  const input = Buffer.isBuffer(source) ? source : '';
  const { stdout } = await execa({
    input,
    encoding: 'buffer',
    stripFinalNewline: false,
  })`ffmpeg -v error -xerror ${inputOptions} -i ${input ? 'pipe:0' : source}
      -an -vf format=gray,scale=${BITS}:1:flags=area -fps_mode passthrough -enc_time_base 1/1000 -f rawvideo -`;
  return chunk([...stdout], BITS).map(bars =>
    sumBy(bars, (light, place) => (light > 127 ? 2 ** place : 0)),
  );
}

/** Checks what the phone is told against ffprobe and the disk. */
export async function expectTruthful(clip, file) {
  const probed = await probe(file);
  expect(Math.abs(clip.durationMs - probed.durationMs)).toBeLessThan(2);
  expect(clip.sizeBytes).toBe(statSync(file).size);
  return probed;
}

export async function outcomeOf(library, requestId) {
  await expect
    .poll(() => library.outcomes(requestId), {
      timeout: 60_000,
      intervals: [20],
    })
    .not.toEqual([]);
  return library.outcomes(requestId)[0].payload;
}

export const test = base.extend({
  masters: [
    async ({}, provide) => {
      const folder = createWorkspace();
      await provide(folder);
      await folder.remove();
    },
    { scope: 'worker' },
  ],
  space: async ({}, provide) => {
    const space = createWorkspace();
    await provide(space);
    await space.remove();
  },
  library: ({ space }, provide) => provide(space.open()),
  /** Puts numbered footage in the videos folder, encoding each recipe only once. */
  film: ({ masters, space }, provide) =>
    provide(async (name, recipe = {}) => {
      const key = JSON.stringify(recipe).replace(/\W/g, '_');
      const master = path.join(masters.root, key + path.extname(name));
      if (!existsSync(master)) {
        await encode(master, recipe);
      }
      copyFileSync(master, space.path(name));
      return space.path(name);
    }),
});
