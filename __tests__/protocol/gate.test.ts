import { eventually } from '@/__tests__/support/cleanup';
import { openRawSocket, startGate } from '@/__tests__/support/servers';
import {
  connectTestPhone,
  openTestPhone,
  requestPairing,
} from '@/__tests__/support/test-phone';
import { LIMITS } from '@/protocol/limits';

test('answers `info` in clear', async () => {
  const socket = await openRawSocket((await startGate()).port);
  socket.send({ id: 'a', type: 'info' });
  await eventually(() =>
    expect(socket.heard).toEqual([
      {
        id: 'a',
        type: 'info',
        payload: { id: 'computer-1', name: 'Study PC', ver: '2.2.0', sec: '1' },
      },
    ]),
  );
});

test('closes on anything else in clear, even a good token', async () => {
  const computer = await startGate();
  const { token } = await computer.pair();
  for (const frame of [
    { type: 'auth', payload: { token } },
    { type: 'pair.request', payload: { deviceName: 'Phone' } },
    { id: '1', type: 'replay.save', payload: {} },
    { type: 'noise.pair', payload: { data: 'AAAA' } },
    {
      type: 'noise.pair',
      payload: { data: Buffer.alloc(32).toString('base64') },
    },
    '{',
  ]) {
    const socket = await openRawSocket(computer.port);
    socket.send(frame);
    expect(await socket.closeCode).toBe(1008);
    expect(socket.heard).toEqual([]);
  }
});

test('stores a phone only once it is allowed, and never its token', async () => {
  const computer = await startGate();
  const phone = await requestPairing({
    port: computer.port,
    deviceName: ' Zoë’s 📱 ',
  });
  expect(computer.store.phones).toEqual([]);
  computer.allow();
  const { token } = await phone.result();
  expect(computer.store.phones).toMatchObject([
    { name: 'Zoë’s 📱', revoked: false },
  ]);
  expect(JSON.stringify(computer.store)).not.toContain(token);
});

test('greets a phone with status, then theme, then clips', async () => {
  const computer = await startGate();
  const phone = await connectTestPhone({
    port: computer.port,
    token: (await computer.pair()).token,
  });
  expect(phone.messages.slice(0, 3).map(({ type }) => type)).toEqual([
    'status',
    'theme',
    'clips',
  ]);
});

test('declining stores nothing', async () => {
  const { port, gate, store } = await startGate();
  const phone = await requestPairing({ port });
  gate.answer(gate.prompt().id, false);
  expect(await phone.result()).toEqual({ allowed: false });
  expect(store.phones).toEqual([]);
});

test('a click meant for a cancelled prompt does not approve the next one', async () => {
  const { port, gate, store } = await startGate();
  const first = await requestPairing({ port });
  const cancelled = gate.prompt();
  first.close();
  await eventually(() => expect(gate.prompt()).toBeNull());
  await requestPairing({ port });
  expect(gate.answer(cancelled.id, true)).toBe(false);
  expect(store.phones).toEqual([]);
});

test('shows one prompt at a time, and reveals nothing to the second phone', async () => {
  const { port, gate } = await startGate();
  const first = await requestPairing({ port });
  const second = await requestPairing({ port });
  expect(second.messages).toMatchObject([
    {
      type: 'pair.result',
      payload: {
        allowed: false,
        reason: expect.stringContaining('Another phone'),
      },
    },
  ]);
  await second.closed;
  expect(gate.prompt().code).toBe(first.code);
});

test('counts cancelled attempts, and stops at five a minute', async () => {
  const { port, gate } = await startGate();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    const phone = await requestPairing({ port });
    expect(phone.code).toMatch(/^\d{6}$/);
    phone.close();
    await eventually(() => expect(gate.prompt()).toBeNull());
  }
  const sixth = await requestPairing({ port });
  expect(sixth.code).toBeUndefined();
  expect((await sixth.result()).reason).toContain('Too many');
});

test('gives no token for a pairing that it could not store, yet still lets paired phones in', async () => {
  const computer = await startGate();
  const { token } = await computer.pair();
  computer.phones.write = () => {
    throw new Error('ENOSPC');
  };
  await expect(computer.pair()).rejects.toThrow("couldn't store");
  expect(
    (await connectTestPhone({ port: computer.port, token })).status().recording,
  ).toBe(false);
});

test('revoking tells the phone at once, and again on each later try', async () => {
  const computer = await startGate();
  const [revoked, other] = [await computer.pair(), await computer.pair()];
  computer.gate.revoke(computer.store.phones[0].id);
  await revoked.closed;
  expect(revoked.messages.at(-1).type).toBe('auth.denied');

  const again = await openTestPhone({
    port: computer.port,
    token: revoked.token,
  });
  again.send('auth', { token: revoked.token });
  await again.closed;
  expect(again.messages.map(({ type }) => type)).toEqual(['auth.denied']);
  expect((await other.request('replay.save')).ok).toBe(true);
});

test('`pair.forget` revokes the phone that sent it', async () => {
  const computer = await startGate();
  const phone = await computer.pair();
  expect((await phone.request('pair.forget')).ok).toBe(true);
  await phone.closed;
  expect(computer.store.phones).toMatchObject([{ revoked: true }]);
});

test('turns away a crowd, drops sockets that never authenticate, and keeps paired phones', async () => {
  const computer = await startGate();
  const phone = await computer.pair();
  const idle = [];
  for (let count = 0; count < LIMITS.socketsBeforeAuthPerAddress; count += 1) {
    idle.push(await openRawSocket(computer.port));
  }
  expect(await (await openRawSocket(computer.port)).closeCode).toBe(1013);
  expect(
    new Set(await Promise.all(idle.map(socket => socket.closeCode))),
  ).toEqual(new Set([1008]));
  expect((await phone.request('replay.save')).ok).toBe(true);
});
