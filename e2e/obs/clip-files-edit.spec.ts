import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { LIMITS } from '@/protocol/limits';
import {
  expectTruthful,
  frameNumbers,
  outcomeOf,
  test,
} from './clip-files.fixtures';

const jpeg = base64 => Buffer.from(base64, 'base64');
const numberOn = async base64 => (await frameNumbers(jpeg(base64)))[0];

const trim = (library, { id }, startMs, endMs, requestId = 'trim') =>
  library.send('clip.trim', { id, startMs, endMs }, requestId);

test.describe('trim', () => {
  for (const [fps, startMs, endMs, first, end, format = 'mp4'] of [
    [30, 3000, 5000, 90, 150],
    [30, 3010, 5010, 91, 151],
    [30, 3001, 4999, 91, 150],
    [30, 0, 1000, 0, 30],
    [30, 18_500, 20_000, 555, 600],
    ['60000/1001', 9000, 11_000, 540, 660],
    [30, 13_000, 15_000, 390, 450, 'ts'],
  ]) {
    test(`from ${startMs} to ${endMs} ms holds frames ${first} to ${end - 1} alone`, async ({
      library,
      space,
      film,
    }) => {
      const source = await film(`pipe:1 %d.${format}`, { fps });
      const bytes = readFileSync(source);
      await trim(library, (await library.adopt(source)).clip, startMs, endMs);
      expect(library.outcomes('trim')).toEqual([]);

      const { clip } = await outcomeOf(library, 'trim');
      const file = space.path('pipe-1 %d (trimmed).mp4');
      expect(await expectTruthful(clip, file)).toMatchObject({
        audioTracks: 2,
      });
      expect(Math.abs(clip.durationMs - endMs + startMs)).toBeLessThan(35);
      expect(await frameNumbers(file, ['-ignore_editlist', '1'])).toEqual(
        range(first, end),
      );
      expect(readFileSync(source).equals(bytes)).toBe(true);
    });
  }

  for (const [save, format] of [
    ['adopt', 'mkv'],
    ['replay', 'mkv'],
  ]) {
    test(`after ${save} of ${format} runs between the frames shown at its handles`, async ({
      library,
      space,
      film,
    }) => {
      const source = await film(`Replay.${format}`, { fps: 60 });
      const { clip } = await library[save](source, { seconds: 9 });
      const handles = await library.frames({
        id: clip.id,
        atMs: [1234, 7777],
        width: 320,
      });
      await trim(library, clip, 1234, 7777);

      const { title } = (await outcomeOf(library, 'trim')).clip;
      const [first, end] = await Promise.all(
        handles.map(frame => numberOn(frame.jpegBase64)),
      );
      expect(await frameNumbers(space.path(`${title}.mp4`))).toEqual(
        range(first, end),
      );
    });
  }

  test('queues, and holds off a rename or delete of its source', async ({
    library,
    film,
  }) => {
    const { clip } = await library.adopt(await film('Match.mp4'));
    const rename = () =>
      library.send('clip.rename', { id: clip.id, title: 'Ace' });
    await Promise.all([
      trim(library, clip, 0, 15_000, 'long'),
      trim(library, clip, 0, 1000, 'short'),
      expect(rename()).rejects.toThrow(/being trimmed/),
      expect(library.send('clip.delete', clip)).rejects.toThrow(
        /being trimmed/,
      ),
    ]);
    expect(library.isSaving()).toBe(false);

    await outcomeOf(library, 'long');
    await outcomeOf(library, 'short');
    await rename();
    expect(library.titles()).toEqual([
      'Match (trimmed) (2)',
      'Match (trimmed)',
      'Ace',
    ]);
  });

  test('fails if its source vanishes while it waits', async ({
    library,
    space,
    film,
  }) => {
    const first = await library.adopt(await film('First.mp4'));
    const second = await library.adopt(await film('Second.mp4'));
    await trim(library, first.clip, 0, 20_000, 'first');
    await trim(library, second.clip, 0, 1000, 'second');
    rmSync(space.path('Second.mp4'));

    expect((await outcomeOf(library, 'second')).reason).toMatch(
      /moved or deleted/,
    );
    expect(space.names()).toEqual(['First (trimmed).mp4', 'First.mp4']);
  });

  test('fails and leaves nothing behind when the library closes', async ({
    library,
    space,
    film,
  }) => {
    const { clip } = await library.adopt(await film('Match.mp4'));
    await trim(library, clip, 0, 20_000, 'running');
    await trim(library, clip, 0, 20_000, 'waiting');
    await expect.poll(space.names, { intervals: [5] }).toHaveLength(2);
    await library.close();

    for (const requestId of ['running', 'waiting']) {
      expect((await outcomeOf(library, requestId)).reason).toMatch(
        /was closed/,
      );
    }
    expect(space.names()).toEqual(['Match.mp4']);
  });
});

test('trims and frames run at low priority', async ({ space, film }) => {
  const wrapper = path.join(space.root, 'ffmpeg');
  writeFileSync(wrapper, '#!/bin/sh\nffmpeg "$@" && nice >> "$0.log"\n', {
    mode: 0o755,
  });
  const library = space.open({ programFolders: [space.root] });
  const { clip } = await library.adopt(await film('Match.mp4'));
  await library.frames({ id: clip.id, atMs: [0], width: 64 });
  await trim(library, clip, 0, 1000);
  expect(await outcomeOf(library, 'trim')).toHaveProperty('clip');

  const priorities = readFileSync(`${wrapper}.log`, 'utf8').trim().split('\n');
  expect(new Set(priorities.map(Number))).toEqual(
    new Set([os.constants.priority.PRIORITY_BELOW_NORMAL]),
  );
});

test.describe('frames', () => {
  test("are the clip's own, from its very start to its very end", async ({
    library,
    film,
  }) => {
    const { clip } = await library.replay(await film('Replay.mp4'), {
      seconds: 6,
    });
    const atMs = [0, 1000, 4500, 5800, clip.durationMs];

    const frames = await library.frames({ id: clip.id, atMs, width: 160 });

    expect(frames.map(frame => frame.atMs)).toEqual(atMs);
    expect(
      await Promise.all(frames.map(frame => numberOn(frame.jpegBase64))),
    ).toEqual([420, 450, 555, 594, 599]);
    expect(await sharp(jpeg(frames[0].jpegBase64)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 160,
      height: 90,
    });
  });

  test('are found in a format without an index', async ({ library, film }) => {
    const { id } = (await library.adopt(await film('Match.ts'))).clip;
    const [frame] = await library.frames({ id, atMs: [13_000], width: 160 });
    expect(await numberOn(frame.jpegBase64)).toBe(390);
  });

  test('all arrive though the clip is renamed meanwhile', async ({
    library,
    film,
  }) => {
    const { id } = (await library.adopt(await film('Match.mkv'))).clip;
    const strip = library.frames({
      id,
      atMs: range(0, 16_000, 1000),
      width: 64,
    });
    await library.frames({ id, atMs: [0], width: 64 });
    await library.send('clip.rename', { id, title: 'Ace' });
    expect(await strip).toHaveLength(16);
  });

  test("are left out where they can't be read", async ({ library, film }) => {
    const file = await film('Match.mp4');
    const { id } = (await library.adopt(file)).clip;
    writeFileSync(file, 'damaged');
    expect(await library.frames({ id, atMs: [0], width: 64 })).toEqual([]);
  });
});

test('a thumbnail follows the save, and only the newest clips keep one', async ({
  library,
  space,
  film,
}) => {
  const { requestId, clip } = await library.adopt(await film('Oldest.mp4'));
  expect(clip.thumbnailJpegBase64).toBeNull();
  await expect.poll(() => library.outcomes(requestId)).toHaveLength(2);
  const repeat = library.outcomes(requestId)[1].payload.clip;
  expect(await numberOn(repeat.thumbnailJpegBase64)).toBe(300);

  for (const number of range(LIMITS.listedThumbnails)) {
    await library.adopt(await film(`${number}.mp4`));
  }
  const expectNewestPictured = ({ clips }) =>
    expect
      .poll(() => clips().map(each => each.thumbnailJpegBase64 !== null), {
        timeout: 60_000,
      })
      .toEqual([...Array(LIMITS.listedThumbnails).fill(true), false]);
  await expectNewestPictured(library);
  await library.close();
  await expectNewestPictured(space.open());
});
