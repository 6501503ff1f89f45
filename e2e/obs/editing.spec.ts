import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from './fixtures';
import { readCounter } from './rig/footage';

const frameAt = ms => Math.round((ms * 30) / 1000);

test.use({ obsOptions: { defaultKeyframes: true } });

test("a replay's filmstrip, trim, rename and delete act on its own frames and file", async ({
  obs,
  phone,
  player,
}) => {
  await obs.untilBuffered(5);
  const { clip, file } = await player.save(4);
  const { id } = clip;
  const frames = await readCounter(file);
  const bytes = readFileSync(file);

  await test.step('filmstrip', async () => {
    const atMs = [0, 1000, 2500, 3900];
    const pictures = await phone.frames({ id, atMs, width: 160 });
    const shown = await Promise.all(
      pictures.map(({ jpegBase64 }) =>
        readCounter(Buffer.from(jpegBase64, 'base64')),
      ),
    );
    expect(shown.flat()).toEqual(atMs.map(ms => frames[frameAt(ms)]));
  });

  await test.step('trim', async () => {
    const range = { startMs: 1200, endMs: 2700 };
    const trim = await player.saved(
      await player.command('clip.trim', { id, ...range }),
    );
    expect(await readCounter(trim.file)).toEqual(
      frames.slice(frameAt(range.startMs), frameAt(range.endMs)),
    );
  });

  const renamed = path.join(obs.videoDir, 'Clutch 🎯 1v4.mp4');
  await test.step('rename', async () => {
    await player.command('clip.rename', { id, title: '../Clutch 🎯 1v4' });
    expect(readFileSync(renamed).equals(bytes)).toBe(true);
    expect(obs.files()).not.toContain(file);
  });

  await test.step('delete', async () => {
    await player.command('clip.delete', { id });
    const trash = path.join(obs.env.XDG_DATA_HOME, 'Trash/files');
    const [trashed] = readdirSync(trash);
    expect(readFileSync(path.join(trash, trashed)).equals(bytes)).toBe(true);
    expect(obs.files()).not.toContain(renamed);
  });
});
