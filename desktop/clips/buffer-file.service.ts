import { open, stat } from 'node:fs/promises';
import path from 'node:path';
import { once } from 'es-toolkit';
import PQueue from 'p-queue';
import { refusal } from '@/desktop/clips/failure';
import { datedStem } from '@/desktop/clips/file-names';
import {
  inspectBuffer,
  verifyEnding,
  type Footage,
} from '@/desktop/clips/inspect';
import type {
  BufferFile,
  ReplayWindow,
  SaveRequest,
} from '@/desktop/clips/library.type';
import { moveToFreeName } from '@/desktop/clips/move-file';
import type { LibraryParts } from '@/desktop/clips/parts.type';
import type { ClipRecord } from '@/desktop/clips/session.schema';
import { discard } from '@/desktop/clips/working-files';

interface Tap {
  request: SaveRequest;
  at: Date;
  window: ReplayWindow;
}

export interface ClaimedBuffer extends BufferFile {
  folder: string;
  /** Announces a clip for the tap, or rejects if the file can't give one. */
  serve(tap: Tap): Promise<void>;
}

async function syncToDisk(file: string) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Looks after one whole-buffer file, from the recorder's announcement to its removal. */
export async function claimBuffer(
  { catalog, cutter, ffmpeg, session, workingFiles }: LibraryParts,
  original: string,
): Promise<ClaimedBuffer> {
  const { dir, name, ext } = path.parse(original);
  await session.rememberFolder(dir);
  const source = await moveToFreeName(
    original,
    workingFiles.bufferStem(),
    /^\.\w+$/.test(ext) ? ext : '.video',
  ).catch(() => original);

  const queue = new PQueue({ concurrency: 1 });
  const cuts: ClipRecord[] = [];
  let taps = 0;
  let whole: ClipRecord | undefined;

  async function handOver({ request, at }: Tap, footage: Footage) {
    await verifyEnding(source, footage);
    const stem = datedStem(request.kind, at);
    const file = await moveToFreeName(source, stem, ext).catch(() => source);
    whole = await catalog.add(request, file, footage.durationMs);
  }

  async function serve(tap: Tap) {
    const { request, at, window } = tap;
    taps += 1;
    if (whole) {
      // That clip holds this tap's window too.
      const record = catalog.find(whole.id) ?? whole;
      catalog.announceSaved({ ...record, requestId: request.requestId });
      return;
    }
    const footage = await inspectBuffer(ffmpeg, source);
    if (window.endOffsetMs >= footage.durationMs) {
      throw refusal('moment-gone');
    }
    const stem = datedStem(request.kind, at);
    const cut =
      source !== original &&
      (await cutter.cut({ source, footage, window, stem }).catch(() => null));
    if (!cut) {
      return handOver(tap, footage);
    }
    cuts.push(await catalog.addAtOnce(request, cut.file, cut.durationMs));
  }

  /** A power cut must not find the cuts in a cache and their source deleted. */
  async function areCutsSafe() {
    const files = cuts.flatMap(cut => catalog.find(cut.id)?.file ?? []);
    const syncs = await Promise.allSettled(files.map(syncToDisk));
    return syncs.every(
      sync => sync.status === 'fulfilled' || sync.reason.syscall === 'open',
    );
  }

  async function release({ keep }: { keep: boolean }) {
    await queue.onIdle();
    const entry = await stat(source).catch(() => null);
    if (whole || !entry) {
      return null;
    }
    const isWanted = keep || taps === 0;
    await session.flush();
    const isSpent =
      !isWanted &&
      (entry.size === 0 || (cuts.length === taps && (await areCutsSafe())));
    if (isSpent) {
      await discard(source);
      return null;
    }
    const kept = await moveToFreeName(source, name, ext).catch(() => source);
    return isWanted ? kept : null;
  }

  return {
    folder: dir,
    serve: tap => queue.add(() => serve(tap)),
    release: once(release),
  };
}
