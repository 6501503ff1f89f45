import type { CaptureEngine } from '@/protocol/computer/engine.type';
import { encodeEvent } from '@/protocol/envelope';
import { TIMINGS } from '@/protocol/limits';
import type { Unsubscribe, Wire } from '@/protocol/transport.type';

/** Sends the loudest peak of each tenth of a second to the phones that asked for levels. */
export function createLevelFeed(
  engine: CaptureEngine,
): (wire: Wire, on: boolean) => void {
  const watchers = new Set<Wire>();
  let stop: Unsubscribe | undefined;

  function start(): Unsubscribe {
    const loudest = new Map<string, number>();
    let heard = false;
    let previous = {};
    const unwatch = engine.watchLevels(peaks => {
      heard = true;
      for (const [sourceId, peak] of Object.entries(peaks)) {
        loudest.set(
          sourceId,
          Math.max(Number(peak.toFixed(4)), loudest.get(sourceId) ?? 0),
        );
      }
    });
    const timer = setInterval(() => {
      // One late report is jitter, and repeats the last levels. Two are silence.
      const peaks = heard ? Object.fromEntries(loudest) : previous;
      previous = heard ? peaks : {};
      heard = false;
      loudest.clear();
      const text = encodeEvent('audio.levels', { peaks });
      watchers.forEach(wire => wire.send(text));
    }, TIMINGS.levelsIntervalMs);
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }

  return (wire, on) => {
    if (on) {
      watchers.add(wire);
      stop ??= start();
    } else if (watchers.delete(wire) && watchers.size === 0) {
      stop?.();
      stop = undefined;
    }
  };
}
