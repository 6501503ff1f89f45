import fc from 'fast-check';
import { damaged } from '@/__tests__/support/arbitraries';
import { diskWith } from '@/__tests__/support/disk';
import { state } from '@/__tests__/support/remote';
import {
  launchConnected,
  launchScripted,
  pass,
  THEME,
} from '@/__tests__/support/scripted';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { DEFAULT_THEME } from '@/protocol/vocabulary';

const pairedIds = () => state.computers.computers.map(({ id }) => id);

test("a computer's theme is remembered, and applied at launch before connecting", async () => {
  const { computer, remote } = await launchConnected();
  await computer.emit('theme', THEME);
  const { writes } = remote;
  await computer.emit('theme', THEME);
  expect(remote.writes).toBe(writes);

  await launchScripted({ disk: remote.disk });
  expect(state.connection.connection).toBe('connecting');
  expect(state.appearance.theme).toMatchObject(THEME);
});

test.each([
  ['2.2', true, THEME],
  ['2.10.0', true, THEME],
  ['10.0', true, THEME],
  ['2.1.9', true, DEFAULT_THEME],
  ['2.2', false, DEFAULT_THEME],
])('desktop %s with match %s', async (desktopVersion, matchTheme, expected) => {
  const { computer } = await launchConnected(
    {},
    { disk: diskWith({ id: 'pc', desktopVersion, matchTheme }) },
  );
  await computer.emit('theme', THEME);
  expect(state.appearance.theme).toMatchObject(expected);
});

test('forgetting removes the token and the theme', async () => {
  const { computer, remote } = await launchConnected();
  await computer.emit('theme', THEME);
  await state.connection.forget('pc');
  expect([
    remote.disk.secrets.size,
    state.appearance.theme,
    state.connection.place,
  ]).toEqual([0, DEFAULT_THEME, 'onboarding']);
  expect([...remote.disk.storage.values()].join()).not.toContain(THEME.accent);
  expect(computer.sent('pair.forget')).toEqual([]);
});

test('the demo writes nothing about computers, and leaving it restores what was there, even after a relaunch', async () => {
  const { computer, remote } = await launchConnected();
  await computer.emit('theme', THEME);
  const [computers, { update, ...settings }] = [
    remote.disk.storage.get('clipperch.computers'),
    state.settings,
  ];

  state.demo.enter();
  await pass(1000);
  void state.saves.quickReplay();
  state.appearance.previewTheme(THEME_PRESETS.tide);
  update({ deckMode: true });
  await pass(5000);
  expect([state.clips.ids.length, state.appearance.theme]).toEqual([
    1,
    THEME_PRESETS.tide,
  ]);

  await launchScripted({ disk: remote.disk });
  expect(state.connection.demo).toBe(true);
  await state.demo.exit();
  expect(remote.disk.storage.get('clipperch.computers')).toBe(computers);
  expect(state.settings).toMatchObject(settings);
  expect(state.connection).toMatchObject({
    demo: false,
    computerId: 'pc',
    connection: 'connecting',
  });
  expect([state.clips.ids, state.appearance.theme]).toMatchObject([[], THEME]);
});

test.each(['', '{"version":1,"sta', 'null', '{"state":{"computers":7}}'])(
  'a list of computers damaged to %j costs no pairing',
  async text => {
    const { remote } = await launchConnected();
    remote.disk.storage.set('clipperch.computers', text);
    const { computer } = await launchScripted({ disk: remote.disk });
    await computer.connect();
    expect(state.connection).toMatchObject({
      computerId: 'pc',
      connection: 'connected',
    });
  },
);

test('damaged fields, neighbours and settings cost no pairing', async () => {
  const { remote } = await launchConnected();
  const [record] = JSON.parse(remote.disk.storage.get('clipperch.computers'))
    .state.computers;
  const settings = JSON.parse(JSON.stringify(state.settings));

  await fc.assert(
    fc.asyncProperty(
      damaged({ ...record, theme: THEME }),
      damaged([{ ...record, id: 'other' }]),
      damaged(settings),
      async (own, others, rest) => {
        const disk = diskWith({ id: 'pc' });
        disk.storage.set(
          'clipperch.computers',
          JSON.stringify({
            version: 1,
            state: { computers: [others, { ...own, id: 'pc' }].flat() },
          }),
        );
        disk.storage.set(
          'clipperch.settings',
          JSON.stringify({ version: 1, state: rest }),
        );
        await launchScripted({ disk });
        expect(pairedIds()).toContain('pc');
        expect(disk.secrets.size).toBe(1);
        expect(Number.isInteger(state.settings.defaultExtendedMinutes)).toBe(
          true,
        );
        expect(state.appearance.theme.accent).toMatch(/^#[0-9A-F]{6}$/);
      },
    ),
  );
});

test('storage that cannot be read is not written over', async () => {
  const disk = diskWith({ id: 'pc' });
  const { remote } = await launchScripted({
    disk,
    tamper: ({ storage }) =>
      (storage.getItem = () => Promise.reject(new Error('busy'))),
  });
  state.settings.update({ deckMode: true });
  await pass();
  expect(disk).toEqual(diskWith({ id: 'pc' }));
  expect(remote.toasts).toEqual(["This phone couldn't store the change"]);
});

test('a first launch clears tokens left by an earlier install', async () => {
  const disk = diskWith({ id: 'pc' });
  disk.storage.clear();
  await launchScripted({ disk });
  expect(disk.secrets.size).toBe(0);
});

test('a missing token means pairing again', async () => {
  const disk = diskWith({ id: 'pc' });
  disk.secrets.clear();
  const { computer } = await launchScripted({ disk });
  expect([
    state.connection.needsPairing,
    pairedIds(),
    computer.sockets,
  ]).toEqual([true, ['pc'], []]);
});

test.each([
  [
    'one copy cannot be read',
    ({ storage }, { getItem }) =>
      (storage.getItem = key =>
        key.endsWith('.copy')
          ? Promise.reject(new Error('busy'))
          : getItem(key)),
  ],
  [
    'one copy has lost an id',
    ({ storage }, { getItem }) =>
      (storage.getItem = async key =>
        (await getItem(key))?.replace(
          key.endsWith('.copy') ? '\0' : '"id"',
          '"?"',
        )),
  ],
])('no pairing is lost when %s', async (_when, damage) => {
  const { remote } = await launchConnected();
  await launchScripted({
    disk: remote.disk,
    tamper: services => damage(services, { ...services.storage }),
  });
  expect(pairedIds()).toEqual(['pc']);
});

test('secure storage that was locked is read again on coming to the foreground', async () => {
  const { computer, remote } = await launchScripted({
    tamper({ secrets }) {
      const { get } = secrets;
      secrets.get = () => {
        secrets.get = get;
        return Promise.reject(new Error('locked'));
      };
    },
  });
  expect(computer.sockets).toEqual([]);
  remote.setForeground(true);
  await pass(1000);
  await computer.connect();
  expect(state.connection).toMatchObject({
    connection: 'connected',
    needsPairing: false,
  });
});
