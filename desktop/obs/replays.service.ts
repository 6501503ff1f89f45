import { delay, noop } from 'es-toolkit';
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
import { tagOf } from '@/desktop/obs/save-tag';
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

  function sweep() {
    const { buffer, profile } = outputs.facts();
    void strays.sweep((buffer ?? profile).folder, buffer?.naming.format);
  }

  /** False when a hotkey's save got in first. */
  async function saveFor(taps: Tap[]) {
    const tag = writer.newTag();
    let announcements = 0;
    const stopCounting = obs.on('ReplayBufferSaved', ({ savedReplayPath }) => {
      announcements += Number(tagOf(savedReplayPath) === tag);
    });
    strays.awaitedTags.add(tag);
    try {
      const { file, endsAt } = await writer.write(tag);
      if (tagOf(file) !== tag) {
        return false;
      }
      const buffer = await library.claim(file);
      for (const { ticket, seconds, at } of taps) {
        void ticket.cut(buffer, {
          seconds,
          endOffsetMs: Math.floor(endsAt - at),
        });
      }
      // If a hotkey's save went to the same name, the whole file is the player's too.
      void buffer
        .release({ keep: announcements > 1 })
        .then(kept => (kept ? adopt(kept) : undefined));
      return true;
    } finally {
      stopCounting();
      strays.awaitedTags.delete(tag);
    }
  }

  async function fail(taps: Tap[], error: unknown) {
    let cause = error instanceof Refusal ? error : refusal('save-unfinished');
    if (cause.code === 'buffer-stopped') {
      // A write that fails stops the buffer, and OBS doesn't say why.
      await outputs.poll().catch(noop);
      cause = refusal(folderProblem(outputs.facts()) ?? 'buffer-stopped');
    }
    taps.forEach(({ ticket }) => ticket.fail(cause.message));
    // In these two cases OBS may yet finish the file, and then it announces it.
    if (!['save-unfinished', 'obs-silent'].includes(cause.code)) {
      sweep();
    }
  }

  const serveWaiting = coalesce(async () => {
    while (waiting.length > 0) {
      const taps = waiting.splice(0);
      try {
        if (!(await saveFor(taps))) {
          waiting.unshift(...taps);
          await delay(OVERTAKEN_PAUSE_MS);
        }
      } catch (error) {
        await fail(taps, error);
      }
    }
  });

  obs.on('ReplayBufferSaved', ({ savedReplayPath: file }) =>
    tagOf(file) ? strays.consider(file) : adopt(file),
  );
  if (tagOf(outputs.facts().buffer?.naming.format ?? '')) {
    await writer.restoreFormat();
  }
  sweep();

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
