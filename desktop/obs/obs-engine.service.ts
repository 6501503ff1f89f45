import { mkdir } from 'node:fs/promises';
import { noop, withTimeout } from 'es-toolkit';
import { createClipLibrary } from '@/desktop/clips/library.service';
import type { EngineFactory } from '@/desktop/companion.type';
import { stayAttached } from '@/desktop/obs/attachment.service';
import type { Demand } from '@/desktop/obs/buffer-figures';
import { checklistOf, type FixId } from '@/desktop/obs/checklist';
import { createObsCommands } from '@/desktop/obs/commands.service';
import { openMixerMemory } from '@/desktop/obs/mixer-memory.service';
import { refuseOn } from '@/desktop/obs/problems';
import { statusOf, type Situation } from '@/desktop/obs/status';
import { createStraySaves } from '@/desktop/obs/stray-saves.service';
import { openStudio, type Studio } from '@/desktop/obs/studio.service';
import type { Peaks } from '@/protocol/model.type';

const LAST_SAVE_PATIENCE_MS = 8000;

const FIXES: Record<FixId, (studio: Studio, demand: Demand) => Promise<void>> =
  {
    'set-up': ({ configuration }, demand) => configuration.setUp(demand),
    'start-buffer': ({ configuration }) => configuration.startBuffer(),
    keyframes: ({ configuration }) => configuration.shortenKeyframes(),
    async 'create-folder'({ facts, refresh }) {
      await mkdir(facts().profile.folder, { recursive: true }).catch(() =>
        refuseOn('folder-missing'),
      );
      await refresh();
    },
  };

/** Makes OBS Studio a `CaptureEngine`. It gets files out of OBS; the clip library does the rest. */
export const createObsEngine: EngineFactory = ({ dataDir, settings }) => {
  const library = createClipLibrary({ dataDir });
  const levelWatchers = new Set<(peaks: Peaks) => void>();
  const lasting = {
    library,
    strays: createStraySaves(library),
    mixerMemory: openMixerMemory(dataDir),
    openRecording: {},
    onPeaks: (peaks: Peaks) => levelWatchers.forEach(watcher => watcher(peaks)),
  };

  const syncMeters = (studio: Studio | null) =>
    studio?.mixer.setMetersOn(levelWatchers.size > 0);

  const attachment = stayAttached(async obs => {
    const studio = await openStudio(obs, lasting);
    syncMeters(studio);
    return studio;
  });

  const demand = (wanted = settings): Demand => ({
    ...wanted,
    megabytesPerSecond: attachment.studio()?.megabytesPerSecond(),
  });

  function look(): Situation {
    const studio = attachment.studio();
    studio?.keepFresh();
    return { studio, absence: attachment.absence(), demand: demand(), library };
  }

  return {
    status: () => statusOf(look()),
    checklist: () => checklistOf(look()),
    clips: library.clips,
    frames: library.frames,
    subscribe: library.subscribe,
    commands: {
      ...library.commands,
      ...createObsCommands(attachment.require, () => settings.quickSeconds),
    },

    watchLevels(watcher) {
      levelWatchers.add(watcher);
      syncMeters(attachment.studio());
      return () => {
        levelWatchers.delete(watcher);
        syncMeters(attachment.studio());
      };
    },

    async fix(id) {
      refuseOn(!Object.hasOwn(FIXES, id) && 'unknown-fix');
      await FIXES[id as FixId](attachment.require(), demand());
    },

    async applySettings(next) {
      if (next.keptMinutes !== settings.keptMinutes) {
        await attachment.studio()?.configuration.setLength(demand(next));
      }
      settings = next;
    },

    async close() {
      await withTimeout(
        async () => attachment.studio()?.replays.finish(),
        LAST_SAVE_PATIENCE_MS,
      ).catch(noop);
      await library.close();
      attachment.close();
    },
  };
};
