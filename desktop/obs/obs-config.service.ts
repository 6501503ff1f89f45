import { readFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { compact } from 'es-toolkit';
import Joi from 'joi';

export interface ObsServer {
  enabled: boolean;
  port: number;
  password: string;
}

const serverSchema = Joi.object<ObsServer>({
  enabled: Joi.boolean().default(false),
  port: Joi.number().port().default(4455),
  password: Joi.string().allow('').default(''),
});

/** Every folder in which an installed OBS may keep its settings. */
export function obsConfigFolders(
  platform = process.platform,
  env: Record<string, string | undefined> = process.env,
  home = os.homedir(),
): string[] {
  if (env.CLIPPERCH_OBS_CONFIG) {
    return [env.CLIPPERCH_OBS_CONFIG];
  }
  const inHome = (folder: string) => path.join(home, folder);
  const byPlatform: Partial<Record<NodeJS.Platform, string[]>> = {
    win32: [env.APPDATA || inHome('AppData/Roaming')],
    darwin: [inHome('Library/Application Support')],
  };
  const parents = byPlatform[platform] ?? [
    env.XDG_CONFIG_HOME || inHome('.config'),
    inHome('.var/app/com.obsproject.Studio/config'),
    inHome('snap/obs-studio/current/.config'),
  ];
  return parents.map(parent => path.join(parent, 'obs-studio'));
}

/** From OBS 30.2. */
async function readPluginConfig(folder: string) {
  const file = path.join(folder, 'plugin_config/obs-websocket/config.json');
  const config = JSON.parse(await readFile(file, 'utf8'));
  return {
    enabled: config.server_enabled,
    port: config.server_port,
    password: config.server_password,
  };
}

/** OBS writes values bare, so an INI parser would cut a password at `;` or `#`. */
async function readGlobalIni(folder: string) {
  const text = await readFile(path.join(folder, 'global.ini'), 'utf8');
  const section = text.split('[OBSWebSocket]')[1]?.split(/^\[/m)[0] ?? '';
  const valueOf = (key: string) =>
    new RegExp(`^${key}=(.*)`, 'm')
      .exec(section)?.[1]
      ?.replaceAll('\\\\', '\\');
  return {
    enabled: valueOf('ServerEnabled'),
    port: valueOf('ServerPort'),
    password: valueOf('ServerPassword'),
  };
}

/** One entry for each OBS that has been opened on this computer. */
export async function findObsServers(
  folders = obsConfigFolders(),
): Promise<ObsServer[]> {
  const servers = folders.map(folder =>
    readPluginConfig(folder)
      .catch(() => readGlobalIni(folder))
      .then(fields => Joi.attempt(fields, serverSchema))
      .catch(() => null),
  );
  return compact(await Promise.all(servers));
}
