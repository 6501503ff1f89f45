import { delay } from 'es-toolkit';
import type {
  ClipLibrary,
  SaveRequest,
  SaveTicket,
} from '@/desktop/clips/library.type';
import { createBufferWriter } from '@/desktop/obs/buffer-writer.service';
import type { ObsConnection } from '@/desktop/obs/connection.service';
import { folderProblem } from '@/desktop/obs/diagnosis';
import type { Outputs } from '@/desktop/obs/outputs.service';
import { coalesce } from '@/desktop/obs/pacing';
import { refusal, refuseOn } from '@/desktop/obs/problems';
import { newTag, tagOf } from '@/desktop/obs/save-tag';
import type { StraySaves } from '@/desktop/obs/stray-saves.service';
import { Refusal } from '@/protocol/computer/refusal';

const MOST_WAITING_TAPS = 50;
/** Long enough for a save that OBS has queued to write its first bytes. */
const OVERTAKEN_PAUSE_MS = 500;

interface Tap {
  ticket: SaveTicket;
  seconds: number;
  at: number;
}

/** Turns taps into clips. All the taps that queue behind one save share the next. */
export async function openReplays(
  obs: ObsConnection,
  outputs: Outputs,
  { library, strays }: { library: ClipLibrary; strays: StraySaves },
) {
  const writer = createBufferWriter(obs, outputs);
  const waiting: Tap[] = [];

  const adopt = (file: string) =>
    library.begin({ requestId: null, kind: 'quick' }).adopt(file);

  function place() {
    const { buffer, profile } = outputs.facts();
    return buffer ?? profile;
  }

  /** False when a hotkey's save got in first. */
  async function saveFor(taps: Tap[], tag: string) {
    const { file, endsAt } = await writer.write(tag);
    if (tagOf(file) !== tag) {
      return false;
    }
    let keep = false;
    const stopListening = obs.on('ReplayBufferSaved', ({ savedReplayPath }) => {
      // A hotkey's save went to the same name, so this file may be the player's too.
      keep ||= savedReplayPath === file;
    });
    const buffer = await library.claim(file);
    const cuts = taps.map(({ ticket, seconds, at }) =>
      ticket.cut(buffer, { seconds, endOffsetMs: Math.floor(endsAt - at) }),
    );
    void Promise.all(cuts).then(async () => {
      stopListening();
      const kept = await buffer.release({ keep });
      return kept && adopt(kept);
    });
    return true;
  }

  async function reasonFor(error: unknown) {
    const isAnswering = error instanceof Refusal && error.code !== 'obs-silent';
    const cause =
      isAnswering &&
      (await outputs.poll().then(
        () => folderProblem(outputs.facts()),
        () => null,
      ));
    return !cause && error instanceof Refusal
      ? error.message
      : refusal(cause || 'save-unfinished').message;
  }

  const serveWaiting = coalesce(async () => {
    while (waiting.length > 0) {
      const [taps, tag, savedTo] = [waiting.splice(0), newTag(), place()];
      strays.awaitedTags.add(tag);
      try {
        const isServed = await saveFor(taps, tag).finally(() =>
          strays.awaitedTags.delete(tag),
        );
        if (!isServed) {
          waiting.unshift(...taps);
          await delay(OVERTAKEN_PAUSE_MS);
        }
      } catch (error) {
        const reason = await reasonFor(error);
        taps.forEach(({ ticket }) => ticket.fail(reason));
        void strays.sweep(savedTo);
      }
    }
  });

  obs.on('ReplayBufferSaved', ({ savedReplayPath: file }) =>
    tagOf(file) ? strays.consider(file) : adopt(file),
  );
  if (tagOf(outputs.facts().buffer?.nameFormat ?? '')) {
    await writer.restoreFormat();
  }
  void strays.sweep(place());

  return {
    /** Resolves once every tap so far is with the clip library. */
    finish: serveWaiting,
    save(request: SaveRequest, seconds: number) {
      refuseOn(waiting.length >= MOST_WAITING_TAPS && 'too-many-saves');
      waiting.push({
        at: performance.now(),
        seconds,
        ticket: library.begin(request),
      });
      void serveWaiting();
    },
  };
}
