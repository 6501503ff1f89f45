import { noop } from 'es-toolkit';
import { audioKindOf, mayHaveSound } from '@/desktop/obs/audio-kinds';
import {
  nullIfDeclined,
  type ObsConnection,
} from '@/desktop/obs/connection.service';
import type { MixerSection } from '@/desktop/obs/mixer.type';
import { coalesce } from '@/desktop/obs/pacing';
import type { AudioSource, Peaks } from '@/protocol/model.type';

/** Each channel's meter is [magnitude, peak, peak before the volume]. */
type ChannelMeters = [number, number, number][];

const idOf = (inputName: unknown) => `obs:${inputName}`;

async function listAudioInputs(obs: ObsConnection) {
  const found: Pick<AudioSource, 'name' | 'kind'>[] = [];
  for (const input of (await obs.call('GetInputList')).inputs) {
    const inputName = String(input.inputName);
    const inputKind = String(input.unversionedInputKind);
    const details =
      mayHaveSound(inputKind) &&
      (await obs.call('GetInputSettings', { inputName }).catch(nullIfDeclined));
    const kind = details && audioKindOf(inputKind, details.inputSettings);
    if (kind) {
      found.push({ name: inputName, kind });
    }
  }
  return found;
}

async function readFader(obs: ObsConnection, inputName: string) {
  const { inputVolumeMul } = await obs.call('GetInputVolume', { inputName });
  const { inputMuted } = await obs.call('GetInputMute', { inputName });
  return {
    volume: Math.min(100, Math.round(inputVolumeMul * 100)),
    muted: inputMuted,
  };
}

/** OBS's own microphones, desktop audio and per-application inputs, global or in a scene. */
export async function watchAudioInputs(
  obs: ObsConnection,
  onPeaks: (peaks: Peaks) => void,
): Promise<MixerSection> {
  let sources: AudioSource[] = [];
  let isListStale = true;
  const moved = new Set<string>();

  // OBS's events can arrive out of order, so they only say what to read again.
  const update = coalesce(async () => {
    const [readsAll, names] = [isListStale, new Set(moved)];
    isListStale = false;
    moved.clear();
    const next: AudioSource[] = [];
    for (const input of readsAll ? await listAudioInputs(obs) : sources) {
      const fader =
        readsAll || names.has(input.name)
          ? await readFader(obs, input.name).catch(nullIfDeclined)
          : sources.find(source => source === input);
      if (fader) {
        next.push({ id: idOf(input.name), ...input, ...fader });
      }
    }
    sources = next;
  });

  function refresh() {
    isListStale = true;
    return update();
  }

  function reread({ inputName }: { inputName: string }) {
    moved.add(inputName);
    return update();
  }

  obs.on('InputMuteStateChanged', reread);
  obs.on('InputVolumeChanged', reread);
  obs.on('InputCreated', refresh);
  obs.on('InputRemoved', refresh);
  obs.on('InputNameChanged', refresh);
  obs.on('CurrentSceneCollectionChanged', refresh);
  obs.on('InputVolumeMeters', ({ inputs }) => {
    const meters = new Map(
      inputs.map(each => [each.inputName, each.inputLevelsMul]),
    );
    const peaks = sources.map(({ id, name }) => {
      const channels = (meters.get(name) ?? []) as ChannelMeters;
      return [
        id,
        Math.min(1, Math.max(0, ...channels.map(([, peak]) => peak))),
      ];
    });
    onPeaks(Object.fromEntries(peaks));
  });
  await refresh();

  return {
    sources: () => sources,
    refresh,
    setMetersOn: on => obs.setMetersOn(on).catch(noop),
    async set({ name: inputName }, { volume, muted }) {
      if (volume !== undefined) {
        await obs.call('SetInputVolume', {
          inputName,
          inputVolumeMul: volume / 100,
        });
      }
      if (muted !== undefined) {
        await obs.call('SetInputMute', { inputName, inputMuted: muted });
      }
      await reread({ inputName });
    },
  };
}
