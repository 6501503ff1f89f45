import { verifyLength } from '@/desktop/clips/inspect';
import { moveToFreeName } from '@/desktop/clips/move-file';
import { discard } from '@/desktop/clips/working-files';

interface UnfinishedClip {
  written?: Promise<unknown>;
  unfinished: string;
  expectedMs: number;
  stem: string;
}

/** Gives a working file its name once it is written and verified, and else removes it. */
export async function finishClip(clip: UnfinishedClip) {
  try {
    await clip.written;
    const durationMs = await verifyLength(clip.unfinished, clip.expectedMs);
    const file = await moveToFreeName(clip.unfinished, clip.stem, '.mp4');
    return { file, durationMs };
  } catch (error) {
    await discard(clip.unfinished);
    throw error;
  }
}
