import { create } from 'zustand';
import { clampVolume } from '@/protocol/model.schema';
import type { AudioSource, Peaks } from '@/protocol/model.type';
import type { Unsubscribe } from '@/protocol/transport.type';
import { runCommand, sendCommand } from '@/src/service/command.service';
import { useStatus } from '@/src/store/useStatus';

const VOLUME_SPACING_MS = 250;

interface MixerState {
  /** Volumes on their way to the computer, by source id. They are shown over `status`. */
  wanted: ReadonlyMap<string, number>;
  peaks: Peaks;
  /** Call it for every step of a drag: a few commands go out, ending with the last value. */
  setVolume(sourceId: string, volume: number): void;
  setMuted(sourceId: string, muted: boolean): Promise<void>;
  /** Levels flow until this is undone or the link drops. */
  watchLevels(): Unsubscribe;
  reset(): void;
}

function showOnSource(sourceId: string, change: Partial<AudioSource>) {
  useStatus.setState(({ audioSources }) => ({
    audioSources: audioSources.map(source =>
      source.id === sourceId ? { ...source, ...change } : source,
    ),
  }));
}

export const useMixer = create<MixerState>((set, get, store) => {
  /** Sources with a command in flight, or resting after one. */
  const busy = new Map<string, ReturnType<typeof setTimeout> | undefined>();

  function release(sourceId: string) {
    set({
      wanted: new Map([...get().wanted].filter(([id]) => id !== sourceId)),
    });
  }

  async function sendWanted(sourceId: string) {
    const volume = get().wanted.get(sourceId);
    busy.set(sourceId, undefined);
    if (
      volume === undefined ||
      !(await runCommand('audio.set', { sourceId, volume }))
    ) {
      busy.delete(sourceId);
      return release(sourceId);
    }
    showOnSource(sourceId, { volume });
    busy.set(
      sourceId,
      setTimeout(() => sendWanted(sourceId), VOLUME_SPACING_MS),
    );
    if (get().wanted.get(sourceId) === volume) {
      release(sourceId);
    }
  }

  return {
    wanted: new Map(),
    peaks: {},

    setVolume(sourceId, volume) {
      set({ wanted: new Map(get().wanted).set(sourceId, clampVolume(volume)) });
      if (!busy.has(sourceId)) {
        void sendWanted(sourceId);
      }
    },

    async setMuted(sourceId, muted) {
      if (
        await runCommand('audio.set', { sourceId, muted }, `mute:${sourceId}`)
      ) {
        showOnSource(sourceId, { muted });
      }
    },

    watchLevels() {
      sendCommand('audio.levels', { on: true });
      return () => {
        sendCommand('audio.levels', { on: false });
        set({ peaks: {} });
      };
    },

    reset() {
      busy.forEach(clearTimeout);
      busy.clear();
      set(store.getInitialState());
    },
  };
});
