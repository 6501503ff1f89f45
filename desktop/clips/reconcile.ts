import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { memoize } from 'es-toolkit';
import type { Catalog } from '@/desktop/clips/catalog.service';
import { codeOf } from '@/desktop/clips/failure';
import type { ClipRecord } from '@/desktop/clips/session.schema';

const fingerprint = (file: string, sizeBytes: number, modifiedMs: number) =>
  `${sizeBytes} ${modifiedMs} ${path.extname(file)}`;

const isGone = (file: string) =>
  stat(file).then(
    entry => !entry.isFile(),
    error => codeOf(error) === 'ENOENT',
  );

async function unlistedByFingerprint(catalog: Catalog, folder: string) {
  const listed = new Set(catalog.records().map(record => record.file));
  const files = new Map<string, string>();
  for (const name of await readdir(folder).catch(() => [])) {
    const file = path.join(folder, name);
    const entry = listed.has(file) ? null : await stat(file).catch(() => null);
    if (entry) {
      files.set(fingerprint(file, entry.size, entry.mtimeMs), file);
    }
  }
  return files;
}

/** Follows files that were renamed within their folder, and unlists those that are gone. */
export async function reconcile(
  catalog: Catalog,
  records: readonly ClipRecord[],
) {
  const unlistedIn = memoize((folder: string) =>
    unlistedByFingerprint(catalog, folder),
  );
  const lost: string[] = [];
  for (const { id, file, sizeBytes, modifiedMs } of records) {
    if (await isGone(file)) {
      const unlisted = await unlistedIn(path.dirname(file));
      const renamed = unlisted.get(fingerprint(file, sizeBytes, modifiedMs));
      if (renamed) {
        catalog.setFile(id, renamed);
      } else if (catalog.find(id)?.file === file) {
        lost.push(id);
      }
    }
  }
  catalog.remove(...lost);
}
