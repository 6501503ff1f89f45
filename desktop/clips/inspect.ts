import { stat } from 'node:fs/promises';
import { noop } from 'es-toolkit';
import {
  EncodedPacketSink,
  FilePathSource,
  Input,
  MATROSKA,
  MP4,
  QTFF,
  UnsupportedInputFormatError,
  type InputVideoTrack,
} from 'mediabunny';
import { refusal } from '@/desktop/clips/failure';
import { inputArguments } from '@/desktop/clips/ffmpeg-arguments';
import type { Ffmpeg } from '@/desktop/clips/ffmpeg.service';

/** Tracks end on whole packets, and a stream copy on whole groups of reordered frames. */
const TOLERANCE_MS = 500;
const PROBE_TIMEOUT_MS = 30_000;

export interface Footage {
  /** The file's own timestamp for its beginning, which is 0 in all but a few formats. */
  startMs: number;
  durationMs: number;
  isHevc: boolean;
  /** An MP4 with one index. A fragmented one, which some editors refuse, states no length. */
  isPlainMp4: boolean;
}

interface ProbeReport {
  packets?: unknown[];
  streams?: { codec_name?: string }[];
  format?: { start_time?: string; duration?: string };
}

const inMs = (seconds: number) => Math.round(seconds * 1000);

async function withVideo<Result>(
  file: string,
  read: (input: Input, video: InputVideoTrack) => Promise<Result>,
): Promise<Result> {
  if ((await stat(file)).size === 0) {
    throw refusal('file-empty');
  }
  const input = new Input({
    source: new FilePathSource(file, { handleUnhandledError: noop }),
    formats: [MP4, QTFF, MATROSKA],
  });
  try {
    const [video] = await input.getVideoTracks();
    if (!video) {
      throw refusal('file-empty');
    }
    return await read(input, video);
  } finally {
    input.dispose();
  }
}

/** Reads the first and last picture from the disk, and says when they show. */
async function pictureSpan(video: InputVideoTrack) {
  const packets = new EncodedPacketSink(video);
  const first = await packets.getFirstKeyPacket();
  if (!first) {
    throw refusal('file-empty');
  }
  const last = await packets.getPacket(Infinity);
  if (!last) {
    throw refusal('file-cut-short');
  }
  return {
    fromMs: inMs(first.timestamp),
    toMs: inMs(last.timestamp + last.duration),
  };
}

async function probe(ffmpeg: Ffmpeg, file: string): Promise<Footage> {
  const output = await ffmpeg.run(
    'ffprobe',
    [
      ...['-select_streams', 'v:0', '-read_intervals', '%+#1', '-of', 'json'],
      ...[
        '-show_entries',
        'packet=size:stream=codec_name:format=start_time,duration',
      ],
      ...inputArguments(file),
    ],
    { timeoutMs: PROBE_TIMEOUT_MS },
  );
  const { packets, streams, format } = JSON.parse(
    output.toString(),
  ) as ProbeReport;
  const durationMs = inMs(Number(format?.duration));
  if (!packets?.length || !(durationMs > 0)) {
    throw refusal('file-unplayable');
  }
  return {
    startMs: inMs(Number(format?.start_time ?? 0)),
    durationMs,
    isHevc: streams?.[0]?.codec_name === 'hevc',
    isPlainMp4: false,
  };
}

/** What a whole-buffer file says it holds. Matroska says so only once it is complete. */
export function inspectBuffer(ffmpeg: Ffmpeg, file: string): Promise<Footage> {
  return withVideo(file, async (input, video) => {
    const stated = await input.getDurationFromMetadata();
    const format = await input.getFormat();
    if (!stated && format === MATROSKA) {
      throw refusal('file-cut-short');
    }
    const durationMs = inMs(stated || (await input.computeDuration()));
    if (durationMs === 0) {
      throw refusal('file-empty');
    }
    return {
      startMs: 0,
      durationMs,
      isHevc: (await video.getCodec()) === 'hevc',
      isPlainMp4: Boolean(stated) && format === MP4,
    };
  }).catch(error => {
    if (error instanceof UnsupportedInputFormatError && ffmpeg.isPresent()) {
      return probe(ffmpeg, file);
    }
    throw error;
  });
}

/** The length of a file that we wrote, which must have pictures for all of `expectedMs`. */
export const verifyLength = (file: string, expectedMs: number) =>
  withVideo(file, async (input, video) => {
    const { fromMs, toMs } = await pictureSpan(video);
    if (fromMs > TOLERANCE_MS || Math.abs(toMs - expectedMs) > TOLERANCE_MS) {
      throw new Error(`Got ${fromMs} to ${toMs} of ${expectedMs} ms`);
    }
    return inMs(await input.computeDuration());
  });

/**
 * The length of a playable file that someone else wrote. ffprobe goes first: it knows
 * more formats, and parsing the index of an hours-long file here would hold up `status`.
 */
export const measure = (ffmpeg: Ffmpeg, file: string): Promise<number> =>
  probe(ffmpeg, file).then(
    footage => footage.durationMs,
    () =>
      withVideo(file, async (input, video) => {
        const { toMs } = await pictureSpan(video);
        const statedMs = inMs((await input.getDurationFromMetadata()) ?? 0);
        const isTrue = statedMs > 0 && statedMs <= toMs + TOLERANCE_MS;
        return isTrue ? statedMs : toMs;
      }),
  );

/** Throws if the end, which is the moment that the player wanted, never reached the disk. */
export const verifyEnding = (file: string, { durationMs }: Footage) =>
  withVideo(file, async (_input, video) => {
    if ((await pictureSpan(video)).toMs < durationMs - TOLERANCE_MS) {
      throw refusal('file-cut-short');
    }
  }).catch(error => {
    if (!(error instanceof UnsupportedInputFormatError)) {
      throw error;
    }
  });
