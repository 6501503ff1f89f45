import path from 'node:path';
import { noop } from 'es-toolkit';
import {
  inSeconds,
  mp4Arguments,
  type Ffmpeg,
} from '@/desktop/clips/ffmpeg.service';
import { finishClip } from '@/desktop/clips/finish-clip';
import type { Footage } from '@/desktop/clips/inspect';
import type { ReplayWindow } from '@/desktop/clips/library.type';
import type { WorkingFiles } from '@/desktop/clips/working-files';

const COPY_TIMEOUT_MS = 10 * 60_000;

/** The concat demuxer reads its orders from standard input, so ffmpeg can start before they are known. */
const COPY_ARGUMENTS = [
  ...['-f', 'concat', '-safe', '0', '-auto_convert', '0'],
  ...['-protocol_whitelist', 'pipe,file', '-i', 'pipe:0'],
  // Frames from the keyframe up to the window keep negative times, which an edit list hides.
  ...['-copyts', '-c', 'copy'],
];

interface CutOrder {
  /** Must bear a working name, since it is written into ffmpeg's orders. */
  source: string;
  footage: Footage;
  window: ReplayWindow;
  stem: string;
}

export type Cutter = ReturnType<typeof createCutter>;

/** Stream-copies windows out of whole-buffer files. */
export function createCutter(ffmpeg: Ffmpeg, workingFiles: WorkingFiles) {
  let standby: ReturnType<typeof startCopier> | undefined;

  function startCopier(folder: string) {
    const name = workingFiles.unfinishedName();
    const dismissal = new AbortController();
    let instruct: (orders: string) => void = noop;
    const done = ffmpeg.run(
      'ffmpeg',
      [...COPY_ARGUMENTS, ...mp4Arguments(name)],
      {
        cwd: folder,
        signal: dismissal.signal,
        timeoutMs: COPY_TIMEOUT_MS,
        input: new Promise(resolve => (instruct = resolve)),
      },
    );
    return {
      folder,
      output: path.join(folder, name),
      instruct,
      done,
      dismissal,
    };
  }

  /** Starting ffmpeg takes longer than most cuts, so it starts while the buffer is being written. */
  function standBy(folder: string) {
    if (!standby) {
      const copier = startCopier(folder);
      standby = copier;
      copier.done.catch(() => {
        standby = standby === copier ? undefined : standby;
      });
    }
  }

  async function standDown() {
    const copier = standby;
    standby = undefined;
    copier?.dismissal.abort();
    await copier?.done.catch(noop);
  }

  function takeCopier(folder: string) {
    const copier = standby;
    if (copier?.folder !== folder) {
      return startCopier(folder);
    }
    standby = undefined;
    return copier;
  }

  async function cut({ source, footage, window, stem }: CutOrder) {
    const toMs = footage.durationMs - Math.max(0, window.endOffsetMs);
    const fromMs = Math.max(0, toMs - window.seconds * 1000);
    const copier = takeCopier(path.dirname(source));
    copier.instruct(
      [
        `file file:${path.basename(source)}`,
        fromMs > 0 ? `inpoint ${inSeconds(footage.startMs + fromMs)}` : '',
        toMs < footage.durationMs
          ? `outpoint ${inSeconds(footage.startMs + toMs)}`
          : '',
        '',
      ].join('\n'),
    );
    return finishClip({
      written: copier.done,
      unfinished: copier.output,
      expectedMs: toMs - fromMs,
      stem,
    });
  }

  return { standBy, standDown, cut };
}
