import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { jest } from '@jest/globals';
import {
  cleanUp,
  startTestCompanion,
  until,
} from '@/__tests__/desktop/support/test-companion';
import { watchPage } from '@/__tests__/desktop/support/page-client';
import {
  connectTestPhone,
  requestPairing,
} from '@/__tests__/support/test-phone';
import { Refusal } from '@/protocol/computer/refusal';
import { THEME_PRESETS } from '@/protocol/theme-presets';

afterEach(cleanUp);

function editStoredFile({ dataDir }, name, edit) {
  const file = path.join(dataDir, name);
  writeFileSync(
    file,
    JSON.stringify(edit(JSON.parse(readFileSync(file, 'utf8')))),
  );
}

test('a restart keeps the id, the pairings, the settings and the theme', async () => {
  const first = await startTestCompanion();
  const { token } = await first.pair('Pixel');
  await first.updateSettings({ name: 'Den', quickSeconds: 45, keptMinutes: 8 });
  first.setTheme(THEME_PRESETS.ember);

  const second = await first.restart();
  const phone = await connectTestPhone({ port: second.port, token });

  expect(first.engine.closed).toBe(true);
  expect(second.identity()).toEqual({ id: first.identity().id, name: 'Den' });
  expect(second.engine.settings).toEqual({ quickSeconds: 45, keptMinutes: 8 });
  expect(phone.messages).toContainEqual({
    type: 'theme',
    payload: THEME_PRESETS.ember,
  });
});

test('damage around a pairing costs neither it nor the id', async () => {
  const first = await startTestCompanion();
  const { token } = await first.pair('Pixel');
  await first.close();
  editStoredFile(first, 'settings.json', () => 'rubbish');
  editStoredFile(first, 'phones.json', ({ version, phones: [phone] }) => ({
    version,
    phones: [
      null,
      { id: 'other', key: 'short' },
      { ...phone, name: 7, pairedAt: 'soon' },
    ],
  }));

  const second = await first.restart();
  await connectTestPhone({ port: second.port, token });

  expect(second.identity()).toEqual(first.identity());
  expect(second.phones()).toMatchObject([{ name: 'Phone', connected: true }]);
});

test('switched off, it drops phones and stays off until switched on again', async () => {
  const first = await startTestCompanion();
  const { token, closed } = await first.pair('Pixel');
  const { port } = first;

  await first.updateSettings({ serverOn: false });
  await closed;
  const advertise = jest.fn(() => async () => {});
  await first.close();
  const second = await startTestCompanion({
    dataDir: first.dataDir,
    port,
    advertise,
  });
  expect(second.settings().serverOn).toBe(false);
  expect(advertise).not.toHaveBeenCalled();

  await second.updateSettings({ serverOn: true });
  await connectTestPhone({ port, token });
  expect(second.phones()).toMatchObject([{ connected: true }]);
});

test('the announcement follows the name and the switch, in order', async () => {
  const steps = [];
  const companion = await startTestCompanion({
    advertise({ name, port }) {
      steps.push(`${name} at ${port}`);
      return async () => steps.push('withdrawn');
    },
  });

  await Promise.all(
    [
      { name: 'Den' },
      { quickSeconds: 20 },
      { serverOn: false },
      { name: 'Attic' },
      { serverOn: true },
    ].map(companion.updateSettings),
  );
  await companion.close();

  expect(steps).toEqual(
    ['Studio PC', 'Den', 'Attic'].flatMap(name => [
      `${name} at ${companion.port}`,
      'withdrawn',
    ]),
  );
});

test('settings that the engine refuses are not stored', async () => {
  const companion = await startTestCompanion();
  companion.engine.refusal = new Refusal('busy', 'Stop recording first.');

  await expect(companion.updateSettings({ keptMinutes: 9 })).rejects.toThrow(
    'Stop recording first.',
  );
  await companion.updateSettings({ name: 'Den' });

  expect((await companion.restart()).settings()).toMatchObject({
    name: 'Den',
    quickSeconds: 30,
    keptMinutes: 5,
  });
});

test("says so when the phones' port is taken, and takes it once it is free", async () => {
  const other = await startTestCompanion();
  const companion = await startTestCompanion({ port: other.port });
  expect(companion.serverProblem()).toContain(
    `Another program is using port ${other.port}`,
  );

  await other.close();
  await companion.updateSettings({ serverOn: true });
  await companion.pair('Pixel');

  expect(companion.serverProblem()).toBeNull();
});

test("refuses to start, before touching the engine, as a second copy or without the page's port", async () => {
  const { dataDir, pagePort, pageUrl } = await startTestCompanion();
  const createEngine = jest.fn();

  await expect(startTestCompanion({ dataDir, createEngine })).rejects.toThrow(
    `ClipPerch is already running. Its settings are at ${pageUrl}`,
  );
  await expect(startTestCompanion({ pagePort, createEngine })).rejects.toThrow(
    `Another program is using port ${pagePort}`,
  );
  expect(createEngine).not.toHaveBeenCalled();
});

test('starts after a kill, even when another process has the old id', async () => {
  const killed = await startTestCompanion();
  await killed.close();
  editStoredFile(killed, 'instance.json', ({ version }) => ({
    version,
    holder: { pid: process.pid, pagePort: killed.pagePort },
  }));

  expect((await killed.restart()).identity()).toEqual(killed.identity());
});

test('opens its page on the first run, and once a minute for prompts that no page shows', async () => {
  const openPage = jest.fn();
  const companion = await (await startTestCompanion({ openPage })).restart();
  expect(openPage.mock.calls).toEqual([[companion.pageUrl]]);
  async function askAndCancel({ port, gate }) {
    (await requestPairing({ port })).close();
    await until(() => !gate.prompt());
  }

  await watchPage(companion);
  await askAndCancel(companion);
  expect(openPage).toHaveBeenCalledTimes(1);

  const unwatched = await companion.restart();
  await askAndCancel(unwatched);
  await askAndCancel(unwatched);
  expect(openPage).toHaveBeenCalledTimes(2);
});
