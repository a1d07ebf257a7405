/** At most `maxCount` requests in any period of `windowMs`. */
export type RateLimit = { maxCount: number; windowMs: number };

/** Returns the time until `limits` allow another request, or 0. `requestTimes` is ascending. */
export function getRetryDelayMs(requestTimes: number[], limits: RateLimit[], now: number): number {
  const delays = limits.map(({ maxCount, windowMs }) => {
    const oldestCountedTime = requestTimes.at(-maxCount);
    return oldestCountedTime === undefined ? 0 : oldestCountedTime + windowMs - now;
  });
  return Math.max(0, ...delays);
}
