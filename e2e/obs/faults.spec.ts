import { once } from 'node:events';
import { readFileSync, statfsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { newTag } from '@/desktop/obs/save-tag';
import { expect, playerWith, test } from './fixtures';
import { readSpan } from './rig/footage';

async function expectTwoHotkeySavesToGiveTwoFiles(obs) {
  const files = new Set();
  for (const pauseMs of [0, 1100]) {
    await sleep(pauseMs);
    const announced = once(obs.client, 'ReplayBufferSaved');
    await obs.client.call('SaveReplayBuffer');
    const [{ savedReplayPath }] = await announced;
    files.add(savedReplayPath);
  }
  expect(obs.files().filter(file => files.has(file))).toHaveLength(2);
}

const failure = reason => ({
  type: 'clip.failed',
  payload: { reason: expect.stringMatching(reason) },
});

test.describe('in the middle of a save', () => {
  test.use({ obsOptions: { slowDisk: true } });
  test.beforeEach(({ obs, player: _ }) => obs.untilBuffered(3));

  test('killing OBS fails that save, keeps finished clips and reattaches', async ({
    obs,
    phone,
    player,
  }) => {
    const finished = await player.save();
    const bytes = readFileSync(finished.file);
    const release = obs.holdSaves();
    const tap = await player.beginSave();
    const queued = await player.command('replay.save');
    // The muxer holds OBS's sockets open for as long as it is held.
    await Promise.all([obs.kill(), release()]);

    expect(await phone.outcome(tap.id)).toMatchObject(failure(/OBS is closed/));
    expect(await phone.outcome(queued.id)).toMatchObject(
      failure(/OBS is closed/),
    );
    await player.seesWarnings('obs-closed');
    await player.sees({ bufferFilledSec: 0, micOn: false });
    await player.isRefused('obs-closed', 'replay.save');

    await obs.open();
    await player.seesWarnings();
    await expectTwoHotkeySavesToGiveTwoFiles(obs);
    await player.save();
    expect(readFileSync(finished.file).equals(bytes)).toBe(true);
    expect(phone.clips().map(({ id }) => id)).toContain(finished.clip.id);
  });

  test('killing the companion loses neither a finished clip nor that save', async ({
    obs,
    companion,
    phone,
    player,
  }) => {
    const finished = await player.save();
    const bytes = readFileSync(finished.file);
    const release = obs.holdSaves();
    const { tappedAt } = await player.beginSave();
    await companion.kill();
    const announced = once(obs.client, 'ReplayBufferSaved');
    release();
    await announced;

    await companion.open();
    const returned = playerWith(await companion.connect(phone.token), obs);
    const [recovered, kept] = await returned.seesClips(2);
    expect(kept.id).toBe(finished.clip.id);
    expect(readFileSync(finished.file).equals(bytes)).toBe(true);
    expect((await readSpan(returned.fileOf(recovered))).to).toBeAbout(tappedAt);
    await expectTwoHotkeySavesToGiveTwoFiles(obs);
    await returned.seesClips(4);
  });

  test('quitting the companion finishes it first', async ({
    obs,
    companion,
    phone,
    player,
  }) => {
    const release = obs.holdSaves();
    await player.beginSave(2);
    const quit = companion.kill('SIGTERM');
    await sleep(500);
    release();
    await quit;

    await companion.open();
    const [clip] = (await companion.connect(phone.token)).clips();

    expect(clip.durationMs).toBeAbout(2000, 100);
    expect(obs.files()).toEqual([player.fileOf(clip)]);
  });

  test('a save that hangs fails, and is listed if it finishes after all', async ({
    obs,
    phone,
    player,
  }) => {
    const release = obs.holdSaves();
    const { id, tappedAt } = await player.beginSave();
    expect(await phone.outcome(id)).toMatchObject(failure(/never finished/));
    await sleep(3000);
    release();

    const [late] = await player.seesClips(1);
    expect(late.sizeBytes).toBe(readFileSync(player.fileOf(late)).length);
    expect((await readSpan(player.fileOf(late))).to).toBeAbout(tappedAt);
    await player.save();
  });
});

test('a name left in OBS by a killed companion overwrites nothing, and is put right', async ({
  obs,
  companion,
  phone,
}) => {
  const outputName = 'Replay Buffer';
  const readNaming = async () =>
    (await obs.client.call('GetOutputSettings', { outputName })).outputSettings;
  const naming = await readNaming();
  await companion.kill();
  await obs.client.call('SetOutputSettings', {
    outputName,
    outputSettings: {
      format: naming.format + newTag(naming),
      extension: 'mp4',
    },
  });
  await obs.untilBuffered(1);
  await expectTwoHotkeySavesToGiveTwoFiles(obs);

  await companion.open();
  await playerWith(await companion.connect(phone.token), obs).seesClips(2);
  expect(await readNaming()).toEqual(naming);
});

test('a frozen OBS is reported and commands are still answered', async ({
  obs,
  player,
}) => {
  await obs.untilBuffered(1);
  obs.program().signal('SIGSTOP');
  await player.isRefused('obs-slow', 'audio.mic', { on: false });
  await player.seesWarnings('obs-silent');
  await player.isRefused('obs-silent', 'replay.save');

  obs.program().signal('SIGCONT');
  await player.seesWarnings();
  await player.save();
});

test('a filling disk warns, and a full one fails the save', async ({
  obs,
  phone,
  player,
}) => {
  await execa`mount -t tmpfs -o size=60m small ${obs.videoDir}`;
  try {
    await player.seesWarnings('disk-low');
    const { bavail, bsize } = statfsSync(obs.videoDir);
    writeFileSync(
      path.join(obs.videoDir, 'ballast'),
      Buffer.alloc(bavail * bsize),
    );
    await player.seesWarnings('disk-full');
    await player.isRefused('disk-full', 'record.start');

    const { id } = await player.command('replay.save');
    expect(await phone.outcome(id)).toMatchObject(failure(/disk .*is full/));
    expect(phone.clips()).toEqual([]);
  } finally {
    await execa`umount --lazy ${obs.videoDir}`;
  }
});
