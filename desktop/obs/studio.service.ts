import type { ClipLibrary } from '@/desktop/clips/library.type';
import { BYTES_PER_MB } from '@/desktop/obs/buffer-figures';
import { createConfiguration } from '@/desktop/obs/configuration.service';
import {
  nullIfDeclined,
  type ObsConnection,
} from '@/desktop/obs/connection.service';
import { watchDisplays } from '@/desktop/obs/displays.service';
import type { MixerMemory } from '@/desktop/obs/mixer-memory.service';
import { openMixer } from '@/desktop/obs/mixer.service';
import { watchOutputs } from '@/desktop/obs/outputs.service';
import { pollOnDemand } from '@/desktop/obs/pacing';
import { endDetour } from '@/desktop/obs/profile-reload.service';
import {
  watchRecording,
  type OpenRecording,
} from '@/desktop/obs/recording.service';
import { openReplays } from '@/desktop/obs/replays.service';
import type { StraySaves } from '@/desktop/obs/stray-saves.service';
import type { Peaks } from '@/protocol/model.type';

const GAUGES_POLL_MS = 1000;
const DEVICES_POLL_MS = 5000;
/** A shorter clip's size is mostly the footage back to its first keyframe. */
const SHORTEST_SAMPLE_MS = 10_000;

export type Studio = Awaited<ReturnType<typeof openStudio>>;

/** What lasts from one connection to the next. */
interface Lasting {
  library: ClipLibrary;
  strays: StraySaves;
  mixerMemory: MixerMemory;
  openRecording: OpenRecording;
  onPeaks(peaks: Peaks): void;
}

/** One running OBS, mirrored in memory. All of it is dropped with the connection. */
export async function openStudio(obs: ObsConnection, lasting: Lasting) {
  const { library } = lasting;
  const { obsVersion } = await obs.call('GetVersion');
  await endDetour(obs).catch(nullIfDeclined);
  const outputs = await watchOutputs(obs);
  const replays = await openReplays(obs, outputs, lasting);
  const recording = await watchRecording(obs, lasting);
  const displays = await watchDisplays(obs);
  const mixer = await openMixer(obs, lasting);
  const configuration = createConfiguration(obs, outputs, {
    library,
    recording,
  });

  const polls = [
    pollOnDemand(outputs.poll, GAUGES_POLL_MS),
    pollOnDemand(
      () => displays.refresh().finally(mixer.refresh),
      DEVICES_POLL_MS,
    ),
  ];

  // OBS doesn't say how fast its buffer grows, but each replay shows it.
  const ratesByProfile = new Map<string, number>();
  const unsubscribe = library.subscribe(({ type, payload }) => {
    const clip = type === 'clip.saved' && payload.clip;
    if (
      clip &&
      clip.kind !== 'trim' &&
      clip.durationMs >= SHORTEST_SAMPLE_MS &&
      clip.id === library.clips()[0]?.id
    ) {
      const rate = clip.sizeBytes / BYTES_PER_MB / (clip.durationMs / 1000);
      ratesByProfile.set(outputs.facts().profile.name, rate);
    }
  });
  void obs.closed.then(unsubscribe);

  return {
    version: obsVersion,
    facts: outputs.facts,
    refresh: outputs.refresh,
    megabytesPerSecond: () => ratesByProfile.get(outputs.facts().profile.name),
    replays,
    recording,
    displays,
    mixer,
    configuration,
    /** Asks again, now and then, for the few things that OBS has no event for. */
    keepFresh() {
      if (!configuration.isChanging()) {
        polls.forEach(poll => poll());
      }
    },
  };
}
