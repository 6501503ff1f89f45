import path from 'node:path';
import { isEqual, noop } from 'es-toolkit';
import {
  inSeconds,
  mp4Arguments,
  seekLeadMs,
} from '@/desktop/clips/ffmpeg-arguments';
import type { Ffmpeg } from '@/desktop/clips/ffmpeg.service';
import { finishClip } from '@/desktop/clips/finish-clip';
import type { Footage } from '@/desktop/clips/inspect';
import type { ReplayWindow } from '@/desktop/clips/library.type';
import type { WorkingFiles } from '@/desktop/clips/working-files';

const COPY_TIMEOUT_MS = 10 * 60_000;

interface CutOrder {
  /** Must bear a working name, since it is written into ffmpeg's script. */
  source: string;
  footage: Footage;
  window: ReplayWindow;
  stem: string;
}

/** The concat demuxer reads its script from standard input, so ffmpeg can start before that is known. */
const copyArguments = (isHevc: boolean, leadMs: number) => [
  ...['-f', 'concat', '-safe', '0', '-auto_convert', '0'],
  ...['-protocol_whitelist', 'pipe,file', '-i', 'pipe:0'],
  // Frames from the keyframe up to the window keep negative times, which an edit list hides.
  ...['-copyts', '-output_ts_offset', inSeconds(-leadMs), '-c', 'copy'],
  // Older versions ask for this before they put FLAC or Opus in an MP4.
  ...['-strict', 'experimental'],
  // Apple's players refuse HEVC under ffmpeg's default tag.
  ...(isHevc ? ['-tag:v', 'hvc1'] : []),
];

function planCut({ source, footage, window }: CutOrder) {
  const toMs = footage.durationMs - Math.max(0, window.endOffsetMs);
  const fromMs = Math.max(0, toMs - window.seconds * 1000);
  const leadMs = seekLeadMs(source, fromMs);
  const inFile = (ms: number) => inSeconds(footage.startMs + ms);
  const script = [
    `file file:${path.basename(source)}\n`,
    fromMs > leadMs ? `inpoint ${inFile(fromMs - leadMs)}\n` : '',
    toMs < footage.durationMs ? `outpoint ${inFile(toMs)}\n` : '',
  ].join('');
  const args = copyArguments(footage.isHevc, leadMs);
  return { args, script, expectedMs: toMs - fromMs };
}

export type Cutter = ReturnType<typeof createCutter>;

/** Stream-copies windows out of whole-buffer files. */
export function createCutter(ffmpeg: Ffmpeg, workingFiles: WorkingFiles) {
  let standby: ReturnType<typeof startCopier> | undefined;
  /** Those of the latest cut, and so most likely of the next. */
  let likelyArguments = copyArguments(false, 0);

  function startCopier(folder: string) {
    const name = workingFiles.unfinishedName();
    const dismissal = new AbortController();
    const args = likelyArguments;
    let instruct: (script: string) => void = noop;
    const done = ffmpeg.run('ffmpeg', [...args, ...mp4Arguments(name)], {
      cwd: folder,
      signal: dismissal.signal,
      timeoutMs: COPY_TIMEOUT_MS,
      input: new Promise(resolve => (instruct = resolve)),
    });
    return {
      folder,
      args,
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
    if (copier?.folder !== folder || !isEqual(copier.args, likelyArguments)) {
      return startCopier(folder);
    }
    standby = undefined;
    return copier;
  }

  function cut(order: CutOrder) {
    const { args, script, expectedMs } = planCut(order);
    likelyArguments = args;
    const copier = takeCopier(path.dirname(order.source));
    copier.instruct(script);
    return finishClip({
      written: copier.done,
      unfinished: copier.output,
      expectedMs,
      stem: order.stem,
    });
  }

  return { standBy, standDown, cut };
}
