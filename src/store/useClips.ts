import { create } from 'zustand';
import { LIMITS } from '@/protocol/limits';
import type { Clip } from '@/protocol/model.type';
import { changesAnything } from '@/src/libs/changes-anything';
import {
  reportOn,
  runCommand,
  sendCommand,
} from '@/src/service/command.service';

/** Each command resolves to whether the computer acknowledged it. */
interface ClipsState {
  /** This session's saved clips, newest first. It changes only when a clip comes or goes. */
  ids: string[];
  byId: ReadonlyMap<string, Clip>;
  sessionId: string | null;
  /** Listed clips whose `clip.saved` may still be coming. */
  unannounced: ReadonlySet<string>;
  reveal(id: string): Promise<boolean>;
  copy(id: string): Promise<boolean>;
  rename(id: string, title: string): Promise<boolean>;
  /** The clip leaves the list only once the computer has acknowledged it. */
  remove(id: string): Promise<boolean>;
  setThumbnail(id: string, thumbnailJpegBase64: string): void;
  /** True the first time that the computer announces this clip. */
  noteSaved(clip: Clip): boolean;
  noteRemoved(id: string): void;
  /** `isSaving` says that a save is under way, whose clip the list may hold already. */
  noteList(list: Clip[], isSaving: boolean): void;
  noteAccepted(requestId: string): void;
  noteSession(sessionId: string | null | undefined): void;
  noteLinkLost(): void;
  reset(): void;
}

export const useClips = create<ClipsState>((set, get, store) => {
  /** When each removed clip was saved: a late repeat is ignored, a reused id is not. */
  const removed = new Map<string, string>();
  /** Clip ids by request, since an acknowledgement may come after its timeout. */
  const deleting = new Map<string, string>();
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
    sessionId: null,
    unannounced: new Set(),

    reveal: id => runCommand('clip.reveal', { id }, `reveal:${id}`),
    copy: id => runCommand('clip.copy', { id }, `copy:${id}`),
    rename: (id, title) =>
      runCommand('clip.rename', { id, title }, `rename:${id}`),

    remove(id) {
      const command = sendCommand('clip.delete', { id }, `delete:${id}`);
      if (command) {
        deleting.set(command.requestId, id);
      }
      return reportOn(command);
    },

    noteAccepted(requestId) {
      const id = deleting.get(requestId);
      if (id) {
        deleting.delete(requestId);
        get().noteRemoved(id);
      }
    },

    setThumbnail(id, thumbnailJpegBase64) {
      const clip = get().byId.get(id);
      if (clip) {
        set({ byId: including({ ...clip, thumbnailJpegBase64 }) });
      }
    },

    noteSaved(clip) {
      const { ids, byId } = get();
      if (byId.has(clip.id)) {
        const unannounced = new Set(get().unannounced);
        const isFirst = unannounced.delete(clip.id);
        set({ byId: including(clip), unannounced });
        return isFirst;
      }
      if (removed.get(clip.id) === clip.savedAt) {
        return false;
      }
      set({ byId: including(clip), ids: [clip.id, ...ids] });
      ids.slice(LIMITS.clipEntries - 1).forEach(get().noteRemoved);
      return true;
    },

    noteRemoved(id) {
      const clip = get().byId.get(id);
      if (clip) {
        const byId = new Map(get().byId);
        byId.delete(id);
        removed.set(id, clip.savedAt);
        set({ byId, ids: get().ids.filter(other => other !== id) });
      }
    },

    noteList(list, isSaving) {
      const { byId, unannounced } = get();
      const clips = list
        .filter(clip => clip.state === 'saved')
        .map(clip => ({ clip: merged(clip), time: Date.parse(clip.savedAt) }))
        .sort((a, b) => b.time - a.time)
        .map(({ clip }) => clip);
      // A plain desktop's list can run ahead of `clip.saved`. A connection's first is mostly history.
      const awaited = clips.filter(
        ({ id, requestId }) =>
          unannounced.has(id) ||
          (!byId.has(id) && (listed || (isSaving && requestId === undefined))),
      );
      listed = true;
      set({
        unannounced: new Set(awaited.map(clip => clip.id)),
        ids: clips.map(clip => clip.id),
        byId: new Map(clips.map(clip => [clip.id, clip])),
      });
    },

    noteSession(sessionId) {
      if (sessionId && sessionId !== get().sessionId) {
        if (get().sessionId) {
          get().reset();
        }
        set({ sessionId });
      }
    },

    noteLinkLost() {
      listed = false;
    },

    reset() {
      removed.clear();
      deleting.clear();
      listed = false;
      set(store.getInitialState());
    },
  };
});
