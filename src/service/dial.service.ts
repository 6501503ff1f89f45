import { createSecureTransport } from '@/protocol/secure/secure-transport';
import type { CompanionTransport } from '@/protocol/transport.type';
import { createTransport } from '@/protocol/wire';
import { platform } from '@/src/service/platform.service';
import type { Credential } from '@/src/types/computer.type';
import type { Route } from '@/src/types/link.type';
import type { Endpoint } from '@/src/types/platform.type';

const HEAD_START_MS = 150;

/**
 * A route over whichever address opens first. A computer also advertises VPN and virtual
 * adapters that never answer, so each address gets only a short head start on the next.
 */
export function dial(endpoints: Endpoint[]): Route {
  let winner: { endpoint: Endpoint; transport: CompanionTransport } | undefined;

  const transport = createTransport(({ opened, deliver, end }) => {
    const waiting = [...endpoints];
    const running = new Set<CompanionTransport>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function stopRace() {
      clearTimeout(timer);
      const losers = [...running];
      running.clear();
      losers.forEach(loser => loser.close());
    }

    function tryNext() {
      clearTimeout(timer);
      const endpoint = waiting.shift();
      if (!endpoint) {
        return running.size === 0 ? end() : undefined;
      }
      const runner = platform().createTransport(endpoint);
      running.add(runner);
      timer =
        waiting.length > 0 ? setTimeout(tryNext, HEAD_START_MS) : undefined;
      runner.onClose(() => running.delete(runner) && tryNext());
      runner.connect().then(
        () => {
          if (running.delete(runner)) {
            stopRace();
            winner = { endpoint, transport: runner };
            runner.onMessage(deliver);
            runner.onClose(end);
            opened();
          }
        },
        () => runner.close(),
      );
    }

    tryNext();
    return {
      send: text => winner?.transport.send(text),
      close() {
        stopRace();
        winner?.transport.close();
      },
    };
  });

  return { transport, endpoint: () => winner?.endpoint };
}

/** A route to a paired computer. An encrypted pairing has no way to send its token in clear. */
export function dialPaired(
  endpoints: Endpoint[],
  { token, encrypted }: Credential,
): Route {
  const { transport, endpoint } = dial(endpoints);
  return {
    endpoint,
    token,
    transport: encrypted ? createSecureTransport(transport, token) : transport,
  };
}
