import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';
import { isOwnOrigin } from '@/desktop/network/addresses';
import { listen, stopListening } from '@/desktop/network/listen';
import { type Patience, wireSocket } from '@/desktop/network/socket-wire';
import { isLocalHost } from '@/protocol/address';
import type { Gate } from '@/protocol/computer/gate.type';
import { LIMITS, TIMINGS } from '@/protocol/limits';

/** An encrypted frame is base64 of up to 3 bytes a character, inside an envelope. */
const LARGEST_FRAME_BYTES = LIMITS.commandChars * 5;
const MOST_CONNECTIONS = 256;

interface SocketServerOptions {
  gate: Pick<Gate, 'accept' | 'disconnectAll'>;
  computerId: string;
  bindAddress: string;
  port: number;
  patience?: Partial<Patience>;
}

export interface SocketServer {
  port: number;
  close(): Promise<void>;
}

/** Hands the gate every socket from a private address that no foreign web page opened. */
export async function openSocketServer({
  gate,
  computerId,
  bindAddress,
  port,
  patience,
}: SocketServerOptions): Promise<SocketServer> {
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: LARGEST_FRAME_BYTES,
  });

  // The gate's deadline starts at the upgrade; these cover the time before it.
  const server = createServer(
    {
      requestTimeout: TIMINGS.authMs,
      connectionsCheckingInterval: TIMINGS.authMs,
    },
    (_request, response) => {
      response
        .writeHead(426, { Connection: 'close', 'Content-Type': 'text/plain' })
        .end('ClipPerch is running here. Enter this address in the app.\n');
    },
  );
  server.timeout = TIMINGS.authMs;
  server.maxConnections = MOST_CONNECTIONS;

  server.on('connection', connection => {
    if (!isLocalHost(connection.remoteAddress ?? '')) {
      connection.destroy();
    }
  });

  server.on('upgrade', (request, connection, head) => {
    const { origin } = request.headers;
    if (origin !== undefined && !isOwnOrigin(origin, computerId)) {
      const hangUp = () => connection.destroy();
      connection.on('error', hangUp);
      connection.end(
        'HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n',
        hangUp,
      );
      return;
    }
    sockets.handleUpgrade(request, connection, head, socket =>
      gate.accept(
        wireSocket(socket, patience),
        request.socket.remoteAddress ?? '',
      ),
    );
  });

  return {
    port: await listen(server, bindAddress, port),
    close() {
      gate.disconnectAll();
      return stopListening(server);
    },
  };
}
