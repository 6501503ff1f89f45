import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  findObsServers,
  obsConfigFolders,
} from '@/desktop/obs/obs-config.service';

const PLUGIN_CONFIG = 'plugin_config/obs-websocket/config.json';
const root = mkdtempSync(path.join(os.tmpdir(), 'obs-config-'));
afterAll(() => rmSync(root, { recursive: true }));

function folderWith(files) {
  const folder = mkdtempSync(root + path.sep);
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), text);
  }
  return folder;
}

test.each([
  ['win32', { APPDATA: '/roaming' }, '/roaming/obs-studio'],
  ['darwin', {}, '/me/Library/Application Support/obs-studio'],
  ['linux', {}, '/me/.config/obs-studio'],
  ['linux', { XDG_CONFIG_HOME: '/xdg' }, '/xdg/obs-studio'],
  ['linux', {}, '/me/.var/app/com.obsproject.Studio/config/obs-studio'],
  ['win32', { CLIPPERCH_OBS_CONFIG: '/portable' }, '/portable'],
])('on %s with %j, OBS is looked for in %s', (platform, env, folder) => {
  expect(obsConfigFolders(platform, env, '/me').map(path.normalize)).toContain(
    path.normalize(folder),
  );
});

test('global.ini gives its own section, with the password exactly as typed', async () => {
  const lines = [
    '\uFEFF[Other]',
    'ServerPort=1',
    '[OBSWebSocket]',
    'ServerEnabled=true',
    'ServerPassword="a;b#c=\\\\d"',
    '[Later]',
    'ServerPort=2',
  ];
  expect(
    await findObsServers([folderWith({ 'global.ini': lines.join('\r\n') })]),
  ).toEqual([{ enabled: true, port: 4455, password: '"a;b#c=\\d"' }]);
});

test("the plugin's newer file outranks global.ini", async () => {
  const folder = folderWith({
    'global.ini': '[OBSWebSocket]\nServerPassword=old',
    [PLUGIN_CONFIG]:
      '{"server_enabled":true,"server_port":4460,"server_password":"new"}',
  });
  expect(await findObsServers([folder])).toEqual([
    { enabled: true, port: 4460, password: 'new' },
  ]);
});

test('missing or damaged settings are skipped, and silent ones mean off', async () => {
  const folders = [
    {},
    { [PLUGIN_CONFIG]: '{"server_en' },
    { [PLUGIN_CONFIG]: '{"server_enabled":true,"server_port":"soon"}' },
    { 'global.ini': '[General]\n' },
  ].map(folderWith);
  expect(await findObsServers(folders)).toMatchObject([{ enabled: false }]);
});
