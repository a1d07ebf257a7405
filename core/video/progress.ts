/** Sites round a duration to whole seconds, so playback can end slightly before it. */
const END_TOLERANCE_MS = 1000;

/** Returns the watched fraction of a video, from 0 to 1. */
export function getVideoProgress(positionMs: number, durationMs: number): number {
  if (positionMs <= 0) return 0;
  return positionMs >= durationMs - END_TOLERANCE_MS ? 1 : positionMs / durationMs;
}
