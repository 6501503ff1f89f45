import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from './fixtures';
import { probe, readSpan } from './rig/footage';

test.describe('with the buffer off', () => {
  test.use({ obsOptions: { startBuffer: false } });

  test('Record and Stop give a clip of the time between them', async ({
    phone,
    player,
  }) => {
    await player.isRefused('not-recording', 'record.stop');
    const start = await player.command('record.start');
    await player.sees({ recording: true });
    const startedAt = Date.parse(phone.status().recordingStartedAt);
    await player.isRefused('already-recording', 'record.start');
    await sleep(2500);

    const { clip, file, tappedAt } = await player.saved(
      await player.command('record.stop'),
    );

    const { from, to } = await readSpan(file);
    expect(clip.kind).toBe('session');
    expect(startedAt).toBeAbout(start.tappedAt);
    expect(from).toBeAbout(start.tappedAt);
    expect(to).toBeAbout(tappedAt);
    await player.sees({ recording: false, recordingStartedAt: null });
  });
});

test('a recording made in OBS reaches the phone as OBS wrote it', async ({
  obs,
  player,
}) => {
  await obs.client.call('StartRecord');
  await player.sees({ recording: true });
  await sleep(2500);
  const { outputPath } = await obs.client.call('StopRecord');

  const [clip] = await player.seesClips(1);
  expect(clip).toMatchObject({
    kind: 'session',
    requestId: null,
    sizeBytes: (await probe(outputPath)).sizeBytes,
  });
  expect(obs.files()).toEqual([outputPath]);
});

test('a recording cut short by a crash is listed once OBS is back', async ({
  obs,
  player,
}) => {
  await player.command('record.start');
  await sleep(3500);
  await obs.kill();
  await player.sees({ recording: false });
  await obs.open();

  const [clip] = await player.seesClips(1);
  expect(clip.kind).toBe('session');
  expect((await probe(player.fileOf(clip))).durationMs).toBeGreaterThan(500);
});

test.describe('with keyframes far apart', () => {
  test.use({
    obsOptions: {
      profile: { SimpleOutput: { x264Settings: 'keyint=250 scenecut=0' } },
    },
  });

  test('a recording that holds no footage fails', async ({ phone, player }) => {
    await player.command('record.start');
    const { id } = await player.command('record.stop');

    expect((await phone.outcome(id)).type).toBe('clip.failed');
    expect(phone.clips()).toEqual([]);
  });
});

test.describe('with an encoder of its own', () => {
  test.use({
    obsOptions: { profile: { SimpleOutput: { RecQuality: 'Small' } } },
  });

  test('a pause stops the timer and refuses replays until it ends', async ({
    obs,
    phone,
    player,
  }) => {
    const elapsed = ({ now, recordingStartedAt }) =>
      Date.parse(now) - Date.parse(recordingStartedAt);
    await player.command('record.start');
    await obs.untilBuffered(2);
    await obs.client.call('PauseRecord');
    await player.seesWarnings('recording-paused');
    await player.isRefused('recording-paused', 'replay.save');
    const before = elapsed(phone.status());
    await sleep(1000);
    expect(elapsed(phone.status())).toBeAbout(before, 300);

    await obs.client.call('ResumeRecord');
    await player.seesWarnings();
    await player.save();
    await player.sees({ memLimitMB: 512 });
  });
});
