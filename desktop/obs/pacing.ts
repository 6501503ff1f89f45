import { noop } from 'es-toolkit';
import PQueue from 'p-queue';

/** Runs `work` once at a time. Each caller gets a run that began after its call. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  const queue = new PQueue({ concurrency: 1 });
  let latest = Promise.resolve();
  return () => {
    if (queue.size === 0) {
      latest = queue.add(work);
      // An event handler has nobody to tell, and the next event or poll reads again.
      latest.catch(noop);
    }
    return latest;
  };
}

/** Polls only as often as it is called, so that nothing runs while nobody is looking. */
export function pollOnDemand(poll: () => Promise<unknown>, everyMs: number) {
  let dueAt = 0;
  return async () => {
    if (performance.now() >= dueAt) {
      dueAt = Infinity;
      await poll().catch(noop);
      dueAt = performance.now() + everyMs;
    }
  };
}
