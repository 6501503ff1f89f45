// What someone between the phone and the computer can see and do.
import { eventually } from '@/__tests__/support/cleanup';
import {
  openRawSocket,
  startGate,
  startRelay,
} from '@/__tests__/support/servers';
import {
  connectTestPhone,
  openTestPhone,
  requestPairing,
} from '@/__tests__/support/test-phone';

function altered(frame) {
  const message = JSON.parse(frame);
  const bytes = Buffer.from(message.payload.data, 'base64');
  bytes[5] = (bytes[5] + 1) % 256;
  return JSON.stringify({
    ...message,
    payload: { data: bytes.toString('base64') },
  });
}

async function pairThroughRelay() {
  const computer = await startGate();
  const relay = await startRelay(computer.port);
  return { computer, relay, phone: await computer.pair(relay.port) };
}

test('a recorded pairing and connection hold no token, command or thumbnail', async () => {
  const { computer, relay, phone: first } = await pairThroughRelay();
  const phone = await connectTestPhone({
    port: relay.port,
    token: first.token,
  });
  await phone.outcome((await phone.request('replay.save')).id);
  const thumbnail = await eventually(() =>
    phone.clips()[0].thumbnailJpegBase64.slice(0, 24),
  );

  const seen = relay.recording
    .flatMap(({ frame }) => {
      const bytes = Buffer.from(JSON.parse(frame).payload.data, 'base64');
      return [frame, bytes.toString('latin1'), bytes.toString('hex')];
    })
    .join('\n');
  for (const secret of [
    first.token,
    computer.store.phones[0].key,
    'replay.save',
    'Test phone',
    'micOn',
    thumbnail,
  ]) {
    expect(seen).not.toContain(secret);
  }
});

test('a replayed frame does nothing and ends the link', async () => {
  const { computer, relay, phone } = await pairThroughRelay();
  relay.up = frame => [frame, frame];
  phone.send('replay.save');
  await phone.closed;
  expect(computer.carriedOut).toEqual(['replay.save']);
});

test('an altered frame does nothing and ends the link', async () => {
  const { computer, relay, phone } = await pairThroughRelay();
  relay.up = frame => [altered(frame)];
  phone.send('record.start');
  await phone.closed;
  expect(computer.carriedOut).toEqual([]);
});

test('reordered frames do nothing and end the link', async () => {
  const { computer, relay, phone } = await pairThroughRelay();
  const held = [];
  relay.up = frame => (held.unshift(frame) === 2 ? held : []);
  phone.send('record.start');
  phone.send('replay.save');
  await phone.closed;
  expect(computer.carriedOut).toEqual([]);
});

test('a clear command slipped into the link does nothing and ends it', async () => {
  const { computer, relay, phone } = await pairThroughRelay();
  relay.up = () => ['{"id":"1","type":"audio.mic","payload":{"on":true}}'];
  phone.send('replay.save');
  await phone.closed;
  expect(computer.carriedOut).toEqual([]);
});

test.each([
  ['altered', altered],
  ['forged in clear', () => '{"type":"auth.denied","payload":{}}'],
])('the phone hangs up on a frame that was %s', async (_how, forge) => {
  const { relay, phone } = await pairThroughRelay();
  relay.down = frame => [forge(frame)];
  await phone.closed;
  expect(new Set(phone.messages.map(({ type }) => type))).toEqual(
    new Set(['pair.code', 'pair.result', 'status', 'theme', 'clips']),
  );
});

test('a whole connection played back does nothing', async () => {
  const computer = await startGate();
  const { token } = await computer.pair();
  const relay = await startRelay(computer.port);
  await (
    await connectTestPhone({ port: relay.port, token })
  ).request('replay.save');

  const playback = await openRawSocket(computer.port);
  relay.frames.forEach(playback.send);
  expect(await playback.closeCode).toBe(1008);
  expect(playback.heard.map(({ type }) => type)).toEqual(['noise.reply']);
  expect(computer.carriedOut).toEqual(['replay.save']);
});

test('both ends show one code, unless a relay runs its own handshakes', async () => {
  const [computer, middle] = [await startGate(), await startGate()];
  const phone = await requestPairing({ port: middle.port });
  const middleAsPhone = await requestPairing({ port: computer.port });

  expect(phone.code).toMatch(/^\d{6}$/);
  expect(phone.code).toBe(middle.gate.prompt().code);
  expect(middleAsPhone.code).toBe(computer.gate.prompt().code);
  expect(phone.code).not.toBe(computer.gate.prompt().code);
});

test('the phone has no code for a nonce that the computer did not commit to', async () => {
  const phone = await requestPairing({ port: (await startGate()).port });
  expect(
    phone.transport.codeFor('11'.repeat(32), '22'.repeat(32)),
  ).toBeUndefined();
});

test.each([
  [
    'straight after the pairing handshake',
    ({ port }) => openTestPhone({ port }),
  ],
  ['while the prompt is showing', ({ port }) => requestPairing({ port })],
  [
    'before auth',
    async ({ port, pair }) =>
      openTestPhone({ port, token: (await pair()).token }),
  ],
])('no command works %s', async (_when, open) => {
  const computer = await startGate();
  const phone = await open(computer);
  phone.send('record.start');
  await phone.closed;
  expect(computer.carriedOut).toEqual([]);
  expect(phone.status()).toBeUndefined();
  expect(computer.gate.prompt()).toBeNull();
});
