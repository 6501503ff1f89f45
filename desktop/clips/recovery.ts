import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { noop } from 'es-toolkit';
import { datedStem, replayKindOf } from '@/desktop/clips/file-names';
import { measure } from '@/desktop/clips/inspect';
import { moveToFreeName } from '@/desktop/clips/move-file';
import type { LibraryParts } from '@/desktop/clips/parts.type';
import { reconcile } from '@/desktop/clips/reconcile';
import { discard } from '@/desktop/clips/working-files';
import type { ClipKind } from '@/protocol/model.type';

/** Brings the list in line with the disk, and deals with what a killed run left behind. */
export async function recover(parts: LibraryParts) {
  const { catalog, ffmpeg, session, workingFiles } = parts;
  const startedAtMs = Date.now();

  const isListed = (file: string) =>
    catalog.records().some(record => record.file === file);

  const list = async (file: string, kind: ClipKind) =>
    catalog.add({ requestId: null, kind }, file, await measure(ffmpeg, file));

  /** A cut is announced a moment before it is stored, while its source still exists. */
  async function listCutsSince(
    folder: string,
    names: string[],
    sinceMs: number,
  ) {
    for (const name of names) {
      const file = path.join(folder, name);
      const kind = replayKindOf(name);
      if (kind && !isListed(file)) {
        const { mtimeMs, size } = await stat(file);
        if (mtimeMs >= sinceMs && mtimeMs < startedAtMs) {
          await (size === 0 ? discard(file) : list(file, kind).catch(noop));
        }
      }
    }
  }

  async function recoverBuffer(file: string, neighbours: string[]) {
    const { size, mtime, mtimeMs } = await stat(file);
    if (size === 0) {
      return discard(file);
    }
    const named = await moveToFreeName(file, datedStem('recovered', mtime));
    await listCutsSince(path.dirname(file), neighbours, mtimeMs).catch(noop);
    await list(named, 'extended');
  }

  async function sweep(folder: string) {
    const names = await readdir(folder);
    for (const name of names) {
      const file = path.join(folder, name);
      const role = workingFiles.leftoverRole(name);
      if (role === 'unfinished') {
        await discard(file);
      } else if (role === 'buffer' && !isListed(file)) {
        await recoverBuffer(file, names).catch(noop);
      }
    }
  }

  await reconcile(catalog, catalog.records());
  for (const folder of session.folders()) {
    await sweep(folder).catch(noop);
  }
}
