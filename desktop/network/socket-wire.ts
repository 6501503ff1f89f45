import type { WebSocket } from 'ws';
import type { Wire } from '@/protocol/transport.type';
import { CLOSE_CODES } from '@/protocol/vocabulary';
import { createWire } from '@/protocol/wire';

const UNSUPPORTED_DATA = 1003;
const INTERNAL_ERROR = 1011;
const CLOSE_GRACE_MS = 500;

export interface Patience {
  /** A phone that answers no ping for this long is gone. */
  pingMs: number;
  /** So is one that leaves this much unread; far more than the longest clip list. */
  unsentBytes: number;
}

const PATIENCE: Patience = { pingMs: 15_000, unsentBytes: 32 * 1024 * 1024 };

/** Whatever the far side does, or fails to do, it costs this socket alone. */
export function wireSocket(
  socket: WebSocket,
  patience?: Partial<Patience>,
): Wire {
  const { pingMs, unsentBytes } = { ...PATIENCE, ...patience };

  const { wire, deliver } = createWire({
    send(text) {
      if (socket.bufferedAmount > unsentBytes) {
        wire.close(CLOSE_CODES.busy);
      } else {
        socket.send(text);
      }
    },
    close(code) {
      clearInterval(heartbeat);
      if (socket.readyState !== socket.CLOSED) {
        socket.close(code);
        const cutOff = setTimeout(() => socket.terminate(), CLOSE_GRACE_MS);
        socket.once('close', () => clearTimeout(cutOff));
      }
    },
  });

  let answered = true;
  const heartbeat = setInterval(() => {
    if (answered) {
      answered = false;
      socket.ping();
    } else {
      wire.close(CLOSE_CODES.goingAway);
    }
  }, pingMs);

  socket.on('pong', () => {
    answered = true;
  });
  socket.on('message', (data, isBinary) => {
    if (isBinary) {
      wire.close(UNSUPPORTED_DATA);
      return;
    }
    try {
      deliver(data.toString());
    } catch (error) {
      console.error(error);
      wire.close(INTERNAL_ERROR);
    }
  });
  // By now `ws` has sent the code that names the fault, such as 1009 for too big.
  socket.on('error', () => wire.close(CLOSE_CODES.refused));
  socket.on('close', () => wire.close());

  return wire;
}
