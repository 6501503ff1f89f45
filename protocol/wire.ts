import type { Wire } from '@/protocol/transport.type';
import { CLOSE_CODES } from '@/protocol/vocabulary';

interface Carrier {
  send(text: string): void;
  close(code: number): void;
}

/**
 * Gives any carrier a wire's promises: it ends once, without waiting for the far
 * side, and is mute and deaf from then on. The carrier calls `deliver` for what
 * arrives and `wire.close` when it ends by itself.
 */
export function createWire(carrier: Carrier): {
  wire: Wire;
  deliver(text: string): void;
} {
  let open = true;
  let messageListener: ((text: string) => void) | undefined;
  let closeListener: (() => void) | undefined;

  return {
    deliver(text) {
      if (open) {
        messageListener?.(text);
      }
    },
    wire: {
      send(text) {
        if (open) {
          carrier.send(text);
        }
      },
      onMessage(listener) {
        messageListener = listener;
      },
      onClose(listener) {
        closeListener = listener;
      },
      close(code = CLOSE_CODES.normal) {
        if (open) {
          open = false;
          carrier.close(code);
          closeListener?.();
        }
      },
    },
  };
}
