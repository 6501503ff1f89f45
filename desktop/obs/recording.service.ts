import { once } from 'es-toolkit';
import type { ClipLibrary, SaveTicket } from '@/desktop/clips/library.type';
import type { ObsConnection } from '@/desktop/obs/connection.service';
import { coalesce } from '@/desktop/obs/pacing';
import { refusal, refuseOn, type Problem } from '@/desktop/obs/problems';

const STOP_PATIENCE_MS = 60_000;

export type Recording = Awaited<ReturnType<typeof watchRecording>>;

/** The file being recorded. It outlives a connection, since OBS may die with it open. */
export interface OpenRecording {
  file?: string;
}

/** Follows OBS's recording, whoever starts and stops it, and lists each finished file. */
export async function watchRecording(
  obs: ObsConnection,
  {
    library,
    openRecording,
  }: { library: ClipLibrary; openRecording: OpenRecording },
) {
  let state = { isActive: false, isPaused: false, recordedMs: 0, readAt: 0 };
  let stopping: { ticket(): SaveTicket; timer: NodeJS.Timeout } | undefined;

  const refresh = coalesce(async () => {
    const status = await obs.call('GetRecordStatus');
    state = {
      isActive: status.outputActive,
      isPaused: status.outputActive && status.outputPaused,
      recordedMs: status.outputDuration,
      readAt: Date.now(),
    };
  });

  function takeStopTicket() {
    const stop = stopping;
    stopping = undefined;
    clearTimeout(stop?.timer);
    return stop?.ticket;
  }

  const failStop = (problem: Problem) =>
    takeStopTicket()?.().fail(refusal(problem).message);

  function finishFile(file = openRecording.file, ticket?: SaveTicket) {
    openRecording.file = undefined;
    if (file !== undefined) {
      void (
        ticket ?? library.begin({ requestId: null, kind: 'session' })
      ).adopt(file);
    }
  }

  obs.on('RecordStateChanged', ({ outputState, outputPath }) => {
    if (outputState.endsWith('STARTED')) {
      openRecording.file = outputPath || undefined;
    } else if (outputState.endsWith('STOPPED')) {
      state = { ...state, isActive: false, isPaused: false };
      finishFile(openRecording.file ?? outputPath, takeStopTicket()?.());
    }
    if (!outputState.endsWith('ING')) {
      void refresh();
    }
  });
  obs.on('RecordFileChanged', ({ newOutputPath }) => {
    finishFile();
    openRecording.file = newOutputPath;
  });
  void obs.closed.then(() => failStop('obs-closed'));

  const interrupted = openRecording.file;
  await refresh();
  if (interrupted && !state.isActive) {
    finishFile();
  }

  return {
    isActive: () => state.isActive,
    isPaused: () => state.isPaused,
    /** Moves on during a pause, so that the phone's timer stands still. */
    startedAt() {
      const { isActive, isPaused, readAt, recordedMs } = state;
      const startedAtMs = (isPaused ? Date.now() : readAt) - recordedMs;
      return isActive ? new Date(startedAtMs).toISOString() : null;
    },

    async start() {
      refuseOn(
        stopping && 'already-stopping',
        state.isActive && 'already-recording',
      );
      await obs.until(
        'RecordStateChanged',
        ({ outputActive }) => outputActive,
        () => obs.call('StartRecord'),
      );
      await refresh();
    },

    async stop(requestId: string) {
      refuseOn(
        !state.isActive && 'not-recording',
        stopping && 'already-stopping',
      );
      // Begun by OBS's answer or by the finished file, whichever comes first.
      const ticket = once(() => library.begin({ requestId, kind: 'session' }));
      const timer = setTimeout(failStop, STOP_PATIENCE_MS, 'save-unfinished');
      stopping = { ticket, timer };
      await obs.call('StopRecord').catch(error => {
        takeStopTicket();
        throw error;
      });
      ticket();
    },
  };
}
