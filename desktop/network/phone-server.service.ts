import type { Advertise, Identity } from '@/desktop/companion.type';
import {
  openSocketServer,
  type SocketServer,
} from '@/desktop/network/socket-server.service';
import type { Gate } from '@/protocol/computer/gate.type';

interface PhoneServerOptions {
  gate: Gate;
  identity(): Identity;
  bindAddress: string;
  port: number;
  advertise?: Advertise;
}

/** The "Companion server" switch: the socket server and its announcement, as one. */
export function createPhoneServer(options: PhoneServerOptions) {
  const { gate, identity, bindAddress, advertise } = options;
  let { port } = options;
  let sockets: SocketServer | undefined;
  let withdraw: (() => Promise<void>) | undefined;
  let problem: string | null = null;

  /** Makes what the network is told match the name and the switch. */
  async function announce() {
    await withdraw?.();
    problem = null;
    withdraw =
      sockets &&
      advertise?.({ ...identity(), port }, error => {
        console.error(error);
        problem =
          "This computer can't announce itself on the network. On the phone, enter its address instead.";
      });
  }

  return {
    port: () => port,
    problem: () => problem,
    announce: async () => sockets && (await announce()),
    /** A port that can't be opened becomes the `problem`; calling again tries again. */
    async switchOn() {
      try {
        sockets ??= await openSocketServer({
          gate,
          computerId: identity().id,
          bindAddress,
          port,
        });
      } catch (error) {
        problem = (error as Error).message;
        return;
      }
      port = sockets.port;
      await announce();
    },
    async switchOff() {
      await sockets?.close();
      sockets = undefined;
      await announce();
    },
  };
}
