import { setTimeout as sleep } from 'node:timers/promises';
import { uniq } from 'es-toolkit';
import { execa } from 'execa';
import { expect, test } from './fixtures';
import { MONITORS } from './rig/desk';
import { probe, readCounter } from './rig/footage';
import { freePort } from './rig/obs';
import { eventually, launch } from './rig/processes';

async function monitorsShown(player) {
  await sleep(1800);
  const frames = await readCounter((await player.save(1)).file);
  return uniq(frames.map(({ monitor }) => monitor));
}

const displayNamed = (phone, name) =>
  eventually(name, () =>
    phone.status().displays.find(display => display.name === name),
  );

test('the clip shows the display that was chosen', async ({
  desk,
  obs,
  phone,
  player,
}) => {
  const left = await displayNamed(phone, 'Screen left');
  const right = await displayNamed(phone, 'Screen right');
  expect(right).toMatchObject({ width: desk.width, height: desk.height });
  expect(await monitorsShown(player)).toEqual([MONITORS.left]);

  await player.isRefused('one-display', 'display.set', {
    ids: [left.id, right.id],
  });
  await player.command('display.set', { ids: [right.id] });
  await player.sees({ activeDisplayIds: [right.id] });
  expect(await monitorsShown(player)).toEqual([MONITORS.right]);

  await obs.client.call('SetInputSettings', {
    inputName: 'Screen',
    inputSettings: { screen: MONITORS.left },
  });
  await player.sees({ activeDisplayIds: [left.id] });
});

test('a scene with a capture for each display switches between them', async ({
  obs,
  phone,
  player,
}) => {
  await obs.client.call('CreateScene', { sceneName: 'Nested' });
  await obs.client.call('CreateInput', {
    sceneName: 'Nested',
    inputName: 'Second screen',
    inputKind: 'xshm_input',
    inputSettings: { screen: MONITORS.right },
  });
  await obs.client.call('CreateSceneItem', {
    sceneName: 'Game',
    sourceName: 'Nested',
  });
  const second = await displayNamed(phone, 'Second screen');
  const first = await displayNamed(phone, 'Screen');

  await player.command('display.set', { ids: [first.id] });
  expect(await monitorsShown(player)).toEqual([MONITORS.left]);
  await player.command('display.set', { ids: [second.id] });
  expect(await monitorsShown(player)).toEqual([MONITORS.right]);
  await player.sees({ activeDisplayIds: [second.id] });
});

test('a profile takes effect and the buffer runs again; the active one changes nothing', async ({
  desk,
  obs,
  player,
}) => {
  await obs.untilBuffered(2);
  await player.command('profile.apply', { id: 'Gaming' });
  const before = await player.save();
  expect(before.clip.durationMs).toBeGreaterThan(1900);
  expect((await probe(before.file)).width).toBe(desk.width);

  await player.command('profile.apply', { id: 'Small' });
  await player.sees({ activeProfileId: 'Small', warnings: [] });
  await obs.untilBuffered(1);
  expect((await probe((await player.save()).file)).width).toBe(desk.width / 2);
});

test('profile and buffer length wait until recording and streaming have stopped', async ({
  obs,
  companion,
  player,
}) => {
  const keepTwoMinutes = () => companion.act('settings', { keptMinutes: '2' });
  const isStreaming = async () =>
    (await obs.client.call('GetStreamStatus')).outputActive;

  await player.command('record.start');
  await player.isRefused('recording', 'profile.apply', { id: 'Small' });
  expect(await keepTwoMinutes()).toMatch(/Stop recording/);
  await sleep(1500);
  await player.saved(await player.command('record.stop'));

  const port = await freePort();
  const server = `rtmp://127.0.0.1:${port}/live`;
  const ingest = launch(
    'ffmpeg',
    `-listen 1 -i ${server}/key -c copy -f null -`.split(' '),
  );
  await eventually(
    'the ingest',
    async () => (await execa`ss -Hltn sport = ${port}`).stdout,
  );
  await obs.client.call('SetStreamServiceSettings', {
    streamServiceType: 'rtmp_custom',
    streamServiceSettings: { server, key: 'key' },
  });
  await obs.client.call('StartStream');
  await expect.poll(isStreaming).toBe(true);
  await player.isRefused('streaming', 'profile.apply', { id: 'Small' });
  expect(await keepTwoMinutes()).toMatch(/Stop streaming/);
  await player.sees({ activeProfileId: 'Gaming', maxExtendedSec: 300 });
  await obs.client.call('StopStream');
  await expect.poll(isStreaming).toBe(false);
  await ingest.kill();

  expect(await keepTwoMinutes()).toBeNull();
  await player.sees({ maxExtendedSec: 120, warnings: [] });
});

test('a larger monitor is fitted into the picture, not cropped', async ({
  desk,
  obs,
  phone,
  player,
}) => {
  const { id } = await displayNamed(phone, 'Screen Desk');
  await player.command('display.set', { ids: [id] });

  const { sceneItemTransform } = await obs.client.call(
    'GetSceneItemTransform',
    { sceneName: 'Game', sceneItemId: 1 },
  );
  expect(sceneItemTransform).toMatchObject({
    boundsType: 'OBS_BOUNDS_SCALE_INNER',
    boundsWidth: desk.width,
    boundsHeight: desk.height,
  });
});
