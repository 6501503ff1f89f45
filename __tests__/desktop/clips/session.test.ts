import {
  mkdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { writeVideo } from './tiny-video';
import { createWorkspace } from './workspace';

let space, library, storeFile;
beforeEach(() => {
  space = createWorkspace({ programFolders: [] });
  library = space.open();
  storeFile = path.join(space.dataDir, 'clips.json');
});
afterEach(() => {
  jest.restoreAllMocks();
  return space.remove();
});

const record = async name => library.adopt(await writeVideo(space.path(name)));

function passHours(hours) {
  const later = Date.now() + hours * 3_600_000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

/** The first library is never closed, as after a kill. Closing the second waits for its recovery. */
async function restart() {
  const restarted = space.open();
  await restarted.close();
  return restarted;
}

describe('the session', () => {
  test('survives a kill, with its renames', async () => {
    const { clip } = await record('a.mp4');
    await record('b.mkv');
    await library.send('clip.rename', { id: clip.id, title: 'Ace' });
    while (!readFileSync(storeFile, 'utf8').includes('Ace.mp4')) {
      await sleep(5);
    }
    passHours(5);

    const restarted = await restart();
    expect(restarted.sessionId()).toBe(library.sessionId());
    expect(restarted.titles()).toEqual(['b', 'Ace']);
    expect(restarted.clips()).toEqual(library.clips());
  });

  test.each([
    ['while running', () => library],
    ['across a restart', restart],
  ])('ends after six quiet hours %s, and its files stay', async (_, next) => {
    await record('a.mp4');
    const yesterday = library.sessionId();
    passHours(6.1);

    const today = await next();
    expect(today.clips()).toEqual([]);
    expect(today.sessionId()).not.toBe(yesterday);
    await today.close();
    expect((await restart()).sessionId()).toBe(today.sessionId());
    expect(space.names()).toEqual(['a.mp4']);
  });

  test('goes on for as long as clips keep coming', async () => {
    const id = library.sessionId();
    passHours(30);
    for (const name of ['a.mp4', 'b.mp4', 'c.mp4']) {
      await record(name);
      passHours(5);
    }
    expect(library.sessionId()).toBe(id);
    expect(library.titles()).toEqual(['c', 'b', 'a']);
  });

  test('drops a clip whose file went while the companion was off', async () => {
    await record('a.mp4');
    await record('b.mp4');
    rmSync(space.path('a.mp4'));
    expect((await restart()).titles()).toEqual(['b']);
  });

  test('loses only the damaged entry of a stored list', async () => {
    await record('a.mp4');
    await record('b.mp4');
    await library.close();
    const stored = JSON.parse(readFileSync(storeFile, 'utf8'));
    delete stored.clips[0].file;
    writeFileSync(storeFile, JSON.stringify(stored));

    expect((await restart()).titles()).toEqual(['a']);
  });

  test("still saves while its list can't be stored, and catches up", async () => {
    rmSync(storeFile);
    mkdirSync(storeFile);
    expect(await record('a.mp4')).toHaveProperty('clip');
    rmSync(storeFile, { recursive: true });
    await record('b.mp4');

    expect((await restart()).titles()).toEqual(['b', 'a']);
  });
});

describe('after a kill in mid-save', () => {
  let claimed;

  function age(file, seconds) {
    const then = Date.now() / 1000 - seconds;
    utimesSync(file, then, then);
  }

  beforeEach(async () => {
    await library.claim(await writeVideo(space.path('Replay.mkv')));
    claimed = space.path(space.names()[0]);
    age(claimed, 10);
  });

  test('the whole buffer is listed, and only our unfinished files are removed', async () => {
    writeFileSync(space.path('clipperch-unfinished-0123456789ab-2.part'), 'x');
    writeFileSync(space.path('download.part'), 'x');

    const [clip] = (await restart()).clips();

    expect(clip).toMatchObject({ durationMs: 3000, requestId: null });
    expect(clip.title).toMatch(/^Recovered Replay /);
    expect(space.names()).toEqual([`${clip.title}.mkv`, 'download.part']);
  });

  test('a cut that was finished but not yet stored is listed, and older ones are not', async () => {
    age(await writeVideo(space.path('Quick Replay new.mp4')), 9);
    age(await writeVideo(space.path('Quick Replay old.mp4')), 90_000);

    expect((await restart()).titles()).toEqual([
      expect.stringMatching(/^Recovered Replay /),
      'Quick Replay new',
    ]);
  });

  test("a whole buffer that doesn't play is kept, unlisted", async () => {
    writeFileSync(claimed, 'damaged');
    expect((await restart()).clips()).toEqual([]);
    expect(space.names()).toEqual([expect.stringMatching(/^Recovered /)]);
  });
});
