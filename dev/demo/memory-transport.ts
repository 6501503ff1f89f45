import type { CompanionTransport, Wire } from '@/protocol/transport.type';
import { createTransport, createWire } from '@/protocol/wire';

/** Long enough for a button to be seen waiting for its acknowledgement. */
const COMMAND_DELAY_MS = 80;

/** A connection without a network. `accept` is handed the computer's end. */
export function createMemoryTransport(
  accept: (wire: Wire) => void,
): CompanionTransport {
  return createTransport(phone => {
    const computer = createWire({
      send: text => queueMicrotask(() => phone.deliver(text)),
      close: phone.end,
    });
    phone.opened();
    accept(computer.wire);
    return {
      send: text => setTimeout(() => computer.deliver(text), COMMAND_DELAY_MS),
      close: () => computer.wire.close(),
    };
  });
}
