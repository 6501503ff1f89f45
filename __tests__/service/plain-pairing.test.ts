import { diskWith } from '@/__tests__/support/disk';
import { state } from '@/__tests__/support/remote';
import { launchScripted, pass, record } from '@/__tests__/support/scripted';

async function startPairing(options) {
  const rig = await launchScripted({ disk: diskWith(), ...options });
  rig.remote.announce(record());
  state.pairing.start(state.discovery.sightings[0]);
  await rig.computer.open();
  await rig.computer.emit('pair.code', { code: '004217' });
  return rig;
}

test('sends exactly the base message, and reconnects with auth if no status follows', async () => {
  const { computer, remote } = await startPairing();
  expect(computer.sockets[0].sent).toEqual([
    {
      id: expect.any(String),
      type: 'pair.request',
      payload: { deviceName: 'Test phone' },
    },
  ]);
  expect(state.pairing.attempt).toMatchObject({
    stage: 'waiting',
    code: '004217',
  });
  await computer.emit('pair.result', { allowed: true, token: 'sesame' });
  await pass(1200);
  await computer.connect();
  expect(computer.sockets).toMatchObject([
    { closed: true },
    { sent: [{ type: 'auth', payload: { token: 'sesame' } }] },
  ]);
  expect(state.connection.connection).toBe('connected');
  expect([...remote.disk.storage.values()].join()).not.toContain('sesame');
});

test('waits 60 s, stores nothing, and never retries by itself', async () => {
  const { computer, remote } = await startPairing();
  await pass(59_900);
  expect(state.pairing.attempt.stage).toBe('waiting');
  await pass(200);
  expect(state.pairing.attempt.stage).toBe('timedOut');
  await computer.emit('pair.result', { allowed: true, token: 'late' });
  await pass(60_000);
  expect([
    computer.sockets.length,
    remote.disk.secrets.size,
    remote.writes,
  ]).toEqual([1, 0, 0]);
});

test('says so when secure storage refuses the token', async () => {
  const { computer } = await startPairing({
    tamper: ({ secrets }) =>
      (secrets.set = () => Promise.reject(new Error('locked'))),
  });
  await computer.emit('pair.result', { allowed: true, token: 'sesame' });
  expect(state.pairing.attempt.stage).toBe('unstored');
  expect([state.computers.computers, computer.sockets[0].closed]).toEqual([
    [],
    true,
  ]);
});

test('a socket that closes while the token is being stored is not taken for a link', async () => {
  const { computer } = await startPairing();
  await Promise.all([
    computer.emit('pair.result', { allowed: true, token: 'sesame' }),
    computer.tick(),
    computer.drop(),
  ]);
  expect([state.connection.connection, computer.sockets.length]).toEqual([
    'connecting',
    2,
  ]);
});

test('it never replaces an encrypted token, even one whose computer is no longer listed', async () => {
  const disk = diskWith({ id: 'pc', encrypted: true });
  disk.storage.set('clipperch.computers', 'damaged');
  const { computer } = await startPairing({ disk });
  await computer.emit('pair.result', { allowed: true, token: 'sesame' });
  expect(state.pairing.attempt.stage).toBe('unverified');
  expect([...disk.secrets.values()].join()).not.toContain('sesame');
});
