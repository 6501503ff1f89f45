import type { PairingPrompt } from '@/protocol/computer/gate.type';
import type { PairingRequest } from '@/protocol/computer/greeter';
import { encodeEvent } from '@/protocol/envelope';
import { LIMITS, TIMINGS } from '@/protocol/limits';
import { randomId } from '@/protocol/random-id';
import { createRateLimit } from '@/protocol/rate-limit';
import type { Wire } from '@/protocol/transport.type';

// Lets the phone's own timer end the wait, so that it says "timed out" rather than "lost".
const GRACE_MS = 1000;

export function decline(wire: Wire, reason?: string): void {
  wire.send(encodeEvent('pair.result', { allowed: false, reason }));
  wire.close();
}

/** Shows one pairing prompt at a time, and only a few a minute. */
export function createPairingDesk(onChange: () => void) {
  const mayAttempt = createRateLimit(LIMITS.pairingAttemptsPerMinute, 60_000);
  let showing:
    | {
        prompt: PairingPrompt;
        wire: Wire;
        expiry: ReturnType<typeof setTimeout>;
      }
    | undefined;

  function takeDown() {
    clearTimeout(showing?.expiry);
    showing = undefined;
    onChange();
  }

  return {
    prompt: () => showing?.prompt ?? null,

    raise({ wire, deviceName, code, reveal }: PairingRequest) {
      if (showing) {
        return decline(
          wire,
          'Another phone is pairing with this computer. Try again in a moment.',
        );
      }
      if (!mayAttempt()) {
        return decline(
          wire,
          'Too many pairing attempts. Try again in a minute.',
        );
      }
      const expiresAt = new Date(Date.now() + TIMINGS.pairingMs).toISOString();
      showing = {
        wire,
        prompt: { id: randomId(), deviceName, code, expiresAt },
        expiry: setTimeout(() => wire.close(), TIMINGS.pairingMs + GRACE_MS),
      };
      onChange();
      reveal();
    },

    withdraw(wire: Wire) {
      if (showing?.wire === wire) {
        takeDown();
      }
    },

    /** Takes the prompt down to answer it, if it is still the one showing. */
    claim(promptId: string) {
      const claimed = showing?.prompt.id === promptId ? showing : undefined;
      if (claimed) {
        takeDown();
      }
      return claimed;
    },
  };
}
