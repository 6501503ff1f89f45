import { attempt, compact } from 'es-toolkit';
import PQueue from 'p-queue';
import { watchAudioInputs } from '@/desktop/obs/audio-inputs.service';
import type { ObsConnection } from '@/desktop/obs/connection.service';
import type { MixerMemory } from '@/desktop/obs/mixer-memory.service';
import type { FaderChange, Master } from '@/desktop/obs/mixer.type';
import { refuseOn } from '@/desktop/obs/problems';
import { watchPulseApps } from '@/desktop/obs/pulse-apps.service';
import type { Peaks } from '@/protocol/model.type';
import { AUDIO_KINDS } from '@/protocol/vocabulary';

/** The phone's Audio tab: OBS's inputs and, on Linux, the applications that are playing. */
export async function openMixer(
  obs: ObsConnection,
  {
    mixerMemory,
    onPeaks,
  }: { mixerMemory: MixerMemory; onPeaks(peaks: Peaks): void },
) {
  const inputs = await watchAudioInputs(obs, onPeaks);
  const pulse =
    process.platform === 'linux'
      ? await watchPulseApps(obs.closed, onPeaks)
      : null;
  const sections = compact([inputs, pulse]);
  // In order, so that a dragged slider ends where the finger left it.
  const changes = new PQueue({ concurrency: 1 });

  const ofKind = (kind: Master) =>
    inputs.sources().filter(source => source.kind === kind);
  const live = (kind: Master) => ofKind(kind).filter(({ muted }) => !muted);

  async function switchOff(kind: Master) {
    const ids = live(kind).map(({ id }) => id);
    for (const source of ofKind(kind)) {
      await inputs.set(source, { muted: true });
    }
    if (ids.length > 0) {
      // Muting has worked, whether or not the disk has room for this.
      attempt(() => mixerMemory.update({ [kind]: ids }));
    }
  }

  /** The first device in OBS's Settings → Audio, or else the first in a scene. */
  async function mainSource(kind: Master) {
    const all = ofKind(kind);
    const globalNames = Object.values(await obs.call('GetSpecialInputs'));
    const globals = globalNames.flatMap(name =>
      all.filter(source => source.name === name),
    );
    return [...globals, ...all].slice(0, 1);
  }

  /** Undoes `switchOff`, so that a microphone which the player keeps muted stays muted. */
  async function switchOn(kind: Master) {
    refuseOn(ofKind(kind).length === 0 && `no-${kind}`);
    if (live(kind).length > 0) {
      return;
    }
    const before = ofKind(kind).filter(({ id }) =>
      mixerMemory.read()[kind].includes(id),
    );
    for (const source of before.length > 0 ? before : await mainSource(kind)) {
      await inputs.set(source, { muted: false });
    }
  }

  async function set(id: string, change: FaderChange) {
    for (const section of sections) {
      const source = section.sources().find(each => each.id === id);
      if (source) {
        return section.set(source, change);
      }
    }
    refuseOn('app-gone');
  }

  return {
    sources() {
      const all = sections.flatMap(section => section.sources());
      return AUDIO_KINDS.flatMap(kind =>
        all.filter(each => each.kind === kind),
      );
    },
    isOn: (kind: Master) => live(kind).length > 0,
    hasPulse: () => pulse?.isReachable() ?? false,
    set: (id: string, change: FaderChange) =>
      changes.add(() => set(id, change)),
    switchMaster: (kind: Master, on: boolean) =>
      changes.add(() => (on ? switchOn(kind) : switchOff(kind))),
    refresh: () => Promise.all(sections.map(section => section.refresh())),
    setMetersOn: (on: boolean) =>
      sections.forEach(section => section.setMetersOn(on)),
  };
}
