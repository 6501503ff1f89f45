import { once } from 'node:events';
import os from 'node:os';
import { jest } from '@jest/globals';
import { WebSocket } from 'ws';
import {
  cleanUp,
  onCleanUp,
  until,
} from '@/__tests__/desktop/support/test-companion';
import { openSocketServer } from '@/desktop/network/socket-server.service';
import { LIMITS } from '@/protocol/limits';

afterEach(cleanUp);

/** The server in front of a gate that echoes. */
async function startServer(patience) {
  const wires = new Set();
  const server = await openSocketServer({
    computerId: '0a1b2c3d-0000-4000-8000-000000000000',
    bindAddress: '127.0.0.1',
    port: 0,
    patience,
    gate: {
      accept(wire) {
        wires.add(wire);
        wire.onMessage(wire.send);
        wire.onClose(() => wires.delete(wire));
      },
      disconnectAll: () => wires.forEach(wire => wire.close(1001)),
    },
  });
  onCleanUp(server.close);

  async function dial(options) {
    const socket = new WebSocket(`ws://127.0.0.1:${server.port}`, options);
    onCleanUp(() => socket.terminate());
    const [[response]] = await Promise.all([
      once(socket, 'upgrade'),
      once(socket, 'open'),
    ]);
    return {
      socket,
      tcp: response.socket,
      wire: [...wires].at(-1),
      closeCode: new Promise(resolve => socket.on('close', resolve)),
      async echo(text) {
        socket.send(text);
        return String((await once(socket, 'message'))[0]);
      },
    };
  }
  return { ...server, wires, dial };
}

test('accepts an Origin that is absent, loopback or this computer', async () => {
  const { dial } = await startServer();
  const ownAddresses = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => `http://${address}:47800`);

  for (const origin of [
    undefined,
    'http://localhost:5173',
    'http://[::1]:5173',
    'http://clipperch-0a1b2c3d.local.:47800',
    `http://${os.hostname().split('.')[0].toUpperCase()}.local:47800`,
    ...ownAddresses,
  ]) {
    expect(await (await dial({ origin })).echo('hello')).toBe('hello');
  }
});

test.each([
  'https://site.example',
  'http://localhost.site.example',
  'http://127.0.0.1.site.example',
  'http://some-other-computer.local',
  'http://192.168.254.253',
  'null',
])('refuses the Origin %s, even when Host matches it', async origin => {
  const { dial, wires } = await startServer();
  const headers = { Host: origin.replace(/^.*\/\//, '') };

  await expect(dial({ origin, headers })).rejects.toThrow('403');
  expect(wires.size).toBe(0);
});

test('takes the largest encrypted command, and refuses a byte more', async () => {
  const phone = await (await startServer()).dial();
  const largest = 'x'.repeat(LIMITS.commandChars * 5);

  expect(await phone.echo(largest)).toHaveLength(largest.length);
  phone.socket.send(`${largest}x`);
  expect(await phone.closeCode).toBe(1009);
});

test.each([
  ['a binary frame', 1003, ({ socket }) => socket.send(Buffer.from('{}'))],
  [
    'text that is not UTF-8',
    1007,
    ({ socket }) => socket.send(Buffer.from([0xff]), { binary: false }),
  ],
  ['bytes that are no frame', 1002, ({ tcp }) => tcp.write('nonsense')],
  ['a reset', 1006, ({ tcp }) => tcp.resetAndDestroy()],
])(
  '%s ends that socket alone, with code %i',
  async (_name, code, misbehave) => {
    const { dial, wires } = await startServer();
    const bystander = await dial();
    const phone = await dial();

    misbehave(phone);

    expect(await phone.closeCode).toBe(code);
    await until(() => wires.size === 1);
    expect(await bystander.echo('still here')).toBe('still here');
  },
);

test('a fault while handling a message is logged and ends only its socket', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  onCleanUp(() => log.mockRestore());
  const phone = await (await startServer()).dial();
  phone.wire.onMessage(JSON.parse);

  phone.socket.send('{');

  expect(await phone.closeCode).toBe(1011);
  expect(log).toHaveBeenCalledTimes(1);
});

test('drops a phone that answers no ping, and keeps one that does', async () => {
  const { dial } = await startServer({ pingMs: 400 });
  const awake = await dial();
  const asleep = await dial({ autoPong: false });

  expect(await asleep.closeCode).toBe(1001);
  expect(await awake.echo('still here')).toBe('still here');
});

test('drops a phone that has stopped reading, rather than buffer for it', async () => {
  const { dial, wires } = await startServer({ unsentBytes: 2 ** 20 });
  const phone = await dial();
  phone.socket.pause();

  const megabyte = 'x'.repeat(2 ** 20);
  for (let sent = 0; sent < 64; sent += 1) {
    phone.wire.send(megabyte);
  }

  expect(wires.size).toBe(0);
});

test('closing tells phones so, and does not wait for a silent one', async () => {
  const { dial, close } = await startServer();
  const phone = await dial();
  (await dial()).socket.pause();

  await close();

  expect(await phone.closeCode).toBe(1001);
});

test('tells a browser that the address is right', async () => {
  const { port } = await startServer();
  const response = await fetch(`http://127.0.0.1:${port}/`);

  expect(response.status).toBe(426);
  expect(await response.text()).toContain('ClipPerch is running here');
});
