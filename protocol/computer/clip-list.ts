import type {
  CaptureEngine,
  EngineEvent,
} from '@/protocol/computer/engine.type';
import { LIMITS } from '@/protocol/limits';
import type { Clip } from '@/protocol/model.type';

const REMEMBERED_UNSAVED = 100;

/**
 * Builds `clips`. Beside the engine's saved clips it lists the saves that phones asked
 * for and that are under way or failed, so a phone that was away learns how its own ended.
 */
export function createClipList(engine: CaptureEngine) {
  const unsaved = new Map<string, Clip>();

  return {
    note({ type, payload }: EngineEvent) {
      if (type === 'clip.removed' || payload.requestId === null) {
        return;
      }
      if (type === 'clip.saved') {
        unsaved.delete(payload.requestId);
        return;
      }
      unsaved.set(payload.requestId, {
        ...payload,
        id: payload.requestId,
        title: 'Clip',
        durationMs: 0,
        sizeBytes: 0,
        savedAt: new Date().toISOString(),
        thumbnailJpegBase64: null,
        state: type === 'clip.saving' ? 'saving' : 'failed',
      });
      [...unsaved.keys()]
        .slice(0, -REMEMBERED_UNSAVED)
        .forEach(requestId => unsaved.delete(requestId));
    },

    entries(): Clip[] {
      const saved = engine.clips().map((clip, index) => ({
        ...clip,
        requestId: clip.requestId ?? null,
        thumbnailJpegBase64:
          index < LIMITS.listedThumbnails ? clip.thumbnailJpegBase64 : null,
      }));
      return [...unsaved.values(), ...saved].slice(0, LIMITS.clipEntries);
    },
  };
}
