// A computer played by the test, in virtual time, for rules about order and duration.
import { jest } from '@jest/globals';
import { diskWith } from '@/__tests__/support/disk';
import { launchRemote } from '@/__tests__/support/remote';
import { createTransport } from '@/protocol/wire';

export const STATUS = {
  bufferFilledSec: 12,
  bufferLengthSec: 30,
  maxExtendedSec: 600,
  memUsedMB: 200,
  memLimitMB: 1024,
  recording: false,
  recordingStartedAt: null,
  micOn: true,
  systemAudioOn: true,
  displays: [{ id: 'd1', name: 'Main', width: 1920, height: 1080 }],
  activeDisplayIds: ['d1'],
  profiles: [{ id: 'p1', name: 'Balanced' }],
  activeProfileId: 'p1',
};

export const GAME = {
  id: 'game',
  name: 'Game',
  kind: 'app',
  volume: 80,
  muted: false,
};

export const THEME = {
  atmosphere: 'ember',
  accent: '#FFE14D',
  gradientFrom: '#112233',
  gradientTo: '#445566',
  glassStyle: 'tinted',
};

export const clip = (id, fields) => ({
  id,
  title: 'Replay',
  kind: 'quick',
  durationMs: 29_700,
  sizeBytes: 9_000_000,
  savedAt: '2027-01-07T20:00:00Z',
  thumbnailJpegBase64: null,
  state: 'saved',
  ...fields,
});

export const record = (fields, txt) => ({
  instance: 'Study PC',
  hosts: ['127.0.0.1'],
  port: 47800,
  ...fields,
  txt: { id: 'pc', name: 'Study PC', ver: '2.2.0', ...txt },
});

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Launches a phone, paired in clear unless given a disk, whose sockets the test answers. */
export async function launchScripted({
  disk = diskWith({ id: 'pc' }),
  // By then discovery's head start is over, and the first socket has been made.
  afterMs = 600,
  ...options
} = {}) {
  const sockets = [];
  const dial = endpoint =>
    createTransport(({ opened, deliver, end }) => {
      const socket = {
        ...endpoint,
        at: performance.now(),
        sent: [],
        closed: false,
        opened,
        deliver,
        end,
      };
      sockets.push(socket);
      return {
        send: text => socket.sent.push(JSON.parse(text)),
        close: () => (socket.closed = true),
      };
    });
  const remote = await launchRemote({
    ...options,
    disk,
    createTransport: dial,
  });
  await pass(afterMs);
  let status = STATUS;

  const computer = {
    sockets,
    sent: type =>
      sockets
        .flatMap(socket => socket.sent)
        .filter(message => message.type === type),
    emit(type, payload, id) {
      sockets.at(-1).deliver(JSON.stringify({ id, type, payload }));
      return pass();
    },
    tick: fields =>
      computer.emit('status', (status = { ...status, ...fields })),
    open() {
      sockets.at(-1).opened();
      return pass();
    },
    drop() {
      sockets.at(-1).end();
      return pass();
    },
    async connect(fields) {
      await computer.open();
      await computer.tick(fields);
    },
    answer: (type = 'ack', payload = { ok: true }) =>
      computer.emit(type, payload, sockets.at(-1).sent.at(-1).id),
    /** Lets time pass with the link alive. */
    async run(ms) {
      for (let left = ms; left > 0; left -= 1000) {
        await pass(Math.min(left, 1000));
        await computer.tick();
      }
    },
  };
  return { remote, computer };
}

export async function launchConnected(fields, options) {
  const rig = await launchScripted(options);
  await rig.computer.connect(fields);
  await rig.computer.emit('clips', { list: [] });
  return rig;
}
