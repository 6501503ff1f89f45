import {
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { execa } from 'execa';
import { expectTruthful, frameNumbers, test } from './clip-files.fixtures';

const FRAGMENTED = '-c:a aac -movflags frag_keyframe+empty_moov+delay_moov';
const HEVC = '-c:v libx265 -preset ultrafast -x265-params open-gop=0';

function expectUnbroken(frames, { from, to }, slack) {
  expect(Math.abs(frames[0] - from)).toBeLessThanOrEqual(slack);
  expect(frames).toEqual(range(frames[0], to));
}

for (const [label, format, recipe, audioTracks = 2] of [
  ['MKV', 'mkv', {}],
  ['MP4', 'mp4', {}],
  ['MOV', 'mov', {}],
  ['fragmented MP4', 'mp4', { audio: FRAGMENTED }],
  ['MPEG-TS', 'ts', {}],
  ['FLV', 'flv', { audio: '-c:a aac -map -2' }, 1],
  ['HEVC with Opus', 'mkv', { video: HEVC, audio: '-c:a libopus' }],
  ['H.264 with FLAC', 'mkv', { audio: '-c:a flac' }],
]) {
  test(`a replay is the last seconds of a buffer in ${label}`, async ({
    library,
    space,
    film,
  }) => {
    const buffer = await film(`Replay.${format}`, recipe);
    const { clip } = await library.replay(buffer, { seconds: 6 });

    expect(space.names()).toEqual([`${clip.title}.mp4`]);
    const file = space.path(space.names()[0]);
    expect(await expectTruthful(clip, file)).toMatchObject({ audioTracks });
    expect(Math.abs(clip.durationMs - 6000)).toBeLessThan(150);
    expectUnbroken(await frameNumbers(file), { from: 420, to: 600 }, 3);
    expect(readFileSync(file).includes('hvc1')).toBe(recipe.video === HEVC);
  });
}

test('asking for more than is held gives what there is', async ({
  library,
  space,
  film,
}) => {
  const { clip } = await library.replay(await film('Replay.mkv'), {
    seconds: 300,
  });
  const file = space.path(`${clip.title}.mp4`);
  await expectTruthful(clip, file);
  expect(await frameNumbers(file)).toEqual(range(600));
});

for (const [label, recipe, endOffsetMs, isCopied] of [
  ['a plain MP4 is not written again', {}, 2, false],
  ['one that ran on after the tap is cut', {}, 1000, true],
  ['a fragmented MP4 is made plain', { audio: FRAGMENTED }, 0, true],
  ['HEVC is given its tag', { video: HEVC }, 0, true],
]) {
  test(`when the whole buffer is wanted, ${label}`, async ({
    library,
    space,
    film,
  }) => {
    const source = await film('Replay.mp4', recipe);
    const { ino } = statSync(source);
    const buffer = await library.claim(source);
    const files = [];
    while (files.length < 2) {
      const { clip } = await library.save('quick', ticket =>
        ticket.cut(buffer, { seconds: 30, endOffsetMs }),
      );
      files.push(space.path(`${clip.title}.mp4`));
      await expectTruthful(clip, files.at(-1));
    }
    await buffer.release({ keep: false });

    expect(space.names()).toHaveLength(2);
    expect(files.map(file => statSync(file).ino !== ino)).toEqual([
      isCopied,
      true,
    ]);
    expect((await frameNumbers(files[0])).slice(0, 570)).toEqual(range(570));
  });
}

test('ten taps on one buffer each get their own window and file', async ({
  library,
  space,
  film,
}) => {
  // Knowing the folder, the library starts ffmpeg before the buffer exists.
  await library.replay(await film('Earlier.mkv'));
  const tickets = range(10).map(tap =>
    library.begin({ requestId: `${tap}`, kind: 'quick' }),
  );
  const buffer = await library.claim(await film('Replay.mkv'));
  tickets.forEach((ticket, tap) =>
    ticket.cut(buffer, { seconds: 5, endOffsetMs: tap * 1000 }),
  );

  expect(await buffer.release({ keep: false })).toBeNull();
  expect(space.names()).toHaveLength(11);
  for (const tap of range(10)) {
    const { clip } = library.outcomes(`${tap}`)[0].payload;
    const file = space.path(`${clip.title}.mp4`);
    const frames = await frameNumbers(file);
    const to = 600 - tap * 30;
    await expectTruthful(clip, file);
    expectUnbroken(
      frames.filter(frame => frame < to),
      { from: to - 150, to },
      1,
    );
    expect(frames.at(-1)).toBeLessThan(to + 7);
  }
});

test('a kept buffer has its name and bytes back', async ({ library, film }) => {
  const file = await film('-i concat:Replay %d.mkv');
  const bytes = readFileSync(file);
  const buffer = await library.claim(file);
  const { clip } = await library.save('quick', ticket =>
    ticket.cut(buffer, { seconds: 2, endOffsetMs: 0 }),
  );

  expect(clip.durationMs).toBeCloseTo(2000, -2);
  expect(await buffer.release({ keep: true })).toBe(file);
  expect(readFileSync(file).equals(bytes)).toBe(true);
});

const realFfmpeg = async () =>
  (await execa`sh -c ${'command -v ffmpeg'}`).stdout;

for (const [fault, script] of [
  ['fails', 'exit 1'],
  ['writes nothing', 'exit 0'],
  ['writes a damaged file', 'ffmpeg "$@" && truncate -s 9000 ./*.part'],
  ['cuts too little', 'sed "s/^inpoint.*/inpoint 19/" | ffmpeg "$@"'],
]) {
  test(`the whole buffer is the clip when ffmpeg ${fault}`, async ({
    space,
    film,
  }) => {
    writeFileSync(
      path.join(space.root, 'ffmpeg'),
      `#!/bin/sh\ncase "$*" in *concat*) ${script} ;; esac\n`,
      { mode: 0o755 },
    );
    const file = await film('Replay.mkv');
    const bytes = readFileSync(file);

    const { clip } = await space
      .open({ programFolders: [space.root] })
      .replay(file, { seconds: 6 });

    expect(space.names()).toEqual([`${clip.title}.mkv`]);
    const handedOver = space.path(space.names()[0]);
    expect(readFileSync(handedOver).equals(bytes)).toBe(true);
    await expectTruthful(clip, handedOver);
  });
}

test('ffmpeg is noticed when it is installed, and when it is removed', async ({
  space,
  film,
}) => {
  const programs = path.join(space.root, 'programs');
  const library = space.open({ programFolders: [programs] });
  await library.adopt(await film('Match.mkv'));
  expect(library.hasFfmpeg()).toBe(false);

  mkdirSync(programs);
  symlinkSync(await realFfmpeg(), path.join(programs, 'ffmpeg'));
  await expect.poll(library.hasFfmpeg, { timeout: 15_000 }).toBe(true);
  await expect.poll(() => library.clips()[0].thumbnailJpegBase64).toBeTruthy();

  rmSync(programs, { recursive: true });
  expect(await library.replay(await film('Replay.mkv'))).toHaveProperty('clip');
  expect(library.hasFfmpeg()).toBe(false);
});
