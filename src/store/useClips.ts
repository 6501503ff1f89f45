import { create } from 'zustand';
import { LIMITS } from '@/protocol/limits';
import type { Clip } from '@/protocol/model.type';
import { changesAnything } from '@/src/libs/changes-anything';
import { runCommand } from '@/src/service/command.service';

/** Each command resolves to whether the computer acknowledged it. */
interface ClipsState {
  /** This session's saved clips, newest first. It changes only when a clip comes or goes. */
  ids: string[];
  byId: ReadonlyMap<string, Clip>;
  reveal(id: string): Promise<boolean>;
  copy(id: string): Promise<boolean>;
  rename(id: string, title: string): Promise<boolean>;
  /** The clip leaves the list only once the computer has acknowledged it. */
  remove(id: string): Promise<boolean>;
  setThumbnail(id: string, thumbnailJpegBase64: string): void;
  /** True the first time that the computer announces this clip. */
  noteSaved(clip: Clip): boolean;
  noteRemoved(id: string): void;
  noteList(list: Clip[]): void;
  noteSession(sessionId: string | null | undefined): void;
  noteLinkLost(): void;
  reset(): void;
}

export const useClips = create<ClipsState>((set, get, store) => {
  /** Clips for which a `clip.saved` would be a repeat, deleted ones included. */
  const announced = new Set<string>();
  let session: string | undefined;
  let listed = false;

  /** Keeps a thumbnail that the update lacks, and the clip's identity if nothing changed. */
  function merged(clip: Clip): Clip {
    const known = get().byId.get(clip.id);
    const next = {
      ...clip,
      thumbnailJpegBase64:
        clip.thumbnailJpegBase64 ?? known?.thumbnailJpegBase64 ?? null,
    };
    return known && !changesAnything(known, next) ? known : next;
  }

  const including = (clip: Clip) =>
    new Map(get().byId).set(clip.id, merged(clip));

  return {
    ids: [],
    byId: new Map(),

    reveal: id => runCommand('clip.reveal', { id }, `reveal:${id}`),
    copy: id => runCommand('clip.copy', { id }, `copy:${id}`),
    rename: (id, title) =>
      runCommand('clip.rename', { id, title }, `rename:${id}`),

    async remove(id) {
      const deleted = await runCommand('clip.delete', { id }, `delete:${id}`);
      if (deleted) {
        get().noteRemoved(id);
      }
      return deleted;
    },

    setThumbnail(id, thumbnailJpegBase64) {
      const clip = get().byId.get(id);
      if (clip) {
        set({ byId: including({ ...clip, thumbnailJpegBase64 }) });
      }
    },

    noteSaved(clip) {
      const { ids, byId } = get();
      const isFirst = !announced.has(clip.id);
      announced.add(clip.id);
      if (byId.has(clip.id)) {
        set({ byId: including(clip) });
      } else if (isFirst) {
        set({ byId: including(clip), ids: [clip.id, ...ids] });
        ids.slice(LIMITS.clipEntries - 1).forEach(get().noteRemoved);
      }
      return isFirst;
    },

    noteRemoved(id) {
      const byId = new Map(get().byId);
      if (byId.delete(id)) {
        announced.add(id);
        set({ byId, ids: get().ids.filter(other => other !== id) });
      }
    },

    noteList(list) {
      const clips = list
        .filter(clip => clip.state === 'saved')
        .map(clip => ({ clip: merged(clip), time: Date.parse(clip.savedAt) }))
        .sort((a, b) => b.time - a.time)
        .map(({ clip }) => clip);
      // A connection's first list is history. A later one may run ahead of its `clip.saved`.
      if (!listed) {
        clips.forEach(clip => announced.add(clip.id));
      }
      listed = true;
      set({
        ids: clips.map(clip => clip.id),
        byId: new Map(clips.map(clip => [clip.id, clip])),
      });
    },

    noteSession(sessionId) {
      if (sessionId && session && sessionId !== session) {
        get().reset();
      }
      session = sessionId ?? session;
    },

    noteLinkLost() {
      listed = false;
    },

    reset() {
      announced.clear();
      session = undefined;
      listed = false;
      set(store.getInitialState());
    },
  };
});
