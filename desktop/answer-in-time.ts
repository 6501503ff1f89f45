import { TimeoutError, withTimeout } from 'es-toolkit';
import type { Refusal } from '@/protocol/computer/refusal';
import { TIMINGS } from '@/protocol/limits';

/** Leaves the answer time to cross the Wi-Fi. */
const ANSWER_WITHIN_MS = TIMINGS.acknowledgeMs - 300;

/** Tells the phone why a command is slow before it gives up. The work goes on. */
export async function answerInTime(
  work: () => Promise<unknown>,
  whenSlow: () => Refusal,
): Promise<void> {
  await withTimeout(work, ANSWER_WITHIN_MS).catch(error => {
    throw error instanceof TimeoutError ? whenSlow() : error;
  });
}
