import { compact } from 'es-toolkit';
import PQueue from 'p-queue';
import { watchAudioInputs } from '@/desktop/obs/audio-inputs.service';
import type { ObsConnection } from '@/desktop/obs/connection.service';
import type { FaderChange } from '@/desktop/obs/mixer.type';
import { refuseOn } from '@/desktop/obs/problems';
import { watchPulseApps } from '@/desktop/obs/pulse-apps.service';
import type { Peaks } from '@/protocol/model.type';
import { AUDIO_KINDS } from '@/protocol/vocabulary';

type Master = 'mic' | 'system';

/** The phone's Audio tab: OBS's inputs and, on Linux, the applications that are playing. */
export async function openMixer(
  obs: ObsConnection,
  onPeaks: (peaks: Peaks) => void,
) {
  const inputs = await watchAudioInputs(obs, onPeaks);
  const pulse =
    process.platform === 'linux'
      ? await watchPulseApps(obs.closed, onPeaks)
      : null;
  const sections = compact([inputs, pulse]);
  // In order, so that a dragged slider ends where the finger left it.
  const changes = new PQueue({ concurrency: 1 });
  const switchedOff: Record<Master, string[]> = { mic: [], system: [] };

  const ofKind = (kind: Master) =>
    inputs.sources().filter(source => source.kind === kind);
  const live = (kind: Master) => ofKind(kind).filter(({ muted }) => !muted);

  /** On undoes off, so that a microphone which the player keeps muted stays muted. */
  async function switchMaster(kind: Master, on: boolean) {
    const all = ofKind(kind);
    refuseOn(on && all.length === 0 && `no-${kind}`);
    if (live(kind).length > 0) {
      switchedOff[kind] = live(kind).map(({ id }) => id);
    }
    const before = all.filter(({ id }) => switchedOff[kind].includes(id));
    for (const source of on && before.length > 0 ? before : all) {
      await inputs.set(source, { muted: !on });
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
      changes.add(() => switchMaster(kind, on)),
    refresh: () => Promise.all(sections.map(section => section.refresh())),
    setMetersOn: (on: boolean) =>
      sections.forEach(section => section.setMetersOn(on)),
  };
}
