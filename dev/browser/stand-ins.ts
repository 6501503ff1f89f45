import { createSignal } from '@/protocol/signal';
import type {
  Discovery,
  DiscoveryEvent,
  Haptics,
  KeepAwake,
  NetworkWatcher,
  Secrets,
} from '@/src/types/platform.type';

/** Every scan hears what is still advertised, as on a real network. */
export function createDiscoveryStandIn() {
  const events = createSignal<DiscoveryEvent>();
  const advertised = new Map<string, DiscoveryEvent>();
  let denied = false;

  const discovery: Discovery = {
    requestAccess: async () => !denied,
    scan(listener) {
      if (denied) {
        listener({ type: 'denied' });
      } else {
        advertised.forEach(event => listener(event));
      }
      return events.subscribe(listener);
    },
  };

  function report(event: DiscoveryEvent) {
    denied = event.type === 'denied';
    if (event.type === 'resolved') {
      advertised.set(event.announcement.instance, event);
    } else if (event.type === 'removed') {
      advertised.delete(event.instance);
    }
    events.emit(event);
  }

  return { discovery, report };
}

export function createNetworkStandIn(initial: { onWifi: boolean }) {
  const changes = createSignal<typeof initial>();
  let present = initial;

  const network: NetworkWatcher = {
    watch(listener) {
      listener(present);
      return changes.subscribe(listener);
    },
  };

  function report(next: typeof initial) {
    present = next;
    changes.emit(next);
  }

  return { network, report };
}

const SECRET_PREFIX = 'secret:';

/** A browser has no keychain: these are kept in clear text. */
export const secrets: Secrets = {
  get: async key => localStorage.getItem(SECRET_PREFIX + key),
  set: async (key, value) => localStorage.setItem(SECRET_PREFIX + key, value),
  remove: async key => localStorage.removeItem(SECRET_PREFIX + key),
  clear: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(SECRET_PREFIX))
      .forEach(key => localStorage.removeItem(key)),
};

// Safari and Firefox have no `vibrate`.
export const haptics: Haptics = {
  success: () => navigator.vibrate?.([40]),
  failure: () => navigator.vibrate?.([80, 60, 80]),
};

export function createKeepAwake(): KeepAwake {
  let lock: Promise<WakeLockSentinel | null> | undefined;

  function release() {
    void lock?.then(sentinel => sentinel?.release());
    lock = undefined;
  }

  return {
    release,
    activate() {
      release();
      // A browser refuses while the page is hidden or the battery is low.
      lock = navigator.wakeLock.request('screen').catch(() => null);
    },
  };
}
