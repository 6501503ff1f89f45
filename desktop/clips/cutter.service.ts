import { link, stat } from 'node:fs/promises';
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
/** A few frames, which a stream copy can be out by as well. */
const EDGE_SLACK_MS = 100;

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

/** Whether a cut would only write the same clip out again. */
const isClipAlready = ({ footage, window }: CutOrder) =>
  footage.isPlainMp4 &&
  !footage.isHevc &&
  window.endOffsetMs <= EDGE_SLACK_MS &&
  footage.durationMs <= window.seconds * 1000 + EDGE_SLACK_MS;

/** False on a disk without hard links, and the second time, so that two taps get two files. */
const linkOnce = async (source: string, name: string) =>
  (await stat(source)).nlink === 1 &&
  link(source, name).then(
    () => true,
    () => false,
  );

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

  async function cut(order: CutOrder) {
    const { source, stem } = order;
    const folder = path.dirname(source);
    const { args, script, expectedMs } = planCut(order);
    const unfinished = path.join(folder, workingFiles.unfinishedName());
    if (isClipAlready(order) && (await linkOnce(source, unfinished))) {
      return finishClip({ unfinished, expectedMs, stem });
    }
    likelyArguments = args;
    const copier = takeCopier(folder);
    copier.instruct(script);
    return finishClip({
      written: copier.done,
      unfinished: copier.output,
      expectedMs,
      stem,
    });
  }

  return { standBy, standDown, cut };
}
