import { create } from 'zustand';
import type { CommandMap, EventMap } from '@/protocol/message.type';
import type { Clip, ClipKind } from '@/protocol/model.type';
import {
  amended,
  isUnderWay,
  newSave,
  settledBy,
  withAnnounced,
  withListed,
  without,
  type SaveReference,
} from '@/src/libs/save-ledger';
import { sendCommand } from '@/src/service/command.service';
import { cueNotSaved } from '@/src/service/cue.service';
import type { ControlKey } from '@/src/store/usePending';
import type { Save } from '@/src/types/save.type';

const QUICK_DEBOUNCE_MS = 1000;
const LONGEST_SAVE_MS = 4 * 60_000;
const MOST_SAVES = 200;

/** Each command resolves to whether the computer accepted it, which is not yet "saved". */
interface SavesState {
  /** Saves that are not clips yet, oldest first. */
  saves: Save[];
  quickReplay(): Promise<boolean>;
  extendedReplay(seconds: number): Promise<boolean>;
  stopRecording(): Promise<boolean>;
  trim(range: CommandMap['clip.trim']): Promise<boolean>;
  dismiss(id: string): void;
  noteSaving(reference: SaveReference): void;
  noteSaved(reference: SaveReference): void;
  noteFailed(failure: EventMap['clip.failed']): void;
  noteList(list: Clip[], isNew: (clip: Clip) => boolean): void;
  noteLinkLost(): void;
  reset(): void;
}

export const useSaves = create<SavesState>((set, get) => {
  let lastQuickAt = -Infinity;
  let patienceTimer: ReturnType<typeof setTimeout> | undefined;

  const find = (requestId: string) => settledBy(get().saves, { requestId });

  function write(saves: Save[]) {
    if (saves === get().saves) {
      return;
    }
    set({ saves: saves.slice(-MOST_SAVES) });
    clearTimeout(patienceTimer);
    const oldest = Math.min(
      ...get()
        .saves.filter(isUnderWay)
        .map(save => save.since),
    );
    if (oldest < Infinity) {
      patienceTimer = setTimeout(
        () => giveUpOn(oldest),
        oldest + LONGEST_SAVE_MS - performance.now(),
      );
    }
  }

  function giveUpOn(until: number) {
    write(
      get().saves.map(save =>
        isUnderWay(save) && save.since <= until
          ? { ...save, state: 'unconfirmed' }
          : save,
      ),
    );
  }

  async function request<
    Type extends 'replay.save' | 'record.stop' | 'clip.trim',
  >(
    type: Type,
    payload: CommandMap[Type],
    control: ControlKey,
    kind: ClipKind,
  ) {
    const command = sendCommand(type, payload, control);
    if (!command) {
      return false;
    }
    if (kind === 'quick') {
      lastQuickAt = performance.now();
    }
    write([...get().saves, newSave(command.requestId, kind, 'sent')]);

    const outcome = await command.outcome;
    const save = find(command.requestId);
    // An outcome can overtake its acknowledgement, and then there is nothing to add.
    if (!save || save.state === 'failed') {
      return outcome.state === 'acked';
    }
    if (outcome.state === 'failed') {
      write(without(get().saves, save));
    } else if (save.state === 'sent') {
      write(
        amended(get().saves, save, {
          state: outcome.state === 'acked' ? 'saving' : 'unconfirmed',
        }),
      );
    }
    if ('message' in outcome) {
      cueNotSaved(outcome.message);
    }
    return outcome.state === 'acked';
  }

  return {
    saves: [],

    quickReplay: async () =>
      performance.now() - lastQuickAt >= QUICK_DEBOUNCE_MS &&
      request('replay.save', {}, 'quick', 'quick'),
    extendedReplay: seconds =>
      request('replay.save', { seconds }, 'extended', 'extended'),
    stopRecording: () => request('record.stop', {}, 'record', 'session'),
    trim: range => request('clip.trim', range, `trim:${range.id}`, 'trim'),
    dismiss: id => write(without(get().saves, find(id))),

    noteSaving: reference => write(withAnnounced(get().saves, reference)),
    noteSaved: reference =>
      write(without(get().saves, settledBy(get().saves, reference))),
    noteList: (list, isNew) => write(withListed(get().saves, list, isNew)),
    noteLinkLost: () => giveUpOn(Infinity),

    noteFailed({ reason, ...reference }) {
      const { saves } = get();
      const save = settledBy(saves, reference);
      cueNotSaved(`Clip not saved · ${reason}`);
      write(
        save
          ? amended(saves, save, { state: 'failed', reason })
          : [
              ...saves,
              {
                ...newSave(
                  reference.requestId ?? undefined,
                  reference.kind,
                  'failed',
                ),
                reason,
              },
            ],
      );
    },

    reset() {
      lastQuickAt = -Infinity;
      write([]);
    },
  };
});
