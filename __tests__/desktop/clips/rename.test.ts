import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { safeStem, trimStem } from '@/desktop/clips/file-names';
import { LIMITS } from '@/protocol/limits';
import { writeVideo } from './tiny-video';
import { createWorkspace } from './workspace';

let space, library, id;

const adopt = async name =>
  (await library.adopt(await writeVideo(space.path(name)))).clip.id;
const rename = (title, which = id) =>
  library.send('clip.rename', { id: which, title });

beforeEach(async () => {
  space = createWorkspace({ programFolders: [] });
  library = space.open();
  id = await adopt('Match.mkv');
});
afterEach(() => space.remove());

test.each([
  ['Ace 🎯👨‍👩‍👧', 'Ace 🎯👨‍👩‍👧'],
  ['  1v5 clutch?! ', '1v5 clutch-!'],
  ['AC/DC\\live', 'AC-DC-live'],
  ['../../outside', 'outside'],
  ['.hidden.', 'hidden'],
  ['patch 1.2', 'patch 1.2'],
  ['-i $(date) %d', 'i $(date) %d'],
  ['...', 'Clip'],
  ['///', 'Clip'],
  ['CON', 'CON-'],
  ['nul.txt', 'nul-.txt'],
  ['. com1', 'com1-'],
  ['evil\u202E4pm', 'evil-4pm'],
  ['x'.repeat(120), 'x'.repeat(120)],
  ['勝'.repeat(120), '勝'.repeat(76)],
  [`a.${'🎯'.repeat(59)}`, `a.${'🎯'.repeat(57)}`],
  ['MATCH', 'MATCH'],
  ['Match', 'Match'],
])('%j becomes %j, on the disk and in the list', async (typed, title) => {
  await rename(typed);

  expect(space.names()).toEqual([`${title}.mkv`]);
  expect(library.titles()).toEqual([title]);
  expect(library.events.at(-1)).toMatchObject({
    type: 'clip.saved',
    payload: { clip: { id, title } },
  });
});

test('any text gives a name that every system accepts', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60 }),
    fc.constantFrom(...'./\\ :\0\ud83c', 'con', 'LPT1', '\u0301'.repeat(130)),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), pieces => {
      const title = pieces.join('');
      for (const stem of [safeStem(title), trimStem(title)]) {
        expect(stem).toMatch(/^[^.\s-]/);
        expect(stem).not.toMatch(/[<>:"/\\|?*\p{Control}\p{Surrogate}]/u);
        expect(stem).not.toMatch(/^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i);
        expect(stem.length).toBeLessThanOrEqual(LIMITS.nameChars);
        expect(Buffer.byteLength(`${stem} (9999).mkv`)).toBeLessThan(256);
      }
    }),
    { numRuns: 300 },
  );
});

test('a trim of a trim does not pile up suffixes', () => {
  expect(trimStem('Ace (trimmed) (2)')).toBe('Ace (trimmed)');
});

describe.each(['linux', 'darwin'])('moving files as on %s', platform => {
  const actual = process.platform;
  function actAs(value) {
    Object.defineProperty(process, 'platform', { value });
  }
  beforeEach(() => actAs(platform));
  afterEach(() => actAs(actual));

  test('a name that is taken gets a number, and keeps it', async () => {
    writeFileSync(space.path('Ace.mkv'), 'not ours');
    await rename('Ace');
    await rename('Ace');

    expect(space.names()).toEqual(['Ace (2).mkv', 'Ace.mkv']);
    expect(readFileSync(space.path('Ace.mkv'), 'utf8')).toBe('not ours');
  });

  test('clips renamed alike at the same moment keep a file each', async () => {
    const ids = [id, await adopt('b.mkv'), await adopt('c.mkv')];
    await Promise.all(ids.map(each => rename('Ace', each)));

    expect(space.names()).toEqual(['Ace (2).mkv', 'Ace (3).mkv', 'Ace.mkv']);
    expect(library.titles().sort()).toEqual(['Ace', 'Ace (2)', 'Ace (3)']);
  });

  test('renames of one clip apply in order', async () => {
    await Promise.all([rename('One'), rename('Two'), rename('Three')]);
    expect(space.names()).toEqual(['Three.mkv']);
    expect(library.titles()).toEqual(['Three']);
  });
});

describe('behind our back', () => {
  test('a file renamed in its folder is followed', async () => {
    renameSync(space.path('Match.mkv'), space.path('Theirs.mkv'));
    await rename('Ours');
    expect(space.names()).toEqual(['Ours.mkv']);
  });

  test.each(['clip.rename', 'clip.reveal', 'clip.copy'])(
    'a file that is gone refuses %s and leaves the list',
    async type => {
      rmSync(space.path('Match.mkv'));
      await expect(library.send(type, { id, title: 'Ace' })).rejects.toThrow(
        /moved or deleted/,
      );
      expect(library.events.at(-1)).toEqual({
        type: 'clip.removed',
        payload: { id },
      });
      expect(space.names()).toEqual([]);
    },
  );

  test('deleting a file that is gone succeeds', async () => {
    rmSync(space.path('Match.mkv'));
    await library.send('clip.delete', { id });
    expect(library.clips()).toEqual([]);
  });

  test("a clip never comes to stand for another clip's file", async () => {
    const other = await adopt('Other.mkv');
    rmSync(space.path('Match.mkv'));
    await rename('Match', other);
    expect(library.clips()).toMatchObject([{ id: other, title: 'Match' }]);
  });
});
