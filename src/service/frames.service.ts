import type { CommandMap } from '@/protocol/message.type';
import type { Frame } from '@/protocol/model.type';
import { sendCommand } from '@/src/service/command.service';
import { link } from '@/src/service/link.service';

const LONGEST_WAIT_MS = 20_000;

/** Pictures are a nicety: any failure gives no frames, and no toast. */
export function requestFrames(
  request: CommandMap['clip.frames'],
): Promise<Frame[]> {
  const command = sendCommand('clip.frames', request);
  if (!command) {
    return Promise.resolve([]);
  }
  return new Promise(resolve => {
    const timer = setTimeout(() => finish([]), LONGEST_WAIT_MS);
    const subscriptions = [
      link.onChange(() => finish([])),
      link.onInbound(({ event }) => {
        if (
          event?.type === 'clip.frames' &&
          (event.payload.requestId ?? event.id) === command.requestId
        ) {
          finish(event.payload.frames);
        }
      }),
    ];
    function finish(frames: Frame[]) {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      resolve(frames);
    }
    void command.outcome.then(({ state }) => state === 'acked' || finish([]));
  });
}
