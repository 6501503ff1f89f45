import { throttle } from 'es-toolkit';

const MOST_IN_FLIGHT = 2;
const PACE_MS = 120;

/** Follows a wish that changes quickly: skips the ones between, and never shows an older answer over a newer. */
export function followNewest<Wish, Answer>(
  load: (wish: Wish) => Promise<Answer | undefined>,
  show: (answer: Answer) => void,
) {
  let waiting: Wish | undefined;
  let inFlight = 0;
  let asked = 0;
  let shown = 0;

  const advance = throttle(async () => {
    if (waiting === undefined || inFlight >= MOST_IN_FLIGHT) {
      return;
    }
    const turn = ++asked;
    const loading = load(waiting);
    waiting = undefined;
    inFlight += 1;
    const answer = await loading;
    inFlight -= 1;
    if (answer !== undefined && turn > shown) {
      shown = turn;
      show(answer);
    }
    if (waiting !== undefined) {
      advance();
    }
  }, PACE_MS);

  return {
    want(wish: Wish) {
      waiting = wish;
      advance();
    },
    /** Drops the wish that has not been asked for yet. */
    withdraw() {
      waiting = undefined;
    },
  };
}
