import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { execa } from 'execa';
import { expectTruthful, outcomeOf, test } from './clip-files.fixtures';

const ROOT = path.join(__dirname, '../..');

for (const [step, seconds] of [
  ['claimed', [20]],
  ['cutting', [20]],
  ['announced', [20, 6]],
  ['released', [6]],
]) {
  test(`a kill at the step "${step}" loses no footage and leaves no litter`, async ({
    space,
    film,
  }) => {
    const buffer = await film('Replay.mkv');
    const { signal } = await execa({
      cwd: ROOT,
      reject: false,
    })`node scripts/run.mjs e2e/obs/clip-files.victim.ts ${space.dataDir} ${buffer} ${step}`;
    expect(signal).toBe('SIGKILL');

    const library = space.open();
    await library.close();

    const clips = library.clips();
    expect(clips.map(clip => Math.round(clip.durationMs / 1000))).toEqual(
      seconds,
    );
    expect(space.names()).toHaveLength(clips.length);
    for (const clip of clips) {
      const name = space.names().find(each => each.startsWith(clip.title));
      await expectTruthful(clip, space.path(name));
    }
  });
}

test.describe('on a full disk', () => {
  const fill = space =>
    expect(writeFile(space.path('ballast'), Buffer.alloc(4e6))).rejects.toThrow(
      /ENOSPC/,
    );

  test.beforeEach(
    ({ space }) => execa`mount -t tmpfs -o size=3m tmpfs ${space.videos}`,
  );
  test.afterEach(({ space }) => execa`umount --lazy ${space.videos}`);

  test('a buffer that was written whole is the clip', async ({
    library,
    space,
    film,
  }) => {
    const buffer = await film('Replay.mkv');
    await fill(space);
    const { clip } = await library.replay(buffer, { seconds: 6 });
    expect(space.names()).toEqual([`${clip.title}.mkv`, 'ballast']);
  });

  test('a buffer that was not fails with that reason', async ({
    library,
    space,
  }) => {
    await fill(space);
    await writeFile(space.path('Replay.mkv'), '');
    const { reason } = await library.replay(space.path('Replay.mkv'));
    expect(reason).toMatch(/disk .* is full/);
  });

  test('a trim fails with that reason', async ({ library, space, film }) => {
    const { id } = (await library.adopt(await film('Match.mkv'))).clip;
    await fill(space);
    await library.send('clip.trim', { id, startMs: 0, endMs: 5000 }, 'trim');
    expect((await outcomeOf(library, 'trim')).reason).toMatch(
      /disk .* is full/,
    );
    expect(space.names()).toEqual(['Match.mkv', 'ballast']);
  });
});
