import { randomUUID } from 'node:crypto';
import { noop, uniq } from 'es-toolkit';
import PQueue from 'p-queue';
import {
  sessionSchema,
  type ClipRecord,
  type StoredSession,
} from '@/desktop/clips/session.schema';
import { openStore } from '@/desktop/storage.service';

/** Longer than any break in an evening, and shorter than a night. */
const QUIET_LIMIT_MS = 6 * 60 * 60 * 1000;
const REMEMBERED_FOLDERS = 10;

export type Session = ReturnType<typeof openSession>;

/** The session's records, answered from memory and stored just after each change. */
export function openSession(dataDir: string) {
  const store = openStore<StoredSession>({
    dataDir,
    name: 'clips',
    version: 1,
    schema: sessionSchema,
    defaults: {
      sessionId: randomUUID(),
      changedAtMs: Date.now(),
      clips: [],
      folders: [],
    },
  });
  let state = store.read();
  let stored = state;
  const writes = new PQueue({ concurrency: 1 });

  async function write() {
    const latest = state;
    if (stored !== latest) {
      await store.updateInBackground(latest);
      stored = latest;
    }
  }

  /** A list that can't be stored must not fail a save: the next change tries again. */
  const flush = () => writes.add(write).catch(noop);

  function change(fields: Partial<StoredSession>) {
    state = { ...state, ...fields };
    // Phones hear of the change first.
    setImmediate(flush);
  }

  /** Goes by the wall clock on each read, since a timer stands still while the computer sleeps. */
  function current() {
    const isOver = Date.now() - state.changedAtMs > QUIET_LIMIT_MS;
    if (isOver && state.clips.length > 0) {
      change({ sessionId: randomUUID(), clips: [] });
    }
    return state;
  }

  return {
    id: () => current().sessionId,
    records: (): readonly ClipRecord[] => current().clips,
    setRecords: (clips: ClipRecord[]) =>
      change({ clips, changedAtMs: Date.now() }),
    folders: () => state.folders,
    /** Call before making a working file in `folder`, so that a kill can't strand it. */
    async rememberFolder(folder: string) {
      if (state.folders[0] !== folder) {
        const folders = uniq([folder, ...state.folders]);
        change({ folders: folders.slice(0, REMEMBERED_FOLDERS) });
        await flush();
      }
    },
    flush,
  };
}
