import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK } from '@/desktop/network/addresses';
import type { ComputerInfo } from '@/protocol/model.type';

/** Makes the browser entry's discovery announce a computer on loopback. */
export const discoveryQuery = (port: number, info: ComputerInfo) =>
  `?${new URLSearchParams({ computer: `${LOOPBACK}:${port}`, ...info })}`;

/** The Wi-Fi between phones and a simulated computer: a relay on loopback that can be made to fail. */
export async function startFlakyNetwork(
  computerPort: number,
  info: ComputerInfo,
) {
  const pairs = new Set<[Socket, Socket]>();
  const sockets = () => [...pairs].flat();
  let silent = false;

  const server = createServer({ noDelay: true }, phone => {
    const computer = connect({
      host: LOOPBACK,
      port: computerPort,
      noDelay: true,
    });
    const pair: [Socket, Socket] = [phone, computer];
    pairs.add(pair);
    for (const [from, to] of [pair, [computer, phone]] as const) {
      from.on('data', data => to.write(data));
      from.on('error', () => to.destroy());
      from.on('close', () => {
        pairs.delete(pair);
        to.destroySoon();
      });
      if (silent) {
        from.pause();
      }
    }
  });
  const listen = (port: number) =>
    once(server.listen(port, LOOPBACK), 'listening');
  await listen(0);
  const { port } = server.address() as AddressInfo;
  const dropConnections = () => sockets().forEach(socket => socket.destroy());

  return {
    id: info.id,
    name: info.name,
    port,
    announcement: { instance: info.id, hosts: [LOOPBACK], port, txt: info },
    query: discoveryQuery(port, info),
    connections: () => pairs.size,
    dropConnections,
    restart: () => listen(port),

    async shutDown() {
      const closed = new Promise(resolve => server.close(resolve));
      dropConnections();
      await closed;
    },

    /** Like a sleeping computer: nothing passes and nothing closes, until the returned function is called. */
    goSilent() {
      silent = true;
      sockets().forEach(socket => socket.pause());
      return () => {
        silent = false;
        sockets().forEach(socket => socket.resume());
      };
    },
  };
}
