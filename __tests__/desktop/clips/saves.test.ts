import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { writeVideo } from './tiny-video';
import { createWorkspace } from './workspace';

const WINDOW = { seconds: 1, endOffsetMs: 0 };

let space, library;
beforeEach(() => {
  space = createWorkspace({ programFolders: [] });
  library = space.open();
});
afterEach(() => space.remove());

async function writeFirstHalf(file) {
  await writeVideo(file, { seconds: 10 });
  truncateSync(file, Math.floor(statSync(file).size / 2));
}

describe('a ticket', () => {
  test('announces itself at once, and counts as saving until its outcome', () => {
    const request = { requestId: 'a', kind: 'quick' };
    const ticket = library.begin(request);
    expect(library.events).toEqual([{ type: 'clip.saving', payload: request }]);
    expect(library.isSaving()).toBe(true);

    ticket.fail('No buffer.');
    expect(library.outcomes('a')).toEqual([
      { type: 'clip.failed', payload: { ...request, reason: 'No buffer.' } },
    ]);
    expect(library.isSaving()).toBe(false);
  });

  test('has one outcome, decided by the first call', async () => {
    const file = await writeVideo(space.path('a.mp4'));
    const saved = library.begin({ requestId: 'saved', kind: 'session' });
    await Promise.all([
      saved.adopt(file),
      saved.fail('Late.'),
      saved.adopt(file),
    ]);
    const failed = library.begin({ requestId: 'failed', kind: 'session' });
    await Promise.all([failed.fail('First.'), failed.adopt(file)]);

    expect(library.outcomes('saved')).toMatchObject([{ type: 'clip.saved' }]);
    expect(library.outcomes('failed')).toMatchObject([{ type: 'clip.failed' }]);
  });

  test('fails if it is still open when the library closes', async () => {
    library.begin({ requestId: 'a', kind: 'quick' });
    await library.close();
    expect(library.outcomes('a')[0].payload.reason).toMatch(/was closed/);
  });
});

test.each(['mp4', 'mkv'])('an adopted %s is listed as it is', async format => {
  const file = await writeVideo(space.path(`Match.${format}`), {
    seconds: 4.2,
  });
  const bytes = readFileSync(file);

  const { clip } = await library.adopt(file);

  expect(clip).toMatchObject({
    title: 'Match',
    state: 'saved',
    durationMs: 4200,
    sizeBytes: bytes.length,
  });
  expect(library.clips()).toEqual([clip]);
  expect(readFileSync(file)).toEqual(bytes);
});

test('a recording that broke off is listed with the length that plays', async () => {
  const file = await writeVideo(space.path('a.mkv'), { interrupted: true });
  expect((await library.adopt(file)).clip.durationMs).toBe(3000);

  await writeFirstHalf(space.path('b.mp4'));
  const { clip } = await library.adopt(space.path('b.mp4'));
  expect(clip.durationMs / 1000).toBeCloseTo(5, 0);
});

describe.each(['adopt', 'replay'])('%s fails', save => {
  test.each([
    ['missing', () => {}, /moved or deleted/],
    ['empty', file => writeFileSync(file, ''), /empty/],
    ['not a video', file => writeFileSync(file, 'x'.repeat(999)), /damaged/],
    ['without frames', file => writeVideo(file, { seconds: 0 }), /empty/],
  ])('on a file that is %s', async (_, write, reason) => {
    await write(space.path('a.mp4'));
    expect((await library[save](space.path('a.mp4'))).reason).toMatch(reason);
    expect(library.clips()).toEqual([]);
  });
});

describe('a whole-buffer file', () => {
  test('is out of the way of the next save once claimed', async () => {
    const file = space.path('Replay.mkv');
    const first = await library.claim(await writeVideo(file, { seconds: 2 }));
    await writeVideo(file, { seconds: 5 });

    const kept = await first.release({ keep: true });

    expect(kept).toBe(space.path('Replay (2).mkv'));
    expect((await library.adopt(kept)).clip.durationMs).toBe(2000);
    expect((await library.adopt(file)).clip.durationMs).toBe(5000);
  });

  test('gets its name back if nothing was cut from it', async () => {
    const file = await writeVideo(space.path('Replay.mkv'));
    const buffer = await library.claim(file);
    expect(await buffer.release({ keep: false })).toBe(file);
    expect(space.names()).toEqual(['Replay.mkv']);
  });

  test('is the clip for each of its taps when ffmpeg is missing', async () => {
    const file = await writeVideo(space.path('Replay.mkv'));
    const bytes = readFileSync(file);
    const buffer = await library.claim(file);
    const tap = () =>
      library.save('quick', ticket => ticket.cut(buffer, WINDOW));

    const [first, second] = await Promise.all([tap(), tap()]);

    expect(await buffer.release({ keep: true })).toBeNull();
    expect(first.clip.title).toMatch(/^Quick Replay [\d-]{10} [\d-]{8}$/);
    expect(first.clip.durationMs).toBe(3000);
    expect(second.clip).toEqual({ ...first.clip, requestId: second.requestId });
    expect(space.names()).toEqual([`${first.clip.title}.mkv`]);
    expect(readFileSync(space.path(space.names()[0]))).toEqual(bytes);
  });

  test.each([
    ['lacks its end', writeFirstHalf, 0, /broke off/],
    [
      'was never finished',
      file => writeVideo(file, { interrupted: true }),
      0,
      /broke off/,
    ],
    ['begins after the tap', writeVideo, 4000, /had left the replay buffer/],
  ])(
    'that %s fails, and stays on disk',
    async (_, write, endOffsetMs, reason) => {
      const file = space.path('Replay.mkv');
      await write(file);
      expect((await library.replay(file, { endOffsetMs })).reason).toMatch(
        reason,
      );
      expect(space.names()).toEqual(['Replay.mkv']);
    },
  );

  test('that is empty is removed', async () => {
    writeFileSync(space.path('Replay.mkv'), '');
    await library.replay(space.path('Replay.mkv'));
    expect(space.names()).toEqual([]);
  });
});

test('trim and frames say that they need ffmpeg', async () => {
  const { clip } = await library.adopt(await writeVideo(space.path('a.mp4')));
  const { id } = clip;

  expect(library.hasFfmpeg()).toBe(false);
  await expect(
    library.send('clip.trim', { id, startMs: 0, endMs: 1000 }),
  ).rejects.toThrow(/Install ffmpeg/);
  await expect(library.frames({ id, atMs: [0], width: 64 })).rejects.toThrow(
    /Install ffmpeg/,
  );
});
