import { jest } from '@jest/globals';
import fc from 'fast-check';
import { framesLike } from '@/__tests__/support/arbitraries';
import { diskWith } from '@/__tests__/support/disk';
import { state } from '@/__tests__/support/remote';
import {
  clip,
  GAME,
  launchConnected,
  launchScripted,
  pass,
  STATUS,
  THEME,
} from '@/__tests__/support/scripted';

function numbersIn(value) {
  if (value && typeof value === 'object') {
    return [
      ...(value instanceof Map ? value.values() : Object.values(value)),
    ].flatMap(numbersIn);
  }
  return typeof value === 'number' ? [value] : [];
}

test('arbitrary messages never crash the phone, put NaN in a store or cost the pairing', async () => {
  const now = new Date().toISOString();
  const saved = clip('a', { thumbnailJpegBase64: 'AAAA', requestId: 'r' });
  const frames = framesLike({
    status: {
      ...STATUS,
      recording: true,
      recordingStartedAt: now,
      now,
      sessionId: 's',
      audioSources: [GAME],
      features: ['clip.frames'],
      warnings: [{ code: 'c', message: 'm' }],
    },
    theme: THEME,
    clips: { list: [saved], sessionId: 's' },
    'clip.saving': { requestId: 'r', kind: 'quick' },
    'clip.saved': { clip: saved, requestId: 'r' },
    'clip.failed': { reason: 'Disk full', requestId: 'r' },
    'clip.removed': { id: 'a' },
    'audio.levels': { peaks: { game: 0.5 } },
    'pair.result': { allowed: true, token: 'other' },
    ack: { ok: true },
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(frames, { minLength: 10, maxLength: 30 }),
      async texts => {
        const { computer, remote } = await launchConnected();
        for (const text of texts) {
          computer.sockets[0].deliver(text);
          expect(
            numbersIn([
              state.status,
              state.clips,
              state.mixer,
              state.saves,
            ]).every(Number.isFinite),
          ).toBe(true);
          expect(
            [state.status.bufferFilledSec, state.status.memLimitMB].every(
              amount => amount >= 0,
            ),
          ).toBe(true);
          expect([...state.clips.ids].sort()).toEqual(
            [...state.clips.byId.keys()].sort(),
          );
          expect(state.appearance.theme.accent).toMatch(/^#[0-9A-F]{6}$/);
        }
        expect(remote.toasts.join()).not.toMatch(/NaN:|undefined/);
        expect(remote.disk.secrets).toEqual(diskWith({ id: 'pc' }).secrets);
        expect(state.connection.connection).toBe('connected');
      },
    ),
  );
});

test('in any order of events: one socket, no stuck button, no success without `clip.saved`', async () => {
  const say = (socket, type, payload, id) =>
    socket?.deliver(JSON.stringify({ id, type, payload }));
  const record = {
    instance: 'A',
    hosts: ['127.0.0.1'],
    port: 1,
    txt: { id: 'a', name: 'A', ver: '2.2' },
  };
  const candidate = {
    id: 'c',
    name: 'C',
    version: '2.0',
    encrypted: false,
    endpoints: [{ host: '127.0.0.1', port: 3 }],
  };
  const moves = {
    open: ({ socket }) => socket?.opened(),
    close: ({ socket }) => socket?.end(),
    status: ({ socket }) => say(socket, 'status', STATUS),
    ack: ({ socket }) =>
      say(socket, 'ack', { ok: true }, socket?.sent.at(-1)?.id),
    refuse: ({ socket }) => say(socket, 'error', {}, socket?.sent.at(-1)?.id),
    saving: ({ socket }) => say(socket, 'clip.saving'),
    failed: ({ socket }) => say(socket, 'clip.failed', { reason: 'No' }),
    listed: ({ socket }) =>
      say(socket, 'clips', { list: [clip(`${socket?.port}-old`)] }),
    saved({ socket, truth }) {
      truth.saved += socket && !socket.closed ? 1 : 0;
      say(socket, 'clip.saved', {
        clip: clip(`${socket?.port}-${truth.saved}`),
      });
    },
    connect: ({ computer }) => computer.connect(),
    quick: () => [state.saves.quickReplay()],
    stop: () => [state.saves.stopRecording()],
    mic: () => [state.status.setMic(false)],
    volume: () => state.mixer.setVolume('game', 5),
    background: ({ remote }) => remote.setForeground(false),
    foreground: ({ remote }) => remote.setForeground(true),
    wifiOff: ({ remote }) => remote.setWifi(false),
    wifiOn: ({ remote }) => remote.setWifi(true),
    announce: ({ remote }) => remote.announce(record),
    switchToA: () => state.pairing.attempt ?? [state.connection.connect('a')],
    switchToB: () => state.pairing.attempt ?? [state.connection.connect('b')],
    pair: () => state.pairing.start(candidate),
    allow: ({ socket }) =>
      say(socket, 'pair.result', { allowed: true, token: 't' }),
    cancel: () => state.pairing.cancel(),
  };
  const step = fc.record({
    // Half of the moves are those of ordinary use, or the link would seldom be up.
    move: fc.oneof(
      fc.constantFrom(...Object.keys(moves)),
      fc.constantFrom('connect', 'foreground', 'quick', 'ack', 'saved'),
    ),
    // Older sockets go on speaking, as abandoned ones do.
    age: fc.constantFrom(1, 1, 1, 2, 3),
    pause: fc.constantFrom(null, 0, 0, 300, 1100, 3100),
  });
  let successes = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 20, maxLength: 60 }),
      async steps => {
        const rig = await launchScripted({
          disk: diskWith({ id: 'a', port: 1 }, { id: 'b', port: 2 }),
        });
        const { remote, computer } = rig;
        const live = () => computer.sockets.filter(socket => !socket.closed);
        const truth = { saved: 0 };
        for (const { move, age, pause } of steps) {
          await moves[move]({
            ...rig,
            truth,
            socket: computer.sockets.at(-age),
          });
          if (pause !== null) {
            await pass(pause);
          }
          expect(live().length).toBeLessThanOrEqual(1);
          expect(
            remote.haptics.filter(tone => tone === 'success').length,
          ).toBeLessThanOrEqual(truth.saved);
          expect(
            state.connection.connection === 'connected'
              ? live().length
              : state.pending.controls.length + 1,
          ).toBe(1);
          const port = state.computers.computers.find(
            ({ id }) => id === state.connection.computerId,
          )?.port;
          expect(
            state.clips.ids.filter(id => !id.startsWith(`${port}-`)),
          ).toEqual([]);
        }
        successes += remote.haptics.filter(tone => tone === 'success').length;

        await pass(17_000);
        expect([state.pending.controls, state.mixer.wanted.size]).toEqual([
          [],
          0,
        ]);
        expect(state.connection.connection).not.toBe('connected');
        expect(
          state.saves.saves.filter(save =>
            ['sent', 'saving'].includes(save.state),
          ),
        ).toEqual([]);
        remote.quit();
        await pass();
        expect([live().length, jest.getTimerCount()]).toEqual([0, 0]);
      },
    ),
    { numRuns: 200 },
  );
  expect(successes).toBeGreaterThan(10);
});
