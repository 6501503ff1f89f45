// The connection state machine. It holds at most one attempt, and never gives up.
import { createSignal } from '@/protocol/signal';
import {
  startAttempt,
  type Attempt,
  type AttemptEnd,
} from '@/src/service/attempt.service';
import type { Dialer, Inbound, LinkState, Route } from '@/src/types/link.type';
import type { Endpoint } from '@/src/types/platform.type';

const FIRST_BACKOFF_MS = 1000;
const LONGEST_BACKOFF_MS = 8000;
const MOST_PATIENCE = 8;

const changes = createSignal<{ state: LinkState; endpoint?: Endpoint }>();
const inbound = createSignal<Inbound>();
const rebuffs = createSignal();

let state: LinkState = 'disconnected';
let dialer: Dialer | undefined;
let attempt: Attempt | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let backoffMs = FIRST_BACKOFF_MS;
let patience = 1;
let paused = true;
let firstHoldMs = 0;
let rebuffCount = 0;

function enter(next: LinkState, endpoint?: Endpoint) {
  if (next !== state) {
    state = next;
    changes.emit({ state, endpoint });
  }
}

function abandon() {
  const abandoned = attempt;
  attempt = undefined;
  clearTimeout(retryTimer);
  abandoned?.close();
}

function lose() {
  abandon();
  if (state === 'connected') {
    enter('reconnecting');
  }
}

function backOff() {
  clearTimeout(retryTimer);
  retryTimer = setTimeout(() => tryRoutes(), backoffMs);
  backoffMs = Math.min(LONGEST_BACKOFF_MS, backoffMs * 2);
}

function afterAttempt(
  end: AttemptEnd,
  endpoint: Endpoint | undefined,
  failed: Endpoint[],
) {
  attempt = undefined;
  if (end.stalled) {
    patience = Math.min(MOST_PATIENCE, patience * 2);
  } else if (end.settled || !endpoint) {
    patience = 1;
  }
  if (end.authenticated) {
    backOff();
    enter('reconnecting');
  } else if (end.hurried) {
    tryRoutes();
  } else if (endpoint) {
    // The wrong machine may have answered first; the other addresses still get their turn.
    tryRoutes([...failed, endpoint]);
  } else {
    backOff();
  }
  // Once may be no more than a drop in mid-handshake.
  if (end.rebuffed && ++rebuffCount > 1) {
    rebuffs.emit();
  }
}

function follow(route: Route, onEnd: (end: AttemptEnd) => void) {
  const started = startAttempt(route, patience, {
    onInbound: inbound.emit,
    onAuthenticated() {
      rebuffCount = 0;
      backoffMs = FIRST_BACKOFF_MS;
      enter('connected', route.endpoint());
    },
    onEnd: end => attempt === started && onEnd(end),
  });
  attempt = started;
}

function tryRoutes(failed: Endpoint[] = []) {
  abandon();
  if (!dialer || paused) {
    return;
  }
  if (firstHoldMs > 0) {
    retryTimer = setTimeout(() => tryRoutes(), firstHoldMs);
    firstHoldMs = 0;
    return;
  }
  const route = dialer(failed);
  if (route) {
    follow(route, end => afterAttempt(end, route.endpoint(), failed));
  } else {
    backOff();
  }
}

/** Goes on over the socket of a pairing just allowed, or reconnects if no `status` follows. */
function takeOver(paired: Route) {
  follow(paired, end =>
    end.authenticated ? afterAttempt(end, paired.endpoint(), []) : tryRoutes(),
  );
  retryTimer = setTimeout(() => attempt?.hurry(), FIRST_BACKOFF_MS);
}

function close() {
  abandon();
  dialer = undefined;
  enter('disconnected');
}

export const link = {
  onChange: changes.subscribe,
  onInbound: inbound.subscribe,
  /** Fires when the encrypted handshake keeps failing. */
  onRebuff: rebuffs.subscribe,
  close,

  /** `holdMs` delays the first try, unless `tryNow` cuts it short. */
  open(
    nextDialer: Dialer,
    { paired, holdMs = 0 }: { paired?: Route; holdMs?: number } = {},
  ) {
    close();
    dialer = nextDialer;
    backoffMs = FIRST_BACKOFF_MS;
    patience = 1;
    firstHoldMs = holdMs;
    rebuffCount = 0;
    enter('connecting');
    if (paired && !paused) {
      takeOver(paired);
    } else {
      paired?.transport.close();
      tryRoutes();
    }
  },

  /** False, with nothing sent or queued, unless connected. */
  send(text: string): boolean {
    if (state !== 'connected') {
      return false;
    }
    attempt?.send(text);
    return true;
  },

  /** Cuts a wait short, because the computer or the network may be back. */
  tryNow: () => (attempt ? attempt.hurry() : tryRoutes()),

  /** Gives up a connection that is known to be gone. */
  restart() {
    lose();
    tryRoutes();
  },

  /** Timers stop in the background, so a link kept there could die unnoticed. */
  setPaused(next: boolean) {
    paused = next;
    if (paused) {
      lose();
    } else if (!attempt) {
      tryRoutes();
    }
  },
};
