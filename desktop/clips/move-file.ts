import { rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { codeOf } from '@/desktop/clips/failure';

/** On Windows, a virus scanner holds a new file for a moment. */
const renamePatiently = (from: string, to: string) =>
  retry(() => rename(from, to), {
    retries: 8,
    delay: 100,
    shouldRetry: error => ['EPERM', 'EBUSY'].includes(codeOf(error) ?? ''),
  });

const folded = (name: string) => name.normalize().toLowerCase();

/** True for the same name, and for another spelling of it on a disk that ignores case. */
async function isOwnName(file: string, name: string) {
  if (folded(file) !== folded(name)) {
    return false;
  }
  const own = await stat(file, { bigint: true });
  const other = await stat(name, { bigint: true });
  return own.ino === other.ino;
}

async function reserve(name: string) {
  try {
    await writeFile(name, '', { flag: 'wx' });
    return true;
  } catch (error) {
    if (codeOf(error) === 'EEXIST') {
      return false;
    }
    throw error;
  }
}

/**
 * Renames a file within its folder, adding " (2)", " (3)"… while the name is taken.
 * `rename` replaces its target, so the target is first created empty and exclusively.
 */
export async function moveToFreeName(
  file: string,
  stem: string,
  extension = path.extname(file),
): Promise<string> {
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const target = path.join(path.dirname(file), stem + suffix + extension);
    const isReserved = await reserve(target);
    if (isReserved || (await isOwnName(file, target))) {
      try {
        await renamePatiently(file, target);
        return target;
      } catch (error) {
        if (isReserved) {
          await rm(target, { force: true });
        }
        throw error;
      }
    }
  }
}
