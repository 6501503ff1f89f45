import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, playerWith, test } from './fixtures';
import { probe, readSpan, readTones } from './rig/footage';
import { eventually } from './rig/processes';

const OBS_OWN_NAME = /\/Replay [\d-]+ [\d-]+\.mkv$/;

async function expectWindow({ file, tappedAt }, seconds) {
  const { from, to } = await readSpan(file);
  expect(to).toBeAbout(tappedAt);
  expect(from).toBeAbout(tappedAt - seconds * 1000);
}

test.describe('with MKV, default keyframes and two audio tracks', () => {
  test.use({
    obsOptions: {
      profile: {
        Output: { Mode: 'Advanced' },
        AdvOut: { RecRB: true, RecRBTime: 330, RecTracks: 0b11 },
      },
    },
  });

  test('each replay is an MP4 of its own window, with every track', async ({
    obs,
    companion,
    player,
  }) => {
    await companion.act('settings', { quickSeconds: '5' });
    await player.sees({ bufferLengthSec: 5, maxExtendedSec: 300 });
    await obs.untilBuffered(10);

    const quick = await player.save();
    const extended = await player.save(8);
    const everything = await player.save(120);

    await expectWindow(quick, 5);
    await expectWindow(extended, 8);
    expect(quick.clip).toMatchObject({ kind: 'quick' });
    expect(quick.clip.durationMs).toBeAbout(5000, 100);
    expect(extended.clip.kind).toBe('extended');
    expect(everything.clip.durationMs).toBeGreaterThan(10_000);
    for (const { clip, file } of [quick, extended, everything]) {
      const facts = await probe(file);
      expect(facts).toMatchObject({
        container: expect.stringContaining('mp4'),
        audioTracks: 2,
        sizeBytes: clip.sizeBytes,
      });
      expect(facts.durationMs).toBeAbout(clip.durationMs, 50);
    }
    expect((await readTones(quick.file, 1)).system).toBeGreaterThan(-30);
    await expect.poll(obs.files).toHaveLength(3);
  });
});

test('ten rapid saves from two phones give ten distinct playable clips', async ({
  obs,
  companion,
  player,
}) => {
  const players = [player, playerWith(await companion.pair('Tablet'), obs)];
  await obs.untilBuffered(3);

  const saving = [];
  for (let count = 0; count < 10; count++) {
    saving.push(players[count % 2].save(2));
    await sleep(120);
  }
  const saves = await Promise.all(saving);

  expect(new Set(saves.map(({ file }) => file)).size).toBe(10);
  for (const save of saves) {
    await expectWindow(save, 2);
  }
  await Promise.all(players.map(each => each.seesClips(10)));
  await expect.poll(obs.files).toHaveLength(10);
});

test.describe('with automatic remuxing', () => {
  test.use({ obsOptions: { profile: { Video: { AutoRemux: true } } } });

  test('a replay leaves no copy of the whole buffer', async ({
    obs,
    player,
  }) => {
    await obs.untilBuffered(2);
    const announced = once(obs.client, 'ReplayBufferSaved');
    const save = await player.save(1);

    expect((await announced)[0].savedReplayPath).toMatch(/\.mp4$/);
    await expectWindow(save, 1);
    await expect.poll(obs.files).toEqual([save.file]);
  });
});

test.describe('on a slow disk', () => {
  test.use({ obsOptions: { slowDisk: true } });

  test('a tap queued behind a long save ends at the tap', async ({
    obs,
    player,
  }) => {
    await obs.untilBuffered(3);
    const release = obs.holdSaves();
    const taps = [await player.beginSave(2)];
    for (let count = 0; count < 2; count++) {
      taps.push(await player.command('replay.save', { seconds: 2 }));
      await sleep(2000);
    }
    await player.isRefused('saving', 'profile.apply', { id: 'Small' });
    release();

    for (const tap of taps) {
      await expectWindow(await player.saved(tap), 2);
    }
  });

  test("a tap during a hotkey's save gives both, with OBS's file as it wrote it", async ({
    obs,
    player,
  }) => {
    await obs.untilBuffered(3);
    const release = obs.holdSaves();
    const pressedAt = Date.now();
    await obs.client.call('SaveReplayBuffer');
    await eventually('OBS to write', obs.savedBytes);
    const tap = await player.command('replay.save', { seconds: 2 });
    await sleep(2000);
    release();

    await expectWindow(await player.saved(tap), 2);
    const clips = await player.seesClips(2);
    const hotkey = player.fileOf(clips.find(clip => clip.requestId === null));
    expect(hotkey).toMatch(OBS_OWN_NAME);
    expect((await readSpan(hotkey)).to).toBeAbout(pressedAt);
    await expect.poll(obs.files).toHaveLength(2);
  });
});
