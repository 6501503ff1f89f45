/** Returns a function that grants at most `count` turns in any span of `windowMs`. */
export function createRateLimit(
  count: number,
  windowMs: number,
): () => boolean {
  const grantedAt: number[] = [];
  let oldest = 0;

  return () => {
    const now = performance.now();
    if (now - (grantedAt[oldest] ?? -Infinity) < windowMs) {
      return false;
    }
    grantedAt[oldest] = now;
    oldest = (oldest + 1) % count;
    return true;
  };
}
