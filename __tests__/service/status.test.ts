import { state } from '@/__tests__/support/remote';
import {
  clip,
  GAME,
  launchConnected,
  pass,
  STATUS,
} from '@/__tests__/support/scripted';

const shownVolume = () =>
  state.mixer.wanted.get('game') ?? state.status.audioSources[0].volume;
const elapsedSec = () =>
  Math.round((performance.now() - state.status.recordingSince) / 1000);
const inMinutes = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

test('a bad field keeps its last good value, and a bad entry costs that entry only', async () => {
  const { computer } = await launchConnected();
  await computer.tick({
    bufferFilledSec: 13,
    memUsedMB: -4,
    micOn: 'no',
    displays: [null, { id: 'x' }, ...STATUS.displays, ...STATUS.displays],
  });
  expect(state.status).toMatchObject({
    bufferFilledSec: 13,
    memUsedMB: 200,
    micOn: true,
    displays: STATUS.displays,
  });

  await computer.emit('clips', {
    list: [
      clip('a', { thumbnailJpegBase64: '<svg>' }),
      clip('b', { sizeBytes: 1e300 }),
      clip('a'),
      7,
    ],
  });
  expect([...state.clips.byId.values()]).toEqual([clip('a')]);
});

test('a switch moves at the acknowledgement, and a later status wins', async () => {
  const { computer } = await launchConnected();
  void state.status.setMic(false);
  expect(state.status.micOn).toBe(true);
  await computer.answer();
  expect(state.status.micOn).toBe(false);
  await computer.tick();
  expect(state.status.micOn).toBe(true);
});

test('a drag sends a few commands, ends on the clamped last value, and is not fought by ticks', async () => {
  const { computer } = await launchConnected({ audioSources: [GAME] });
  for (let volume = 10; volume <= 130; volume += 2) {
    state.mixer.setVolume('game', volume);
    await computer.tick();
    expect(shownVolume()).toBe(Math.min(100, volume));
    await pass(16);
    await computer.answer();
  }
  await pass(500);
  const volumes = computer
    .sent('audio.set')
    .map(({ payload }) => payload.volume);
  expect(volumes.length).toBeLessThanOrEqual(6);
  expect([volumes[0], volumes.at(-1)]).toEqual([10, 100]);
});

test('a refused volume goes back, with the reason', async () => {
  const { computer, remote } = await launchConnected({ audioSources: [GAME] });
  state.mixer.setVolume('game', 10);
  await computer.answer('ack', { ok: false, message: 'Locked' });
  expect([shownVolume(), remote.toasts]).toEqual([80, ['Locked']]);
});

test.each([-7, 7])(
  "the timer is right with the computer's clock %i minutes off",
  async skew => {
    const { computer } = await launchConnected();
    await computer.tick({
      recording: true,
      recordingStartedAt: inMinutes(skew - 1),
      now: inMinutes(skew),
    });
    await pass(1000);
    await computer.tick({ now: inMinutes(skew) });
    expect(elapsedSec()).toBe(61);
  },
);

test.each([-7, 7])(
  'so is one started here on a plain desktop that is %i minutes off',
  async skew => {
    const { computer } = await launchConnected();
    void state.status.startRecording();
    await computer.answer();
    await computer.tick({
      recording: true,
      recordingStartedAt: inMinutes(skew),
    });
    await computer.run(10_000);
    expect(elapsedSec()).toBe(10);
  },
);

test("otherwise a plain desktop's timer is now minus its start", async () => {
  const { computer } = await launchConnected();
  await computer.tick({
    recording: true,
    recordingStartedAt: inMinutes(-90),
  });
  expect(elapsedSec()).toBe(5400);
});
