import os from 'node:os';
import { clamp } from 'es-toolkit';
import PQueue from 'p-queue';
import { refusal } from '@/desktop/clips/failure';
import {
  inputArguments,
  inSeconds,
  seekArguments,
  seekLeadMs,
} from '@/desktop/clips/ffmpeg-arguments';
import type { Ffmpeg } from '@/desktop/clips/ffmpeg.service';
import type { FileAccess } from '@/desktop/clips/file-access.service';
import type { ClipRecord } from '@/desktop/clips/session.schema';
import type { CaptureEngine } from '@/protocol/computer/engine.type';

const CONCURRENCY = clamp(Math.floor(os.availableParallelism() / 2), 2, 4);
const MOST_WAITING = 256;
/** Sound may outlast the picture, so this near the end there may be no later frame. */
const ENDING_MS = 500;

/** The first frame at or after `atMs`, which is where a trim would start, or else the last one. */
function frameArguments(record: ClipRecord, atMs: number, width: number) {
  const wantedMs = clamp(atMs, 0, record.durationMs);
  const isEnding = wantedMs > record.durationMs - ENDING_MS;
  const leadMs = Math.max(
    seekLeadMs(record.file, wantedMs),
    isEnding ? Math.min(wantedMs, 2 * ENDING_MS) : 0,
  );
  // The last frame is repeated, so that there is one to find after the lead.
  const skipLead = `tpad=stop_mode=clone:stop_duration=2,trim=start=${inSeconds(leadMs)},`;
  // JPEG viewers assume BT.601, and footage is nearly always BT.709.
  const scale = `scale=min(iw\\,${Math.round(width)}):-2:out_color_matrix=bt601,format=yuvj420p`;
  return [
    ...seekArguments(wantedMs - leadMs),
    ...inputArguments(record.file),
    ...['-map', '0:v:0', '-vf', leadMs > 0 ? skipLead + scale : scale],
    ...['-frames:v', '1', '-q:v', '5', '-f', 'mjpeg', 'pipe:1'],
  ];
}

export function createFrameReader(
  ffmpeg: Ffmpeg,
  access: FileAccess,
): CaptureEngine['frames'] {
  const queue = new PQueue({ concurrency: CONCURRENCY });
  let requests = 0;

  const readJpeg = (id: string, atMs: number, width: number) =>
    access.read(id, (record, signal) =>
      ffmpeg.run('ffmpeg', frameArguments(record, atMs, width), {
        signal,
        lowPriority: true,
        timeoutMs: 60_000,
      }),
    );

  return async ({ id, atMs: times, width }) => {
    if (!ffmpeg.isPresent()) {
      throw refusal('ffmpeg-missing');
    }
    if (queue.size + times.length > MOST_WAITING) {
      throw refusal('busy');
    }
    // The newest request goes first: it is for what the player is looking at.
    const priority = ++requests;
    const jpegs = await Promise.all(
      times.map(atMs =>
        queue
          .add(() => readJpeg(id, atMs, width), { priority })
          .catch(() => null),
      ),
    );
    return times.flatMap((atMs, index) => {
      const jpeg = jpegs[index];
      return jpeg?.length
        ? [{ atMs, jpegBase64: jpeg.toString('base64') }]
        : [];
    });
  };
}
