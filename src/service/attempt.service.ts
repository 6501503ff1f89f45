import { encodeGreeting } from '@/protocol/envelope';
import { LIMITS, TIMINGS } from '@/protocol/limits';
import { randomId } from '@/protocol/random-id';
import { createRateLimit } from '@/protocol/rate-limit';
import { watchDeadline } from '@/src/libs/deadline';
import { createInboundReader } from '@/src/service/inbound.service';
import type { Inbound, Route } from '@/src/types/link.type';

const LONGEST_WAIT_MS = 16_000;
const SETTLING_MS = 10_000;
const HURRIED_WAIT_MS = 450;

export interface AttemptEnd {
  authenticated: boolean;
  /** Something answered at the address, and hung up before the link was ready. */
  rebuffed: boolean;
  /** It opened and fell silent before `clips`, as when a long list holds up the ticks. */
  stalled: boolean;
  /** `clips` arrived, or messages flowed for long enough to show that none is coming. */
  settled: boolean;
  hurried: boolean;
}

interface AttemptListener {
  onInbound(inbound: Inbound): void;
  onAuthenticated(): void;
  onEnd(end: AttemptEnd): void;
}

export type Attempt = ReturnType<typeof startAttempt>;

/** One connection from opening to its end. `patience` multiplies the time limits until it settles. */
export function startAttempt(
  route: Route,
  patience: number,
  listener: AttemptListener,
) {
  const { transport, token, backlog = [] } = route;
  const read = createInboundReader();
  const withinRate = createRateLimit(LIMITS.eventsPerSecond, 1000);
  const connecting = transport.connect();
  const startedAt = performance.now();
  let heardAt = startedAt;
  let ready = false;
  let authenticated = false;
  let settled = false;
  let hurried = false;
  let silent = false;
  let over = false;

  const limit = (ms: number) =>
    settled && authenticated ? ms : Math.min(LONGEST_WAIT_MS, ms * patience);

  const deadline = watchDeadline(
    () => {
      if (authenticated) {
        return heardAt + limit(TIMINGS.silenceMs);
      }
      return Math.min(
        startedAt + limit(TIMINGS.authMs),
        hurried ? heardAt + HURRIED_WAIT_MS : Infinity,
      );
    },
    () => {
      silent = true;
      transport.close();
    },
  );

  function hear() {
    heardAt = performance.now();
    hurried = false;
  }

  function receive(text: string) {
    if (!withinRate()) {
      return transport.close();
    }
    const inbound = read(text);
    if (over || !inbound || !(inbound.event || inbound.envelope.id)) {
      return;
    }
    listener.onInbound(inbound);
    if (over) {
      return;
    }
    hear();
    const type = inbound.event?.type;
    if (!settled && (type === 'clips' || heardAt - startedAt > SETTLING_MS)) {
      settled = true;
      deadline.review();
    }
    if (!authenticated && type === 'status') {
      authenticated = true;
      deadline.review();
      listener.onAuthenticated();
    }
  }

  function end() {
    if (over) {
      return;
    }
    over = true;
    deadline.cancel();
    listener.onEnd({
      authenticated,
      settled,
      hurried,
      rebuffed: !ready && !silent && route.endpoint() !== undefined,
      stalled: ready && silent && !settled && !hurried,
    });
  }

  transport.onClose(end);
  transport.onProgress?.(hear);
  transport.onMessage(text => (ready ? receive(text) : backlog.push(text)));
  connecting.then(() => {
    ready = true;
    hear();
    if (token !== undefined) {
      transport.send(encodeGreeting('auth', { token }, randomId()));
    }
    backlog.splice(0).forEach(receive);
  }, end);

  return {
    send: transport.send,
    close: transport.close,
    /** There is news of the computer: give up soon, unless this attempt shows a sign of life. */
    hurry() {
      if (!authenticated) {
        hurried = true;
        deadline.review();
      }
    },
  };
}
