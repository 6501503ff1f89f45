import { createServer, type Server } from 'node:http';
import { attempt } from 'es-toolkit';
import Joi from 'joi';
import { LOOPBACK } from '@/desktop/network/addresses';
import { listen, stopListening } from '@/desktop/network/listen';
import { openStore } from '@/desktop/storage.service';
import { Refusal } from '@/protocol/computer/refusal';

interface Holder {
  pid: number;
  pagePort: number;
}

export const pageUrlAt = (port: number) => `http://${LOOPBACK}:${port}/`;

/** A killed companion leaves its record, and its process id may be reused: ask the port too. */
async function isRunning({ pid, pagePort }: Holder): Promise<boolean> {
  const [gone] = attempt(() => process.kill(pid, 0));
  if (gone) {
    return false;
  }
  const probe = createServer();
  try {
    await listen(probe, LOOPBACK, pagePort);
  } catch {
    return true;
  }
  await stopListening(probe);
  return false;
}

/**
 * Opens the page's port and claims the data folder. Two companions on one folder would
 * overwrite each other's pairings and fight over OBS's saves.
 */
export async function claimInstance(
  dataDir: string,
  wantedPort: number,
): Promise<{ server: Server; pagePort: number; release(): Promise<void> }> {
  const store = openStore<{ holder: Holder | null }>({
    dataDir,
    name: 'instance',
    version: 1,
    schema: Joi.object({
      holder: Joi.object({
        pid: Joi.number().integer().positive().required(),
        pagePort: Joi.number().port().required(),
      }).allow(null),
    }),
    defaults: { holder: null },
  });

  const { holder } = store.read();
  if (holder && (await isRunning(holder))) {
    throw new Refusal(
      'already-running',
      `ClipPerch is already running. Its settings are at ${pageUrlAt(holder.pagePort)}`,
    );
  }

  const server = createServer();
  const pagePort = await listen(server, LOOPBACK, wantedPort);
  // A full disk must not keep the companion from starting: it is what warns of one.
  attempt(() => store.update({ holder: { pid: process.pid, pagePort } }));
  return {
    server,
    pagePort,
    async release() {
      await stopListening(server);
      attempt(() => store.update({ holder: null }));
    },
  };
}
