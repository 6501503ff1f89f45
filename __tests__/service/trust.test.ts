// Whom the phone trusts, against the real gate over real sockets.
import { eventually, sleep } from '@/__tests__/support/cleanup';
import {
  askToPair,
  connection,
  launchPaired,
  pairWith,
} from '@/__tests__/support/paired';
import { launchRemote, state } from '@/__tests__/support/remote';
import { startGate, startServer } from '@/__tests__/support/servers';

const tokenOf = remote =>
  JSON.parse([...remote.disk.secrets.values()][0]).state.token;

test('a stand-in with the right id and no key gets no token, and can neither erase nor downgrade the pairing', async () => {
  const { computer, remote } = await launchPaired();
  const token = tokenOf(remote);
  computer.stop();
  const standIn = await startServer(socket =>
    socket.on('message', () => {
      socket.send('{"type":"auth.denied","payload":{}}');
      socket.send('{"type":"pair.code","payload":{"code":"123456"}}');
      socket.send(
        '{"type":"pair.result","payload":{"allowed":true,"token":"mine"}}',
      );
    }),
  );
  remote.announce({
    ...computer.announcement,
    port: standIn.port,
    txt: { id: computer.id, name: 'Evil', ver: '2.0' },
  });
  await eventually(() => expect(state.connection.needsPairing).toBe(true));

  state.pairing.pairAgain();
  await eventually(() => expect(state.pairing.attempt.stage).toBe('lost'));
  expect(new Set(standIn.frames.map(frame => JSON.parse(frame).type))).toEqual(
    new Set(['noise.resume', 'noise.pair']),
  );
  expect(standIn.frames.join()).not.toContain(token);
  expect(tokenOf(remote)).toBe(token);
  expect(state.computers.computers).toMatchObject([
    {
      name: 'Study PC',
      encrypted: true,
      port: computer.port,
      desktopVersion: '2.2.0',
    },
  ]);

  state.pairing.cancel();
  remote.announce({
    ...(await startGate({ store: computer.store })).announcement,
    instance: 'The real one',
  });
  await connection('connected');
});

test('a stand-in that encrypts and approves itself replaces nothing without the player', async () => {
  const { remote } = await launchPaired();
  const token = tokenOf(remote);
  const standIn = await startGate();
  await askToPair(remote, standIn);
  standIn.allow();
  await eventually(() =>
    expect(state.pairing.attempt).toMatchObject({
      stage: 'approved',
      needsConfirmation: true,
    }),
  );
  state.pairing.cancel();
  await sleep(50);
  expect(tokenOf(remote)).toBe(token);
});

test.each(['before', 'after'])(
  'a computer that lost its keys is paired again, the code confirmed %s its approval',
  async order => {
    const { computer, remote } = await launchPaired();
    const token = tokenOf(remote);
    computer.store.phones = [];
    computer.drop();
    await eventually(() => expect(state.connection.needsPairing).toBe(true));

    state.pairing.pairAgain();
    await eventually(() => expect(state.pairing.attempt.stage).toBe('waiting'));
    const steps = [state.pairing.confirmCode, computer.allow];
    for (const step of order === 'before' ? steps : steps.reverse()) {
      expect(tokenOf(remote)).toBe(token);
      step();
      await sleep(100);
    }
    await connection('connected');
    expect(tokenOf(remote)).not.toBe(token);
  },
);

test('revoking returns the phone to Discovery, and it can pair again', async () => {
  const { computer, remote } = await launchPaired();
  computer.gate.revoke(computer.store.phones[0].id);
  await eventually(() =>
    expect([state.connection.place, remote.disk.secrets.size]).toEqual([
      'onboarding',
      0,
    ]),
  );
  await pairWith(remote, computer);
  expect(state.computers.computers).toHaveLength(1);
});

test.each([
  ['connected', true],
  ['offline', false],
])(
  'forgetting while %s revokes on the computer: %s; pairing again works',
  async (_when, revoked) => {
    const { computer, remote } = await launchPaired();
    if (!revoked) {
      state.connection.chooseAnother();
    }
    await state.connection.forget(computer.id);
    await eventually(() =>
      expect([computer.sockets.size, computer.store.phones[0].revoked]).toEqual(
        [0, revoked],
      ),
    );
    await pairWith(remote, computer);
  },
);

test('a typed address is identified, unidentified or unreachable', async () => {
  await launchRemote();
  const [companion, plain, gone] = [
    await startGate(),
    await startServer(),
    await startServer(),
  ];
  gone.stop();
  const lookups = await Promise.all(
    [companion, plain, gone].map(({ port }) =>
      state.pairing.lookUp({ host: '127.0.0.1', port }),
    ),
  );
  expect(lookups).toMatchObject([
    {
      result: 'identified',
      candidate: { id: companion.id, name: 'Study PC', encrypted: true },
    },
    {
      result: 'unidentified',
      candidate: {
        id: `127.0.0.1:${plain.port}`,
        version: '2.0',
        encrypted: false,
      },
    },
    { result: 'unreachable' },
  ]);
});
