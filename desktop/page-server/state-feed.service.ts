import type { Companion } from '@/desktop/companion.type';
import { EVERY_ADDRESS, privateAddresses } from '@/desktop/network/addresses';
import type { PageState } from '@/desktop/page.type';
import type { Unsubscribe } from '@/protocol/transport.type';

/** The checklist and the addresses announce no changes, so an open page has them read. */
const READ_INTERVAL_MS = 500;

export interface StateFeed {
  /** Sends the state as JSON at once, and then only when it differs. */
  watch(send: (json: string) => void): Unsubscribe;
  isWatched(): boolean;
}

export function createStateFeed(
  companion: Companion,
  bindAddress: string,
): StateFeed {
  let watchers = 0;

  const hosts = () =>
    bindAddress === EVERY_ADDRESS
      ? privateAddresses().map(({ address }) => address)
      : [bindAddress];

  const read = (): PageState => ({
    settings: companion.settings(),
    addresses: hosts().map(host => `${host}:${companion.port}`),
    serverProblem: companion.serverProblem(),
    prompt: companion.gate.prompt(),
    phones: companion.phones(),
    theme: companion.theme(),
    checklist: companion.engine.checklist(),
  });

  return {
    watch(send) {
      let sent = '';
      const refresh = () => {
        const json = JSON.stringify(read());
        if (json !== sent) {
          sent = json;
          send(json);
        }
      };
      refresh();
      watchers += 1;
      const timer = setInterval(refresh, READ_INTERVAL_MS);
      const unsubscribe = companion.onChange(refresh);
      return () => {
        watchers -= 1;
        clearInterval(timer);
        unsubscribe();
      };
    },
    isWatched: () => watchers > 0,
  };
}
