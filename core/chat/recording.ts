const MIN_DURATION_MS = 500;
const SILENCE_THRESHOLD_DBFS = -50;
const LOUD_SPEECH_DBFS = -10;

export type RecordingMeasurements = {
  durationMs: number;
  /** The input level of each sample so far, from `normalizeInputLevel`. */
  levels: number[];
};

export type RecordingDefect = "too_short" | "silent";

/** Maps a metering value in dBFS to the range from 0 (silence) to 1 (loud speech). */
export function normalizeInputLevel(dbfs = SILENCE_THRESHOLD_DBFS): number {
  const level = (dbfs - SILENCE_THRESHOLD_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_THRESHOLD_DBFS);
  return Math.min(Math.max(level, 0), 1);
}

/** Speech servers invent text for silence, so a defective recording is never uploaded. */
export function findRecordingDefect({
  durationMs,
  levels,
}: RecordingMeasurements): RecordingDefect | undefined {
  if (durationMs < MIN_DURATION_MS) return "too_short";
  return levels.some((level) => level > 0) ? undefined : "silent";
}
