import type { CompanionTransport, Wire } from '@/protocol/transport.type';
import { createWire } from '@/protocol/wire';

/** Long enough for a button to be seen waiting for its acknowledgement. */
const COMMAND_DELAY_MS = 80;

/** A connection without a network. `accept` is handed the computer's end. */
export function createMemoryTransport(
  accept: (wire: Wire) => void,
): CompanionTransport {
  const inFlight = new Set<ReturnType<typeof setTimeout>>();
  let ended = false;

  const phone = createWire({
    send(text) {
      const timer = setTimeout(() => {
        inFlight.delete(timer);
        computer.deliver(text);
      }, COMMAND_DELAY_MS);
      inFlight.add(timer);
    },
    close() {
      ended = true;
      inFlight.forEach(timer => clearTimeout(timer));
      computer.wire.close();
    },
  });
  const computer = createWire({
    send(text) {
      queueMicrotask(() => phone.deliver(text));
    },
    close() {
      phone.wire.close();
    },
  });

  return {
    ...phone.wire,
    async connect() {
      if (ended) {
        throw new Error('The connection has ended');
      }
      // As on a socket, nothing arrives until the caller has seen it open.
      inFlight.add(setTimeout(() => accept(computer.wire), 0));
    },
  };
}
