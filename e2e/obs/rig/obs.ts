import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { OBSWebSocket } from 'obs-websocket-js/json';
import type { Desk } from './desk';
import { writeObsSettings, type ObsOptions } from './obs-settings';
import { eventually, launch } from './processes';
import { installSlowDisk } from './slow-disk';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A real OBS with a home folder of its own, capturing the desk's left monitor. */
export async function startObs(desk: Desk, options: ObsOptions = {}) {
  const home = mkdtempSync(path.join(os.homedir(), 'player-'));
  const env = {
    HOME: home,
    XDG_CONFIG_HOME: path.join(home, '.config'),
    XDG_DATA_HOME: path.join(home, '.local/share'),
  };
  const place = {
    configDir: path.join(env.XDG_CONFIG_HOME, 'obs-studio'),
    videoDir: path.join(home, 'Videos'),
    port: await freePort(),
    password: `"${randomUUID()};#='`,
  };
  mkdirSync(place.videoDir);
  writeObsSettings(desk, place, options);

  const disk = options.slowDisk ? await installSlowDisk(home) : null;
  const client = new OBSWebSocket();
  let program: ReturnType<typeof launch>;

  const bufferStatus = () =>
    client.call('GetOutputStatus', { outputName: 'Replay Buffer' });

  const obs = {
    ...place,
    /** What a companion needs in order to find this OBS. */
    env,
    /** The player's own hands on OBS. */
    client,
    program: () => program,
    /** Every file in the recording folder. */
    files: () =>
      readdirSync(place.videoDir).map(name => path.join(place.videoDir, name)),
    /** Bytes that replay saves have written since the buffer started. */
    savedBytes: async () => (await bufferStatus()).outputBytes,
    /** Needs `slowDisk`. Call what it returns to let saves finish. */
    holdSaves: () => disk!.hold(),
    untilBuffered: (seconds: number) =>
      eventually(
        `${seconds} s in the replay buffer`,
        async () => (await bufferStatus()).outputDuration > seconds * 1000,
        { everyMs: 100, timeoutMs: seconds * 2000 + 20_000 },
      ),
    /** Opens OBS, also after `kill`. */
    async open({ startBuffer = options.startBuffer ?? !options.stock } = {}) {
      program = launch('obs', ['--multi', '--disable-missing-files-check'], {
        ...env,
        LIBGL_ALWAYS_SOFTWARE: '1',
        LP_NUM_THREADS: '0',
      });
      await eventually('OBS to open', async () => {
        await client.connect(`ws://127.0.0.1:${place.port}`, place.password);
        return client.call('GetVersion');
      });
      if (startBuffer) {
        await client.call('StartReplayBuffer');
        await obs.untilBuffered(0);
      }
    },
    async kill() {
      await program.kill();
      await client.disconnect();
    },
    async stop() {
      await obs.kill();
      await disk?.remove();
      // A killed program's children may still be writing here.
      await eventually('its home to go', () =>
        rm(home, { recursive: true, force: true }).then(() => true),
      );
    },
  };
  await obs.open();
  return obs;
}

export type Obs = Awaited<ReturnType<typeof startObs>>;
