// What homes do to a link, over real sockets.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { WebSocket } from 'ws';
import { afterTest, eventually, sleep } from '@/__tests__/support/cleanup';
import {
  askToPair,
  connection,
  launchPaired,
  pairWith,
} from '@/__tests__/support/paired';
import { diskWith } from '@/__tests__/support/disk';
import { launchRemote, state } from '@/__tests__/support/remote';
import {
  startGate,
  startRelay,
  startServer,
} from '@/__tests__/support/servers';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { useConnection } from '@/src/store/useConnection';

const tickOn = fields => socket => {
  const tick = () =>
    socket.send(
      JSON.stringify({
        type: 'status',
        payload: { micOn: true, ...fields?.() },
      }),
    );
  socket.once('message', () => {
    const timer = setInterval(tick, 50);
    socket.on('close', () => clearInterval(timer));
  });
};

test('a computer that goes silent is noticed, and everything is resynchronised when it is back', async () => {
  const computer = await startGate();
  const relay = await startRelay(computer.port);
  const remote = await launchRemote();
  await pairWith(remote, computer, { port: relay.port });

  relay.down = () => [];
  await connection('reconnecting');
  computer.host.setTheme(THEME_PRESETS.tide);
  await computer.engine.commands['audio.mic']({ on: false }, 'a');
  await computer.engine.commands['replay.save']({}, 'b');
  await eventually(() => expect(computer.engine.clips()).toHaveLength(1));

  relay.down = frame => [frame];
  remote.announce({ ...computer.announcement, port: relay.port });
  await eventually(() => expect(state.clips.ids).toHaveLength(1));
  expect([
    state.connection.connection,
    state.status.micOn,
    state.appearance.theme.atmosphere,
  ]).toEqual(['connected', false, 'tide']);
  expect(remote.haptics).toEqual([]);
});

test('an encrypted pairing follows its computer to a new address, and stores it only after auth', async () => {
  const { computer, remote } = await launchPaired();
  computer.stop();
  const stranger = await startServer(socket => socket.close());
  remote.announce({ ...computer.announcement, port: stranger.port });
  await eventually(() => expect(stranger.accepted()).toBeGreaterThan(0));
  expect(state.computers.computers[0].port).toBe(computer.port);

  const moved = await startGate({ store: computer.store, name: 'Den PC' });
  remote.announce(moved.announcement);
  await eventually(() =>
    expect(state.computers.computers[0]).toMatchObject({
      port: moved.port,
      name: 'Den PC',
    }),
  );
  expect(state.connection).toMatchObject({
    connection: 'connected',
    newAddresses: [],
    needsPairing: false,
  });
});

test('an unencrypted pairing asks once before its token goes to a new address', async () => {
  const [old, refused, trusted] = [
    await startServer(),
    await startServer(tickOn()),
    await startServer(tickOn()),
  ];
  old.stop();
  const remote = await launchRemote({
    disk: diskWith({ id: 'pc', port: old.port }),
  });
  const announce = ({ port }) =>
    remote.announce({
      instance: 'PC',
      hosts: ['127.0.0.1'],
      port,
      txt: { id: 'pc', name: 'PC', ver: '2.0' },
    });

  announce(refused);
  await eventually(() =>
    expect(state.connection.newAddresses).toEqual([
      { host: '127.0.0.1', port: refused.port },
    ]),
  );
  state.connection.answerNewAddress(false);
  await sleep(800);
  announce(refused);
  expect(state.connection.newAddresses).toEqual([]);

  announce(trusted);
  await sleep(100);
  expect(trusted.accepted()).toBe(0);
  state.connection.answerNewAddress(true);
  await connection('connected');
  expect(refused.accepted()).toBe(0);
});

test('a first address that never answers does not hold up the second', async () => {
  const computer = await startGate();
  const swallowed = [];
  const blackHole = createServer(socket =>
    swallowed.push(socket.resume().on('error', () => {})),
  );
  await once(blackHole.listen(computer.port, '127.0.0.2'), 'listening');
  afterTest(() => blackHole.close());

  await pairWith(await launchRemote(), computer, {
    hosts: ['127.0.0.2', '127.0.0.1'],
  });
  expect(state.computers.computers[0].host).toBe('127.0.0.1');
  await eventually(() =>
    expect(swallowed.map(socket => socket.destroyed)).toEqual([true]),
  );
});

test('a socket that opens after it was abandoned is closed unused, and its close harms nothing', async () => {
  // As on Android, where closing a socket that is still connecting does nothing.
  globalThis.WebSocket = class extends WebSocket {
    close(code) {
      return this.readyState === WebSocket.CONNECTING || super.close(code);
    }
  };
  afterTest(() => (globalThis.WebSocket = WebSocket));
  const held = [];
  const verifyClient = (_info, admit) =>
    held.length === 0 ? held.push(admit) : admit(true);
  const server = await startServer(tickOn(), { verifyClient });
  const remote = await launchRemote({
    disk: diskWith({ id: 'pc', port: server.port }),
  });
  await eventually(() => expect(held).toHaveLength(1));
  remote.setWifi(true);
  await connection('connected');

  const changes = [];
  afterTest(useConnection.subscribe(next => changes.push(next.connection)));
  held[0](true);
  await eventually(() =>
    expect([server.accepted(), server.sockets.size]).toEqual([2, 1]),
  );
  expect(server.frames).toHaveLength(1);
  expect(changes).not.toContain('reconnecting');
});

test('the link closes in the background and comes back in the foreground, as it does with Wi-Fi', async () => {
  const { computer, remote } = await launchPaired();
  remote.setForeground(false);
  await eventually(() => expect(computer.sockets.size).toBe(0));
  await sleep(1200);
  expect([computer.accepted(), remote.scans]).toEqual([1, 0]);
  remote.setForeground(true);
  await connection('connected');

  remote.setWifi(false);
  expect(state.connection.connection).toBe('reconnecting');
  remote.setWifi(true);
  await connection('connected');
});

test('a drop during pairing stores nothing, and Retry works', async () => {
  const [computer, remote] = [await startGate(), await launchRemote()];
  await askToPair(remote, computer);
  computer.drop();
  await eventually(() =>
    expect([state.pairing.attempt.stage, computer.gate.prompt()]).toEqual([
      'lost',
      null,
    ]),
  );
  expect([remote.disk.secrets.size, computer.store.phones]).toEqual([0, []]);

  state.pairing.retry();
  await eventually(computer.allow);
  await connection('connected');
});

test('a save whose link drops is unconfirmed until the computer settles it', async () => {
  const { computer } = await launchPaired();
  await state.saves.extendedReplay(60);
  computer.drop();
  await eventually(() =>
    expect(state.saves.saves).toMatchObject([{ state: 'unconfirmed' }]),
  );
  await eventually(() =>
    expect([state.saves.saves, state.clips.ids.length]).toEqual([[], 1]),
  );
  expect(computer.carriedOut).toEqual(['replay.save']);
});

test('after switching computers with commands in flight, nothing of one shows under the other', async () => {
  const { computer: second, remote } = await launchPaired();
  const first = await startGate({ id: 'computer-2', name: 'Den PC' });
  first.host.setTheme(THEME_PRESETS.ember);
  first.commands['audio.mic'] = () => new Promise(() => {});
  await pairWith(remote, first);

  void state.status.setMic(false);
  void state.saves.quickReplay();
  await state.connection.connect(second.id);
  await eventually(() => expect(first.engine.clips()).toHaveLength(1));
  await connection('connected');
  expect([
    state.clips.ids,
    state.saves.saves,
    state.pending.controls,
    remote.toasts,
    remote.haptics,
  ]).toEqual([[], [], [], [], []]);
  expect([
    state.status.micOn,
    state.appearance.theme.atmosphere,
    first.sockets.size,
  ]).toEqual([true, 'daylight', 0]);
});

test("the timer is right when the phone's clock is minutes from the computer's", async () => {
  const ahead = ms => new Date(Date.now() + 7 * 60_000 + ms).toISOString();
  const [recordingStartedAt, began] = [
    ahead(-90_000),
    performance.now() - 90_000,
  ];
  const server = await startServer(
    tickOn(() => ({ recording: true, recordingStartedAt, now: ahead(0) })),
  );
  await launchRemote({ disk: diskWith({ id: 'pc', port: server.port }) });
  await eventually(() =>
    expect(Math.abs(state.status.recordingSince - began)).toBeLessThan(1000),
  );
});

test('1,000 drops and returns leave no timer, listener or socket behind', async () => {
  const { computer, remote } = await launchPaired();
  const reaches = wanted =>
    new Promise(resolve => {
      const stop = useConnection.subscribe(
        next => next.connection === wanted && resolve(stop()),
      );
    });
  async function cycle() {
    computer.drop();
    await reaches('reconnecting');
    remote.setWifi(true);
    await reaches('connected');
  }
  const held = () =>
    process.getActiveResourcesInfo().filter(kind => /Timeout|TCP/.test(kind))
      .length;
  await cycle();
  await sleep(100);
  const before = held();

  for (let count = 0; count < 1000; count += 1) {
    await cycle();
  }
  await sleep(100);
  expect(held()).toBeLessThanOrEqual(before);
  expect([computer.sockets.size, remote.scans]).toEqual([1, 1]);
  // A listener left behind at either end would repeat the command or its cue.
  await state.saves.quickReplay();
  await eventually(() => expect(state.clips.ids).toHaveLength(1));
  expect([computer.carriedOut, remote.toasts]).toEqual([
    ['replay.save'],
    ['Clip saved · 0:30'],
  ]);
}, 300_000);
