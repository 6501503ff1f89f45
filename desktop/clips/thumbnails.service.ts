import { setImmediate } from 'node:timers/promises';
import type { Catalog } from '@/desktop/clips/catalog.service';
import type { Ffmpeg } from '@/desktop/clips/ffmpeg.service';
import type { ClipRecord } from '@/desktop/clips/session.schema';
import type { CaptureEngine } from '@/protocol/computer/engine.type';

const THUMBNAIL_WIDTH = 480;

/** Gives the newest clips their middle frame as a thumbnail, one clip at a time. */
export function keepThumbnails(
  catalog: Catalog,
  ffmpeg: Ffmpeg,
  frames: CaptureEngine['frames'],
) {
  const unreadable = new WeakSet<ClipRecord>();
  let isRunning = false;

  const next = () =>
    catalog.lackingThumbnail().find(record => !unreadable.has(record));

  async function catchUp() {
    if (isRunning) {
      return;
    }
    isRunning = true;
    // The save is announced before a program is started for its picture.
    await setImmediate();
    for (let record = next(); record && ffmpeg.isPresent(); record = next()) {
      const [frame] = await frames({
        id: record.id,
        atMs: [record.durationMs / 2],
        width: THUMBNAIL_WIDTH,
      }).catch(() => []);
      if (frame) {
        catalog.setThumbnail(record.id, frame.jpegBase64);
      } else {
        unreadable.add(record);
      }
    }
    isRunning = false;
  }

  catalog.subscribe(catchUp);
  ffmpeg.onInstalled(catchUp);
  void catchUp();
}
