import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Refusal } from '@/protocol/computer/refusal';

/** Resolves with the real port, or throws a `Refusal` that says why there is none. */
export async function listen(
  server: Server,
  address: string,
  port: number,
): Promise<number> {
  try {
    await once(server.listen(port, address), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Refusal(
      'port-unavailable',
      code === 'EADDRINUSE'
        ? `Another program is using port ${port}. Close it and try again.`
        : `This computer won't let ClipPerch use port ${port} (${code}).`,
    );
  }
  // A failed accept, as when file handles run out, costs that connection alone.
  server.on('error', console.error);
  return (server.address() as AddressInfo).port;
}

export function stopListening(server: Server): Promise<void> {
  return new Promise(resolve => {
    server.close(() => resolve());
    server.closeAllConnections();
  });
}
