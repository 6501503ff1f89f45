import type { CaptureEngine } from '@/protocol/computer/engine.type';
import { Refusal } from '@/protocol/computer/refusal';
import type { CommandMap, MessageOf } from '@/protocol/message.type';
import { trimProblem } from '@/protocol/trim-range';

function find<Entry extends { id: string }>(
  entries: readonly Entry[],
  id: string,
  noun: string,
): Entry {
  const found = entries.find(entry => entry.id === id);
  if (!found) {
    throw new Refusal('not-found', `That ${noun} is no longer on the computer`);
  }
  return found;
}

/** Refuses a command that names something the engine doesn't have, the same way for every engine. */
export function checkPreconditions(
  engine: CaptureEngine,
  { type, payload }: MessageOf<CommandMap>,
): void {
  switch (type) {
    case 'audio.set':
      find(engine.status().audioSources, payload.sourceId, 'audio source');
      break;
    case 'display.set':
      payload.ids.forEach(id => find(engine.status().displays, id, 'display'));
      break;
    case 'profile.apply':
      find(engine.status().profiles, payload.id, 'profile');
      break;
    case 'clip.reveal':
    case 'clip.copy':
    case 'clip.delete':
    case 'clip.rename':
    case 'clip.frames':
      find(engine.clips(), payload.id, 'clip');
      break;
    case 'clip.trim': {
      const problem = trimProblem(
        payload,
        find(engine.clips(), payload.id, 'clip').durationMs,
      );
      if (problem) {
        throw new Refusal('invalid', problem);
      }
    }
  }
}
