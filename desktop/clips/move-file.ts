import { link, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { codeOf } from '@/desktop/clips/failure';

/** On Windows, a virus scanner holds a new file for a moment. */
const renamePatiently = (from: string, to: string) =>
  retry(() => rename(from, to), {
    retries: 20,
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

/** Takes a name that we made away again if the move to it can't be completed. */
const completeOrUndo = (lastStep: Promise<void>, target: string) =>
  lastStep.catch(async error => {
    await rm(target, { force: true });
    throw error;
  });

/** Linux file systems flush a file that replaces another, which takes long with footage. */
async function moveByLink(file: string, target: string) {
  const isLinked =
    process.platform === 'linux' &&
    (await link(file, target).then(
      () => true,
      () => false,
    ));
  if (isLinked) {
    await completeOrUndo(rm(file, { force: true }), target);
  }
  return isLinked;
}

/** `rename` replaces its target, so the target is first created empty and exclusively. */
async function moveByReserving(file: string, target: string) {
  if (await reserve(target)) {
    await completeOrUndo(renamePatiently(file, target), target);
    return true;
  }
  const isOwn = await isOwnName(file, target);
  if (isOwn) {
    await renamePatiently(file, target);
  }
  return isOwn;
}

/** Renames a file within its folder, adding " (2)", " (3)"… rather than replacing anything. */
export async function moveToFreeName(
  file: string,
  stem: string,
  extension = path.extname(file),
): Promise<string> {
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const target = path.join(path.dirname(file), stem + suffix + extension);
    if (
      (await moveByLink(file, target)) ||
      (await moveByReserving(file, target))
    ) {
      return target;
    }
  }
}
