import { delay, noop } from 'es-toolkit';
import { connect, type ObsConnection } from '@/desktop/obs/connection.service';
import {
  findObsServers,
  type ObsServer,
} from '@/desktop/obs/obs-config.service';
import { refusal, type Problem } from '@/desktop/obs/problems';

const RETRY_MS = 1000;

/** Attaches to OBS whenever it is open. Its settings are read anew for every attempt. */
export function stayAttached<Studio>(
  openStudio: (obs: ObsConnection) => Promise<Studio>,
) {
  const ending = new AbortController();
  const { signal } = ending;
  let connection: ObsConnection | undefined;
  let studio: Studio | null = null;
  let absence: Problem = 'obs-connecting';

  /** Resolves when OBS goes away again. */
  async function attend(server: ObsServer) {
    connection = await connect(server);
    try {
      signal.throwIfAborted();
      studio = await openStudio(connection);
      absence = 'obs-closed';
      await connection.closed;
    } finally {
      studio = null;
      connection.close();
    }
  }

  async function attendAny(): Promise<Problem> {
    const servers = await findObsServers();
    let outcome: Problem = servers.length ? 'obs-server-off' : 'obs-missing';
    for (const server of servers.filter(({ enabled }) => enabled)) {
      const failure = await attend(server).catch(error => error);
      if (!failure) {
        return 'obs-closed';
      }
      outcome = failure.code === 'obs-password' ? failure.code : 'obs-closed';
    }
    return outcome;
  }

  async function keepTrying() {
    while (!signal.aborted) {
      absence = await attendAny();
      await delay(RETRY_MS, { signal }).catch(noop);
    }
  }
  void keepTrying();

  return {
    studio: () => studio,
    /** Why there is no studio, while there is none. */
    absence: () => absence,
    require(): Studio {
      if (!studio) {
        throw refusal(absence);
      }
      return studio;
    },
    close() {
      ending.abort();
      connection?.close();
    },
  };
}
