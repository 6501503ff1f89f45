import type { Clip } from '@/protocol/model.type';
import { createSignal } from '@/protocol/signal';
import { formatLength } from '@/src/libs/duration';
import { notify } from '@/src/service/notice.service';
import { platform } from '@/src/service/platform.service';
import { useSettings } from '@/src/store/useSettings';

const celebrations = createSignal<Clip>();

/** Fires once for each clip that the computer says it has saved. */
export const onCelebration = celebrations.subscribe;

function cue(tone: 'success' | 'failure', text: string) {
  if (useSettings.getState().hapticsOn) {
    platform().haptics[tone]();
  }
  notify(tone, text);
}

export function cueSaved(clip: Clip): void {
  cue('success', `Clip saved · ${formatLength(clip.durationMs)}`);
  celebrations.emit(clip);
}

export const cueNotSaved = (text: string) => cue('failure', text);
