import type { Unsubscribe } from '@/protocol/transport.type';

/** Returns a switch for a job: it starts or stops only when the wish changes. */
export function runWhile(start: () => Unsubscribe): (wanted: boolean) => void {
  let running = false;
  let stop: Unsubscribe | undefined;
  return wanted => {
    if (wanted !== running) {
      running = wanted;
      if (wanted) {
        stop = start();
      } else {
        stop?.();
      }
    }
  };
}
