import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { delay, noop } from 'es-toolkit';
import PQueue from 'p-queue';
import { datedStem } from '@/desktop/clips/file-names';
import type { ClipLibrary } from '@/desktop/clips/library.type';
import { moveToFreeName } from '@/desktop/clips/move-file';
import { tagOf } from '@/desktop/obs/save-tag';

const STILL_FOR_MS = 2000;

export type StraySaves = ReturnType<typeof createStraySaves>;

async function untilWritten(file: string) {
  let before;
  let now = await stat(file);
  while (now.size !== before?.size) {
    await delay(STILL_FOR_MS);
    [before, now] = [now, await stat(file)];
  }
  return now;
}

/** Lists the saves that bear a tag but that no tap is waiting for, as after a crash. */
export function createStraySaves(library: ClipLibrary) {
  const awaitedTags = new Set<string>();
  const queue = new PQueue({ concurrency: 1 });

  async function recover(file: string) {
    const { size, mtime } = await untilWritten(file);
    if (size === 0) {
      return;
    }
    const named = await moveToFreeName(file, datedStem('recovered', mtime));
    await library.begin({ requestId: null, kind: 'extended' }).adopt(named);
  }

  function consider(file: string) {
    const tag = tagOf(file);
    if (tag && !awaitedTags.has(tag)) {
      queue.add(() => recover(file)).catch(noop);
    }
  }

  return {
    awaitedTags,
    consider,
    async sweep(folder: string, nameFormat = '') {
      const recursive = /[/\\]/.test(nameFormat);
      const names = await readdir(folder, { recursive }).catch(() => []);
      names.forEach(name => consider(path.join(folder, name)));
    },
  };
}
