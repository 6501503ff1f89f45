import type { Gate } from '@/protocol/computer/gate.type';

/** Anyone on the Wi-Fi can raise a prompt, and must not bury a game in windows. */
const QUIET_MS = 60_000;

/** Calls `show` for a new pairing prompt that no page is showing. */
export function watchUnseenPrompts(
  gate: Gate,
  isWatched: () => boolean,
  show: () => void,
): void {
  let lastPromptId: string | undefined;
  let shownAt = -Infinity;

  gate.onChange(() => {
    const prompt = gate.prompt();
    if (!prompt || prompt.id === lastPromptId) {
      return;
    }
    lastPromptId = prompt.id;
    if (!isWatched() && performance.now() - shownAt > QUIET_MS) {
      shownAt = performance.now();
      show();
    }
  });
}
