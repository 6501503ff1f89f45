import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { SaveRequest } from '@/desktop/clips/library.type';
import type { ClipRecord } from '@/desktop/clips/session.schema';
import type { Session } from '@/desktop/clips/session.service';
import type { EngineEvent } from '@/protocol/computer/engine.type';
import { LIMITS } from '@/protocol/limits';
import type { Clip } from '@/protocol/model.type';
import { createSignal } from '@/protocol/signal';

export type Catalog = ReturnType<typeof createCatalog>;

/** The session's clips as phones see them, and every event about them. */
export function createCatalog(session: Session) {
  const events = createSignal<EngineEvent>();
  const thumbnails = new Map<string, string>();

  const newest = () => session.records().slice(0, LIMITS.listedThumbnails);
  const find = (id: string) => session.records().find(each => each.id === id);

  const toClip = (record: ClipRecord): Clip => ({
    id: record.id,
    title: path.parse(record.file).name.slice(0, LIMITS.nameChars),
    kind: record.kind,
    durationMs: record.durationMs,
    sizeBytes: record.sizeBytes,
    savedAt: record.savedAt,
    thumbnailJpegBase64: thumbnails.get(record.id) ?? null,
    state: 'saved',
    requestId: record.requestId,
  });

  function setRecords(records: ClipRecord[]) {
    session.setRecords(records);
    const pictured = new Set(newest().map(record => record.id));
    for (const id of thumbnails.keys()) {
      if (!pictured.has(id)) {
        thumbnails.delete(id);
      }
    }
  }

  function announceSaved(record: ClipRecord) {
    const payload = { requestId: record.requestId, clip: toClip(record) };
    events.emit({ type: 'clip.saved', payload });
    return record;
  }

  function remove(...ids: string[]) {
    const listed = new Set(ids.filter(find));
    if (listed.size > 0) {
      setRecords(session.records().filter(record => !listed.has(record.id)));
    }
    listed.forEach(id =>
      events.emit({ type: 'clip.removed', payload: { id } }),
    );
  }

  /** Whichever clip had this path before has lost its file, and must not act on the new one. */
  function displace({ id, file }: ClipRecord) {
    const former = session
      .records()
      .filter(record => record.file === file && record.id !== id);
    remove(...former.map(record => record.id));
  }

  async function insert(
    request: SaveRequest,
    file: string,
    durationMs: number,
  ) {
    const { size, mtimeMs } = await stat(file);
    const record: ClipRecord = {
      ...request,
      id: randomUUID(),
      file,
      durationMs,
      sizeBytes: size,
      modifiedMs: mtimeMs,
      savedAt: new Date().toISOString(),
    };
    displace(record);
    setRecords([record, ...session.records()]);
    return record;
  }

  return {
    subscribe: events.subscribe,
    records: session.records,
    clips: () => session.records().map(toClip),
    find,
    remove,
    announceSaved,
    announceSaving: (request: SaveRequest) =>
      events.emit({ type: 'clip.saving', payload: request }),
    announceFailed: (request: SaveRequest, reason: string) =>
      events.emit({ type: 'clip.failed', payload: { ...request, reason } }),

    /** Lists a verified file, and announces it once the list is stored. */
    async add(...clip: Parameters<typeof insert>) {
      const record = await insert(...clip);
      await session.flush();
      return announceSaved(find(record.id) ?? record);
    },

    /** The same without the wait, for a cut: recovery finds those by itself. */
    addAtOnce: (...clip: Parameters<typeof insert>) =>
      insert(...clip).then(announceSaved),

    setFile(id: string, file: string) {
      const before = find(id);
      if (before) {
        const moved = { ...before, file };
        displace(moved);
        setRecords(
          session.records().map(each => (each.id === id ? moved : each)),
        );
        announceSaved(moved);
      }
    },

    lackingThumbnail: () =>
      newest().filter(record => !thumbnails.has(record.id)),

    setThumbnail(id: string, jpegBase64: string) {
      const record = newest().find(each => each.id === id);
      if (record) {
        thumbnails.set(id, jpegBase64);
        announceSaved(record);
      }
    },
  };
}
