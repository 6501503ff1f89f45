// After a stall on this thread, messages may be queued behind the timer.
const SECOND_LOOK_MS = 50;

/**
 * Calls `expire` once the monotonic clock passes `dueAt()`. The deadline may move later
 * at no cost; call `review` after moving it earlier.
 */
export function watchDeadline(dueAt: () => number, expire: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const remaining = () => dueAt() - performance.now();

  function review() {
    clearTimeout(timer);
    timer =
      remaining() > 0
        ? setTimeout(review, Math.ceil(remaining()))
        : setTimeout(
            () => (remaining() > 0 ? review() : expire()),
            SECOND_LOOK_MS,
          );
  }

  review();
  return { review, cancel: () => clearTimeout(timer) };
}
