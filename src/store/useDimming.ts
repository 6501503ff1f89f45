import { debounce } from 'es-toolkit';
import { create } from 'zustand';
import type { Warning } from '@/protocol/model.type';
import { createSignal } from '@/protocol/signal';
import type { Unsubscribe } from '@/protocol/transport.type';
import { onCelebration } from '@/src/service/cue.service';
import { useConnection } from '@/src/store/useConnection';
import { useSaves } from '@/src/store/useSaves';
import { useStatus } from '@/src/store/useStatus';

const DIM_AFTER_MS = 60_000;

interface DimmingState {
  dimmed: boolean;
  /** Whether the replay buttons are on screen, with no sheet over them. */
  replayInReach: boolean;
  /** Until this is undone, the screen dims after a minute in which nothing happens. */
  dimWhenIdle(): Unsubscribe;
  /** Holds `replayInReach` until this is undone. */
  exposeReplay(): Unsubscribe;
  /** A finger came down, making this many on the screen. */
  noteTouch(fingers: number): void;
  /** False for the press of a touch that woke the screen. */
  admitPress(): boolean;
  /** A moment can't wait, so the replay buttons work on a dimmed screen too. */
  admitReplayPress(): true;
}

const hasNew = (warnings: Warning[], before: Warning[]) =>
  warnings !== before &&
  warnings.some(({ code }) => !before.some(old => old.code === code));

export const useDimming = create<DimmingState>((set, get) => {
  const activity = createSignal();
  let touchOnlyWakes = false;

  return {
    dimmed: false,
    replayInReach: false,

    dimWhenIdle() {
      const dimLater = debounce(() => set({ dimmed: true }), DIM_AFTER_MS);
      function brighten() {
        if (get().dimmed) {
          set({ dimmed: false });
        }
        dimLater();
      }
      const subscriptions = [
        activity.subscribe(brighten),
        onCelebration(brighten),
        useSaves.subscribe(brighten),
        useStatus.subscribe(
          (now, before) => hasNew(now.warnings, before.warnings) && brighten(),
        ),
        useConnection.subscribe(
          (now, before) => now.connection !== before.connection && brighten(),
        ),
      ];
      dimLater();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        dimLater.cancel();
        set({ dimmed: false });
      };
    },

    exposeReplay() {
      set({ replayInReach: true });
      return () => set({ replayInReach: false });
    },

    noteTouch(fingers) {
      // The rest of a hand that woke the screen must not press anything either.
      touchOnlyWakes = get().dimmed || (touchOnlyWakes && fingers > 1);
      activity.emit();
    },

    admitPress() {
      const admitted = !touchOnlyWakes;
      touchOnlyWakes = false;
      // A keyboard or screen reader presses without touching.
      activity.emit();
      return admitted;
    },

    admitReplayPress() {
      get().admitPress();
      return true;
    },
  };
});
