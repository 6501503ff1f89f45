import { diskWith } from '@/__tests__/support/disk';
import { state } from '@/__tests__/support/remote';
import {
  launchConnected,
  launchScripted,
  pass,
  record,
} from '@/__tests__/support/scripted';

/** How long the link stays up in silence. */
async function silenceLimit() {
  const start = performance.now();
  while (state.connection.connection === 'connected') {
    await pass(100);
  }
  return Math.floor((performance.now() - start) / 1000);
}

test('starts with auth, and is connected only at the first valid status', async () => {
  const { computer } = await launchScripted();
  await computer.open();
  expect(computer.sockets[0].sent).toMatchObject([
    { type: 'auth', payload: { token: 'token' } },
  ]);
  await computer.answer();
  await computer.emit('status', { bufferFilledSec: 'full' });
  expect(state.connection).toMatchObject({
    connection: 'connecting',
    place: 'onboarding',
  });
  await computer.tick();
  expect(state.connection).toMatchObject({
    connection: 'connected',
    place: 'tabs',
  });
});

test('backs off 1, 2, 4, 8, 8 s, and starts again after an auth', async () => {
  const { computer } = await launchConnected();
  const waits = [];
  for (let failure = 0; failure < 6; failure += 1) {
    if (failure === 5) {
      await computer.connect();
    }
    await computer.drop();
    const [droppedAt, dialled] = [performance.now(), computer.sockets.length];
    while (computer.sockets.length === dialled) {
      await pass(50);
    }
    waits.push(computer.sockets.at(-1).at - droppedAt);
  }
  expect(waits).toEqual([1000, 2000, 4000, 8000, 8000, 1000]);
  expect(state.connection).toMatchObject({
    connection: 'reconnecting',
    place: 'tabs',
  });
});

test('2 s of silence is a lost link, and noise is silence', async () => {
  const { computer } = await launchConnected();
  await pass(1900);
  await computer.emit('chatter', {});
  await computer.emit('theme', { accent: 7 });
  expect(state.connection.connection).toBe('connected');
  await pass(200);
  expect(state.connection.connection).toBe('reconnecting');
  expect(computer.sockets[0].closed).toBe(true);
});

test('is more patient each time a connection stalls before `clips`, until it arrives', async () => {
  const { computer } = await launchScripted();
  const limits = [];
  for (let round = 0; round < 6; round += 1) {
    await computer.connect();
    if (round === 5) {
      await computer.emit('clips', { list: [] });
    }
    limits.push(await silenceLimit());
    await pass(1000);
  }
  expect(limits).toEqual([2, 4, 8, 16, 16, 2]);
});

test('gives up a socket that does not open in 5 s', async () => {
  const { computer } = await launchScripted();
  await pass(4900);
  expect(computer.sockets).toMatchObject([{ closed: false }]);
  await pass(1200);
  expect(computer.sockets).toMatchObject([{ closed: true }, { closed: false }]);
});

test("a new scan's echo of a known computer is no news, but an announcement right after it is", async () => {
  const { computer, remote } = await launchScripted();
  remote.announce(record());
  await pass(14_900);
  await computer.drop();
  const dialled = computer.sockets.length;
  await pass(200);
  expect(computer.sockets).toHaveLength(dialled);
  remote.announce(record());
  await pass();
  expect(computer.sockets).toHaveLength(dialled + 1);
});

test.each([0, 700, 4000, 5500, 9000, 12_500])(
  'after a night, dials within 0.5 s of discovery, %i ms into a cycle',
  async offset => {
    const { computer, remote } = await launchConnected();
    await pass(8 * 3600_000 + offset);
    const seenAt = performance.now();
    remote.announce(record());
    await pass(500);
    expect(computer.sockets.at(-1)).toMatchObject({ closed: false });
    expect(computer.sockets.at(-1).at).toBeGreaterThanOrEqual(seenAt);
  },
);

test('never dials an address that discovery shows under another id, or a public one', async () => {
  const { computer, remote } = await launchScripted({
    disk: diskWith({ id: 'pc', encrypted: true, token: 'ab'.repeat(32) }),
  });
  remote.announce(record({ instance: 'Other' }, { id: 'other' }));
  remote.announce(record({ hosts: ['203.0.113.9', 'fe80::1%wlan0'] }));
  await computer.drop();
  await pass(60_000);
  expect(computer.sockets).toHaveLength(1);
});

test('a flood ends the connection and keeps the pairing', async () => {
  const { computer } = await launchConnected();
  for (let count = 0; count < 6000; count += 1) {
    computer.sockets[0].deliver('{"type":"chatter"}');
  }
  expect(state.connection.connection).toBe('reconnecting');
  await pass(1000);
  await computer.connect();
  expect(state.connection.connection).toBe('connected');
});

test('`auth.denied` removes the token and returns to Discovery', async () => {
  const { computer, remote } = await launchScripted();
  await computer.open();
  await computer.emit('auth.denied');
  await pass(20_000);
  expect(state.connection).toMatchObject({
    connection: 'disconnected',
    place: 'onboarding',
  });
  expect([
    remote.disk.secrets.size,
    state.computers.computers.length,
    computer.sockets.length,
  ]).toEqual([0, 0, 1]);
});

test('at rest nothing is written, scanned for or changed', async () => {
  const { computer, remote } = await launchConnected({
    recording: true,
    recordingStartedAt: new Date().toISOString(),
  });
  await computer.run(6000);
  const [status, writes] = [state.status, remote.writes];
  await computer.run(60_000);
  expect(state.status).toBe(status);
  expect([remote.writes, remote.scans]).toEqual([writes, 0]);
});

test('Deck mode holds the screen only in the foreground, and connected or in the demo', async () => {
  const { computer, remote } = await launchConnected();
  const awake = [];
  for (const step of [
    () => state.settings.update({ deckMode: true }),
    () => remote.setForeground(false),
    () => remote.setForeground(true),
    computer.connect,
    computer.drop,
    state.demo.enter,
    () => state.settings.update({ deckMode: false }),
  ]) {
    await step();
    await pass();
    awake.push(remote.awake);
  }
  expect(awake).toEqual([true, false, false, true, false, true, false]);
});

test('patience ends when the computer stops answering at all', async () => {
  const { computer } = await launchScripted();
  await computer.connect();
  await silenceLimit();
  await pass(1000);
  await computer.drop();
  await pass(2000);
  await computer.connect();
  expect(await silenceLimit()).toBe(2);
});

test('a slow list ahead of the first status gets through in the end', async () => {
  const { computer } = await launchScripted();
  await computer.open();
  await pass(6100);
  await computer.open();
  await pass(6000);
  await computer.emit('clips', { list: [] });
  await pass(250);
  await computer.tick();
  expect(state.connection.connection).toBe('connected');
});
