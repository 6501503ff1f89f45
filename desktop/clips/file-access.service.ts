import { noop } from 'es-toolkit';
import type { Catalog } from '@/desktop/clips/catalog.service';
import { refusal } from '@/desktop/clips/failure';
import { reconcile } from '@/desktop/clips/reconcile';
import type { ClipRecord } from '@/desktop/clips/session.schema';

interface Reader {
  id: string;
  interruption: AbortController;
  result: Promise<unknown>;
}

export type FileAccess = ReturnType<typeof createFileAccess>;

/**
 * Takes turns on a clip's file. Windows can't rename or delete a file that ffmpeg has
 * open, so a change interrupts the reads under way, and they start over after it.
 */
export function createFileAccess(catalog: Catalog) {
  const readers = new Set<Reader>();
  const changes = new Map<string, Promise<void>>();
  let isClosed = false;

  async function locate(id: string): Promise<ClipRecord> {
    const listed = catalog.find(id);
    await reconcile(catalog, listed ? [listed] : []);
    const record = catalog.find(id);
    if (!record) {
      throw refusal('file-missing');
    }
    return record;
  }

  function interrupt(chosen: Reader[]) {
    chosen.forEach(reader => reader.interruption.abort());
    return Promise.allSettled(chosen.map(reader => reader.result));
  }

  async function read<Result>(
    id: string,
    work: (record: ClipRecord, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    while (changes.has(id)) {
      await changes.get(id);
    }
    if (isClosed) {
      throw refusal('closed');
    }
    const interruption = new AbortController();
    const result = locate(id).then(record => work(record, interruption.signal));
    const reader = { id, interruption, result };
    readers.add(reader);
    try {
      return await result;
    } catch (error) {
      if (!interruption.signal.aborted) {
        throw error;
      }
    } finally {
      readers.delete(reader);
    }
    return read(id, work);
  }

  async function change(
    id: string,
    work: (record: ClipRecord) => Promise<void>,
  ) {
    const result = Promise.all([
      changes.get(id),
      interrupt([...readers].filter(reader => reader.id === id)),
    ]).then(async () => work(await locate(id)));
    const turn = result.catch(noop);
    changes.set(id, turn);
    await turn;
    if (changes.get(id) === turn) {
      changes.delete(id);
    }
    return result;
  }

  async function close() {
    isClosed = true;
    await Promise.all([interrupt([...readers]), ...changes.values()]);
  }

  return { read, change, close };
}
