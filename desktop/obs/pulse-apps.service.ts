import { groupBy } from 'es-toolkit';
import { execa } from 'execa';
import type { MixerSection } from '@/desktop/obs/mixer.type';
import { coalesce } from '@/desktop/obs/pacing';
import { refuseOn } from '@/desktop/obs/problems';
import { parseStreams, type PulseStream } from '@/desktop/obs/pulse-streams';
import { LIMITS } from '@/protocol/limits';
import type { AudioSource, Peaks } from '@/protocol/model.type';

const METER_FORMAT = [
  '--format=s16le',
  '--channels=1',
  '--rate=16000',
  '--latency-msec=50',
];

const run = execa({
  env: { LC_ALL: 'C' },
  stdin: 'ignore',
  stderr: 'ignore',
  reject: false,
});
const pactl = (...args: string[]) => run('pactl', args, { timeout: 2000 });

const nameOf = ({ appName }: PulseStream) => appName.slice(0, LIMITS.nameChars);
const idOf = (stream: PulseStream) => `pulse:${nameOf(stream)}`;

/** One row for each application, however many streams it opens and closes. */
const toSources = (streams: PulseStream[]) =>
  Object.entries(groupBy(streams, idOf)).map(([id, own]): AudioSource => ({
    id,
    name: nameOf(own[0]!),
    kind: 'app',
    volume: Math.max(...own.map(stream => stream.volume)),
    muted: own.every(stream => stream.muted),
    audible: true,
  }));

/** Starts a program that prints for as long as it runs. */
function follow(
  program: string,
  args: string[],
  onData: (chunk: Buffer) => void,
) {
  const child = run(program, args, { buffer: false });
  child.stdout.on('data', onData);
  return child;
}

function peakOf(samples: Buffer) {
  let peak = 0;
  for (let at = 0; at + 1 < samples.length; at += 2) {
    peak = Math.max(peak, Math.abs(samples.readInt16LE(at)));
  }
  return peak / 2 ** 15;
}

/** The applications playing through PulseAudio or PipeWire, until `ended` resolves. */
export async function watchPulseApps(
  ended: Promise<void>,
  onPeaks: (peaks: Peaks) => void,
): Promise<MixerSection & { isReachable(): boolean }> {
  const meters = new Map<string, ReturnType<typeof follow>>();
  let subscription: ReturnType<typeof follow> | undefined;
  let streams: PulseStream[] = [];
  let sources: AudioSource[] = [];
  let isStale = false;
  let areMetersOn = false;
  let hasEnded = false;

  function syncMeters() {
    const wanted = areMetersOn && !hasEnded ? streams : [];
    for (const [index, meter] of meters) {
      if (!wanted.some(stream => stream.index === index)) {
        meter.kill();
        meters.delete(index);
      }
    }
    for (const stream of wanted.filter(({ index }) => !meters.has(index))) {
      const args = [`--monitor-stream=${stream.index}`, ...METER_FORMAT];
      meters.set(
        stream.index,
        follow('parec', args, chunk =>
          onPeaks({ [idOf(stream)]: peakOf(chunk) }),
        ),
      );
    }
  }

  function subscribe() {
    subscription = follow('pactl', ['subscribe'], events => {
      isStale ||= events.includes('sink-input');
    });
    void subscription.then(() => (subscription = undefined));
  }

  let isReachable = false;
  const refresh = coalesce(async () => {
    if (!subscription && !hasEnded) {
      subscribe();
    }
    isStale = false;
    const { stdout, failed } = await pactl('list', 'sink-inputs');
    isReachable = !failed;
    streams = failed ? [] : parseStreams(stdout);
    sources = toSources(streams);
    syncMeters();
  });

  void ended.then(() => {
    hasEnded = true;
    subscription?.kill();
    syncMeters();
  });
  await refresh();

  return {
    isReachable: () => isReachable,
    sources() {
      if (isStale) {
        void refresh();
      }
      return sources;
    },
    refresh: async () => (subscription ? undefined : refresh()),
    setMetersOn(on) {
      areMetersOn = on;
      syncMeters();
    },
    async set({ id }, { volume, muted }) {
      const results = [];
      for (const { index } of streams.filter(stream => idOf(stream) === id)) {
        if (volume !== undefined) {
          // With a decimal point, pactl takes a linear factor.
          const factor = (volume / 100).toFixed(2);
          results.push(await pactl('set-sink-input-volume', index, factor));
        }
        if (muted !== undefined) {
          results.push(
            await pactl('set-sink-input-mute', index, muted ? '1' : '0'),
          );
        }
      }
      await refresh();
      refuseOn(
        results.length > 0 &&
          results.every(({ failed }) => failed) &&
          'app-gone',
      );
    },
  };
}
