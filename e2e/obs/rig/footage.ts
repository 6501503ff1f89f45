import { chunk, mapValues, median, sumBy } from 'es-toolkit';
import { execa } from 'execa';
import { COUNTER, TONES } from './desk';

const SAMPLE_RATE = 8000;

async function decode(source: string | Buffer, outputOptions: string) {
  const piped = typeof source !== 'string';
  const { stdout } = await execa(
    'ffmpeg',
    [
      ...['-v', 'error', '-xerror', '-i', piped ? '-' : source],
      ...outputOptions.split(' '),
      '-',
    ],
    {
      encoding: 'buffer',
      stripFinalNewline: false,
      input: piped ? source : '',
    },
  );
  return stdout;
}

export async function probe(file: string) {
  const { stdout } =
    await execa`ffprobe -v error -of json -show_format -show_streams ${file}`;
  const { format, streams } = JSON.parse(stdout);
  const ofType = type => streams.filter(stream => stream.codec_type === type);
  return {
    container: format.format_name as string,
    durationMs: Number(format.duration) * 1000,
    sizeBytes: Number(format.size),
    width: ofType('video')[0].width as number,
    audioTracks: ofType('audio').length as number,
  };
}

/** Decodes a whole video, or one picture, and reads the counter in each frame. */
export async function readCounter(source: string | Buffer) {
  const { cells, clockCells, tickMs } = COUNTER;
  const pixels = await decode(
    source,
    `-an -vf crop=iw:ih/4:0:ih/8,format=gray,scale=${cells}:1:flags=area -fps_mode passthrough -enc_time_base 1/1000 -f rawvideo`,
  );
  const toNumber = (bits: number[]) =>
    sumBy(bits, (light, place) => (light > 127 ? 2 ** place : 0));
  const turnMs = 2 ** clockCells * tickMs;
  const now = Date.now();
  return chunk([...pixels], cells).map(row => ({
    drawnAt:
      now - ((now - toNumber(row.slice(0, clockCells)) * tickMs) % turnMs),
    monitor: toNumber(row.slice(clockCells)),
  }));
}

/** The wall-clock times at which a video's first and last frames were drawn. */
export async function readSpan(file: string) {
  const frames = await readCounter(file);
  return { from: frames[0].drawnAt, to: frames.at(-1)!.drawnAt };
}

function amplitudeAt(hertz: number, samples: number[]) {
  const step = (2 * Math.PI * hertz) / SAMPLE_RATE;
  const along = wave => sumBy(samples, (value, at) => value * wave(step * at));
  return (2 * Math.hypot(along(Math.cos), along(Math.sin))) / samples.length;
}

/** How loud each of the desk's tones is in a video's last second, in decibels. */
export async function readTones(file: string, track = 0) {
  const bytes = await decode(
    file,
    `-map 0:a:${track} -ac 1 -ar ${SAMPLE_RATE} -f f32le`,
  );
  const samples = [...new Float32Array(Uint8Array.from(bytes).buffer)];
  // The median of short slices ignores the dropouts of a busy machine.
  const slices = chunk(samples.slice(-SAMPLE_RATE), SAMPLE_RATE / 20);
  return mapValues(
    TONES,
    hertz =>
      20 * Math.log10(median(slices.map(slice => amplitudeAt(hertz, slice)))),
  );
}
