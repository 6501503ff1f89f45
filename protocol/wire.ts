import type { CompanionTransport, Wire } from '@/protocol/transport.type';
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

interface CarrierEvents {
  opened(): void;
  deliver(text: string): void;
  end(): void;
}

/** A transport whose carrier is started by the first `connect`. */
export function createTransport(
  start: (events: CarrierEvents) => Carrier,
): CompanionTransport {
  let carrier: Carrier | undefined;
  let state: 'new' | 'opening' | 'open' | 'ended' = 'new';
  let opened: () => void;
  let failed: (error: Error) => void;
  const opening = new Promise<void>((resolve, reject) => {
    opened = resolve;
    failed = reject;
  });
  // Closing a transport that nobody waits for is no error.
  opening.catch(() => {});

  const { wire, deliver } = createWire({
    send(text) {
      if (state === 'open') {
        carrier?.send(text);
      }
    },
    close(code) {
      state = 'ended';
      failed(new Error('The connection ended before it opened'));
      carrier?.close(code);
    },
  });

  const events: CarrierEvents = {
    deliver,
    end: () => wire.close(),
    opened() {
      if (state === 'opening') {
        state = 'open';
        opened();
      }
    },
  };

  return {
    ...wire,
    connect() {
      if (state === 'new') {
        state = 'opening';
        try {
          carrier = start(events);
        } catch {
          // Reported after `connect` returns, like any other failure to open.
          void Promise.resolve().then(events.end);
        }
      }
      return state === 'ended'
        ? Promise.reject(new Error('The connection has ended'))
        : opening;
    },
  };
}
