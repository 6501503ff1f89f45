import { setTimeout as sleep } from 'node:timers/promises';
import { expect, playerWith, test } from './fixtures';
import { readTones } from './rig/footage';
import { eventually } from './rig/processes';

const AUDIBLE_DB = -50;

async function listen(player) {
  await sleep(1500);
  return readTones((await player.save(1)).file);
}

const audible = tones =>
  Object.keys(tones).filter(name => tones[name] > AUDIBLE_DB);

const sourceNamed = (phone, name) =>
  eventually(name, () =>
    phone.status().audioSources.find(source => source.name === name),
  );

test('a muted tone is absent from the clip, and half volume is −6 dB', async ({
  phone,
  player,
}) => {
  const full = await listen(player);
  expect(audible(full)).toEqual(['system', 'mic', 'headset']);

  const { id: sourceId } = await sourceNamed(phone, 'Desktop Audio');
  await player.command('audio.mic', { on: false });
  await player.command('audio.set', { sourceId, volume: 50 });
  const withoutMics = await listen(player);
  expect(audible(withoutMics)).toEqual(['system']);
  expect(withoutMics.system - full.system).toBeAbout(-6, 0.5);
  await player.sees({ micOn: false, systemAudioOn: true });

  await player.command('audio.mic', { on: true });
  await player.command('audio.system', { on: false });
  expect(audible(await listen(player))).toEqual(['mic', 'headset']);
  await player.sees({ micOn: true, systemAudioOn: false });
});

test('the mixer follows OBS, and a microphone muted there stays muted', async ({
  obs,
  phone,
  player,
}) => {
  const mute = (inputName, inputMuted) =>
    obs.client.call('SetInputMute', { inputName, inputMuted });
  await mute('Mic/Aux', true);
  await mute('Headset', true);
  await player.sees({ micOn: false });
  await mute('Headset', false);
  await player.sees({ micOn: true });

  await player.command('audio.mic', { on: false });
  await player.command('audio.mic', { on: true });
  await obs.client.call('SetInputName', {
    inputName: 'Headset',
    newInputName: 'Boom "2" 🎙',
  });

  expect(await sourceNamed(phone, 'Boom "2" 🎙')).toMatchObject({
    kind: 'mic',
    muted: false,
  });
  expect((await sourceNamed(phone, 'Mic/Aux')).muted).toBe(true);
  expect(phone.status().audioSources).toHaveLength(3);
});

test('an application has a row, a meter and a volume of its own while it plays', async ({
  desk,
  phone,
  player,
}) => {
  const name = 'Größe "2" $(x) 🎮';
  const app = desk.playApp(name);
  try {
    const { id: sourceId, ...row } = await sourceNamed(phone, name);
    expect(row).toEqual({
      name,
      kind: 'app',
      volume: 100,
      muted: false,
      audible: true,
    });
    await player.command('audio.levels', { on: true });
    await phone.next('audio.levels', ({ peaks }) => peaks[sourceId] > 0.02);
    const full = await listen(player);

    await player.command('audio.set', { sourceId, volume: 50 });
    const half = await listen(player);
    expect(half.app - full.app).toBeAbout(-6, 0.5);
    expect(half.system).toBeAbout(full.system, 0.5);
    expect((await sourceNamed(phone, name)).volume).toBe(50);

    await player.command('audio.set', { sourceId, muted: true });
    expect(audible(await listen(player))).toEqual(['system', 'mic', 'headset']);
  } finally {
    await app.kill();
  }
  await expect.poll(() => phone.status().audioSources).toHaveLength(3);
});

test('levels show a dead microphone, and flow only while asked for', async ({
  phone,
  player,
}) => {
  const levelCount = () =>
    phone.messages.filter(({ type }) => type === 'audio.levels').length;
  const mic = await sourceNamed(phone, 'Mic/Aux');
  const system = await sourceNamed(phone, 'Desktop Audio');
  expect(levelCount()).toBe(0);

  await player.command('audio.levels', { on: true });
  await phone.next('audio.levels', ({ peaks }) => peaks[mic.id] > 0.1);
  await player.command('audio.mic', { on: false });
  await phone.next(
    'audio.levels',
    ({ peaks }) => peaks[mic.id] === 0 && peaks[system.id] > 0.1,
  );

  await player.command('audio.levels', { on: false });
  const count = levelCount();
  await phone.next('status');
  await phone.next('status');
  expect(levelCount()).toBe(count);
});

test('Mic on brings back only what was live, also after a restart', async ({
  obs,
  companion,
  phone,
  player,
}) => {
  const liveMics = from =>
    from
      .status()
      .audioSources.filter(({ kind, muted }) => kind === 'mic' && !muted)
      .map(({ name }) => name);
  const setMuted = async (name, muted) =>
    player.command('audio.set', {
      sourceId: (await sourceNamed(phone, name)).id,
      muted,
    });
  await setMuted('Headset', true);
  await setMuted('Mic/Aux', true);
  await player.command('audio.mic', { on: true });
  await expect.poll(() => liveMics(phone)).toEqual(['Mic/Aux']);

  await setMuted('Headset', false);
  await setMuted('Mic/Aux', true);
  await player.command('audio.mic', { on: false });
  await companion.kill();
  await companion.open();
  const returned = await companion.connect(phone.token);
  await playerWith(returned, obs).command('audio.mic', { on: true });
  await expect.poll(() => liveMics(returned)).toEqual(['Headset']);
});
